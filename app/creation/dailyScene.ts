import {focusManager, onlineManager} from '@tanstack/react-query';
import {differenceInCalendarDays} from 'date-fns';
import {millisecondsInMinute} from 'date-fns/constants';
import {randomUUID} from 'expo-crypto';
import {getCalendars} from 'expo-localization';
import {z} from 'zod';

import type {CityStore} from '@veduta/app/cities/cityStore';
import type {CurrentLocation} from '@veduta/app/cities/currentLocation';
import {getWidgetCity} from '@veduta/app/cities/widgetCity';
import {buildImageOrder, listRotationHistory, planImage} from '@veduta/app/creation/imagePlan';
import {fetchSceneChoices, getScenePlaceParams} from '@veduta/app/creation/sceneChoices';
import type {CreditsCache} from '@veduta/app/credits/creditsCache';
import {tolerantCreditsSchema} from '@veduta/app/credits/schemas';
import type {ApiClient} from '@veduta/app/network/apiClient';
import type {SceneLibrary} from '@veduta/app/scenes/library';
import {isJobOpen} from '@veduta/app/scenes/schemas';
import type {Services} from '@veduta/app/services/services';
import type {PreferenceStore} from '@veduta/app/storage/preferences';
import type {Storage} from '@veduta/app/storage/storage';
import {createSerialTask} from '@veduta/app/utils/serialTask';
import {waitForTimeout} from '@veduta/app/utils/timeout';
import type {WeatherStore} from '@veduta/app/weather/weatherStore';
import {COSTS, type Credits, getShortfall} from '@veduta/domain/credits';
import type {DailyScene, DailySceneRequest} from '@veduta/domain/dailyScene';
import {type Style, STYLES} from '@veduta/domain/sceneOptions';
import {getForecast, getSceneWeather} from '@veduta/domain/weather/forecast';

const FOREGROUND_CHECK_INTERVAL_MS = millisecondsInMinute;
const JOB_POLL_INTERVAL_MS = 1000;
/** iOS ends a background task after about 30 s. A later run collects a slower job. */
const MAX_JOB_POLL_COUNT = 15;

/** `timezone` is the one that this phone last sent. It is null on a phone that has never set the switch. */
const sentZoneSchema = z.object({timezone: z.string().nullable()});

export type DailySceneSettings = Omit<DailySceneRequest, 'timezone'>;

/** Orders the wallet's Daily scene. The server accepts one a day, so an attempt too many never costs a credit. */
export interface DailyScenePainter {
  saveSettings: (settings: DailySceneSettings) => Promise<DailyScene>;
  /** For the background task. It resolves once the phone has the scene, and never rejects. */
  paintIfDue: () => Promise<void>;
  /** Orders the scene whenever it is due while the app is open. Returns the function that stops it. */
  watchDueTime: () => () => void;
}

interface DailySceneDependencies extends Pick<Services, 'clock' | 'logger'> {
  api: ApiClient;
  cities: CityStore;
  credits: CreditsCache;
  currentLocation: CurrentLocation;
  preferences: PreferenceStore;
  scenes: SceneLibrary;
  weather: WeatherStore;
}

export function isDailyScenePaused({balance, dailyScene}: Credits): boolean {
  return dailyScene.dueAt !== null && getShortfall(balance, COSTS.standard) > 0;
}

function isDue({dailyScene: {dueAt}}: Credits, now: Date): boolean {
  return dueAt !== null && Date.parse(dueAt) <= now.getTime();
}

function getPhoneTimezone(): string {
  return getCalendars()[0].timeZone ?? 'UTC';
}

function getStyleOfDay(now: Date): Style {
  return STYLES[differenceInCalendarDays(now, 0) % STYLES.length];
}

