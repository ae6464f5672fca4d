import type { z } from 'zod';
import type { Context } from '../context.ts';
import type { RateLimit } from '../http/rateLimiter.ts';
import type { Caller } from '../http/route.ts';
import { parseInput } from '../http/validation.ts';

/** The caller that the handshake authenticated. */
export type SocketCaller = Caller & { token: string };

export interface SocketHandler {
  name: string;
  payload: z.ZodType;
  result: z.ZodType;
  handleEvent: (context: Context, caller: SocketCaller, payload: unknown) => Promise<unknown>;
}

interface SocketHandlerDefinition<AuthenticatedCaller, Payload, Result> {
  name: string;
  authenticate: (context: Context, token: string) => Promise<AuthenticatedCaller>;
  rateLimit: RateLimit;
  payload: Payload;
  /** The `data` of the acknowledgement. */
  result: Result;
  handler: (
    input: { context: Context; payload: z.output<Payload> } & AuthenticatedCaller,
  ) => Promise<z.output<NoInfer<Result>>>;
}

/** Declares an event that clients send. Each one is authenticated, rate limited and validated like a request. */
export function defineSocketHandler<
  AuthenticatedCaller extends Caller,
  Payload extends z.ZodType,
  Result extends z.ZodType,
>(definition: SocketHandlerDefinition<AuthenticatedCaller, Payload, Result>): SocketHandler {
  return {
    name: definition.name,
    payload: definition.payload,
    result: definition.result,
    async handleEvent(context, { token, callerId }, payload) {
      const [caller] = await Promise.all([
        definition.authenticate(context, token),
        context.rateLimiter.consume(definition.rateLimit, callerId),
      ]);
      return definition.handler({ ...caller, context, payload: parseInput(definition.payload, payload) });
    },
  };
}
