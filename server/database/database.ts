import {drizzle, type NodePgDatabase} from 'drizzle-orm/node-postgres';
import type {PgTransactionConfig} from 'drizzle-orm/pg-core';
import {DatabaseError, Pool} from 'pg';
import type {Logger} from 'pino';

import type {Settings} from '@veduta/server/settings';

const CONNECTION_TIMEOUT_MS = 10_000;
/** Releases the locks of a process that froze or lost its network in a transaction. */
const IDLE_TRANSACTION_TIMEOUT_MS = 10_000;
const MAX_TRANSACTION_ATTEMPTS = 3;
const DRIZZLE_CONFIG = {casing: 'snake_case'} as const;

const ERROR_CODES = {uniqueViolation: '23505', deadlock: '40P01', lockTimeout: '55P03'};

/** It omits Drizzle's `transaction`, which never releases a connection whose BEGIN fails. Use `runTransaction`. */
export type Database = Omit<NodePgDatabase, 'transaction'> & {$client: Pool};
export type Transaction = Parameters<Parameters<NodePgDatabase['transaction']>[0]>[0];
/** For queries that run either inside or outside a transaction. */
export type Queryable = Omit<NodePgDatabase, 'transaction'>;

/** Connections open on demand. Close them with `database.$client.end()`. */
export function openDatabase(settings: Pick<Settings, 'DATABASE_URL' | 'DATABASE_POOL_SIZE' | 'DATABASE_TIMEOUT_SECONDS'>, logger: Logger): Database {
  const timeoutMs = settings.DATABASE_TIMEOUT_SECONDS * 1000;
  const pool = new Pool({
    connectionString: settings.DATABASE_URL,
    max: settings.DATABASE_POOL_SIZE,
    connectionTimeoutMillis: Math.min(CONNECTION_TIMEOUT_MS, timeoutMs),
    // The pool closes a connection whose query has failed, so this replaces one that has gone silent.
    query_timeout: timeoutMs,
    keepAlive: true,
    // PgBouncer refuses these two as startup parameters.
    verify: (client, done) => client.query(`set statement_timeout = ${timeoutMs}; set idle_in_transaction_session_timeout = ${IDLE_TRANSACTION_TIMEOUT_MS}`, done),
  });
  // Without both listeners, a lost connection is an uncaught exception.
  pool.on('connect', client => client.on('error', error => logger.warn({err: error}, 'Database connection lost')));
  pool.on('error', error => logger.debug({err: error}, 'Idle database connection removed from the pool'));
  return drizzle(pool, DRIZZLE_CONFIG);
}

export function isDatabaseError(error: unknown, condition: keyof typeof ERROR_CODES): boolean {
  return error instanceof Error && error.cause instanceof DatabaseError && error.cause.code === ERROR_CODES[condition];
}

async function attemptTransaction<Result>(pool: Pool, runQueries: (transaction: Transaction) => Promise<Result>, config?: PgTransactionConfig): Promise<Result> {
  const client = await pool.connect();
  // On a silent connection ROLLBACK would time out too, and the connection would return to the pool.
  const timer = setTimeout(() => void client.end(), pool.options.query_timeout);
  try {
    return await drizzle(client, DRIZZLE_CONFIG).transaction(runQueries, config);
  } finally {
    clearTimeout(timer);
    client.release();
  }
}

/** The whole transaction has the timeout of one query. `runQueries` runs again after a deadlock, so it must have no other effects. */
export async function runTransaction<Result>(database: Database, runQueries: (transaction: Transaction) => Promise<Result>, config?: PgTransactionConfig): Promise<Result> {
  for (let attempt = 1; ; attempt++) {
    try {
      return await attemptTransaction(database.$client, runQueries, config);
    } catch (error) {
      if (attempt === MAX_TRANSACTION_ATTEMPTS || !isDatabaseError(error, 'deadlock')) {
        throw error;
      }
    }
  }
}
