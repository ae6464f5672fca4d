import type { LedgerEntry } from '@/api/generated';

/** A name is null once its member or event is hidden or deleted. */
export function describeLedgerEntry(entry: LedgerEntry): string {
  const { placeName, eventTitle, memberFirstName, activityTitle } = entry;
  switch (entry.reason) {
    case 'signup':
      return 'Welcome to Samespot';
    case 'referral':
      return `${memberFirstName ?? 'A friend'} joined with your invite`;
    case 'checkin':
      return `Checked in at ${placeName ?? 'a meetup'}`;
    case 'activity':
      return activityTitle ? `Reward: ${activityTitle}` : 'Claimed a reward';
    case 'unlock_chat':
      return memberFirstName ? `Unlocked chat with ${memberFirstName}` : 'Unlocked a chat';
    case 'join_event':
      return `Joined ${eventTitle ?? 'an event'}`;
    case 'create_event':
      return `Published ${eventTitle ?? 'an event'}`;
    case 'refund':
      return `Refund for ${eventTitle ?? 'an event'}`;
  }
}

export function formatSignedAmount(amount: number): string {
  return amount > 0 ? `+${amount}` : `−${-amount}`;
}
