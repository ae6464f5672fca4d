import { screen, waitFor } from '@testing-library/react-native';
import { createPendingResponse, mockApi } from '@test/api';
import { buildEventMarker, buildMapContent } from '@test/builders/map';
import { HELSINKI_CENTER } from '@test/builders/place';
import { addToNow } from '@test/clock';
import { moveMap } from '@test/fakes/FakeMapView';
import { renderScreen } from '@test/renderScreen';
import { MapScreen } from './MapScreen';

const EVENT_MARKER = { name: /^Event: Quiz/ };

async function renderMap() {
  mockApi('getMapContent', buildMapContent());
  mockApi('listEventMarkers', { items: [buildEventMarker()] });
  const result = await renderScreen(MapScreen);
  await screen.findByRole('button', EVENT_MARKER);
  return result;
}

it('opens Event Detail from a marker', async () => {
  const { user, onNavigate } = await renderMap();

  await user.press(screen.getByRole('button', { name: 'Event: Quiz, Tomorrow, 12:00' }));

  expect(onNavigate).toHaveBeenCalledWith('EventDetail', { eventId: 'event-1' });
});

it('keeps the events while the next viewport loads', async () => {
  await renderMap();
  const requests = mockApi('listEventMarkers', createPendingResponse);

  moveMap({ center: HELSINKI_CENTER, zoom: 13 });
  await waitFor(() => expect(requests).toHaveLength(1));

  expect(screen.getByRole('button', EVENT_MARKER)).toBeOnTheScreen();
});

it("replaces the events with a hint beyond a city's size", async () => {
  await renderMap();
  mockApi('getMapContent', buildMapContent({ isBeyondCity: true }));

  moveMap({ center: HELSINKI_CENTER, zoom: 8 });
  await screen.findByText('Zoom in for people and events');

  expect(screen.queryByRole('button', EVENT_MARKER)).toBeNull();
});

it('shows the last events after a restart offline', async () => {
  await (await renderMap()).unmount();

  await renderScreen(MapScreen, { isOffline: true });

  expect(screen.getByRole('button', EVENT_MARKER)).toBeOnTheScreen();
});

it('omits a stored event whose day has passed', async () => {
  await (await renderMap()).unmount();
  jest.setSystemTime(new Date(addToNow({ days: 2 })));

  await renderScreen(MapScreen, { isOffline: true });

  expect(screen.queryByRole('button', EVENT_MARKER)).toBeNull();
});
