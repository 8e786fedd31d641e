import type {QueryClient} from '@tanstack/react-query';

import {type CityStore, openCityStore} from '@veduta/app/cities/cityStore';
import {createCurrentLocation, type CurrentLocation} from '@veduta/app/cities/currentLocation';
import {persistPlaceDetails} from '@veduta/app/cities/placeDetails';
import {type DailyScenePainter, openDailyScenePainter} from '@veduta/app/creation/dailyScene';
import {createDraftStore, type DraftStore} from '@veduta/app/creation/draft';
import {persistSceneChoices} from '@veduta/app/creation/sceneChoices';
import {type CreditsCache, openCreditsCache} from '@veduta/app/credits/creditsCache';
import {createLocale, type Locale} from '@veduta/app/lang/locale';
import {type ApiClient, createApiClient} from '@veduta/app/network/apiClient';
import {createQueryClient} from '@veduta/app/network/queryClient';
import {createNotifications, type Notifications} from '@veduta/app/notifications/notifications';
import type {Push, PushDependencies} from '@veduta/app/notifications/push';
import {openPreviewStore, type PreviewStore} from '@veduta/app/previews/previewStore';
import {createToasts, type Toasts} from '@veduta/app/runtime/toasts';
import {openSceneLibrary, type SceneLibrary} from '@veduta/app/scenes/library';
import type {Services} from '@veduta/app/services/services';
import {openPreferences, type PreferenceStore} from '@veduta/app/storage/preferences';
import {createStorage, type Storage} from '@veduta/app/storage/storage';
import {openWeatherStore, type WeatherStore} from '@veduta/app/weather/weatherStore';
import type {WidgetHost} from '@veduta/app/widgets/widgetHost';
import {createWidgets, type Widgets} from '@veduta/app/widgets/widgets';

/** Everything that an entry point supplies to the runtime. */
export interface AppServices extends Services {
  createPush: (dependencies: PushDependencies) => Push;
  widgetHost: WidgetHost;
}

/** The composition root. Only hooks and entry points use this type; other code takes the collaborators that it needs. */
export interface Runtime {
  services: Services;
  api: ApiClient;
  queryClient: QueryClient;
  storage: Storage;
  preferences: PreferenceStore;
  locale: Locale;
  toasts: Toasts;

  cities: CityStore;
  currentLocation: CurrentLocation;
  weather: WeatherStore;
  scenes: SceneLibrary;
  credits: CreditsCache;
  previews: PreviewStore;
  draft: DraftStore;
  dailyScene: DailyScenePainter;
  notifications: Notifications;
  widgets: Widgets;
}

/** Reads what the phone has stored, and builds each part from the ones before it. It sends no request. */
export async function loadRuntime(services: AppServices): Promise<Runtime> {
  const {clock, files, location, logger, notificationCenter} = services;
  const api = createApiClient(services);
  const queryClient = createQueryClient(logger);
  const storage = createStorage(logger);
  const preferences = await openPreferences(storage);
  const locale = createLocale(preferences, services);

  const cities = await openCityStore(storage);
  await persistPlaceDetails({logger, queryClient, storage}, cities);
  const currentLocation = createCurrentLocation({api, cities, location, preferences});
  const weather = await openWeatherStore({api, cities, clock, logger, preferences, storage});
  const credits = await openCreditsCache({api, logger, queryClient, storage});
  const scenes = await openSceneLibrary({api, clock, files, logger, preferences, storage, onCreditsChanged: () => void credits.refreshCredits()});
  const previews = await openPreviewStore({api, cities, clock, files, logger});
  await persistSceneChoices({logger, queryClient, storage}, cities);
  const draft = createDraftStore();
  const dailyScene = await openDailyScenePainter({api, cities, clock, credits, currentLocation, logger, preferences, scenes, weather}, storage);

  const push = services.createPush({api, cities, clock, locale, notificationCenter, weather});
  const notifications = createNotifications({cities, clock, locale, logger, notificationCenter, preferences, push, scenes, storage, weather});
  const widgets = createWidgets(services.widgetHost, {cities, clock, locale, logger, preferences, previews, scenes, weather});

  return {
    services,
    api,
    queryClient,
    storage,
    preferences,
    locale,
    toasts: createToasts(),
    cities,
    currentLocation,
    weather,
    scenes,
    credits,
    previews,
    draft,
    dailyScene,
    notifications,
    widgets,
  };
}

/** Returns a function that shares one runtime between the screens and the background tasks. After a failure, the next call loads again. */
export function createRuntimeLoader(services: AppServices): () => Promise<Runtime> {
  let runtimePromise: Promise<Runtime> | null = null;
  return () => {
    if (!runtimePromise) {
      runtimePromise = loadRuntime(services);
      runtimePromise.catch((error: unknown) => {
        services.logger.error('Loading the runtime failed', error);
        runtimePromise = null;
      });
    }
    return runtimePromise;
  };
}
