import type { InferAttributes } from 'sequelize';
import type { City } from './city.model.ts';
import type { CitySummary } from './city.schemas.ts';

const countryNames = new Intl.DisplayNames('en', { type: 'region' });

export function serializeCity(city: InferAttributes<City>): CitySummary {
  return {
    id: city.id,
    name: city.name,
    region: city.region,
    country: countryNames.of(city.countryCode) ?? city.countryCode,
    lat: city.lat,
    lng: city.lng,
    timeZone: city.timeZone,
  };
}
