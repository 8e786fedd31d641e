import type {City} from '@veduta/app/cities/city';
import type {CityStore} from '@veduta/app/cities/cityStore';
import type {CoreRuntime} from '@veduta/app/runtime/coreRuntime';
import type {SnapshotStore} from '@veduta/app/weather/snapshotStore';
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

/** The part of the runtime that a `Push` is created with. */
export interface PushContext extends CoreRuntime {
  cities: CityStore;
  snapshots: SnapshotStore;
}
