import { act, fireEventAsync, render, renderAsync, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { AccessibilityInfo, Platform, View } from 'react-native';
import { darkColors, lightColors } from '@/design/colors';
import { ThemeProvider } from '@/design/theme';
import { mapCommands } from '@test/fakes/googleMaps';
import type { MapMarker, MapViewHandle, MapViewProps } from '../mapView';
import { NativeMapView } from './NativeMapView';

jest.mock('react-native-maps', () => jest.requireActual('@test/fakes/googleMaps'));

const CAMERA = { center: { lat: 60, lng: 25 }, zoom: 14 };
const GOOGLE_CAMERA = { center: { latitude: 60, longitude: 25 }, zoom: 14, heading: 0, pitch: 0 };
const MARKER: MapMarker = {
  id: 'place-1',
  position: CAMERA.center,
  accessibilityLabel: 'Café Regatta',
  content: <View />,
  contentKey: 'unselected',
  onPress: jest.fn(),
};

function TestMap(props: Partial<MapViewProps>) {
  return <NativeMapView initialCamera={CAMERA} markers={[MARKER]} {...props} />;
}

const getMap = () => screen.getByTestId('googleMap');
const getMarker = () => screen.getByTestId('googleMapMarker');

beforeEach(() => {
  mapCommands.getCamera.mockResolvedValue(GOOGLE_CAMERA);
  mapCommands.getMapBoundaries.mockResolvedValue({
    southWest: { latitude: 59, longitude: 24 },
    northEast: { latitude: 61, longitude: 26 },
  });
});

it('opens a Google map at the initial camera', () => {
  render(<TestMap />);
  expect(getMap().props).toMatchObject({ provider: 'google', initialCamera: GOOGLE_CAMERA });
});

it.each([
  ['light', lightColors.mapWater],
  ['dark', darkColors.mapWater],
] as const)('styles the map for the %s theme', (mode, color) => {
  render(
    <ThemeProvider mode={mode}>
      <TestMap />
    </ThemeProvider>,
  );
  expect(getMap().props.customMapStyle).toContainEqual({
    featureType: 'water',
    elementType: 'geometry',
    stylers: [{ color }],
  });
});

it.each(['mapReady', 'regionChangeComplete'])('reports the viewport on %s', async (eventName) => {
  const onViewportChange = jest.fn();
  render(<TestMap onViewportChange={onViewportChange} />);
  await fireEventAsync(getMap(), eventName);
  expect(onViewportChange).toHaveBeenCalledWith({ ...CAMERA, bounds: { west: 24, south: 59, east: 26, north: 61 } });
});

it('reports nothing when the native view cannot be read', async () => {
  mapCommands.getMapBoundaries.mockRejectedValue(new Error('map view is null'));
  const onViewportChange = jest.fn();
  render(<TestMap onViewportChange={onViewportChange} />);
  await fireEventAsync(getMap(), 'regionChangeComplete');
  expect(onViewportChange).not.toHaveBeenCalled();
});

it('animates the camera of a ready map', async () => {
  const ref = createRef<MapViewHandle>();
  render(<TestMap ref={ref} />);
  await fireEventAsync(getMap(), 'mapReady');
  ref.current?.moveCamera(CAMERA);
  expect(mapCommands.animateCamera).toHaveBeenCalledWith(GOOGLE_CAMERA, { duration: 200 });
});

it('defers a camera move until the map is ready', async () => {
  const ref = createRef<MapViewHandle>();
  render(<TestMap ref={ref} />);
  ref.current?.moveCamera(CAMERA);
  expect(mapCommands.setCamera).not.toHaveBeenCalled();
  await fireEventAsync(getMap(), 'mapReady');
  expect(mapCommands.setCamera).toHaveBeenCalledWith(GOOGLE_CAMERA);
});

it('reports a press on a marker', async () => {
  render(<TestMap />);
  await fireEventAsync.press(getMarker());
  expect(MARKER.onPress).toHaveBeenCalledTimes(1);
});

it('ignores presses on a static map', async () => {
  render(<TestMap isStatic />);
  await fireEventAsync.press(getMarker());
  expect(MARKER.onPress).not.toHaveBeenCalled();
});

it('stops tracking a marker after it has drawn', () => {
  render(<TestMap />);
  act(() => jest.advanceTimersByTime(500));
  expect(getMarker()).toHaveProp('tracksViewChanges', false);
});

it('tracks a marker again when its contentKey changes', () => {
  render(<TestMap />);
  act(() => jest.advanceTimersByTime(500));
  screen.rerender(<TestMap markers={[{ ...MARKER, contentKey: 'selected' }]} />);
  expect(getMarker()).toHaveProp('tracksViewChanges', true);
});

it('mounts a new marker after the existing ones', () => {
  render(<TestMap />);
  screen.rerender(<TestMap markers={[{ ...MARKER, id: 'place-2' }, MARKER]} />);
  const ids = screen.getAllByTestId('googleMapMarker').map(({ props }) => String(props.identifier));
  expect(ids).toEqual(['place-1', 'place-2']);
});

it("passes a marker's label as its title while a screen reader is on", async () => {
  jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValueOnce(true);
  await renderAsync(<TestMap />);
  expect(getMarker()).toHaveProp('title', 'Café Regatta');
});

it('passes no title without a screen reader', async () => {
  await renderAsync(<TestMap />);
  expect(getMarker().props.title).toBeUndefined();
});

it("passes a marker's zIndex on iOS only", () => {
  render(<TestMap markers={[{ ...MARKER, zIndex: 2 }]} />);
  expect(getMarker().props.zIndex).toBe(Platform.OS === 'ios' ? 2 : undefined);
});

it('defers a padding change until the map is ready', async () => {
  render(<TestMap padding={{ top: 10, bottom: 0 }} />);
  screen.rerender(<TestMap padding={{ top: 20, bottom: 0 }} />);
  expect(getMap().props.mapPadding).toMatchObject({ top: 10 });
  await fireEventAsync(getMap(), 'mapReady');
  expect(getMap().props.mapPadding).toMatchObject({ top: 20 });
});

it('draws the circle', () => {
  render(<TestMap circle={{ center: CAMERA.center, radiusMeters: 150 }} />);
  expect(screen.getByTestId('googleMapCircle').props).toMatchObject({ center: GOOGLE_CAMERA.center, radius: 150 });
});
