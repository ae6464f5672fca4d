import type { LedgerEntry } from '@/api/generated';
import { buildLedgerEntry } from '@test/builders/wallet';
import { describeLedgerEntry } from './ledgerLabels';

it.each<[Partial<LedgerEntry>, string]>([
  [{ reason: 'signup' }, 'Welcome to Samespot'],
  [{ reason: 'referral', memberFirstName: 'Aino' }, 'Aino joined with your invite'],
  [{ reason: 'referral' }, 'A friend joined with your invite'],
  [{ reason: 'checkin', placeName: 'Kappeli' }, 'Checked in at Kappeli'],
  [{ reason: 'activity', activityTitle: 'Add three photos' }, 'Reward: Add three photos'],
  [{ reason: 'unlock_chat', memberFirstName: 'Aino' }, 'Unlocked chat with Aino'],
  [{ reason: 'unlock_chat' }, 'Unlocked a chat'],
  [{ reason: 'create_event', eventTitle: 'Quiz' }, 'Published Quiz'],
  [{ reason: 'join_event' }, 'Joined an event'],
  [{ reason: 'refund', eventTitle: 'Quiz' }, 'Refund for Quiz'],
  [{ reason: 'refund' }, 'Refund for an event'],
])('describes %j as "%s"', (overrides, expected) => {
  expect(describeLedgerEntry(buildLedgerEntry(overrides))).toBe(expected);
});
