import {createBoxField, type Field, type Footprint, growFootprint, toPlanPoint} from '@veduta/painter/compose/geometry/fields';
import {getSightLimit, type LandmarkPlacement} from '@veduta/painter/compose/views/landmarks/placement';
import {getSpanLength} from '@veduta/painter/compose/views/landmarks/siteChannel';
import type {Shot} from '@veduta/painter/compose/views/shot';
import {SIDES} from '@veduta/painter/compose/views/variation';
import {interpolate, isBridge, isOffshore, smoothStep} from '@veduta/painter/models/kit';
import {GroundGrid} from '@veduta/painter/models/world/groundArea';
import type {HeightSampler} from '@veduta/painter/models/world/terrain';
import {type SlopeCover, TERRAIN_GRID_SIZE, type WorldTerrain} from '@veduta/painter/models/world/worldSchema';

/** The land around a landmark's footprint. */
const APRON_WIDTH = 3.5;
/** The land at each end of a landmark bridge. */
const ABUTMENT_LENGTH = 20;
/** The water around an islet. */
const MOAT_WIDTH = 13;
/** A landmark levels the ground out to this distance from its footprint. */
const TERRACE_WIDTH = 34;
/** The terrace of a near landmark is narrower, so that it leaves the foreground as it is. */
const MAX_TERRACE_WIDTH_PER_DISTANCE = 0.16;
/** Of the slope that leads up to a landmark's hill. */
const HILL_RUN_PER_RISE = 2.2;
/** The ground is level on the quay, and rises no faster than `MAX_SHORE_SLOPE` behind it. */
const QUAY_WIDTH = 12;
const MAX_SHORE_SLOPE = 0.55;
export const TERRAIN_DISTANCE = 1500;

function listAbutments({landmark, object, footprint}: LandmarkPlacement): Footprint[] {
  if (!isBridge(landmark)) return [];
  return SIDES.map(side => {
    const [x, z] = toPlanPoint(object, (side * (getSpanLength(landmark) * object.scale + ABUTMENT_LENGTH)) / 2, 0);
    return {x, z, width: ABUTMENT_LENGTH, depth: footprint.depth, yaw: object.yaw};
  });
}

/** Gives each landmark firm ground, and each island its water. */
export function fitWaterToLandmarks(water: Field, placements: readonly LandmarkPlacement[]): Field {
  const aprons = placements.filter(({landmark}) => !isBridge(landmark)).map(({landmark, footprint}) => ({landmark, field: createBoxField(growFootprint(footprint, APRON_WIDTH))}));
  const abutments = placements.flatMap(listAbutments).map(createBoxField);
  const lands = [...aprons.filter(({landmark}) => !isOffshore(landmark)).map(({field}) => field), ...abutments];
  const islets = aprons.filter(({landmark}) => landmark.site === 'island');
  return (x, z) => {
    const floodedDistance = islets.reduce((distance, {field}) => Math.min(distance, field(x, z) - MOAT_WIDTH), water(x, z));
    return lands.reduce((distance, field) => Math.max(distance, -field(x, z)), floodedDistance);
  };
}

export function limitShoreHeight(height: number, shoreDistance: number): number {
  return Math.min(height, Math.max(0, shoreDistance - QUAY_WIDTH) * MAX_SHORE_SLOPE);
}

/** Samples a plan's hills, leveled at shores and around landmarks. */
export function createTerrain({area, projection}: Shot, getElevation: HeightSampler, water: Field, placements: readonly LandmarkPlacement[], cover: SlopeCover): WorldTerrain {
  const farZ = Math.max(area.farZ, -TERRAIN_DISTANCE);
  const terrainArea = {...area, farZ, farHalfWidth: interpolate(area.nearHalfWidth, area.farHalfWidth, (farZ - area.nearZ) / (area.farZ - area.nearZ))};
  const terraces = placements
    .filter(({landmark}) => landmark.site !== 'backdrop')
    .map(({footprint, object, groundLevel}) => ({
      field: createBoxField(footprint),
      level: groundLevel,
      width: Math.min(TERRACE_WIDTH, -footprint.z * MAX_TERRACE_WIDTH_PER_DISTANCE) + HILL_RUN_PER_RISE * (groundLevel - object.y),
    }));

  function getHeight(x: number, z: number): number {
    const naturalHeight = getElevation(x, z) * smoothStep(farZ, farZ * 0.8, z);
    const height = terraces.reduce((sum, {field, level, width}) => interpolate(level, sum, smoothStep(APRON_WIDTH, width, field(x, z))), naturalHeight);
    return height > 0 ? Math.max(0, Math.min(limitShoreHeight(height, water(x, z)), getSightLimit(projection, placements, [x, z], 0))) : 0;
  }

  return {area: terrainArea, cover, heights: new GroundGrid(terrainArea, TERRAIN_GRID_SIZE).mapPoints((x, z) => Math.round(getHeight(x, z) * 10) / 10)};
}
