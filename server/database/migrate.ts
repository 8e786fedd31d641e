import path from 'node:path';

import {drizzle} from 'drizzle-orm/node-postgres';
import {migrate} from 'drizzle-orm/node-postgres/migrator';
import {runMigrations} from 'graphile-worker';
import type {Logger} from 'pino';

import {connectClient} from '@veduta/server/database/connectClient';
import {createQueueLogger} from '@veduta/server/database/queueLogger';

/** The release keeps this relative position: the bundle is in `lib/`, beside `migrations/`. */
export const MIGRATIONS_DIRECTORY = path.join(import.meta.dirname, '../migrations');

/** Applies pending migrations. Processes that start together take turns through an advisory lock. */
export async function migrateDatabase(databaseUrl: string, logger: Logger): Promise<void> {
  const client = await connectClient(databaseUrl);
  try {
    await client.query("select pg_advisory_lock(hashtext('migrations'))");
    await migrate(drizzle(client), {migrationsFolder: MIGRATIONS_DIRECTORY});
    await runMigrations({connectionString: databaseUrl, logger: createQueueLogger(logger)});
  } finally {
    await client.end();
  }
}
