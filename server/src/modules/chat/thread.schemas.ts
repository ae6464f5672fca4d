import { z } from 'zod';
import { createPageSchema, timeCursorSchema } from '../../http/pagination.ts';
import { idSchema, timestampSchema } from '../../lib/schemas.ts';
import { photoSchema } from '../media/media.schemas.ts';
import { placeCategorySchema, placeSummarySchema } from '../places/place.schemas.ts';
import { intentSchema, profileSummarySchema } from '../profiles/profile.schemas.ts';
import { proposalCardSchema } from '../proposals/proposal.schemas.ts';
import { chatMessageSchema } from './message.schemas.ts';

const threadKindSchema = z.enum(['match', 'event']).meta({ id: 'ThreadKind' });
export type ThreadKind = z.output<typeof threadKindSchema>;

const sendRefusalSchema = z.enum(['chat_locked', 'event_cancelled', 'member_deleted']).meta({ id: 'SendRefusal' });
export type SendRefusal = z.output<typeof sendRefusalSchema>;

export const threadReferenceSchema = z.object({ threadId: idSchema }).meta({ id: 'ThreadReference' });

export const readPositionSchema = z.object({ sequence: z.int32().min(0) }).meta({ id: 'ReadPosition' });
export const readReceiptSchema = z.object({ sequence: z.int(), readAt: timestampSchema }).meta({ id: 'ReadReceipt' });

const threadSummarySchema = z
  .object({
    id: idSchema,
    kind: threadKindSchema,
    partner: profileSummarySchema.or(z.null()),
    event: z.object({ title: z.string(), category: placeCategorySchema, cover: photoSchema.or(z.null()) }).nullable(),
    isLocked: z.boolean(),
    lastMessage: chatMessageSchema.or(z.null()),
    lastActivityAt: timestampSchema,
    unreadCount: z.int(),
  })
  .meta({
    id: 'ThreadSummary',
    description: 'A thread has the id of its match or event. A match has no `partner` after that member is deleted.',
  });
export type ThreadSummary = z.output<typeof threadSummarySchema>;

export const threadPageSchema = createPageSchema(threadSummarySchema).meta({ id: 'ThreadPage' });

export const threadQuerySchema = z.object({
  kind: threadKindSchema.optional(),
  lockState: z.enum(['locked', 'unlocked']).optional(),
  cursor: timeCursorSchema,
});
export type ThreadQuery = z.output<typeof threadQuerySchema>;

const threadActionSchema = z.enum(['unlock', 'send', 'propose', 'unmatch']).meta({ id: 'ThreadAction' });
export type ThreadAction = z.output<typeof threadActionSchema>;

export const threadDetailSchema = z
  .object({
    ...threadSummarySchema.shape,
    intent: intentSchema,
    place: placeSummarySchema.or(z.null()),
    memberCount: z.int(),
    unlockCost: z.int(),
    lastReadSequence: z.int(),
    partnerReadReceipt: readReceiptSchema.or(z.null()),
    pendingProposal: proposalCardSchema.or(z.null()),
    sendRefusal: sendRefusalSchema.or(z.null()),
    allowedActions: z.array(threadActionSchema),
  })
  .meta({ id: 'ThreadDetail' });
export type ThreadDetail = z.output<typeof threadDetailSchema>;
