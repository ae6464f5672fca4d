import { useFocusEffect } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import type { OperationId } from './queryClient';

/** Refetches the stale queries of a tab, which stays mounted, when it shows again. `operationIds` must be a constant. */
export function useRefetchOnFocus(operationIds: OperationId[]): void {
  const queryClient = useQueryClient();
  useFocusEffect(
    useCallback(() => {
      void queryClient.refetchQueries(
        { predicate: ({ queryKey }) => operationIds.includes(queryKey[0]), type: 'active', stale: true },
        { cancelRefetch: false },
      );
    }, [queryClient, operationIds]),
  );
}
