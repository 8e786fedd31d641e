import {addBorderPlants} from '@veduta/painter/compose/rows/framing';
import {listSuitable, pickMirroredVariant} from '@veduta/painter/compose/rows/options';
import {getWallPaper} from '@veduta/painter/compose/rows/paperColors';
import {createRow, hasSite, type RowPlan} from '@veduta/painter/compose/rows/rowPlans';
import type {Crest, RowsBuilder} from '@veduta/painter/compose/rows/rowsBuilder';
import {MAX_LANDMARK_TOP, standsInWater} from '@veduta/painter/compose/rows/stagedLandmark';
import {stageLandmarks} from '@veduta/painter/compose/rows/stageLandmarks';
import {addTownRows} from '@veduta/painter/compose/rows/townRows';
import type {PlanRowsView} from '@veduta/painter/compose/rows/views/rowsView';
import {addCalmWater, addQuayWall, addWaves, listWaveLevels} from '@veduta/painter/compose/rows/water';
import {pickVariant} from '@veduta/painter/compose/variant';
import {interpolate, listPoints, smoothStep} from '@veduta/painter/models/kit';
import {SHEET_HALF_WIDTH} from '@veduta/painter/models/paper/dimensions';
import {VIEW} from '@veduta/painter/models/scene/camera';

/** Returns how far the shore's back row rises above its quay at `x`. */
type ShoreProfile = (x: number) => number;
type AddNearShore = (builder: RowsBuilder, side: number) => void;

const SHORE_PROFILES = {
  plain: () => 8,
  slope: x => interpolate(6, 36, smoothStep(-50, 70, x)),
  hill: x => interpolate(6, 28, smoothStep(75, 5, Math.abs(x - 12))),
  bay: x => interpolate(7, 34, smoothStep(15, 80, Math.abs(x))),
} satisfies Record<string, ShoreProfile>;

const HOUSE_SCALES = [0.62, 0.72, 0.85];
const QUAY_HEIGHT = 2;
const QUAY_LEVELS = [6, 14, 0];
/** Behind a bridge or an island. */
const FAR_QUAY_LEVEL = 16;

const addBalustrade: AddNearShore = (builder, side) => {
  const {town} = builder;
  const level = VIEW.bottom + 6;
  builder.addObject({type: 'cutout', id: 'balustrade', width: 2 * SHEET_HALF_WIDTH, height: 9, color: getWallPaper(town).color}, {x: 0, y: level, z: builder.claimDepth()});
  const z = builder.claimDepth(8);
  builder.addObject({type: 'prop', id: 'streetLamp'}, {x: side * 57, y: level, z, scale: 12});
  for (const [x, yaw] of listPoints([38, 0], [47, 180])) {
    builder.addRockingMover({type: 'prop', id: town.activity.pedestrian}, {x: -side * x, y: level - 1, z, yaw: side > 0 ? 180 - yaw : yaw, scale: 10}, {swing: 1.5});
  }
  addQuayWall(builder, level);
};

/** A wooded point of land that reaches in from one side. */
const addHeadland: AddNearShore = (builder, side) => {
  const {trees, streetTree} = builder.town.vegetation;
  [26, 13].forEach((height, index) => {
    const getHeight: Crest = x => VIEW.bottom - 3 + height * smoothStep(5 - 40 * index, 70, x * side);
    const x = side * (64 - index * 14);
    builder.addTree(index === 0 ? streetTree : builder.random.pickItem(trees), 13 - index * 5, {x, y: getHeight(x) - 1, z: builder.claimDepth(10)});
    builder.addSheet({...builder.getLandPaper(index * 2 + 1), getHeight, bottom: VIEW.bottom - 5});
  });
};

const addBreakwater: AddNearShore = (builder, side) => {
  builder.addObject({type: 'prop', id: 'lighthouse'}, {x: side * 52, y: VIEW.bottom + 11, z: builder.claimDepth(14), scale: 2.3});
  for (const [x, width, height] of listPoints([53, 62, 19], [68, 50, 15], [34, 40, 9])) {
    builder.addObject({type: 'cutout', id: 'peak', width, height, color: 0x7c8498}, {x: side * x, y: VIEW.bottom - 1, z: builder.claimDepth()});
  }
};

const addSwell: AddNearShore = builder => {
  listWaveLevels(VIEW.bottom + 13, VIEW.bottom).forEach((y, index) => addWaves(builder, y, {index, isMoving: true}));
};

function listNearShores({town, medium}: RowsBuilder): AddNearShore[] {
  return listSuitable<AddNearShore>([
    [addSwell, medium === 'paper'],
    [addHeadland, true],
    [addBalustrade, true],
    [addBreakwater, town.terrain.coast],
    [addBorderPlants, !town.terrain.coast],
    [() => undefined, true],
  ]);
}

function planShore({town}: RowsBuilder, variantIndex: number): RowPlan {
  const hasSlopes = town.terrain.relief !== 'flat' && !hasSite(town, 'backdrop');
  const {option: getRise, side} = pickMirroredVariant<ShoreProfile>(hasSlopes ? Object.values(SHORE_PROFILES) : [SHORE_PROFILES.plain], variantIndex);
  const level = town.landmarks.some(standsInWater) ? FAR_QUAY_LEVEL : pickVariant(variantIndex, QUAY_LEVELS);
  const rows = HOUSE_SCALES.map((scale, index) => createRow(x => level + getRise(x * side) * (1 - index / (HOUSE_SCALES.length - 1)), town.isListed ? scale : scale * 1.3, 1.2));
  return {
    rows,
    promenadeLevel: level,
    lead: {rowIndex: 1, x: side * 18},
    hasDenseBackground: true,
    landmarkFrame: {bottom: -12, top: MAX_LANDMARK_TOP - 6, sizeFactor: town.isListed ? 0.85 : 1.1},
  };
}

/** The town along a far shore, mirrored in calm water. */
export const planSkylineView: PlanRowsView = (builder, variantIndex) => {
  const plan = planShore(builder, variantIndex);
  const landmarks = stageLandmarks(builder.town, plan, variantIndex, builder.random);
  const {option: addNearShore, side} = pickMirroredVariant(listNearShores(builder), variantIndex);

  function addRows(): void {
    const waterline = plan.promenadeLevel - QUAY_HEIGHT;
    addTownRows(builder, plan, landmarks);
    builder.endTown();
    addQuayWall(builder, plan.promenadeLevel);
    builder.addMirror(waterline);
    addCalmWater(builder, {top: waterline, bottom: VIEW.bottom, landmarks});
    builder.endMirrors();
    addNearShore(builder, side);
  }
  return {plan, landmarks, skyRise: 16, framing: 'open', addRows};
};
