import { z } from 'zod';
import { defineServerEvent } from '../src/realtime/realtime.ts';
import type { setUpTestServer } from './setUpTestServer.ts';
import { waitForEvent } from './sockets.ts';

const markerEvent = defineServerEvent('test:marker', z.object({}));

/** Connects `member`. The returned function lists the payloads of one event that were emitted before its call. */
export async function recordSocketEvents(
  server: ReturnType<typeof setUpTestServer>,
  member: { id: string; token: string },
) {
  const socket = await server.connectSocket(member);
  const events: { name: string; payload: unknown }[] = [];
  socket.onAny((name: string, payload: unknown) => events.push({ name, payload }));

  return async function listPayloads(eventName: string): Promise<unknown[]> {
    // Events are published in parallel, so the marker could overtake a pending one.
    await server.waitForPendingEvents();
    const marker = waitForEvent(socket, markerEvent.name);
    server.context.realtime.emit(markerEvent, [member.id], {});
    await marker;
    return events.filter(({ name }) => name === eventName).map(({ payload }) => payload);
  };
}
