import { io, type Socket } from 'socket.io-client';
import { onTestFinished } from 'vitest';

/** Connects a socket that closes when the test ends. */
export function connectTestSocket(url: string, token: string): Promise<Socket> {
  const socket = io(url, { auth: { token }, transports: ['websocket'], reconnection: false, forceNew: true });
  onTestFinished(() => void socket.close());
  return new Promise((resolve, reject) => {
    socket.once('connect', () => resolve(socket));
    socket.once('connect_error', reject);
  });
}

export function waitForEvent(socket: Socket, eventName: string): Promise<unknown> {
  return new Promise((resolve) => socket.once(eventName, resolve));
}
