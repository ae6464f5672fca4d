/** The order in which a match stores its members, so that a pair has one row. */
export function sortMatchMembers(firstId: string, secondId: string): { aId: string; bId: string } {
  return firstId < secondId ? { aId: firstId, bId: secondId } : { aId: secondId, bId: firstId };
}

/** The member of `match` who is not `profileId`. */
export function getPartnerId(match: { aId: string; bId: string }, profileId: string): string {
  return match.aId === profileId ? match.bId : match.aId;
}

/** SQL for `getPartnerId`. `match` and `viewer` are aliases of a `matches` row and a `profiles` row. */
export function buildPartnerIdExpression(match: string, viewer: string): string {
  return `CASE ${viewer}.id WHEN ${match}.a_id THEN ${match}.b_id ELSE ${match}.a_id END`;
}
