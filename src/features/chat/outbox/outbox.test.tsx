import { screen } from '@testing-library/react-native';
import { REQUEST_TIMEOUT_MS } from '@/api/client';
import { createPendingResponse } from '@test/api';
import { buildOwnMessage } from '@test/builders/chat';
import { advanceTime } from '@test/device';
import { renderChat } from '@test/renderChat';
import { emitServerEvent, mockClientEvent } from '@test/socket';

const RESEND_DELAY_MS = 2000;
const CACHE_WRITE_DELAY_MS = 2000;

function acknowledgeMessages() {
  let sequence = 0;
  return mockClientEvent('message:send', (payload) => ({
    data: buildOwnMessage({ ...payload, sequence: ++sequence }),
  }));
}

function refuseMessages() {
  return mockClientEvent('message:send', () => ({ error: { code: 'chat_closed', message: 'chat_closed' } }));
}

it('shows a message as pending until it is acknowledged', async () => {
  const { sendMessage } = await renderChat();

  await sendMessage('Hello');

  expect(screen.getByText('Sending…')).toBeOnTheScreen();
});

it('shows an acknowledged message as sent', async () => {
  acknowledgeMessages();
  const { sendMessage } = await renderChat();

  await sendMessage('Hello');

  expect(await screen.findByText('Sent')).toBeOnTheScreen();
});

it('sends messages written offline in order on reconnect', async () => {
  const payloads = acknowledgeMessages();
  const { sendMessage, setOnline } = await renderChat();
  await setOnline(false);
  for (const text of ['One', 'Two', 'Three']) await sendMessage(text);

  await setOnline(true);

  await screen.findByRole('button', { name: 'You, 12:00: Three' });
  expect(payloads.map(({ body }) => body)).toEqual(['One', 'Two', 'Three']);
});

it('holds a message back until the previous one is acknowledged', async () => {
  const payloads = mockClientEvent('message:send', createPendingResponse);
  const { sendMessage } = await renderChat();

  await sendMessage('One');
  await sendMessage('Two');

  expect(payloads.map(({ body }) => body)).toEqual(['One']);
});

it('keeps a pending message across a restart while offline', async () => {
  const { sendMessage, setOnline, unmount } = await renderChat();
  await setOnline(false);
  await sendMessage('Hello');
  await advanceTime(CACHE_WRITE_DELAY_MS);

  await unmount();
  await renderChat({ isOffline: true });

  expect(screen.getByRole('button', { name: 'You, not sent yet: Hello' })).toBeOnTheScreen();
});

it('yields one message when an acknowledgement is lost', async () => {
  const lostPayloads = mockClientEvent('message:send', createPendingResponse);
  const { sendMessage } = await renderChat();
  await sendMessage('Hello');
  const resentPayloads = acknowledgeMessages();

  await advanceTime(REQUEST_TIMEOUT_MS + RESEND_DELAY_MS);

  await screen.findByText('Sent');
  expect(resentPayloads).toEqual(lostPayloads);
  expect(screen.getAllByText('Hello')).toHaveLength(1);
});

it('shows one message when both the acknowledgement and the broadcast arrive', async () => {
  const payloads = acknowledgeMessages();
  const { sendMessage } = await renderChat();
  await sendMessage('Hello');

  await emitServerEvent('message:new', buildOwnMessage(payloads[0]));
  await advanceTime(0);

  expect(screen.getAllByText('Hello')).toHaveLength(1);
});

it('resends by itself when a rate limit has passed', async () => {
  const error = { code: 'rate_limited', message: 'rate_limited', details: { retryAfterSeconds: 30 } } as const;
  mockClientEvent('message:send', () => ({ error }));
  const { sendMessage } = await renderChat();
  await sendMessage('Hello');
  acknowledgeMessages();

  await advanceTime(30_000);

  expect(await screen.findByText('Sent')).toBeOnTheScreen();
});

describe('a refused message', () => {
  it('shows the reason', async () => {
    refuseMessages();
    const { sendMessage } = await renderChat();

    await sendMessage('Hello');

    expect(await screen.findByText('Not sent. This chat has closed.')).toBeOnTheScreen();
  });

  it('does not block later messages', async () => {
    refuseMessages();
    const { sendMessage } = await renderChat();
    await sendMessage('One');
    const payloads = acknowledgeMessages();

    await sendMessage('Two');

    expect(payloads.map(({ body }) => body)).toEqual(['Two']);
  });

  it('is resent with its clientId on Retry', async () => {
    const refusedPayloads = refuseMessages();
    const { user, sendMessage } = await renderChat();
    await sendMessage('Hello');
    const resentPayloads = acknowledgeMessages();

    await user.press(await screen.findByRole('button', { name: 'Retry' }));

    expect(resentPayloads).toEqual(refusedPayloads);
  });

  it('is removed on Delete', async () => {
    refuseMessages();
    const { user, sendMessage } = await renderChat();
    await sendMessage('Hello');

    await user.press(await screen.findByRole('button', { name: 'Delete' }));
    await user.press(screen.getByRole('button', { name: 'Delete message' }));

    expect(screen.queryByText('Hello')).not.toBeOnTheScreen();
  });
});
