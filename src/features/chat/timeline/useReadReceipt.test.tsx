import { focusManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';
import { buildMessage, buildThread } from '@test/builders/chat';
import { advanceTime } from '@test/device';
import { renderChat } from '@test/renderChat';
import { emitServerEvent } from '@test/socket';

afterEach(() => act(async () => focusManager.setFocused(undefined)));

function renderReadChat() {
  return renderChat({ thread: buildThread({ lastReadSequence: 1 }), messages: [buildMessage({ sequence: 1 })] });
}

async function receiveSecondMessage() {
  await emitServerEvent('message:new', buildMessage({ sequence: 2 }));
  await screen.findByText('Message 2');
  await advanceTime(1000);
}

it('marks only a new message as read', async () => {
  const { readRequests } = await renderReadChat();

  await receiveSecondMessage();

  expect(readRequests.map(({ body }) => body)).toEqual([{ sequence: 2 }]);
});

it('marks nothing as read while the app is in the background', async () => {
  const { readRequests } = await renderReadChat();
  await act(async () => focusManager.setFocused(false));

  await receiveSecondMessage();

  expect(readRequests).toEqual([]);
});

it('marks messages as read when the app returns to the foreground', async () => {
  focusManager.setFocused(false);
  const { readRequests } = await renderChat({ messages: [buildMessage()] });

  await act(async () => focusManager.setFocused(true));

  await waitFor(() => expect(readRequests).toHaveLength(1));
});
