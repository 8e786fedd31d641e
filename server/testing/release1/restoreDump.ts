import {readFile} from 'node:fs/promises';
import path from 'node:path';

import {createDatabase, generateDatabaseUrl} from '@veduta/dev/server/provision';
import {connectClient} from '@veduta/server/database/connectClient';

/** Creates a database with the schema and rows of release 1.0, and returns its URL. */
export async function restoreRelease1Dump() {
  const databaseUrl = generateDatabaseUrl();
  await createDatabase(databaseUrl);
  const client = await connectClient(databaseUrl);
  try {
    await client.query(await readFile(path.join(import.meta.dirname, 'database.sql'), 'utf8'));
  } finally {
    await client.end();
  }
  return databaseUrl;
}
