import { Text } from '@/components/Text';

export function PlaceAttribution() {
  return (
    <Text variant="caption" color="textSecondary" align="center" maxFontSizeMultiplier={1.2}>
      Places © OpenStreetMap contributors
    </Text>
  );
}
