import type {Logger} from 'pino';

import type {Atlas} from '@veduta/atlas/atlas';
import type {Clock} from '@veduta/domain/time';
import type {Painter} from '@veduta/painter/host/painter';
import type {Database} from '@veduta/server/database/database';
import type {FileLinks} from '@veduta/server/files/fileLinks';
import type {FileStore} from '@veduta/server/files/fileStore';
import type {PurchaseVerifier} from '@veduta/server/purchases/purchaseVerifier';
import type {Settings} from '@veduta/server/settings';
import type {WeatherCache} from '@veduta/server/weather/weatherCache';
import type {WeatherProvider} from '@veduta/server/weather/weatherProvider';

/** The dependencies that an entry point injects. */
export interface ServerServices {
  atlas: Atlas;
  clock: Clock;
  /** Called once per job runner, and never by a process that only serves the API. */
  createPainter: () => Promise<Painter>;
  purchaseVerifiers: readonly PurchaseVerifier[];
  weatherProvider: WeatherProvider;
}

/** Everything that routes and jobs depend on. */
export interface ServerContext extends ServerServices {
  settings: Settings;
  logger: Logger;
  database: Database;
  fileStore: FileStore;
  fileLinks: FileLinks;
  weatherCache: WeatherCache;
}
