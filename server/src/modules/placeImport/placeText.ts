import { createTextSchema } from '../../lib/schemas.ts';
import { MAX_ADDRESS_LENGTH } from '../places/place.schemas.ts';
import type { OsmTags } from './osmReader.ts';

const NUMBER_FIRST_COUNTRY_CODES = new Set('AU CA FR GB HK IE IN LU MC MY NZ PH SG TH US VN ZA'.split(' '));

/** 255 characters is the limit of both a tag and `places.name`. */
const tagTextSchema = createTextSchema({ min: 1, max: 255 });

/** Returns undefined for a value that is missing, blank or not storable. */
export function parseTagText(value: string | undefined): string | undefined {
  return value === undefined ? undefined : tagTextSchema.safeParse(value.replaceAll(/\s+/g, ' ')).data;
}

function joinAddressTags(tags: OsmTags, countryCode: string): string {
  const street = parseTagText(tags['addr:street'] ?? tags['addr:place']);
  const houseNumber = parseTagText(tags['addr:housenumber']);
  if (!street) return parseTagText(tags['addr:full']) ?? '';
  if (!houseNumber) return street;
  return NUMBER_FIRST_COUNTRY_CODES.has(countryCode) ? `${houseNumber} ${street}` : `${street} ${houseNumber}`;
}

/** The street address in the country's order, or an empty string if the object has none. */
export function formatAddress(tags: OsmTags, countryCode = ''): string {
  return Array.from(joinAddressTags(tags, countryCode)).slice(0, MAX_ADDRESS_LENGTH).join('');
}
