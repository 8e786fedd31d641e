import {intersectRounded, uniteFields} from '@veduta/painter/compose/geometry/fields';
import {cacheField} from '@veduta/painter/compose/geometry/grid';
import type {Plan} from '@veduta/painter/compose/plans/plan';
import type {Placement} from '@veduta/painter/compose/sites/placement';
import {ISLAND_WATER_WIDTH} from '@veduta/painter/compose/sites/placementCost';
import {getEdgeDistance} from '@veduta/painter/models/ground/dimensions';
import {smoothStep} from '@veduta/painter/models/kit';

/** Rounds the shore where an island's water meets the plan's. */
const SHORE_BLEND_RADIUS = 12;
const DRY_MARGIN = 1.5;

/** Extends the plan's water around each island landmark. The topography then lays an islet under it. */
export function floodAroundIslands(plan: Plan, placements: readonly Placement[]): Plan {
  const islands = placements.filter(({subject}) => subject.landmark.site === 'island');
  if (islands.length === 0) return plan;
  const getIslandDistance = uniteFields(islands.map(({getDistance}) => getDistance));
  const getOtherDistance = uniteFields(placements.filter(placement => !islands.includes(placement)).map(({getDistance}) => getDistance));
  const water = cacheField((x, z) => {
    // Where the plan's shore meets the land's edge the water widens, so that no sliver of land is cut off.
    const width =
      ISLAND_WATER_WIDTH * (1 + 2 * smoothStep(2 * ISLAND_WATER_WIDTH, 0, getEdgeDistance(x, z)) * smoothStep(3 * ISLAND_WATER_WIDTH, ISLAND_WATER_WIDTH, plan.water(x, z)));
    const flooded = -intersectRounded(-plan.water(x, z), width - getIslandDistance(x, z), SHORE_BLEND_RADIUS);
    return Math.min(plan.water(x, z), Math.max(flooded, DRY_MARGIN - getOtherDistance(x, z)));
  });
  return {...plan, water};
}
