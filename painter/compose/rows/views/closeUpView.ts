import {fillRow, FOOTING_DEPTH, getLowRiseKit} from '@veduta/painter/compose/rows/fillRow';
import {listSuitable, pickMirroredVariant} from '@veduta/painter/compose/rows/options';
import {createRow} from '@veduta/painter/compose/rows/rowPlans';
import type {RowsBuilder, RowsMedium} from '@veduta/painter/compose/rows/rowsBuilder';
import {addRunwayRows} from '@veduta/painter/compose/rows/runway';
import {areOverlapping, getLandmarkExtent, MAX_LANDMARK_TOP, type StagedLandmark, standsInWater} from '@veduta/painter/compose/rows/stagedLandmark';
import {addBoulevard, addGarden, addPlaza, addRooftops, addWalkers} from '@veduta/painter/compose/rows/views/forecourts';
import type {PlanRowsView} from '@veduta/painter/compose/rows/views/rowsView';
import {addBackgroundAndLandmark, planBackground, stageSoleLandmark} from '@veduta/painter/compose/rows/views/soleLandmark';
import {addCalmWater, addQuayWall, hasWater} from '@veduta/painter/compose/rows/water';
import type {Town} from '@veduta/painter/compose/town/town';
import {clamp, isBridge, type Range} from '@veduta/painter/models/kit';
import {SHEET_HALF_WIDTH} from '@veduta/painter/models/paper/dimensions';
import {VIEW} from '@veduta/painter/models/scene/camera';

interface Forecourt {
  /** The view y of the landmark's base. */
  level: number;
  /** What stands on both sides of the landmark. The default is small trees. */
  flanks?: 'largeTrees' | 'houses';
  /** The viewer looks down on the town behind. */
  isElevated?: boolean;
  addRows: (builder: RowsBuilder, level: number, instance: StagedLandmark) => void;
}

const FORECOURTS = {
  garden: {
    level: -32,
    flanks: 'largeTrees',
    addRows(builder, level, {x}) {
      addWalkers(builder, level, 3.4);
      addGarden(builder, level, x);
    },
  },
  square: {level: -29, flanks: 'houses', addRows: (builder, level, {x}) => addPlaza(builder, level, x, builder.town.activity.isPleasant ? 'parasol' : 'bench')},
  market: {level: -22, flanks: 'houses', isElevated: true, addRows: (builder, level, {x}) => addPlaza(builder, level, x, 'marketStall')},
  rooftops: {level: -26, isElevated: true, addRows: addRooftops},
  boulevard: {
    level: -33,
    addRows(builder, level) {
      addWalkers(builder, level, 3);
      builder.addMirror(level - 1);
      addBoulevard(builder, level, 4);
    },
  },
  quay: {
    level: -12,
    addRows(builder, level, instance) {
      addWalkers(builder, level, 2.8);
      addQuayWall(builder, level);
      builder.addMirror(level - 4);
      addCalmWater(builder, {top: level - 4, bottom: VIEW.bottom, landmarks: [instance]});
    },
  },
  runway: {level: -26, addRows: addRunwayRows},
  openWater: {level: -22, addRows: (builder, level) => addCalmWater(builder, {top: level - 9, bottom: VIEW.bottom, landmarks: []})},
} satisfies Record<string, Forecourt>;

const LANDMARK_WIDTH = 112;
const BRIDGE_WIDTH = 134;
/** A slender landmark stands up to this far off centre. */
const MAX_OFFSET = 22;
/** Pixels have no cast shadows, so a landmark needs a shaded side more often. */
const OBLIQUE_PROBABILITIES: Record<RowsMedium, number> = {paper: 0.3, pixels: 0.75};
/** A lower landmark would not rise above the town that an elevated viewer sees. */
const MIN_ELEVATED_HEIGHT = 100;
const FLANKING_HOUSE_SCALE = 3.2;
const FLANKING_TREE_RADIUS: Range = [6.5, 9.5];

