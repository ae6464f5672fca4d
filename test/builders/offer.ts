import type { NearbyOffer } from '@/api/generated';
import { buildPlaceSummary } from './place';

export function buildOffer(overrides: Partial<NearbyOffer> = {}): NearbyOffer {
  return {
    id: 'offer-1',
    title: '2 for 1 filter coffee',
    details: 'Weekdays before 11:00',
    validFrom: '2027-01-01',
    validTo: '2027-01-31',
    remainingDayCount: 18,
    place: buildPlaceSummary(),
    distanceKm: 0.5,
    ...overrides,
  };
}
