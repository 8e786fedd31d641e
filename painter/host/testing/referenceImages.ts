import {join} from 'node:path';

import sharp from 'sharp';

import {getListedCity} from '@veduta/atlas/listedCities';
import type {Brief} from '@veduta/domain/brief';
import {type BriefChanges, createCityBrief} from '@veduta/painter/compose/testing/briefs';
import type {Painter} from '@veduta/painter/host/painter';
import {NEVER_ABORTED} from '@veduta/painter/host/testing/painters';

/** 720 pixels wide, where bevels and the patterns of brick, stone and tile are drawn. */
export const REFERENCE_SCALE = 0.5;
const STORED_WIDTH = 432;
const STORED_QUALITY = 85;

const RAINY_NIGHT = {phrase: {time: 'night', sky: 'overcast', precipitation: 'rain'}} as const;
const SNOWY_DAY = {localTime: '2027-01-20T13:50:00+01:00', phrase: {warmth: 'freezing', sky: 'overcast', precipitation: 'snow'}} as const;
const GOLDEN_HOUR = {phrase: {time: 'golden', sky: 'partlyCloudy'}} as const;

const SCENES: [cityId: string, changes: BriefChanges][] = [
  ['paris', {style: 'miniature', view: 'town'}],
  ['london', {style: 'miniature', view: 'street', ...RAINY_NIGHT}],
  ['chicago', {style: 'miniature', view: 'skyline', ...GOLDEN_HOUR}],
  ['rome', {style: 'miniature', view: 'closeUp'}],
  ['vienna', {style: 'miniature', view: 'globe', ...SNOWY_DAY}],
  ['paris', {style: 'miniature', view: 'aerial', quality: 'pro', ...GOLDEN_HOUR}],
  ['lisbon', {style: 'illustration', view: 'town', ...GOLDEN_HOUR}],
  ['paris', {style: 'illustration', view: 'street'}],
  ['amsterdam', {style: 'watercolor', view: 'town', ...SNOWY_DAY}],
  ['london', {style: 'watercolor', view: 'closeUp'}],
  ['tokyo', {style: 'pixel', view: 'town'}],
  ['newYork', {style: 'pixel', view: 'skyline', ...RAINY_NIGHT}],
  ['chicago', {style: 'pixel', view: 'aerial', quality: 'pro'}],
  ['sanFrancisco', {style: 'papercut', view: 'town'}],
  ['tokyo', {style: 'papercut', view: 'street', ...RAINY_NIGHT}],
];

export const REFERENCE_BRIEFS = SCENES.map(([cityId, changes]) => createCityBrief(getListedCity(cityId), changes));

export function getReferencePath({style, view}: Brief) {
  return join(import.meta.dirname, 'references', `${style}-${view}.webp`);
}

export async function paintReference(painter: Painter, brief: Brief) {
  const {files} = await painter.paintImage(brief, NEVER_ABORTED);
  return sharp(files.original).resize(STORED_WIDTH).webp({quality: STORED_QUALITY}).toBuffer();
}
