import { EventEmitter } from 'node:events';
import type { Pool, PoolClient } from 'pg';

/**
 * The part of `Pool` that the socket adapter calls. The adapter uses `connect` only for its LISTEN connection, whose
 * state it does not report, and which it does not release when it is lost: each outage would take a slot of the pool.
 */
export class AdapterPool extends EventEmitter<{ subscribed: []; unsubscribed: [] }> {
  isSubscribed = false;

  constructor(private readonly pool: Pool) {
    super();
  }

  query(sql: string, values?: unknown[]) {
    return this.pool.query(sql, values);
  }

  async connect(): Promise<PoolClient> {
    const client = await this.pool.connect();
    // The adapter's first statement is LISTEN.
    client.once('drain', () => {
      this.isSubscribed = true;
      this.emit('subscribed');
    });
    // When the adapter closes, it removes this listener and releases the client itself.
    client.once('end', () => {
      client.release(true);
      this.isSubscribed = false;
      this.emit('unsubscribed');
    });
    return client;
  }
}
