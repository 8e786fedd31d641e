import {drizzle, type NodePgDatabase} from 'drizzle-orm/node-postgres';
import {Pool} from 'pg';
import type {Logger} from 'pino';

import type {Settings} from '@veduta/server/settings';

const CONNECTION_TIMEOUT_MS = 10_000;
/** Releases the row locks of a process that froze or lost its network in a transaction. */
const IDLE_TRANSACTION_TIMEOUT_MS = 30_000;
const DRIZZLE_CONFIG = {casing: 'snake_case'} as const;

export type Database = NodePgDatabase & {$client: Pool};
export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0];
/** For queries that run either inside or outside a transaction. */
export type Queryable = Database | Transaction;

/** Connections open on demand. Close them with `database.$client.end()`. */
export function openDatabase(settings: Pick<Settings, 'DATABASE_URL' | 'DATABASE_POOL_SIZE'>, logger: Logger): Database {
  const pool = new Pool({
    connectionString: settings.DATABASE_URL,
    max: settings.DATABASE_POOL_SIZE,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    keepAlive: true,
  });
  // Without both listeners, a lost connection is an uncaught exception.
  pool.on('connect', client => client.on('error', error => logger.warn({err: error}, 'Database connection lost')));
  pool.on('error', error => logger.debug({err: error}, 'Idle database connection removed from the pool'));

  const database = drizzle(pool, DRIZZLE_CONFIG);
  // Drizzle never releases a pooled connection whose BEGIN fails, so lost connections would exhaust the pool.
  database.transaction = async (runQueries, config) => {
    const client = await pool.connect();
    try {
      return await drizzle(client, DRIZZLE_CONFIG).transaction(runQueries, config);
    } finally {
      client.release();
    }
  };
  return database;
}
