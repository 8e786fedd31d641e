import type {City} from '@veduta/app/cities/city';
import type {CityStore} from '@veduta/app/cities/cityStore';
import type {Locale} from '@veduta/app/lang/locale';
import type {ApiClient} from '@veduta/app/network/apiClient';
import type {Services} from '@veduta/app/services/services';
import type {WeatherStore} from '@veduta/app/weather/weatherStore';
import type {Language} from '@veduta/domain/language';
import type {TimeOfDay} from '@veduta/domain/time';
import type {WeatherAlert} from '@veduta/domain/weather/snapshot';

/** Delivers the morning reminder and weather alerts. */
export interface Push {
  register(token: string | null, language: Language): Promise<void>;
  /** Replaces the daily reminders. `time` is on the phone's clock. */
  schedule(time: TimeOfDay, widgetCityId: string | null): Promise<void>;
  /** Cancels every reminder. */
  cancel(): Promise<void>;
  announceAlert(alert: WeatherAlert, city: City): Promise<void>;
}

export interface PushDependencies extends Pick<Services, 'clock' | 'notificationCenter'> {
  api: ApiClient;
  cities: CityStore;
  locale: Locale;
  weather: WeatherStore;
}
