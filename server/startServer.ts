import type {Logger} from 'pino';

import type {ServerContext, ServerServices} from '@veduta/server/context';
import {openDatabase} from '@veduta/server/database/database';
import {migrateDatabase} from '@veduta/server/database/migrate';
import {createFileLinks, loadFileLinkSecret} from '@veduta/server/files/fileLinks';
import {openFileStore} from '@veduta/server/files/openFileStore';
import type {Api} from '@veduta/server/http/api';
import {createApi} from '@veduta/server/http/createApi';
import {registerHealthRoute} from '@veduta/server/http/health';
import {startListening} from '@veduta/server/http/listen';
import {registerApiRoutes} from '@veduta/server/http/routes';
import {startMaintenance} from '@veduta/server/jobs/maintenance';
import type {Stoppable} from '@veduta/server/jobs/periodicTask';
import {QUEUE_NAMES} from '@veduta/server/jobs/queue';
import {startRunner} from '@veduta/server/jobs/runner';
import type {Settings} from '@veduta/server/settings';
import {createWeatherCache} from '@veduta/server/weather/weatherCache';

export interface ServerOptions {
  settings: Settings;
  services: ServerServices;
  logger: Logger;
  /** Adds plugins, hooks and routes before the API's own routes are registered. */
  extendApi?: (api: Api, context: ServerContext) => Promise<void> | void;
}

export interface RunningServer {
  url: string;
  context: ServerContext;
  /** Finishes the requests and jobs in progress, then releases every resource. */
  stop: () => Promise<void>;
}

/** The composition root: migrates the database, then starts the parts that `settings.ROLE` selects. */
export async function startServer({settings, services, logger, extendApi}: ServerOptions): Promise<RunningServer> {
  await migrateDatabase(settings.DATABASE_URL, logger);
  const fileStore = await openFileStore(settings);
  const database = openDatabase(settings, logger);

  const components: Stoppable[] = [];
  async function stopServer(): Promise<void> {
    await Promise.all(components.map(component => component.stop()));
    await database.$client.end();
  }

  try {
    const fileLinks = createFileLinks(await loadFileLinkSecret(database), settings.FILE_LINK_TTL_SECONDS, services.clock);
    const context: ServerContext = {...services, settings, logger, database, fileStore, fileLinks, weatherCache: createWeatherCache(services.clock)};

    if (settings.ROLE !== 'api') {
      for (const queueName of QUEUE_NAMES) {
        components.push(await startRunner(context, queueName));
      }
    }

    const api = createApi(context);
    components.push({stop: () => api.close()});
    await extendApi?.(api, context);
    registerHealthRoute(api, context);
    if (settings.ROLE !== 'worker') {
      registerApiRoutes(api, context);
      components.push(...startMaintenance(context));
    }

    const url = await startListening(api, settings);
    logger.info({role: settings.ROLE, url}, 'Server ready');
    return {url, context, stop: stopServer};
  } catch (error) {
    await stopServer();
    throw error;
  }
}
