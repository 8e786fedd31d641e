import type {Brief, PlaceFacts} from '@veduta/domain/brief';
import {toWallClock} from '@veduta/domain/time';
import {type Biome, getBiome} from '@veduta/painter/compose/town/climate';
import {includesCode} from '@veduta/painter/compose/town/countries';
import {getFaith} from '@veduta/painter/compose/town/landmarkInstances';
import type {Faith} from '@veduta/painter/models/houses/houseKit';

export type Festival = 'christmas' | 'winterLights' | 'lunarNewYear' | 'midAutumn' | 'lotusLanterns' | 'yiPeng' | 'ramadan' | 'diwali' | 'dayOfTheDead' | 'harvest' | 'blossom';

/** A month and a day as one number: 1224 is the 24th of the twelfth month. */
type MonthDay = number;

interface DateRange {
  calendar?: keyof typeof DATE_FORMATS;
  /** Inclusive. It wraps around the new year if it ends before it starts. */
  days: readonly [first: MonthDay, last: MonthDay];
}

interface FestivalRule extends DateRange {
  festival: Festival;
  isObserved: (place: PlaceFacts) => boolean;
  /** A second range that the date must lie in. */
  within?: DateRange;
}

function createDateFormat(calendar: string): Intl.DateTimeFormat {
  return new Intl.DateTimeFormat('en', {calendar, month: 'numeric', day: 'numeric', timeZone: 'UTC'});
}

const DATE_FORMATS = {gregorian: createDateFormat('gregory'), chinese: createDateFormat('chinese'), islamic: createDateFormat('islamic-umalqura')};

function isInRange(wallClock: Date, {calendar = 'gregorian', days: [first, last]}: DateRange): boolean {
  const parts = DATE_FORMATS[calendar].formatToParts(wallClock);
  // A leap month, such as `4bis`, gives NaN and lies in no range.
  const [month, day] = ['month', 'day'].map(type => Number(parts.find(part => part.type === type)?.value));
  const date = month * 100 + day;
  return first <= last ? date >= first && date <= last : date >= first || date <= last;
}

function matchCountries(countries: string): FestivalRule['isObserved'] {
  return ({country}) => includesCode(countries, country);
}

function matchFaiths(...faiths: (Faith | null)[]): FestivalRule['isObserved'] {
  return place => faiths.includes(getFaith(place));
}

/** `hemisphere` is 1 for the north and -1 for the south. */
function matchBiomes(hemisphere: number, ...biomes: Biome[]): FestivalRule['isObserved'] {
  return place => Math.sign(place.lat) === hemisphere && biomes.includes(getBiome(place));
}

/** Diwali is the new moon in these weeks, which ends the ninth lunar month in most years and the eighth in some. */
const DIWALI = {festival: 'diwali', isObserved: matchFaiths('hindu'), calendar: 'chinese', within: {days: [1015, 1117]}} as const;

/** The first rule that matches decides. */
const FESTIVAL_RULES: readonly FestivalRule[] = [
  {festival: 'christmas', isObserved: matchFaiths('christian', 'orthodox'), days: [1201, 106]},
  {festival: 'winterLights', isObserved: matchCountries('JP KR HK MO SG TW'), days: [1201, 1231]},
  {festival: 'lunarNewYear', isObserved: matchCountries('CN TW HK MO SG VN'), calendar: 'chinese', days: [1224, 115]},
  {festival: 'midAutumn', isObserved: matchCountries('CN TW HK MO SG VN'), calendar: 'chinese', days: [812, 817]},
  {festival: 'lotusLanterns', isObserved: matchCountries('KR'), calendar: 'chinese', days: [325, 408]},
  {festival: 'yiPeng', isObserved: matchCountries('TH'), calendar: 'chinese', days: [1013, 1017]},
  {festival: 'ramadan', isObserved: matchFaiths('muslim'), calendar: 'islamic', days: [901, 1003]},
  {...DIWALI, days: [927, 1003]},
  {...DIWALI, days: [827, 903]},
  {festival: 'dayOfTheDead', isObserved: matchCountries('MX'), days: [1028, 1102]},
  {festival: 'harvest', isObserved: matchBiomes(1, 'temperate', 'steppe'), days: [1001, 1101]},
  {festival: 'harvest', isObserved: matchBiomes(-1, 'temperate', 'steppe'), days: [401, 501]},
  {festival: 'blossom', isObserved: matchBiomes(1, 'temperate', 'subtropical'), days: [322, 430]},
  {festival: 'blossom', isObserved: matchBiomes(-1, 'temperate', 'subtropical'), days: [922, 1115]},
];

/** By country. */
const FIREWORK_DAYS: Partial<Record<string, MonthDay>> = {US: 704, CA: 701, FR: 714, BE: 721, CH: 801, SG: 809, MX: 915, GB: 1105, AU: 126};
const NEW_YEAR: DateRange = {days: [1231, 101]};

/** Returns what the town is decorated for on its local date, if anything. */
export function findFestival({place, localTime}: Pick<Brief, 'place' | 'localTime'>): Festival | undefined {
  const wallClock = toWallClock(localTime);
  return FESTIVAL_RULES.find(rule => rule.isObserved(place) && isInRange(wallClock, rule) && (!rule.within || isInRange(wallClock, rule.within)))?.festival;
}

export function isFireworkDay({place, localTime}: Pick<Brief, 'place' | 'localTime'>): boolean {
  const wallClock = toWallClock(localTime);
  const nationalDay = FIREWORK_DAYS[place.country];
  return isInRange(wallClock, NEW_YEAR) || (nationalDay !== undefined && isInRange(wallClock, {days: [nationalDay, nationalDay]}));
}
