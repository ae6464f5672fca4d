import { z } from 'zod';

export const badgeCountsSchema = z
  .object({ unreadMessageCount: z.int(), interestedCount: z.int(), unreadNotificationCount: z.int() })
  .meta({ id: 'BadgeCounts' });
export type BadgeCounts = z.output<typeof badgeCountsSchema>;
