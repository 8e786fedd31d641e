import {defineMessages, type MessageDescriptor} from 'react-intl';

import type {DominantWeather} from '@veduta/app/weather/weatherFormat';
import type {SceneEvent} from '@veduta/domain/sceneOptions';

export const EVENT_TITLES: Record<SceneEvent, MessageDescriptor> = defineMessages({
  fireworks: {defaultMessage: 'Fireworks', description: 'Title of a picture; about 20 characters fit'},
  skyLanterns: {defaultMessage: 'Rising lanterns', description: 'Title of a picture; about 20 characters fit'},
  rainbow: {defaultMessage: 'Under the rainbow', description: 'Title of a picture; about 20 characters fit'},
  balloons: {defaultMessage: 'Balloon flight', description: 'Title of a picture; about 20 characters fit'},
  christmas: {defaultMessage: 'Christmas in town', description: 'Title of a picture; about 20 characters fit'},
  skating: {defaultMessage: 'Out on the ice', description: 'Title of a picture; about 20 characters fit'},
  regatta: {defaultMessage: 'Under sail', description: 'Title of a picture; about 20 characters fit'},
  fair: {defaultMessage: 'The fair is in town', description: 'Title of a picture; about 20 characters fit'},
  market: {defaultMessage: 'At the market', description: 'Title of a picture; about 20 characters fit'},
});

/** `freezing` and `hot` are for a clear sky. */
export const WEATHER_TITLES: Record<DominantWeather | 'freezing' | 'hot', MessageDescriptor> = defineMessages({
  clear: {
    defaultMessage: '{time, select, dawn {First light} golden {Golden hour} night {Under the stars} other {In full sun}}',
    description: 'Title of a picture; about 20 characters fit',
  },
  partlyCloudy: {
    defaultMessage: '{time, select, dawn {Clouds at sunrise} golden {Clouds at sunset} night {Night clouds} other {Passing clouds}}',
    description: 'Title of a picture; about 20 characters fit',
  },
  overcast: {
    defaultMessage: '{time, select, dawn {A gray dawn} golden {A quiet evening} night {A starless night} other {Under the clouds}}',
    description: 'Title of a picture; about 20 characters fit',
  },
  fog: {
    defaultMessage: '{time, select, dawn {Morning fog} golden {Evening fog} night {Lights in the fog} other {Lost in the fog}}',
    description: 'Title of a picture; about 20 characters fit',
  },
  haze: {
    defaultMessage: '{time, select, dawn {A hazy sunrise} golden {Golden haze} night {A hazy night} other {Through the haze}}',
    description: 'Title of a picture; about 20 characters fit',
  },
  gale: {
    defaultMessage: '{time, select, dawn {A windy dawn} golden {A windy evening} night {A wild night} other {Windswept}}',
    description: 'Title of a picture; about 20 characters fit',
  },
  drizzle: {
    defaultMessage: '{time, select, dawn {Morning drizzle} golden {Evening drizzle} night {Night drizzle} other {Soft rain}}',
    description: 'Title of a picture; about 20 characters fit',
  },
  rain: {
    defaultMessage: '{time, select, dawn {Rain at dawn} golden {Rain at dusk} night {Lights in the rain} other {A rainy day}}',
    description: 'Title of a picture; about 20 characters fit',
  },
  downpour: {
    defaultMessage: '{time, select, dawn {Downpour at dawn} golden {Downpour at dusk} night {Night downpour} other {Cloudburst}}',
    description: 'Title of a picture; about 20 characters fit',
  },
  thunderstorm: {
    defaultMessage: '{time, select, dawn {Thunder at dawn} golden {Evening storm} night {Lightning at night} other {The storm breaks}}',
    description: 'Title of a picture; about 20 characters fit',
  },
  sleet: {
    defaultMessage: '{time, select, dawn {Sleet at dawn} golden {Sleet at dusk} night {An icy night} other {Rain and ice}}',
    description: 'Title of a picture; about 20 characters fit',
  },
  snow: {
    defaultMessage: '{time, select, dawn {Snow at dawn} golden {Snow at dusk} night {A snowy night} other {Falling snow}}',
    description: 'Title of a picture; about 20 characters fit',
  },
  freezing: {
    defaultMessage: '{time, select, dawn {Frost at dawn} golden {A frosty evening} night {A frosty night} other {Cold and bright}}',
    description: 'Title of a picture; about 20 characters fit',
  },
  hot: {
    defaultMessage: '{time, select, dawn {A warm sunrise} golden {A sultry evening} night {A sultry night} other {Heat of the day}}',
    description: 'Title of a picture; about 20 characters fit',
  },
});
