import type {Terrain} from '@veduta/domain/brief';
import {findMinBy} from '@veduta/painter/compose/geometry/ranking';
import {fitLandmark, type LandmarkBox} from '@veduta/painter/compose/rows/fitLandmark';
import {measureFromFront} from '@veduta/painter/compose/rows/frontalLandmark';
import {pickMirroredVariant} from '@veduta/painter/compose/rows/options';
import {createRow, type RowPlan} from '@veduta/painter/compose/rows/rowPlans';
import type {RowsBuilder} from '@veduta/painter/compose/rows/rowsBuilder';
import {ISLET_HEIGHT} from '@veduta/painter/compose/rows/shores';
import {getLandmarkExtent, MAX_LANDMARK_TOP, type StagedLandmark, standsInWater, standsOnLand} from '@veduta/painter/compose/rows/stagedLandmark';
import {type AerialPlan, type Channel, COVE_RADIUS, findChannelExtent, listAerialPlans, placeAerialPlan} from '@veduta/painter/compose/rows/views/aerialPlans';
import {addTerraces, type Terrace} from '@veduta/painter/compose/rows/views/aerialTerraces';
import type {PlanRowsView} from '@veduta/painter/compose/rows/views/rowsView';
import type {LandmarkInstance} from '@veduta/painter/compose/town/landmarkInstances';
import type {Town} from '@veduta/painter/compose/town/town';
import {clamp, FULL_TURN_DEGREES, getSine, interpolate, isBridge, type Point3, type Range, sampleRange, smoothStep} from '@veduta/painter/models/kit';
import {VIEW} from '@veduta/painter/models/scene/camera';

/** On average, in view units. */
const ROW_SPACING = 10;
/** The horizon sinks for a low landmark, so that it still rises against the sky. */
const HORIZON = {levels: [10, 42], landmarkHeights: [44, 116]} as const;
/** Under a low horizon the leading landmark stands `min` below it, and at most at the view y `level`. */
const LEAD_DROP = {min: 10, level: 4};
const MAX_LANDMARK_X = 58;
const FRAME_HEIGHT = 28;
const FRONT_LEVEL = -66;
/** Of the houses on the furthest and the nearest row. */
const HOUSE_SCALES: Range = [0.55, 2.2];
const HILL_HEIGHTS: Record<Terrain['relief'], number> = {flat: 2.2, hills: 4.6, mountains: 5.6};
/** The ground is level this close to a channel. */
const BANK_WIDTH = 22;
/** Relative to the plan's boxes. A centerpiece has the storeys of a house, so it stays nearer to their size. */
const BOX_FACTORS = {listed: {lead: 1.35, other: 0.9}, centerpiece: {lead: 1.3, other: 0.7}};

function getBoxFactors({isListed}: Town): {lead: number; other: number} {
  return BOX_FACTORS[isListed ? 'listed' : 'centerpiece'];
}

/** Returns rows whose spacing shrinks with their scale, as in perspective. */
function createTerraces({town, random}: RowsBuilder, channels: readonly Channel[], horizonLevel: number): Terrace[] {
  const [farScale, nearScale] = HOUSE_SCALES;
  const offset = random.nextBetween(0, FULL_TURN_DEGREES);
  return sampleRange(Math.round((horizonLevel - FRONT_LEVEL) / ROW_SPACING), (fraction, index) => {
    const scale = farScale * (nearScale / farScale) ** fraction;
    const level = interpolate(horizonLevel, FRONT_LEVEL, (scale - farScale) / (nearScale - farScale));
    const extents = channels.flatMap(channel => [findChannelExtent(channel, level)].filter(extent => extent !== undefined));
    function getHeight(x: number): number {
      const bankDistance = Math.min(...extents.map(([left, right]) => Math.max(left - x, x - right)));
      const hill = HILL_HEIGHTS[town.terrain.relief] * Math.sqrt(scale) * (1 + getSine((x * 3) / Math.sqrt(scale) + offset + index * 75));
      return level + hill * smoothStep(0, BANK_WIDTH, bankDistance);
    }
    return {...createRow(getHeight, scale, 1.6), level};
  });
}

