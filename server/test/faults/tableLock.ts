import { onTestFinished } from 'vitest';
import type { FactoryTarget } from '../factories/factoryTarget.ts';
import { waitUntil } from '../waitUntil.ts';

/** Blocks writes to a table, which holds a request or job at a known statement until `release` is called. */
export async function lockTable({ context: { database } }: FactoryTarget, tableName: string) {
  const transaction = await database.sequelize.transaction();
  await database.sequelize.query(`LOCK TABLE ${tableName} IN EXCLUSIVE MODE`, { transaction });
  let rollback: Promise<void> | undefined;
  const release = () => (rollback ??= transaction.rollback());
  onTestFinished(release);

  async function hasBlockedStatement() {
    const rows = await database.selectRows(
      `SELECT pid FROM pg_locks JOIN pg_database ON pg_database.oid = database
       WHERE datname = current_database() AND relation = $tableName::regclass AND NOT granted`,
      { tableName },
    );
    return rows.length > 0;
  }
  return { release, waitForBlockedStatement: () => waitUntil(hasBlockedStatement) };
}
