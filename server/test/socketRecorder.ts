import { z } from 'zod';
import { defineServerEvent } from '../src/realtime/realtime.ts';
import { connectTestSocket, waitForEvent } from './sockets.ts';
import type { TemporaryServer } from './temporaryServer.ts';
import { waitUntil } from './waitUntil.ts';

const markerEvent = defineServerEvent('test:marker', z.object({}));

/** Connects `member`. The returned function lists the payloads of one event that were emitted before its call. */
export async function recordSocketEvents(
  server: Pick<TemporaryServer, 'context' | 'url' | 'hasPendingEvents'>,
  member: { id: string; token: string },
) {
  const socket = await connectTestSocket(server.url, member.token);
  const events: { name: string; payload: unknown }[] = [];
  socket.onAny((name: string, payload: unknown) => events.push({ name, payload }));

  return async function listPayloads(eventName: string): Promise<unknown[]> {
    // Events are published in parallel, so the marker could overtake a pending one.
    await waitUntil(() => !server.hasPendingEvents());
    const marker = waitForEvent(socket, markerEvent.name);
    server.context.realtime.emit(markerEvent, [member.id], {});
    await marker;
    return events.filter(({ name }) => name === eventName).map(({ payload }) => payload);
  };
}
