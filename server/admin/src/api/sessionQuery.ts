import { queryOptions, type QueryClient } from '@tanstack/react-query';
import { getErrorCode } from './errors.ts';
import { getStaffSession, type StaffAccount } from './generated';

export interface Session {
  staff: StaffAccount;
  /** The session expired or was revoked while its pages were open. */
  hasEnded: boolean;
}

const SESSION_QUERY_NAME = 'getStaffSession';

/** Drops the data that the next person to sign in must not see. */
export function removePageQueries(client: QueryClient): void {
  client.removeQueries({ predicate: ({ queryKey }) => queryKey[0] !== SESSION_QUERY_NAME });
}

export function ignoreUnauthorizedError(error: unknown): undefined {
  if (getErrorCode(error) !== 'unauthorized') throw error;
}

/** The data is null before the first sign-in and after a sign-out. */
export const sessionQuery = queryOptions({
  queryKey: [SESSION_QUERY_NAME],
  async queryFn({ client, queryKey }): Promise<Session | null> {
    const staff = await getStaffSession().catch(ignoreUnauthorizedError);
    const previousStaff = client.getQueryData<Session | null>(queryKey)?.staff;
    if (!staff) return previousStaff ? { staff: previousStaff, hasEnded: true } : null;

    if (staff.id !== previousStaff?.id) removePageQueries(client);
    return { staff, hasEnded: false };
  },
});
