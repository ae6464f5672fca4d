/** Every test starts at this instant: Wednesday 13 January 2027, 12:00 in `TIME_ZONE`. */
export const NOW = '2027-01-13T10:00:00.000Z';
export const TIME_ZONE = 'Europe/Helsinki';

/** The ISO 8601 timestamp at an offset from `NOW`. Negative values are in the past. */
export function addToNow({ days = 0, hours = 0, minutes = 0 }): string {
  return new Date(Date.parse(NOW) + ((days * 24 + hours) * 60 + minutes) * 60_000).toISOString();
}
