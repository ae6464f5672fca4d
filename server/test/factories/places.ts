import { randomUUID } from 'node:crypto';
import type { CreationAttributes } from 'sequelize';
import { Place } from '../../src/modules/places/place.model.ts';
import type { FactoryTarget } from './factoryTarget.ts';

export type PlaceOverrides = Partial<CreationAttributes<Place>>;

function buildPlaceAttributes(overrides: PlaceOverrides): CreationAttributes<Place> {
  return {
    sourceId: `test/${randomUUID()}`,
    name: 'Café Aalto',
    category: 'cafe',
    lat: 60.168,
    lng: 24.9435,
    address: 'Pohjoisesplanadi 39',
    timeZone: 'Europe/Helsinki',
    status: 'published',
    ...overrides,
  };
}

/** A café in central Helsinki, unless `overrides` say otherwise. */
export function createTestPlace(_server: FactoryTarget, overrides: PlaceOverrides = {}) {
  return Place.create(buildPlaceAttributes(overrides));
}

/** One place for each entry of `overridesList`, in one statement. */
export function createTestPlaces(_server: FactoryTarget, overridesList: PlaceOverrides[]) {
  return Place.bulkCreate(overridesList.map(buildPlaceAttributes));
}
