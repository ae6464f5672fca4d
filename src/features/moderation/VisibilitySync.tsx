import { useQueryClient } from '@tanstack/react-query';
import { useSocketEvent } from '@/api/socket';
import { refreshVisibleMembers } from './visibilityCache';

/** Applies a block, suspension or deletion as it happens. */
export function VisibilitySync() {
  const queryClient = useQueryClient();
  useSocketEvent('visibility:update', () => refreshVisibleMembers(queryClient));
  return null;
}
