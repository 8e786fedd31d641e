import {z} from 'zod';

import {ALERT_SEVERITIES, datasetStatusSchema} from '@veduta/domain/weather/snapshot';
import {TIMES_OF_DAY} from '@veduta/domain/weatherPhrase';

export const WEATHER_CONTROLS_PATH = '/dev/weather';

export const CONDITION_PRESETS = ['clear', 'partlyCloudy', 'overcast', 'fog', 'haze', 'wind', 'rainSoon', 'drizzle', 'rain', 'downpour', 'thunderstorm', 'sleet', 'snow'] as const;
export type ConditionPreset = (typeof CONDITION_PRESETS)[number];

/** The switches of the fake weather provider. `auto` follows the place and the clock. */
export const weatherControlsSchema = z.strictObject({
  condition: z.enum(['auto', ...CONDITION_PRESETS]),
  timeOfDay: z.enum(['auto', ...TIMES_OF_DAY]),
  minutesStatus: datasetStatusSchema,
  alertsStatus: datasetStatusSchema,
  /** One active alert per entry. */
  alertSeverities: z.array(z.enum(ALERT_SEVERITIES)),
  /** Adds a severe alert that starts in 30 hours. */
  hasFutureAlert: z.boolean(),
  hasAlertTextFailed: z.boolean(),
  isOffline: z.boolean(),
});
export type WeatherControls = z.infer<typeof weatherControlsSchema>;

/** `controls` is null while the dev server calls the real WeatherKit. */
export const weatherControlsResponseSchema = z.object({controls: weatherControlsSchema.nullable()});

export const DEFAULT_WEATHER_CONTROLS: WeatherControls = {
  condition: 'auto',
  timeOfDay: 'auto',
  minutesStatus: 'available',
  alertsStatus: 'available',
  alertSeverities: [],
  hasFutureAlert: false,
  hasAlertTextFailed: false,
  isOffline: false,
};
