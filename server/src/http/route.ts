import type { Request, Response } from 'express';
import { z } from 'zod';
import type { Context } from '../context.ts';
import { getClientNetwork } from './clientAddress.ts';
import type { RateLimit } from './rateLimiter.ts';
import { parseInput } from './validation.ts';

const DEFAULT_WRITE_RATE_LIMIT: RateLimit = { name: 'write', maxCount: 240, windowSeconds: 60 };

/** `callerId` is the subject of rate limits. */
export interface Caller {
  callerId: string;
}

/** Decides who may call a route. What `authenticate` returns is passed to the handler. */
export interface Guard<AuthenticatedCaller extends Caller> {
  securityScheme?: 'bearerToken' | 'staffCookie';
  authenticate: (context: Context, request: Request) => Promise<AuthenticatedCaller>;
}

export const publicGuard: Guard<Caller> = {
  authenticate: (_context, request) => Promise.resolve({ callerId: getClientNetwork(request.ip) }),
};

interface RouteContract<Params, Query, Body, Result> {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** Express syntax: `/places/:id`. */
  path: string;
  /** Names the function in the generated clients. */
  operationId: string;
  summary: string;
  params?: Params;
  query?: Query;
  body?: Body;
  /** Documents a multipart body with one file in this field. The handler reads it from `request`. */
  uploadFieldName?: string;
  /** Without `response` and `responseContentType`, the route answers 204. */
  response?: Result;
  /** For a response that is not JSON. The handler writes it to `response`. */
  responseContentType?: string;
  status?: 200 | 201;
  /** Per caller. Writes default to `DEFAULT_WRITE_RATE_LIMIT`, reads to none. */
  rateLimit?: RateLimit;
}

interface HandlerInput<Params, Query, Body> {
  context: Context;
  params: z.output<Params>;
  query: z.output<Query>;
  body: z.output<Body>;
  request: Request;
  response: Response;
}

export interface Route extends RouteContract<z.ZodObject, z.ZodObject, z.ZodType, z.ZodType> {
  guard: Guard<Caller>;
  handleRequest: (context: Context, request: Request, response: Response) => Promise<void>;
}

/** Declares an operation once; its schemas drive validation, the handler's types and the OpenAPI document. */
export function defineRoute<
  AuthenticatedCaller extends Caller,
  Params extends z.ZodObject = never,
  Query extends z.ZodObject = never,
  Body extends z.ZodType = never,
  Result extends z.ZodType = z.ZodVoid,
>({
  handler,
  ...route
}: RouteContract<Params, Query, Body, Result> & {
  guard: Guard<AuthenticatedCaller>;
  handler: (
    input: HandlerInput<Params, Query, Body> & AuthenticatedCaller,
  ) => Promise<z.output<NoInfer<Result>>> | z.output<NoInfer<Result>>;
}): Route {
  const rateLimit = route.rateLimit ?? (route.method === 'get' ? undefined : DEFAULT_WRITE_RATE_LIMIT);
  const ignoredInputSchema = z.unknown();

  async function handleRequest(context: Context, request: Request, response: Response) {
    const caller = await route.guard.authenticate(context, request);
    if (rateLimit) await context.rateLimiter.consume(rateLimit, caller.callerId);

    const result = await handler({
      ...caller,
      context,
      params: parseInput(route.params ?? ignoredInputSchema, request.params) as z.output<Params>,
      query: parseInput(route.query ?? ignoredInputSchema, request.query) as z.output<Query>,
      body: parseInput(route.body ?? ignoredInputSchema, request.body) as z.output<Body>,
      request,
      response,
    });

    if (route.response) response.status(route.status ?? 200).json(result);
    else if (!route.responseContentType) response.status(204).end();
  }

  return { ...route, handleRequest };
}
