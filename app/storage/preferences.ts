import {getCalendars, getLocales} from 'expo-localization';
import {z} from 'zod';

import type {PersistedStore, Storage} from '@veduta/app/storage/storage';
import {DEFAULT_LANGUAGE, languageSchema, type Language} from '@veduta/domain/language';
import {styleSchema} from '@veduta/domain/sceneOptions';
import {timeOfDaySchema} from '@veduta/domain/time';
import {ALERT_SEVERITIES} from '@veduta/domain/weather/snapshot';
import {getPrecipitationUnit, getWindUnit, precipitationUnitSchema, temperatureUnitSchema, windUnitSchema} from '@veduta/domain/weather/units';

export function getPhoneLanguage(): Language {
  const languages = getLocales().map(locale => languageSchema.safeParse(locale.languageCode).data);
  return languages.find(language => language !== undefined) ?? DEFAULT_LANGUAGE;
}

/** Where the system does not report the setting, the locale's convention decides. */
function isPhoneClock24Hour(): boolean {
  return getCalendars()[0].uses24hourClock ?? !new Intl.DateTimeFormat(getLocales()[0].languageTag, {hour: 'numeric'}).resolvedOptions().hour12;
}

/** Each field falls back on its own, so that a new or invalid field leaves the others intact. */
const storedPreferencesSchema = z.object({
  language: languageSchema.catch(getPhoneLanguage),
  unit: temperatureUnitSchema.catch(() => (getLocales()[0].temperatureUnit === 'fahrenheit' ? 'F' : 'C')),
  windUnit: windUnitSchema.catch(() => getWindUnit(getLocales()[0].regionCode)),
  precipitationUnit: precipitationUnitSchema.catch(() => getPrecipitationUnit(getLocales()[0].regionCode)),
  uses24HourClock: z.boolean().catch(isPhoneClock24Hour),
  isReminderOn: z.boolean().catch(false),
  reminderTime: timeOfDaySchema.catch('07:30'),
  isRainWarningOn: z.boolean().catch(false),
  /** They silence rain warnings only. The times are on the phone's clock, and `end` is exclusive. */
  quietHours: z.object({isOn: z.boolean(), start: timeOfDaySchema, end: timeOfDaySchema}).catch({isOn: true, start: '22:00', end: '07:00'}),
  areAlertsOn: z.boolean().catch(false),
  minAlertSeverity: z.enum(ALERT_SEVERITIES).catch('minor'),
  /** Every other city gets alerts, so a new one does too. */
  mutedAlertCityIds: z.array(z.string()).catch([]),
  /** It may name a city that has since been deleted. Resolve it with `getWidgetCity`. */
  widgetCityId: z.string().nullable().catch(null),
  hasOnboarded: z.boolean().catch(false),
  /** Background launches do not count. */
  launchCount: z.int().catch(0),
  hasSeenNotificationOffer: z.boolean().catch(false),
  /** The offer to save the recovery code becomes pending with the first purchase. */
  recoveryCodeOffer: z.enum(['never', 'pending', 'shown']).catch('never'),
  hasSeenProOffer: z.boolean().catch(false),
  /** The style last chosen in Create. */
  style: styleSchema.catch('miniature'),
  /** The ids of the suburbs for which the user chose the nearby city's landmarks. */
  nearbyCityPlaceIds: z.array(z.string()).catch([]),
});
export type Preferences = z.infer<typeof storedPreferencesSchema>;
export type PreferenceStore = PersistedStore<Preferences>;

export function openPreferences(storage: Storage): Promise<PreferenceStore> {
  return storage.openStore({key: 'preferences', version: 1, schema: storedPreferencesSchema, initialState: storedPreferencesSchema.parse({})});
}
