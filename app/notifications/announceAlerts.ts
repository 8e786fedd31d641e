import {millisecondsInWeek} from 'date-fns/constants';
import {z} from 'zod';

import type {City} from '@veduta/app/cities/city';
import type {CityStore} from '@veduta/app/cities/cityStore';
import type {Push} from '@veduta/app/notifications/push';
import type {Storage} from '@veduta/app/storage/storage';
import type {WeatherStore} from '@veduta/app/weather/weatherStore';
import type {Clock} from '@veduta/domain/time';
import {getForecast} from '@veduta/domain/weather/forecast';
import type {WeatherAlert} from '@veduta/domain/weather/snapshot';

const STORAGE_KEY = 'announcedAlerts';
/** The expiry of each announced alert by its id, in milliseconds since the Unix epoch. */
const STORAGE_FORMAT = {version: 1, schema: z.record(z.string(), z.number())};
/** An id is kept after its alert expires, because the agency may extend the alert. */
const RETENTION_MS = millisecondsInWeek;

export interface AlertDependencies {
  cities: CityStore;
  clock: Clock;
  push: Push;
  storage: Storage;
  weather: WeatherStore;
}

function listActiveAlerts({cities, clock, weather}: AlertDependencies): {alert: WeatherAlert; city: City}[] {
  return cities.getState().cities.flatMap(city => {
    const snapshot = weather.findSnapshot(city);
    return snapshot ? getForecast(snapshot, clock.now()).alerts.map(alert => ({alert, city})) : [];
  });
}

/** Announces each active alert once, for the first city that has it. */
export async function announceNewAlerts(dependencies: AlertDependencies): Promise<void> {
  const {clock, push, storage} = dependencies;
  const storedEntries = Object.entries((await storage.readValue(STORAGE_KEY, STORAGE_FORMAT)) ?? {});
  const expiryById = new Map(storedEntries.filter(([, expiresAtMs]) => expiresAtMs + RETENTION_MS > clock.now().getTime()));

  for (const {alert, city} of listActiveAlerts(dependencies)) {
    if (!expiryById.has(alert.id)) {
      await push.announceAlert(alert, city);
    }
    expiryById.set(alert.id, Date.parse(alert.expires));
    await storage.writeValue(STORAGE_KEY, STORAGE_FORMAT, Object.fromEntries(expiryById));
  }
}
