import {FOOTING_DEPTH} from '@veduta/painter/compose/rows/fillRow';
import {listSuitable, pickMirroredVariant} from '@veduta/painter/compose/rows/options';
import type {RowsBuilder} from '@veduta/painter/compose/rows/rowsBuilder';
import {addRunwayRows} from '@veduta/painter/compose/rows/runway';
import {getLandmarkExtent, MAX_LANDMARK_TOP, type StagedLandmark, standsInWater} from '@veduta/painter/compose/rows/stagedLandmark';
import {addWalkers} from '@veduta/painter/compose/rows/streetLife';
import {addForecourt, type Forecourt, FORECOURTS} from '@veduta/painter/compose/rows/views/forecourts';
import type {PlanRowsView} from '@veduta/painter/compose/rows/views/rowsView';
import {addBackgroundAndLandmark, planBackground, stageSoleLandmark} from '@veduta/painter/compose/rows/views/soleLandmark';
import {addCalmWater, addQuayWall, hasWater} from '@veduta/painter/compose/rows/water';
import type {Town} from '@veduta/painter/compose/town/town';
import {clamp, isBridge, type Range} from '@veduta/painter/models/kit';
import {SHEET_HALF_WIDTH} from '@veduta/painter/models/paper/dimensions';
import {VIEW} from '@veduta/painter/models/scene/camera';

/** Adds everything below `level`, which is the view y of the landmark's base. */
type AddApproach = (builder: RowsBuilder, level: number, instance: StagedLandmark) => void;

const MIN_LEVEL = -22;
const LANDMARK_WIDTH = 116;
const BRIDGE_WIDTH = 134;
/** A slender landmark stands up to this far off center. */
const MAX_OFFSET = 16;
const OBLIQUE_PROBABILITY = 0.75;
const FLANKING_TREE_RADIUS: Range = [6.5, 10];
const FRAME_HEIGHT = 44;

function createTieredApproach(forecourt: Forecourt): AddApproach {
  return (builder, level, instance) => {
    const [left, right] = getLandmarkExtent(instance);
    builder.addMirror(level);
    addForecourt(builder, forecourt, level, (left + right) / 2);
  };
}

function addQuay(builder: RowsBuilder, level: number, instance: StagedLandmark): void {
  addWalkers(builder, level, 3.6);
  addQuayWall(builder, level);
  builder.addMirror(level - 4);
  addCalmWater(builder, {top: level - 4, bottom: VIEW.bottom, landmarks: [instance]});
}

const addOpenWater: AddApproach = (builder, level) => addCalmWater(builder, {top: level - 9, bottom: VIEW.bottom, landmarks: []});

function listApproaches(town: Town): AddApproach[] {
  const [garden, fountain, square, rooftops, market] = [FORECOURTS.garden, FORECOURTS.fountain, FORECOURTS.square, FORECOURTS.rooftops, FORECOURTS.market].map(
    createTieredApproach,
  );
  const [instance] = town.landmarks;
  if (town.kind === 'airport') return [addRunwayRows];
  if (town.kind === 'park') return [garden];
  if (standsInWater(instance)) return [addOpenWater];
  if (instance.landmark.site === 'waterfront') return [addQuay];
  return listSuitable<AddApproach>([
    [garden, true],
    // Beside a centerpiece, whose storeys are those of a house, houses would look like toys.
    [square, town.isListed],
    [addQuay, hasWater(town) && instance.landmark.site !== 'hilltop'],
    [rooftops, town.isListed],
    [fountain, true],
    [market, !instance.landmark.isSacred],
  ]);
}

/** Adds trees from both sides of the picture up to the landmark. */
function addFlankingTrees(builder: RowsBuilder, level: number, [left, right]: Range): void {
  const {town, random} = builder;
  const z = builder.claimDepth(10);
  for (let x = -SHEET_HALF_WIDTH + random.nextBetween(4, 10), index = 0; x < SHEET_HALF_WIDTH; x += random.nextBetween(11, 20) / town.propDensity, index++) {
    const radius = random.nextBetween(...FLANKING_TREE_RADIUS);
    if (x + radius * 0.4 < left || x - radius * 0.4 > right)
      builder.addTree(random.pickItem(town.vegetation.trees), radius, {x, y: level - FOOTING_DEPTH, z: z + (index % 2) * 6 - 3});
  }
}

/** One large landmark between its town and a forecourt. */
export const planCloseUpView: PlanRowsView = (builder, variantIndex) => {
  const {town, random} = builder;
  const {option: addApproach, side} = pickMirroredVariant(listApproaches(town), variantIndex);
  const isInWater = standsInWater(town.landmarks[0]);
  const width = isBridge(town.landmarks[0].landmark) ? BRIDGE_WIDTH : LANDMARK_WIDTH;
  const box = {x: 0, y: MIN_LEVEL, width, height: MAX_LANDMARK_TOP - MIN_LEVEL, isOblique: random.nextBoolean(OBLIQUE_PROBABILITY)};
  const {instance: centered, level: baseLevel} = stageSoleLandmark(builder, box, 1);
  const level = baseLevel + FOOTING_DEPTH;
  const [left, right] = getLandmarkExtent(centered);
  const instance = {...centered, x: centered.x + side * random.pickItem([0, 1, 1]) * clamp((width - (right - left)) / 2, 0, MAX_OFFSET)};
  const plan = planBackground(town, level + (isInWater ? 12 : 4), side);

  function addRows(): void {
    addBackgroundAndLandmark(builder, plan, instance);
    if (!isInWater) addFlankingTrees(builder, level, instance.landmark.site === 'backdrop' ? [-30, 30] : getLandmarkExtent(instance));
    builder.endTown();
    addApproach(builder, level, instance);
  }
  return {plan, landmarks: [instance], skyRise: 14, frame: {height: FRAME_HEIGHT, side: -side}, addRows};
};
