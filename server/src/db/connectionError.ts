import pg from 'pg';
import { ConnectionError, DatabaseError } from 'sequelize';
import { OperatorError } from '../lib/operatorError.ts';

const NETWORK_ERROR_CODE_PATTERN = /^E(CONN\w+|HOSTUNREACH|NETUNREACH|NOTFOUND|AI_AGAIN|PIPE|TIMEDOUT)$/;
/** The errors that `pg` raises itself have no code. */
const DRIVER_ERROR_MESSAGE_PATTERN =
  /^Connection terminated|^Query read timeout|^timeout exceeded when trying to connect|is not queryable$/;

/** Whether `error`, from Sequelize or `pg`, means that a connection was refused, lost or timed out. */
export function isConnectionFailure(error: unknown): boolean {
  if (error instanceof ConnectionError) return true;
  if (error instanceof DatabaseError) return isConnectionFailure(error.parent);
  if (error instanceof pg.DatabaseError) return error.severity === 'FATAL';
  if (!(error instanceof Error)) return false;
  const { code = '', message } = error as NodeJS.ErrnoException;
  return NETWORK_ERROR_CODE_PATTERN.test(code) || DRIVER_ERROR_MESSAGE_PATTERN.test(message);
}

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
