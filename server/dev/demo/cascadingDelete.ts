import type { Bindings, Database } from '../../src/db/database.ts';

interface ForeignKey {
  childTable: string;
  childColumn: string;
  parentColumn: string;
}

/** The foreign keys from other tables that would refuse a delete from `table`. */
function selectRestrictingKeys(database: Database, table: string): Promise<ForeignKey[]> {
  return database.selectRows<ForeignKey>(
    `SELECT conrelid::regclass::text AS "childTable", child.attname AS "childColumn", parent.attname AS "parentColumn"
     FROM pg_constraint
     JOIN pg_attribute child ON child.attrelid = conrelid AND child.attnum = conkey[1]
     JOIN pg_attribute parent ON parent.attrelid = confrelid AND parent.attnum = confkey[1]
     WHERE confrelid = CAST($table AS regclass) AND conrelid <> confrelid AND confdeltype IN ('a', 'r')`,
    { table },
  );
}

/** Deletes the rows of `table` that match the SQL `condition`, after all rows that refer to them. */
export async function deleteWithDependents(
  database: Database,
  table: string,
  condition: string,
  bindings: Bindings,
): Promise<void> {
  for (const { childTable, childColumn, parentColumn } of await selectRestrictingKeys(database, table)) {
    const childCondition = `${childColumn} IN (SELECT ${parentColumn} FROM ${table} WHERE ${condition})`;
    await deleteWithDependents(database, childTable, childCondition, bindings);
  }
  await database.executeStatement(`DELETE FROM ${table} WHERE ${condition}`, bindings);
}
