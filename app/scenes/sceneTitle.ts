import type {IntlShape} from 'react-intl';

import {SCENE_MESSAGES} from '@veduta/app/scenes/messages';
import {EVENT_TITLES, WEATHER_TITLES} from '@veduta/app/scenes/titleMessages';
import {getDominantWeather} from '@veduta/app/weather/weatherFormat';
import type {Scene} from '@veduta/domain/scene';

type TitledScene = Pick<Scene, 'kind' | 'place' | 'weather' | 'event' | 'recap'>;

/** `recap.title` is in the language that the recap was made in, so its subject is formatted again. */
function formatRecapSubject(intl: IntlShape, {place, recap}: TitledScene): string {
  if (!recap) {
    return intl.formatMessage(SCENE_MESSAGES.recap);
  }
  // `formatRecapTitle` omits the year only for "On this day".
  const hasYear = /\d{4}/.test(recap.title);
  if (!hasYear) {
    return intl.formatMessage(SCENE_MESSAGES.onThisDay);
  }
  return recap.placeIds.length === 1 ? place.name : intl.formatMessage(SCENE_MESSAGES.myWeather);
}

/** "Under sail" or "Rain at dusk": the painted event, or else the painted weather. It never names the neighborhood. */
export function formatSceneTitle(intl: IntlShape, scene: TitledScene): string {
  if (scene.kind === 'recap') {
    return formatRecapSubject(intl, scene);
  }
  if (scene.event) {
    return intl.formatMessage(EVENT_TITLES[scene.event]);
  }
  const {warmth, time} = scene.weather.phrase;
  const weather = getDominantWeather(scene.weather.phrase);
  const isExtremeWarmth = warmth === 'freezing' || warmth === 'hot';
  return intl.formatMessage(WEATHER_TITLES[weather === 'clear' && isExtremeWarmth ? warmth : weather], {time});
}
