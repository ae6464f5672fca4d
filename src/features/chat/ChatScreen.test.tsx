import { screen, waitFor } from '@testing-library/react-native';
import { createErrorResponse, mockApi } from '@test/api';
import { buildEventThread, buildLockedThread, buildMessage, buildThread, THREAD_ID } from '@test/builders/chat';
import { renderChat } from '@test/renderChat';
import { emitServerEvent } from '@test/socket';

const getUnlockButton = () => screen.getByRole('button', { name: 'Unlock for 10 coins' });

function mockUnlock() {
  mockApi('unlockMatch');
  mockApi('getThread', buildThread());
}

describe('a locked chat', () => {
  it('shows the composer after Unlock', async () => {
    const { user } = await renderChat({ thread: buildLockedThread() });
    mockUnlock();

    await user.press(getUnlockButton());

    expect(await screen.findByLabelText('Message')).toBeOnTheScreen();
  });

  it('leads through Unlock to the proposal form with shouldPropose', async () => {
    const { user } = await renderChat({ thread: buildLockedThread(), shouldPropose: true });
    mockUnlock();

    await user.press(getUnlockButton());

    expect(await screen.findByRole('heading', { name: 'Suggest a meetup' })).toBeOnTheScreen();
  });

  it('opens when the other member unlocks it', async () => {
    await renderChat({ thread: buildLockedThread() });
    mockApi('getThread', buildThread());

    await emitServerEvent('chat:unlocked', { threadId: THREAD_ID });

    expect(await screen.findByLabelText('Message')).toBeOnTheScreen();
  });

  it('explains an insufficient balance', async () => {
    mockApi('unlockMatch', createErrorResponse('insufficient_coins', { cost: 10, balance: 5 }));
    const { user } = await renderChat({ thread: buildLockedThread() });

    await user.press(getUnlockButton());

    expect(await screen.findByText(/Unlocking costs 10 and you have 5/)).toBeOnTheScreen();
  });

  it('reports any other failure of Unlock', async () => {
    mockApi('unlockMatch', createErrorResponse('network_error'));
    const { user } = await renderChat({ thread: buildLockedThread() });

    await user.press(getUnlockButton());

    expect(await screen.findByText(/We can't reach Samespot/)).toBeOnTheScreen();
  });

  it('disables Unlock offline, with the reason', async () => {
    const { setOnline } = await renderChat({ thread: buildLockedThread() });

    await setOnline(false);

    expect(getUnlockButton()).toBeDisabled();
    expect(screen.getByText('You need a connection to spend coins.')).toBeOnTheScreen();
  });
});

describe('the header', () => {
  it("opens a match's Person card", async () => {
    const { user, onNavigate } = await renderChat();

    await user.press(screen.getByRole('button', { name: 'Aino, view profile' }));

    expect(onNavigate).toHaveBeenCalledWith('Person', { profileId: 'profile-1' });
  });

  it("opens a group's event", async () => {
    const { user, onNavigate } = await renderChat({ thread: buildEventThread() });

    await user.press(screen.getByRole('button', { name: 'Easy 5k, view event' }));

    expect(onNavigate).toHaveBeenCalledWith('EventDetail', { eventId: THREAD_ID });
  });

  it('offers Unmatch, Block and Report before the chat is unlocked', async () => {
    const { user } = await renderChat({ thread: buildLockedThread() });

    await user.press(screen.getByRole('button', { name: 'More options' }));

    expect(screen.getAllByText(/^(Unmatch|Block|Report)$/)).toHaveLength(3);
  });
});

it('hides the messages when the match ends', async () => {
  await renderChat({ messages: [buildMessage()] });
  mockApi('getThread', createErrorResponse('not_found'));

  await emitServerEvent('chat:locked', { threadId: THREAD_ID });

  await screen.findByRole('heading', { name: 'This chat has closed' });
  expect(screen.queryByText('Message 1')).not.toBeOnTheScreen();
});

it("replaces the composer with the reason in a cancelled event's chat", async () => {
  await renderChat({ thread: buildEventThread({ sendRefusal: 'event_cancelled', allowedActions: [] }) });

  expect(screen.getByText('The event was cancelled, so this chat is closed.')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Message')).not.toBeOnTheScreen();
});

it('explains that a group chat is closed because its host was deleted', async () => {
  await renderChat({ thread: buildEventThread({ sendRefusal: 'member_deleted', allowedActions: [] }) });

  expect(screen.getByText("The host's account was deleted, so this chat is closed.")).toBeOnTheScreen();
});

it('leaves the screen after removing the chat with a deleted member', async () => {
  mockApi('unmatchPartner');
  const thread = buildThread({ partner: null, sendRefusal: 'member_deleted', allowedActions: ['unmatch'] });
  const { user, hasGoneBack } = await renderChat({ thread });

  await user.press(screen.getByRole('button', { name: 'Remove chat' }));
  await user.press(screen.getByRole('button', { name: 'Remove' }));

  await waitFor(() => expect(hasGoneBack()).toBe(true));
});
