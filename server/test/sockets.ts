import { io, type Socket } from 'socket.io-client';
import { onTestFinished } from 'vitest';

export function connectSocket(url: string, token: string): Promise<Socket> {
  const socket = io(url, { auth: { token }, transports: ['websocket'], reconnection: false, forceNew: true });
  return new Promise((resolve, reject) => {
    socket.once('connect', () => resolve(socket));
    socket.once('connect_error', reject);
  });
}

/** Connects a socket that closes when the test ends. */
export async function connectTestSocket(url: string, token: string): Promise<Socket> {
  const socket = await connectSocket(url, token);
  onTestFinished(() => void socket.close());
  return socket;
}

export function waitForEvent(socket: Socket, eventName: string): Promise<unknown> {
  return new Promise((resolve) => socket.once(eventName, resolve));
}
