import {buildSampleSnapshot} from '@veduta/dev/weather/sampleSnapshot';
import {DEFAULT_WEATHER_CONTROLS, WEATHER_CONTROLS_PATH, weatherControlsSchema} from '@veduta/dev/weather/weatherControls';
import {ApiError} from '@veduta/domain/apiError';
import type {Clock} from '@veduta/domain/time';
import type {Api} from '@veduta/server/http/api';
import type {ApiContext} from '@veduta/server/http/apiContext';
import {createWeatherKitProvider} from '@veduta/server/weather/weatherKit/provider';
import {parseWeatherKitSettings, weatherKitSettingsSchema} from '@veduta/server/weather/weatherKit/settings';
import type {WeatherProvider} from '@veduta/server/weather/weatherProvider';

export interface DevWeather {
  provider: WeatherProvider;
  /** Adds the routes that the dev panel calls. */
  registerRoutes(api: Api, context: ApiContext): void;
}

const PUBLIC_ROUTE = {config: {isPublic: true}};

function createFakeWeather(clock: Clock): DevWeather {
  let controls = DEFAULT_WEATHER_CONTROLS;

  return {
    provider: {
      fetchSnapshot: ({place}, meterCall) =>
        meterCall('weather', () =>
          controls.isOffline
            ? Promise.reject(new ApiError('weather_unavailable', 'The fake weather provider is switched offline.'))
            : Promise.resolve(buildSampleSnapshot(place, controls, clock.now())),
        ),
    },
    registerRoutes(api, {weatherCache}) {
      api.get(WEATHER_CONTROLS_PATH, PUBLIC_ROUTE, () => ({controls}));
      api.post(WEATHER_CONTROLS_PATH, {...PUBLIC_ROUTE, schema: {body: weatherControlsSchema.partial()}}, ({body}) => {
        controls = {...controls, ...body};
        weatherCache.clear();
        return {controls};
      });
    },
  };
}

/** Uses the real WeatherKit when `environment` has any of its settings, and the fake provider otherwise. */
export function createDevWeather(environment: Record<string, string | undefined>, clock: Clock): DevWeather {
  const hasWeatherKitSettings = Object.keys(weatherKitSettingsSchema.shape).some(name => environment[name]);
  if (!hasWeatherKitSettings) return createFakeWeather(clock);

  return {
    provider: createWeatherKitProvider(parseWeatherKitSettings(environment), clock),
    registerRoutes: api => void api.get(WEATHER_CONTROLS_PATH, PUBLIC_ROUTE, () => ({controls: null})),
  };
}
