/** No moderator has hidden the place whose id is the SQL expression `placeId`. */
export function buildPublishedPlaceCondition(placeId: string): string {
  return `EXISTS (SELECT FROM places WHERE places.id = ${placeId} AND places.status = 'published')`;
}
