import type { MemberNotification, NotificationKind } from '@/api/generated';
import type { Tone } from '@/design/colors';
import type { IconName } from '@/design/icons';
import { formatDateTime } from '@/lib/dates';
import { joinDetails } from '@/lib/text';

interface NotificationStyle {
  icon: IconName;
  tone: Tone;
  title: string;
}

export function describeNotification(notification: MemberNotification): NotificationStyle & { detail: string } {
  const { kind, actor, place, startsAt, eventTitle, messagePreview } = notification;
  const name = actor?.firstName ?? 'Someone';
  const event = eventTitle ? `“${eventTitle}”` : 'an event';

  const styleByKind: Record<NotificationKind, NotificationStyle> = {
    like: { icon: 'sparkles', tone: 'both', title: `${name} would like to meet you` },
    match: { icon: 'people', tone: 'brand', title: `You and ${name} matched` },
    chat_unlocked: { icon: 'lock-open', tone: 'accent', title: `${name} unlocked your chat` },
    message: { icon: 'chatbubble', tone: 'brand', title: eventTitle ? `${name} in ${event}` : name },
    proposal_received: { icon: 'calendar', tone: 'brand', title: `${name} suggested a meetup` },
    proposal_countered: { icon: 'calendar', tone: 'brand', title: `${name} suggested a change` },
    proposal_accepted: { icon: 'checkmark-circle', tone: 'success', title: `${name} said yes to your meetup` },
    proposal_declined: { icon: 'close-circle', tone: 'muted', title: `${name} can't make it this time` },
    proposal_withdrawn: { icon: 'close-circle', tone: 'muted', title: `${name} withdrew a suggestion` },
    meetup_checkin: { icon: 'location', tone: 'success', title: `${name} has checked in` },
    meetup_completed: { icon: 'checkmark-circle', tone: 'success', title: `You and ${name} both checked in` },
    meetup_cancelled: { icon: 'close-circle', tone: 'danger', title: 'Your meetup was cancelled' },
    event_invitation: { icon: 'mail', tone: 'both', title: `${name} invited you to ${event}` },
    event_updated: { icon: 'time', tone: 'accent', title: `New time or place for ${event}` },
    event_cancelled: { icon: 'close-circle', tone: 'danger', title: `Cancelled: ${event}` },
    event_removed: { icon: 'remove-circle', tone: 'muted', title: `You're no longer going to ${event}` },
    event_spot_opened: { icon: 'ticket', tone: 'success', title: `A spot opened at ${event}` },
    event_attendee_joined: { icon: 'person-add', tone: 'friends', title: `${name} joined ${event}` },
  };
  // The time comes first, because a long place name is truncated.
  const timeAndPlace = joinDetails(place && startsAt && formatDateTime(startsAt, place.timeZone), place?.name);
  return { ...styleByKind[kind], detail: messagePreview ?? timeAndPlace };
}
