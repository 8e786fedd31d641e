import {FOOTING_DEPTH} from '@veduta/painter/compose/rows/fillRow';
import {addBush} from '@veduta/painter/compose/rows/framing';
import {pickMirroredVariant} from '@veduta/painter/compose/rows/options';
import {hasSite} from '@veduta/painter/compose/rows/rowPlans';
import type {RowsBuilder} from '@veduta/painter/compose/rows/rowsBuilder';
import {getLandmarkExtent, MAX_LANDMARK_TOP, type StagedLandmark, standsInWater} from '@veduta/painter/compose/rows/stagedLandmark';
import type {PlanRowsView} from '@veduta/painter/compose/rows/views/rowsView';
import {addBackgroundAndLandmark, planBackground, stageSoleLandmark} from '@veduta/painter/compose/rows/views/soleLandmark';
import {FOCAL_LENGTH, getGroundPoint, type Street} from '@veduta/painter/compose/rows/views/street';
import {addStreetFloor, addStreetLife} from '@veduta/painter/compose/rows/views/streetFloor';
import {getStreetDressing, listStreetPlans} from '@veduta/painter/compose/rows/views/streetPlans';
import {addStreetWing, getStreetKit, getStreetOutline} from '@veduta/painter/compose/rows/views/streetWings';
import {addCalmWater, addQuayWall} from '@veduta/painter/compose/rows/water';
import {getHouseKit} from '@veduta/painter/models/houses/registry';
import {clamp, type Range} from '@veduta/painter/models/kit';
import {VIEW} from '@veduta/painter/models/scene/camera';

/** The scale and the lowest view y of the street's end. */
const STREET_END = {scale: 2.5, level: -29};
/** The scale at which the ground leaves the picture. */
const FRONT_SCALE = 10.5;
/** In scene units. */
const HALF_WIDTHS: Range = [8, 11.5];
const END_OFFSETS = [0, 7, 12];
const LANDMARK_WIDTHS = {land: 96, water: 124};
/** The furthest houses stand this far apart, as a fraction of the landmark's width. */
const OPENING_FRACTION = 0.66;
/** The landmark's terrace or the water before it, in view units. */
const BASE_HEIGHTS = {terrace: 6, water: 10};
/** Houses beyond this scale take on the color of the distance. */
const FULL_COLOR_SCALE = 3.2;
/** Of the terrace, in view units. */
const STEPS = {topHalfWidth: 8, bottomHalfWidth: 13};
/** A landmark's peak is what rises above this fraction of its height. It moves `PEAK_CENTERING` of the way to the street's axis. */
const PEAK_FRACTION = 0.75;
const PEAK_CENTERING = 0.65;
const FRAME_HEIGHT = 19;
const OBLIQUE_PROBABILITY = 0.5;
/** The street climbs by this fraction of what a low landmark is raised by. Its terrace or water takes the rest. */
const CLIMB_FRACTION = 0.35;

/** Returns the scales between houses of the kit's widths, from the street's end. */
function listScales({random}: RowsBuilder, widths: Range): number[] {
  const scales: number[] = [];
  for (let distance = FOCAL_LENGTH / STREET_END.scale; distance > FOCAL_LENGTH / FRONT_SCALE + widths[0] / 2; distance -= random.nextBetween(...widths)) {
    scales.push(FOCAL_LENGTH / distance);
  }
  return [...scales, FRONT_SCALE];
}

function findPeakX({x, scaleX, silhouette: {columns, left, top}}: StagedLandmark): number {
  const offsets = columns.flatMap((column, index) => (column.top > top * PEAK_FRACTION ? [left + index + 0.5] : []));
  return x + (scaleX * (offsets[0] + offsets[offsets.length - 1])) / 2;
}

