import type {IntlShape} from 'react-intl';

import type {Formatter} from '@veduta/app/lang/formatter';
import {SCENE_MESSAGES} from '@veduta/app/scenes/messages';
import {listScenePlaces} from '@veduta/app/scenes/rules/gallery';
import type {RecapPreset} from '@veduta/app/scenes/rules/recap';
import type {SavedScene} from '@veduta/app/scenes/schemas';
import type {DateRange} from '@veduta/app/utils/calendar';
import {summarizeRecap} from '@veduta/domain/scene';

const NO_BREAK_SPACE = '\u00A0';

/** The painter wraps long text at a space, so the only ordinary space is the one between the two parts. */
function joinParts(subject: string, dates: string): string {
  return [subject, dates].map(part => part.replaceAll(' ', NO_BREAK_SPACE)).join(', ');
}

/** "Paris 16°, 14 April 2027". */
export function formatRecapCaption({formatDate, formatTemperature}: Formatter, scene: SavedScene): string {
  return joinParts(`${scene.place.name} ${formatTemperature(scene.weather.temp)}`, formatDate(scene.createdAt, 'full'));
}

/** "5 Apr 2027 – 14 Apr 2027", or one date if both are the same. */
export function formatDateRange({formatDate}: Formatter, {from, to}: DateRange): string {
  return [...new Set([from, to])].map(date => formatDate(date, 'shortFull')).join(' – ');
}

/** "Paris, 5 Apr 2027 – 14 Apr 2027". It gives dates, because "Last 7 days" would not stay true. */
export function formatRecapTitle(intl: IntlShape, formatter: Formatter, scenes: SavedScene[], preset: RecapPreset | null): string {
  const range = summarizeRecap(scenes);
  if (preset === 'onThisDay') {
    return joinParts(intl.formatMessage(SCENE_MESSAGES.onThisDay), formatter.formatDate(range.to, 'dayMonth'));
  }
  const places = listScenePlaces(scenes);
  const subject = places.length === 1 ? places[0].name : intl.formatMessage(SCENE_MESSAGES.myWeather);
  return joinParts(subject, formatDateRange(formatter, range));
}
