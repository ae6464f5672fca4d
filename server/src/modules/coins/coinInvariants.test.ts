import fc from 'fast-check';
import { assert, expect, it } from 'vitest';
import { createEventRequests } from '../../../test/eventRequests.ts';
import {
  buildEventCreation,
  createTestAttendee,
  createTestEvent,
  type TestEvent,
} from '../../../test/factories/events.ts';
import { createTestMatch, type TestMatch } from '../../../test/factories/matches.ts';
import { createTestProfile, type TestMember } from '../../../test/factories/profiles.ts';
import { setUpTestServer } from '../../../test/setUpTestServer.ts';
import { CoinLedgerEntry } from './coinLedgerEntry.model.ts';

const server = setUpTestServer();
const { cancelEvent, joinEvent, leaveEvent, removeAttendee } = createEventRequests(server);

interface OperationInput {
  member: TestMember;
  event: TestEvent;
  events: TestEvent[];
  match: TestMatch;
}

const OPERATION_NAMES = ['join', 'leave', 'remove', 'cancel', 'claim', 'unlock', 'publish'] as const;

interface Step {
  name: (typeof OPERATION_NAMES)[number];
  memberIndex: number;
  eventIndex: number;
}

const OPERATIONS: Record<Step['name'], (input: OperationInput) => Promise<{ status: number }>> = {
  join: ({ member, event }) => joinEvent(member, event),
  leave: ({ member, event }) => leaveEvent(member, event),
  remove: ({ member, event }) => removeAttendee(event, member),
  cancel: ({ event }) => cancelEvent(event.host, event),
  claim: ({ member }) => server.request(member).post('/activities/get_first_match/claim'),
  unlock: ({ member, match }) => server.request(member).post(`/matches/${match.id}/unlock`),
  async publish({ member, events }) {
    const creation = await buildEventCreation(server, { capacity: 2 });
    const response = await server.request(member).post('/events').send(creation);
    if (response.ok) events.push({ ...response.body, host: member });
    return response;
  },
};

const balanceArbitrary = fc.constantFrom(5, 9, 15, 20);
const stepArbitrary = fc.record<Step>({
  name: fc.oneof(fc.constantFrom('join', 'publish', 'unlock'), fc.constantFrom(...OPERATION_NAMES)),
  memberIndex: fc.nat(2),
  eventIndex: fc.nat(3),
});
/** The steps of one batch run concurrently. */
const batchesArbitrary = fc.array(fc.array(stepArbitrary, { minLength: 1, maxLength: 5 }), {
  minLength: 5,
  maxLength: 10,
});

async function runBatches([attendeeBalance, visitorBalance]: [number, number], batches: Step[][]) {
  const firstEvent = await createTestEvent(server);
  const events = [firstEvent];
  const attendee = await createTestAttendee(server, firstEvent, { balance: attendeeBalance });
  const visitor = await createTestProfile(server, { balance: visitorBalance });
  const members = [attendee, visitor, firstEvent.host];
  const match = await createTestMatch(server, { members: [attendee, visitor] });

  function runStep({ name, memberIndex, eventIndex }: Step) {
    const [member, event] = [members[memberIndex], events[eventIndex % events.length]];
    assert(member && event);
    return OPERATIONS[name]({ member, event, events, match });
  }
  for (const steps of batches) {
    for (const { status } of await Promise.all(steps.map(runStep))) expect(status).toBeLessThan(500);
    for (const member of members) await assertLedgerInvariants(member.id);
  }
}

const sumAmounts = (entries: CoinLedgerEntry[]) => entries.reduce((sum, { amount }) => sum + amount, 0);

async function assertLedgerInvariants(profileId: string) {
  const entries = await CoinLedgerEntry.findAll({ where: { profileId } });
  expect(sumAmounts(entries)).toBeGreaterThanOrEqual(0);
  for (const refund of entries.filter(({ reason }) => reason === 'refund')) {
    expect(sumAmounts(entries.filter(({ refId }) => refId === refund.refId))).toBe(0);
  }
}

it('keeps every balance non-negative and every refund equal to its charge', async () => {
  const property = fc.asyncProperty(fc.tuple(balanceArbitrary, balanceArbitrary), batchesArbitrary, runBatches);

  await fc.assert(property, { seed: 20270113, numRuns: 25 });

  expect(await CoinLedgerEntry.count({ where: { reason: 'refund' } })).toBeGreaterThan(0);
});
