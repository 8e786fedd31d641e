import {FOOTING_DEPTH} from '@veduta/painter/compose/rows/fillRow';
import {pickMirroredVariant} from '@veduta/painter/compose/rows/options';
import {createRow, hasSite, type RowPlan} from '@veduta/painter/compose/rows/rowPlans';
import type {RowsBuilder} from '@veduta/painter/compose/rows/rowsBuilder';
import {getLandmarkExtent, MAX_LANDMARK_TOP, type StagedLandmark, standsInWater, standsOnLand} from '@veduta/painter/compose/rows/stagedLandmark';
import {stageLandmarks} from '@veduta/painter/compose/rows/stageLandmarks';
import {addWalkers} from '@veduta/painter/compose/rows/streetLife';
import {addTownRows} from '@veduta/painter/compose/rows/townRows';
import {listNearShores} from '@veduta/painter/compose/rows/views/nearShores';
import type {PlanRowsView} from '@veduta/painter/compose/rows/views/rowsView';
import {addCalmWater, addQuayWall} from '@veduta/painter/compose/rows/water';
import {pickVariant} from '@veduta/painter/compose/variant';
import {interpolate, listPoints, smoothStep} from '@veduta/painter/models/kit';
import {VIEW} from '@veduta/painter/models/scene/camera';

/** Returns how far the shore's back row rises above its quay at `x`. */
type ShoreProfile = (x: number) => number;

const SHORE_PROFILES = {
  plain: () => 10,
  slope: x => interpolate(6, 36, smoothStep(-50, 70, x)),
  hill: x => interpolate(6, 28, smoothStep(75, 5, Math.abs(x - 12))),
  bay: x => interpolate(7, 34, smoothStep(15, 80, Math.abs(x))),
} satisfies Record<string, ShoreProfile>;

const HOUSE_SCALES = [0.9, 1.05];
const QUAY_HEIGHT = 2;
const QUAY_WALKER_SCALE = 2.1;
/** `[offset, radius]` of the trees at each end of a landmark, in view units. */
const QUAY_TREES = listPoints([-3, 3.5], [3.2, 2.9]);
/** The shore from the middle distance, from nearby and from far away. `zoom` scales its houses. */
const SHORE_SHOTS = [
  {level: -8, zoom: 1.5, landmarkSize: 1.15},
  {level: -16, zoom: 1.8, landmarkSize: 1.25},
  {level: 0, zoom: 1.3, landmarkSize: 1.05},
];
/** Behind a bridge or an island. */
const OFFSHORE_SHOT = {level: 10, zoom: 1.3, landmarkSize: 1.05};

function planShore({town}: RowsBuilder, variantIndex: number): RowPlan {
  const hasSlopes = town.terrain.relief !== 'flat' && !hasSite(town, 'backdrop');
  const {option: getRise, side} = pickMirroredVariant<ShoreProfile>(hasSlopes ? Object.values(SHORE_PROFILES) : [SHORE_PROFILES.plain], variantIndex);
  // The second term keeps the shots out of step with a list of three or six near shores.
  const {level, zoom, landmarkSize} = town.landmarks.some(standsInWater) ? OFFSHORE_SHOT : pickVariant(variantIndex + Math.floor(variantIndex / 6), SHORE_SHOTS);
  const rows = HOUSE_SCALES.map((scale, index) =>
    createRow(x => level + getRise(x * side) * (1 - index / (HOUSE_SCALES.length - 1)), scale * zoom * (town.isListed ? 1 : 1.1), 1.1),
  );
  return {
    rows,
    promenadeLevel: level,
    lead: {rowIndex: 1, x: side * 18},
    hasDenseBackground: true,
    landmarkFrame: {bottom: Math.min(-12, level), top: MAX_LANDMARK_TOP - 6, sizeFactor: landmarkSize * (town.isListed ? 1 : 1.1)},
  };
}

/** Adds small trees and walkers along the quay, which give the landmarks their scale. */
function addQuayTrees(builder: RowsBuilder, {promenadeLevel: y}: RowPlan, landmarks: readonly StagedLandmark[]): void {
  const {town, random} = builder;
  const z = builder.claimDepth(4);
  for (const edge of landmarks.filter(standsOnLand).flatMap(getLandmarkExtent)) {
    for (const [offset, radius] of QUAY_TREES) builder.addTree(random.pickItem(town.vegetation.trees), radius, {x: edge + offset, y: y - FOOTING_DEPTH, z: z + offset / 2});
  }
  addWalkers(builder, y, QUAY_WALKER_SCALE);
}

/** The town along a far shore, mirrored in calm water. */
export const planSkylineView: PlanRowsView = (builder, variantIndex) => {
  const plan = planShore(builder, variantIndex);
  const landmarks = stageLandmarks(builder.town, plan, variantIndex, builder.random);
  const {option: nearShore, side} = pickMirroredVariant(listNearShores(builder), variantIndex);

  function addRows(): void {
    const waterline = plan.promenadeLevel - QUAY_HEIGHT;
    addTownRows(builder, plan, landmarks);
    builder.endTown();
    addQuayTrees(builder, plan, landmarks);
    addQuayWall(builder, plan.promenadeLevel);
    builder.addMirror(waterline);
    addCalmWater(builder, {top: waterline, bottom: nearShore.waterBottom ?? VIEW.bottom, landmarks});
    builder.endMirrors();
    nearShore.addRows?.(builder, side);
  }
  return {plan, landmarks, skyRise: 16, frame: {height: nearShore.frameHeight, side}, addRows};
};
