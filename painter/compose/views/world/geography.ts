import {type Field, getMagnitude} from '@veduta/painter/compose/geometry/fields';
import type {Polyline} from '@veduta/painter/compose/geometry/polylines';
import {sumBy} from '@veduta/painter/compose/geometry/ranking';
import type {Town} from '@veduta/painter/compose/town/town';
import {clamp, interpolate, isBridge, type Landmark, type Point2, type Point3, sampleNoise, smoothStep} from '@veduta/painter/models/kit';
import type {HeightSampler} from '@veduta/painter/models/world/terrain';
import type {WaterType} from '@veduta/painter/models/world/worldSchema';

/** A waterway's center line. Each point is `[x, z, halfWidth]`. */
export type Channel = readonly Point3[];

/** Two plateaus with sheer sides, and a river between them. */
export interface Gorge {
  /** The height of the plateaus. */
  level: number;
  /** How far the foot of a cliff juts out from its rim. */
  cliffReach: number;
  rims: readonly Polyline[];
  plateaus: readonly Polyline[];
  river: Channel;
  /** Negative on a plateau. */
  getRimDistance: Field;
}

/** The land and water of a plan. Unlike a diorama's fields, these hold at any distance. */
export interface Geography {
  channels: readonly Channel[];
  /** A lake or the sea. */
  openWater?: Field;
  /** Land that the water leaves under the camera. */
  nearBank?: Field;
  /** The height of the ground, before shores and landmarks level it. */
  getElevation?: HeightSampler;
  gorge?: Gorge;
  /** The town gives way to the country outside it. Without it, the town reaches the horizon. */
  townOutline?: Field;
  /** Land and water end outside it. */
  boundary?: Field;
}

/** Exceeds every distance in a view. */
const UNBOUNDED_DISTANCE = 1e5;
const MIN_POPULATION_WITHOUT_OUTLINE = 350_000;

export function hasOpenWater({terrain}: Town): boolean {
  return terrain.coast || terrain.lake;
}

export function hasLandmarkBridge({landmarks}: Town): boolean {
  return landmarks.some(({landmark}) => isBridge(landmark));
}

export function needsWater(landmark: Landmark): boolean {
  return isBridge(landmark) || landmark.site === 'waterfront' || landmark.site === 'island';
}

/** A landmark on the water implies a river, even where the terrain lists no water. */
export function hasRiver(town: Town): boolean {
  const isWaterImplied = town.landmarks.some(({landmark}) => needsWater(landmark));
  return town.terrain.river || town.hasCanals || (isWaterImplied && !hasOpenWater(town));
}

export function hasWater(town: Town): boolean {
  return hasOpenWater(town) || hasRiver(town);
}

export function hasSlopes({terrain}: Town): boolean {
  return terrain.relief !== 'flat';
}

export function getWaterType({terrain, hasCanals}: Town, {channels, openWater}: Geography): WaterType | null {
  if (!openWater && channels.length === 0) return null;
  if (!openWater && hasCanals) return 'canal';
  if (!openWater && terrain.river) return 'river';
  if (terrain.coast) return 'sea';
  return terrain.lake ? 'lake' : 'river';
}

export function getCenterLine(channel: Channel): Point2[] {
  return channel.map(([x, z]) => [x, z]);
}

export function createChannelField(channel: Channel): Field {
  const segments = channel.slice(1).map(([endX, endZ, endHalfWidth], index) => {
    const [startX, startZ, startHalfWidth] = channel[index];
    return {startX, startZ, startHalfWidth, endHalfWidth, runX: endX - startX, runZ: endZ - startZ};
  });
  return (x, z) => {
    let distance = UNBOUNDED_DISTANCE;
    for (const {startX, startZ, startHalfWidth, endHalfWidth, runX, runZ} of segments) {
      const fraction = clamp(((x - startX) * runX + (z - startZ) * runZ) / (runX * runX + runZ * runZ), 0, 1);
      distance = Math.min(distance, getMagnitude(x - startX - runX * fraction, z - startZ - runZ * fraction) - interpolate(startHalfWidth, endHalfWidth, fraction));
    }
    return distance;
  };
}

/** The distance to the nearest water, negative in it. */
export function createWaterField({channels, openWater, nearBank}: Geography): Field {
  const fields = [...channels.map(createChannelField), ...(openWater ? [openWater] : [])];
  const water: Field = (x, z) => fields.reduce((distance, field) => Math.min(distance, field(x, z)), UNBOUNDED_DISTANCE);
  return nearBank ? (x, z): number => Math.max(water(x, z), -nearBank(x, z)) : water;
}

/** A ragged disc whose area follows the population. A large city has none. */
export function createTownOutline(population: number, [centerX, centerZ]: Point2): Field | undefined {
  if (population >= MIN_POPULATION_WITHOUT_OUTLINE) return undefined;
  const radius = 62 + 0.45 * Math.sqrt(population);
  return (x, z) => getMagnitude((x - centerX) * 1.2, z - centerZ) - radius * (0.75 + 0.5 * sampleNoise(x / 70, z / 70));
}

/** A rounded hill that falls to 0 at its radii. */
export function createHill([centerX, centerZ]: Point2, [radiusX, radiusZ]: Point2, height: number): HeightSampler {
  return (x, z) => height * smoothStep(1, 0, getMagnitude((x - centerX) / radiusX, (z - centerZ) / radiusZ)) * (0.85 + 0.3 * sampleNoise(x / 60, z / 60));
}

export function sumHills(...hills: HeightSampler[]): HeightSampler {
  return (x, z) => sumBy(hills, getHeight => getHeight(x, z));
}
