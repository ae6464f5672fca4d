import { z } from 'zod';

/**
 * Text typed by a user: trimmed, NFC-normalized and storable in PostgreSQL.
 * Length is counted in code points, like `char_length` in the database and `countCharacters` in the app.
 */
export function createTextSchema({ min, max }: { min: number; max: number }) {
  return z
    .string()
    .trim()
    .normalize()
    .refine((text) => text.isWellFormed() && !text.includes('\0'), 'must not contain NUL or a lone surrogate')
    .refine((text) => {
      const { length } = Array.from(text);
      return length >= min && length <= max;
    }, `length must be between ${min} and ${max} code points`)
    .meta({ minLength: min, maxLength: max });
}

/** A name or title: text without line breaks or other control characters. */
export function createSingleLineSchema(lengthRange: { min: number; max: number }) {
  return createTextSchema(lengthRange).refine((text) => !/\p{Cc}/u.test(text), 'must be one line');
}

const SUPPORTED_YEAR_PATTERN = /^(19|2\d)\d\d-/;
const SUPPORTED_YEAR_MESSAGE = 'year must be between 1900 and 2999';
const hasSupportedYear = (value: string) => SUPPORTED_YEAR_PATTERN.test(value);

export const idSchema = z.uuid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });

/** `YYYY-MM-DD`. */
export const dateSchema = z.iso.date().refine(hasSupportedYear, SUPPORTED_YEAR_MESSAGE);

/** No time zone has such an offset, and PostgreSQL rejects one beyond 15:59. */
const EXCESSIVE_OFFSET_PATTERN = /[+-](1[5-9]|2\d):\d\d$/;

/** ISO 8601 with `Z` or an offset. */
export const timestampSchema = z.iso
  .datetime({ offset: true })
  .refine(hasSupportedYear, SUPPORTED_YEAR_MESSAGE)
  .refine((timestamp) => !EXCESSIVE_OFFSET_PATTERN.test(timestamp), 'offset must be less than 15 hours');

/** A smaller magnitude is read as 0, because PostgreSQL raises an error when arithmetic on it underflows. */
const MIN_DEGREE_MAGNITUDE = 1e-12;
const flushToZero = (degrees: number) => (Math.abs(degrees) < MIN_DEGREE_MAGNITUDE ? 0 : degrees);

export const coordinatesSchema = z
  .object({
    lat: z.number().min(-90).max(90).overwrite(flushToZero),
    lng: z.number().min(-180).max(180).overwrite(flushToZero),
  })
  .meta({ id: 'Coordinates' });

/** Query parameters for the point that distances are measured from. */
export const originQuerySchema = z.object({
  lat: z.coerce.number().min(-90).max(90).overwrite(flushToZero).optional(),
  lng: z.coerce.number().min(-180).max(180).overwrite(flushToZero).optional(),
});