function listForecourts(town: Town): Forecourt[] {
  const {garden, square, market, rooftops, boulevard, quay, openWater} = FORECOURTS;
  const [instance] = town.landmarks;
  if (town.kind === 'airport') return [FORECOURTS.runway];
  if (town.kind === 'park') return [garden];
  if (standsInWater(instance)) return [openWater];
  if (instance.landmark.site === 'waterfront') return [quay];
  return listSuitable<Forecourt>([
    [garden, true],
    [square, true],
    [quay, hasWater(town)],
    [rooftops, true],
    [boulevard, !town.transport.isCarFree],
    [market, !instance.landmark.isSacred],
  ]);
}

/** Adds trees from both sides of the picture up to the landmark. */
function addFlankingTrees(builder: RowsBuilder, level: number, [left, right]: Range, scale: number): void {
  const {town, random} = builder;
  const z = builder.claimDepth(10);
  for (let x = -SHEET_HALF_WIDTH + random.nextBetween(4, 10), index = 0; x < SHEET_HALF_WIDTH; x += (scale * random.nextBetween(12, 24)) / town.propDensity, index++) {
    const radius = scale * random.nextBetween(...FLANKING_TREE_RADIUS);
    if (x + radius * 0.7 < left || x - radius * 0.7 > right)
      builder.addTree(random.pickItem(town.vegetation.trees), radius, {x, y: level - FOOTING_DEPTH, z: z + (index % 2) * 6 - 3});
  }
}

function addFlankingHouses(builder: RowsBuilder, level: number, clearing: Range): void {
  fillRow(builder, {
    ...createRow(() => level, FLANKING_HOUSE_SCALE, 2),
    extent: [-SHEET_HALF_WIDTH - 10, SHEET_HALF_WIDTH + 30],
    kit: getLowRiseKit(builder.town),
    getCeiling: () => MAX_LANDMARK_TOP,
    canHoldHouse: extent => !areOverlapping(extent, clearing),
    canHoldTree: () => false,
    isPromenade: true,
  });
}

/** One large landmark between its town and a forecourt. */
export const planCloseUpView: PlanRowsView = (builder, variantIndex) => {
  const {town, random} = builder;
  const {option: forecourt, side} = pickMirroredVariant(listForecourts(town), variantIndex);
  const {level} = forecourt;
  const isInWater = standsInWater(town.landmarks[0]);
  const width = isBridge(town.landmarks[0].landmark) ? BRIDGE_WIDTH : LANDMARK_WIDTH;
  const backgroundLevel = level + (isInWater ? 22 : 9);

  const centered = stageSoleLandmark(builder, planBackground(town, backgroundLevel, side), {
    x: 0,
    y: level - FOOTING_DEPTH,
    width,
    height: MAX_LANDMARK_TOP - level,
    isOblique: random.nextBoolean(OBLIQUE_PROBABILITIES[builder.medium]),
  });
  const [left, right] = getLandmarkExtent(centered);
  const instance = {...centered, x: centered.x + side * random.pickItem([0, 1, 1]) * clamp((width - (right - left)) / 2, 0, MAX_OFFSET)};
  const isTall = centered.silhouette.top * centered.scaleY > MIN_ELEVATED_HEIGHT;
  const plan = planBackground(town, backgroundLevel, side, forecourt.isElevated && isTall);

  function addRows(): void {
    addBackgroundAndLandmark(builder, plan, instance);
    builder.endTown();
    const clearing: Range = instance.landmark.site === 'backdrop' ? [-30, 30] : getLandmarkExtent(instance);
    if (forecourt.flanks === 'houses') addFlankingHouses(builder, level, clearing);
    else if (!isInWater) addFlankingTrees(builder, level, clearing, forecourt.flanks === 'largeTrees' ? 1.8 : 1);
    forecourt.addRows(builder, level, instance);
  }
  return {plan, landmarks: [instance], skyRise: 12, framing: variantIndex % 3 === 0 ? 'open' : 'bough', addRows};
};
