import {randomBytes} from 'node:crypto';
import {userInfo} from 'node:os';

import {type Client, DatabaseError, escapeIdentifier} from 'pg';

import {connectClient, UNKNOWN_DATABASE_CODE} from '@veduta/server/database/connectClient';
import {StartupError} from '@veduta/server/startupError';

const INSUFFICIENT_PRIVILEGE_CODE = '42501';

/** The development database. Tests and benchmarks create their own databases on the same server. */
export function getLocalDatabaseUrl(): string {
  // The driver finds no user name where USER is unset, so the URL always has one.
  return process.env.DATABASE_URL || `postgres://${encodeURIComponent(process.env.PGUSER || userInfo().username)}@127.0.0.1:5432/veduta_dev`;
}

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${name}`;
  return url.href;
}

/** Returns the URL of a database that does not exist yet, on the local server. */
export function generateDatabaseUrl(): string {
  return replaceDatabaseName(getLocalDatabaseUrl(), `veduta_temporary_${randomBytes(6).toString('hex')}`);
}

/** Runs `runQueries` on the maintenance database of the server that `databaseUrl` names. */
export async function runMaintenance<Result>(databaseUrl: string, runQueries: (client: Client) => Promise<Result>): Promise<Result> {
  const client = await connectClient(replaceDatabaseName(databaseUrl, 'postgres'));
  try {
    return await runQueries(client);
  } finally {
    await client.end();
  }
}

export async function createDatabase(databaseUrl: string, templateName = 'template0'): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  await runMaintenance(databaseUrl, async client => {
    try {
      await client.query(`create database ${escapeIdentifier(name)} template ${escapeIdentifier(templateName)} encoding 'UTF8'`);
    } catch (error) {
      if (error instanceof DatabaseError && error.code === INSUFFICIENT_PRIVILEGE_CODE) {
        throw new StartupError(`The PostgreSQL user "${client.user}" may not create the database "${name}". As a superuser, run: ALTER ROLE "${client.user}" CREATEDB;`);
      }
      throw error;
    }
  });
}

/** Needs no right to create databases if the database already exists. */
export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    const client = await connectClient(databaseUrl);
    await client.end();
  } catch (error) {
    const isMissing = error instanceof StartupError && error.cause instanceof DatabaseError && error.cause.code === UNKNOWN_DATABASE_CODE;
    if (!isMissing) {
      throw error;
    }
    await createDatabase(databaseUrl);
  }
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await runMaintenance(databaseUrl, client => client.query(`drop database if exists ${escapeIdentifier(getDatabaseName(databaseUrl))} with (force)`));
}
