import type {WeatherPhrase} from '@veduta/domain/weatherPhrase';
import {findMinBy} from '@veduta/painter/compose/geometry/ranking';
import {type Crest, type RowsBuilder, sampleCrest} from '@veduta/painter/compose/rows/rowsBuilder';
import {getLandmarkTop, type StagedLandmark} from '@veduta/painter/compose/rows/stagedLandmark';
import type {Skyline} from '@veduta/painter/compose/sky/skyline';
import {clamp, interpolate, listPoints, sampleRange} from '@veduta/painter/models/kit';
import {SAFE_VIEW} from '@veduta/painter/models/scene/camera';
import type {Cloud, Sky} from '@veduta/painter/models/scene/layout';
import type {ModelReference} from '@veduta/painter/models/scene/modelReference';

const DECORATION_SCALES = [1.5, 1.1, 0.8];
const DISC_CLEARANCE = 17;
const MAX_DISC_LEVEL = 78;
const SKY_SEARCH_COUNT = 30;

export function measureRowsSkyline(landmarks: readonly StagedLandmark[], getLandHeight: Crest): Skyline {
  const getTop: Crest = x => Math.max(getLandHeight(x), ...landmarks.map(instance => getLandmarkTop(instance, x)));
  return (x, halfWidth) => Math.max(...sampleCrest(getTop, [x - halfWidth, x + halfWidth], Math.ceil(halfWidth) + 1));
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

/** Positions the sun or moon as in the `town` view, and raises it by `rise` view units. */
export function placeDisc(builder: RowsBuilder, getRaisedSkyline: Skyline, rise: number): Sky['disc'] {
  const {random} = builder;
  const getSkyline: Skyline = (x, halfWidth) => getRaisedSkyline(x, halfWidth) - rise;
  const roomySide = getSkyline(-36, 12) + random.nextBetween(-12, 12) < getSkyline(36, 12) ? -1 : 1;
  const highDisc = findOpenSky({x: roomySide * random.nextBetween(26, 44), y: random.nextBetween(60, 74)}, getSkyline);
  const {x, y} = chooseDisc(builder, highDisc, getSkyline);
  return {x, y: Math.min(y + rise, MAX_DISC_LEVEL + rise * 0.7)};
}

/** Returns a few large clouds: banks that rise from behind the horizon at the sides, and others above them, clear of the sun or moon. */
export function listPaperClouds({phrase, random}: RowsBuilder, disc: Sky['disc'], horizonLevel: number, getSkyline: Skyline): Cloud[] {
  const isDry = phrase.precipitation === 'none';
  const isStorm = phrase.precipitation === 'thunderstorm';
  // The highest cloud keeps away from the sun or moon. In a thunderstorm it takes the open side instead, for its bolt.
  const side = (isStorm ? getSkyline(44, 12) > getSkyline(-44, 12) : disc.x > 0) ? -1 : 1;
  const farBank = {x: side * random.nextBetween(46, 60), y: horizonLevel + 1, width: random.nextBetween(70, 88)};
  const nearBank = {x: -side * random.nextBetween(56, 66), y: horizonLevel + 1, width: random.nextBetween(52, 62)};
  const highLevel = isStorm ? 90 : clamp(getSkyline(side * 48, 8) + 22, 68, 90);
  const high = {x: side * random.nextBetween(40, 50), y: highLevel + random.nextBetween(0, 6), width: random.nextBetween(46, 56)};
  const besideDisc = {x: disc.x - side * 16, y: disc.y > 60 ? disc.y - 19 : disc.y + 30, width: random.nextBetween(30, 38)};
  const opposite = {x: -side * random.nextBetween(46, 54), y: highLevel - random.nextBetween(8, 20), width: random.nextBetween(40, 50)};
  const cloudsBySky: Record<WeatherPhrase['sky'], Omit<Cloud, 'seed'>[]> = {
    clear: phrase.time === 'night' ? [] : [{...farBank, width: farBank.width * 0.85}],
    partlyCloudy: [farBank, nearBank, {...high, width: high.width * 0.8}, besideDisc],
    overcast: [farBank, high, opposite],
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