function stageAerialLandmarks({town, random}: RowsBuilder, {boxes, waterBoxes = []}: AerialPlan, terraces: readonly Terrace[]): StagedLandmark[] {
  function stageOnTerrace(instance: LandmarkInstance, box: LandmarkBox): StagedLandmark {
    const isLead = box === boxes[0];
    const size = getBoxFactors(town)[isLead ? 'lead' : 'other'];
    const width = box.width * size;
    const x = clamp(box.x, width / 2 - MAX_LANDMARK_X, MAX_LANDMARK_X - width / 2);
    const boxLevel = isLead ? Math.max(box.y, Math.min(terraces[0].level - LEAD_DROP.min, LEAD_DROP.level)) : box.y;
    const rowIndex = terraces.indexOf(findMinBy(terraces, ({level}) => Math.abs(level - boxLevel))!);
    const y = standsInWater(instance) ? terraces[rowIndex].level + (isBridge(instance.landmark) ? 1 : ISLET_HEIGHT) : terraces[rowIndex].getHeight(x);
    return fitLandmark(instance, {x, y, width, height: Math.min(box.height * size, MAX_LANDMARK_TOP - y)}, rowIndex, random);
  }
  const backdrops = town.landmarks.filter(({landmark}) => landmark.site === 'backdrop');
  const width = VIEW.width / Math.max(1.2, backdrops.length);
  return [
    ...town.landmarks.filter(standsOnLand).map((instance, index) => stageOnTerrace(instance, boxes[index])),
    ...town.landmarks.filter(standsInWater).map((instance, index) => stageOnTerrace(instance, waterBoxes[index])),
    ...backdrops.map((instance, index) => {
      const x = backdrops.length > 1 ? VIEW.left + (index + 0.5) * width : -Math.sign(boxes[0].x || 1) * 20;
      return fitLandmark(instance, {x, y: terraces[0].level + 2, width, height: MAX_LANDMARK_TOP - terraces[0].level - 2}, -1, random);
    }),
  ];
}

function chooseHorizonLevel(town: Town, {boxes: [box]}: AerialPlan): number {
  const lead = town.landmarks.find(standsOnLand);
  if (!lead) return interpolate(...HORIZON.levels, 0.5);
  const {left, right, top} = measureFromFront(lead, 0).silhouette;
  return interpolate(...HORIZON.levels, smoothStep(...HORIZON.landmarkHeights, (top * box.width * getBoxFactors(town).lead) / (right - left)));
}

/** The whole town as rows of hills that climb the picture, with the leading landmark above the horizon. */
export const planAerialView: PlanRowsView = (builder, variantIndex) => {
  const {option, side} = pickMirroredVariant(listAerialPlans(builder.town), variantIndex);
  const horizonLevel = chooseHorizonLevel(builder.town, option);
  const aerialPlan = placeAerialPlan(option, side, [FRONT_LEVEL, horizonLevel]);
  const terraces = createTerraces(builder, aerialPlan.channels, horizonLevel);
  const landmarks = stageAerialLandmarks(builder, aerialPlan, terraces);
  const coves = landmarks.filter(({landmark}) => landmark.site === 'waterfront').map((instance): Point3 => [instance.y - COVE_RADIUS * 0.7, ...getLandmarkExtent(instance)]);
  const plan: RowPlan = {rows: terraces, promenadeLevel: FRONT_LEVEL, lead: {rowIndex: 0, x: landmarks[0].x}, distanceScale: 0.45};

  function addRows(): void {
    addTerraces(
      builder,
      terraces,
      aerialPlan.channels.map(channel => ({...channel, coves})),
      landmarks,
    );
  }
  return {plan, landmarks, skyRise: horizonLevel * 0.6, frame: {height: FRAME_HEIGHT, side}, addRows};
};
