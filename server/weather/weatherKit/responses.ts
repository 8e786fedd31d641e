// These schemas require only the fields that a point cannot do without. A malformed optional field reads as null.
import {z} from 'zod';

import {ALERT_SEVERITIES, httpsUrlSchema, PRESSURE_TRENDS} from '@veduta/domain/weather/snapshot';

/** A later instant would fall in the year 10000 east of Greenwich. */
const MAX_INSTANT_MS = Date.parse('9999-12-30T00:00:00Z');

const instantSchema = z.iso.datetime({offset: true}).transform(text => new Date(Math.min(Math.max(Date.parse(text), 0), MAX_INSTANT_MS)));
const fractionSchema = z.number().transform(value => Math.min(Math.max(value, 0), 1));
const temperatureSchema = z.number().min(-120).max(90);
const magnitudeSchema = z.number().min(0).max(1_000_000);

function makeOptional<Output>(schema: z.ZodType<Output>): z.ZodType<Output | null> {
  return schema.nullable().default(null).catch(null);
}

function createLenientList<Output>(entrySchema: z.ZodType<Output>): z.ZodType<Output[]> {
  return z
    .array(makeOptional(entrySchema))
    .transform(entries => entries.filter(entry => entry !== null))
    .default([]);
}

const optionalInstantSchema = makeOptional(instantSchema);
const optionalMagnitudeSchema = makeOptional(magnitudeSchema);
const optionalTextSchema = makeOptional(z.string());

const metadataSchema = makeOptional(z.object({attributionURL: makeOptional(httpsUrlSchema), providerName: optionalTextSchema, temporarilyUnavailable: makeOptional(z.boolean())}));

const totalsSchema = z.object({precipitationType: optionalTextSchema, precipitationAmount: optionalMagnitudeSchema, snowfallAmount: optionalMagnitudeSchema});

const conditionsSchema = z.object({
  conditionCode: z.string(),
  temperature: temperatureSchema,
  temperatureApparent: temperatureSchema,
  windSpeed: magnitudeSchema,
  windDirection: optionalMagnitudeSchema,
  windGust: optionalMagnitudeSchema,
  humidity: makeOptional(fractionSchema),
  uvIndex: optionalMagnitudeSchema,
  daylight: makeOptional(z.boolean()),
});
export type WeatherKitConditions = z.infer<typeof conditionsSchema>;

const currentWeatherSchema = conditionsSchema.extend({
  metadata: metadataSchema,
  cloudCover: makeOptional(fractionSchema),
  precipitationIntensity: magnitudeSchema,
  temperatureDewPoint: makeOptional(temperatureSchema),
  pressure: optionalMagnitudeSchema,
  pressureTrend: makeOptional(z.enum(PRESSURE_TRENDS)),
  visibility: optionalMagnitudeSchema,
});

const hourSchema = conditionsSchema.extend({
  ...totalsSchema.shape,
  forecastStart: instantSchema,
  cloudCover: fractionSchema,
  precipitationChance: fractionSchema,
  precipitationIntensity: optionalMagnitudeSchema,
  snowfallIntensity: optionalMagnitudeSchema,
});
export type WeatherKitHour = z.infer<typeof hourSchema>;

const daySchema = totalsSchema.extend({
  forecastStart: instantSchema,
  forecastEnd: instantSchema,
  conditionCode: z.string(),
  temperatureMax: temperatureSchema,
  temperatureMin: temperatureSchema,
  precipitationChance: fractionSchema,
  sunrise: optionalInstantSchema,
  sunriseCivil: optionalInstantSchema,
  sunset: optionalInstantSchema,
});
export type WeatherKitDay = z.infer<typeof daySchema>;

const nextHourSchema = z.object({
  metadata: metadataSchema,
  minutes: createLenientList(z.object({startTime: instantSchema, precipitationChance: fractionSchema, precipitationIntensity: magnitudeSchema})),
  /** `condition` is a precipitation type. */
  summary: createLenientList(z.object({startTime: instantSchema, endTime: optionalInstantSchema, condition: z.string()})),
});
export type WeatherKitNextHour = z.infer<typeof nextHourSchema>;

const alertSchema = z.object({
  id: z.string(),
  /** The title. Only the alert endpoint serves the long text. */
  description: z.string(),
  // An `unknown` severity may be a serious one, so it is not ranked lowest.
  severity: z.enum(ALERT_SEVERITIES).default('moderate').catch('moderate'),
  source: optionalTextSchema,
  effectiveTime: instantSchema,
  expireTime: instantSchema,
  eventOnsetTime: optionalInstantSchema,
  eventEndTime: optionalInstantSchema,
  detailsUrl: makeOptional(httpsUrlSchema),
});
export type WeatherKitAlert = z.infer<typeof alertSchema>;

/** A malformed regional dataset is read as an outage of that dataset, so that the forecast survives. */
const OUTAGE_METADATA = {attributionURL: null, providerName: null, temporarilyUnavailable: true};

export const weatherResponseSchema = z.object({
  currentWeather: currentWeatherSchema,
  forecastHourly: makeOptional(z.object({hours: createLenientList(hourSchema)})),
  forecastDaily: makeOptional(z.object({days: createLenientList(daySchema)})),
  forecastNextHour: nextHourSchema.nullish().catch({metadata: OUTAGE_METADATA, minutes: [], summary: []}),
  /** A malformed alert is null, because it makes the list incomplete. */
  weatherAlerts: z
    .object({metadata: metadataSchema, alerts: z.array(makeOptional(alertSchema))})
    .nullish()
    .catch({metadata: OUTAGE_METADATA, alerts: []}),
});
export type WeatherResponse = z.infer<typeof weatherResponseSchema>;

export const DATASET_NAMES = weatherResponseSchema.keyof().options;

export const availabilityResponseSchema = z.array(z.string());

export const alertResponseSchema = z.object({messages: z.array(z.object({text: z.string().nullish()}))});

export const attributionResponseSchema = z.object({'logoLight@3x': z.string(), 'logoDark@3x': z.string()});
