import type { StaticScreenProps } from '@react-navigation/native';
import type { SingleIntent } from '@/api/generated';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';

export function PlaceDetailScreen(
  _props: StaticScreenProps<{ placeId: string; date?: string; intent?: SingleIntent }>,
) {
  return (
    <Screen>
      <ScreenHeader title="PlaceDetail" />
    </Screen>
  );
}
