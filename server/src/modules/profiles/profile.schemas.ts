import { z } from 'zod';
import { coordinatesSchema, createTextSchema, dateSchema, idSchema } from '../../lib/schemas.ts';
import { citySummarySchema } from '../cities/city.schemas.ts';
import { photoSchema } from '../media/media.schemas.ts';
import { INTEREST_LABELS, LIMITS } from '../rules/rules.constants.ts';

export const genderSchema = z.enum(['woman', 'man', 'non_binary']).meta({ id: 'Gender' });
export type Gender = z.output<typeof genderSchema>;

export const intentSchema = z.enum(['friends', 'dating', 'both']).meta({ id: 'Intent' });
export type Intent = z.output<typeof intentSchema>;

/** The intent of a like, a match or a filter, which is never `both`. */
export const singleIntentSchema = z.enum(['friends', 'dating']).meta({ id: 'SingleIntent' });
export type SingleIntent = z.output<typeof singleIntentSchema>;

export const billSchema = z.enum(['treat', 'split', 'invited']).meta({ id: 'Bill' });
export type Bill = z.output<typeof billSchema>;

/** What other members receive about a member in a list. */
export const profileSummarySchema = z
  .object({
    id: idSchema,
    firstName: z.string(),
    age: z.int(),
    photo: photoSchema.or(z.null()),
    intent: intentSchema,
    billPref: billSchema,
  })
  .meta({ id: 'ProfileSummary' });
export type ProfileSummary = z.output<typeof profileSummarySchema>;

function createUniqueListSchema<Item extends z.ZodType>(itemSchema: Item, min: number, max: number) {
  return z
    .array(itemSchema)
    .min(min)
    .max(max)
    .refine((items) => new Set(items).size === items.length, 'must not contain duplicates');
}

const genderListSchema = createUniqueListSchema(genderSchema, 1, genderSchema.options.length);
const ageBoundSchema = z.int().min(LIMITS.adultAge).max(LIMITS.maxAge).nullable();

const preferencesSchema = z
  .object({
    friendGenders: genderListSchema,
    datingGenders: genderListSchema,
    minAge: ageBoundSchema,
    maxAge: ageBoundSchema,
  })
  .refine(({ minAge, maxAge }) => (minAge ?? 0) <= (maxAge ?? Infinity), 'minAge must not exceed maxAge')
  .meta({ id: 'Preferences', description: 'A null age bound means no limit.' });

const ownProfileSchema = z
  .object({
    ...profileSummarySchema.shape,
    birthDate: dateSchema,
    gender: genderSchema,
    bio: z.string(),
    photos: z.array(photoSchema),
    interests: z.array(z.string()),
    allowedIntents: z.array(intentSchema),
    home: coordinatesSchema,
    homeCity: citySummarySchema.or(z.null()),
    visible: z.boolean(),
    preferences: preferencesSchema,
  })
  .meta({ id: 'OwnProfile' });
export type OwnProfile = z.output<typeof ownProfileSchema>;

export const ownAccountSchema = z
  .object({ email: z.string(), profile: ownProfileSchema.or(z.null()), suspensionReason: z.string().nullable() })
  .meta({ id: 'OwnAccount' });
export type OwnAccount = z.output<typeof ownAccountSchema>;

const editableFieldsSchema = z.object({
  firstName: createTextSchema({ min: 1, max: LIMITS.firstNameMaxLength }).refine(
    (name) => /[\p{L}\p{N}\p{S}]/u.test(name) && !/\p{Cc}/u.test(name),
    'must be one line with a visible character',
  ),
  gender: genderSchema,
  bio: createTextSchema({ min: 0, max: LIMITS.bioMaxLength }).optional(),
  photos: createUniqueListSchema(idSchema, 1, LIMITS.maxPhotoCount),
  interests: createUniqueListSchema(
    z.string().refine((code) => Object.hasOwn(INTEREST_LABELS, code), 'must be a code from GET /rules'),
    0,
    LIMITS.maxInterestCount,
  ),
  intent: intentSchema,
  billPref: billSchema,
  home: coordinatesSchema,
});

export const profileCreationSchema = editableFieldsSchema
  .extend({ birthDate: dateSchema, inviteCode: createTextSchema({ min: 0, max: 32 }).optional() })
  .meta({ id: 'ProfileCreation' });
export type ProfileCreation = z.output<typeof profileCreationSchema>;

export const profileUpdateSchema = editableFieldsSchema
  .extend({ visible: z.boolean(), preferences: preferencesSchema })
  .partial()
  .strict()
  .meta({ id: 'ProfileUpdate' });
export type ProfileUpdate = z.output<typeof profileUpdateSchema>;
