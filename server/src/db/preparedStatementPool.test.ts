import { describe, expect, it } from 'vitest';
import { setUpTestServer } from '../../test/setUpTestServer.ts';
import { isConnectionFailure } from './connectionError.ts';

const server = setUpTestServer();

const selectRows = (sql, bindings = {}) => server.context.database.selectPreparedRows(sql, bindings);

describe('selectPreparedRows', () => {
  it('binds repeated parameters by name', async () => {
    const rows = await selectRows('SELECT $second::int * $second - $first::int AS result', { first: 1, second: 3 });

    expect(rows).toEqual([{ result: 8 }]);
  });

  it('returns a date as a string', async () => {
    expect(await selectRows("SELECT DATE '2027-01-13' AS date")).toEqual([{ date: '2027-01-13' }]);
  });

  it('runs in the open transaction', async () => {
    const { database } = server.context;
    const sql = 'SELECT pg_current_xact_id()::text AS id';

    const [expectedRows, rows] = await database.runInTransaction(async () => [
      await database.selectRows(sql, {}),
      await selectRows(sql),
    ]);

    expect(rows).toEqual(expectedRows);
  });

  it('names a parameter that has no value', async () => {
    await expect(selectRows('SELECT $viewerId')).rejects.toThrow('bindings has no value for $viewerId');
  });

  it("throws the driver's error for a statement that fails", async () => {
    await expect(selectRows('SELECT 1 / 0')).rejects.toMatchObject({ code: '22012' });
  });

  it('throws a connection failure when the server ends the connection', async () => {
    await expect(selectRows('SELECT pg_terminate_backend(pg_backend_pid())')).rejects.toSatisfy(isConnectionFailure);
  });
});
