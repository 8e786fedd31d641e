import {TZDate} from '@date-fns/tz';
import {type Command, InvalidArgumentError, Option} from 'commander';
import {addMinutes} from 'date-fns/addMinutes';
import {formatISO} from 'date-fns/formatISO';
import {getTimes} from 'suncalc';
import {z} from 'zod';

import type {Atlas} from '@veduta/atlas/atlas';
import type {Brief} from '@veduta/domain/brief';
import {DEFAULT_LANGUAGE} from '@veduta/domain/language';
import type {Place} from '@veduta/domain/place';
import {QUALITIES, STYLES, VIEWS} from '@veduta/domain/sceneOptions';
import {PRECIPITATION_KINDS, SKY_STATES, TIMES_OF_DAY, WARMTH_BANDS, type WeatherPhrase, weatherPhraseSchema, WIND_BANDS} from '@veduta/domain/weatherPhrase';

export interface BriefOptions extends WeatherPhrase, Pick<Brief, 'style' | 'view' | 'quality' | 'seed'> {
  place: string;
  date: string;
  clock?: string;
}

/** The default hour and minute, unless the sun rises or sets on that date. */
const CLOCK_TIMES: Record<WeatherPhrase['time'], [number, number]> = {dawn: [6, 20], day: [13, 50], golden: [19, 10], night: [23, 50]};
/** At dawn and in the golden hour, the sun is this many minutes above the horizon. */
const LOW_SUN_MINUTES = 20;

export function createOptionParser<Value>(schema: z.ZodType<Value>): (text: string) => Value {
  return text => {
    const result = schema.safeParse(text);
    if (!result.success) throw new InvalidArgumentError(`${result.error.issues[0].message}.`);
    return result.data;
  };
}

export const parseScale = createOptionParser(z.coerce.number().min(0.05).max(1));

export function addBriefOptions(command: Command): Command {
  return command
    .option('--place <name>', 'a town, such as "Lyon, FR"', 'Paris, FR')
    .addOption(new Option('--style <style>').choices(STYLES).default('miniature'))
    .addOption(new Option('--view <view>').choices(VIEWS).default('town'))
    .addOption(new Option('--quality <quality>').choices(QUALITIES).default('standard'))
    .addOption(new Option('--time <time>').choices(TIMES_OF_DAY).default('day'))
    .addOption(new Option('--sky <sky>').choices(SKY_STATES).default('partlyCloudy'))
    .addOption(new Option('--precipitation <kind>').choices(PRECIPITATION_KINDS).default('none'))
    .addOption(new Option('--wind <wind>').choices(WIND_BANDS).default('calm'))
    .addOption(new Option('--warmth <warmth>').choices(WARMTH_BANDS).default('mild'))
    .option('--has-lying-snow', 'covers the ground with snow that has stopped falling')
    .option('--date <YYYY-MM-DD>', 'sets the season and the moon', createOptionParser(z.iso.date()), '2027-05-14')
    .option('--clock <HH:MM>', 'the local time, which decides the blue hour', createOptionParser(z.iso.time({precision: -1})))
    .option('--seed <integer>', 'varies the composition', createOptionParser(z.coerce.number().int().nonnegative()), 1);
}

export function findPlace(atlas: Atlas, query: string): Place {
  const [place] = atlas.searchPlaces(query, DEFAULT_LANGUAGE);
  if (!place) throw new InvalidArgumentError(`No town matches "${query}".`);
  return place;
}

function getLocalTime({lat, lon, timezone}: Place, {date, time, clock}: BriefOptions): TZDate {
  const [year, month, day] = date.split('-').map(Number);
  const createDate = ([hour, minute]: number[]): TZDate => new TZDate(year, month - 1, day, hour, minute, timezone);
  if (clock) return createDate(clock.split(':').map(Number));
  const {sunrise, sunset} = getTimes(createDate(CLOCK_TIMES.day), lat, lon);
  if (time === 'dawn' && sunrise) return addMinutes(new TZDate(sunrise, timezone), LOW_SUN_MINUTES);
  if (time === 'golden' && sunset) return addMinutes(new TZDate(sunset, timezone), -LOW_SUN_MINUTES);
  return createDate(CLOCK_TIMES[time]);
}

export function createBrief(atlas: Atlas, place: Place, options: BriefOptions): Brief {
  const subject = atlas.getSceneSubject({...place, placeId: place.id, language: DEFAULT_LANGUAGE});
  if (!subject) throw new Error(`The atlas has no scene subject for place ${place.id}.`);
  const localTime = formatISO(getLocalTime(place, options));
  return {...subject, version: 2, view: options.view, phrase: weatherPhraseSchema.parse(options), localTime, style: options.style, quality: options.quality, seed: options.seed};
}
