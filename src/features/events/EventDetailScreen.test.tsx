import { screen, waitFor } from '@testing-library/react-native';
import type { EventDetail } from '@/api/generated';
import { API_URL, createErrorResponse, mockApi } from '@test/api';
import { buildEvent, buildHostedEvent, buildJoinedEvent } from '@test/builders/event';
import { buildPage } from '@test/builders/page';
import { buildPlaceSummary } from '@test/builders/place';
import { buildProfileSummary } from '@test/builders/profile';
import { NOW } from '@test/clock';
import { advanceTime } from '@test/device';
import { renderScreen } from '@test/renderScreen';
import { emitServerEvent } from '@test/socket';
import { EventDetailScreen } from './EventDetailScreen';
import { EventSync } from './EventSync';

const EVENT_REFETCH_INTERVAL_MS = 60_000;
const JOIN_LABEL = 'Join for 5 coins';
const fullEvent = buildEvent({ joinRefusal: 'full', actions: { canJoinWaitlist: true } });
const waitlistedEvent = buildEvent({ role: 'waitlisted', joinRefusal: 'full', actions: { canLeaveWaitlist: true } });

async function renderEvent(event: EventDetail) {
  mockApi('getEvent', event);
  const rendering = await renderScreen(() => (
    <>
      <EventSync />
      <EventDetailScreen route={{ params: { eventId: event.id } }} />
    </>
  ));
  await screen.findByRole('heading', { name: event.title });
  const pressButton = async (name: string | RegExp) =>
    rendering.user.press(await screen.findByRole('button', { name }));
  return { ...rendering, pressButton };
}

describe('visitor', () => {
  it('joins the event', async () => {
    mockApi('joinEvent', buildJoinedEvent());
    const { pressButton } = await renderEvent(buildEvent());
    mockApi('getEvent', buildJoinedEvent());

    await pressButton(JOIN_LABEL);

    expect(await screen.findByText("You're going")).toBeOnTheScreen();
  });

  it('sees the reason when another member took the last spot', async () => {
    mockApi('joinEvent', createErrorResponse('full'));
    const { pressButton } = await renderEvent(buildEvent());

    await pressButton(JOIN_LABEL);

    expect(await screen.findByRole('alert')).toHaveTextContent(/This event is full/);
  });

  it('sees ways to earn when the balance is below the cost', async () => {
    mockApi('joinEvent', createErrorResponse('insufficient_coins', { balance: 0, cost: 5 }));
    const { pressButton } = await renderEvent(buildEvent());

    await pressButton(JOIN_LABEL);

    expect(await screen.findByText(/Joining costs 5 and you have 0/)).toBeOnTheScreen();
  });

  it('cannot join offline', async () => {
    const { setOnline } = await renderEvent(buildEvent());

    await setOnline(false);

    expect(screen.getByRole('button', { name: JOIN_LABEL })).toBeDisabled();
  });

  it.each([
    ['Join waitlist', 'joinEventWaitlist', fullEvent],
    ['Leave waitlist', 'leaveEventWaitlist', waitlistedEvent],
    ['Decline', 'declineEventInvitation', buildEvent({ role: 'invited', actions: { canDeclineInvitation: true } })],
  ] as const)('presses "%s" to call %s', async (label, operationId, event) => {
    const requests = mockApi(operationId);
    const { pressButton } = await renderEvent(event);

    await pressButton(label);

    await waitFor(() => expect(requests).toMatchObject([{ path: { id: event.id } }]));
  });

  it.each([
    [{ status: 'started', joinRefusal: 'event_started' }, 'Joining closed when the event started'],
    [{ status: 'finished', joinRefusal: 'event_finished' }, 'This event has ended'],
    [{ role: 'removed', joinRefusal: 'removed_from_event' }, 'The host removed you'],
  ] as const)('sees why %j cannot be joined', async (overrides, expected) => {
    await renderEvent(buildEvent({ ...overrides, actions: {} }));

    expect(screen.getByText(expected)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: JOIN_LABEL })).toBeNull();
  });

  it('shares the link', async () => {
    const { pressButton, services } = await renderEvent(buildEvent());

    await pressButton('Share event');

    expect(services.shareSheet.shareText).toHaveBeenCalledWith(
      expect.stringContaining(`${API_URL}/link/event/event-1`),
    );
  });

  it("shares the place's time zone when it differs from the phone's", async () => {
    const { pressButton, services } = await renderEvent(
      buildEvent({ place: buildPlaceSummary({ timeZone: 'Europe/London' }) }),
    );

    await pressButton('Share event');

    expect(services.shareSheet.shareText).toHaveBeenCalledWith(expect.stringContaining('16:00 (London time)'));
  });

  it('reports the event', async () => {
    const { pressButton, onNavigate } = await renderEvent(buildEvent());

    await pressButton('Event options');
    await pressButton(/Report event/);

    expect(onNavigate).toHaveBeenCalledWith(
      'Report',
      expect.objectContaining({ targetType: 'event', targetId: 'event-1' }),
    );
  });
});

