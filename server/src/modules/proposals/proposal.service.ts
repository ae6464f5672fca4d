import type { Context } from '../../context.ts';
import { commonErrors, createNotFoundError } from '../../http/errors.ts';
import { createSendRefusalError } from '../chat/chat.errors.ts';
import { createProposalMessage, createSystemMessage } from '../chat/message.service.ts';
import { lockActiveMatch } from '../matches/match.service.ts';
import { assertNoOverlappingMeetup } from '../meetups/matchMeetup.service.ts';
import { createMeetup } from '../meetups/meetup.service.ts';
import { createNotification } from '../notifications/notification.service.ts';
import { getPublishedPlace } from '../places/place.service.ts';
import { proposalErrors } from './proposal.errors.ts';
import { Proposal } from './proposal.model.ts';
import type {
  ProposalAction,
  ProposalCard,
  ProposalCreation,
  ProposalStatus,
  ProposalTerms,
} from './proposal.schemas.ts';
import { serializeProposal } from './proposal.serializer.ts';
import { emitProposalUpdate, expireProposals } from './proposalClosing.service.ts';
import { assertStartTimeInRange, getProposalStatus, listPendingProposalActions } from './proposalRules.ts';

/** A proposal that `actorId` has just created or answered. */
interface ProposalChange {
  proposal: Proposal;
  actorId: string;
  partnerId: string;
}

type AnswerCode = 'proposal_accepted' | 'proposal_declined' | 'proposal_withdrawn';

const STATUS_BY_ACTION: Record<ProposalAction, ProposalStatus> = {
  accept: 'accepted',
  counter: 'countered',
  decline: 'declined',
  withdraw: 'withdrawn',
};

/** Tells both members, and returns the proposal from the actor's side. */
async function announceChange(
  context: Context,
  { proposal, actorId, partnerId }: ProposalChange,
  kind: AnswerCode | 'proposal_received' | 'proposal_countered',
): Promise<ProposalCard> {
  const { id, matchId, placeId, startsAt } = proposal;
  const message = { threadId: matchId, senderId: actorId, proposalId: id };
  if (kind === 'proposal_received' || kind === 'proposal_countered') await createProposalMessage(context, message);
  else await createSystemMessage(context, { ...message, systemCode: kind });

  const row = await emitProposalUpdate(context, id);
  const meetupId = row.meetup?.id;
  await createNotification(context, { kind, recipientIds: [partnerId], actorId, matchId, meetupId, placeId, startsAt });
  return serializeProposal(context, row, actorId);
}

async function insertProposal(
  context: Context,
  proposerId: string,
  { matchId, placeId, bill, ...terms }: ProposalCreation,
): Promise<Proposal> {
  const now = context.clock.now();
  const startsAt = new Date(terms.startsAt);
  assertStartTimeInRange(startsAt, now);
  await getPublishedPlace(placeId);
  await assertNoOverlappingMeetup(matchId, startsAt);
  return Proposal.create({ matchId, placeId, proposerId, startsAt, bill, status: 'pending', createdAt: now });
}

/** Moves a pending proposal to the status of `action`, under its match's lock. */
async function applyAction(
  context: Context,
  actorId: string,
  proposalId: string,
  action: ProposalAction,
): Promise<ProposalChange> {
  const proposal = await Proposal.findByPk(proposalId);
  if (!proposal) throw createNotFoundError('proposal');
  const { partner } = await lockActiveMatch(context, actorId, proposal.matchId);
  if (!listPendingProposalActions(proposal.proposerId === actorId).includes(action)) {
    throw commonErrors.create('forbidden', `action (${action}) belongs to the other member`);
  }

  const status = getProposalStatus(await proposal.reload(), context.clock.now());
  if (status !== 'pending') {
    throw proposalErrors.create('proposal_not_pending', `proposal status is ${status}`, { status });
  }
  await proposal.update({ status: STATUS_BY_ACTION[action] });
  return { proposal, actorId, partnerId: partner.id };
}

export function createProposal(context: Context, actorId: string, creation: ProposalCreation): Promise<ProposalCard> {
  const { matchId } = creation;
  return context.database.runInTransaction(async () => {
    const { isLocked, partner } = await lockActiveMatch(context, actorId, matchId);
    if (isLocked) throw createSendRefusalError('chat_locked');

    await expireProposals(context, { matchId });
    const pending = await Proposal.findOne({ where: { matchId, status: 'pending' } });
    if (pending) {
      const message = `match already has pending proposal ${pending.id}`;
      throw proposalErrors.create('proposal_already_pending', message, { proposalId: pending.id });
    }
    const proposal = await insertProposal(context, actorId, creation);
    return announceChange(context, { proposal, actorId, partnerId: partner.id }, 'proposal_received');
  });
}

export function acceptProposal(context: Context, actorId: string, proposalId: string): Promise<ProposalCard> {
  return context.database.runInTransaction(async () => {
    const change = await applyAction(context, actorId, proposalId, 'accept');
    const { matchId, placeId, proposerId, startsAt, bill } = change.proposal;
    await getPublishedPlace(placeId);
    await createMeetup(context, { matchId, proposalId, placeId, organizerId: proposerId, startsAt, bill });
    return announceChange(context, change, 'proposal_accepted');
  });
}

/** Returns the new proposal. When `terms` are refused, the original stays pending. */
export function counterProposal(
  context: Context,
  actorId: string,
  proposalId: string,
  terms: ProposalTerms,
): Promise<ProposalCard> {
  return context.database.runInTransaction(async () => {
    const change = await applyAction(context, actorId, proposalId, 'counter');
    const proposal = await insertProposal(context, actorId, { ...terms, matchId: change.proposal.matchId });
    await emitProposalUpdate(context, proposalId);
    return announceChange(context, { ...change, proposal }, 'proposal_countered');
  });
}

export function declineProposal(context: Context, actorId: string, proposalId: string): Promise<ProposalCard> {
  return context.database.runInTransaction(async () =>
    announceChange(context, await applyAction(context, actorId, proposalId, 'decline'), 'proposal_declined'),
  );
}

export function withdrawProposal(context: Context, actorId: string, proposalId: string): Promise<ProposalCard> {
  return context.database.runInTransaction(async () =>
    announceChange(context, await applyAction(context, actorId, proposalId, 'withdraw'), 'proposal_withdrawn'),
  );
}
