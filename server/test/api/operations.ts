import type { Socket } from 'socket.io-client';
import type { z } from 'zod';
import type { Route } from '../../src/http/route.ts';
import { routes, socketHandlers } from '../../src/modules/index.ts';
import { SESSION_COOKIE_NAME } from '../../src/modules/staff/sessionCookie.ts';
import { buildTestImage } from '../factories/media.ts';
import { connectSocket } from '../sockets.ts';
import type { Access } from './access.ts';

/** The `body` of a socket event is its payload. */
export interface Input {
  params?: Record<string, unknown>;
  query?: Record<string, unknown>;
  body?: unknown;
}

/** Each operation's name, with a valid input and who may send it. */
export type Matrix = Record<string, Input & { access: Access }>;

interface Result {
  /** `ok`, an error code, or `disconnected`. */
  outcome: string;
  body?: unknown;
}

export interface Operation {
  name: string;
  isWrite: boolean;
  isForStaff: boolean;
  inputSchemas: Partial<Record<keyof Input, z.ZodType>>;
  resultSchema?: z.ZodType;
  sendInput: (url: string, token: string, input: Input) => Promise<Result>;
}

function encodeValue(value: unknown = ''): string {
  return encodeURIComponent((typeof value === 'string' ? value : JSON.stringify(value)).toWellFormed());
}

function buildPath(route: Route, { params = {}, query = {} }: Input): string {
  const pairs = Object.entries(query).flatMap(([name, value]) =>
    [value].flat().map((item) => `${name}=${encodeValue(item)}`),
  );
  return `${route.path.replace(/:(\w+)/g, (_match, name: string) => encodeValue(params[name]))}?${pairs.join('&')}`;
}

async function buildBody({ uploadFieldName }: Route, { body }: Input) {
  if (body !== undefined) return new Blob([JSON.stringify(body)], { type: 'application/json' });
  if (!uploadFieldName) return undefined;
  const form = new FormData();
  form.append(uploadFieldName, new Blob([await buildTestImage().toBuffer()]));
  return form;
}

/** Sends `token` both as a bearer token and as the staff cookie, which shows that neither kind passes for the other. */
async function sendRequest(route: Route, url: string, token: string, input: Input): Promise<Result> {
  const response = await fetch(url + buildPath(route, input), {
    method: route.method.toUpperCase(),
    headers: token ? { Authorization: `Bearer ${token}`, Cookie: `${SESSION_COOKIE_NAME}=${token}` } : {},
    body: await buildBody(route, input),
  });
  const text = await response.text();
  const isJson = response.headers.get('Content-Type')?.includes('json');
  const body = isJson ? (JSON.parse(text) as { code?: string }) : undefined;
  return { outcome: response.ok ? 'ok' : (body?.code ?? String(response.status)), body };
}

async function emitEvent(socket: Socket, name: string, payload: unknown): Promise<Result> {
  const result = await new Promise<Result>((resolve) => {
    socket.once('disconnect', () => resolve({ outcome: 'disconnected' }));
    socket.emit(name, payload, ({ data, error }: { data?: unknown; error?: { code: string } }) =>
      resolve({ outcome: error?.code ?? 'ok', body: error ?? data }),
    );
  });
  socket.close();
  return result;
}

function sendEvent(name: string, url: string, token: string, { body }: Input): Promise<Result> {
  return connectSocket(url, token).then(
    (socket) => emitEvent(socket, name, body),
    (error: unknown) => ({ outcome: (error as { data: { code: string } }).data.code }),
  );
}

/** Every OpenAPI operation and every socket event that clients send. */
export const operations: Operation[] = [
  ...routes.map((route) => ({
    name: route.operationId,
    isWrite: route.method !== 'get',
    isForStaff: route.path.startsWith('/admin/'),
    inputSchemas: { params: route.params, query: route.query, body: route.body },
    resultSchema: route.response,
    sendInput: sendRequest.bind(null, route),
  })),
  ...socketHandlers.map(({ name, payload, result }) => ({
    name,
    isWrite: true,
    isForStaff: false,
    inputSchemas: { body: payload },
    resultSchema: result,
    sendInput: sendEvent.bind(null, name),
  })),
];
