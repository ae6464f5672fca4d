import { z } from 'zod';
import { createPageSchema } from '../../http/pagination.ts';
import { coordinatesSchema, idSchema, timestampSchema } from '../../lib/schemas.ts';
import { placeSummarySchema } from '../places/place.schemas.ts';
import { billSchema, intentSchema, profileSummarySchema } from '../profiles/profile.schemas.ts';

export const meetupStatusSchema = z
  .enum(['scheduled', 'cancelled', 'completed', 'missed'])
  .meta({ id: 'MeetupStatus' });
export type MeetupStatus = z.output<typeof meetupStatusSchema>;

const meetupActionSchema = z.enum(['check_in', 'cancel', 'open_chat']).meta({ id: 'MeetupAction' });
export type MeetupAction = z.output<typeof meetupActionSchema>;

const meetupSummarySchema = z
  .object({
    id: idSchema,
    threadId: idSchema,
    status: meetupStatusSchema,
    place: placeSummarySchema,
    startsAt: timestampSchema,
    partner: profileSummarySchema.or(z.null()),
    event: z.object({ id: idSchema, title: z.string(), endsAt: timestampSchema }).nullable(),
  })
  .meta({ id: 'MeetupSummary', description: '`partner` is null for an event, and after the match has ended.' });
export type MeetupSummary = z.output<typeof meetupSummarySchema>;

export const meetupPageSchema = createPageSchema(meetupSummarySchema).meta({ id: 'MeetupPage' });

const meetupParticipantSchema = z
  .object({ profile: profileSummarySchema, isOrganizer: z.boolean(), isCheckedIn: z.boolean() })
  .meta({ id: 'MeetupParticipant' });

export const meetupDetailSchema = z
  .object({
    ...meetupSummarySchema.shape,
    intent: intentSchema,
    bill: billSchema,
    createdAt: timestampSchema,
    otherParticipants: z.array(meetupParticipantSchema),
    checkedInAt: timestampSchema.nullable(),
    checkinOpensAt: timestampSchema,
    checkinClosesAt: timestampSchema,
    checkinRadiusMeters: z.int(),
    checkinReward: z.int(),
    allowedActions: z.array(meetupActionSchema),
  })
  .meta({ id: 'MeetupDetail', description: "`bill` is from the viewer's side: `treat` means that the viewer pays." });
export type MeetupDetail = z.output<typeof meetupDetailSchema>;

export const checkinPositionSchema = z
  .object({ ...coordinatesSchema.shape, accuracyMeters: z.number().min(0).nullish() })
  .meta({ id: 'CheckinPosition', description: 'Neither stored nor logged. Some devices report no accuracy.' });
export type CheckinPosition = z.output<typeof checkinPositionSchema>;
