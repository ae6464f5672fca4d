import { z } from 'zod';
import { createPageSchema } from '../../http/pagination.ts';
import { idSchema, timestampSchema } from '../../lib/schemas.ts';
import { placeSummarySchema } from '../places/place.schemas.ts';
import { profileSummarySchema } from '../profiles/profile.schemas.ts';

const MAX_READ_ID_COUNT = 100;

const notificationKindSchema = z
  .enum([
    'like',
    'match',
    'chat_unlocked',
    'message',
    'proposal_received',
    'proposal_countered',
    'proposal_accepted',
    'proposal_declined',
    'proposal_withdrawn',
    'meetup_checkin',
    'meetup_completed',
    'meetup_cancelled',
    'event_invitation',
    'event_updated',
    'event_cancelled',
    'event_removed',
    'event_spot_opened',
    'event_attendee_joined',
  ])
  .meta({ id: 'NotificationKind' });
export type NotificationKind = z.output<typeof notificationKindSchema>;

export const memberNotificationSchema = z
  .object({
    id: idSchema,
    kind: notificationKindSchema,
    actor: profileSummarySchema.or(z.null()),
    place: placeSummarySchema.or(z.null()),
    startsAt: timestampSchema.nullable(),
    threadId: idSchema.nullable(),
    meetupId: idSchema.nullable(),
    eventId: idSchema.nullable(),
    eventTitle: z.string().nullable(),
    messagePreview: z.string().nullable(),
    isRead: z.boolean(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'MemberNotification', description: 'A notification of kind `message` is sent but not stored.' });
export type MemberNotification = z.output<typeof memberNotificationSchema>;

export const notificationPageSchema = createPageSchema(memberNotificationSchema).meta({ id: 'NotificationPage' });

export const notificationReadSchema = z
  .object({ ids: z.array(idSchema).max(MAX_READ_ID_COUNT).optional() })
  .meta({ id: 'NotificationRead', description: 'Without `ids`, every notification is marked.' });

export const notificationSettingsSchema = z
  .object({
    likes: z.boolean(),
    matches: z.boolean(),
    messages: z.boolean(),
    proposals: z.boolean(),
    meetups: z.boolean(),
    events: z.boolean(),
  })
  .meta({ id: 'NotificationSettings', description: 'A category that is off is still listed, but is not pushed.' });
export type NotificationSettings = z.output<typeof notificationSettingsSchema>;
export type NotificationCategory = keyof NotificationSettings;

export const notificationSettingsUpdateSchema = notificationSettingsSchema
  .partial()
  .strict()
  .meta({ id: 'NotificationSettingsUpdate' });

export const pushRegistrationSchema = z
  .object({ token: z.string().regex(/^[!-~]{1,512}$/, 'must be 1 to 512 printable ASCII characters') })
  .meta({ id: 'PushRegistration' });
