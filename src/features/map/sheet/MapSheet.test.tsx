import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { MapContent, Partner } from '@/api/generated';
import { createErrorResponse, mockApi } from '@test/api';
import { buildMapContent, buildPlaceCard, buildPlaceMarker } from '@test/builders/map';
import { buildPage } from '@test/builders/page';
import { buildPlaceSummary } from '@test/builders/place';
import { buildProfileSummary } from '@test/builders/profile';
import { getMapState } from '@test/fakes/FakeMapView';
import { renderScreen } from '@test/renderScreen';
import { updateMapFilters } from '../mapFilters';
import { MapScreen } from '../MapScreen';

const PARTNER: Partner = {
  profile: buildProfileSummary(),
  place: buildPlaceSummary(),
  date: '2027-01-14',
  dayPeriod: 'morning',
  activityType: 'coffee',
  overlap: 'none',
  sharedInterests: [],
  relation: 'none',
  distanceKm: 0.5,
};

function renderMap(content: Partial<MapContent> = {}) {
  mockApi('getMapContent', buildMapContent(content));
  return renderScreen(MapScreen);
}

async function renderPeople(partners: Partner[]) {
  const requests = mockApi('listPartners', buildPage(partners));
  const result = await renderMap();
  await result.user.press(screen.getByRole('button', { name: 'See all' }));
  await result.user.press(screen.getByRole('radio', { name: 'People' }));
  return { ...result, requests };
}

describe('collapsed', () => {
  it('opens the place of a card', async () => {
    const { user, onNavigate } = await renderMap({ busiestPlaces: [buildPlaceCard({ offerTitle: '2 for 1' })] });

    await user.press(await screen.findByRole('button', { name: '2 for 1' }));

    expect(onNavigate).toHaveBeenCalledWith('PlaceDetail', { placeId: 'place-1' });
  });

  it('shows the marker of the card that is scrolled into view', async () => {
    await renderMap({ busiestPlaces: [buildPlaceCard(), buildPlaceCard({ id: 'place-2', name: 'Ekberg' })] });

    fireEvent.scroll(await screen.findByLabelText('Busiest places'), { nativeEvent: { contentOffset: { x: 310 } } });

    expect(screen.getByRole('button', { name: 'Ekberg, Café, 5 going' })).toBeOnTheScreen();
  });

  it('opens Offers', async () => {
    const { user, onNavigate } = await renderMap();

    await user.press(screen.getByRole('button', { name: 'Offers' }));

    expect(onNavigate).toHaveBeenCalledWith('Offers');
  });

  it('offers to suggest a place in an area without any', async () => {
    const { user, onNavigate } = await renderMap();

    await user.press(await screen.findByRole('button', { name: 'Suggest a place' }));

    expect(onNavigate).toHaveBeenCalledWith('SuggestPlace');
  });

  it.each([
    ['No places here yet', []],
    ['No one to meet yet', [buildPlaceMarker()]],
  ])('zooms out from "%s"', async (title, places) => {
    const { user } = await renderMap({ places });
    await screen.findByText(title);

    await user.press(screen.getByRole('button', { name: 'Zoom out' }));

    expect(getMapState().camera.zoom).toBe(13);
  });

  it('offers to clear a category that matches nothing', async () => {
    updateMapFilters({ category: 'beach' });
    const { user } = await renderMap();

    await user.press(await screen.findByRole('button', { name: 'Show all places' }));

    expect(screen.getByRole('checkbox', { name: 'Beaches' })).not.toBeChecked();
  });

  it("offers search beyond a city's size", async () => {
    const { user, onNavigate } = await renderMap({ isBeyondCity: true });

    await user.press(await screen.findByRole('button', { name: 'Find a city' }));

    expect(onNavigate).toHaveBeenCalledWith('Search');
  });

  it('retries a failed first load', async () => {
    mockApi('getMapContent', createErrorResponse('internal_error'));
    const { user } = await renderScreen(MapScreen);
    const retryButton = await screen.findByRole('button', { name: 'Retry' });
    mockApi('getMapContent', buildMapContent({ places: [buildPlaceMarker()] }));

    await user.press(retryButton);

    expect(await screen.findByText('No one to meet yet')).toBeOnTheScreen();
  });
});

describe('expanded', () => {
  it('lists places that have no marker', async () => {
    mockApi('listAreaPlaces', buildPage([buildPlaceMarker({ id: 'place-2', name: 'Ekberg' })]));
    const { user } = await renderMap({ places: [buildPlaceMarker()] });

    await user.press(await screen.findByRole('button', { name: 'Browse places' }));

    expect(await screen.findByRole('button', { name: 'Ekberg' })).toBeOnTheScreen();
  });

  it("opens a partner's card", async () => {
    const { user, onNavigate } = await renderPeople([PARTNER]);

    await user.press(await screen.findByText('Aino, 27'));

    expect(onNavigate).toHaveBeenCalledWith('Person', { profileId: 'profile-1', placeId: 'place-1' });
  });

  it("requests partners for the chosen activity on the map's date", async () => {
    updateMapFilters({ date: '2027-01-14' });
    const { user, requests } = await renderPeople([PARTNER]);

    await user.press(screen.getByRole('radio', { name: 'Hiking' }));

    await waitFor(() => expect(requests.at(-1)?.query).toMatchObject({ activityType: 'hiking', date: '2027-01-14' }));
  });

  it('offers any day when the chosen one has no partners', async () => {
    updateMapFilters({ date: '2027-01-14' });
    const { user, requests } = await renderPeople([]);

    await user.press(await screen.findByRole('button', { name: 'Try any day' }));

    await waitFor(() => expect(requests.at(-1)?.query.date).toBeUndefined());
  });
});
