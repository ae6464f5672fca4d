import { z } from 'zod';
import { createPageSchema, PAGE_SIZE } from '../../http/pagination.ts';
import { idSchema, timestampSchema } from '../../lib/schemas.ts';
import { photoSchema } from '../media/media.schemas.ts';

export const blockCreationSchema = z
  .object({
    targetType: z.enum(['profile', 'match']),
    targetId: idSchema,
    leaveEventIds: z.array(idSchema).max(PAGE_SIZE).optional(),
  })
  .meta({
    id: 'BlockCreation',
    description:
      "A `match` target blocks the match's other member. The caller also leaves those of `leaveEventIds` that they have joined.",
  });
export type BlockCreation = z.output<typeof blockCreationSchema>;

const blockEntrySchema = z
  .object({
    id: idSchema,
    firstName: z.string().nullable(),
    photo: photoSchema.or(z.null()),
    matchPlaceName: z.string().nullable(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'Block', description: 'Holds only what the caller could see when blocking. `id` is not a profile id.' });
export type BlockEntry = z.output<typeof blockEntrySchema>;

export const blockPageSchema = createPageSchema(blockEntrySchema).meta({ id: 'BlockPage' });
