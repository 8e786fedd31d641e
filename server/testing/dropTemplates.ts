import {getLocalDatabaseUrl, runMaintenance} from '@veduta/dev/server/provision';
import {StartupError} from '@veduta/server/startupError';

/** Vitest's global teardown: drops the template databases. The lock waits for another test run that is cloning one. */
export async function teardown() {
  try {
    await runMaintenance(getLocalDatabaseUrl(), async client => {
      await client.query("select pg_advisory_lock(hashtext('veduta_template'))");
      const {rows} = await client.query("select datname from pg_database where datname ~ '^veduta_template_[0-9a-f]+$' and pg_get_userbyid(datdba) = current_user");
      for (const {datname} of rows) {
        await client.query(`drop database ${datname}`);
      }
    });
  } catch (error) {
    // Tests that need no database also run without PostgreSQL.
    if (!(error instanceof StartupError)) {
      throw error;
    }
  }
}
