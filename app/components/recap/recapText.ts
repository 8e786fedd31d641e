import type {IntlShape} from 'react-intl';

import type {Formatter} from '@veduta/app/lang/formatter';
import {SCENE_MESSAGES} from '@veduta/app/scenes/messages';
import {listScenePlaces} from '@veduta/app/scenes/rules/gallery';
import type {RecapPreset} from '@veduta/app/scenes/rules/recap';
import type {SavedScene} from '@veduta/app/scenes/schemas';

const NO_BREAK_SPACE = '\u00A0';

/** The painter wraps long text at a space, so the only ordinary space is the one between the two parts. */
function joinParts(subject: string, dates: string): string {
  return [subject, dates].map(part => part.replaceAll(' ', NO_BREAK_SPACE)).join(', ');
}

/** "Paris 16°, 14 April 2027". */
export function formatRecapCaption({formatDate, formatTemperature}: Formatter, scene: SavedScene): string {
  return joinParts(`${scene.place.name} ${formatTemperature(scene.weather.temp)}`, formatDate(scene.createdAt, 'full'));
}

/** "Paris, 5 Apr 2027 – 14 Apr 2027". It gives dates, because "Last 7 days" would not stay true. `scenes` is oldest first. */
export function formatRecapTitle(intl: IntlShape, {formatDate}: Formatter, scenes: SavedScene[], preset: RecapPreset | null): string {
  const [firstTime, lastTime] = [scenes[0].createdAt, scenes[scenes.length - 1].createdAt];
  if (preset === 'onThisDay') {
    return joinParts(intl.formatMessage(SCENE_MESSAGES.onThisDay), formatDate(lastTime, 'dayMonth'));
  }
  const places = listScenePlaces(scenes);
  const subject = places.length === 1 ? places[0].name : intl.formatMessage({defaultMessage: 'My weather', description: 'Title inside a recap video that covers several cities'});
  const dates = new Set([formatDate(firstTime, 'shortFull'), formatDate(lastTime, 'shortFull')]);
  return joinParts(subject, [...dates].join(' – '));
}
