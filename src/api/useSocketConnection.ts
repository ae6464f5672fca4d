import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { invalidateOperations } from './queryClient';
import { openSocket } from './socket';
import { useIsOnline } from './useIsOnline';

/** False in iOS's `inactive` state, in which the app keeps running under a system prompt or Control Centre. */
function useIsInBackground(): boolean {
  const [isInBackground, setIsInBackground] = useState(false);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => setIsInBackground(state === 'background'));
    return () => subscription.remove();
  }, []);
  return isInBackground;
}

/**
 * Holds the socket open while the phone is online and the app is in view. The system suspends an app in the background
 * without closing its socket, which would then seem connected and receive nothing until its heartbeat timed out.
 */
export function useSocketConnection(apiUrl: string): void {
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const isInBackground = useIsInBackground();

  useEffect(() => {
    if (!isOnline || isInBackground) return;
    return openSocket(apiUrl, {
      // Any event can have been missed while disconnected.
      onConnect: () => void queryClient.invalidateQueries(),
      // The account's answer tells a revoked token and a suspension from an outage.
      onRejection: () => void invalidateOperations(queryClient, ['getOwnAccount']),
    });
  }, [apiUrl, isOnline, isInBackground, queryClient]);
}
