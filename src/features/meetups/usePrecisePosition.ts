import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import type { Coordinates } from '@/api/generated';
import { useServices } from '@/platform/services';

export const POSITION_INTERVAL_MS = 15_000;

/** Polls the phone's position while the screen is on top. It reads nothing without an earlier permission. */
export function usePrecisePosition(isEnabled: boolean): Coordinates | undefined {
  const { location } = useServices();
  const isPolling = useIsFocused() && isEnabled;
  const [position, setPosition] = useState<Coordinates>();

  useEffect(() => {
    if (!isPolling) return;
    let isCancelled = false;
    let timer: ReturnType<typeof setTimeout> | undefined;

    async function updatePosition() {
      if ((await location.getPermission()) !== 'granted') return;
      const result = await location.requestPosition('precise');
      if (isCancelled) return;
      setPosition(result.position);
      // Each further request would make Android ask for precise location.
      if (result.failure !== 'approximate_only') timer = setTimeout(() => void updatePosition(), POSITION_INTERVAL_MS);
    }

    void updatePosition();
    return () => {
      isCancelled = true;
      clearTimeout(timer);
    };
  }, [isPolling, location]);
  return isPolling ? position : undefined;
}
