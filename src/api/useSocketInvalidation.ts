import { useQueryClient } from '@tanstack/react-query';
import type { ServerEventPayloads } from './generated';
import { invalidateOperations, type OperationId } from './queryClient';
import { useSocketEvent } from './socket';

/** Refetches `operationIds` whenever the server sends the event `name`. */
export function useSocketInvalidation(name: keyof ServerEventPayloads, operationIds: OperationId[]): void {
  const queryClient = useQueryClient();
  useSocketEvent(name, () => void invalidateOperations(queryClient, operationIds));
}
