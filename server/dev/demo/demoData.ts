import type { Context } from '../../src/context.ts';
import { claimActivity } from '../../src/modules/activities/activity.service.ts';
import { listNotifications, markNotificationsRead } from '../../src/modules/notifications/notification.service.ts';
import { createChats } from './chats.ts';
import { createEvents } from './events.ts';
import { createLikesAndMatches } from './matches.ts';
import { createMembers } from './members.ts';
import { createReports, createSuggestions } from './moderation.ts';
import { createOffers } from './offers.ts';
import { findOrCreatePlaces } from './places.ts';
import { createPlans } from './plans.ts';
import { findOrCreateStaff } from './staff.ts';
import { getPastContext } from './timeline.ts';

const MEMBERSHIP_DURATION = { days: 21 };
const UNREAD_NOTIFICATION_COUNT = 4;

export type DemoData = Awaited<ReturnType<typeof createDemoData>>;

async function markOlderNotificationsRead(context: Context, profileId: string): Promise<void> {
  const { items } = await listNotifications(context, profileId, undefined);
  const olderIds = items.slice(UNREAD_NOTIFICATION_COUNT).map(({ id }) => id);
  await markNotificationsRead(context, profileId, olderIds);
}

/** Creates the demo members and their last three weeks through the server's services, dated from `context.clock`. */
export async function createDemoData(context: Context) {
  const members = await createMembers(getPastContext(context, MEMBERSHIP_DURATION));
  const places = await findOrCreatePlaces(context);
  const demo = { context, members, places };
  await createPlans(demo);
  await claimActivity(getPastContext(context, { days: 14 }), members.sofia.id, 'write_bio');
  const matches = await createLikesAndMatches(demo);
  const meetups = await createChats(demo, matches);
  const events = await createEvents(demo);
  const staff = await findOrCreateStaff(getPastContext(context, MEMBERSHIP_DURATION), places);
  const reports = await createReports(demo, staff.moderator.id, events.full.id);
  await createSuggestions(demo, staff.moderator.id);
  await markOlderNotificationsRead(context, members.sofia.id);
  // Last, because the offers mark the data as complete.
  await createOffers(demo);
  return { members, places, matches, meetups, events, staff, reports };
}
