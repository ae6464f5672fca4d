import { LinearGradient } from 'expo-linear-gradient';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { EventSummary } from '@/api/generated';
import { applyOpacity } from '@/design/colors';
import { useTheme } from '@/design/theme';
import { spacing } from '@/design/tokens';
import { EventCover } from '../components/EventCover';

export const HERO_HEIGHT = 176;

/** A cover photo fades into the background colour at the top, which keeps the status bar legible on any photo. */
export function EventHero({ event: { cover, place } }: { event: EventSummary }) {
  const { background } = useTheme().colors;
  const insets = useSafeAreaInsets();
  return (
    <>
      <EventCover cover={cover} category={place.category} />
      {cover && (
        <LinearGradient
          colors={[applyOpacity(background, 0.85), applyOpacity(background, 0)]}
          style={{ height: insets.top + spacing.xxl }}
        />
      )}
    </>
  );
}
