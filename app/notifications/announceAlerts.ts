import {millisecondsInWeek} from 'date-fns/constants';
import {z} from 'zod';

import type {City} from '@veduta/app/cities/city';
import type {Runtime} from '@veduta/app/runtime/runtime';
import {getForecast} from '@veduta/domain/weather/forecast';
import type {WeatherAlert} from '@veduta/domain/weather/snapshot';

const STORAGE_KEY = 'announcedAlerts';
/** The expiry of each announced alert by its id, in milliseconds since the Unix epoch. */
const STORAGE_FORMAT = {version: 1, schema: z.record(z.string(), z.number())};
/** An id is kept after its alert expires, because the agency may extend the alert. */
const RETENTION_MS = millisecondsInWeek;

function listActiveAlerts({cities, clock, snapshots}: Runtime): {alert: WeatherAlert; city: City}[] {
  return cities.getState().cities.flatMap(city => {
    const snapshot = snapshots.findSnapshot(city);
    return snapshot ? getForecast(snapshot, clock.now()).alerts.map(alert => ({alert, city})) : [];
  });
}

/** Announces each active alert once, for the first city that has it. */
export async function announceNewAlerts(runtime: Runtime): Promise<void> {
  const {clock, push, storage} = runtime;
  const storedEntries = Object.entries((await storage.readValue(STORAGE_KEY, STORAGE_FORMAT)) ?? {});
  const expiryById = new Map(storedEntries.filter(([, expiresAtMs]) => expiresAtMs + RETENTION_MS > clock.now().getTime()));

  for (const {alert, city} of listActiveAlerts(runtime)) {
    if (!expiryById.has(alert.id)) {
      await push.announceAlert(alert, city);
    }
    expiryById.set(alert.id, Date.parse(alert.expires));
    await storage.writeValue(STORAGE_KEY, STORAGE_FORMAT, Object.fromEntries(expiryById));
  }
}
