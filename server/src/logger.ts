import { pino, type DestinationStream, type Logger } from 'pino';
import type { Config } from './config.ts';

/** Database errors carry their bound parameters, which can hold coordinates and message text. */
function serializeError(error: unknown) {
  return error instanceof Error ? { name: error.name, message: error.message, stack: error.stack } : String(error);
}

export function createLogger(level: Config['LOG_LEVEL'], destination?: DestinationStream): Logger {
  return pino({ level, errorKey: 'error', serializers: { error: serializeError } }, destination);
}
