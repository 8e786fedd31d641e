import {z} from 'zod';

import {ALERT_SEVERITIES, httpsUrlSchema} from '@veduta/domain/weather/snapshot';

// These schemas require only the fields that a snapshot cannot do without.

const instantSchema = z.iso.datetime({offset: true}).transform(text => new Date(text));
const fractionSchema = z.number().transform(value => Math.min(Math.max(value, 0), 1));
const optionalLinkSchema = httpsUrlSchema.nullable().catch(null);

const metadataSchema = z.object({attributionURL: optionalLinkSchema, temporarilyUnavailable: z.boolean().nullish()}).nullish();

const conditionsSchema = z.object({
  conditionCode: z.string(),
  temperature: z.number(),
  temperatureApparent: z.number(),
  humidity: fractionSchema,
  uvIndex: z.number(),
  windSpeed: z.number(),
  windDirection: z.number().nullish(),
  daylight: z.boolean().nullish(),
});
export type WeatherKitConditions = z.infer<typeof conditionsSchema>;

const hourSchema = conditionsSchema.extend({
  forecastStart: instantSchema,
  cloudCover: fractionSchema,
  precipitationChance: fractionSchema,
  precipitationIntensity: z.number().nullish(),
  precipitationAmount: z.number().nullish(),
});
export type WeatherKitHour = z.infer<typeof hourSchema>;

const daySchema = z.object({
  forecastStart: instantSchema,
  forecastEnd: instantSchema,
  conditionCode: z.string(),
  temperatureMax: z.number(),
  temperatureMin: z.number(),
  precipitationChance: fractionSchema,
  precipitationAmount: z.number().nullish(),
  sunrise: instantSchema.nullish(),
  sunset: instantSchema.nullish(),
});
export type WeatherKitDay = z.infer<typeof daySchema>;

const minuteSchema = z.object({startTime: instantSchema, precipitationChance: fractionSchema, precipitationIntensity: z.number()});
export type WeatherKitMinute = z.infer<typeof minuteSchema>;

const alertSchema = z.object({
  id: z.string(),
  /** The title. Only the alert endpoint serves the long text. */
  description: z.string(),
  // An `unknown` severity may be a serious one, so it is not ranked lowest.
  severity: z.enum(ALERT_SEVERITIES).catch('moderate'),
  source: z.string(),
  effectiveTime: instantSchema,
  expireTime: instantSchema,
  eventEndTime: instantSchema.nullish(),
  detailsUrl: optionalLinkSchema,
});
export type WeatherKitAlert = z.infer<typeof alertSchema>;

/** A malformed regional dataset is read as an outage of that dataset, so that the forecast survives. */
const OUTAGE_METADATA = {attributionURL: null, temporarilyUnavailable: true};

export const weatherResponseSchema = z.object({
  currentWeather: conditionsSchema.extend({metadata: metadataSchema, cloudCover: fractionSchema.nullish(), precipitationIntensity: z.number()}),
  forecastHourly: z.object({hours: z.array(hourSchema).default([])}).nullish(),
  forecastDaily: z.object({days: z.array(daySchema).default([])}).nullish(),
  forecastNextHour: z
    .object({metadata: metadataSchema, minutes: z.array(minuteSchema).default([])})
    .nullish()
    .catch({metadata: OUTAGE_METADATA, minutes: []}),
  weatherAlerts: z
    .object({metadata: metadataSchema, alerts: z.array(alertSchema)})
    .nullish()
    .catch({metadata: OUTAGE_METADATA, alerts: []}),
});
export type WeatherResponse = z.infer<typeof weatherResponseSchema>;

export const DATASET_NAMES = weatherResponseSchema.keyof().options;

export const availabilityResponseSchema = z.array(z.string());

export const alertResponseSchema = z.object({messages: z.array(z.object({text: z.string().nullish()}))});

export const attributionResponseSchema = z.object({'logoLight@3x': z.string(), 'logoDark@3x': z.string()});
