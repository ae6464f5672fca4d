import { screen } from '@testing-library/react-native';
import type { PlaceDetail, SingleIntent } from '@/api/generated';
import { API_URL, createErrorResponse, mockApi } from '@test/api';
import { buildPage } from '@test/builders/page';
import { buildGoingDay, buildGoingMember, buildOwnPlan, buildPlaceDetail, TODAY, TOMORROW } from '@test/builders/plan';
import { buildProfileSummary } from '@test/builders/profile';
import { advanceTime, type DeviceOptions } from '@test/device';
import { renderScreen } from '@test/renderScreen';
import { PlaceDetailScreen } from './PlaceDetailScreen';
import type { GoingFilters } from './usePlaceDetail';

const PARAMS = { placeId: 'place-1' };
const GOING_COUNTS = { goingCount: 2, goingDays: [buildGoingDay(TODAY, 1), buildGoingDay(TOMORROW, 1)] };
const MEMBERS = [
  buildGoingMember(),
  buildGoingMember({ profile: buildProfileSummary({ id: 'profile-2', firstName: 'Mateo' }), date: TODAY }),
];

function mockGoingMembers(members = MEMBERS) {
  return mockApi('listGoingMembers', ({ query }) =>
    buildPage(members.filter(({ date }) => !query.date || date === query.date)),
  );
}

async function renderPlace(place: Partial<PlaceDetail> = {}, filters: GoingFilters = {}, device: DeviceOptions = {}) {
  mockApi('getPlace', buildPlaceDetail({ ...GOING_COUNTS, ...place }));
  const view = await renderScreen(PlaceDetailScreen, { params: { ...PARAMS, ...filters }, ...device });
  await screen.findByRole('heading', { name: 'Café Regatta' });
  return view;
}

