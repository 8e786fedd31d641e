import {Client, DatabaseError} from 'pg';

import {StartupError} from '@veduta/server/startupError';

const CONNECTION_TIMEOUT_MS = 10_000;
const INVALID_AUTHORIZATION_CLASS = '28';
export const UNKNOWN_DATABASE_CODE = '3D000';

function describeConnectionError(error: unknown, {host, port, user, database}: Client): string {
  const code = error instanceof DatabaseError ? error.code : undefined;
  const message = error instanceof Error ? error.message : String(error);
  // The driver reports a missing password itself, as a SASL error without a code.
  if (code?.startsWith(INVALID_AUTHORIZATION_CLASS) || message.startsWith('SASL')) {
    return `PostgreSQL refused the login of "${user}". Set DATABASE_URL to postgres://USER:PASSWORD@${host}:${port}/DATABASE.`;
  }
  if (code === UNKNOWN_DATABASE_CODE) {
    return `The database "${database}" does not exist. Run "createdb ${database}", or set DATABASE_URL to another database.`;
  }
  return `PostgreSQL is unreachable at ${host}:${port} (${message}). Start it, or set DATABASE_URL to its address.`;
}

/** Opens one connection outside the pool, or throws a `StartupError` with the fix. */
export async function connectClient(databaseUrl: string): Promise<Client> {
  const client = new Client({connectionString: databaseUrl, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS});
  try {
    await client.connect();
    return client;
  } catch (error) {
    await client.end();
    throw new StartupError(describeConnectionError(error, client), {cause: error});
  }
}
