import { screen, waitFor } from '@testing-library/react-native';
import type { MapContent } from '@/api/generated';
import { createErrorResponse, createPendingResponse, mockApi } from '@test/api';
import { setAppState } from '@test/appState';
import { buildClusterMarker, buildMapContent, buildPlaceMarker } from '@test/builders/map';
import { buildPage } from '@test/builders/page';
import { HELSINKI_CENTER } from '@test/builders/place';
import { advanceTime, type DeviceOptions } from '@test/device';
import { confirmPicker } from '@test/fakes/FakeDateTimePicker';
import { getMapState, moveMap } from '@test/fakes/FakeMapView';
import { renderScreen } from '@test/renderScreen';
import { updateMapFilters } from './mapFilters';
import { MapScreen } from './MapScreen';

const CAFE_MARKER = { name: 'Café Regatta, Café, 5 going' };
const TAMPERE_CAMERA = { center: { lat: 61.5, lng: 23.76 }, zoom: 15 };
const ZOOMED_OUT_CAMERA = { center: HELSINKI_CENTER, zoom: 13 };

async function renderMap(content: Partial<MapContent> = {}, options?: DeviceOptions) {
  const places = [buildPlaceMarker({ goingCount: 5, hasLabel: true })];
  const requests = mockApi('getMapContent', buildMapContent({ places, ...content }));
  const result = await renderScreen(MapScreen, options);
  await screen.findByRole('button', CAFE_MARKER);
  return { ...result, requests };
}

describe('filters', () => {
  it('requests the chosen category', async () => {
    const { user, requests } = await renderMap();

    await user.press(screen.getByRole('checkbox', { name: 'Running routes' }));

    await waitFor(() => expect(requests.at(-1)?.query.category).toBe('running_route'));
  });

  it("takes today's date from the city on the map", async () => {
    const { user, requests } = await renderMap({ timeZone: 'Pacific/Kiritimati' });

    await user.press(screen.getByLabelText('Any day'));
    await user.press(screen.getByRole('radio', { name: 'Today' }));

    await waitFor(() => expect(requests.at(-1)?.query.date).toBe('2027-01-14'));
  });

  it('requests a date from the picker', async () => {
    const { user, requests } = await renderMap();

    await user.press(screen.getByLabelText('Any day'));
    await user.press(screen.getByRole('button', { name: /Further ahead/ }));
    await confirmPicker('2027-03-01');

    await waitFor(() => expect(requests.at(-1)?.query.date).toBe('2027-03-01'));
  });

  it('requests the chosen intent', async () => {
    const { user, requests } = await renderMap();

    await user.press(screen.getByRole('button', { name: 'Friends or dating' }));
    await user.press(screen.getByRole('radio', { name: 'Dating' }));

    await waitFor(() => expect(requests.at(-1)?.query.intent).toBe('dating'));
  });

  it('ignores a stored date that has passed', async () => {
    updateMapFilters({ date: '2027-01-12' });

    const { requests } = await renderMap();

    expect(requests.at(-1)?.query.date).toBeUndefined();
  });

  it('has no intent filter for a friends-only member', async () => {
    updateMapFilters({ intent: 'dating' });

    const { requests } = await renderMap({}, { profile: { intent: 'friends' } });

    expect(screen.queryByText(/dating/i)).toBeNull();
    expect(requests.at(-1)?.query.intent).toBeUndefined();
  });
});

