import type { PlaceCategory } from '../places/place.schemas.ts';
import type { OsmTags } from './osmReader.ts';

interface CategoryRule {
  category: PlaceCategory;
  key: string;
  values: string[];
  /** If given, the `sport` tag must have one of these values too. */
  sports?: string[];
}

/** The first matching rule gives the category. */
const CATEGORY_RULES: CategoryRule[] = [
  { category: 'cafe', key: 'amenity', values: ['cafe'] },
  { category: 'restaurant', key: 'amenity', values: ['restaurant'] },
  { category: 'park', key: 'leisure', values: ['park'] },
  { category: 'gym', key: 'leisure', values: ['fitness_centre'] },
  { category: 'beach', key: 'natural', values: ['beach'] },
  { category: 'running_route', key: 'route', values: ['running', 'fitness_trail'] },
  { category: 'running_route', key: 'leisure', values: ['track'], sports: ['running', 'athletics'] },
  { category: 'concert', key: 'amenity', values: ['music_venue', 'concert_hall', 'theatre', 'arts_centre'] },
  { category: 'concert', key: 'leisure', values: ['bandstand'] },
  { category: 'community', key: 'amenity', values: ['community_centre', 'social_centre', 'library'] },
  { category: 'activity', key: 'leisure', values: ['sports_centre', 'sports_hall', 'stadium', 'pitch', 'ice_rink'] },
  { category: 'activity', key: 'leisure', values: ['fitness_station', 'nature_reserve', 'water_park', 'dance'] },
  { category: 'activity', key: 'leisure', values: ['bowling_alley', 'miniature_golf', 'escape_game'] },
];

/** The `sport` tag lists its values with semicolons. */
function hasAnySport(tags: OsmTags, sports: string[]): boolean {
  return tags.sport?.split(';').some((sport) => sports.includes(sport.trim())) ?? false;
}

export function findCategory(tags: OsmTags): PlaceCategory | undefined {
  return CATEGORY_RULES.find(
    ({ key, values, sports }) => values.includes(tags[key] ?? '') && (!sports || hasAnySport(tags, sports)),
  )?.category;
}
