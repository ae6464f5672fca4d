import { z } from 'zod';
import { createTextSchema, idSchema, timestampSchema } from '../../lib/schemas.ts';
import { profileSummarySchema } from '../profiles/profile.schemas.ts';
import { proposalCardSchema } from '../proposals/proposal.schemas.ts';
import { LIMITS } from '../rules/rules.constants.ts';

const MAX_SEQUENCE = 2 ** 31 - 1;

const systemCodeSchema = z
  .enum([
    'chat_unlocked',
    'proposal_accepted',
    'proposal_declined',
    'proposal_withdrawn',
    'meetup_checkin',
    'meetup_completed',
    'meetup_cancelled',
    'event_joined',
    'event_left',
    'event_updated',
    'event_cancelled',
  ])
  .meta({ id: 'SystemCode', description: 'What the sender of a system message did.' });
export type SystemCode = z.output<typeof systemCodeSchema>;

export const chatMessageSchema = z
  .object({
    id: idSchema,
    threadId: idSchema,
    sequence: z.int(),
    clientId: idSchema.nullable(),
    sender: profileSummarySchema.or(z.null()),
    kind: z.enum(['text', 'proposal', 'system']).meta({ id: 'MessageKind' }),
    body: z.string().nullable(),
    systemCode: systemCodeSchema.or(z.null()),
    proposal: proposalCardSchema.or(z.null()),
    removalReason: z.enum(['deleted_user', 'moderated']).meta({ id: 'MessageRemovalReason' }).or(z.null()),
    createdAt: timestampSchema,
  })
  .meta({
    id: 'Message',
    description: '`sequence` orders a thread and can have gaps in a group. `sender` is null for a deleted member.',
  });
export type ChatMessage = z.output<typeof chatMessageSchema>;

export const messageCreationSchema = z
  .object({ threadId: idSchema, clientId: idSchema, body: createTextSchema({ min: 1, max: LIMITS.messageMaxLength }) })
  .meta({ id: 'MessageCreation' });
export type MessageCreation = z.output<typeof messageCreationSchema>;

const sequenceQuerySchema = z.coerce.number().int().min(0).max(MAX_SEQUENCE).optional();

export const messageQuerySchema = z.object({ beforeSequence: sequenceQuerySchema, afterSequence: sequenceQuerySchema });
export type MessageQuery = z.output<typeof messageQuerySchema>;

export const messagePageSchema = z
  .object({ items: z.array(chatMessageSchema), hasMore: z.boolean() })
  .meta({ id: 'MessagePage', description: "The next page starts from the last item's `sequence`." });
export type MessagePage = z.output<typeof messagePageSchema>;
