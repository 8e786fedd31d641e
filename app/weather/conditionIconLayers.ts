import type {ColorName} from '@veduta/app/theme';
import {CONDITION_ICON_PATHS, HIGH_CLOUD, LOW_CLOUD} from '@veduta/app/weather/conditionIconPaths';
import type {ConditionIconName} from '@veduta/app/weather/conditionIcons';

export const ICON_STROKE_WIDTH = 1.4;

/** A shape on a 24-unit grid, with round caps and joins. */
export interface IconLayer {
  path: string;
  stroke: ColorName;
  fill: ColorName;
}

const SUN = {stroke: 'sun', fill: 'sunFill'} as const;
const CLOUD = {stroke: 'textSecondary', fill: 'cloudFill'} as const;
const WATER = {stroke: 'accent', fill: 'transparent'} as const;
const AIR = {stroke: 'textSecondary', fill: 'transparent'} as const;

export type WeatherIconName = ConditionIconName | 'sunrise' | 'sunset';

/** The two-tone weather icons. Layers are listed from back to front. */
export const WEATHER_ICON_LAYERS: Record<WeatherIconName, IconLayer[]> = {
  sunny: [{...SUN, path: CONDITION_ICON_PATHS.sunny}],
  'partly-sunny': [
    {...SUN, path: 'M11.8 8.8a3.5 3.5 0 1 0 7 0 3.5 3.5 0 1 0-7 0M15.3 1.4v1.6M10.1 3.6l1.1 1.1M20.5 3.6l-1.1 1.1M21.1 8.8h1.6M19.4 12.9l1.1 1.1'},
    {...CLOUD, path: LOW_CLOUD},
  ],
  moon: [{...CLOUD, path: CONDITION_ICON_PATHS.moon}],
  'cloudy-night': [
    {...CLOUD, path: 'M14.6 2.8a6 6 0 1 0 7.8 7.8 6 6 0 0 1-7.8-7.8Z'},
    {...CLOUD, path: LOW_CLOUD},
  ],
  cloudy: [{...CLOUD, path: CONDITION_ICON_PATHS.cloudy}],
  thermometer: [{...CLOUD, path: CONDITION_ICON_PATHS.thermometer}],
  rainy: [
    {...CLOUD, path: HIGH_CLOUD},
    {...WATER, path: 'M8 17l-1.2 3M12.5 17l-1.8 4.5M17 17l-1.2 3'},
  ],
  thunderstorm: [
    {...CLOUD, path: HIGH_CLOUD},
    {...SUN, path: 'M13.2 9.6l-5 7h3.4l-.9 5.8 5.2-7.4h-3.5Z'},
  ],
  snow: [{...WATER, path: CONDITION_ICON_PATHS.snow}],
  fog: [
    {...CLOUD, path: HIGH_CLOUD},
    {...AIR, path: 'M3 17.3h18M6.5 21h11'},
  ],
  haze: [
    {...SUN, path: 'M7.5 13a4.5 4.5 0 0 1 9 0ZM12 3.5v2M5.2 6.3l1.4 1.4M18.8 6.3l-1.4 1.4M2.5 13h2M19.5 13h2'},
    {...AIR, path: 'M3 16.8h11M17.5 16.8h3.5M6 20.5h2M11.5 20.5h6.5'},
  ],
  wind: [{...AIR, path: CONDITION_ICON_PATHS.wind}],
  sunrise: [{...SUN, path: 'M7.5 20a4.5 4.5 0 0 1 9 0ZM12 10.8v1.8M5.2 13.3l1.4 1.4M18.8 13.3l-1.4 1.4M2.5 20h2M19.5 20h2M9.2 7L12 3.6 14.8 7Z'}],
  sunset: [{...SUN, path: 'M7.5 13a4.5 4.5 0 0 1 9 0ZM12 3.5v2M5.2 6.3l1.4 1.4M18.8 6.3l-1.4 1.4M2.5 13h2M19.5 13h2M9.2 17l2.8 3.4 2.8-3.4Z'}],
};
