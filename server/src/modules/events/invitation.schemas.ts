import { z } from 'zod';
import { createPageSchema } from '../../http/pagination.ts';
import { idSchema } from '../../lib/schemas.ts';
import { profileSummarySchema } from '../profiles/profile.schemas.ts';
import { LIMITS } from '../rules/rules.constants.ts';

const invitableMatchSchema = z
  .object({
    profile: profileSummarySchema,
    status: z
      .enum(['invitable', 'invited', 'joined'])
      .meta({ description: 'A declined invitation stays `invited`: declining is silent.' }),
  })
  .meta({ id: 'InvitableMatch' });
export type InvitableMatch = z.output<typeof invitableMatchSchema>;

export const invitableMatchPageSchema = createPageSchema(invitableMatchSchema).meta({ id: 'InvitableMatchPage' });

export const invitationCreationSchema = z
  .object({ profileIds: z.array(idSchema).min(1).max(LIMITS.eventMaxCapacity) })
  .meta({ id: 'InvitationCreation' });
