import {millisecondsInWeek} from 'date-fns/constants';
import {z} from 'zod';

import type {City} from '@veduta/app/cities/city';
import type {CityStore} from '@veduta/app/cities/cityStore';
import {isAlertCity} from '@veduta/app/notifications/notificationCities';
import type {Push} from '@veduta/app/notifications/push';
import type {PreferenceStore} from '@veduta/app/storage/preferences';
import type {Storage} from '@veduta/app/storage/storage';
import type {WeatherStore} from '@veduta/app/weather/weatherStore';
import type {Clock} from '@veduta/domain/time';
import {getAlertStart, getSeverityRank, listActiveAlerts} from '@veduta/domain/weather/alerts';
import type {WeatherAlert} from '@veduta/domain/weather/snapshot';

/** An alert that the user knows of. `eventKey` and `severityRank` are null in a record of version 1. */
const alertRecordSchema = z.object({
  id: z.string(),
  /** The place, agency and title, which a reissue under a new id keeps. */
  eventKey: z.string().nullable(),
  /** The highest that was announced. */
  severityRank: z.int().nullable(),
  startsAtMs: z.number(),
  expiresAtMs: z.number(),
});
type AlertRecord = z.infer<typeof alertRecordSchema>;

/** Version 1 held each alert's expiry by its id. */
function migrateRecords(data: unknown): AlertRecord[] {
  const entries = Object.entries(z.record(z.string(), z.number()).parse(data));
  return entries.map(([id, expiresAtMs]) => ({id, eventKey: null, severityRank: null, startsAtMs: 0, expiresAtMs}));
}

const STORAGE_KEY = 'announcedAlerts';
const STORAGE_FORMAT = {version: 2, schema: z.array(alertRecordSchema), migrateData: migrateRecords};
/** A record is kept after its alert expires, because the agency may extend the alert. */
const RETENTION_MS = millisecondsInWeek;

export interface AlertDependencies {
  cities: CityStore;
  clock: Clock;
  preferences: PreferenceStore;
  push: Push;
  storage: Storage;
  weather: WeatherStore;
}

function getEventKeyPrefix(city: City): string {
  return `${city.place.id}/`;
}

function createRecord(alert: WeatherAlert, city: City): AlertRecord {
  return {
    id: alert.id,
    eventKey: `${getEventKeyPrefix(city)}${alert.source}/${alert.title}`,
    severityRank: getSeverityRank(alert),
    startsAtMs: Date.parse(getAlertStart(alert)),
    expiresAtMs: Date.parse(alert.expires),
  };
}

function isSameEvent(first: AlertRecord, second: AlertRecord): boolean {
  const isOverlapping = first.startsAtMs <= second.expiresAtMs && second.startsAtMs <= first.expiresAtMs;
  return first.id === second.id || (first.eventKey === second.eventKey && isOverlapping);
}

/** Ends `record` once a complete alert list of its place omits its event, so that the next alert of that title is not taken for a reissue. */
function endIfWithdrawn({cities, weather}: AlertDependencies, record: AlertRecord): AlertRecord {
  const placeCities = cities.getState().cities.filter(city => record.eventKey?.startsWith(getEventKeyPrefix(city)));
  const withdrawalTimesMs = placeCities.map(city => {
    const snapshot = weather.findSnapshot(city);
    const isWithdrawn = snapshot?.alertsStatus === 'available' && !snapshot.alerts.some(alert => isSameEvent(record, createRecord(alert, city)));
    return isWithdrawn ? Date.parse(snapshot.fetchedAt) : Infinity;
  });
  return placeCities.length === 0 ? record : {...record, expiresAtMs: Math.min(record.expiresAtMs, Math.max(...withdrawalTimesMs))};
}

function listChosenAlerts({cities, clock, preferences, weather}: AlertDependencies): {alert: WeatherAlert; city: City}[] {
  const minSeverityRank = getSeverityRank({severity: preferences.getState().minAlertSeverity});
  const alertCities = cities.getState().cities.filter(city => isAlertCity(preferences.getState(), city));
  return alertCities.flatMap(city =>
    listActiveAlerts(weather.findSnapshot(city)?.alerts ?? [], clock.now())
      .filter(alert => getSeverityRank(alert) >= minSeverityRank)
      .map(alert => ({alert, city})),
  );
}

/** Announces each event once, for the first city that has it, and again only when its severity rises. */
export async function announceNewAlerts(dependencies: AlertDependencies): Promise<void> {
  const {clock, push, storage} = dependencies;
  const storedRecords = (await storage.readValue(STORAGE_KEY, STORAGE_FORMAT)) ?? [];
  let records = storedRecords.map(record => endIfWithdrawn(dependencies, record)).filter(record => record.expiresAtMs + RETENTION_MS > clock.now().getTime());
  if (storedRecords.length > 0) await storage.writeValue(STORAGE_KEY, STORAGE_FORMAT, records);

  for (const {alert, city} of listChosenAlerts(dependencies)) {
    const newRecord = createRecord(alert, city);
    const severityRank = getSeverityRank(alert);
    const announcedRanks = records.filter(record => isSameEvent(record, newRecord)).map(record => record.severityRank ?? severityRank);
    if (announcedRanks.every(rank => rank < severityRank)) {
      await push.announceAlert(alert, city);
    }
    const isReplaced = ({id, eventKey}: AlertRecord) => id === newRecord.id && (eventKey === null || eventKey === newRecord.eventKey);
    records = [...records.filter(record => !isReplaced(record)), {...newRecord, severityRank: Math.max(severityRank, ...announcedRanks)}];
    await storage.writeValue(STORAGE_KEY, STORAGE_FORMAT, records);
  }
}
