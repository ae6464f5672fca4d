import type { City, Coordinates, PlaceSummary } from '@/api/generated';
import { TIME_ZONE } from '../clock';

export const HELSINKI_CENTER: Coordinates = { lat: 60.17, lng: 24.94 };

export function buildCity(overrides: Partial<City> = {}): City {
  return {
    id: 1,
    name: 'Helsinki',
    region: 'Uusimaa',
    country: 'Finland',
    ...HELSINKI_CENTER,
    timeZone: TIME_ZONE,
    ...overrides,
  };
}

export function buildPlaceSummary(overrides: Partial<PlaceSummary> = {}): PlaceSummary {
  return {
    id: 'place-1',
    name: 'Café Regatta',
    category: 'cafe',
    address: 'Merikannontie 8',
    ...HELSINKI_CENTER,
    timeZone: TIME_ZONE,
    ...overrides,
  };
}
