import type {Logger} from 'pino';

import type {Atlas} from '@veduta/atlas/atlas';
import type {Clock} from '@veduta/domain/time';
import type {Painter} from '@veduta/painter/host/painter';
import type {Database} from '@veduta/server/database/database';
import type {FileLinks} from '@veduta/server/files/fileLinks';
import type {FileStore} from '@veduta/server/files/fileStore';
import type {QueueName} from '@veduta/server/jobs/queue';
import type {PurchaseVerifier} from '@veduta/server/purchases/purchaseVerifier';
import type {Settings} from '@veduta/server/settings';
import type {WeatherCache} from '@veduta/server/weather/weatherCache';
import type {WeatherProvider} from '@veduta/server/weather/weatherProvider';

/** The injected dependencies that only routes use. */
export interface ApiServices {
  atlas: Atlas;
  purchaseVerifiers: readonly PurchaseVerifier[];
  weatherProvider: WeatherProvider;
}

/** The dependencies that an entry point injects. A process calls only the factories that its `ROLE` needs. */
export interface ServerServices {
  clock: Clock;
  createApiServices: () => Promise<ApiServices>;
  /** Called once per job runner. */
  createPainter: (queueName: QueueName) => Promise<Painter>;
}

/** What every process has, whatever its role. */
export interface ServerContext {
  settings: Settings;
  logger: Logger;
  clock: Clock;
  database: Database;
  fileStore: FileStore;
}

/** What a process that serves the API has. */
export interface ApiContext extends ServerContext, ApiServices {
  fileLinks: FileLinks;
  weatherCache: WeatherCache;
}
