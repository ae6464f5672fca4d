import { createNotFoundError } from '../../http/errors.ts';
import { Place } from './place.model.ts';

export async function getPublishedPlace(placeId: string): Promise<Place> {
  const place = await Place.findOne({ where: { id: placeId, status: 'published' } });
  if (!place) throw createNotFoundError('place');
  return place;
}
