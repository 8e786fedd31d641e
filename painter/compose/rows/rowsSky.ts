import type {WeatherPhrase} from '@veduta/domain/weatherPhrase';
import {findMinBy} from '@veduta/painter/compose/geometry/ranking';
import {type Crest, type RowsBuilder, sampleCrest} from '@veduta/painter/compose/rows/rowsBuilder';
import {getLandmarkTop, type StagedLandmark} from '@veduta/painter/compose/rows/stagedLandmark';
import {composeSky} from '@veduta/painter/compose/sky/composeSky';
import type {Skyline} from '@veduta/painter/compose/sky/skyline';
import {clamp, interpolate, listPoints, type Range, sampleRange} from '@veduta/painter/models/kit';
import {SAFE_VIEW} from '@veduta/painter/models/scene/camera';
import type {Cloud, Sky} from '@veduta/painter/models/scene/layout';
import type {ModelReference} from '@veduta/painter/models/scene/modelReference';

const DECORATION_SCALES = [1.5, 1.1, 0.8];
const DISC_CLEARANCE = 17;
const MAX_DISC_LEVEL = 78;
const MIN_CLOUD_COUNTS: Partial<Record<WeatherPhrase['sky'], number>> = {partlyCloudy: 3, overcast: 5};
/** Where too few clouds fit beside the skyline, they may pass behind whatever rises above this view y. */
const MAX_SKYLINE = 56;
const SKY_SEARCH_COUNT = 30;

export function measureRowsSkyline(landmarks: readonly StagedLandmark[], getLandHeight: Crest): Skyline {
  const getTop: Crest = x => Math.max(getLandHeight(x), ...landmarks.map(instance => getLandmarkTop(instance, x)));
  return (x, halfWidth) => Math.max(...sampleCrest(getTop, [x - halfWidth, x + halfWidth], Math.ceil(halfWidth) + 1));
}

/** Slides a cloud aside, so that it covers at most the rim of the sun or moon. */
function clearDisc(cloud: Cloud, disc: Sky['disc']): Cloud {
  const clearance = cloud.width / 2 + DISC_CLEARANCE;
  const coversDisc = Math.abs(cloud.x - disc.x) < clearance && Math.abs(cloud.y + cloud.width * 0.12 - disc.y) < DISC_CLEARANCE + cloud.width * 0.12;
  return coversDisc ? {...cloud, x: disc.x + (cloud.x < disc.x ? -clearance : clearance)} : cloud;
}

/** Moves the sun or moon up, or else sideways, until it is clear of the skyline and inside the thumbnail. */
function findOpenSky(disc: Sky['disc'], getSkyline: Skyline): Sky['disc'] {
  const candidates = [disc.x, ...sampleRange(13, fraction => interpolate(-42, 42, fraction))].map(x => ({x, y: Math.max(disc.y, getSkyline(x, DISC_CLEARANCE) + DISC_CLEARANCE)}));
  const nearest = findMinBy(candidates, ({x, y}) => Math.hypot(x - disc.x, y - disc.y) + 10 * Math.max(0, y - MAX_DISC_LEVEL)) ?? disc;
  return {x: nearest.x, y: Math.min(nearest.y, MAX_DISC_LEVEL)};
}

/** The moon and the daytime sun stand clear. The sun rises or sets in a gap of the skyline. */
function chooseDisc({phrase, random}: RowsBuilder, highDisc: Sky['disc'], getSkyline: Skyline): Sky['disc'] {
  if (phrase.time === 'night' || phrase.time === 'day') return highDisc;
  const gaps = sampleRange(12, () => random.nextBetween(-42, 42));
  const x = findMinBy(gaps, gap => getSkyline(gap, 10)) ?? 0;
  return {x, y: getSkyline(x, 6) + (phrase.time === 'dawn' ? 5 : 11)};
}

/** Composes the sky of the `town` view, and raises it by `rise` view units. */
export function composeRowsSky(builder: RowsBuilder, getRaisedSkyline: Skyline, rise: number): Sky {
  const {phrase, random} = builder;
  const getSkyline: Skyline = (x, halfWidth) => getRaisedSkyline(x, halfWidth) - rise;
  // A diorama's sky has its disc on the left. Here it goes to the side with more room.
  const side = getSkyline(-36, 12) + random.nextBetween(-12, 12) < getSkyline(36, 12) ? 1 : -1;
  const composeSkyAbove = (maxLevel: number): Sky => composeSky(phrase, (x, halfWidth) => Math.min(maxLevel, getSkyline(x * side, halfWidth)), random);
  const openSky = composeSkyAbove(Infinity);
  const sky = openSky.clouds.length >= (MIN_CLOUD_COUNTS[phrase.sky] ?? 0) ? openSky : composeSkyAbove(MAX_SKYLINE);
  const disc = chooseDisc(builder, findOpenSky({x: sky.disc.x * side, y: sky.disc.y}, getSkyline), getSkyline);
  const clouds = sky.clouds.map(cloud => ({...cloud, x: cloud.x * side})).map(cloud => (phrase.sky === 'overcast' ? cloud : clearDisc(cloud, disc)));
  return {disc: {x: disc.x, y: Math.min(disc.y + rise, MAX_DISC_LEVEL + rise * 0.7)}, clouds: clouds.map(cloud => ({...cloud, y: cloud.y + rise}))};
}

