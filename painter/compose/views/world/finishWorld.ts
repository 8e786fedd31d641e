import type {StagedScene} from '@veduta/painter/compose/composeDiorama';
import {EMPTY_FIELD, type Field} from '@veduta/painter/compose/geometry/fields';
import {describeSurroundings} from '@veduta/painter/compose/surroundings/extendToLandscape';
import {cullHiddenInstances} from '@veduta/painter/compose/views/world/culling';
import {getWaterType} from '@veduta/painter/compose/views/world/geography';
import {SampledField} from '@veduta/painter/compose/views/world/sampledField';
import {LIFTS} from '@veduta/painter/compose/views/world/surfaces';
import {createViewCrops} from '@veduta/painter/compose/views/world/viewCrops';
import type {Instance, WorldBuilder} from '@veduta/painter/compose/views/world/worldBuilder';
import {WATER_LEVEL} from '@veduta/painter/models/ground/dimensions';
import type {Ground, Slab} from '@veduta/painter/models/ground/groundSchema';
import type {Layout, Sky} from '@veduta/painter/models/scene/layout';
import type {Batch, DistantRange, Enclosure, Optics, World} from '@veduta/painter/models/world/worldSchema';

const LAND_BOTTOM = WATER_LEVEL - 1;
/** The water reaches this far under the land, so that no gap shows at the quay. */
const WATER_OVERLAP = 1.5;

export type StagedView = StagedScene & Pick<Layout, 'camera' | 'crops' | 'surroundings'> & {world: World};

interface Finish {
  planId: string;
  optics: Optics;
  sky: Sky;
  enclosure?: Enclosure;
}

function traceGround({grid, water, geography, surfaces, slabs, town}: WorldBuilder): Ground {
  const {boundary = (): number => -Infinity} = geography;
  const townOutline = town.isSettled ? geography.townOutline : EMPTY_FIELD;
  const traceRegion = (field: Field): Slab['polygons'] => new SampledField(grid, (x, z) => Math.max(field(x, z), boundary(x, z))).tracePolygons();
  const groundSlabs: Slab[] = [
    {surface: surfaces.paving, bottom: 0, top: LIFTS.paving, polygons: townOutline ? traceRegion((x, z) => Math.max(townOutline(x, z), -water.sample(x, z))) : []},
    {surface: townOutline ? surfaces.country : surfaces.paving, wall: surfaces.wall, bottom: LAND_BOTTOM, top: 0, polygons: traceRegion((x, z) => -water.sample(x, z))},
    {surface: surfaces.water, bottom: LAND_BOTTOM, top: WATER_LEVEL, polygons: traceRegion((x, z) => water.sample(x, z) - WATER_OVERLAP)},
  ];
  const allSlabs = [...slabs, ...groundSlabs].filter(({polygons}) => polygons.length > 0);
  return {plinthColor: town.palette.plinth, slabs: allSlabs, markings: [], shoreDistances: null, shore: null, relief: null};
}

function roundToTenth(value: number): number {
  return Math.round(value * 10) / 10;
}

function groupInstances(instances: readonly Instance[], firstSeed: number): Batch[] {
  const batches = new Map<string, Batch>();
  for (const {model, variant, point, y, yaw, scale} of instances) {
    const key = JSON.stringify([model, variant]);
    const batch = batches.get(key) ?? {model, seed: firstSeed + batches.size, poses: []};
    batch.poses.push([roundToTenth(point[0]), roundToTenth(y), roundToTenth(point[1]), Math.round(yaw), scale]);
    batches.set(key, batch);
  }
  return [...batches.values()];
}

/** Turns what a view has collected into the parts of a layout. */
export function finishWorld(builder: WorldBuilder, {planId, optics, sky, enclosure}: Finish, ranges: DistantRange[] = []): StagedView {
  const {brief, shot, town, geography, terrain, random, objects, movers} = builder;
  const world: World = {
    plan: planId,
    extent: -shot.area.farZ,
    optics,
    // An aerial is always Pro, and its distances are set for that.
    detailFactor: brief.view === 'aerial' ? 1 : town.profile.detailFactor,
    waterType: getWaterType(town, geography),
    terrain,
    ranges,
    strips: [...builder.stripSets.values()],
    batches: groupInstances(cullHiddenInstances(builder.instances, shot.projection), random.nextInteger(0, 99_999)),
    enclosure: enclosure ?? null,
  };
  const surroundings = brief.style === 'miniature' ? undefined : describeSurroundings(builder, world.batches);
  return {surroundings, camera: shot.camera, crops: createViewCrops(builder, enclosure), ground: traceGround(builder), objects, movers, sky, world};
}
