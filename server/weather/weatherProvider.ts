import type {Language} from '@veduta/domain/language';
import type {Coordinates, Place} from '@veduta/domain/place';
import type {WeatherSnapshot} from '@veduta/domain/weather/snapshot';

export interface WeatherQuery {
  /** Rounded to two decimals. */
  coordinates: Coordinates;
  /** Supplies the time zone and the country, which WeatherKit does not derive from the coordinates. */
  place: Place;
  /** The language of the alerts. */
  language: Language;
}

export interface WeatherProvider {
  /**
   * Rejects with the `weather_unavailable` error when the service is slow, unreachable or refuses the request.
   * It awaits `consumeQuota` before each metered call, and omits the call if that rejects.
   */
  fetchSnapshot(query: WeatherQuery, consumeQuota: () => Promise<void>): Promise<WeatherSnapshot>;
}
