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

/** Charges one call to the day's budget and then sends it. It rejects without sending when the budget is spent. */
export type CallMeter = <Result>(endpoint: string, sendCall: () => Promise<Result>) => Promise<Result>;

export interface WeatherProvider {
  /** Rejects with the `weather_unavailable` error when the service is slow, unreachable or refuses the request. */
  fetchSnapshot(query: WeatherQuery, meterCall: CallMeter): Promise<WeatherSnapshot>;
}
