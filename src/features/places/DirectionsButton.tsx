import type { PlaceSummary } from '@/api/generated';
import { IconButton } from '@/components/IconButton';
import { useOpenDirections } from './useOpenDirections';

export function DirectionsButton({ place }: { place: PlaceSummary }) {
  const openDirections = useOpenDirections();
  return <IconButton icon="navigate-outline" label="Directions" onPress={() => openDirections(place)} />;
}
