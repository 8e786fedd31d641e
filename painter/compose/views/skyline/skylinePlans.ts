import type {Polyline} from '@veduta/painter/compose/geometry/polylines';
import {measureProp} from '@veduta/painter/compose/life/vehicles';
import {addForegroundBoat, listFleet, scatterBoats, tryMoorBoat} from '@veduta/painter/compose/views/life/boats';
import {addBorder, addProp, tryAddProp} from '@veduta/painter/compose/views/life/props';
import {addBridges} from '@veduta/painter/compose/views/scenery/bridges';
import {scatterTrees} from '@veduta/painter/compose/views/scenery/trees';
import {addPlanter} from '@veduta/painter/compose/views/street/streetLife';
import type {Side, ViewPlan} from '@veduta/painter/compose/views/variation';
import {hasLandmarkBridge, hasOpenWater, hasRiver, hasSlopes} from '@veduta/painter/compose/views/world/geography';
import {LIFTS} from '@veduta/painter/compose/views/world/surfaces';
import type {WorldBuilder} from '@veduta/painter/compose/views/world/worldBuilder';
import {WATER_LEVEL} from '@veduta/painter/models/ground/dimensions';
import {listPoints, type Point2} from '@veduta/painter/models/kit';

/** Plans give points as `[across, distance]`. At the far shore the distance is 1, and the frame's sides are at -1 and 1. */
export interface SkylinePlan extends ViewPlan {
  eyeHeight: number;
  /** A fraction of the picture's height. */
  horizon: number;
  /** From left to right, with the water before it. */
  shore: Polyline;
  /** A river that leads away from the camera. Every plan gets one for a landmark bridge. */
  inlet?: Polyline;
  /** The distance in scene units at which the land under the camera ends. */
  nearBankDistance?: number;
  /** Leaves room for water behind a near bank. */
  minShoreDistance?: number;
  /** The rise of the town behind the shore, per unit of distance. */
  slope?: number;
  /** Where the landmarks stand across the frame, the leading one first. */
  slots: readonly number[];
  addForeground: (builder: WorldBuilder, side: Side) => void;
}

/** It leads straight away from the camera, so that the bridge stands against the sky. */
export const BRIDGE_INLET = listPoints([0.2, 0.6], [0.34, 1], [0.48, 1.4]);
export const STRAIT_END = listPoints([0.75, 2.2], [1.3, 3.6], [5, 7]);
export const RIVER_BEND = listPoints([0.85, 2], [2.4, 2.5], [7, 2.8]);
const STRAIGHT_SHORE = listPoints([-6, 0.9], [-1, 0.98], [1, 1.02], [6, 1.1]);

function addMarina(builder: WorldBuilder, side: Side): void {
  const {town, random} = builder;
  const smallBoats = listFleet(builder).filter(id => measureProp(id).length < 8);
  for (const [tipX, distance] of listPoints([1, 52], [9, 78], [20, 108])) {
    for (const along of [12, 24]) addProp(builder, 'pier', [(tipX + along) * side, -distance], {y: WATER_LEVEL + 0.9, yaw: 90 + 90 * side});
    for (const along of [2, 6, 10, 14, 18])
      tryMoorBoat(builder, [(tipX + along) * side, -distance + random.pickItem([-4.6, 4.6])], random.nextBetween(55, 75), random.pickItem(smallBoats), 0.85);
    addProp(builder, town.activity.pedestrian, [(tipX + random.nextBetween(2, 9)) * side, -distance], {y: WATER_LEVEL + 0.95, yaw: random.nextBetween(0, 360), scale: 0.85});
  }
}

const TERRACE_DISTANCE = 23;

