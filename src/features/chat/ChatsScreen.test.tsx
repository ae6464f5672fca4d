import { screen, waitFor } from '@testing-library/react-native';
import type { ThreadSummary } from '@/api/generated';
import { mockApi } from '@test/api';
import {
  buildEventThread,
  buildLockedThread,
  buildMessage,
  buildMessagePage,
  buildOwnMessage,
  buildProposal,
  buildThread,
  THREAD_ID,
} from '@test/builders/chat';
import { buildPage } from '@test/builders/page';
import { addToNow } from '@test/clock';
import { renderScreen } from '@test/renderScreen';
import { emitServerEvent } from '@test/socket';
import { ChatsScreen } from './ChatsScreen';
import { ChatSync } from './ChatSync';
import { saveDraft } from './draftStore';
import { enqueueMessage, markMessageFailed } from './outbox/outboxStore';

function mockThreads(threads: ThreadSummary[]) {
  mockApi('listThreads', ({ query }) =>
    buildPage(
      threads.filter(
        ({ kind, isLocked }) => isLocked === (query.lockState === 'locked') && kind === (query.kind ?? kind),
      ),
    ),
  );
}

function renderChats(threads: ThreadSummary[]) {
  mockThreads(threads);
  return renderScreen(() => (
    <>
      <ChatSync />
      <ChatsScreen />
    </>
  ));
}

it.each([
  ['Aino, Say hello, 12:00', buildThread()],
  ['Aino, new match, chat locked', buildLockedThread()],
  ['Start with Aino', buildLockedThread()],
])('opens a chat from "%s"', async (name, thread) => {
  const { user, onNavigate } = await renderChats([thread]);

  await user.press(await screen.findByRole('button', { name }));

  expect(onNavigate).toHaveBeenCalledWith('Chat', { threadId: THREAD_ID });
});

it.each([
  ['Message 1', buildThread({ lastMessage: buildMessage() })],
  ['You: Message 1', buildThread({ lastMessage: buildOwnMessage() })],
  ['Aino: Message 1', buildEventThread({ lastMessage: buildMessage() })],
  [
    'You suggested Café Regatta · Tomorrow, 12:00',
    buildThread({ lastMessage: buildOwnMessage({ kind: 'proposal', body: null, proposal: buildProposal() }) }),
  ],
])('previews the last message as "%s"', async (expected, thread) => {
  await renderChats([thread]);

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

it.each([
  [6, 'Thu'],
  [7, '6 Jan'],
])('dates activity from %i days ago as "%s"', async (ageDays, expected) => {
  await renderChats([buildThread({ lastActivityAt: addToNow({ days: -ageDays }) })]);

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

it('previews a draft', async () => {
  saveDraft(THREAD_ID, 'Half a thought');

  await renderChats([buildThread()]);

  expect(await screen.findByText('Draft: Half a thought')).toBeOnTheScreen();
});

it('previews a failed message', async () => {
  enqueueMessage(THREAD_ID, 'Hello', 'client-1');
  markMessageFailed('client-1', 'Something went wrong.');

  await renderChats([buildThread()]);

  expect(await screen.findByText('Not sent: Hello')).toBeOnTheScreen();
});

it('updates the unread count when a message arrives', async () => {
  await renderChats([buildThread()]);
  await screen.findByText('Say hello');
  mockThreads([buildThread({ lastMessage: buildMessage(), unreadCount: 1 })]);

  await emitServerEvent('message:new', buildMessage());

  expect(await screen.findByRole('button', { name: 'Aino, 1 unread, Message 1, 12:00' })).toBeOnTheScreen();
});

it('shows only groups under Events', async () => {
  const { user } = await renderChats([buildThread(), buildEventThread({ id: 'thread-2' })]);
  await screen.findByText('Aino');

  await user.press(screen.getByRole('radio', { name: 'Events' }));

  await screen.findByText('Easy 5k');
  expect(screen.queryByText('Aino')).not.toBeOnTheScreen();
});

it('leads a member without chats to the map', async () => {
  const { user, onNavigate } = await renderChats([]);

  await user.press(await screen.findByRole('button', { name: 'Explore the map' }));

  expect(onNavigate).toHaveBeenCalledWith('Tabs', { screen: 'Map' });
});

it('loads the messages of a recent chat before it is opened', async () => {
  const requests = mockApi('listMessages', buildMessagePage([]));

  await renderChats([buildThread()]);

  await waitFor(() => expect(requests[0]?.path).toEqual({ id: THREAD_ID }));
});
