import type { Message, MessageRemovalReason, SystemCode, ThreadSummary } from '@/api/generated';
import { countDaysUntil, formatDate, formatDateTime, formatLocalTime, getDeviceTimeZone } from '@/lib/dates';
import { joinDetails } from '@/lib/text';
import { getLocalDateTime } from '@/lib/timeZones';

const DELETED_USER_NAME = 'Deleted user';
const MAX_WEEKDAY_AGE_DAYS = 6;

const REMOVAL_MARKERS: Record<MessageRemovalReason, string> = {
  deleted_user: 'Message from a deleted user',
  moderated: 'Removed by a moderator',
};

const SYSTEM_TEXTS: Record<SystemCode, (terms: { name: string; placeName: string; isOwn: boolean }) => string> = {
  chat_unlocked: ({ name }) => `${name} unlocked this chat for you both`,
  proposal_accepted: ({ name, placeName }) => `${name} said yes to ${placeName}`,
  proposal_declined: ({ name }) => `${name} can't make it this time`,
  proposal_withdrawn: ({ name, isOwn }) => `${name} withdrew ${isOwn ? 'your' : 'their'} suggestion`,
  meetup_checkin: ({ name, placeName }) => `${name} checked in at ${placeName}`,
  meetup_completed: ({ name }) => `${name} checked in too. Enjoy your meetup!`,
  meetup_cancelled: ({ name, placeName }) => `${name} cancelled the meetup at ${placeName}`,
  event_joined: ({ name }) => `${name} joined`,
  event_left: ({ name }) => `${name} left`,
  event_updated: ({ name }) => `${name} updated the event`,
  event_cancelled: () => 'This event was cancelled',
};

export function getThreadTitle({ event, partner }: ThreadSummary): string {
  return event?.title ?? partner?.firstName ?? DELETED_USER_NAME;
}

export function getSenderName({ sender }: Message, viewerId: string): string {
  return sender?.id === viewerId ? 'You' : (sender?.firstName ?? DELETED_USER_NAME);
}

/** Any kind of message as plain text, worded for the viewer. */
export function formatMessage(message: Message, viewerId: string): string {
  const { systemCode, removalReason, proposal, sender, body } = message;
  const name = getSenderName(message, viewerId);
  const placeName = proposal?.place.name ?? 'the meeting place';
  if (systemCode) return SYSTEM_TEXTS[systemCode]({ name, placeName, isOwn: sender?.id === viewerId });
  if (removalReason) return REMOVAL_MARKERS[removalReason];
  if (!proposal) return body ?? '';
  return joinDetails(`${name} suggested ${placeName}`, formatDateTime(proposal.startsAt, proposal.place.timeZone));
}

export function formatLastMessage({ kind, lastMessage }: ThreadSummary, viewerId: string): string {
  if (!lastMessage) return 'Say hello';
  const text = formatMessage(lastMessage, viewerId);
  const needsName = lastMessage.body !== null && (kind === 'event' || lastMessage.sender?.id === viewerId);
  return needsName ? `${getSenderName(lastMessage, viewerId)}: ${text}` : text;
}

/** "14:02" today, "Fri" within the past week, otherwise "3 Jan". */
export function formatRecentTime(instant: string): string {
  const { date, time } = getLocalDateTime(instant, getDeviceTimeZone());
  const ageDays = -countDaysUntil(date);
  if (ageDays <= 0) return formatLocalTime(time);
  return formatDate(date, ageDays <= MAX_WEEKDAY_AGE_DAYS ? 'EEE' : 'd MMM');
}