function addTerrace(builder: WorldBuilder, side: Side): void {
  const {surfaces, town} = builder;
  const getLine = (setback: number): Point2[] => listPoints([-12, setback - TERRACE_DISTANCE], [12, setback - TERRACE_DISTANCE]);
  builder.addStrip(getLine(5.4), {surface: surfaces.setts, width: 9, lift: LIFTS.paving});
  addBorder(builder, 'balustrade', getLine(0.4), 0.9);
  addProp(builder, 'streetLamp', [-4.9 * side, 1.1 - TERRACE_DISTANCE], {scale: 1.2});
  addPlanter(builder, [5.4 * side, 1.5 - TERRACE_DISTANCE]);
  tryAddProp(builder, town.activity.isPleasant ? 'parasol' : 'bench', [3.2 * side, 2.3 - TERRACE_DISTANCE], {yaw: 180, scale: 0.9});
  for (const [x, scale] of listPoints([-3.1, 0.92], [-2.3, 0.86])) addProp(builder, town.activity.pedestrian, [x * side, 1.2 - TERRACE_DISTANCE], {yaw: 90, scale});
}

function addNearBridge(builder: WorldBuilder, side: Side): void {
  addBridges(builder, 60);
  addForegroundBoat(builder, side);
}

export const SKYLINE_PLANS: readonly SkylinePlan[] = [
  {id: 'quay', eyeHeight: 7, horizon: 0.35, shore: STRAIGHT_SHORE, slots: [0.14, -0.56, 0.68], addForeground: addForegroundBoat},
  {id: 'terrace', eyeHeight: 5.8, horizon: 0.35, shore: STRAIGHT_SHORE, nearBankDistance: TERRACE_DISTANCE, slots: [-0.2, 0.46, -0.7], addForeground: addTerrace},
  {
    id: 'bay',
    eyeHeight: 20,
    horizon: 0.42,
    shore: listPoints([-0.5, 0], [-0.5, 0.36], [-0.52, 0.62], [-0.34, 0.88], [0.3, 1.02], [1.2, 1.06], [6, 1.1]),
    slots: [0.22, -0.3, 0.72],
    addForeground: (builder, side) => scatterBoats(builder, {x: 6 * side, z: -90, width: 30, depth: 50}, 3),
  },
  {id: 'marina', eyeHeight: 10, horizon: 0.39, shore: STRAIGHT_SHORE, slots: [-0.3, 0.3, 0.72], addForeground: addMarina},
  {
    id: 'riverMouth',
    isSuitable: hasRiver,
    eyeHeight: 13,
    horizon: 0.34,
    shore: listPoints([-6, 0.9], [-1, 0.92], [0.3, 0.84], [1, 0.66], [6, 0.5]),
    inlet: listPoints([0.2, 0.6], [0.26, 0.92], [0.4, 1.35], [0.2, 1.9], [-1.5, 2.5], [-6, 2.9]),
    slots: [-0.42, 0.74, 0.1],
    addForeground: addNearBridge,
  },
  {id: 'hillside', isSuitable: hasSlopes, eyeHeight: 6, horizon: 0.27, shore: STRAIGHT_SHORE, slope: 0.42, slots: [-0.12, 0.56, -0.66], addForeground: addForegroundBoat},
  {
    id: 'lookout',
    eyeHeight: 44,
    horizon: 0.5,
    shore: listPoints([-6, 0.7], [-1, 0.92], [1, 1.1], [6, 1.5]),
    nearBankDistance: 104,
    minShoreDistance: 255,
    slope: 0.06,
    slots: [0.2, -0.5, 0.72],
    addForeground: builder => scatterTrees(builder, {x: 0, z: -90, width: 70, depth: 16}, 8),
  },
  {
    id: 'headland',
    isSuitable: town => hasOpenWater(town) && !hasLandmarkBridge(town),
    eyeHeight: 15,
    horizon: 0.33,
    shore: listPoints([-6, 0.8], [-1, 0.9], [0.1, 0.96], [0.62, 1.06], [0.7, 1.4], [0.2, 2.4], [-6, 6]),
    slots: [-0.1, 0.42, -0.66],
    addForeground: (builder, side) => scatterBoats(builder, {x: 12 * side, z: -100, width: 36, depth: 70}, 4),
  },
];