async function submitDailyJob({api, cities, clock, preferences, scenes, weather}: DailySceneDependencies, style: Style): Promise<void> {
  const {language, nearbyCityPlaceIds, widgetCityId} = preferences.getState();
  const city = getWidgetCity(cities.getState(), widgetCityId);
  if (!city) return;

  await weather.refreshCityIfStale(city);
  const snapshot = weather.findSnapshot(city);
  const sceneWeather = snapshot && getSceneWeather(getForecast(snapshot, clock.now()));
  if (!sceneWeather) return;

  const placeParams = getScenePlaceParams(city, nearbyCityPlaceIds);
  const choices = await fetchSceneChoices(api, placeParams, language);
  const history = listRotationHistory(city.place.id, scenes.jobs.getState().jobs, await scenes.records.waitUntilLoaded());
  const plan = planImage({style, quality: 'standard'}, choices, sceneWeather.phrase, history);
  const {request, summary} = buildImageOrder(city.place, placeParams, plan, sceneWeather);
  await scenes.submitJob({request: {...request, id: randomUUID(), expectedCost: COSTS.standard, language, isDaily: true}, summary});
}

async function waitForImageJobs(scenes: SceneLibrary): Promise<void> {
  const hasOpenImageJob = () => scenes.jobs.getState().jobs.some(job => job.kind === 'image' && isJobOpen(job));
  for (let pollCount = 0; pollCount < MAX_JOB_POLL_COUNT && hasOpenImageJob(); pollCount += 1) {
    await waitForTimeout(JOB_POLL_INTERVAL_MS);
    await scenes.syncScenes();
  }
}

export async function openDailyScenePainter(dependencies: DailySceneDependencies, storage: Storage): Promise<DailyScenePainter> {
  const {api, clock, credits, currentLocation, logger, scenes} = dependencies;
  const sentZone = await storage.openStore({key: 'dailyScene', version: 1, schema: sentZoneSchema, initialState: {timezone: null}});
  const logFailure = (error: unknown) => logger.warn('Painting the Daily scene failed', error);

  async function saveSettings(settings: DailySceneSettings): Promise<Credits> {
    // A purge that reached the server later would switch the Daily scene off again.
    await scenes.completePendingDeletion();
    const timezone = getPhoneTimezone();
    const wallet = await api.sendRequest({method: 'PUT', path: '/credits/daily-scene', body: {...settings, timezone}, schema: tolerantCreditsSchema});
    await Promise.all([credits.setCredits(wallet), sentZone.updateState({timezone})]);
    return wallet;
  }

  /** The morning follows the phone that set the switch. */
  function hasChangedZone({dailyScene}: Credits): boolean {
    const {timezone} = sentZone.getState();
    return dailyScene.dueAt !== null && timezone !== null && timezone !== getPhoneTimezone();
  }

  const orderIfDue = createSerialTask(async () => {
    const cachedWallet = credits.findCachedCredits();
    if (!cachedWallet || !(isDue(cachedWallet, clock.now()) || hasChangedZone(cachedWallet))) return;

    // Another phone may have painted today's scene, or switched it off.
    const [storedWallet] = await Promise.all([credits.fetchCredits(), scenes.syncScenes()]);
    const wallet = hasChangedZone(storedWallet) ? await saveSettings({isOn: true, style: storedWallet.dailyScene.style}) : storedWallet;
    if (isDue(wallet, clock.now()) && !isDailyScenePaused(wallet)) {
      await submitDailyJob(dependencies, wallet.dailyScene.style ?? getStyleOfDay(clock.now()));
      await credits.fetchCredits();
    }
  });

  async function orderInForeground(): Promise<void> {
    const wallet = credits.findCachedCredits();
    if (!wallet || isDailyScenePaused(wallet) || !focusManager.isFocused() || !onlineManager.isOnline()) return;
    // The user may have woken up in another town.
    if (isDue(wallet, clock.now())) await currentLocation.updateCurrentCity().catch(logFailure);
    await orderIfDue();
  }

  return {
    saveSettings: async settings => (await saveSettings(settings)).dailyScene,
    paintIfDue: () =>
      orderIfDue()
        .then(() => waitForImageJobs(scenes))
        .catch(logFailure),
    watchDueTime() {
      const startCheck = () => void orderInForeground().catch(logFailure);
      const timer = setInterval(startCheck, FOREGROUND_CHECK_INTERVAL_MS);
      const stopCallbacks = [focusManager.subscribe(startCheck), onlineManager.subscribe(startCheck), () => clearInterval(timer)];
      startCheck();
      return () => stopCallbacks.forEach(stopWatching => stopWatching());
    },
  };
}
