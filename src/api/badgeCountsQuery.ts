import { useQuery } from '@tanstack/react-query';
import { getData } from './client';
import { getBadgeCounts, type BadgeCounts } from './generated';

const ZERO_COUNTS: BadgeCounts = { unreadMessageCount: 0, interestedCount: 0, unreadNotificationCount: 0 };

/** The server does all the counting, so a member's devices agree. Whatever changes a count invalidates this query. */
export function useBadgeCounts(): BadgeCounts {
  const { data = ZERO_COUNTS } = useQuery({
    queryKey: ['getBadgeCounts'],
    queryFn: () => getData(getBadgeCounts()),
    meta: { isPersisted: true },
  });
  return data;
}
