import type { MapMarker } from '@/platform/mapView';
import { getViewportPoint, getViewportPosition, VIEWPORT } from '@test/builders/map';
import { layOutMarkers, type MarkerVariant } from './markerLayout';

function buildVariant(x: number, y: number, overrides: Partial<MarkerVariant> = {}): MarkerVariant {
  const marker = { id: 'pin', position: getViewportPosition(x, y), accessibilityLabel: '', contentKey: '' };
  return { ...marker, content: <></>, width: 30, height: 30, maxOffset: 0, ...overrides };
}

const getIds = (markers: MapMarker[]) => markers.map(({ id }) => id);
const getPoints = (markers: MapMarker[]) => markers.map(({ position }) => getViewportPoint(position));

it.each([
  ['the left edge', [1, 200], [23, 200]],
  ['the right edge', [399, 200], [377, 200]],
  ['the sheet', [200, 1], [200, 23]],
  ['a banner', [200, 390], [200, 335]],
  ['the locate button', [360, 30], [360, 75]],
  ["the map's logo", [50, 10], [50, 41]],
] as const)('moves a marker clear of %s', (_description, [x, y], expectedPoint) => {
  const overlays = { bannerHeight: 50, buttonSize: 60 };

  expect(getPoints(layOutMarkers([[buildVariant(x, y)]], { viewport: VIEWPORT, overlays }))).toEqual([expectedPoint]);
});

it.each([
  [-5, 200],
  [405, 200],
  [200, -5],
  [200, 405],
])('omits a marker at (%d, %d), outside the viewport', (x, y) => {
  expect(layOutMarkers([[buildVariant(x, y)]], { viewport: VIEWPORT })).toEqual([]);
});

it('moves a marker by the shortest offset that clears an earlier one', () => {
  const candidates = [[buildVariant(200, 200)], [buildVariant(220, 200, { maxOffset: 50 })]];

  expect(getPoints(layOutMarkers(candidates, { viewport: VIEWPORT })).at(-1)).toEqual([240, 200]);
});

it('uses the next variant when the first has no room within maxOffset', () => {
  const variants = [buildVariant(240, 200, { id: 'label', width: 100, maxOffset: 10 }), buildVariant(240, 200)];

  const markers = layOutMarkers([[buildVariant(200, 200, { id: 'first' })], variants], { viewport: VIEWPORT });

  expect(getIds(markers)).toEqual(['first', 'pin']);
});

it('keeps markers clear of a fixed one', () => {
  const options = { viewport: VIEWPORT, fixedMarkers: [buildVariant(200, 200, { id: 'fixed' })] };

  expect(getIds(layOutMarkers([[buildVariant(200, 200)]], options))).toEqual(['fixed']);
});
