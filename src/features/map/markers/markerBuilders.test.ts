import {
  buildClusterMarker,
  buildEventMarker,
  buildMapContent,
  buildPlaceMarker,
  getViewportPosition,
  VIEWPORT,
} from '@test/builders/map';
import { addToNow } from '@test/clock';
import { buildMarkers } from './markerBuilders';

const CENTER = getViewportPosition(200, 200);
const BUSY_PLACE = buildPlaceMarker({ ...CENTER, id: 'busy', goingCount: 9, hasLabel: true });
const CROWDED_CONTENT = buildMapContent({
  places: [buildPlaceMarker({ ...CENTER, id: 'covered', goingCount: 5 }), BUSY_PLACE],
});

function buildTestMarkers(sources: Partial<Parameters<typeof buildMarkers>[0]>) {
  const handlers = { onPlacePress: jest.fn(), onClusterPress: jest.fn(), onDotPress: jest.fn() };
  return buildMarkers({ content: undefined, viewport: VIEWPORT, ...handlers, ...sources });
}

it('draws a place that a busier one covers as a dot', () => {
  expect(buildTestMarkers({ content: CROWDED_CONTENT })).toMatchObject([
    { id: 'busy', contentKey: '9 going' },
    { id: 'covered', contentKey: 'dot' },
  ]);
});

it('zooms in on a pressed dot', () => {
  const onDotPress = jest.fn();

  buildTestMarkers({ content: CROWDED_CONTENT, onDotPress }).at(-1)?.onPress?.();

  expect(onDotPress).toHaveBeenCalledWith({ center: CENTER, zoom: 17 });
});

it('opens the place of a pressed dot at street zoom', () => {
  const onPlacePress = jest.fn();
  const [, dot] = buildTestMarkers({ content: CROWDED_CONTENT, viewport: { ...VIEWPORT, zoom: 17 }, onPlacePress });

  dot?.onPress?.();

  expect(onPlacePress).toHaveBeenCalledWith(expect.objectContaining({ id: 'covered' }));
});

it('gives the label to a highlighted place before a busier one', () => {
  const highlight = { place: buildPlaceMarker({ ...CENTER, id: 'covered' }), label: '5 going' };

  expect(buildTestMarkers({ content: CROWDED_CONTENT, highlight })).toMatchObject([
    { id: 'covered', contentKey: 'highlighted:5 going' },
    { id: 'busy', contentKey: 'dot' },
  ]);
});

it('labels both an event and its place', () => {
  const content = buildMapContent({ places: [BUSY_PLACE] });

  const markers = buildTestMarkers({ content, events: [buildEventMarker(CENTER)] });

  expect(markers.map(({ contentKey }) => contentKey)).toEqual(['9 going', 'Thu 12:00']);
});

it('draws the events after the soonest 5 as pins', () => {
  const events = [6, 5, 4, 3, 2, 1].map((days) =>
    buildEventMarker({ ...getViewportPosition(200, days * 50), id: `day-${days}`, startsAt: addToNow({ days }) }),
  );

  expect(buildTestMarkers({ events }).filter(({ contentKey }) => contentKey === 'pin')).toMatchObject([
    { id: 'day-6' },
  ]);
});

it('keeps a cluster that zooming cannot separate beside a label', () => {
  const clusters = [buildClusterMarker({ ...CENTER, zoomTarget: null })];

  expect(buildTestMarkers({ content: buildMapContent({ places: [BUSY_PLACE], clusters }) })).toHaveLength(2);
});

it('mounts at most 80 markers', () => {
  const steps = Array.from({ length: 9 }, (_, index) => 45 + index * 38);
  const clusters = steps.flatMap((x) => steps.map((y) => buildClusterMarker(getViewportPosition(x, y))));

  expect(buildTestMarkers({ content: buildMapContent({ clusters }) })).toHaveLength(80);
});
