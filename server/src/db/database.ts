import { QueryTypes, Sequelize } from 'sequelize';
import { commitCallbacksByTransaction } from './commitCallbacks.ts';
import { createConnectionError } from './connectionError.ts';
import { buildPoolConfig, CONNECTION_OPTIONS, SESSION_OPTIONS } from './connectionOptions.ts';
import type { ModelDefinition } from './model.ts';
import { PreparedStatementPool } from './preparedStatementPool.ts';
import { getCurrentTransaction, transactionNamespace } from './transactionNamespace.ts';

const POOL_ACQUIRE_TIMEOUT_MS = 10_000;

/** Values for the `$name` parameters of a statement. */
export type Bindings = Record<string, unknown>;

export class Database {
  constructor(
    readonly sequelize: Sequelize,
    private readonly preparedStatementPool: PreparedStatementPool,
  ) {}

  /** Runs `callback` in a READ COMMITTED transaction, or in the caller's if one is open. */
  async runInTransaction<Result>(callback: () => Promise<Result>): Promise<Result> {
    if (getCurrentTransaction()) return callback();
    const commitCallbacks: (() => void)[] = [];
    const result = await this.sequelize.transaction((transaction) => {
      commitCallbacksByTransaction.set(transaction, commitCallbacks);
      return callback();
    });
    for (const commitCallback of commitCallbacks) commitCallback();
    return result;
  }

  selectRows<Row extends object>(sql: string, bindings: Bindings): Promise<Row[]> {
    return this.sequelize.query<Row>(sql, { bind: bindings, type: QueryTypes.SELECT });
  }

  /**
   * For a hot statement that takes longer to plan than to run. Each distinct `sql` is kept, so it must contain no
   * values. In an open transaction it runs there, unprepared.
   */
  selectPreparedRows<Row extends object>(sql: string, bindings: Bindings): Promise<Row[]> {
    if (getCurrentTransaction()) return this.selectRows<Row>(sql, bindings);
    return this.preparedStatementPool.selectRows<Row>(sql, bindings);
  }

  async executeStatement(sql: string, bindings: Bindings): Promise<void> {
    await this.sequelize.query(sql, { bind: bindings });
  }

  /** Serializes the open transaction with others that use the same `key`, where there is no row to lock. */
  acquireAdvisoryLock(key: string): Promise<void> {
    return this.executeStatement('SELECT pg_advisory_xact_lock(hashtextextended($key, 0))', { key });
  }

  async close(): Promise<void> {
    await Promise.all([this.sequelize.close(), this.preparedStatementPool.close()]);
  }
}

export async function connectDatabase(url: string, models: ModelDefinition[], poolSize = 2): Promise<Database> {
  Sequelize.useCLS(transactionNamespace);
  const sequelize = new Sequelize(url, {
    logging: false,
    // Timestamps come from the injected clock.
    define: { underscored: true, timestamps: false },
    pool: { max: poolSize, acquire: POOL_ACQUIRE_TIMEOUT_MS },
    dialectOptions: { ...CONNECTION_OPTIONS, options: SESSION_OPTIONS },
  });
  for (const model of models) model.initialize(sequelize);
  for (const model of models) model.associate?.();

  try {
    await sequelize.authenticate();
  } catch (error) {
    await sequelize.close();
    throw createConnectionError(url, error);
  }
  return new Database(sequelize, new PreparedStatementPool(buildPoolConfig(url, poolSize)));
}

/** Connects for the duration of `callback`. */
export async function runWithDatabase<Result>(
  url: string,
  models: ModelDefinition[],
  callback: (database: Database) => Promise<Result>,
): Promise<Result> {
  const database = await connectDatabase(url, models);
  try {
    return await callback(database);
  } finally {
    await database.close();
  }
}
