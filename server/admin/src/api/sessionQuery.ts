import { queryOptions } from '@tanstack/react-query';
import { getErrorCode } from './errors.ts';
import { getStaffSession } from './generated';

/** The signed-in staff member, or null. */
export const sessionQuery = queryOptions({
  queryKey: ['getStaffSession'],
  async queryFn() {
    try {
      return await getStaffSession();
    } catch (error) {
      if (getErrorCode(error) === 'unauthorized') return null;
      throw error;
    }
  },
});
