import { ConnectionError } from 'sequelize';
import { OperatorError } from '../lib/operatorError.ts';

function describeCause(error: unknown): string {
  if (error instanceof ConnectionError) return describeCause(error.parent);
  // Node reports one error per resolved address, under an AggregateError with an empty message.
  if (error instanceof AggregateError) return describeCause(error.errors[0]);
  return error instanceof Error ? error.message : String(error);
}

export function createConnectionError(url: string, cause: unknown): OperatorError {
  const { host } = new URL(url);
  return new OperatorError(`Cannot connect to PostgreSQL at ${host}: ${describeCause(cause)}. Check DATABASE_URL.`);
}
