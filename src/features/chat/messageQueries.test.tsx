import { fireEventAsync, screen } from '@testing-library/react-native';
import type { MessagePage } from '@/api/generated';
import { createErrorResponse, mockApi } from '@test/api';
import { buildMessage, buildMessagePage, THREAD_ID } from '@test/builders/chat';
import { advanceTime } from '@test/device';
import { renderChat } from '@test/renderChat';
import { emitServerEvent } from '@test/socket';

const buildMessages = (...sequences: number[]) => sequences.map((sequence) => buildMessage({ sequence }));

/** From the top of the screen, which is the end of the inverted list. */
function getMessageTexts() {
  return screen
    .getAllByText(/^Message \d+$/)
    .map(({ props }) => props.children)
    .reverse();
}

function mockLongHistory() {
  return mockApi('listMessages', ({ query }) =>
    buildMessagePage(query.beforeSequence ? buildMessages(9997, 9998) : buildMessages(9999, 10_000), true),
  );
}

it('opens a thread of 10,000 messages with one page', async () => {
  const requests = mockLongHistory();

  await renderChat({ messages: null });

  expect(requests.map(({ query }) => query)).toEqual([{}]);
});

it('loads the previous page at the top of the history', async () => {
  const requests = mockLongHistory();
  await renderChat({ messages: null });

  await fireEventAsync(screen.getByTestId('timeline'), 'endReached');

  await screen.findByText('Message 9997');
  expect(requests.at(-1)?.query).toEqual({ beforeSequence: '9999' });
});

it('keeps only the newest page after the chat is left', async () => {
  mockLongHistory();
  const { user, unmount } = await renderChat({ messages: null });
  await fireEventAsync(screen.getByTestId('timeline'), 'endReached');
  await screen.findByText('Message 9997');

  await user.press(screen.getByRole('button', { name: 'Back' }));
  await advanceTime(5000);
  await unmount();
  await renderChat({ messages: null, isOffline: true });

  expect(getMessageTexts()).toEqual(['Message 9999', 'Message 10000']);
});

it('does not repeat a failed request for the previous page by itself', async () => {
  mockLongHistory();
  await renderChat({ messages: null });
  const requests = mockApi('listMessages', createErrorResponse('internal_error'));
  await fireEventAsync(screen.getByTestId('timeline'), 'endReached');
  await screen.findByText("Couldn't load more. Retry");

  await fireEventAsync(screen.getByTestId('timeline'), 'endReached');
  await advanceTime(1000);

  expect(requests).toHaveLength(1);
});

it('catches up once and in order after a reconnect', async () => {
  const { setOnline } = await renderChat({ messages: buildMessages(1) });
  await setOnline(false);
  mockApi('listMessages', buildMessagePage(buildMessages(1, 2, 3, 4)));

  await setOnline(true);

  await screen.findByText('Message 4');
  expect(getMessageTexts()).toEqual(['Message 1', 'Message 2', 'Message 3', 'Message 4']);
});

it('catches up when a live message skips a sequence', async () => {
  await renderChat({ messages: buildMessages(1) });
  mockApi('listMessages', buildMessagePage(buildMessages(1, 2, 3)));

  await emitServerEvent('message:new', buildMessage({ sequence: 3 }));

  expect(await screen.findByText('Message 2')).toBeOnTheScreen();
});

it('keeps a message that arrives while the history is loading', async () => {
  const resolvers: ((page: MessagePage) => void)[] = [];
  mockApi('listMessages', () => new Promise((resolve) => resolvers.push(resolve)));
  await renderChat({ messages: null });

  await emitServerEvent('message:new', buildMessage({ sequence: 2 }));
  resolvers.forEach((resolve) => resolve(buildMessagePage(buildMessages(1))));

  await screen.findByText('Message 1');
  expect(getMessageTexts()).toEqual(['Message 1', 'Message 2']);
});

it('ignores a message of another thread', async () => {
  await renderChat({ messages: buildMessages(1) });

  await emitServerEvent('message:new', buildMessage({ sequence: 7, threadId: 'thread-2' }));
  await emitServerEvent('message:new', buildMessage({ sequence: 2 }));

  await screen.findByText('Message 2');
  expect(getMessageTexts()).toEqual(['Message 1', 'Message 2']);
});

it('replaces a message that a moderator removes', async () => {
  await renderChat({ messages: buildMessages(1) });
  mockApi('listMessages', buildMessagePage([buildMessage({ body: null, removalReason: 'moderated' })]));

  await emitServerEvent('message:removed', { threadId: THREAD_ID });

  expect(await screen.findByText('Removed by a moderator')).toBeOnTheScreen();
});

it('loads the history on Retry after a failure', async () => {
  mockApi('listMessages', createErrorResponse('internal_error'));
  const { user } = await renderChat({ messages: null });
  mockApi('listMessages', buildMessagePage(buildMessages(1)));

  await user.press(screen.getByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('Message 1')).toBeOnTheScreen();
});
