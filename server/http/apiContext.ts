import type {Atlas} from '@veduta/atlas/atlas';
import type {ServerContext} from '@veduta/server/context';
import type {FileLinks} from '@veduta/server/files/fileLinks';
import type {PurchaseVerifier} from '@veduta/server/purchases/purchaseVerifier';
import type {WeatherCache} from '@veduta/server/weather/weatherCache';
import type {WeatherProvider} from '@veduta/server/weather/weatherProvider';

/** The injected dependencies that only routes use. */
export interface ApiServices {
  atlas: Atlas;
  purchaseVerifiers: readonly PurchaseVerifier[];
  weatherProvider: WeatherProvider;
}

/** What a process that serves the API has. */
export interface ApiContext extends ServerContext, ApiServices {
  fileLinks: FileLinks;
  weatherCache: WeatherCache;
}
