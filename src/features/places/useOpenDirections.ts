import type { PlaceSummary } from '@/api/generated';
import { showErrorToast } from '@/components/ToastHost';
import { useServices } from '@/platform/services';

export function useOpenDirections() {
  const { openDirections } = useServices();
  return ({ name, lat, lng }: PlaceSummary) => {
    openDirections({ name, lat, lng }).catch(() => showErrorToast("We couldn't open a maps app on this phone."));
  };
}