describe('markers', () => {
  it("opens a place with the map's date and intent", async () => {
    updateMapFilters({ date: '2027-01-14', intent: 'friends' });
    const { user, onNavigate } = await renderMap();

    await user.press(screen.getByRole('button', CAFE_MARKER));

    expect(onNavigate).toHaveBeenCalledWith('PlaceDetail', {
      placeId: 'place-1',
      date: '2027-01-14',
      intent: 'friends',
    });
  });

  it("marks the phone's position", async () => {
    await renderMap();

    expect(screen.getByLabelText('You are here')).toBeOnTheScreen();
  });

  it('removes the position once it can no longer be read', async () => {
    const { services } = await renderMap();
    services.location.getPosition.mockResolvedValue({ failure: 'unavailable' });
    await setAppState('background');
    await advanceTime(5 * 60_000);

    await setAppState('active');

    await waitFor(() => expect(screen.queryByLabelText('You are here')).toBeNull());
  });

  it('zooms in on a cluster', async () => {
    const { user } = await renderMap({ clusters: [buildClusterMarker()] });

    await user.press(screen.getByRole('button', { name: '18 places, zoom in' }));

    expect(getMapState().camera.center.lng).toBeCloseTo(24.951, 4);
    expect(getMapState().camera.zoom).toBeGreaterThan(17);
  });

  it('lists the places of a cluster that zooming cannot separate', async () => {
    mockApi('listAreaPlaces', buildPage([buildPlaceMarker({ id: 'upstairs', name: 'Rooftop Gym' })]));
    const { user, onNavigate } = await renderMap({ clusters: [buildClusterMarker({ zoomTarget: null })] });

    await user.press(screen.getByRole('button', { name: '18 places, show list' }));
    await user.press(await screen.findByRole('button', { name: 'Rooftop Gym' }));

    expect(onNavigate).toHaveBeenCalledWith('PlaceDetail', { placeId: 'upstairs' });
  });

  it('sends one request for a series of movements', async () => {
    await renderMap();
    await advanceTime(1000);
    const requests = mockApi('getMapContent', buildMapContent());

    for (const zoom of [13, 14, 15]) {
      moveMap({ ...TAMPERE_CAMERA, zoom });
      await advanceTime(100);
    }
    await screen.findByText('No places here yet');

    expect(requests).toHaveLength(1);
  });

  it('keeps the markers while the next viewport loads', async () => {
    await renderMap();
    const requests = mockApi('getMapContent', createPendingResponse);

    moveMap(ZOOMED_OUT_CAMERA);
    await waitFor(() => expect(requests).toHaveLength(1));

    expect(screen.getByRole('button', CAFE_MARKER)).toBeOnTheScreen();
  });

  it('keeps the markers when the next viewport fails', async () => {
    await renderMap();
    mockApi('getMapContent', createErrorResponse('internal_error'));

    moveMap(ZOOMED_OUT_CAMERA);
    await screen.findByText("Couldn't load this area");

    expect(screen.getByRole('button', CAFE_MARKER)).toBeOnTheScreen();
  });

  it('shows the last markers with the banner after a restart offline', async () => {
    await (await renderMap()).unmount();

    await renderScreen(MapScreen, { isOffline: true });

    expect(screen.getByRole('button', CAFE_MARKER)).toBeOnTheScreen();
    expect(screen.getByText("You're offline. Showing pins from 12:00.")).toBeOnTheScreen();
  });
});

describe('the first visit', () => {
  const NEARBY_POSITION = { lat: 60.173, lng: 24.944 };

  it.each([
    ["the phone's position near home", NEARBY_POSITION, NEARBY_POSITION],
    ['home when the phone is in another city', TAMPERE_CAMERA.center, HELSINKI_CENTER],
  ])('centres on %s', async (_description, position, expectedCenter) => {
    const getPosition = async () => ({ position: { ...position, accuracyMeters: 10 } });

    await renderMap({}, { services: { location: { getPosition } } });

    expect(getMapState().camera.center).toEqual(expectedCenter);
  });
});

describe('Show my location', () => {
  const LOCATE_BUTTON = { name: 'Show my location' };

  it("moves the map to the phone's position", async () => {
    const { user } = await renderMap();
    moveMap(TAMPERE_CAMERA);

    await user.press(screen.getByRole('button', LOCATE_BUTTON));

    expect(getMapState().camera.center).toEqual(HELSINKI_CENTER);
  });

  it('leads to Settings when permission is denied', async () => {
    const { user, services } = await renderMap();
    services.location.requestPosition.mockResolvedValue({ failure: 'permission_denied' });

    await user.press(screen.getByRole('button', LOCATE_BUTTON));
    await user.press(await screen.findByRole('button', { name: 'Open Settings' }));

    expect(services.openSettings).toHaveBeenCalled();
  });

  it('reports a timeout', async () => {
    const { user, services } = await renderMap();
    services.location.requestPosition.mockResolvedValue({ failure: 'timeout' });

    await user.press(screen.getByRole('button', LOCATE_BUTTON));

    expect(await screen.findByText(/We couldn't find you/)).toBeOnTheScreen();
  });
});
