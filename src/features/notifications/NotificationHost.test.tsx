import { act, screen, waitFor } from '@testing-library/react-native';
import { mockApi } from '@test/api';
import { advanceTime } from '@test/device';
import { renderScreen } from '@test/renderScreen';
import { buildTestNotification, FakePushGateway } from '../../../dev/fakes/FakePushGateway';
import { NotificationHost } from './NotificationHost';

const MESSAGE = buildTestNotification({ kind: 'message', threadId: 'thread-1', messagePreview: 'On my way' });

async function renderHost(params?: { threadId?: string; meetupId?: string }) {
  const pushGateway = new FakePushGateway();
  const result = await renderScreen<typeof params>(NotificationHost, { services: { pushGateway }, params });
  act(() => pushGateway.emitNotification(MESSAGE));
  return { ...result, pushGateway };
}

it('registers one token', async () => {
  const { pushGateway } = await renderHost();

  await waitFor(() => expect(pushGateway.registeredTokens).toHaveLength(1));
});

it('opens the chat from a message banner', async () => {
  const { user, onNavigate } = await renderHost();

  await user.press(screen.getByRole('button', { name: 'Open notification' }));

  expect(onNavigate).toHaveBeenCalledWith('Chat', { threadId: 'thread-1' });
});

it('hides the banner after 5 seconds', async () => {
  await renderHost();

  await advanceTime(5000);

  expect(screen.queryByText('On my way')).not.toBeOnTheScreen();
});

it('shows no banner for the open thread', async () => {
  await renderHost({ threadId: 'thread-1' });

  expect(screen.queryByText('On my way')).not.toBeOnTheScreen();
});

it.each([{ threadId: 'thread-1' }, { meetupId: 'meetup-1' }])(
  'marks a notification about the open screen %j as read',
  async (params) => {
    const requests = mockApi('markNotificationsRead');
    const { pushGateway } = await renderHost(params);
    const notification = buildTestNotification({
      kind: 'proposal_accepted',
      threadId: 'thread-1',
      meetupId: 'meetup-1',
    });

    await act(async () => pushGateway.emitNotification(notification));

    await waitFor(() => expect(requests).toMatchObject([{ body: { ids: [notification.id] } }]));
  },
);
