import { z } from 'zod';
import { createPageSchema } from '../../http/pagination.ts';
import { createTextSchema, dateSchema, idSchema, timestampSchema } from '../../lib/schemas.ts';

const MAX_TITLE_LENGTH = 60;
const MAX_DETAILS_LENGTH = 200;

export const offerFieldsSchema = z
  .object({
    title: createTextSchema({ min: 1, max: MAX_TITLE_LENGTH }),
    details: createTextSchema({ min: 0, max: MAX_DETAILS_LENGTH }),
    validFrom: dateSchema,
    validTo: dateSchema,
  })
  .refine(({ validFrom, validTo }) => validTo >= validFrom, { path: ['validTo'], error: 'must not precede validFrom' })
  .meta({ id: 'OfferFields', description: "Both dates are inclusive and in the place's time zone." });
export type OfferFields = z.output<typeof offerFieldsSchema>;

export const partnerOfferSchema = z
  .object({
    id: idSchema,
    ...offerFieldsSchema.shape,
    status: z.enum(['scheduled', 'active', 'ended']).meta({ id: 'OfferStatus' }),
    createdAt: timestampSchema,
  })
  .meta({ id: 'PartnerOffer', description: 'An ended offer cannot be changed.' });
export type PartnerOffer = z.output<typeof partnerOfferSchema>;

export const partnerOfferPageSchema = createPageSchema(partnerOfferSchema).meta({ id: 'PartnerOfferPage' });
