import type { Coordinates } from './geo.ts';

/**
 * Loads geo-tz on first use, so that a process that writes no place does not hold its index.
 * The default dataset merges zones that agree since 1970, and would put Copenhagen in Europe/Berlin.
 */
export async function loadTimeZoneFinder(): Promise<(point: Coordinates) => string> {
  const { find, setCache } = await import('geo-tz/all');
  // geo-tz keeps every boundary that it reads. A new cache releases those of earlier callers.
  setCache({ store: new Map() });
  return ({ lat, lng }) => find(lat, lng)[0] ?? 'UTC';
}
