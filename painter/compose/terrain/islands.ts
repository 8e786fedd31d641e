import {type Field, intersectRounded, uniteFields} from '@veduta/painter/compose/geometry/fields';
import {cacheField} from '@veduta/painter/compose/geometry/grid';
import type {Plan} from '@veduta/painter/compose/plans/plan';
import type {Placement} from '@veduta/painter/compose/sites/placement';
import {ISLAND_WATER_WIDTH} from '@veduta/painter/compose/sites/placementCost';
import {LAND} from '@veduta/painter/models/ground/dimensions';
import {clamp, type Range} from '@veduta/painter/models/kit';

/** Rounds the shore where an island's water meets the plan's. */
const SHORE_BLEND_RADIUS = 12;
const DRY_MARGIN = 1.5;
/** A narrower strip of land between an island's water and the edge would make that water look like a moat. */
const MIN_STRIP_WIDTH = 14;

/** Returns the range that a coordinate is clamped to, so that the water runs on to an edge that is near. */
function getOpenRange(center: number, size: number): Range {
  const reach = size / 2 + ISLAND_WATER_WIDTH + MIN_STRIP_WIDTH;
  return [center - reach < -LAND.size / 2 ? center : -Infinity, center + reach > LAND.size / 2 ? center : Infinity];
}

function createSoundField({footprint, getDistance}: Placement): Field {
  const [rangeX, rangeZ] = [getOpenRange(footprint.x, footprint.width), getOpenRange(footprint.z, footprint.depth)];
  return (x, z) => getDistance(clamp(x, ...rangeX), clamp(z, ...rangeZ)) - ISLAND_WATER_WIDTH;
}

/** Extends the plan's water around each island landmark. The topography then lays an islet under it. */
export function floodAroundIslands(plan: Plan, placements: readonly Placement[]): Plan {
  const islands = placements.filter(({subject}) => subject.landmark.site === 'island');
  if (islands.length === 0) return plan;
  const getSoundDistance = uniteFields(islands.map(createSoundField));
  const getOtherDistance = uniteFields(placements.filter(placement => !islands.includes(placement)).map(({getDistance}) => getDistance));
  const water = cacheField((x, z) => {
    const flooded = -intersectRounded(-plan.water(x, z), -getSoundDistance(x, z), SHORE_BLEND_RADIUS);
    return Math.min(plan.water(x, z), Math.max(flooded, DRY_MARGIN - getOtherDistance(x, z)));
  });
  return {...plan, water};
}
