import { randomUUID } from 'node:crypto';
import type { CreationAttributes } from 'sequelize';
import { Place } from '../../src/modules/places/place.model.ts';
import type { FactoryTarget } from './factoryTarget.ts';

/** A café in central Helsinki, unless `overrides` say otherwise. */
export function createTestPlace(_server: FactoryTarget, overrides: Partial<CreationAttributes<Place>> = {}) {
  return Place.create({
    sourceId: `test/${randomUUID()}`,
    name: 'Café Aalto',
    category: 'cafe',
    lat: 60.168,
    lng: 24.9435,
    address: 'Pohjoisesplanadi 39',
    timeZone: 'Europe/Helsinki',
    status: 'published',
    ...overrides,
  });
}
