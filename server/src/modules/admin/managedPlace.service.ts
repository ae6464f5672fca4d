import type { Context } from '../../context.ts';
import { buildBoundedPage } from '../../http/boundedPage.ts';
import { createNotFoundError } from '../../http/errors.ts';
import type { Page } from '../../http/pagination.ts';
import type { PlaceFields, PlaceStatus } from '../places/place.schemas.ts';
import { createPlace, setPlaceStatus, updatePlace } from '../places/place.service.ts';
import { recordAction } from '../staff/audit.service.ts';
import { selectManagedPlace, selectManagedPlaces } from './managedPlace.queries.ts';
import type { ManagedPlace, ManagedPlaceQuery } from './managedPlace.schemas.ts';

export async function getManagedPlace(context: Context, placeId: string): Promise<ManagedPlace> {
  const place = await selectManagedPlace(context, placeId);
  if (!place) throw createNotFoundError('place');
  return place;
}

export async function listManagedPlaces(context: Context, query: ManagedPlaceQuery): Promise<Page<ManagedPlace>> {
  return buildBoundedPage(await selectManagedPlaces(context, query), ({ id }) => id);
}

export function createManagedPlace(context: Context, staffId: string, fields: PlaceFields): Promise<ManagedPlace> {
  return context.database.runInTransaction(async () => {
    const { id: placeId } = await createPlace(context, fields);
    await recordAction(context, staffId, 'create_place', { placeId });
    return getManagedPlace(context, placeId);
  });
}

export function updateManagedPlace(context: Context, staffId: string, placeId: string, fields: PlaceFields) {
  return context.database.runInTransaction(async () => {
    await updatePlace(context, placeId, fields);
    await recordAction(context, staffId, 'update_place', { placeId });
  });
}

export function setManagedPlaceStatus(context: Context, staffId: string, placeId: string, status: PlaceStatus) {
  return context.database.runInTransaction(async () => {
    await setPlaceStatus(placeId, status);
    await recordAction(context, staffId, status === 'hidden' ? 'hide_place' : 'publish_place', { placeId });
  });
}
