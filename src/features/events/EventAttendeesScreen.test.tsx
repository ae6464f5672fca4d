import { screen } from '@testing-library/react-native';
import type { EventDetail } from '@/api/generated';
import { mockApi } from '@test/api';
import { buildHostedEvent, buildJoinedEvent } from '@test/builders/event';
import { buildProfileSummary } from '@test/builders/profile';
import { renderScreen } from '@test/renderScreen';
import { EventAttendeesScreen } from './EventAttendeesScreen';

const guest = buildProfileSummary({ id: 'guest-1', firstName: 'Jonas' });

async function renderWithGuest(event: EventDetail) {
  mockApi('getEvent', { ...event, attendeeCount: 2, attendees: [event.host, guest] });
  const rendering = await renderScreen(EventAttendeesScreen, { params: { eventId: event.id } });
  await screen.findByText('Jonas, 27');
  return rendering;
}

it("opens an attendee's card", async () => {
  const { user, onNavigate } = await renderWithGuest(buildJoinedEvent());

  await user.press(screen.getByRole('button', { name: /Jonas, 27/ }));

  expect(onNavigate).toHaveBeenCalledWith('Person', { profileId: guest.id });
});

it('offers no removal to an attendee', async () => {
  await renderWithGuest(buildJoinedEvent());

  expect(screen.queryByRole('button', { name: /Remove/ })).toBeNull();
});

it('does not offer to remove the host', async () => {
  await renderWithGuest(buildHostedEvent());

  expect(screen.queryByRole('button', { name: 'Remove Maya' })).toBeNull();
});

it('lets the host remove an attendee', async () => {
  const requests = mockApi('removeEventAttendee', buildHostedEvent());
  const { user } = await renderWithGuest(buildHostedEvent());

  await user.press(screen.getByRole('button', { name: 'Remove Jonas' }));
  await user.press(screen.getByRole('button', { name: 'Remove and refund' }));

  expect(await screen.findByText('Jonas was removed and refunded')).toBeOnTheScreen();
  expect(requests).toMatchObject([{ path: { id: 'event-1', profileId: guest.id } }]);
});
