import {type Field, intersectRounded} from '@veduta/painter/compose/geometry/fields';
import {cacheField} from '@veduta/painter/compose/geometry/grid';
import {isCrowded, movePlan, type Plan, type PlanContext} from '@veduta/painter/compose/plans/plan';
import {createLandformField, type LandformType} from '@veduta/painter/compose/terrain/landforms';
import {createOpenStreetField} from '@veduta/painter/compose/terrain/openStreets';
import type {Biome} from '@veduta/painter/compose/town/climate';
import type {Town} from '@veduta/painter/compose/town/town';
import {listPoints, type Point2, type Random, sampleRange} from '@veduta/painter/models/kit';

export interface Landform {
  type: LandformType;
  getHeight: Field;
}

const MOUNTAINS_BY_BIOME: Partial<Record<Biome, LandformType>> = {rainforest: 'greenPeaks', savanna: 'greenPeaks', subtropical: 'greenPeaks', desert: 'mesas'};

const TERRACE_WIDTH = 12.5;
/** The front corner of the lowest terrace. Under mountains it lies further forward, since they take the back of the land. */
const HILL_TERRACE_CORNERS = listPoints([80, -10], [24, -2], [12, 12]);
const MOUNTAIN_TERRACE_CORNERS = listPoints([80, 2], [30, 14], [10, 34]);
/** Several landmarks need more of the land, and must stand out against the sky. */
const CRAMPED_LANDFORM_SCALE = 0.76;

/** Terraces that rise towards the back, behind the plan's water and streets. */
function createBackTerraces(plan: Plan, [frontX, frontZ]: Point2, count: number, random: Random): Field[] {
  const getStreetDistance = createOpenStreetField(plan);
  const phase = random.nextBetween(0, 6);
  return sampleRange(count, (_fraction, index) => (x, z) => {
    const slope = intersectRounded(x - frontX, z - frontZ + 1.5 * Math.sin(x / 16 + phase), 30) + index * TERRACE_WIDTH;
    return intersectRounded(slope, index * TERRACE_WIDTH + 4 - Math.min(getStreetDistance(x, z), plan.water(x, z)), 4);
  });
}

function isTerraced(plan: Plan, {town, random}: PlanContext): boolean {
  if (plan.wall.length > 0 || !town.isSettled || town.kind === 'island') return false;
  if (town.terrain.relief === 'mountains') return !town.isListed && random.nextBoolean(0.5);
  // Houses can stand on terraces but not on hills, and three landmarks leave little other land.
  return isCrowded(town) || random.nextBoolean(town.size === 'city' ? 0.8 : 0.6);
}

/** Temperate mountains that are not alpine are wooded to the top. */
function chooseMountains({biome, isAlpine}: Town): LandformType {
  return MOUNTAINS_BY_BIOME[biome] ?? (biome === 'temperate' && !isAlpine ? 'greenPeaks' : 'alps');
}

function createUplandField(type: LandformType, plan: Plan, {town, random}: PlanContext): Field {
  const isCramped = isCrowded(town) || (town.landmarks.length > 1 && plan.waterType === 'open');
  const getHeight = createLandformField(type, isCramped ? CRAMPED_LANDFORM_SCALE : 1, random);
  // An island ends short of the land's back edge, so its heights are drawn towards the center.
  return town.kind === 'island' ? (x, z): number => ISLAND_LANDFORM_SCALE * getHeight(x / ISLAND_LANDFORM_SCALE, z / ISLAND_LANDFORM_SCALE) : getHeight;
}

/** Adds the town's relief to a plan: terraces, a landform behind the town, or both. */
export function addUplands(flatPlan: Plan, context: PlanContext): {plan: Plan; landform: Landform | null} {
  const {town, random} = context;
  const {relief} = town.terrain;
  const hasOwnRelief = flatPlan.terraces.length > 0 || town.landmarks.some(({landmark}) => landmark.site === 'backdrop' || landmark.site === 'hilltop');
  const hasBridgeAtBack = flatPlan.crossings.some(({center: [x, z]}) => x + z < -10);
  if (relief === 'flat' || hasOwnRelief || (hasBridgeAtBack && relief === 'hills')) return {plan: {...flatPlan, water: cacheField(flatPlan.water)}, landform: null};

  const hasTerraces = isTerraced(flatPlan, context);
  const hasLandform = relief === 'mountains' || !hasTerraces;
  // A town moves forward to make room for a landform. Three landmarks need all the land that there is.
  const movedPlan = hasLandform && !isCrowded(town) && town.kind !== 'island' ? movePlan(flatPlan, 1, flatPlan.waterType === 'none' ? 10 : 4) : flatPlan;
  const plan = {...movedPlan, water: cacheField(movedPlan.water)};
  const terraceCorner = random.pickItem(hasLandform ? MOUNTAIN_TERRACE_CORNERS : HILL_TERRACE_CORNERS);
  const type = relief === 'hills' ? 'hills' : chooseMountains(town);
  return {
    plan: {...plan, terraces: hasTerraces ? createBackTerraces(plan, terraceCorner, hasLandform || town.isListed ? 2 : 3, random) : []},
    landform: hasLandform ? {type, getHeight: createUplandField(type, plan, context)} : null,
  };
}
const ISLAND_LANDFORM_SCALE = 0.6;
