import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { invalidateOperations } from './queryClient';
import { openSocket } from './socket';
import { useIsOnline } from './useIsOnline';

/** Holds the socket open while the phone is online. */
export function useSocketConnection(apiUrl: string): void {
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!isOnline) return;
    return openSocket(apiUrl, {
      // Any event can have been missed while disconnected.
      onConnect: () => void queryClient.invalidateQueries(),
      // The account's answer tells a revoked token and a suspension from an outage.
      onRejection: () => void invalidateOperations(queryClient, ['getOwnAccount']),
    });
  }, [apiUrl, isOnline, queryClient]);
}
