import type { Context } from '../../context.ts';
import type { MemberNotification } from '../notifications/notification.schemas.ts';
import {
  buildProfileSummaryJson,
  serializeProfileSummary,
  type ProfileSummaryRow,
} from '../profiles/profile.serializer.ts';
import { buildProposalSubquery, serializeProposal, type ProposalRow } from '../proposals/proposal.serializer.ts';
import type { ChatMessage } from './message.schemas.ts';

const PREVIEW_LENGTH = 120;

export interface MessageRow extends Omit<ChatMessage, 'sender' | 'proposal'> {
  sender: ProfileSummaryRow | null;
  proposal: ProposalRow | null;
}

/** SQL that selects the rows at the aliases `message` and `sender` as a `MessageRow`. A text has no proposal to read. */
export function buildMessageJson({ isText = false } = {}): string {
  return `json_build_object(
    'id', message.id, 'threadId', message.thread_id, 'sequence', message.sequence, 'clientId', message.client_id,
    'sender', CASE WHEN sender.deleted_at IS NULL THEN ${buildProfileSummaryJson('sender')} END,
    'kind', message.kind, 'body', message.body, 'systemCode', message.system_code,
    'proposal', ${isText ? 'NULL' : buildProposalSubquery('message.proposal_id')},
    'removalReason', message.removal_reason, 'createdAt', message.created_at
  )`;
}

export function serializeMessage(context: Context, row: MessageRow, viewerId: string): ChatMessage {
  return {
    id: row.id,
    threadId: row.threadId,
    sequence: row.sequence,
    clientId: row.clientId,
    sender: row.sender && serializeProfileSummary(context, row.sender),
    kind: row.kind,
    body: row.body,
    systemCode: row.systemCode,
    proposal: row.proposal && serializeProposal(context, row.proposal, viewerId),
    removalReason: row.removalReason,
    createdAt: new Date(row.createdAt).toISOString(),
  };
}

/** `eventTitle` is null for a message in a match. */
export function serializeMessageNotification(message: ChatMessage, eventTitle: string | null): MemberNotification {
  return {
    id: message.id,
    kind: 'message',
    actor: message.sender,
    place: null,
    startsAt: null,
    threadId: message.threadId,
    meetupId: null,
    eventId: eventTitle === null ? null : message.threadId,
    eventTitle,
    messagePreview: message.body && Array.from(message.body).slice(0, PREVIEW_LENGTH).join(''),
    isRead: false,
    createdAt: message.createdAt,
  };
}
