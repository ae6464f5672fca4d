import { useEffect, useEffectEvent } from 'react';
import { io, type Socket } from 'socket.io-client';
import { create } from 'zustand';
import { ApiError } from './apiError';
import { REQUEST_TIMEOUT_MS } from './client';
import type { ClientEventPayloads, ClientEventResults, ErrorBody, ServerEventPayloads } from './generated';
import { useSessionStore } from './sessionStore';

type ServerEventName = keyof ServerEventPayloads;
type ServerEventListener<Name extends ServerEventName> = (payload: ServerEventPayloads[Name]) => void;
type Acknowledgement<Data> = { data: Data; error?: never } | { error: ErrorBody };

const REJECTION_RETRY_DELAY_MS = 5000;

const useConnectedSocket = create<Socket | null>(() => null);
const eventListeners = new Set<(name: string, payload: unknown) => void>();

/**
 * Keeps one socket connected with the current token, and returns a function that closes it.
 * `onRejection` runs when the server refuses or ends the connection.
 */
export function openSocket(
  apiUrl: string,
  { onConnect, onRejection }: Record<'onConnect' | 'onRejection', () => void>,
) {
  const socket = io(apiUrl, {
    transports: ['websocket'],
    forceNew: true,
    auth: (sendCredentials) => sendCredentials({ token: useSessionStore.getState().token }),
  });
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function handleDisconnection() {
    useConnectedSocket.setState(null, true);
    // An active socket reconnects by itself.
    if (socket.active) return;
    onRejection();
    retryTimer = setTimeout(() => socket.connect(), REJECTION_RETRY_DELAY_MS);
  }

  socket.on('connect', () => {
    useConnectedSocket.setState(socket, true);
    onConnect();
  });
  socket.on('disconnect', handleDisconnection);
  socket.on('connect_error', handleDisconnection);
  socket.onAny((name: string, payload: unknown) => eventListeners.forEach((listener) => listener(name, payload)));

  return () => {
    clearTimeout(retryTimer);
    socket.off().offAny().close();
    useConnectedSocket.setState(null, true);
  };
}

export function useIsSocketConnected(): boolean {
  return useConnectedSocket((socket) => socket !== null);
}

/** Resolves to the acknowledged data, or rejects with an `ApiError`. Nothing is buffered while disconnected. */
export async function emitSocketEvent<Name extends keyof ClientEventPayloads>(
  name: Name,
  payload: ClientEventPayloads[Name],
): Promise<ClientEventResults[Name]> {
  const socket = useConnectedSocket.getState();
  if (!socket) throw new ApiError({ code: 'network_error', message: 'socket is not connected' });

  const acknowledgement = (await socket
    .timeout(REQUEST_TIMEOUT_MS)
    .emitWithAck(name as string, payload)
    .catch(() => {
      throw new ApiError({ code: 'timeout', message: `${name} was not acknowledged` });
    })) as Acknowledgement<ClientEventResults[Name]>;
  if (acknowledgement.error) throw new ApiError(acknowledgement.error);
  return acknowledgement.data;
}

/** Returns a function that unsubscribes. A subscription outlasts reconnections. */
export function subscribeToSocketEvent<Name extends ServerEventName>(name: Name, listener: ServerEventListener<Name>) {
  function handleEvent(eventName: string, payload: unknown) {
    if (eventName === name) listener(payload as ServerEventPayloads[Name]);
  }
  eventListeners.add(handleEvent);
  return () => void eventListeners.delete(handleEvent);
}

export function useSocketEvent<Name extends ServerEventName>(name: Name, listener: ServerEventListener<Name>): void {
  const handleEvent = useEffectEvent(listener);
  useEffect(() => subscribeToSocketEvent(name, (payload) => handleEvent(payload)), [name]);
}
