import type { MapMarker } from '@/platform/mapView';
import { buildClusterMarker, buildMapContent, buildPlaceMarker } from '@test/builders/map';
import { HELSINKI_CENTER } from '@test/builders/place';
import { projectPosition } from '../mapGeometry';
import { buildMarkers } from './markerBuilders';

/** The degrees of latitude that 41 points cover in Helsinki at zoom 15. */
const ROW_HEIGHT_DEGREES = 0.000875;
const EVENT: MapMarker = {
  id: 'event',
  position: HELSINKI_CENTER,
  accessibilityLabel: '',
  content: <></>,
  contentKey: '',
};

function buildTestMarkers(sources: Partial<Parameters<typeof buildMarkers>[0]>) {
  const handlers = { onPlacePress: jest.fn(), onClusterPress: jest.fn() };
  const camera = { center: HELSINKI_CENTER, zoom: 15 };
  return buildMarkers({ content: undefined, camera, highlight: undefined, ...handlers, ...sources });
}

const getIds = (markers: MapMarker[]) => markers.map(({ id }) => id);

/** At the event, above it and below it. */
const surroundingPositions = [0, 1, -1].map((row) => ({
  id: `row${row}`,
  lat: HELSINKI_CENTER.lat + row * ROW_HEIGHT_DEGREES,
  lng: HELSINKI_CENTER.lng,
}));

it('mounts at most 80 markers, events included', () => {
  const clusters = Array.from({ length: 80 }, (_, index) => buildClusterMarker({ id: `${index}`, lng: index }));

  const ids = getIds(buildTestMarkers({ content: buildMapContent({ clusters }), eventMarkers: [EVENT] }));

  expect(ids).toHaveLength(80);
  expect(ids).toContain('event');
});

it("moves an event above its place's marker", () => {
  const content = buildMapContent({ places: [buildPlaceMarker()] });

  const markers = buildTestMarkers({ content, eventMarkers: [EVENT] });

  expect(markers).toMatchObject([
    { id: 'event', position: { lat: expect.closeTo(HELSINKI_CENTER.lat + ROW_HEIGHT_DEGREES, 5) } },
    { id: 'place-1' },
  ]);
});

it("moves an event in the upper half of the map below its place's marker", () => {
  const content = buildMapContent({ places: [buildPlaceMarker()] });
  const camera = { center: { ...HELSINKI_CENTER, lat: 60.167 }, zoom: 15 };

  const [event] = buildTestMarkers({ content, camera, eventMarkers: [EVENT] });

  expect(event?.position.lat).toBeCloseTo(HELSINKI_CENTER.lat - ROW_HEIGHT_DEGREES, 5);
});

it('replaces a cluster with an event that has no free position', () => {
  const content = buildMapContent({ clusters: surroundingPositions.map(buildClusterMarker) });

  expect(getIds(buildTestMarkers({ content, eventMarkers: [EVENT] }))).toEqual(['event', 'row1', 'row-1']);
});

it('omits an event that would cover places where people are going', () => {
  const places = surroundingPositions.map((position) => buildPlaceMarker({ ...position, goingCount: 1 }));

  const markers = buildTestMarkers({ content: buildMapContent({ places }), eventMarkers: [EVENT] });

  expect(getIds(markers)).toEqual(['row0', 'row1', 'row-1']);
});

it('shows a highlighted place instead of the marker that covered it', () => {
  const content = buildMapContent({ places: [buildPlaceMarker({ goingCount: 5 })] });
  const highlight = { place: buildPlaceMarker({ id: 'covered' }), label: '1 going' };

  expect(getIds(buildTestMarkers({ content, highlight }))).toEqual(['covered']);
});

it('thins out markers that were loaded for a closer zoom', () => {
  const content = buildMapContent({ places: surroundingPositions.map(buildPlaceMarker) });

  expect(getIds(buildTestMarkers({ content, camera: { center: HELSINKI_CENTER, zoom: 12 } }))).toEqual(['row0']);
});

describe('at the edge of the viewport', () => {
  const bounds = { west: HELSINKI_CENTER.lng, south: HELSINKI_CENTER.lat, east: 24.96, north: 60.18 };

  it('moves an event fully into view', () => {
    const corner = projectPosition(HELSINKI_CENTER, 15);

    const markers = buildTestMarkers({ bounds, eventMarkers: [EVENT] });

    expect(markers.map(({ position }) => projectPosition(position, 15))).toEqual([
      { x: expect.closeTo(corner.x + 64), y: expect.closeTo(corner.y + 26) },
    ]);
  });

  it('does not move an event that is outside it', () => {
    const position = { lat: 60.175, lng: 24.93 };

    expect(buildTestMarkers({ bounds, eventMarkers: [{ ...EVENT, position }] })).toMatchObject([{ position }]);
  });
});
