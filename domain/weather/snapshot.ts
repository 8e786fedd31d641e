import {millisecondsInHour, millisecondsInMinute} from 'date-fns/constants';
import {z} from 'zod';

import {placeIdSchema} from '@veduta/domain/place';
import {offsetTimeSchema} from '@veduta/domain/time';

export const SNAPSHOT_MINUTE_COUNT = 60;
export const SNAPSHOT_DAY_COUNT = 10;

export const SNAPSHOT_MAX_AGE_MS = 15 * millisecondsInMinute;
/** How long the server keeps a snapshot as its answer for an outage. Apple allows only temporary caching. */
export const SNAPSHOT_RETENTION_MS = 12 * millisecondsInHour;
const MINUTES_MAX_AGE_MS = 5 * millisecondsInMinute;

const fractionSchema = z.number().min(0).max(1);

export const httpsUrlSchema = z.url({protocol: /^https$/});

/** Null when the provider omitted the value, or when the snapshot was stored without it. */
const optionalNumberSchema = z.number().nullable().default(null);
const optionalTimeSchema = offsetTimeSchema.nullable().default(null);

export const PRECIPITATION_FORMS = ['rain', 'freezingRain', 'sleet', 'hail', 'mix', 'snow'] as const;
export type PrecipitationForm = (typeof PRECIPITATION_FORMS)[number];
/** Null when the provider names none. */
const precipFormSchema = z.enum(PRECIPITATION_FORMS).nullable().catch(null);

/** In mm. `precipAmount` is liquid equivalent, so it includes snow; `snowfallAmount` is depth. */
const precipitationTotalsSchema = z.object({precipForm: precipFormSchema, precipAmount: optionalNumberSchema, snowfallAmount: optionalNumberSchema});

/** Temperatures are in °C, `precipIntensity` in mm/h and wind speeds in km/h. */
export const conditionsSchema = z.object({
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
  windGust: optionalNumberSchema,
  humidity: fractionSchema.nullable(),
  uvIndex: z.number().nullable(),
});
export type Conditions = z.infer<typeof conditionsSchema>;

export const PRESSURE_TRENDS = ['falling', 'steady', 'rising'] as const;

/** The values that only the observation has. `pressure` is in hPa and `visibility` in meters. */
const observationDetailsSchema = z.object({
  dewPoint: optionalNumberSchema,
  pressure: optionalNumberSchema,
  pressureTrend: z.enum(PRESSURE_TRENDS).nullable().catch(null),
  visibility: optionalNumberSchema,
});
export type ObservationDetails = z.infer<typeof observationDetailsSchema>;

/** `precipForm` is set for the minutes that the provider's summary calls wet. */
const minutePointSchema = z.object({time: offsetTimeSchema, precipChance: fractionSchema, precipIntensity: z.number(), precipForm: precipFormSchema});
export type MinutePoint = z.infer<typeof minutePointSchema>;

const hourPointSchema = conditionsSchema.extend({time: offsetTimeSchema, precipChance: fractionSchema, ...precipitationTotalsSchema.shape});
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
  ...precipitationTotalsSchema.shape,
  /** The start of civil twilight. */
  firstLight: optionalTimeSchema,
});
export type DayPoint = z.infer<typeof dayPointSchema>;

/** In ascending order. */
export const ALERT_SEVERITIES = ['minor', 'moderate', 'severe', 'extreme'] as const;
export type AlertSeverity = (typeof ALERT_SEVERITIES)[number];

const weatherAlertSchema = z.object({
  id: z.string(),
  title: z.string(),
  severity: z.enum(ALERT_SEVERITIES),
  /** The agency, or empty if the provider names none. */
  source: z.string(),
  effective: offsetTimeSchema,
  /** When the event begins, which can be days after `effective`. */
  onset: optionalTimeSchema,
  expires: offsetTimeSchema,
  detailsUrl: httpsUrlSchema.nullable().catch(null),
  description: z.string().nullable(),
  /** True if `description` is null because it could not be loaded. */
  hasDescriptionFailed: z.boolean().default(false),
});
export type WeatherAlert = z.infer<typeof weatherAlertSchema>;

/** An empty dataset means "nothing to report" only when its status is `available`. */
export const datasetStatusSchema = z.enum(['available', 'unsupported', 'failed']);
export type DatasetStatus = z.infer<typeof datasetStatusSchema>;

/** `logoUrls` holds Apple's mark for each color scheme, or null when the provider did not supply it. */
const attributionSchema = z.object({legalUrl: httpsUrlSchema, logoUrls: z.object({light: z.url(), dark: z.url()}).nullable()});
export type Attribution = z.infer<typeof attributionSchema>;

/** The response of `GET /weather`. Every time carries the city's UTC offset. */
export const weatherSnapshotSchema = z.object({
  cityId: placeIdSchema,
  /** When the provider responded, which precedes the response of a cached request. */
  fetchedAt: offsetTimeSchema,
  ...conditionsSchema.shape,
  ...observationDetailsSchema.shape,
  ...sunTimesSchema.shape,
  /** The hours before `hourly`, from local midnight or earlier. */
  pastHours: z.array(hourPointSchema).default([]),
  /** From the current hour to the end of `daily`. It lacks any hour that was malformed. */
  hourly: z.array(hourPointSchema),
  daily: z.array(dayPointSchema),
  minutes: z.array(minutePointSchema),
  minutesStatus: datasetStatusSchema,
  alerts: z.array(weatherAlertSchema),
  alertsStatus: datasetStatusSchema,
  /** The provider sent no alert list and reported no outage. That reads as a calm day, but ends no known alert. */
  areAlertsOmitted: z.boolean().default(false),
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
