import { z } from 'zod';
import { idSchema } from '../../lib/schemas.ts';

export const IMAGE_VARIANTS = ['full', 'thumbnail'] as const;
export type ImageVariant = (typeof IMAGE_VARIANTS)[number];

export const photoSchema = z
  .object({ key: idSchema, url: z.string(), thumbnailUrl: z.string() })
  .meta({ id: 'Photo', description: 'URLs are relative to the API address and expire. Cache images by `key`.' });
export type Photo = z.output<typeof photoSchema>;

export const imageParamsSchema = z.object({ key: idSchema, variant: z.enum(IMAGE_VARIANTS) });

export const signatureQuerySchema = z.object({
  expires: z.coerce.number().int(),
  signature: z.string().regex(/^[\w-]{22}$/),
});
export type SignatureQuery = z.output<typeof signatureQuerySchema>;
