import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { buildMessage, buildThread } from '@test/builders/chat';
import { advanceTime } from '@test/device';
import { renderChat } from '@test/renderChat';
import { emitServerEvent } from '@test/socket';

const KEYBOARD_HEIGHT = 300;

const queryEndButton = () => screen.queryByRole('button', { name: 'Go to the latest message' });

async function scrollTimeline(offset: number, restDurationMs = 1000) {
  fireEvent.scroll(screen.getByTestId('timeline'), {
    nativeEvent: {
      contentOffset: { x: 0, y: offset },
      contentSize: { width: 390, height: 4000 },
      layoutMeasurement: { width: 390, height: 600 },
    },
  });
  await advanceTime(restDurationMs);
}

it('offers a way back to the end while older messages are in view', async () => {
  await renderChat({ messages: [buildMessage()] });

  await scrollTimeline(800);

  expect(queryEndButton()).toBeOnTheScreen();
});

it('marks nothing as read while older messages are in view', async () => {
  const { readRequests } = await renderChat({
    thread: buildThread({ lastReadSequence: 1 }),
    messages: [buildMessage()],
  });
  await scrollTimeline(800);

  await emitServerEvent('message:new', buildMessage({ sequence: 2 }));
  await screen.findByText('Message 2');
  await advanceTime(1000);

  expect(readRequests).toEqual([]);
});

it('stays at the end when the keyboard has opened', async () => {
  await renderChat({ messages: [buildMessage()] });

  fireEvent(screen.getByTestId('timeline'), 'contentInsetChange', { top: KEYBOARD_HEIGHT });
  await scrollTimeline(Platform.OS === 'ios' ? -KEYBOARD_HEIGHT : 0);

  expect(queryEndButton()).toBeNull();
});

it("ignores an offset that the keyboard's animation passes through", async () => {
  await renderChat({ messages: [buildMessage()] });

  await scrollTimeline(KEYBOARD_HEIGHT, 16);

  expect(queryEndButton()).toBeNull();
});

it('shows the first message in the list that was mounted when the keyboard opened', async () => {
  const { sendMessage } = await renderChat();
  const list = screen.getByTestId('timeline');

  await sendMessage('Hi!');

  expect(list).toContainElement(screen.getByText('Hi!'));
});
