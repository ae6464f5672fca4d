import type { PlaceFields } from '../../api/generated';
import { PlaceFieldsSchema } from '../../api/generated/schemas.gen';

export type Coordinates = Pick<PlaceFields, 'lat' | 'lng'>;

const COORDINATES_PATTERN = /^\s*(-?\d+(?:\.\d+)?)\s*[,\s]\s*(-?\d+(?:\.\d+)?)\s*$/;
/** OpenStreetMap's precision, about one centimetre. */
const DECIMAL_COUNT = 7;

export function formatCoordinates({ lat, lng }: Coordinates): string {
  return [lat, lng].map((degrees) => Number(degrees.toFixed(DECIMAL_COUNT))).join(', ');
}

/** Reads "latitude, longitude", as map sites copy it. */
export function parseCoordinates(text: string): Coordinates | null {
  const match = COORDINATES_PATTERN.exec(text);
  if (!match) return null;
  const [lat, lng] = [Number(match[1]), Number(match[2])];
  const limits = PlaceFieldsSchema.properties;
  return Math.abs(lat) <= limits.lat.maximum && Math.abs(lng) <= limits.lng.maximum ? { lat, lng } : null;
}
