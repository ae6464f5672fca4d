import type { Query, QueryClient } from '@tanstack/react-query';
import type { OperationId } from '@/api/queryClient';

/** Every other operation is assumed to show or count members, so that a new one is covered by default. */
const MEMBERLESS_OPERATIONS: OperationId[] = ['getOwnAccount', 'getRules', 'getNotificationSettings'];

/** Refetches what mounted screens show, and drops what closed ones have cached, on disk too. */
export function refreshVisibleMembers(queryClient: QueryClient): void {
  const predicate = ({ queryKey }: Query) => !MEMBERLESS_OPERATIONS.includes(queryKey[0]);
  queryClient.removeQueries({ predicate: (query) => predicate(query) && query.getObserversCount() === 0 });
  void queryClient.invalidateQueries({ predicate });
}
