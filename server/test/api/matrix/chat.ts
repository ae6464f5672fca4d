import { randomUUID } from 'node:crypto';
import { FORMER_PARTICIPANTS, MEMBERS, OWNER, PARTICIPANTS } from '../access.ts';
import type { Fixture } from '../fixture.ts';
import type { Matrix } from '../operations.ts';

const RECIPIENT = { ...PARTICIPANTS, owner: 'forbidden' };
const PROPOSER = { ...PARTICIPANTS, match: 'forbidden' };

export function buildChatMatrix({ ids, position }: Fixture): Matrix {
  const terms = { placeId: ids.placeId, startsAt: '2027-01-18T12:00:00Z', bill: 'split' };
  return {
    listMatches: { access: MEMBERS },
    listEndedMatches: { access: MEMBERS },
    unlockMatch: { access: OWNER, params: { id: ids.lockedMatchId } },
    unmatchPartner: { access: FORMER_PARTICIPANTS, params: { id: ids.matchId } },

    listThreads: { access: MEMBERS },
    getThread: { access: PARTICIPANTS, params: { id: ids.matchId } },
    listMessages: { access: PARTICIPANTS, params: { id: ids.matchId } },
    markThreadRead: { access: PARTICIPANTS, params: { id: ids.matchId }, body: { sequence: 4 } },
    'message:send': { access: PARTICIPANTS, body: { threadId: ids.matchId, clientId: randomUUID(), body: 'Hello' } },
    'chat:typing': { access: PARTICIPANTS, body: { threadId: ids.matchId } },

    getProposalDefaults: { access: PARTICIPANTS, params: { id: ids.matchId } },
    createProposal: { access: OWNER, body: { ...terms, matchId: ids.emptyMatchId } },
    acceptProposal: { access: RECIPIENT, params: { id: ids.proposalId } },
    counterProposal: { access: RECIPIENT, params: { id: ids.proposalId }, body: terms },
    declineProposal: { access: RECIPIENT, params: { id: ids.proposalId } },
    withdrawProposal: { access: PROPOSER, params: { id: ids.proposalId } },

    listUpcomingMeetups: { access: MEMBERS },
    getMeetup: { access: FORMER_PARTICIPANTS, params: { id: ids.meetupId } },
    createCheckin: {
      access: { ...PARTICIPANTS, blocked: 'meetup_cancelled' },
      params: { id: ids.meetupId },
      body: position,
    },
    cancelMeetup: { access: FORMER_PARTICIPANTS, params: { id: ids.meetupId } },
  };
}
