import type { City, Coordinates } from '@/api/generated';

export interface HomeChoice {
  coordinates: Coordinates;
  title: string;
  subtitle: string;
}

export function buildCityChoice({ name, region, country, lat, lng }: City): HomeChoice {
  return { coordinates: { lat, lng }, title: name, subtitle: [region, country].filter(Boolean).join(', ') };
}

export function buildPositionChoice({ lat, lng }: Coordinates): HomeChoice {
  return { coordinates: { lat, lng }, title: 'Your area', subtitle: "From your phone's location" };
}
