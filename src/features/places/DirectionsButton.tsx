import type { PlaceSummary } from '@/api/generated';
import { IconButton } from '@/components/IconButton';
import { showErrorToast } from '@/components/ToastHost';
import { useServices } from '@/platform/services';

export function DirectionsButton({ place: { name, lat, lng } }: { place: PlaceSummary }) {
  const { openDirections } = useServices();

  function handlePress() {
    openDirections({ name, lat, lng }).catch(() => showErrorToast("We couldn't open a maps app on this phone."));
  }

  return <IconButton icon="navigate-outline" label="Directions" onPress={handlePress} />;
}
