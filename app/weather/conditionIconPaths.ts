import type {ConditionIconName} from '@veduta/app/weather/conditionIcons';

export const HIGH_CLOUD = 'M6.2 13.5a3.6 3.6 0 0 1 .5-7.1 5.4 5.4 0 0 1 10.4 .6 3.3 3.3 0 0 1 .8 6.5Z';
export const LOW_CLOUD = 'M4.9 20.5a3.3 3.3 0 0 1 .4-6.6 4.9 4.9 0 0 1 9.4 .5 3.05 3.05 0 0 1 .7 6.1Z';

/** Outlines on a 24-unit grid, to be stroked 1.5 units wide like Ionicons. */
export const CONDITION_ICON_PATHS: Record<ConditionIconName, string> = {
  sunny: 'M8 12a4 4 0 1 0 8 0 4 4 0 1 0-8 0M12 2.3v2.2M12 19.5v2.2M2.3 12h2.2M19.5 12h2.2M5.1 5.1l1.6 1.6M17.3 17.3l1.6 1.6M18.9 5.1l-1.6 1.6M6.7 17.3l-1.6 1.6',
  'partly-sunny': `${LOW_CLOUD}M11.6 8.2a3.8 3.8 0 1 1 6.2 4.3M15 2v1.6M9.4 4.3l1.1 1.1M20.6 4.3l-1.1 1.1M21.3 10h1.5`,
  moon: 'M9 3.2a9 9 0 1 0 11.8 11.8A9 9 0 0 1 9 3.2Z',
  'cloudy-night': `${LOW_CLOUD}M11.6 8.2a5.4 5.4 0 0 1 3.5-5 5.4 5.4 0 0 0 7 7 5.4 5.4 0 0 1-3.3 3.2`,
  cloudy: 'M6 18.5a4.2 4.2 0 0 1 .2-8.4 6 6 0 0 1 11.6 .7 3.9 3.9 0 0 1 .5 7.7Z',
  thermometer: 'M9.8 14.3V4.5a2.2 2.2 0 0 1 4.4 0v9.8a4.1 4.1 0 1 1-4.4 0ZM12 8v9.7',
  rainy: `${HIGH_CLOUD}M8 17l-1.2 3M12.5 17l-1.8 4.5M17 17l-1.2 3`,
  thunderstorm: `${HIGH_CLOUD}M12.6 15.8l-2.3 3.2h3.4l-2.3 3.2M7 17l-1.2 3M18 17l-1.2 3`,
  snow: 'M12 2.5v19M3.8 7.3l16.4 9.4M20.2 7.3L3.8 16.7M9.6 4.4L12 6l2.4-1.6M9.6 19.6L12 18l2.4 1.6M4.2 10.3L6.8 9l-.2-2.9M19.8 13.7L17.2 15l.2 2.9M19.8 10.3L17.2 9l.2-2.9M4.2 13.7L6.8 15l-.2 2.9',
  fog: `${HIGH_CLOUD}M3 17.3h18M6.5 21h11`,
  haze: 'M7.5 13a4.5 4.5 0 0 1 9 0M12 3.5v2M5.2 6.3l1.4 1.4M18.8 6.3l-1.4 1.4M2.5 13h2M19.5 13h2M3 16.8h11M17.5 16.8h3.5M6 20.5h2M11.5 20.5h6.5',
  wind: 'M2.5 8.5h9a2.6 2.6 0 1 0-2.4-3.6M2.5 12.2h16.2a3 3 0 1 0-2.8-4.1M2.5 15.9h11a2.6 2.6 0 1 1-2.4 3.6',
};
