// The package's index also loads GraphQL.
import { http } from 'msw/core/http';
import { setupServer } from 'msw/node';
import type { ErrorBody, ErrorCode } from '@/api/generated';
import type * as operations from '@/api/generated/sdk.gen';
import type { OperationId } from '@/api/queryClient';
import { paths } from '../server/openapi.json';

export const API_URL = 'https://api.samespot.test';

type ResponseData<Id extends OperationId> = Exclude<
  Awaited<ReturnType<(typeof operations)[Id]>>,
  { isAxiosError: boolean }
>['data'];

export interface ApiRequest<Id extends OperationId> {
  path: Record<string, unknown>;
  query: Record<string, string>;
  body: NonNullable<Parameters<(typeof operations)[Id]>[0]>['body'];
  headers: Record<string, string>;
}

type Reply<Id extends OperationId> = ResponseData<Id> | Response;
type Responder<Id extends OperationId> = (request: ApiRequest<Id>) => Reply<Id> | Promise<Reply<Id>>;

const server = setupServer(
  // A read that a test has not mocked stays in its loading state.
  http.get(`${API_URL}/*`, () => createPendingResponse()),
);

beforeAll(() => server.listen({ onUnhandledRequest: 'error' }));
afterEach(() => server.resetHandlers());
afterAll(() => server.close());

function findRoute(operationId: OperationId) {
  for (const [path, pathItem] of Object.entries<Record<string, { operationId: string }>>(paths)) {
    const method = Object.keys(pathItem).find((key) => pathItem[key]?.operationId === operationId);
    if (method) return { method: method as keyof typeof http, url: API_URL + path.replace(/{(\w+)}/g, ':$1') };
  }
  throw new Error(`operationId ${operationId} is not in openapi.json`);
}

/**
 * Answers an operation with `reply`, replacing an earlier mock of it.
 * Returns the list of the requests that it receives, which grows as they arrive.
 */
export function mockApi<Id extends OperationId>(operationId: Id, reply?: Reply<Id> | Responder<Id>): ApiRequest<Id>[] {
  const { method, url } = findRoute(operationId);
  const requests: ApiRequest<Id>[] = [];

  server.use(
    http[method](url, async ({ request, params }) => {
      const isJson = request.body !== null && request.headers.get('content-type') === 'application/json';
      const apiRequest = {
        path: { ...params },
        query: Object.fromEntries(new URL(request.url).searchParams),
        body: isJson ? JSON.parse(await request.text()) : undefined,
        headers: Object.fromEntries(request.headers),
      };
      requests.push(apiRequest);

      const result = typeof reply === 'function' ? await (reply as Responder<Id>)(apiRequest) : reply;
      if (result instanceof Response) return result.clone();
      return result === undefined ? new Response(null, { status: 204 }) : Response.json(result);
    }),
  );
  return requests;
}

/** The app reads only the error's code, so every code gets the same status. */
export function createErrorResponse(code: ErrorCode | 'network_error', details?: ErrorBody['details']): Response {
  if (code === 'network_error') return Response.error();
  return Response.json({ code, message: code, details }, { status: 400 });
}

/** A response that never arrives. Use as `mockApi(operationId, createPendingResponse)`. */
export function createPendingResponse(): Promise<never> {
  return new Promise(() => {});
}
