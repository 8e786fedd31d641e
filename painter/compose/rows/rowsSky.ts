import {SAFE_VIEW} from '@veduta/painter/compose/geometry/projection';
import {findCheapest} from '@veduta/painter/compose/geometry/ranking';
import {type Crest, type RowsDraft, sampleCrest} from '@veduta/painter/compose/rows/rowsDraft';
import {getSightTop, type StagedSight} from '@veduta/painter/compose/rows/stagedSight';
import {composeSky} from '@veduta/painter/compose/sky/composeSky';
import type {Skyline} from '@veduta/painter/compose/sky/skyline';
import {clamp, listPoints, sampleRange} from '@veduta/painter/models/kit';
import type {Sky} from '@veduta/painter/models/scene/layout';
import type {ModelReference} from '@veduta/painter/models/scene/modelReference';

const BALLOON_HEIGHT = 10;
const SKY_SEARCH_COUNT = 30;

export function measureRowsSkyline(sights: readonly StagedSight[], getLandHeight: Crest): Skyline {
  const getTop: Crest = x => Math.max(getLandHeight(x), ...sights.map(sight => getSightTop(sight, x)));
  return (x, halfWidth) => Math.max(...sampleCrest(getTop, [x - halfWidth, x + halfWidth], Math.ceil(halfWidth) + 1));
}

/** The moon stands clear, to show its phase. The sun rises or sets in a gap of the skyline, and by day may stand behind the leading sight. */
export function composeRowsSky({phrase, random}: RowsDraft, [lead]: readonly StagedSight[], getSkyline: Skyline): Sky {
  const side = getSkyline(-36, 12) + random.nextBetween(-12, 12) < getSkyline(36, 12) ? 1 : -1;
  const sky = composeSky(phrase, (x, halfWidth) => getSkyline(x * side, halfWidth), random);
  const clouds = sky.clouds.map(cloud => ({...cloud, x: cloud.x * side}));
  const highDisc = {x: sky.disc.x * side, y: sky.disc.y};
  if (phrase.time === 'night') return {clouds, disc: highDisc};
  if (phrase.time === 'day') return {clouds, disc: random.nextBoolean(0.35) ? {x: lead.x, y: clamp(getSkyline(lead.x + 16, 2) + 12, 36, 62)} : highDisc};
  const gaps = sampleRange(12, () => random.nextBetween(-48, 48));
  const x = findCheapest(gaps, gap => getSkyline(gap, 10)) ?? 0;
  return {clouds, disc: {x, y: getSkyline(x, 6) + (phrase.time === 'dawn' ? 5 : 11)}};
}

/** Adds balloons and birds. They keep clear of the skyline, the sun and each other. */
export function addPaperFlyers(draft: RowsDraft, {disc}: Sky, getSkyline: Skyline, z: number): void {
  const {town, random} = draft;
  const {activity, richness, terrain} = town;
  if (!activity.isFlyingWeather) return;
  const taken = [disc];

  function claimPosition(height: number): {x: number; y: number} | undefined {
    const candidates = sampleRange(SKY_SEARCH_COUNT, () => ({x: random.nextBetween(-50, 50), y: random.nextBetween(34, SAFE_VIEW.top - height)}));
    const position = candidates.find(({x, y}) => y > getSkyline(x, 9) + 3 && taken.every(other => Math.hypot(other.x - x, other.y - y - height / 2) > 24));
    if (position) taken.push(position);
    return position;
  }

  const hasSoleBalloon = activity.isBalloonWeather && random.nextBoolean(0.3 * richness ** 2);
  for (const scale of activity.event === 'balloons' ? [1.9, 1.3, 0.9] : [1.5].filter(() => hasSoleBalloon)) {
    const position = claimPosition(BALLOON_HEIGHT * scale);
    if (position) draft.addRockingMover({type: 'prop', id: 'balloon'}, {...position, z, scale}, {swing: 3, drift: [1.5, 1.8]});
  }

  const flock = terrain.coast || random.nextBoolean(0.6 * richness) ? claimPosition(8) : undefined;
  if (!flock) return;
  for (const [x, y, width] of listPoints([-6, 1, 5.6], [1, 5.5, 6.6], [7, 0, 4.6])) {
    const bird: ModelReference = {type: 'cutout', id: 'bird', width, height: width * 0.24, color: 0xffffff};
    draft.addRockingMover(bird, {x: flock.x + x, y: flock.y + y, z}, {swing: 12, drift: [1.6, 1], cycleCount: 2});
  }
}
