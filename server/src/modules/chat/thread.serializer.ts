import type { Context } from '../../context.ts';
import { serializePhoto } from '../media/media.serializer.ts';
import { serializeProfileSummary } from '../profiles/profile.serializer.ts';
import { serializeProposal } from '../proposals/proposal.serializer.ts';
import { COIN_COSTS } from '../rules/rules.constants.ts';
import { serializeMessage } from './message.serializer.ts';
import type { ThreadDetailRow, ThreadSummaryRow } from './thread.queries.ts';
import type { ThreadAction, ThreadDetail, ThreadSummary } from './thread.schemas.ts';

export function serializeThreadSummary(context: Context, row: ThreadSummaryRow, viewerId: string): ThreadSummary {
  const { event } = row;
  return {
    id: row.id,
    kind: row.kind,
    partner: row.partner && serializeProfileSummary(context, row.partner),
    event: event && {
      title: event.title,
      category: event.category,
      cover: event.coverKey ? serializePhoto(context, event.coverKey) : null,
    },
    isLocked: row.isLocked,
    lastMessage: row.lastMessage && serializeMessage(context, row.lastMessage, viewerId),
    lastActivityAt: row.lastActivityAt.toISOString(),
    unreadCount: row.unreadCount,
  };
}

function listThreadActions({ kind, sendRefusal, pendingProposal }: ThreadDetailRow): ThreadAction[] {
  if (sendRefusal === 'chat_locked') return ['unlock', 'unmatch'];
  if (kind === 'event') return sendRefusal ? [] : ['send'];
  if (sendRefusal) return ['unmatch'];
  return pendingProposal ? ['send', 'unmatch'] : ['send', 'propose', 'unmatch'];
}

export function serializeThreadDetail(context: Context, row: ThreadDetailRow, viewerId: string): ThreadDetail {
  const receipt = row.partnerReadReceipt;
  return {
    ...serializeThreadSummary(context, row, viewerId),
    intent: row.intent,
    place: row.place,
    memberCount: row.memberCount,
    unlockCost: COIN_COSTS.unlock_chat,
    lastReadSequence: row.lastReadSequence,
    partnerReadReceipt: receipt && { sequence: receipt.sequence, readAt: new Date(receipt.readAt).toISOString() },
    pendingProposal: row.pendingProposal && serializeProposal(context, row.pendingProposal, viewerId),
    sendRefusal: row.sendRefusal,
    allowedActions: listThreadActions(row),
  };
}
