/** The `offers` row at `offer` is valid today in the time zone of its `place`. The statement must bind `$now`. */
export function buildActiveOfferCondition(offer: string, place: string): string {
  return `(
    ${offer}.ended_at IS NULL
    AND ($now::timestamptz AT TIME ZONE ${place}.time_zone)::date BETWEEN ${offer}.valid_from AND ${offer}.valid_to
  )`;
}