/** Adds a planted bank between two view heights, with a flight of steps at `x`. */
function addTerrace(builder: RowsBuilder, x: number, [bottom, top]: Range): void {
  const z = builder.addSheet({...builder.getLandPaper(1), pattern: 'plain', getHeight: () => top, bottom: bottom - 3});
  const sections = [[top, x - STEPS.topHalfWidth, x + STEPS.topHalfWidth] as const, [bottom, x - STEPS.bottomHalfWidth, x + STEPS.bottomHalfWidth] as const];
  builder.addStrip({color: 0xe0a880, material: 'paving', pattern: 'steps', accent: 0xfff0d0, sections, patternScale: 2.2}, z);
  const bushZ = builder.claimDepth(4);
  for (const offset of [-1.4, -0.7, 0.7, 1.4]) addBush(builder, (top - bottom) * 0.6, {x: x + offset * 2 * STEPS.bottomHalfWidth, y: bottom, z: bushZ});
}

/** A tunnel book: facades that converge on the landmark at the street's end. */
export const planStreetView: PlanRowsView = (builder, variantIndex) => {
  const {town, random} = builder;
  const {option: streetPlan, side} = pickMirroredVariant(listStreetPlans(town), variantIndex);
  const dressing = getStreetDressing(town, streetPlan);
  const isInWater = standsInWater(town.landmarks[0]);
  const isOnQuay = hasSite(town, 'waterfront');
  const endX = isInWater ? 0 : side * random.pickItem(END_OFFSETS);
  const baseHeight = BASE_HEIGHTS[isInWater || isOnQuay ? 'water' : 'terrace'];
  const minY = STREET_END.level + (streetPlan.climb ?? 0) + baseHeight;

  const {instance: centered, level: y} = stageSoleLandmark(
    builder,
    {x: endX, y: minY, width: LANDMARK_WIDTHS[isInWater ? 'water' : 'land'], height: MAX_LANDMARK_TOP - minY, isOblique: random.nextBoolean(OBLIQUE_PROBABILITY)},
    0.6,
  );
  const instance = isInWater ? centered : {...centered, x: centered.x + PEAK_CENTERING * (endX - findPeakX(centered))};
  const plan = planBackground(town, y + (isInWater ? 5 : 1), side);
  const endLevel = minY - baseHeight + (y - minY) * CLIMB_FRACTION;
  const [left, right] = getLandmarkExtent(instance);
  const eyeHeight = (endLevel - VIEW.bottom + 1) / (FRONT_SCALE - STREET_END.scale);
  const street: Street = {
    plan: streetPlan,
    dressing,
    vanishingPoint: {x: endX, y: endLevel + eyeHeight * STREET_END.scale},
    eyeHeight,
    halfWidth: clamp(((right - left) * OPENING_FRACTION) / 2 / STREET_END.scale, HALF_WIDTHS[0] * (streetPlan.widthFactor ?? 1), HALF_WIDTHS[1]),
    scales: listScales(builder, getHouseKit(getStreetKit(town, dressing)).width),
    instance,
    openSide: streetPlan.hasOpenSide ? side : 0,
  };

  function addRows(): void {
    addBackgroundAndLandmark(builder, plan, instance);
    if (!isInWater) {
      if (isOnQuay) addQuayWall(builder, y + FOOTING_DEPTH);
      else addTerrace(builder, endX, [endLevel, y + FOOTING_DEPTH]);
      builder.addMirror(endLevel);
    }
    if (isOnQuay || isInWater) addCalmWater(builder, {top: y - (isOnQuay ? 3 : 9), bottom: endLevel - 2, landmarks: []});
    street.scales.slice(0, -1).forEach((scale, index) => {
      addStreetFloor(builder, street, index);
      addStreetWing(builder, street, index);
      if (index % 2 === 1) builder.addMirror(getGroundPoint(street, street.scales[index + 1], 0).y);
      if (scale < FULL_COLOR_SCALE) builder.endTown();
      addStreetLife(builder, street, index);
    });
  }
  return {plan, landmarks: [instance], skyRise: 18, getFrontOutline: x => getStreetOutline(street, x), frame: {height: FRAME_HEIGHT, side: -side}, addRows};
};
