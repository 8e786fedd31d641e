import type {WeatherPhrase} from '@veduta/domain/weatherPhrase';
import {getMagnitude} from '@veduta/painter/compose/geometry/fields';
import {findMinBy} from '@veduta/painter/compose/geometry/ranking';
import type {Skyline} from '@veduta/painter/compose/sky/skyline';
import {interpolate, type Random, type Range, sampleRange} from '@veduta/painter/models/kit';
import {SAFE_VIEW, VIEW} from '@veduta/painter/models/scene/camera';
import {type Cloud, CLOUD_HEIGHT_PER_WIDTH, type Sky} from '@veduta/painter/models/scene/layout';

interface CloudCover {
  count: Range;
  width: Range;
  /** Clouds may overlap each other and the picture's sides. */
  isDense: boolean;
}

const CLOUD_COVERS: Record<WeatherPhrase['sky'], CloudCover> = {
  clear: {count: [1, 2], width: [15, 26], isDense: false},
  haze: {count: [0, 1], width: [18, 28], isDense: false},
  partlyCloudy: {count: [3, 5], width: [18, 42], isDense: false},
  overcast: {count: [5, 7], width: [26, 54], isDense: true},
  fog: {count: [0, 0], width: [0, 0], isDense: false},
};

const DISC_RADIUS = 10;
const ATTEMPTS_PER_CLOUD = 60;
const MAX_CLOUD_SEED = 9999;
/** From a flat streak to a heaped cumulus. */
const HEIGHTS_PER_WIDTH = [0.2, 0.48] as const;

/** The sun and moon stand on the side that the light comes from, and low at dawn and dusk. */
function placeDisc({time}: WeatherPhrase, getSkyline: Skyline, random: Random, isLitFromRight: boolean): Sky['disc'] {
  const preferredY = time === 'dawn' || time === 'golden' ? random.nextBetween(42, 52) : random.nextBetween(62, 76);
  const candidates = sampleRange(8, () => {
    const x = random.nextBetween(-46, -26) * (isLitFromRight ? -1 : 1);
    return {x, y: Math.max(preferredY, getSkyline(x, DISC_RADIUS * 0.7) + DISC_RADIUS * 0.7)};
  });
  return findMinBy(candidates, ({y}) => y) ?? candidates[0];
}

function areApart(first: Omit<Cloud, 'seed'>, second: Omit<Cloud, 'seed'>, minSeparation: number): boolean {
  return getMagnitude(first.x - second.x, (first.y - second.y) * 2.3) > (first.width + second.width) * minSeparation;
}

function shapeCloud(cloud: Omit<Cloud, 'seed'>, seed: number): Cloud {
  return {...cloud, height: cloud.width * interpolate(...HEIGHTS_PER_WIDTH, seed / MAX_CLOUD_SEED), seed};
}

/** Fits clouds and the sun or moon above a skyline. They stay below the top of the safe region, since the app writes above it. */
export function composeSky(phrase: WeatherPhrase, getSkyline: Skyline, random: Random, isLitFromRight = false): Sky {
  const isShowery = phrase.precipitation !== 'none' && (phrase.sky === 'clear' || phrase.sky === 'haze');
  const {count, width: widths, isDense} = CLOUD_COVERS[isShowery ? 'partlyCloudy' : phrase.sky];
  const disc = placeDisc(phrase, getSkyline, random, isLitFromRight);
  const discArea = {x: disc.x, y: disc.y - DISC_RADIUS / 2, width: DISC_RADIUS * 2.6};
  const cloudCount = random.nextInteger(...count);
  const clouds: Cloud[] = [];
  for (let attempt = 0; attempt < cloudCount * ATTEMPTS_PER_CLOUD && clouds.length < cloudCount; attempt++) {
    const width = attempt < ATTEMPTS_PER_CLOUD && clouds.length === 0 ? widths[1] * random.nextBetween(0.85, 1) : random.nextBetween(widths[0], widths[1] * 0.8);
    const reach = VIEW.width / 2 - width * (isDense ? 0.15 : 0.55);
    const cloud = {x: random.nextBetween(-reach, reach), y: random.nextBetween(38, SAFE_VIEW.top - width * CLOUD_HEIGHT_PER_WIDTH), width};
    const isClearOfDisc = isDense || phrase.time === 'day' || areApart(cloud, discArea, 0.56);
    const isClear = cloud.y > getSkyline(cloud.x, width * 0.45) + 4 && isClearOfDisc && clouds.every(other => areApart(cloud, other, isDense ? 0.38 : 0.58));
    if (isClear) clouds.push(shapeCloud(cloud, random.nextInteger(0, MAX_CLOUD_SEED)));
  }
  return {clouds: clouds.sort((first, second) => second.y - first.y), disc};
}
