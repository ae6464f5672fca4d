import { assert, describe, expect, it } from 'vitest';
import { writeOverpassFile } from '../../../test/osmFiles.ts';
import type { OsmElement } from './osm.schemas.ts';
import { extractPlaces } from './placeExtraction.ts';

const ROUTE_TAGS = { route: 'running', name: 'Loop' };
const SQUARE = '0,0 8,0 8,8 0,8 0,0';

/** Parses space-separated `lon,lat` pairs. */
function parsePoints(text: string) {
  return text.split(' ').map((pair) => ({ lon: Number(pair.split(',')[0]), lat: Number(pair.split(',')[1]) }));
}

const buildMember = (ref: number, role: string, text: string) => ({
  type: 'way',
  ref,
  role,
  geometry: parsePoints(text),
});

async function extractPoint(overrides: Partial<OsmElement>, ...otherElements: OsmElement[]) {
  const type = overrides.members ? 'relation' : 'way';
  const element = { type, id: 100, tags: { leisure: 'park', name: 'Puisto' }, ...overrides };
  const { places } = await extractPlaces(await writeOverpassFile([element, ...otherElements]));
  const [place] = places;
  assert(place);
  return { lat: place.lat, lng: place.lng };
}

describe("a place's point", () => {
  it('is the centre of a convex area', async () => {
    expect(await extractPoint({ geometry: parsePoints(SQUARE) })).toEqual({ lat: 4, lng: 4 });
  });

  it('is inside an L-shaped area', async () => {
    const { lat, lng } = await extractPoint({ geometry: parsePoints('0,0 8,0 8,1 1,1 1,8 0,8 0,0') });
    expect(Math.min(lat, lng)).toBeCloseTo(0.5, 0);
  });

  it('avoids the hole of a multipolygon whose outline is split into ways', async () => {
    const members = [
      buildMember(1, 'outer', '0,0 8,0 8,8'),
      buildMember(2, 'outer', '0,0 0,8 8,8'),
      buildMember(3, 'inner', '1,1 6,1 6,7 1,7 1,1'),
    ];
    expect((await extractPoint({ members })).lng).toBeCloseTo(7, 0);
  });

  it('is in the largest part of a multipolygon', async () => {
    const members = [buildMember(1, 'outer', '10,10 11,10 11,11 10,10'), buildMember(2, 'outer', SQUARE)];
    expect(await extractPoint({ members })).toEqual({ lat: 4, lng: 4 });
  });

  it('is on the ring of a running loop', async () => {
    const { lat, lng } = await extractPoint({ tags: ROUTE_TAGS, geometry: parsePoints(SQUARE) });
    expect(Math.max(lat, lng)).toBeCloseTo(8);
  });

  it('is halfway along an outline that is clipped', async () => {
    expect(await extractPoint({ geometry: [null, ...parsePoints('0,0 1,0 6,0')] })).toEqual({ lat: 0, lng: 3 });
  });

  it('comes from referenced nodes, of which some are missing', async () => {
    const nodes = parsePoints('0,0 4,0').map((point, id) => ({ type: 'node', id, ...point }));
    expect(await extractPoint({ nodes: [0, 1, 99] }, ...nodes)).toEqual({ lat: 0, lng: 2 });
  });

  it('comes from a nested relation that refers back to its parent', async () => {
    const childMembers = [{ type: 'relation', ref: 100, role: '' }, buildMember(1, '', '0,0 4,0')];
    const point = await extractPoint(
      { tags: ROUTE_TAGS, members: [{ type: 'relation', ref: 2, role: '' }] },
      { type: 'relation', id: 2, members: childMembers },
    );
    expect(point).toEqual({ lat: 0, lng: 2 });
  });

  it('is the given centre when the file has no outline', async () => {
    expect(await extractPoint({ nodes: [1, 2], center: { lat: 1, lon: 2 } })).toEqual({ lat: 1, lng: 2 });
  });

  it('is the given centre when the file also holds a node of the outline', async () => {
    const gate = { type: 'node', id: 1, lat: 0, lon: 0 };
    expect(await extractPoint({ nodes: [1, 2], center: { lat: 1, lon: 2 } }, gate)).toEqual({ lat: 1, lng: 2 });
  });
});
