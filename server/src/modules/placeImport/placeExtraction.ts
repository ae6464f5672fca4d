import type { Coordinates } from '../../lib/geo.ts';
import type { PlaceCategory } from '../places/place.schemas.ts';
import { findCategory } from './categoryRules.ts';
import { findMeetingPoint } from './meetingPoint.ts';
import { readOsmFeatures } from './osmFile.ts';
import type { OsmFeature, OsmTags, ProgressListener } from './osmReader.ts';
import { parseTagText } from './placeText.ts';

export type SkipReason = 'noCategory' | 'noName' | 'noAccess' | 'noCoordinates' | 'duplicate';

export interface ExtractedPlace extends Coordinates {
  sourceId: string;
  name: string;
  category: PlaceCategory;
  tags: OsmTags;
}

function classifyTags(tags: OsmTags): Pick<ExtractedPlace, 'name' | 'category'> | SkipReason {
  const category = findCategory(tags);
  if (!category) return 'noCategory';
  const name = parseTagText(tags.name);
  if (!name) return 'noName';
  if (tags.access === 'private' || tags.access === 'no') return 'noAccess';
  return { name, category };
}

function convertFeature({ sourceId, tags, geometry }: OsmFeature): ExtractedPlace | SkipReason {
  const classification = classifyTags(tags);
  if (typeof classification === 'string') return classification;
  const point = geometry && findMeetingPoint(geometry, classification.category);
  return point ? { sourceId, tags, ...classification, ...point } : 'noCoordinates';
}

/** Every object in the file becomes a place or counts towards one skip reason. */
export async function extractPlaces(filePath: string, onProgress?: ProgressListener) {
  const skipCounts = { noCategory: 0, noName: 0, noAccess: 0, noCoordinates: 0, duplicate: 0 };
  const placesBySourceId = new Map<string, ExtractedPlace>();

  function selectObject(tags: OsmTags): boolean {
    const classification = classifyTags(tags);
    if (typeof classification !== 'string') return true;
    skipCounts[classification] += 1;
    return false;
  }

  for await (const feature of readOsmFeatures(filePath, { selectObject, onProgress })) {
    const result = placesBySourceId.has(feature.sourceId) ? 'duplicate' : convertFeature(feature);
    if (typeof result === 'string') skipCounts[result] += 1;
    else placesBySourceId.set(result.sourceId, result);
  }
  return { places: [...placesBySourceId.values()], skipCounts };
}
