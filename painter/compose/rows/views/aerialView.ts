import type {Terrain} from '@veduta/domain/brief';
import {fitLandmark, type LandmarkBox} from '@veduta/painter/compose/rows/fitLandmark';
import {pickMirroredVariant} from '@veduta/painter/compose/rows/options';
import {createRow, type RowPlan} from '@veduta/painter/compose/rows/rowPlans';
import type {RowsBuilder} from '@veduta/painter/compose/rows/rowsBuilder';
import {ISLET_HEIGHT} from '@veduta/painter/compose/rows/shores';
import {getLandmarkExtent, isBehindOutline, MAX_LANDMARK_TOP, type StagedLandmark, standsInWater, standsOnLand} from '@veduta/painter/compose/rows/stagedLandmark';
import {type AerialPlan, type Channel, COVE_RADIUS, findChannelExtent, listAerialPlans, mirrorAerialPlan} from '@veduta/painter/compose/rows/views/aerialPlans';
import {addTerraces, type Terrace} from '@veduta/painter/compose/rows/views/aerialTerraces';
import type {PlanRowsView} from '@veduta/painter/compose/rows/views/rowsView';
import type {LandmarkInstance} from '@veduta/painter/compose/town/landmarkInstances';
import {FULL_TURN_DEGREES, getSine, interpolate, isBridge, type Point3, type Range, sampleRange, smoothStep} from '@veduta/painter/models/kit';
import {VIEW} from '@veduta/painter/models/scene/camera';
import type {ModelReference} from '@veduta/painter/models/scene/modelReference';

const ROW_COUNT = 13;
const HORIZON_LEVEL = 68;
const FRONT_LEVEL = -66;
/** Of the houses on the furthest and the nearest row. */
const HOUSE_SCALES: Range = [0.42, 1.55];
const HILL_HEIGHTS: Record<Terrain['relief'], number> = {flat: 1.6, hills: 5, mountains: 6.5};
/** The ground is level this close to a channel. */
const BANK_WIDTH = 22;
const LOW_CLOUD = {innerX: 34, height: 9, levels: [-52, -26, 0, 26, 50]};

/** Returns rows whose spacing shrinks with their scale, as in perspective. */
function createTerraces({town, random}: RowsBuilder, channels: readonly Channel[]): Terrace[] {
  const [farScale, nearScale] = HOUSE_SCALES;
  const offset = random.nextBetween(0, FULL_TURN_DEGREES);
  return sampleRange(ROW_COUNT, (fraction, index) => {
    const scale = farScale * (nearScale / farScale) ** fraction;
    const level = interpolate(HORIZON_LEVEL, FRONT_LEVEL, (scale - farScale) / (nearScale - farScale));
    const extents = channels.flatMap(channel => [findChannelExtent(channel, level)].filter(extent => extent !== undefined));
    function getHeight(x: number): number {
      const bankDistance = Math.min(...extents.map(([left, right]) => Math.max(left - x, x - right)));
      const hill = HILL_HEIGHTS[town.terrain.relief] * Math.sqrt(scale) * (1 + getSine((x * 3) / Math.sqrt(scale) + offset + index * 38));
      return level + hill * smoothStep(0, BANK_WIDTH, bankDistance);
    }
    return {...createRow(getHeight, scale, 1.6), level};
  });
}

function stageAerialLandmarks({town, random}: RowsBuilder, {boxes, waterBoxes = []}: AerialPlan, terraces: readonly Terrace[]): StagedLandmark[] {
  function stageOnTerrace(instance: LandmarkInstance, box: LandmarkBox): StagedLandmark {
    const rowIndex = terraces.findIndex(({level}) => level <= box.y + 3);
    const y = standsInWater(instance) ? terraces[rowIndex].level + (isBridge(instance.landmark) ? 1 : ISLET_HEIGHT) : terraces[rowIndex].getHeight(box.x);
    const size = town.isListed ? 1 : 0.72;
    return fitLandmark(instance, {x: box.x, y, width: box.width * size, height: Math.min(box.height * size, MAX_LANDMARK_TOP - y)}, rowIndex, random);
  }
  const backdrops = town.landmarks.filter(({landmark}) => landmark.site === 'backdrop');
  const width = VIEW.width / Math.max(1.2, backdrops.length);
  return [
    ...town.landmarks.filter(standsOnLand).map((instance, index) => stageOnTerrace(instance, boxes[index])),
    ...town.landmarks.filter(standsInWater).map((instance, index) => stageOnTerrace(instance, waterBoxes[index])),
    ...backdrops.map((instance, index) => {
      const x = backdrops.length > 1 ? VIEW.left + (index + 0.5) * width : -Math.sign(boxes[0].x || 1) * 20;
      return fitLandmark(instance, {x, y: HORIZON_LEVEL + 2, width, height: MAX_LANDMARK_TOP - HORIZON_LEVEL - 2}, -1, random);
    }),
  ];
}

/** Adds clouds that drift over the town at both sides, clear of the landmarks. */
function addLowClouds(builder: RowsBuilder, landmarks: readonly StagedLandmark[]): void {
  const {random} = builder;
  const z = builder.claimDepth(10);
  for (const side of [-1, 1]) {
    const extent: Range = side < 0 ? [VIEW.left, -LOW_CLOUD.innerX] : [LOW_CLOUD.innerX, -VIEW.left];
    const isClear = (y: number): boolean => landmarks.every(instance => y + LOW_CLOUD.height < instance.y || !isBehindOutline(instance, extent, y - 2));
    for (const y of random.shuffleItems(LOW_CLOUD.levels).filter(isClear).slice(0, 2)) {
      const cloud: ModelReference = {type: 'cutout', id: 'cloud', width: 34, height: LOW_CLOUD.height, color: 0xffffff, isMirrored: random.nextBoolean()};
      builder.addRockingMover(cloud, {x: side * 57, y, z, scale: interpolate(1.15, 0.75, (y - FRONT_LEVEL) / (HORIZON_LEVEL - FRONT_LEVEL))}, {drift: [6, 0.6]});
    }
  }
}

/** The whole town as many small rows that climb the picture to a high horizon. */
export const planAerialView: PlanRowsView = (builder, variantIndex) => {
  const {option, side} = pickMirroredVariant(listAerialPlans(builder.town), variantIndex);
  const aerialPlan = side > 0 ? option : mirrorAerialPlan(option);
  const terraces = createTerraces(builder, aerialPlan.channels);
  const landmarks = stageAerialLandmarks(builder, aerialPlan, terraces);
  const coves = landmarks.filter(({landmark}) => landmark.site === 'waterfront').map((instance): Point3 => [instance.y - COVE_RADIUS * 0.7, ...getLandmarkExtent(instance)]);
  const plan: RowPlan = {rows: terraces, promenadeLevel: FRONT_LEVEL, lead: {rowIndex: 0, x: landmarks[0].x}, distanceScale: 0.4};

  function addRows(): void {
    addTerraces(
      builder,
      terraces,
      aerialPlan.channels.map(channel => ({...channel, coves})),
      landmarks,
    );
    addLowClouds(builder, landmarks);
  }
  return {plan, landmarks, skyRise: 34, framing: 'open', addRows};
};
