import {hash} from 'node:crypto';

import {readMigrationFiles} from 'drizzle-orm/migrator';

import {createDatabase, dropDatabase, generateDatabaseUrl, getDatabaseName, runMaintenance} from '@veduta/dev/server/provision';
import {openDatabase} from '@veduta/server/database/database';
import {migrateDatabase, MIGRATIONS_DIRECTORY} from '@veduta/server/database/migrate';
import {createLogger} from '@veduta/server/logger';

const logger = createLogger('silent');

/** The name depends on the migrations, so that a template is never stale. */
function getTemplateName() {
  const migrationHashes = readMigrationFiles({migrationsFolder: MIGRATIONS_DIRECTORY}).map(migration => `${migration.hash}@${migration.folderMillis}`);
  return `veduta_template_${hash('sha256', migrationHashes.join()).slice(0, 12)}`;
}

/** Creates an empty, migrated database by cloning a template, and returns its URL. */
export async function cloneTemplateDatabase() {
  const url = generateDatabaseUrl();
  const templateName = getTemplateName();
  await runMaintenance(url, async client => {
    await client.query("select pg_advisory_lock(hashtext('veduta_template'))");
    const {rowCount} = await client.query('select from pg_database where datname = $1', [templateName]);
    if (rowCount === 0) {
      await createDatabase(url);
      await migrateDatabase(url, logger);
      await client.query(`create database ${templateName} template ${getDatabaseName(url)}`);
    } else {
      await createDatabase(url, templateName);
    }
  });
  return url;
}

/** For tests that need a database but no HTTP server. */
export async function createTestDatabase() {
  const url = await cloneTemplateDatabase();
  const database = openDatabase({DATABASE_URL: url, DATABASE_POOL_SIZE: 8, DATABASE_TIMEOUT_SECONDS: 60}, logger);
  return {
    url,
    database,
    async drop() {
      await database.$client.end();
      await dropDatabase(url);
    },
  };
}