describe('place', () => {
  it("shows the category, the address and the distance from the phone's position", async () => {
    mockApi('getPlace', ({ query }) => buildPlaceDetail({ distanceKm: query.lat === '60.17' ? 1.5 : 9 }));

    await renderScreen(PlaceDetailScreen, { params: PARAMS });

    expect(await screen.findByText('Café · Merikannontie 8 · 1.5 km')).toBeOnTheScreen();
  });

  it('shows offline after the member has moved since it was cached', async () => {
    const { unmount } = await renderPlace();
    await advanceTime(10 * 60_000);
    await unmount();
    const getPosition = async () => ({ position: { lat: 60.18, lng: 24.91, accuracyMeters: 10 } });
    const options = { params: PARAMS, isOffline: true, services: { location: { getPosition } } };
    await (await renderScreen(PlaceDetailScreen, options)).unmount();

    await renderScreen(PlaceDetailScreen, options);

    expect(await screen.findByRole('heading', { name: 'Café Regatta' })).toBeOnTheScreen();
  });

  it('opens directions', async () => {
    const { user, services } = await renderPlace();

    await user.press(screen.getByRole('button', { name: 'Directions' }));

    expect(services.openDirections).toHaveBeenCalledWith({ name: 'Café Regatta', lat: 60.17, lng: 24.94 });
  });

  it('shares the web link', async () => {
    const { user, services } = await renderPlace();

    await user.press(screen.getByRole('button', { name: 'Share place' }));

    expect(services.shareSheet.shareText).toHaveBeenCalledWith(
      expect.stringContaining(`${API_URL}/link/place/place-1`),
    );
  });

  it('opens Create Event for the place', async () => {
    const { user, onNavigate } = await renderPlace();

    await user.press(screen.getByRole('button', { name: 'Host here' }));

    expect(onNavigate).toHaveBeenCalledWith('CreateEvent', PARAMS);
  });

  it("shows the member's own plan with its window", async () => {
    await renderPlace({ ownPlans: [buildOwnPlan()] });

    expect(screen.getByRole('button', { name: /You're going tomorrow/ })).toHaveTextContent(/10:00–12:00 · Coffee/);
  });

  it('offers another day once the member has a plan', async () => {
    await renderPlace({ ownPlans: [buildOwnPlan()] });

    expect(screen.getByRole('button', { name: 'Add a day' })).toBeOnTheScreen();
  });

  it('offers My plans instead of a new plan at the plan limit', async () => {
    const { user, onNavigate } = await renderPlace({ canCreatePlan: false });

    await user.press(screen.getByRole('button', { name: 'My plans' }));

    expect(screen.queryByRole('button', { name: "I'm going" })).toBeNull();
    expect(onNavigate).toHaveBeenCalledWith('MyPlans');
  });

  it('reports a place that no longer exists', async () => {
    mockApi('getPlace', createErrorResponse('not_found'));

    await renderScreen(PlaceDetailScreen, { params: PARAMS });

    expect(await screen.findByRole('heading', { name: 'Not available' })).toBeOnTheScreen();
  });
});

describe('Going list', () => {
  it("opens a member's card with the place as its context", async () => {
    mockGoingMembers();
    const { user, onNavigate } = await renderPlace();

    await user.press(await screen.findByRole('button', { name: /Aino, 27/ }));

    expect(onNavigate).toHaveBeenCalledWith('Person', { profileId: 'profile-1', placeId: 'place-1' });
  });

  it("marks a plan in the same day period as the viewer's", async () => {
    mockGoingMembers([buildGoingMember({ overlap: 'same_period' })]);

    await renderPlace();

    expect(await screen.findByText('Tomorrow morning, like you')).toBeOnTheScreen();
  });

  it('tags a member whom the viewer has liked', async () => {
    mockGoingMembers([buildGoingMember({ relation: 'liked' })]);

    await renderPlace();

    expect(await screen.findByText('Liked')).toBeOnTheScreen();
  });

  it('starts a plan on the day that the list shows', async () => {
    const { user } = await renderPlace({}, { date: '2027-01-15' });

    await user.press(screen.getByRole('button', { name: "I'm going" }));

    expect(await screen.findByRole('radio', { name: 'Friday 15 January' })).toBeChecked();
  });

  it('filters by the pressed day chip', async () => {
    mockGoingMembers();
    const { user } = await renderPlace();

    await user.press(screen.getByRole('radio', { name: 'Today · 1' }));

    expect(await screen.findByText('Mateo, 27')).toBeOnTheScreen();
    expect(screen.queryByText('Aino, 27')).toBeNull();
  });

  it.each([
    [
      'applies the date and intent params',
      { date: TOMORROW, intent: 'dating' },
      'both',
      { date: TOMORROW, intent: 'dating' },
    ],
    ['ignores the intent param for a friends-only member', { intent: 'dating' }, 'friends', {}],
    ['ignores a malformed date param', { date: 'tomorrow' }, 'both', {}],
    ['ignores a date param without a day', { date: '2027-01' }, 'both', {}],
    ['ignores an unknown intent param', { intent: 'work' as SingleIntent }, 'both', {}],
  ] as const)('%s', async (_title, filters, ownIntent, expectedQuery) => {
    const requests = mockGoingMembers();

    await renderPlace({}, filters, { profile: { intent: ownIntent } });
    await screen.findByText('Aino, 27');

    expect(requests.at(-1)?.query).toEqual(expectedQuery);
  });

  it.each([
    ['Nobody yet', []],
    ['Nobody else yet', [buildOwnPlan()]],
  ])('shows "%s" for an empty list', async (expectedTitle, ownPlans) => {
    mockGoingMembers([]);

    await renderPlace({ ownPlans });

    expect(await screen.findByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
  });

  it('clears the filters from the empty state', async () => {
    mockGoingMembers();
    const { user } = await renderPlace({}, { date: '2027-01-15' });

    await user.press(await screen.findByRole('button', { name: 'Show everyone' }));

    expect(await screen.findByText('Aino, 27')).toBeOnTheScreen();
  });
});
