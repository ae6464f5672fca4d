import { z } from 'zod';
import { createPageSchema } from '../../http/pagination.ts';
import { idSchema, timestampSchema } from '../../lib/schemas.ts';

const auditActionSchema = z
  .enum([
    'dismiss_report',
    'close_report',
    'remove_message',
    'remove_photo',
    'cancel_event',
    'suspend_member',
    'restore_member',
    'approve_suggestion',
    'reject_suggestion',
    'create_place',
    'update_place',
    'hide_place',
    'publish_place',
    'add_staff',
    'update_staff',
    'remove_staff',
    'create_offer',
    'update_offer',
    'end_offer',
  ])
  .meta({ id: 'AuditAction' });
export type AuditAction = z.output<typeof auditActionSchema>;

const auditReferenceSchema = z.object({ id: idSchema, name: z.string() }).meta({ id: 'AuditReference' });

const auditLogEntrySchema = z
  .object({
    id: idSchema,
    action: auditActionSchema,
    actorEmail: z.string().nullable().meta({ description: 'Null for the `staff:add` command.' }),
    member: auditReferenceSchema.or(z.null()),
    place: auditReferenceSchema.or(z.null()),
    reportId: idSchema.nullable(),
    subjectName: z.string().nullable().meta({ description: 'Names the event, offer, suggestion or staff member.' }),
    createdAt: timestampSchema,
  })
  .meta({ id: 'AuditLogEntry' });
export type AuditLogEntry = z.output<typeof auditLogEntrySchema>;

export const auditLogPageSchema = createPageSchema(auditLogEntrySchema).meta({ id: 'AuditLogPage' });
