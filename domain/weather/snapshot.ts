import {millisecondsInMinute} from 'date-fns/constants';
import {z} from 'zod';

import {placeIdSchema} from '@veduta/domain/place';
import {offsetTimeSchema} from '@veduta/domain/time';

export const SNAPSHOT_MINUTE_COUNT = 60;
/** More than the 24 hours on screen, so that widgets and an offline app can advance through the forecast. */
export const SNAPSHOT_HOUR_COUNT = 48;
export const SNAPSHOT_DAY_COUNT = 10;

export const SNAPSHOT_MAX_AGE_MS = 15 * millisecondsInMinute;
const MINUTES_MAX_AGE_MS = 5 * millisecondsInMinute;

const fractionSchema = z.number().min(0).max(1);

export const httpsUrlSchema = z.url({protocol: /^https$/});

/** Temperatures are in °C, `precipIntensity` in mm/h and `windSpeed` in km/h. */
const conditionsSchema = z.object({
  temp: z.number(),
  feelsLike: z.number(),
  /** A plain string, because Apple may add codes. */
  conditionCode: z.string(),
  cloudCover: fractionSchema,
  precipIntensity: z.number(),
  isDaylight: z.boolean(),
  windSpeed: z.number(),
  /** The bearing that the wind comes from, in degrees. */
  windDirection: z.number().nullable(),
  humidity: fractionSchema,
  uvIndex: z.number(),
});
export type Conditions = z.infer<typeof conditionsSchema>;

const minutePointSchema = z.object({time: offsetTimeSchema, precipChance: fractionSchema, precipIntensity: z.number()});
export type MinutePoint = z.infer<typeof minutePointSchema>;

const hourPointSchema = conditionsSchema.extend({time: offsetTimeSchema, precipChance: fractionSchema});
export type HourPoint = z.infer<typeof hourPointSchema>;

/** Either time is null in polar day and polar night. */
const sunTimesSchema = z.object({sunrise: offsetTimeSchema.nullable(), sunset: offsetTimeSchema.nullable()});

const dayPointSchema = sunTimesSchema.extend({
  time: offsetTimeSchema,
  /** A day lasts 23 or 25 hours when the UTC offset changes. */
  endTime: offsetTimeSchema,
  high: z.number(),
  low: z.number(),
  conditionCode: z.string(),
  precipChance: fractionSchema,
  /** The day's mean. */
  precipIntensity: z.number(),
});
export type DayPoint = z.infer<typeof dayPointSchema>;

/** In ascending order. */
export const ALERT_SEVERITIES = ['minor', 'moderate', 'severe', 'extreme'] as const;
export type AlertSeverity = (typeof ALERT_SEVERITIES)[number];

const weatherAlertSchema = z.object({
  id: z.string(),
  title: z.string(),
  severity: z.enum(ALERT_SEVERITIES),
  source: z.string(),
  effective: offsetTimeSchema,
  expires: offsetTimeSchema,
  detailsUrl: httpsUrlSchema.nullable().catch(null),
  description: z.string().nullable(),
});
export type WeatherAlert = z.infer<typeof weatherAlertSchema>;

/** An empty dataset means "nothing to report" only when its status is `available`. */
export const datasetStatusSchema = z.enum(['available', 'unsupported', 'failed']);
export type DatasetStatus = z.infer<typeof datasetStatusSchema>;

/** `logoUrls` holds Apple's mark for each colour scheme, or null when the provider did not supply it. */
const attributionSchema = z.object({legalUrl: httpsUrlSchema, logoUrls: z.object({light: z.url(), dark: z.url()}).nullable()});
export type Attribution = z.infer<typeof attributionSchema>;

/** The response of `GET /weather`. Every time carries the city's UTC offset. */
export const weatherSnapshotSchema = z.object({
  cityId: placeIdSchema,
  /** When the provider responded, which precedes the response of a cached request. */
  fetchedAt: offsetTimeSchema,
  ...conditionsSchema.shape,
  ...sunTimesSchema.shape,
  hourly: z.array(hourPointSchema),
  daily: z.array(dayPointSchema),
  minutes: z.array(minutePointSchema),
  minutesStatus: datasetStatusSchema,
  alerts: z.array(weatherAlertSchema),
  alertsStatus: datasetStatusSchema,
  attribution: attributionSchema,
});
export type WeatherSnapshot = z.infer<typeof weatherSnapshotSchema>;

export function getSnapshotAgeMs(snapshot: WeatherSnapshot, now: Date): number {
  return now.getTime() - Date.parse(snapshot.fetchedAt);
}

/** The age at which the phone and the server replace `snapshot`. A failed dataset is retried on the shorter interval. */
export function getMaxAgeMs({minutesStatus, alertsStatus}: WeatherSnapshot): number {
  return minutesStatus === 'unsupported' && alertsStatus !== 'failed' ? SNAPSHOT_MAX_AGE_MS : MINUTES_MAX_AGE_MS;
}
