import { z } from 'zod';
import { createCursorSchema, createPageSchema } from '../../http/pagination.ts';
import { idSchema } from '../../lib/schemas.ts';
import { emailSchema } from '../auth/auth.schemas.ts';
import { placeStatusSchema, placeSummarySchema } from '../places/place.schemas.ts';

const MAX_ASSIGNED_PLACE_COUNT = 20;

const staffRoleSchema = z.enum(['moderator', 'partner']).meta({ id: 'StaffRole' });
export type StaffRole = z.output<typeof staffRoleSchema>;

const assignedPlaceSchema = z
  .object({ ...placeSummarySchema.shape, status: placeStatusSchema })
  .meta({ id: 'AssignedPlace' });

export const staffAccountSchema = z
  .object({
    id: idSchema,
    email: z.string(),
    role: staffRoleSchema,
    places: z.array(assignedPlaceSchema),
    isLastModerator: z.boolean().meta({ description: 'The last moderator cannot be removed or made a partner.' }),
  })
  .meta({ id: 'StaffAccount' });
export type StaffAccount = z.output<typeof staffAccountSchema>;

export const staffPageSchema = createPageSchema(staffAccountSchema).meta({ id: 'StaffAccountPage' });
export const staffQuerySchema = z.object({ cursor: createCursorSchema(idSchema) });

export const staffAccessSchema = z
  .object({ role: staffRoleSchema, placeIds: z.array(idSchema).max(MAX_ASSIGNED_PLACE_COUNT) })
  .meta({ id: 'StaffAccess', description: '`placeIds` applies to a partner only.' });
export type StaffAccess = z.output<typeof staffAccessSchema>;

export const staffCreationSchema = z
  .object({ email: emailSchema, ...staffAccessSchema.shape })
  .meta({ id: 'StaffCreation' });
export type StaffCreation = z.output<typeof staffCreationSchema>;
