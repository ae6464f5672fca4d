import { screen } from '@testing-library/react-native';
import { buildMessage, buildThread, THREAD_ID } from '@test/builders/chat';
import { renderChat } from '@test/renderChat';
import { mockClientEvent } from '@test/socket';
import * as chatLabels from '../chatLabels';

const getInput = () => screen.getByLabelText('Message');
const getSendButton = () => screen.getByRole('button', { name: 'Send' });

it('re-renders no message row while typing', async () => {
  // Each render of a row formats its message.
  const formatMessage = jest.spyOn(chatLabels, 'formatMessage');
  const { user } = await renderChat({ messages: [buildMessage({ sequence: 1 }), buildMessage({ sequence: 2 })] });
  expect(formatMessage).toHaveBeenCalled();
  formatMessage.mockClear();

  await user.type(getInput(), 'See you there');

  expect(formatMessage).not.toHaveBeenCalled();
});

it('signals typing once for a burst of keystrokes', async () => {
  const payloads = mockClientEvent('chat:typing', () => ({ data: {} }));
  const { user } = await renderChat();

  await user.type(getInput(), 'Hello');

  expect(payloads).toEqual([{ threadId: THREAD_ID }]);
});

it('clears the input after sending', async () => {
  const { sendMessage } = await renderChat();

  await sendMessage('Hello');

  expect(getInput()).toHaveDisplayValue('');
});

it('does not send whitespace', async () => {
  const { user } = await renderChat();

  await user.paste(getInput(), ' \n ');

  expect(getSendButton()).toBeDisabled();
});

it.each([
  [THREAD_ID, 'Half a thought'],
  ['thread-2', ''],
])('restores the draft of %s as "%s"', async (id, expected) => {
  const { user, unmount } = await renderChat();
  await user.paste(getInput(), 'Half a thought');

  await unmount();
  await renderChat({ thread: buildThread({ id }) });

  expect(getInput()).toHaveDisplayValue(expected);
});

it('counts an emoji as one character at the limit', async () => {
  const { user } = await renderChat();

  await user.paste(getInput(), '😀'.repeat(1000));

  expect(screen.getByText('1000/1000')).toBeOnTheScreen();
  expect(getSendButton()).toBeEnabled();
});

it('refuses a text over the limit, with the reason', async () => {
  const { user } = await renderChat();

  await user.paste(getInput(), 'a'.repeat(1001));

  expect(screen.getByText('Too long to send · 1001/1000')).toBeOnTheScreen();
  expect(getSendButton()).toBeDisabled();
});
