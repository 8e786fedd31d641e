import {pickSmallBoat, tryMoorBoat} from '@veduta/painter/compose/views/life/boats';
import {addFlowerBorder} from '@veduta/painter/compose/views/life/furnishings';
import {addBorder} from '@veduta/painter/compose/views/life/props';
import {addTraffic} from '@veduta/painter/compose/views/life/traffic';
import {addCenterDashes, addPathway} from '@veduta/painter/compose/views/scenery/roads';
import {NEAR_END, type Street} from '@veduta/painter/compose/views/street/street';
import {getStreetscape} from '@veduta/painter/compose/views/street/streetscapes';
import {type Side, SIDES} from '@veduta/painter/compose/views/variation';
import {listStations} from '@veduta/painter/compose/views/world/lines';
import {ASPHALT, LIFTS} from '@veduta/painter/compose/views/world/surfaces';
import type {WorldBuilder} from '@veduta/painter/compose/views/world/worldBuilder';
import type {Range} from '@veduta/painter/models/kit';

const GARDEN_WIDTH = 44;
/** Paths start this far behind the camera, so that whatever moves along them enters the frame at full size. */
const PATH_START = -12;

function addLawn(builder: WorldBuilder, street: Street, side: Side, [from, to]: Range): void {
  builder.addStrip(street.getLine((side * (from + to)) / 2, 0), {surface: builder.surfaces.lawn, width: to - from, lift: LIFTS.lawn});
}

function addRoadway(builder: WorldBuilder, street: Street): void {
  const {curb} = street.plan;
  const {hasCobbles} = getStreetscape(builder.town);
  const line = street.getLine(0, PATH_START);
  addPathway(builder, line, 2 * curb, hasCobbles ? builder.surfaces.setts : ASPHALT);
  if (!hasCobbles) addCenterDashes(builder, street.getLine(0, 22));
  for (const side of SIDES) builder.addLowWall(street.getLine(side * (curb + 0.1), 0), 0.28, 0.22);
  addTraffic(builder, line, curb / 2);
  if (builder.town.environment.snowDepth > 0) addSnowBanks(builder, street);
}

function addSnowBanks(builder: WorldBuilder, street: Street): void {
  const model = {type: 'structure', id: 'snowBank', width: 9, height: 0.45, depth: 1.3, color: 0} as const;
  for (const side of SIDES) {
    for (const {point, heading} of listStations(street.getLine(side * (street.plan.curb + 0.2), NEAR_END, 70), model.width * 0.7)) builder.addObject(model, point, {yaw: heading});
  }
}

/** Bands of darker stone give a pedestrian street the lines that lead to its landmark. */
function addPavingPattern(builder: WorldBuilder, street: Street): void {
  const {plaza, setts} = builder.surfaces;
  const {curb, rise} = street.plan;
  if (rise) return;
  const [field, band] = getStreetscape(builder.town).hasCobbles ? [setts, plaza] : [plaza, setts];
  builder.addStrip(street.getLine(0, 0), {surface: curb > 6 ? plaza : field, width: 2 * curb, lift: LIFTS.plaza});
  for (const side of SIDES) builder.addStrip(street.getLine(side * curb, 0), {surface: band, width: 0.5, lift: LIFTS.road});
  if (curb > 6) return;
  for (const distance of street.listDistances(NEAR_END, 4.5)) {
    builder.addStrip([street.getPoint(distance, -curb), street.getPoint(distance, curb)], {surface: band, width: 0.35, lift: LIFTS.inlay});
  }
}

function addOpenSide(builder: WorldBuilder, street: Street): void {
  const {side, quayOffset, plan} = street;
  const {random} = builder;
  if (plan.openSide === 'garden') {
    addLawn(builder, street, side, [Math.abs(quayOffset), GARDEN_WIDTH]);
    addFlowerBorder(builder, street.getLine(quayOffset + side * 0.6, NEAR_END, 46));
    return;
  }
  addBorder(builder, 'balustrade', street.getLine(quayOffset - side * 0.4), 0.85);
  for (const distance of street.listDistances(28, 13)) {
    const offset = quayOffset + side * random.nextBetween(4, distance * 0.24);
    tryMoorBoat(builder, street.getPoint(distance, offset), 90 + random.nextBetween(-40, 40), pickSmallBoat(builder), 0.85);
  }
}

function addFrontGardens(builder: WorldBuilder, street: Street): void {
  const {bed, curb, halfWidth, rise} = street.plan;
  const {gardenDepth} = getStreetscape(builder.town);
  const gardenEdge = Math.max(curb + 2.8, halfWidth - 2.5);
  for (const side of street.builtSides) {
    if (bed === 'path') {
      addLawn(builder, street, side, [curb, halfWidth + gardenDepth]);
    } else if (gardenDepth > 0 && !rise) {
      addLawn(builder, street, side, [gardenEdge, halfWidth + gardenDepth + 4]);
      addLawn(builder, street, side, [curb + 0.3, curb + 1.5]);
      addBorder(builder, 'hedge', street.getLine(side * (gardenEdge + 0.4)), 0.85);
    }
  }
}

/** Lays the ground of a street, from facade to facade. */
export function addStreetBed(builder: WorldBuilder, street: Street): void {
  const {bed, curb, openSide} = street.plan;
  if (bed === 'road') addRoadway(builder, street);
  if (bed === 'paving') addPavingPattern(builder, street);
  if (bed === 'path') builder.addStrip(street.getLine(0, 0), {surface: builder.surfaces.plaza, width: 2 * curb, lift: LIFTS.plaza});
  if (bed === 'canal') for (const side of SIDES) builder.addLowWall(street.getLine(side * (curb - 0.2), 0, street.length - curb), 0.5, 0.2);

  if (openSide) addOpenSide(builder, street);
  addFrontGardens(builder, street);
}
