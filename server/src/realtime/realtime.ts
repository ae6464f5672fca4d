import type { Server } from 'socket.io';
import type { z } from 'zod';
import { getCurrentTransaction } from '../db/transactionNamespace.ts';

/** An event that the server sends to members. */
export interface ServerEvent<Payload extends z.ZodType = z.ZodType> {
  name: string;
  payload: Payload;
}

export function defineServerEvent<Payload extends z.ZodType>(name: string, payload: Payload): ServerEvent<Payload> {
  return { name, payload };
}

export const getProfileRoom = (profileId: string) => `profile:${profileId}`;
export const getSessionRoom = (sessionId: string) => `session:${sessionId}`;

function runAfterCommit(callback: () => void): void {
  const transaction = getCurrentTransaction();
  if (transaction) transaction.afterCommit(callback);
  else callback();
}

/** Reaches sockets on every instance. Inside a transaction, each call takes effect after the commit. */
export class Realtime {
  constructor(private readonly socketServer: Server) {}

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
