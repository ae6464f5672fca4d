import { randomUUID } from 'node:crypto';
import type { Context } from '../../context.ts';
import { createNotFoundError } from '../../http/errors.ts';
import { loadTimeZoneFinder } from '../../lib/timeZone.ts';
import { findCityAt } from '../cities/city.queries.ts';
import { Place } from './place.model.ts';
import type { PlaceFields, PlaceStatus } from './place.schemas.ts';

export function findPublishedPlace(placeId: string, { include }: { include?: 'city' } = {}): Promise<Place | null> {
  return Place.findOne({ where: { id: placeId, status: 'published' }, include });
}

export async function getPublishedPlace(placeId: string, options?: { include?: 'city' }): Promise<Place> {
  const place = await findPublishedPlace(placeId, options);
  if (!place) throw createNotFoundError('place');
  return place;
}

/** Also returns a hidden place. */
async function getPlace(placeId: string): Promise<Place> {
  const place = await Place.findByPk(placeId);
  if (!place) throw createNotFoundError('place');
  return place;
}

async function buildEditedFields(context: Context, { name, category, address, lat, lng }: PlaceFields) {
  const findTimeZone = await loadTimeZoneFinder();
  const city = await findCityAt(context.database, { lat, lng });
  const locationFields = { lat, lng, timeZone: findTimeZone({ lat, lng }), cityId: city?.id ?? null };
  return { name, category, address, ...locationFields, editedAt: context.clock.now() };
}

export async function createPlace(context: Context, fields: PlaceFields): Promise<Place> {
  const editedFields = await buildEditedFields(context, fields);
  return Place.create({ ...editedFields, sourceId: `manual/${randomUUID()}`, status: 'published' });
}

/** Later imports leave an edited place unchanged. */
export async function updatePlace(context: Context, placeId: string, fields: PlaceFields): Promise<void> {
  const place = await getPlace(placeId);
  await place.update(await buildEditedFields(context, fields));
}

/** A hidden place keeps its plans, which nobody sees until it is published again. */
export async function setPlaceStatus(placeId: string, status: PlaceStatus): Promise<void> {
  const place = await getPlace(placeId);
  await place.update({ status });
}
