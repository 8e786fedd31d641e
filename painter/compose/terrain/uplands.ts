import {type Field, intersectRounded} from '@veduta/painter/compose/geometry/fields';
import {cacheField} from '@veduta/painter/compose/geometry/grid';
import {movePlan, type Plan, type PlanContext} from '@veduta/painter/compose/plans/plan';
import {createLandformField, type LandformType} from '@veduta/painter/compose/terrain/landforms';
import {createOpenStreetField} from '@veduta/painter/compose/terrain/openStreets';
import type {Biome} from '@veduta/painter/compose/town/climate';
import type {Random} from '@veduta/painter/models/kit';

export interface Landform {
  type: LandformType;
  getHeight: Field;
}

const MOUNTAINS_BY_BIOME: Partial<Record<Biome, LandformType>> = {rainforest: 'greenPeaks', savanna: 'greenPeaks', subtropical: 'greenPeaks', desert: 'mesas'};

const TERRACE_WIDTH = 13;

/** Terraces that rise towards the back, behind the plan's water and streets. */
function createBackTerraces(plan: Plan, random: Random): Field[] {
  const getStreetDistance = createOpenStreetField(plan);
  const [frontX, frontZ] = random.pickItem([
    [80, -10],
    [24, -2],
    [12, 12],
  ]);
  const phase = random.nextBetween(0, 6);
  return [0, 1, 2].map(index => (x, z) => {
    const slope = intersectRounded(x - frontX, z - frontZ + 1.5 * Math.sin(x / 16 + phase), 30) + index * TERRACE_WIDTH;
    return intersectRounded(slope, index * TERRACE_WIDTH + 4 - Math.min(getStreetDistance(x, z), plan.water(x, z)), 4);
  });
}

/** Adds the town's relief to a plan, as terraces or as a landform behind the town. */
export function addUplands(flatPlan: Plan, {town, random}: PlanContext): {plan: Plan; landform: Landform | null} {
  const {relief} = town.terrain;
  const sites = town.sights.map(sight => sight.landmark.site);
  const hasOwnRelief = flatPlan.terraces.length > 0 || sites.includes('backdrop') || (sites.includes('hilltop') && relief === 'hills');
  const isTerraced = relief === 'hills' && flatPlan.wall.length === 0 && flatPlan.crossings.length === 0 && random.nextBoolean(town.size === 'city' ? 0.75 : 0.35);
  const hasLandform = relief !== 'flat' && !hasOwnRelief && !isTerraced;
  // A town moves forward to make room for a landform. Three landmarks need all the land that there is.
  const movedPlan = hasLandform && !town.isListed ? movePlan(flatPlan, 2, flatPlan.waterType === 'none' ? 10 : 5) : flatPlan;
  const plan = {...movedPlan, water: cacheField(movedPlan.water)};
  if (!hasLandform) return {plan: isTerraced && !hasOwnRelief ? {...plan, terraces: createBackTerraces(plan, random)} : plan, landform: null};
  const type = relief === 'hills' ? 'hills' : (MOUNTAINS_BY_BIOME[town.biome] ?? 'alps');
  return {plan, landform: {type, getHeight: createLandformField(type, random)}};
}
