import { OpenApiGeneratorV31, OpenAPIRegistry, type RouteConfig } from '@asteasolutions/zod-to-openapi';
import { z } from 'zod';
import { commonErrors } from './http/errors.ts';
import type { Route } from './http/route.ts';
import { errorCodes, routes, serverEvents, socketHandlers } from './modules/index.ts';
import { SESSION_COOKIE_NAME } from './modules/staff/sessionCookie.ts';

const apiErrorSchema = z
  .object({
    code: z.enum([...commonErrors.codes, ...errorCodes].sort()).meta({ id: 'ErrorCode' }),
    message: z.string(),
    details: z.record(z.string(), z.union([z.string(), z.number()])).optional(),
  })
  .meta({ id: 'ErrorBody' });

const binarySchema = z.string().meta({ format: 'binary' });

function describeRequestBody({ body, uploadFieldName }: Route) {
  if (uploadFieldName) {
    const schema = z.object({ [uploadFieldName]: binarySchema });
    return { required: true, content: { 'multipart/form-data': { schema } } };
  }
  return body && { required: true, content: { 'application/json': { schema: body } } };
}

function describeSuccess({ response, responseContentType, status = 200 }: Route): RouteConfig['responses'] {
  if (!response && !responseContentType) return { 204: { description: 'Success' } };
  const content = { [responseContentType ?? 'application/json']: { schema: response ?? binarySchema } };
  return { [status]: { description: 'Success', content } };
}

function describeRoute(route: Route): RouteConfig {
  const { securityScheme } = route.guard;
  return {
    method: route.method,
    path: route.path.replace(/:(\w+)/g, '{$1}'),
    operationId: route.operationId,
    summary: route.summary,
    tags: [route.path.startsWith('/admin/') ? 'admin' : 'app'],
    security: securityScheme ? [{ [securityScheme]: [] }] : [],
    request: { params: route.params, query: route.query, body: describeRequestBody(route) },
    responses: {
      ...describeSuccess(route),
      default: { description: 'Error', content: { 'application/json': { schema: apiErrorSchema } } },
    },
  };
}

/** Three components that map each socket event's name to its payload or acknowledgement. */
function buildSocketSchemas() {
  const components = {
    ServerEventPayloads: serverEvents.map(({ name, payload }) => [name, payload] as const),
    ClientEventPayloads: socketHandlers.map(({ name, payload }) => [name, payload] as const),
    ClientEventResults: socketHandlers.map(({ name, result }) => [name, result] as const),
  };
  return Object.entries(components).map(([id, entries]) => z.object(Object.fromEntries(entries)).meta({ id }));
}

export function buildOpenApiDocument() {
  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', 'bearerToken', { type: 'http', scheme: 'bearer' });
  registry.registerComponent('securitySchemes', 'staffCookie', {
    type: 'apiKey',
    in: 'cookie',
    name: SESSION_COOKIE_NAME,
  });
  for (const route of routes) registry.registerPath(describeRoute(route));

  return new OpenApiGeneratorV31([...registry.definitions, ...buildSocketSchemas()]).generateDocument({
    openapi: '3.1.0',
    info: { title: 'Samespot API', version: '1.1.0' },
  });
}
