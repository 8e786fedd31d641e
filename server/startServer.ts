import type {Logger} from 'pino';

import type {Clock} from '@veduta/domain/time';
import type {Painter} from '@veduta/painter/host/painter';
import type {ServerContext} from '@veduta/server/context';
import {openDatabase} from '@veduta/server/database/database';
import {createDatabaseBreaker} from '@veduta/server/database/databaseBreaker';
import {migrateDatabase} from '@veduta/server/database/migrate';
import {createFileLinks, loadFileLinkSecret} from '@veduta/server/files/fileLinks';
import {openFileStore} from '@veduta/server/files/openFileStore';
import type {Api} from '@veduta/server/http/api';
import type {ApiContext, ApiServices} from '@veduta/server/http/apiContext';
import {createApi} from '@veduta/server/http/createApi';
import {registerHealthRoutes} from '@veduta/server/http/health';
import {startListening} from '@veduta/server/http/listen';
import {startMetricsServer} from '@veduta/server/http/metricsServer';
import {registerApiRoutes} from '@veduta/server/http/routes';
import {startMaintenance} from '@veduta/server/jobs/maintenance';
import {QUEUE_NAMES, type QueueName} from '@veduta/server/jobs/queue';
import {startRunner} from '@veduta/server/jobs/runner';
import {createMetrics} from '@veduta/server/metrics';
import type {Settings} from '@veduta/server/settings';
import {stopAll, type Stoppable} from '@veduta/server/time/periodicTask';
import {createWeatherCache} from '@veduta/server/weather/weatherCache';

/** The dependencies that an entry point injects. A process calls only the factories that its `ROLE` needs. */
export interface ServerServices {
  clock: Clock;
  createApiServices: () => Promise<ApiServices>;
  /** Called once per job runner. */
  createPainter: (queueName: QueueName) => Promise<Painter>;
}

export interface ServerOptions {
  settings: Settings;
  services: ServerServices;
  logger: Logger;
  /** Adds plugins, hooks and routes before the API's own routes are registered. */
  extendApi?: (api: Api, context: ApiContext) => Promise<void> | void;
}

export interface RunningServer {
  url: string;
  context: ServerContext;
  /** Finishes the requests and jobs in progress, then releases every resource. */
  stop: () => Promise<void>;
}

async function createApiContext(context: ServerContext, apiServices: ApiServices): Promise<ApiContext> {
  const {settings, clock, database} = context;
  const fileLinks = createFileLinks(await loadFileLinkSecret(database), settings.FILE_LINK_TTL_SECONDS, clock);
  return {...context, ...apiServices, fileLinks, weatherCache: createWeatherCache()};
}

/** The composition root: migrates the database, then starts the parts that `settings.ROLE` selects. */
export async function startServer({settings, services, logger, extendApi}: ServerOptions): Promise<RunningServer> {
  const apiServices = settings.ROLE === 'worker' ? null : await services.createApiServices();
  const fileStore = await openFileStore(settings);
  await migrateDatabase(settings.DATABASE_URL, logger);
  const database = openDatabase(settings, logger);
  const context: ServerContext = {settings, logger, clock: services.clock, database, databaseBreaker: createDatabaseBreaker(logger), fileStore, metrics: createMetrics()};

  const components: Stoppable[] = [];
  async function stopServer(): Promise<void> {
    await stopAll(components);
    await database.$client.end();
  }

  try {
    if (settings.ROLE !== 'api') {
      for (const queueName of QUEUE_NAMES) {
        components.push(await startRunner(context, queueName, await services.createPainter(queueName)));
      }
    }

    const api = createApi(context);
    components.push({stop: () => api.close()});
    if (apiServices) {
      const apiContext = await createApiContext(context, apiServices);
      await extendApi?.(api, apiContext);
      registerApiRoutes(api, apiContext);
      components.push(...startMaintenance(context));
    }
    registerHealthRoutes(api, context);

    if (settings.METRICS_PORT !== undefined) {
      components.push(await startMetricsServer(context));
    }
    const url = await startListening(api, settings, 'HOST', 'PORT');
    logger.info({role: settings.ROLE, url}, 'Server ready');
    return {url, context, stop: stopServer};
  } catch (error) {
    await stopServer();
    throw error;
  }
}
