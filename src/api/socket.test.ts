import { disconnectSockets, emitServerEvent, mockClientEvent } from '@test/socket';
import { startSession } from './sessionStore';
import { emitSocketEvent, openSocket, subscribeToSocketEvent } from './socket';

const PAYLOAD = { threadId: 'thread-1' };
const callbacks = { onConnect: jest.fn(), onRejection: jest.fn() };
const io = jest.spyOn(jest.requireMock('socket.io-client'), 'io');
let closeSocket: () => void;

const getEmitError = () => emitSocketEvent('chat:typing', PAYLOAD).catch((error: unknown) => error);

beforeEach(() => {
  closeSocket = openSocket('https://api.samespot.test', callbacks);
  jest.advanceTimersByTime(0);
});
afterEach(() => closeSocket());

it('resolves an emitted event to the acknowledged data', async () => {
  const payloads = mockClientEvent('chat:typing', () => ({ data: {} }));
  expect(await emitSocketEvent('chat:typing', PAYLOAD)).toEqual({});
  expect(payloads).toEqual([PAYLOAD]);
});

it("rejects with the acknowledgement's error", async () => {
  mockClientEvent('chat:typing', () => ({ error: { code: 'not_found', message: 'thread not found' } }));
  expect(await getEmitError()).toMatchObject({ code: 'not_found' });
});

it('rejects with timeout without an acknowledgement', async () => {
  const error = getEmitError();
  jest.advanceTimersByTime(15_000);
  expect(await error).toMatchObject({ code: 'timeout' });
});

it('rejects with network_error while disconnected', async () => {
  await disconnectSockets();
  expect(await getEmitError()).toMatchObject({ code: 'network_error' });
});

it('delivers an event only to its own subscribers', async () => {
  const [listener, otherListener] = [jest.fn(), jest.fn()];
  subscribeToSocketEvent('chat:locked', listener);
  subscribeToSocketEvent('message:new', otherListener);
  await emitServerEvent('chat:locked', PAYLOAD);
  expect(listener).toHaveBeenCalledWith(PAYLOAD);
  expect(otherListener).not.toHaveBeenCalled();
});

it('stops delivering after unsubscribing', async () => {
  const listener = jest.fn();
  const unsubscribe = subscribeToSocketEvent('chat:locked', listener);
  unsubscribe();
  await emitServerEvent('chat:locked', PAYLOAD);
  expect(listener).not.toHaveBeenCalled();
});

it('reports that the server ended the connection', async () => {
  await disconnectSockets();
  expect(callbacks.onRejection).toHaveBeenCalledTimes(1);
});

it('connects again five seconds after a rejection', async () => {
  await disconnectSockets();
  jest.advanceTimersByTime(5001);
  expect(callbacks.onConnect).toHaveBeenCalledTimes(2);
});

it('sends the current token in the handshake of a reconnect', () => {
  const { auth } = io.mock.lastCall?.[1] as { auth: (sendCredentials: (credentials: object) => void) => void };
  const sendCredentials = jest.fn();
  startSession('token-issued-after-connecting');
  auth(sendCredentials);
  expect(sendCredentials).toHaveBeenCalledWith({ token: 'token-issued-after-connecting' });
});
