import {FOOTING_DEPTH} from '@veduta/painter/compose/rows/fillRow';
import {pickMirroredVariant} from '@veduta/painter/compose/rows/options';
import {hasSite} from '@veduta/painter/compose/rows/rowPlans';
import type {RowsBuilder, RowsMedium} from '@veduta/painter/compose/rows/rowsBuilder';
import {getLandmarkExtent, MAX_LANDMARK_TOP, standsInWater} from '@veduta/painter/compose/rows/stagedLandmark';
import type {PlanRowsView} from '@veduta/painter/compose/rows/views/rowsView';
import {addBackgroundAndLandmark, planBackground, stageSoleLandmark} from '@veduta/painter/compose/rows/views/soleLandmark';
import type {Street, Wing} from '@veduta/painter/compose/rows/views/street';
import {addCrossStreet} from '@veduta/painter/compose/rows/views/streetFloor';
import {addStreetForeground} from '@veduta/painter/compose/rows/views/streetForeground';
import {getStreetDressing, listStreetPlans, type StreetPlan} from '@veduta/painter/compose/rows/views/streetPlans';
import {addStreetWings, getStreetOutline} from '@veduta/painter/compose/rows/views/streetWings';
import {addCalmWater, addQuayWall} from '@veduta/painter/compose/rows/water';
import {listPoints, type Point3, type Range} from '@veduta/painter/models/kit';

/** `[scale, y, halfWidth]` of each wing, from the back. The last is where the street leaves the picture or meets a cross street. */
const WING_TABLES: Record<RowsMedium, readonly Point3[]> = {
  paper: listPoints([1.9, -31, 17], [2.7, -35, 24], [3.7, -41, 33], [5, -50, 44], [7.4, -69, 64]),
  pixels: listPoints([1.7, -15, 14], [3, -21, 20], [5.4, -31, 28], [6.2, -37, 33]),
};

/** How far the street's end lies to one side. A side view shifts further, to show whole facades on the other. */
const END_OFFSETS: Record<RowsMedium, readonly number[]> = {paper: [8, 18, 13], pixels: [20, 0, 14]};
const LANDMARK_WIDTHS: Record<RowsMedium, number> = {paper: 84, pixels: 62};
const BRIDGE_WIDTH = 104;
/** The furthest houses stand this far apart, as a fraction of the landmark's width. */
const MIN_OPENING_FRACTION = 0.78;
const LANDMARK_HEIGHTS: Record<'listed' | 'centerpiece', Range> = {listed: [100, 132], centerpiece: [84, 112]};
const WATER_HEIGHT = 12;
/** A tall floor of paper would read as a wall, so its streets climb less. */
const CLIMB_FACTORS: Record<RowsMedium, number> = {paper: 0.4, pixels: 0.8};

function createWings({medium}: RowsBuilder, plan: StreetPlan, endX: number, minHalfWidth: number): Wing[] {
  const table = WING_TABLES[medium];
  const widening = Math.max(0, minHalfWidth - table[0][2]);
  return table.map(([scale, y, halfWidth], index) => {
    const distance = 1 - index / (table.length - 1);
    const shift = medium === 'paper' ? distance ** 1.5 : 1;
    return {
      scale: scale * (plan.zoom ?? 1),
      y: y + (plan.climb ?? 0) * CLIMB_FACTORS[medium] * distance,
      x: endX * shift,
      halfWidth: halfWidth + widening * (medium === 'paper' ? distance : 0.8 + 0.2 * distance),
    };
  });
}

/** A tunnel book: wings of houses that grow towards the viewer, with the landmark at the end. In pixels it is a side view across a wider street. */
export const planStreetView: PlanRowsView = (builder, variantIndex) => {
  const {town, medium} = builder;
  const {option: streetPlan, side} = pickMirroredVariant(listStreetPlans(town), variantIndex);
  const isInWater = standsInWater(town.landmarks[0]);
  const endX = isInWater ? 0 : side * builder.random.pickItem(END_OFFSETS[medium]);
  const endLevel = WING_TABLES[medium][0][1] + (streetPlan.climb ?? 0) * CLIMB_FACTORS[medium];

  const isOnQuay = hasSite(town, 'waterfront');
  const y = endLevel + (isInWater || isOnQuay ? WATER_HEIGHT : 4);
  const plan = planBackground(town, y + (isInWater ? 5 : 1), side);
  const maxHeight = builder.random.nextBetween(...LANDMARK_HEIGHTS[town.isListed ? 'listed' : 'centerpiece']);
  const instance = stageSoleLandmark(builder, plan, {
    x: endX,
    y,
    width: isInWater ? BRIDGE_WIDTH : LANDMARK_WIDTHS[medium],
    height: Math.min(MAX_LANDMARK_TOP - y, maxHeight),
  });
  const [left, right] = getLandmarkExtent(instance);
  const wings = createWings(builder, streetPlan, endX, (Math.min(right - left, LANDMARK_WIDTHS[medium]) * MIN_OPENING_FRACTION) / 2);
  const street: Street = {plan: streetPlan, dressing: getStreetDressing(town, streetPlan), wings, instance, openSide: streetPlan.hasOpenSide ? side : 0};

  function addRows(): void {
    addBackgroundAndLandmark(builder, plan, instance);
    if (!isInWater) addQuayWall(builder, y + FOOTING_DEPTH);
    if (isOnQuay) addCalmWater(builder, {top: y - 3, bottom: endLevel, landmarks: [instance]});
    addStreetWings(builder, street);
    if (medium === 'pixels') addCrossStreet(builder, street);
    else addStreetForeground(builder, street);
  }
  return {plan, landmarks: [instance], skyRise: 18, getFrontOutline: x => getStreetOutline(street, x), framing: 'open', addRows};
};
