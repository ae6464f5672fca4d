import { addDays } from 'date-fns';
import type { CreationAttributes } from 'sequelize';
import { getUtcDate } from '../../src/lib/dates.ts';
import { Offer } from '../../src/modules/offers/offer.model.ts';
import type { FactoryTarget } from './factoryTarget.ts';
import { createTestPlace } from './places.ts';

/** An offer that is valid from yesterday until two weeks from now. */
export async function createTestOffer(server: FactoryTarget, overrides: Partial<CreationAttributes<Offer>> = {}) {
  const now = server.context.clock.now();
  return Offer.create({
    placeId: overrides.placeId ?? (await createTestPlace(server)).id,
    title: '2 for 1 filter coffee',
    details: 'Weekdays before 11:00',
    validFrom: getUtcDate(addDays(now, -1)),
    validTo: getUtcDate(addDays(now, 14)),
    createdAt: now,
    ...overrides,
  });
}
