import type { Context } from '../../context.ts';
import { countUnreadMessages } from '../chat/thread.queries.ts';
import { countInterested } from '../likes/like.queries.ts';
import type { BadgeCounts } from './badge.schemas.ts';
import { countUnreadNotifications } from './notification.queries.ts';

/** Each count uses the conditions of its list, so a badge cannot disagree with the rows. */
export async function getBadgeCounts(context: Context, viewerId: string): Promise<BadgeCounts> {
  const [unreadMessageCount, interestedCount, unreadNotificationCount] = await Promise.all([
    countUnreadMessages(context, viewerId),
    countInterested(context, viewerId),
    countUnreadNotifications(context, viewerId),
  ]);
  return { unreadMessageCount, interestedCount, unreadNotificationCount };
}
