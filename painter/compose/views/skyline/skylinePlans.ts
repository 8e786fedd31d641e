import {offsetPolyline, type Polyline} from '@veduta/painter/compose/geometry/polylines';
import {addBelvedere} from '@veduta/painter/compose/views/life/belvedere';
import {addForegroundBoat, pickSmallBoat, scatterBoats, tryMoorBoat} from '@veduta/painter/compose/views/life/boats';
import {type Foreground, toForegroundLine} from '@veduta/painter/compose/views/life/foreground';
import {addFurnishings, addRaisedFurnishing} from '@veduta/painter/compose/views/life/furnishings';
import {addBorder, addProp} from '@veduta/painter/compose/views/life/props';
import {addBridges} from '@veduta/painter/compose/views/scenery/bridges';
import {getFramedHeight} from '@veduta/painter/compose/views/shot';
import type {ViewPlan} from '@veduta/painter/compose/views/variation';
import {hasLandmarkBridge, hasOpenWater, hasRiver, hasSlopes} from '@veduta/painter/compose/views/world/geography';
import {WATER_LEVEL} from '@veduta/painter/models/ground/dimensions';
import {listPoints, smoothCurve} from '@veduta/painter/models/kit';

/** Plans give points as `[across, distance]`. At the far shore the distance is 1, and the frame's sides are at -1 and 1. */
export interface SkylinePlan extends ViewPlan {
  eyeHeight: number;
  /** A fraction of the picture's height. */
  horizon: number;
  /** From left to right, with the water before it. */
  shore: Polyline;
  /** A river that leads away from the camera. Every plan gets one for a landmark bridge. */
  inlet?: Polyline;
  /** The edge of the land under the camera, in scene units. The camera then stands on it. */
  nearBank?: Polyline;
  /** Leaves room for water before a high camera. */
  minShoreDistance?: number;
  /** The rise of the town behind the shore, per unit of distance. */
  slope?: number;
  /** Where the landmarks stand across the frame, the leading one first. */
  slots: readonly number[];
  addForeground?: (foreground: Foreground) => void;
  /** Runs after the shores, so that its boats keep clear of any beach. */
  addBoats?: (foreground: Foreground) => void;
}

/** It leads straight away from the camera, so that the bridge stands against the sky. */
export const BRIDGE_INLET = listPoints([0.2, 0.6], [0.34, 1], [0.48, 1.4]);
export const STRAIT_END = listPoints([0.75, 2.2], [1.3, 3.6], [5, 7]);
export const RIVER_BEND = listPoints([0.85, 2], [2.4, 2.5], [7, 2.8]);
const STRAIGHT_SHORE = listPoints([-6, 0.9], [-1, 0.98], [1, 1.02], [6, 1.1]);

/** One jetty runs into the picture from its side, with a few boats along it. */
function addMarina({builder, side}: Foreground): void {
  const {random} = builder;
  const [, , z] = builder.shot.projection.findPlanePoint([0, getFramedHeight(builder.brief.style, 0.13)], WATER_LEVEL) ?? [0, 0, 0];
  const deck = WATER_LEVEL + 0.9;
  addProp(builder, 'pier', [13 * side, z + 1], {y: deck, yaw: 90 + 78 * side});
  addRaisedFurnishing(builder, 'couple', [3.4 * side, z - 1], deck + 0.05);
  for (const [across, setback] of listPoints([9, 7], [-8, 10]))
    tryMoorBoat(builder, [across * side, z - setback], 90 + side * random.nextBetween(40, 70), pickSmallBoat(builder), 0.9);
}

const TERRACE_EDGE = smoothCurve(listPoints([-300, -10], [-100, 8], [-30, 15], [-8, 19], [0, 22], [7, 27], [16, 30], [40, 32], [100, 34], [300, 40]));

function addTerrace(foreground: Foreground): void {
  const {builder, side} = foreground;
  addBorder(builder, 'balustrade', offsetPolyline(toForegroundLine(side, TERRACE_EDGE), 0.55 * side), 0.85);
  addFurnishings(
    foreground,
    [
      ['couple', -1.8, 18.6],
      ['lamp', -4.2, 18.8],
      ['candelabra', 4.9, 23.4],
      ['cafe', 3.6, 20.2],
      ['flowers', -4.4, 16.4],
      ['flowers', 4.7, 17],
      ['tree', 9.4, 26],
    ],
    [
      ['family', 0.9, 19.8],
      ['planter', 3.2, 16.4],
    ],
  );
}

function addRoadstead({builder, side, depth}: Foreground): void {
  addForegroundBoat(builder, side);
  scatterBoats(builder, {x: 8 * side, z: -depth * 0.6, width: depth / 4, depth: depth / 3}, 2);
}

function addSailingBoat({builder, side}: Foreground): void {
  addForegroundBoat(builder, side);
}

function addNearBridge({builder, side}: Foreground): void {
  addBridges(builder, 60);
  addForegroundBoat(builder, side);
}

export const SKYLINE_PLANS: readonly SkylinePlan[] = [
  {id: 'quay', eyeHeight: 6, horizon: 0.35, shore: STRAIGHT_SHORE, slots: [0.14, -0.56, 0.68], addForeground: addSailingBoat},
  {id: 'terrace', eyeHeight: 5, horizon: 0.33, shore: STRAIGHT_SHORE, nearBank: TERRACE_EDGE, slots: [-0.2, 0.46, -0.7], addForeground: addTerrace},
  {
    id: 'bay',
    eyeHeight: 15,
    horizon: 0.42,
    shore: listPoints([-0.5, 0], [-0.5, 0.36], [-0.52, 0.62], [-0.34, 0.88], [0.3, 1.02], [1.2, 1.06], [6, 1.1]),
    slots: [0.22, -0.3, 0.72],
    addBoats: addRoadstead,
  },
  {id: 'marina', eyeHeight: 6.5, horizon: 0.36, shore: STRAIGHT_SHORE, slots: [-0.3, 0.3, 0.72], addForeground: addMarina},
  {
    id: 'riverMouth',
    isSuitable: hasRiver,
    eyeHeight: 10,
    horizon: 0.34,
    shore: listPoints([-6, 0.9], [-1, 0.92], [0.3, 0.84], [1, 0.66], [6, 0.5]),
    inlet: listPoints([0.2, 0.6], [0.26, 0.92], [0.4, 1.35], [0.2, 1.9], [-1.5, 2.5], [-6, 2.9]),
    slots: [-0.42, 0.74, 0.1],
    addForeground: addNearBridge,
  },
  {id: 'hillside', isSuitable: hasSlopes, eyeHeight: 6, horizon: 0.27, shore: STRAIGHT_SHORE, slope: 0.42, slots: [-0.12, 0.56, -0.66], addForeground: addSailingBoat},
  {
    id: 'lookout',
    eyeHeight: 31,
    horizon: 0.46,
    shore: listPoints([-6, 0.7], [-1, 0.92], [1, 1.1], [6, 1.5]),
    minShoreDistance: 190,
    slope: 0.1,
    slots: [0.2, -0.5, 0.72],
    addForeground: addBelvedere,
  },
  {
    id: 'headland',
    isSuitable: town => hasOpenWater(town) && !hasLandmarkBridge(town),
    eyeHeight: 11,
    horizon: 0.33,
    shore: listPoints([-6, 0.8], [-1, 0.9], [0.1, 0.96], [0.62, 1.06], [0.7, 1.4], [0.2, 2.4], [-6, 6]),
    slots: [-0.1, 0.42, -0.66],
    addBoats: addRoadstead,
  },
];
