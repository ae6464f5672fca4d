import { createAdapter } from '@socket.io/postgres-adapter';
import type { Pool } from 'pg';
import type { Logger } from 'pino';
import { Server, type Socket } from 'socket.io';
import type { Context } from '../context.ts';
import { convertToApiError } from '../http/errorHandler.ts';
import type { Caller } from '../http/route.ts';
import type { AdapterPool } from './adapterPool.ts';
import { getProfileRoom, getSessionRoom } from './realtime.ts';
import type { SocketCaller, SocketHandler } from './socketHandler.ts';

const MAX_PAYLOAD_BYTES = 32 * 1024;

type Authenticate = (
  context: Context,
  token: string,
) => Promise<Caller & { sessionId: string; viewer: { id: string } }>;
type Acknowledge = (acknowledgement: { data: unknown } | { error: unknown }) => void;

export function createSocketServer(adapterPool: AdapterPool, logger: Logger): Server {
  const socketServer = new Server({
    // Without long polling, a load balancer needs no sticky sessions.
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: MAX_PAYLOAD_BYTES,
    adapter: createAdapter(adapterPool as unknown as Pool, {
      errorHandler: (error) => logger.warn({ error }, 'socket adapter failed'),
    }),
  });
  // These sockets would miss messages and revocations. Reconnecting authenticates them again and makes them catch up.
  adapterPool.on('unsubscribed', () => {
    for (const socket of socketServer.sockets.sockets.values()) socket.conn.close();
  });
  return socketServer;
}

function getToken(socket: Socket): string {
  const token: unknown = socket.handshake.auth.token;
  return typeof token === 'string' ? token : '';
}

function registerHandler(context: Context, socket: Socket, handler: SocketHandler): void {
  socket.on(handler.name, (...eventArguments: unknown[]) => {
    const acknowledge = eventArguments.find((argument): argument is Acknowledge => typeof argument === 'function');
    const stopTimer = context.metrics.socketEventDuration.startTimer({ event: handler.name });
    handler.handleEvent(context, socket.data as SocketCaller, eventArguments[0]).then(
      (data) => {
        stopTimer({ status: 200 });
        acknowledge?.({ data });
      },
      (error: unknown) => {
        const apiError = convertToApiError(error, context.logger);
        stopTimer({ status: apiError.status });
        acknowledge?.({ error: apiError.toJSON() });
      },
    );
  });
}

export function acceptConnections(
  context: Context,
  socketServer: Server,
  authenticate: Authenticate,
  handlers: SocketHandler[],
): void {
  socketServer.use((socket, next) => {
    const token = getToken(socket);
    authenticate(context, token)
      .then(({ callerId, sessionId, viewer }) => {
        context.realtime.assertSubscribed();
        socket.data = { token, callerId } satisfies SocketCaller;
        return socket.join([getSessionRoom(sessionId), getProfileRoom(viewer.id)]);
      })
      .then(
        () => next(),
        (error: unknown) => {
          const apiError = convertToApiError(error, context.logger);
          next(Object.assign(new Error(apiError.message), { data: apiError.toJSON() }));
        },
      );
  });

  socketServer.on('connection', (socket) => {
    context.metrics.socketCount.inc();
    socket.once('disconnect', () => context.metrics.socketCount.dec());
    for (const handler of handlers) registerHandler(context, socket, handler);
  });
}
