import { act, screen } from '@testing-library/react-native';
import { create } from 'zustand';
import { createPendingResponse, mockApi } from '@test/api';
import { buildPlaceSummary, HELSINKI_CENTER } from '@test/builders/place';
import { addToNow } from '@test/clock';
import { FakeMapView } from '@test/fakes/FakeMapView';
import { renderScreen } from '@test/renderScreen';
import { useEventMarkers } from './useEventMarkers';

const useMarkerQuery = create(() => ({ bbox: '24.9,60.1,25,60.2' }));
const findMarker = () => screen.findByRole('button', { name: 'Event: Quiz, Tomorrow, 12:00' });

function EventMap() {
  const markers = useEventMarkers(useMarkerQuery());
  return <FakeMapView initialCamera={{ center: HELSINKI_CENTER, zoom: 14 }} markers={markers} />;
}

beforeEach(() => {
  const marker = {
    ...buildPlaceSummary(),
    id: 'event-1',
    placeId: 'place-1',
    title: 'Quiz',
    startsAt: addToNow({ days: 1 }),
  };
  mockApi('listEventMarkers', { items: [marker] });
});

it('opens Event Detail from a marker', async () => {
  const { user, onNavigate } = await renderScreen(EventMap);

  await user.press(await findMarker());

  expect(onNavigate).toHaveBeenCalledWith('EventDetail', { eventId: 'event-1' });
});

it('keeps the previous markers while another viewport loads', async () => {
  await renderScreen(EventMap);
  await findMarker();
  mockApi('listEventMarkers', createPendingResponse);

  await act(async () => useMarkerQuery.setState({ bbox: '24.8,60.1,25,60.2' }));

  expect(await findMarker()).toBeOnTheScreen();
});

it('shows the last markers after a restart offline', async () => {
  const { unmount } = await renderScreen(EventMap);
  await findMarker();
  await unmount();

  await renderScreen(EventMap, { isOffline: true });

  expect(await findMarker()).toBeOnTheScreen();
});
