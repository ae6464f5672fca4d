import { z } from 'zod';
import { createPageSchema, timeCursorSchema } from '../../http/pagination.ts';
import {
  createSingleLineSchema,
  createTextSchema,
  idSchema,
  originQuerySchema,
  timestampSchema,
} from '../../lib/schemas.ts';
import { photoSchema } from '../media/media.schemas.ts';
import { placeSummarySchema } from '../places/place.schemas.ts';
import { billSchema, intentSchema, profileSummarySchema } from '../profiles/profile.schemas.ts';
import { LIMITS } from '../rules/rules.constants.ts';

const eventStatusSchema = z.enum(['published', 'started', 'cancelled', 'finished']).meta({ id: 'EventStatus' });
export type EventStatus = z.output<typeof eventStatusSchema>;

const eventRoleSchema = z
  .enum(['visitor', 'invited', 'joined', 'waitlisted', 'removed', 'host'])
  .meta({ id: 'EventRole' });
export type EventRole = z.output<typeof eventRoleSchema>;

const joinRefusalSchema = z
  .enum([
    'event_cancelled',
    'event_finished',
    'event_started',
    'removed_from_event',
    'event_ends_after_adult_age',
    'full',
  ])
  .meta({ id: 'EventJoinRefusal', description: 'The error code that joining would give, whatever the balance.' });
export type JoinRefusal = z.output<typeof joinRefusalSchema>;

const eventSummarySchema = z
  .object({
    id: idSchema,
    title: z.string(),
    cover: photoSchema.or(z.null()),
    place: placeSummarySchema,
    distanceKm: z.number(),
    startsAt: timestampSchema,
    endsAt: timestampSchema,
    intent: intentSchema,
    status: eventStatusSchema,
    role: eventRoleSchema,
    host: profileSummarySchema,
    capacity: z.int(),
    attendeeCount: z.int().meta({ description: 'Includes the host and members hidden from the caller.' }),
    attendeePhotos: z.array(photoSchema),
    meetupId: idSchema.nullable().meta({ description: 'Null unless the caller hosts or has joined.' }),
  })
  .meta({ id: 'EventSummary' });
export type EventSummary = z.output<typeof eventSummarySchema>;

export const eventPageSchema = createPageSchema(eventSummarySchema).meta({ id: 'EventPage' });

const eventActionsSchema = z
  .object({
    canJoin: z.boolean(),
    canLeave: z.boolean(),
    canJoinWaitlist: z.boolean(),
    canLeaveWaitlist: z.boolean(),
    canDeclineInvitation: z.boolean(),
    canAddToCalendar: z.boolean(),
    canReport: z.boolean(),
    canInvite: z.boolean(),
    canEdit: z.boolean(),
    canReschedule: z.boolean().meta({ description: 'The place and times can change.' }),
    canChangeTerms: z.boolean().meta({ description: 'The day, city, intent and bill can change.' }),
    canRemoveAttendees: z.boolean(),
    canCancel: z.boolean(),
    canHostAgain: z.boolean(),
  })
  .meta({ id: 'EventActions' });
export type EventActions = z.output<typeof eventActionsSchema>;

export const eventDetailSchema = z
  .object({
    ...eventSummarySchema.shape,
    description: z.string(),
    bill: billSchema,
    hostedEventCount: z.int().meta({ description: "The host's finished events." }),
    attendees: z.array(profileSummarySchema).meta({ description: 'Those the caller may see, the host first.' }),
    waitlistCount: z.int(),
    threadId: idSchema.nullable().meta({ description: 'The group chat. Null unless the caller hosts or has joined.' }),
    joinCost: z.int(),
    joinRefusal: joinRefusalSchema.or(z.null()),
    actions: eventActionsSchema,
  })
  .meta({ id: 'EventDetail', description: "`bill` is from the caller's side." });
export type EventDetail = z.output<typeof eventDetailSchema>;

const editableFieldsSchema = z.object({
  title: createSingleLineSchema({ min: LIMITS.eventTitleMinLength, max: LIMITS.eventTitleMaxLength }),
  description: createTextSchema({ min: 0, max: LIMITS.eventDescriptionMaxLength }),
  placeId: idSchema,
  startsAt: timestampSchema,
  endsAt: timestampSchema,
  capacity: z.int().min(LIMITS.eventMinCapacity).max(LIMITS.eventMaxCapacity),
  intent: intentSchema,
  bill: billSchema,
  coverKey: idSchema
    .nullable()
    .optional()
    .meta({ description: "An unused upload, or the cover of another of the caller's events." }),
});

export const eventCreationSchema = editableFieldsSchema
  .extend({ id: idSchema })
  .meta({ id: 'EventCreation', description: 'A repeated `id` returns the existing event without a second charge.' });
export type EventCreation = z.output<typeof eventCreationSchema>;

export const eventChangesSchema = editableFieldsSchema.partial().strict().meta({ id: 'EventChanges' });
export type EventChanges = z.output<typeof eventChangesSchema>;

export const eventListQuerySchema = originQuerySchema.extend({ cursor: timeCursorSchema });
export type EventListQuery = z.output<typeof eventListQuerySchema>;

export const ownEventQuerySchema = eventListQuerySchema.extend({
  role: z.enum(['host', 'joined', 'invited']).meta({ description: '`joined` includes waitlisted events.' }),
  period: z.enum(['upcoming', 'past']).default('upcoming').meta({ description: '`past` includes cancelled events.' }),
});
export type OwnEventQuery = z.output<typeof ownEventQuerySchema>;

export const attendeeParamsSchema = z.object({ id: idSchema, profileId: idSchema });
