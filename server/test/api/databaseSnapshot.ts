import type { Database } from '../../src/db/database.ts';

interface Table {
  name: string;
  columns: string;
  hasTriggers: boolean;
}

function listTables(database: Database): Promise<Table[]> {
  return database.selectRows<Table>(
    `SELECT tablename AS name,
       (SELECT string_agg(quote_ident(attname), ', ') FROM pg_attribute
        WHERE attrelid = tablename::regclass AND attnum > 0 AND NOT attisdropped AND attgenerated = '') AS columns,
       EXISTS (SELECT FROM pg_trigger WHERE tgrelid = tablename::regclass AND NOT tgisinternal) AS "hasTriggers"
     FROM pg_tables WHERE schemaname = 'public'`,
    {},
  );
}

/** Copies every table, and returns a function that restores the copies. */
export async function createDatabaseSnapshot(database: Database) {
  const tables = await listTables(database);
  const copies = tables.map(({ name, columns }) => `CREATE TABLE snapshot.${name} AS SELECT ${columns} FROM ${name}`);
  await database.sequelize.query(['CREATE SCHEMA snapshot', ...copies].join(';'));

  // One statement for all tables, so that foreign keys are checked at its end.
  const combineStatements = (buildStatement: (table: Table) => string) =>
    `WITH ${tables.map((table) => `changed_${table.name} AS (${buildStatement(table)})`).join(', ')} SELECT`;
  const alterTriggers = (action: string) =>
    tables.filter(({ hasTriggers }) => hasTriggers).map(({ name }) => `ALTER TABLE ${name} ${action} TRIGGER USER`);
  const restoreSql = [
    'SET LOCAL synchronous_commit = off',
    'SET LOCAL jit = off',
    ...alterTriggers('DISABLE'),
    combineStatements(({ name }) => `DELETE FROM ${name}`),
    combineStatements(
      ({ name, columns }) => `INSERT INTO ${name} (${columns}) OVERRIDING SYSTEM VALUE TABLE snapshot.${name}`,
    ),
    ...alterTriggers('ENABLE'),
  ].join(';');
  return () => database.sequelize.query(restoreSql);
}
