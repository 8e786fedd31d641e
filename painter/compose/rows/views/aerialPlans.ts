import type {LandmarkBox} from '@veduta/painter/compose/rows/fitLandmark';
import {listSuitable} from '@veduta/painter/compose/rows/options';
import {hasSite} from '@veduta/painter/compose/rows/rowPlans';
import {standsInWater} from '@veduta/painter/compose/rows/stagedLandmark';
import type {Town} from '@veduta/painter/compose/town/town';
import {getSine, interpolate, interpolateTable, listPoints, type Point2, type Point3, type Range, smoothCurve, smoothStep} from '@veduta/painter/models/kit';

/** A river, a sea or a street that runs up the picture. Its edges are `[y, left, right]`, from the bottom. */
export interface Channel {
  kind: 'river' | 'sea' | 'street';
  edges: readonly Point3[];
  /** Where it widens to reach a landmark, in the same form. */
  coves?: readonly Point3[];
}

/** A map of the picture, with the leading landmark on the right. */
export interface AerialPlan {
  channels: readonly Channel[];
  /** For the landmarks on land, the leading one first. */
  boxes: readonly LandmarkBox[];
  /** For those in the first channel's water. */
  waterBoxes?: readonly LandmarkBox[];
}

/** Half of a cove's height, in view units. */
export const COVE_RADIUS = 16;
const PLAN_LEVELS = {front: -66, horizon: 68};
const SHORE_BAYS = {depth: 2.6, degreesPerUnit: 21};

const STAGGERED_BOXES: LandmarkBox[] = [
  {x: 22, y: 14, width: 58, height: 104},
  {x: -37, y: -38, width: 44, height: 54},
  {x: -42, y: 44, width: 38, height: 50},
];

const CENTERED_BOXES: LandmarkBox[] = [
  {x: 2, y: 14, width: 54, height: 100},
  {x: 38, y: -38, width: 42, height: 52},
  {x: 52, y: 56, width: 28, height: 48},
];

const AERIAL_PLANS = {
  river: {
    channels: [{kind: 'river', edges: listPoints([-72, 8, 58], [-42, 4, 44], [-16, -24, 8], [8, -44, -18], [28, -26, -7], [46, -4, 9], [60, -14, -6], [74, -26, -22])}],
    boxes: STAGGERED_BOXES,
  },
  riverBend: {
    channels: [{kind: 'river', edges: listPoints([-72, -44, 10], [-44, -30, 10], [-20, -52, -22], [6, -60, -38], [30, -44, -27], [48, -14, -1], [60, 12, 21], [74, 4, 8])}],
    boxes: CENTERED_BOXES,
  },
  /** The landmark stands at the head of a straight reach. */
  reach: {
    channels: [{kind: 'river', edges: listPoints([-72, -34, 24], [-36, -22, 14], [-6, -16, 8], [8, 14, 44], [26, 42, 60], [48, 24, 36], [74, 38, 42])}],
    boxes: [
      {x: -12, y: 14, width: 56, height: 92},
      {x: 40, y: -38, width: 40, height: 46},
      {x: -46, y: -28, width: 30, height: 42},
    ],
  },
  /** Wide enough for a landmark bridge to join its banks. */
  strait: {
    channels: [{kind: 'sea', edges: listPoints([-72, -52, 44], [-32, -40, 32], [-8, -46, 4], [16, -54, -14], [40, -40, -16], [58, -18, -4], [74, -16, -8])}],
    boxes: [
      {x: 26, y: 14, width: 54, height: 90},
      {x: -46, y: 54, width: 30, height: 44},
    ],
    waterBoxes: [
      {x: -4, y: -32, width: 92, height: 50},
      {x: -34, y: 22, width: 50, height: 32},
      {x: -22, y: 48, width: 32, height: 20},
    ],
  },
  coast: {
    channels: [{kind: 'sea', edges: listPoints([-72, -80, 14], [-38, -80, -6], [4, -80, -36], [32, -80, -32], [56, -80, -8], [74, -80, 16])}],
    boxes: CENTERED_BOXES,
  },
  lake: {
    channels: [{kind: 'sea', edges: listPoints([-72, -50, 80], [-52, -16, 80], [-32, -4, 80], [-16, 12, 80], [-7, 60, 80])}],
    boxes: STAGGERED_BOXES,
  },
  /** A road winds up to the landmark's door. */
  approach: {
    channels: [{kind: 'street', edges: listPoints([-72, -46, -18], [-48, -24, -2], [-26, 4, 21], [-4, -16, -4], [12, -8, 1], [24, -4, 4])}],
    boxes: [
      {x: 0, y: 14, width: 62, height: 94},
      {x: 45, y: -38, width: 38, height: 52},
      {x: -46, y: -14, width: 34, height: 48},
    ],
  },
  windingRoad: {
    channels: [{kind: 'street', edges: listPoints([-72, 14, 30], [-48, 30, 43], [-22, -8, 2], [4, -30, -23], [26, -10, -5], [50, -16, -13], [74, -4, -3])}],
    boxes: [{...STAGGERED_BOXES[0], x: 27, height: 92}, ...STAGGERED_BOXES.slice(1)],
  },
} satisfies Record<string, AerialPlan>;

