import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import type { Coordinates } from '@/api/generated';
import { useIsAppActive } from '@/api/useIsAppActive';
import { useServices } from '@/platform/services';

const POSITION_INTERVAL_MS = 15_000;

/** Polls the phone's position while the screen is in view. It never prompts for a permission. */
export function usePrecisePosition(isEnabled: boolean): Coordinates | undefined {
  const { location } = useServices();
  const isAppActive = useIsAppActive();
  const isPolling = useIsFocused() && isAppActive && isEnabled;
  const [position, setPosition] = useState<Coordinates>();

  useEffect(() => {
    if (!isPolling) return;
    let isCancelled = false;
    let timer: ReturnType<typeof setTimeout> | undefined;

    async function updatePosition() {
      const result = await location.getPosition('precise');
      if (isCancelled) return;
      setPosition(result.position);
      timer = setTimeout(() => void updatePosition(), POSITION_INTERVAL_MS);
    }

    void updatePosition();
    return () => {
      isCancelled = true;
      clearTimeout(timer);
    };
  }, [isPolling, location]);
  return isPolling ? position : undefined;
}
