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
