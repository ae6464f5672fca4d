import type { Server } from 'socket.io';
import type { z } from 'zod';
import { runAfterCommit } from '../db/commitCallbacks.ts';
import { commonErrors } from '../http/errors.ts';
import type { AdapterPool } from './adapterPool.ts';

const SESSION_ROOM_PREFIX = 'session:';

/** An event that the server sends to members. */
export interface ServerEvent<Payload extends z.ZodType = z.ZodType> {
  name: string;
  payload: Payload;
}

export function defineServerEvent<Payload extends z.ZodType>(name: string, payload: Payload): ServerEvent<Payload> {
  return { name, payload };
}

export const getProfileRoom = (profileId: string) => `profile:${profileId}`;
export const getSessionRoom = (sessionId: string) => `${SESSION_ROOM_PREFIX}${sessionId}`;

/** Reaches sockets on every instance. Inside a transaction, each call takes effect after the commit. */
export class Realtime {
  constructor(
    private readonly socketServer: Server,
    private readonly adapterPool: AdapterPool,
  ) {}

  /** Throws `service_unavailable` while this instance does not receive the events of the others. */
  assertSubscribed(): void {
    if (!this.adapterPool.isSubscribed) {
      throw commonErrors.create('service_unavailable', 'socket adapter has no database connection');
    }
  }

  listLocalSessionIds(): string[] {
    return [...this.socketServer.sockets.adapter.rooms.keys()]
      .filter((room) => room.startsWith(SESSION_ROOM_PREFIX))
      .map((room) => room.slice(SESSION_ROOM_PREFIX.length));
  }

  emit<Payload extends z.ZodType>(event: ServerEvent<Payload>, profileIds: string[], payload: z.output<Payload>): void {
    // Socket.IO treats an empty room list as every socket.
    if (profileIds.length === 0) return;
    runAfterCommit(() => void this.socketServer.to(profileIds.map(getProfileRoom)).emit(event.name, payload));
  }

  disconnectSessions(sessionIds: string[]): void {
    if (sessionIds.length === 0) return;
    runAfterCommit(() => this.socketServer.in(sessionIds.map(getSessionRoom)).disconnectSockets(true));
  }
}
