import { screen } from '@testing-library/react-native';
import type { EventSummary } from '@/api/generated';
import { setExploredArea } from '@/features/map/exploredArea';
import { mockApi } from '@test/api';
import { buildEvent, buildHostedEvent, buildJoinedEvent } from '@test/builders/event';
import { buildPage } from '@test/builders/page';
import { addToNow } from '@test/clock';
import { renderScreen } from '@test/renderScreen';
import type { OwnEventFilter } from './eventQueries';
import { EventsScreen } from './EventsScreen';

function mockOwnEvent({ role, period }: OwnEventFilter, event: EventSummary) {
  mockApi('listOwnEvents', ({ query }) => buildPage(query.role === role && query.period === period ? [event] : []));
}

it('groups events under one heading a day', async () => {
  const laterEvent = buildEvent({ id: 'event-3', startsAt: addToNow({ days: 3 }) });
  mockApi('listNearbyEvents', buildPage([buildEvent(), buildEvent({ id: 'event-2' }), laterEvent]));
  await renderScreen(EventsScreen);

  expect(await screen.findByRole('heading', { name: 'Saturday 16 January' })).toBeOnTheScreen();
  expect(screen.getAllByRole('heading', { name: 'Tomorrow' })).toHaveLength(1);
});

it('opens an event', async () => {
  mockApi('listNearbyEvents', buildPage([buildEvent()]));
  const { user, onNavigate } = await renderScreen(EventsScreen);

  await user.press(await screen.findByRole('button', { name: /Board games/ }));

  expect(onNavigate).toHaveBeenCalledWith('EventDetail', { eventId: 'event-1' });
});

it('requests the events of another city that the map shows', async () => {
  const requests = mockApi('listNearbyEvents', buildPage([buildEvent()]));
  setExploredArea({ center: { lat: 61.5, lng: 23.79 }, cityName: 'Tampere' });
  await renderScreen(EventsScreen);

  await screen.findByText('Board games');

  expect(requests.at(-1)?.query).toEqual({ lat: '61.5', lng: '23.79' });
});

it('omits the distance in another city, where it is measured from the centre of the map', async () => {
  mockApi('listNearbyEvents', buildPage([buildEvent()]));
  setExploredArea({ center: { lat: 61.5, lng: 23.79 }, cityName: 'Tampere' });

  await renderScreen(EventsScreen);

  expect(await screen.findByText('18:00 · Café Regatta')).toBeOnTheScreen();
});

it.each([
  [2, '2 of 6 going'],
  [5, '1 spot left'],
  [6, 'Full'],
])('labels %i attendees of 6 as "%s"', async (attendeeCount, expected) => {
  mockApi('listNearbyEvents', buildPage([buildEvent({ attendeeCount })]));
  await renderScreen(EventsScreen);

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

it('shows no dating label to a friends-only member', async () => {
  mockApi('listNearbyEvents', buildPage([buildEvent({ intent: 'both' })]));
  await renderScreen(EventsScreen, { profile: { intent: 'friends' } });

  expect(await screen.findByText('Friends')).toBeOnTheScreen();
});

it('shows open invitations', async () => {
  mockOwnEvent({ role: 'invited', period: 'upcoming' }, buildEvent({ role: 'invited' }));
  await renderScreen(EventsScreen);

  expect(await screen.findByRole('button', { name: /Aino invited you/ })).toBeOnTheScreen();
});

it('lists joined events', async () => {
  mockOwnEvent({ role: 'joined', period: 'upcoming' }, buildJoinedEvent());
  const { user } = await renderScreen(EventsScreen);

  await user.press(screen.getByRole('radio', { name: 'Joined' }));

  expect(await screen.findByText("You're going")).toBeOnTheScreen();
});

it('lists past hosted events with their status', async () => {
  mockOwnEvent({ role: 'host', period: 'past' }, buildHostedEvent({ status: 'cancelled' }));
  const { user } = await renderScreen(EventsScreen);

  await user.press(screen.getByRole('radio', { name: 'Hosting' }));
  await user.press(screen.getByRole('radio', { name: 'Past and cancelled' }));

  expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
});

it('leads from an empty list to Create Event', async () => {
  mockApi('listNearbyEvents', buildPage([]));
  const { user, onNavigate } = await renderScreen(EventsScreen);

  await user.press(await screen.findByRole('button', { name: 'Host an event' }));

  expect(onNavigate).toHaveBeenCalledWith('CreateEvent');
});