export function listAerialPlans(town: Town): AerialPlan[] {
  const {river, riverBend, reach, strait, coast, lake, approach, windingRoad} = AERIAL_PLANS;
  const {terrain} = town;
  if (town.landmarks.some(standsInWater)) return [strait];
  // A road or a river would cross the runways.
  if (town.kind === 'airport') return [{channels: [], boxes: CENTERED_BOXES}];
  const hasShore = terrain.coast || terrain.lake;
  const isInland = !hasShore && !town.hasCanals && !hasSite(town, 'waterfront');
  const hasRiver = town.hasCanals || (!hasShore && (terrain.river || !isInland));
  return listSuitable<AerialPlan>([
    [coast, hasShore],
    [river, hasRiver],
    [lake, hasShore && !hasSite(town, 'waterfront')],
    [riverBend, hasRiver],
    [reach, hasRiver],
    [approach, isInland],
    [windingRoad, isInland],
  ]);
}

/** Mirrors a plan if `side` is -1, and fits its land between two view heights. */
export function placeAerialPlan({channels, boxes, waterBoxes = []}: AerialPlan, side: number, levels: Range): AerialPlan {
  const toViewY = (y: number): number => interpolate(...levels, (y - PLAN_LEVELS.front) / (PLAN_LEVELS.horizon - PLAN_LEVELS.front));
  const placeBox = (box: LandmarkBox): LandmarkBox => ({...box, x: side * box.x, y: toViewY(box.y)});
  const placeEdges = ([y, left, right]: Point3): Point3 => (side > 0 ? [toViewY(y), left, right] : [toViewY(y), -right, -left]);
  return {channels: channels.map(channel => ({...channel, edges: channel.edges.map(placeEdges)})), boxes: boxes.map(placeBox), waterBoxes: waterBoxes.map(placeBox)};
}

/** Returns a channel's left and right edges at `y`, or undefined beyond its end. */
export function findChannelExtent({kind, edges, coves = []}: Channel, y: number): Range | undefined {
  if (y > edges[edges.length - 1][0]) return undefined;
  const curve = smoothCurve(edges);
  const getEdge = (column: number): number =>
    interpolateTable(
      curve.map((edge): Point2 => [edge[0], edge[column]]),
      y,
    );
  let [left, right] = [getEdge(1), getEdge(2)];
  for (const [coveY, coveLeft, coveRight] of coves) {
    const weight = smoothStep(COVE_RADIUS, 0, Math.abs(y - coveY));
    left = interpolate(left, Math.min(left, coveLeft), weight);
    right = interpolate(right, Math.max(right, coveRight), weight);
  }
  const bayDepth = kind === 'sea' ? SHORE_BAYS.depth * getSine(y * SHORE_BAYS.degreesPerUnit) : 0;
  return [left + bayDepth, right + bayDepth];
}
