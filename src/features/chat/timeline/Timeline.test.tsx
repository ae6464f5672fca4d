import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { AccessibilityInfo } from 'react-native';
import { buildEventThread, buildMessage, buildOwnMessage, buildThread, THREAD_ID } from '@test/builders/chat';
import { addToNow, NOW } from '@test/clock';
import { advanceTime } from '@test/device';
import { renderChat } from '@test/renderChat';
import { emitServerEvent } from '@test/socket';

const TYPING_TIMEOUT_MS = 5000;

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const TYPIST = { threadId: THREAD_ID, profileId: 'profile-1', firstName: 'Aino' };

it('leads from a newly unlocked chat to the proposal form', async () => {
  const { user } = await renderChat({
    messages: [buildMessage({ kind: 'system', body: null, systemCode: 'chat_unlocked' })],
  });

  await user.press(screen.getByRole('button', { name: 'Plan a meetup' }));

  expect(await screen.findByRole('heading', { name: 'Suggest a meetup' })).toBeOnTheScreen();
});

it('invites the first message of a group that has only system messages', async () => {
  await renderChat({
    thread: buildEventThread(),
    messages: [buildMessage({ kind: 'system', body: null, systemCode: 'event_joined' })],
  });

  expect(screen.getByRole('heading', { name: 'Say hello' })).toBeOnTheScreen();
});

it('shows one separator for each day', async () => {
  const yesterday = buildMessage({ sequence: 1, createdAt: addToNow({ days: -1 }) });

  await renderChat({ messages: [yesterday, buildMessage({ sequence: 2 }), buildMessage({ sequence: 3 })] });

  expect(screen.getByText('Yesterday · 12:00')).toBeOnTheScreen();
  expect(screen.getAllByText('Today · 12:00')).toHaveLength(1);
});

it.each([
  ['You withdrew your suggestion', buildOwnMessage],
  ['Aino withdrew their suggestion', buildMessage],
])('words a system message for its reader: %s', async (expected, build) => {
  await renderChat({ messages: [build({ kind: 'system', body: null, systemCode: 'proposal_withdrawn' })] });

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

it.each([
  ['deleted_user', 'Message from a deleted user'],
  ['moderated', 'Removed by a moderator'],
] as const)('shows a marker for removalReason %s', async (removalReason, expected) => {
  await renderChat({ messages: [buildMessage({ body: null, removalReason })] });

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

it('names the sender once for consecutive messages in a group', async () => {
  await renderChat({
    thread: buildEventThread(),
    messages: [buildMessage({ sequence: 1 }), buildMessage({ sequence: 2 })],
  });

  expect(screen.getAllByText('Aino')).toHaveLength(1);
});

it.each([
  [1, 'Sent'],
  [2, 'Seen 12:00'],
])('shows message 2, with a read receipt at sequence %i, as "%s"', async (sequence, expected) => {
  const thread = buildThread({ partnerReadReceipt: { sequence, readAt: NOW } });

  await renderChat({ thread, messages: [buildOwnMessage({ sequence: 2 })] });

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

it('shows no receipt on a message that has a reply', async () => {
  await renderChat({ messages: [buildOwnMessage({ sequence: 1 }), buildMessage({ sequence: 2 })] });

  await screen.findByText('Message 2');
  expect(screen.queryByText('Sent')).not.toBeOnTheScreen();
});

it('announces an incoming message to screen readers', async () => {
  await renderChat({ thread: buildEventThread() });

  await emitServerEvent('message:new', buildMessage());

  await screen.findByText('Message 1');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Aino: Message 1');
});

describe('the typing indicator', () => {
  it('ends after a timeout', async () => {
    await renderChat();
    await emitServerEvent('chat:typing', TYPIST);
    const indicator = screen.getByText('Aino is typing…');

    await advanceTime(TYPING_TIMEOUT_MS);

    expect(indicator).not.toBeOnTheScreen();
  });

  it('is extended by a later signal', async () => {
    await renderChat();
    await emitServerEvent('chat:typing', TYPIST);
    await advanceTime(TYPING_TIMEOUT_MS - 1);

    await emitServerEvent('chat:typing', { ...TYPIST });
    await advanceTime(TYPING_TIMEOUT_MS - 1);

    expect(screen.getByText('Aino is typing…')).toBeOnTheScreen();
  });

  it('ends when the message arrives', async () => {
    await renderChat();
    await emitServerEvent('chat:typing', TYPIST);

    await emitServerEvent('message:new', buildMessage());

    await screen.findByText('Message 1');
    expect(screen.queryByText('Aino is typing…')).not.toBeOnTheScreen();
  });
});

describe('the actions of a message', () => {
  it('copy its text after a long press', async () => {
    const { user } = await renderChat({ messages: [buildMessage({ body: 'Merikannontie 8' })] });

    await user.longPress(screen.getByText('Merikannontie 8'));
    await user.press(screen.getByRole('button', { name: 'Copy' }));

    await waitFor(() => expect(setStringAsync).toHaveBeenCalledWith('Merikannontie 8'));
  });

  it('open the report form through an accessibility action', async () => {
    const { onNavigate } = await renderChat({ messages: [buildMessage()] });

    fireEvent(screen.getByText('Message 1'), 'accessibilityAction', { nativeEvent: { actionName: 'Report message' } });

    const person = { id: 'profile-1', firstName: 'Aino' };
    expect(onNavigate).toHaveBeenCalledWith('Report', { targetType: 'message', targetId: 'message-1', person });
  });

  it("omit Report for the viewer's own", async () => {
    const { user } = await renderChat({ messages: [buildOwnMessage()] });

    await user.longPress(screen.getByText('Message 1'));

    expect(screen.getAllByRole('button', { name: /^(Copy|Report message)$/ })).toHaveLength(1);
  });
});