describe('attendee', () => {
  it.each([
    [/Group chat/, 'Chat', { threadId: 'event-1' }],
    [/Check in/, 'MeetupDetail', { meetupId: 'meetup-1' }],
    [/Hosted by Aino/, 'Person', { profileId: 'profile-1' }],
    [/Café Regatta/, 'PlaceDetail', { placeId: 'place-1' }],
  ])('presses %s to open %s', async (label, routeName, params) => {
    const { pressButton, onNavigate } = await renderEvent(buildJoinedEvent());

    await pressButton(label);

    expect(onNavigate).toHaveBeenCalledWith(routeName, params);
  });

  it('adds the event to the calendar', async () => {
    const event = buildJoinedEvent();
    const { pressButton, services } = await renderEvent(event);

    await pressButton(/Calendar/);

    expect(services.addCalendarEntry).toHaveBeenCalledWith(
      expect.objectContaining({ title: event.title, endsAt: new Date(event.endsAt) }),
    );
  });

  it('gets directions to the place', async () => {
    const { pressButton, services } = await renderEvent(buildJoinedEvent());

    await pressButton('Directions');

    expect(services.openDirections).toHaveBeenCalledWith(expect.objectContaining({ name: 'Café Regatta' }));
  });

  it('is led to the refund when the event is no longer found', async () => {
    const { pressButton, onNavigate } = await renderEvent(buildJoinedEvent());
    mockApi('getEvent', createErrorResponse('not_found'));
    await emitServerEvent('event:update', { eventId: 'event-1' });

    await pressButton('Open wallet');

    expect(onNavigate).toHaveBeenCalledWith('Wallet');
  });

  it('leaves after a warning that nothing is refunded', async () => {
    mockApi('leaveEvent');
    const { pressButton } = await renderEvent(buildJoinedEvent());
    await pressButton('Event options');
    await pressButton(/Leave event/);
    expect(screen.getByText(/Your 5 coins aren't refunded/)).toBeOnTheScreen();

    await pressButton('Leave');

    expect(await screen.findByText('You left the event')).toBeOnTheScreen();
  });

  it('sees the event start while the screen is open', async () => {
    await renderEvent(buildJoinedEvent());
    mockApi('getEvent', buildJoinedEvent({ status: 'started' }));

    await advanceTime(EVENT_REFETCH_INTERVAL_MS);

    expect(await screen.findByText('Happening now')).toBeOnTheScreen();
  });

  it('sees a cancellation on event:update', async () => {
    await renderEvent(buildJoinedEvent());
    mockApi('getEvent', buildJoinedEvent({ status: 'cancelled' }));

    await emitServerEvent('event:update', { eventId: 'event-1' });

    expect(await screen.findByText('This event was cancelled')).toBeOnTheScreen();
  });
});

describe('host', () => {
  it('cancels after a confirmation', async () => {
    const requests = mockApi('cancelEvent', buildHostedEvent({ status: 'cancelled' }));
    const { pressButton } = await renderEvent(buildHostedEvent());
    await pressButton('Event options');
    await pressButton(/Cancel event/);
    expect(requests).toHaveLength(0);

    await pressButton('Cancel and refund');

    expect(await screen.findByText('Event cancelled and coins refunded')).toBeOnTheScreen();
  });

  it('is no longer offered Cancel event after a check-in', async () => {
    const { pressButton } = await renderEvent(buildHostedEvent());
    await pressButton('Event options');
    const cancelItem = screen.getByText('Cancel event');
    mockApi('getEvent', buildHostedEvent({ actions: { canEdit: true } }));

    await emitServerEvent('meetup:update', {
      meetupId: 'meetup-1',
      threadId: 'event-1',
      status: 'scheduled',
      startsAt: NOW,
    });

    await waitFor(() => expect(cancelItem).not.toBeOnTheScreen());
  });

  it('is offered invitations right after publishing', async () => {
    mockApi('getEvent', buildHostedEvent());

    await renderScreen(EventDetailScreen, { params: { eventId: 'event-1', isJustPublished: true } });

    expect(await screen.findByRole('heading', { name: 'Your event is live' })).toBeOnTheScreen();
  });

  it('invites a match', async () => {
    const requests = mockApi('createEventInvitations');
    mockApi('listInvitableMatches', () =>
      buildPage([{ profile: buildProfileSummary(), status: requests.length > 0 ? 'invited' : 'invitable' } as const]),
    );
    const { pressButton } = await renderEvent(buildHostedEvent());

    await pressButton('Invite');
    await pressButton('Invite Aino');

    expect(await screen.findByText('Invited')).toBeOnTheScreen();
    expect(requests).toMatchObject([{ body: { profileIds: ['profile-1'] } }]);
  });

  it('hosts a finished event again', async () => {
    const event = buildHostedEvent({ status: 'finished', actions: { canHostAgain: true } });
    const { pressButton, onNavigate } = await renderEvent(event);

    await pressButton('Host again');

    expect(onNavigate).toHaveBeenCalledWith('CreateEvent', { sourceEventId: 'event-1' });
  });
});
