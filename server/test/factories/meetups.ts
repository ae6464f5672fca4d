import { addHours } from 'date-fns';
import type { PlaceSummary } from '../../src/modules/places/place.schemas.ts';
import type { Bill } from '../../src/modules/profiles/profile.schemas.ts';
import { acceptProposal, createProposal } from '../../src/modules/proposals/proposal.service.ts';
import type { FactoryTarget } from './factoryTarget.ts';
import { createTestMatch, type TestMatch } from './matches.ts';
import type { TestMember } from './profiles.ts';

const DEFAULT_LEAD_HOURS = 2;

interface ProposalOptions {
  /** Must be unlocked. */
  match?: TestMatch;
  place?: PlaceSummary;
  startsAt?: Date;
  bill?: Bill;
}

export interface TestProposal extends Required<Omit<ProposalOptions, 'bill'>> {
  id: string;
  proposer: TestMember;
  recipient: TestMember;
}

/** A pending proposal by the match's first member: two hours ahead at the match's place, with a split bill. */
export async function createTestProposal(server: FactoryTarget, options: ProposalOptions = {}): Promise<TestProposal> {
  const { context } = server;
  const match = options.match ?? (await createTestMatch(server, { isUnlocked: true }));
  const { place = match.place, startsAt = addHours(context.clock.now(), DEFAULT_LEAD_HOURS), bill = 'split' } = options;
  const [proposer, recipient] = match.members;
  const creation = { matchId: match.id, placeId: place.id, startsAt: startsAt.toISOString(), bill };
  const { id } = await createProposal(context, proposer.id, creation);
  return { id, match, place, startsAt, proposer, recipient };
}

/** `createTestProposal`, accepted. `id` is the meetup's. */
export async function createTestMeetup(
  server: FactoryTarget,
  options: ProposalOptions = {},
): Promise<TestProposal & { proposalId: string }> {
  const proposal = await createTestProposal(server, options);
  const { meetup } = await acceptProposal(server.context, proposal.recipient.id, proposal.id);
  if (!meetup) throw new Error(`accepted proposal (${proposal.id}) has no meetup`);
  return { ...proposal, id: meetup.id, proposalId: proposal.id };
}
