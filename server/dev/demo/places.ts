import type { InferAttributes } from 'sequelize';
import type { Context } from '../../src/context.ts';
import { Place } from '../../src/modules/places/place.model.ts';
import type { PlaceFields } from '../../src/modules/places/place.schemas.ts';
import { createPlace } from '../../src/modules/places/place.service.ts';
import { mapRecordSequentially } from './records.ts';

type PlaceDefinition = Omit<PlaceFields, 'address'>;

const PLACE_DEFINITIONS = {
  cafeAalto: { name: 'Café Aalto', category: 'cafe', lat: 60.168, lng: 24.944 },
  cafeEngel: { name: 'Cafe Engel', category: 'cafe', lat: 60.169, lng: 24.952 },
  cafeEkberg: { name: 'Cafe Ekberg', category: 'cafe', lat: 60.165, lng: 24.938 },
  cafeArtisan: { name: 'Cafe Artisan', category: 'cafe', lat: 60.171, lng: 24.947 },
  kappeli: { name: 'Kappeli', category: 'restaurant', lat: 60.167, lng: 24.95 },
  lasipalatsi: { name: 'Lasipalatsi', category: 'restaurant', lat: 60.17, lng: 24.937 },
  esplanade: { name: 'Esplanadinpuisto', category: 'park', lat: 60.167, lng: 24.945 },
  kaisaniemi: { name: 'Kaisaniemen puisto', category: 'park', lat: 60.175, lng: 24.944 },
  gym: { name: 'Motivus', category: 'gym', lat: 60.169, lng: 24.943 },
  tennisCourts: { name: 'Kaisaniemen tenniskentät', category: 'activity', lat: 60.174, lng: 24.946 },
  musiikkitalo: { name: 'Musiikkitalo', category: 'concert', lat: 60.174, lng: 24.936 },
  theatre: { name: 'Suomen Kansallisteatteri', category: 'concert', lat: 60.172, lng: 24.944 },
  library: { name: 'Helsingin keskustakirjasto Oodi', category: 'community', lat: 60.174, lng: 24.938 },
  beach: { name: 'Tokoinranta beach', category: 'beach', lat: 60.1787, lng: 24.9438 },
  runningRoute: { name: 'Töölönlahti loop', category: 'running_route', lat: 60.1762, lng: 24.9368 },
} satisfies Record<string, PlaceDefinition>;

export type PlaceKey = keyof typeof PLACE_DEFINITIONS;
export type DemoPlaces = Record<PlaceKey, InferAttributes<Place>>;

/** Creates the places that the bundled data lacks (the beach and the route) or that have since been hidden. */
export function findOrCreatePlaces(context: Context): Promise<DemoPlaces> {
  return mapRecordSequentially(PLACE_DEFINITIONS, async (key) => {
    const { name, category } = PLACE_DEFINITIONS[key];
    const place = await Place.findOne({ where: { name, category, timeZone: 'Europe/Helsinki', status: 'published' } });
    return (place ?? (await createPlace(context, { ...PLACE_DEFINITIONS[key], address: '' }))).get();
  });
}
