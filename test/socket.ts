import { act } from '@testing-library/react-native';
import type { ClientEventPayloads, ClientEventResults, ErrorBody, ServerEventPayloads } from '@/api/generated';
import { acknowledgerByEvent, openSockets } from './fakes/socketClient';

type Acknowledgement<Name extends keyof ClientEventResults> = { data: ClientEventResults[Name] } | { error: ErrorBody };

afterEach(() => acknowledgerByEvent.clear());

export async function emitServerEvent<Name extends keyof ServerEventPayloads>(
  name: Name,
  payload: ServerEventPayloads[Name],
): Promise<void> {
  if (openSockets.size === 0) throw new Error(`no socket is open to receive ${name}`);
  await act(async () => openSockets.forEach((socket) => socket.receiveEvent(name, payload)));
}

/**
 * Acknowledges a client event, and returns the list of the payloads that it receives.
 * An event that a test has not mocked is never acknowledged, and times out.
 */
export function mockClientEvent<Name extends keyof ClientEventPayloads>(
  name: Name,
  acknowledge: (payload: ClientEventPayloads[Name]) => Acknowledgement<Name> | Promise<Acknowledgement<Name>>,
): ClientEventPayloads[Name][] {
  const payloads: ClientEventPayloads[Name][] = [];
  acknowledgerByEvent.set(name, (payload) => {
    payloads.push(payload as ClientEventPayloads[Name]);
    return acknowledge(payload as ClientEventPayloads[Name]);
  });
  return payloads;
}

/** Ends the connection from the server's side, as a revoked token does. */
export async function disconnectSockets(): Promise<void> {
  await act(async () => openSockets.forEach((socket) => socket.receiveDisconnection()));
}
