import type { ErrorMessages } from '@/api/errorMessages';

export const PROPOSAL_ERROR_MESSAGES: ErrorMessages = {
  chat_locked: 'Unlock the chat to suggest a meetup.',
  meetup_overlap: 'You two already have a meetup around that time.',
  proposal_already_pending: 'A suggestion is already waiting for an answer in this chat.',
  proposal_not_pending: ({ status }) =>
    status === 'expired' ? 'That time has passed. Suggest a new one.' : "That suggestion isn't open any more.",
  proposal_too_far_ahead: "That's too far ahead. Choose an earlier day.",
  proposal_too_soon: "That's too soon. Choose a later time.",
};
