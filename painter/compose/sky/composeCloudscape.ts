import type {WeatherPhrase} from '@veduta/domain/weatherPhrase';
import {pickVariant} from '@veduta/painter/compose/variant';
import {type Random, type Range, sampleRange} from '@veduta/painter/models/kit';
import {getViewHeight, VIEW} from '@veduta/painter/models/scene/camera';
import type {Cloud, Cloudscape} from '@veduta/painter/models/scene/layout';

/** Clouds at one distance. `base` and `height` are fractions of the band between the horizon and the app's text. */
interface CloudRow {
  count: number;
  base: Range;
  height: Range;
  widthPerHeight: Range;
}

interface CloudPattern {
  /** From the horizon up. */
  rows: CloudRow[];
  highClouds: Cloudscape['highClouds'];
}

const HORIZON_ROW: CloudRow = {count: 5, base: [0.08, 0.2], height: [0.1, 0.19], widthPerHeight: [2.8, 4]};
const MIDDLE_ROW: CloudRow = {count: 3, base: [0.28, 0.44], height: [0.2, 0.3], widthPerHeight: [2.2, 2.8]};
const NEAR_ROW: CloudRow = {count: 2, base: [0.5, 0.68], height: [0.3, 0.44], widthPerHeight: [1.8, 2.3]};
const TOWER_ROW: CloudRow = {count: 2, base: [0.2, 0.3], height: [0.42, 0.74], widthPerHeight: [1.4, 1.8]};
const LOW_BAND_ROW: CloudRow = {count: 3, base: [0.25, 0.5], height: [0.08, 0.12], widthPerHeight: [6, 9]};
const HIGH_BAND_ROW: CloudRow = {count: 2, base: [0.58, 0.84], height: [0.11, 0.16], widthPerHeight: [5, 7]};
const LOW_BANK_ROW: CloudRow = {count: 3, base: [0.16, 0.3], height: [0.3, 0.44], widthPerHeight: [2.2, 2.9]};
const HIGH_BANK_ROW: CloudRow = {count: 3, base: [0.42, 0.6], height: [0.38, 0.52], widthPerHeight: [2.1, 2.7]};

const PATTERNS: Record<WeatherPhrase['sky'], readonly CloudPattern[]> = {
  clear: [
    {rows: [LOW_BAND_ROW], highClouds: 'cirrus'},
    {rows: [MIDDLE_ROW], highClouds: null},
    {rows: [HORIZON_ROW], highClouds: 'cirrus'},
  ],
  partlyCloudy: [
    {rows: [HORIZON_ROW, MIDDLE_ROW, NEAR_ROW], highClouds: null},
    {rows: [HORIZON_ROW, TOWER_ROW], highClouds: null},
    {rows: [HORIZON_ROW, HIGH_BANK_ROW], highClouds: null},
    {rows: [LOW_BANK_ROW, NEAR_ROW], highClouds: 'cirrus'},
    {rows: [LOW_BANK_ROW, HORIZON_ROW], highClouds: null},
    {rows: [TOWER_ROW, HORIZON_ROW], highClouds: 'cirrus'},
    {rows: [TOWER_ROW, LOW_BAND_ROW], highClouds: null},
  ],
  overcast: [
    {rows: [HORIZON_ROW, LOW_BANK_ROW], highClouds: null},
    {rows: [HORIZON_ROW, HIGH_BAND_ROW], highClouds: null},
    {rows: [HORIZON_ROW, HIGH_BANK_ROW], highClouds: null},
  ],
  haze: [{rows: [], highClouds: 'cirrus'}],
  fog: [{rows: [], highClouds: null}],
};

/** Clouds end below this fraction of the picture's height, unless the horizon is too close to it. */
const MAX_CLOUD_TOP = 0.72;
/** In view units. */
const MIN_BAND_HEIGHT = 28;
/** A band of this height has each row's `count`. A narrower one has more, flatter clouds. */
const REFERENCE_BAND_HEIGHT = 95;

function listRowClouds(row: CloudRow, horizon: number, bandHeight: number, random: Random): Cloud[] {
  const narrowness = Math.sqrt(REFERENCE_BAND_HEIGHT / bandHeight);
  const count = Math.round(row.count * Math.sqrt(narrowness));
  return sampleRange(count, (_fraction, index) => {
    const height = random.nextBetween(...row.height);
    return {
      x: VIEW.left + ((index + random.nextBetween(0.1, 0.9)) / count) * VIEW.width,
      y: horizon + Math.min(random.nextBetween(...row.base), 1 - height) * bandHeight,
      width: height * bandHeight * random.nextBetween(...row.widthPerHeight) * narrowness,
      height: height * bandHeight,
      seed: random.nextInteger(0, 9999),
    };
  });
}

/** Chooses the clouds of an open sky whose horizon is at view y `horizon`. Consecutive `variantIndex` values give different kinds. */
export function composeCloudscape({sky, precipitation}: Pick<WeatherPhrase, 'sky' | 'precipitation'>, horizon: number, variantIndex: number, random: Random): Cloudscape {
  const {rows, highClouds} = pickVariant(variantIndex, PATTERNS[precipitation === 'none' || sky === 'fog' ? sky : 'overcast']);
  const bandHeight = Math.max(MIN_BAND_HEIGHT, getViewHeight(MAX_CLOUD_TOP) - horizon);
  return {clouds: rows.flatMap(row => listRowClouds(row, horizon, bandHeight, random)), highClouds};
}

/** Chooses the clouds behind the town under a glass, between two view heights. */
export function composeDistantClouds(
  {sky, precipitation}: Pick<WeatherPhrase, 'sky' | 'precipitation'>,
  {horizon, top}: {horizon: number; top: number},
  random: Random,
): Cloudscape {
  const rows = {clear: [MIDDLE_ROW], partlyCloudy: [TOWER_ROW, NEAR_ROW], overcast: [LOW_BANK_ROW], haze: [], fog: []}[sky];
  const isFair = precipitation === 'none' && sky !== 'overcast' && sky !== 'fog';
  return {clouds: rows.flatMap(row => listRowClouds(row, horizon, top - horizon, random)), highClouds: isFair ? 'cirrus' : null};
}
