import { queryOptions, useSuspenseQuery } from '@tanstack/react-query';
import { getData } from './client';
import { getRules, type Rules } from './generated';

const RULES_STALE_TIME_MS = 60 * 60 * 1000;

export const rulesQuery = queryOptions({
  queryKey: ['getRules'],
  queryFn: () => getData(getRules()),
  staleTime: RULES_STALE_TIME_MS,
  meta: { isPersisted: true },
});

/** The server's limits, costs and interest catalog. `AccountGate` loads them before any signed-in screen. */
export function useRules(): Rules {
  return useSuspenseQuery(rulesQuery).data;
}
