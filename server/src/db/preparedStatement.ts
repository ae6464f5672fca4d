import type { QueryConfig } from 'pg';

interface PreparedStatement {
  name: string;
  text: string;
  parameterNames: string[];
}

const statementsBySql = new Map<string, PreparedStatement>();

function createStatement(sql: string): PreparedStatement {
  const parameterNames: string[] = [];
  const text = sql.replace(/\$(\w+)/g, (_match, name: string) => {
    if (!parameterNames.includes(name)) parameterNames.push(name);
    return `$${parameterNames.indexOf(name) + 1}`;
  });
  const statement = { name: `statement_${statementsBySql.size}`, text, parameterNames };
  statementsBySql.set(sql, statement);
  return statement;
}

/** Converts SQL with `$name` parameters to a named query, which the driver prepares once per connection. */
export function buildPreparedQuery(sql: string, bindings: Record<string, unknown>): QueryConfig<unknown[]> {
  const { name, text, parameterNames } = statementsBySql.get(sql) ?? createStatement(sql);
  const values = parameterNames.map((parameterName) => {
    if (bindings[parameterName] === undefined) throw new Error(`bindings has no value for $${parameterName}`);
    return bindings[parameterName];
  });
  return { name, text, values };
}