const TOWERING_CLOUD_COUNTS: Partial<Record<WeatherPhrase['sky'], Range>> = {clear: [0, 1], partlyCloudy: [1, 2]};

/** Returns large clouds that rise from behind the horizon, starting on the side away from the sun or moon. */
export function listToweringClouds({phrase, random}: RowsBuilder, disc: Sky['disc'], horizonLevel: number): Cloud[] {
  const count = random.nextInteger(...(TOWERING_CLOUD_COUNTS[phrase.sky] ?? [0, 0]));
  const side = disc.x > 0 ? -1 : 1;
  const clouds = [
    {x: side * random.nextBetween(30, 50), y: horizonLevel - 8, width: random.nextBetween(85, 115)},
    {x: -side * random.nextBetween(45, 65), y: horizonLevel - 16, width: random.nextBetween(62, 75)},
  ];
  return clouds.slice(0, count).map(cloud => ({...cloud, seed: random.nextInteger(0, 9999)}));
}

/** Returns a few large clouds: banks that rise from behind the horizon at the sides, and others above them, clear of the sun or moon. */
export function listPaperClouds({phrase, random}: RowsBuilder, disc: Sky['disc'], horizonLevel: number, getSkyline: Skyline): Cloud[] {
  const isDry = phrase.precipitation === 'none';
  const side = disc.x > 0 ? -1 : 1;
  const farBank = {x: side * random.nextBetween(46, 60), y: horizonLevel - 2, width: random.nextBetween(70, 88)};
  const nearBank = {x: -side * random.nextBetween(56, 66), y: horizonLevel - 4, width: random.nextBetween(46, 56)};
  const highLevel = clamp(getSkyline(side * 48, 8) + 22, 68, 90);
  const high = {x: side * random.nextBetween(40, 50), y: highLevel + random.nextBetween(0, 6), width: random.nextBetween(46, 56)};
  const besideDisc = {x: disc.x - side * 16, y: disc.y > 60 ? disc.y - 19 : disc.y + 30, width: random.nextBetween(30, 38)};
  const opposite = {x: -side * random.nextBetween(46, 54), y: highLevel - random.nextBetween(8, 20), width: random.nextBetween(40, 50)};
  const cloudsBySky: Record<WeatherPhrase['sky'], Omit<Cloud, 'seed'>[]> = {
    clear: phrase.time === 'night' ? [] : [{...farBank, width: farBank.width * 0.75}],
    partlyCloudy: [farBank, nearBank, {...high, width: high.width * 0.8}, besideDisc],
    overcast: [farBank, nearBank],
    fog: [],
    haze: [],
  };
  return (isDry ? cloudsBySky[phrase.sky] : [high, opposite]).map(cloud => ({...cloud, seed: random.nextInteger(0, 9999)}));
}

/** Adds the sky's decorations, and birds. They keep clear of the skyline, the centres in `obstacles` and each other. */
export function addPaperFlyers(builder: RowsBuilder, obstacles: readonly Sky['disc'][], getSkyline: Skyline, z: number): void {
  const {town, random} = builder;
  const {activity, propDensity, terrain} = town;
  const taken = [...obstacles];

  function claimPosition(height: number): {x: number; y: number} | undefined {
    const candidates = sampleRange(SKY_SEARCH_COUNT, () => ({x: random.nextBetween(-50, 50), y: random.nextBetween(34, SAFE_VIEW.top - height)}));
    const position = candidates.find(({x, y}) => y > getSkyline(x, 9) + 3 && taken.every(other => Math.hypot(other.x - x, other.y - y - height / 2) > 30));
    if (position) taken.push(position);
    return position;
  }

  town.decorations.sky.forEach(({model, height}, index) => {
    const scale = DECORATION_SCALES[index % DECORATION_SCALES.length];
    const position = claimPosition(height * scale);
    if (position) builder.addRockingMover(model, {...position, z, scale}, {swing: 3, drift: [1.5, 1.8]});
  });

  if (!activity.isFlyingWeather) return;
  const flock = terrain.coast || random.nextBoolean(0.6 * propDensity) ? claimPosition(8) : undefined;
  if (!flock) return;
  for (const [x, y, width] of listPoints([-6, 1, 5.6], [1, 5.5, 6.6], [7, 0, 4.6])) {
    const bird: ModelReference = {type: 'cutout', id: 'bird', width, height: width * 0.24, color: 0xffffff};
    builder.addRockingMover(bird, {x: flock.x + x, y: flock.y + y, z}, {swing: 12, drift: [1.6, 1], cycleCount: 2});
  }
}
