import type {DestinationKind} from '@veduta/domain/place';
import type {Town} from '@veduta/painter/compose/town/town';
import {addBoatCourse, pickLowBoat, tryMoorBoat} from '@veduta/painter/compose/views/life/boats';
import {addBorder, tryAddFixture, tryAddProp} from '@veduta/painter/compose/views/life/props';
import {tryAddBridge} from '@veduta/painter/compose/views/scenery/bridges';
import {addRunwayStrip, tryAddOutdoorProp} from '@veduta/painter/compose/views/scenery/openLand';
import {addFountainCourt} from '@veduta/painter/compose/views/scenery/parks';
import {NEAR_END, STAIRS_RANGE, type Street, type StreetPlan} from '@veduta/painter/compose/views/street/street';
import {addPlanter} from '@veduta/painter/compose/views/street/streetLife';
import {getStreetscape} from '@veduta/painter/compose/views/street/streetscapes';
import {SIDES} from '@veduta/painter/compose/views/variation';
import {hasRiver, hasSlopes, hasWater, needsWater} from '@veduta/painter/compose/views/world/geography';
import {isArid, LIFTS, ROAD_PAINT} from '@veduta/painter/compose/views/world/surfaces';
import type {WorldBuilder} from '@veduta/painter/compose/views/world/worldBuilder';
import {createRectangle, movePolygon, type Point2, sampleRange} from '@veduta/painter/models/kit';

const STEP_DEPTH = 1.2;

function addCrosswalk(builder: WorldBuilder, street: Street): void {
  const {curb} = street.plan;
  if (getStreetscape(builder.town).hasCobbles) return;
  const distance = street.plan.eyeHeight * builder.random.nextBetween(3.3, 5.2);
  for (const offset of sampleRange(Math.round(curb * 2.2), fraction => (2 * fraction - 1) * (curb - 0.55))) {
    builder.addStrip(street.getLine(offset, distance, distance + 2.4), {surface: ROAD_PAINT, width: 0.45, lift: LIFTS.paint + 0.01});
  }
}

function addMarket(builder: WorldBuilder, street: Street): void {
  for (const side of SIDES) {
    for (const distance of street.listDistances(side === street.side ? 19 : 22, 5.2)) {
      tryAddProp(builder, 'marketStall', street.getPoint(distance, side * (street.plan.curb - 0.4)), {yaw: -side * 52, scale: 0.95});
    }
  }
}

function addSquare(builder: WorldBuilder, street: Street): void {
  addFountainCourt(builder, street.getPoint(33, -street.side * 2.2), 1);
  if (builder.town.activity.event === 'fair') tryAddProp(builder, 'carousel', street.getPoint(58, street.side * 9));
}

function addSteps(builder: WorldBuilder, street: Street): void {
  const {halfWidth, curb} = street.plan;
  const {trim, setts} = builder.surfaces;
  for (let distance = STAIRS_RANGE[0] - 5 * STEP_DEPTH; distance < STAIRS_RANGE[1]; distance += STEP_DEPTH) {
    const level = builder.getHeight(...street.getPoint(distance + STEP_DEPTH, 0));
    if (level === 0) continue;
    const top = level + 0.1;
    const getOutline = (overhang: number): Point2[] => movePolygon(createRectangle(2 * halfWidth + 6, STEP_DEPTH + overhang), ...street.getPoint(distance + STEP_DEPTH / 2, 0));
    builder.slabs.push({surface: trim, bottom: top - 0.07, top, polygons: [[getOutline(0.16)]]}, {surface: setts, bottom: top - 1, top: top - 0.07, polygons: [[getOutline(0)]]});
  }
  for (const side of SIDES) for (const distance of street.listDistances(20, 4.8)) addPlanter(builder, street.getPoint(distance, side * (curb - 0.6)));
}

function addCanalLife(builder: WorldBuilder, street: Street): void {
  const {random, town} = builder;
  tryAddBridge(builder, street.getPoint(Math.min(56, street.length - 12), 0), 0, 0);
  addBoatCourse(builder, street.getLine(street.side * 0.8, 4), pickLowBoat(builder), 0.72);
  const mooredBoat = town.transport.typicalBoats.includes('gondola') ? 'gondola' : 'fishingBoat';
  for (const [index, distance] of [22, 27, 35, 41].entries()) {
    tryMoorBoat(builder, street.getPoint(distance, SIDES[index % 2] * (street.plan.curb - 2.2)), random.nextBetween(84, 96), random.pickItem([mooredBoat, 'rowingBoat']), 0.72);
  }
}

function addParkFeatures(builder: WorldBuilder, street: Street): void {
  const {curb} = street.plan;
  tryAddFixture(builder, 'bandstand', street.getPoint(48, -street.side * 11), {radius: 3, height: 6});
  for (const side of SIDES) {
    for (const distance of street.listDistances(21 + side * 2, 14)) tryAddProp(builder, 'bench', street.getPoint(distance, side * (curb + 0.8)), {yaw: -side * 90, scale: 0.85});
    addBorder(builder, 'flowerBed', street.getLine(side * (curb + 2.2), NEAR_END, 60), 0.7);
  }
}

function hasTraffic({transport}: Town): boolean {
  return !transport.isCarFree;
}

/** Neighbors in the list differ the most. */
export const STREET_PLANS: readonly StreetPlan[] = [
  {id: 'avenue', isSuitable: hasTraffic, bed: 'road', curb: 3.2, halfWidth: 8.4, eyeHeight: 4.6, bend: 2.5, addFeatures: addCrosswalk},
  {id: 'square', bed: 'paving', curb: 8.5, halfWidth: 14, eyeHeight: 5.6, bend: 0, addFeatures: addSquare},
  {id: 'canal', isSuitable: hasRiver, bed: 'canal', curb: 6.6, halfWidth: 11, eyeHeight: 4.2, bend: 2, addFeatures: addCanalLife},
  {id: 'market', bed: 'paving', curb: 4.6, halfWidth: 8.8, eyeHeight: 4.8, bend: -1.5, addFeatures: addMarket},
  {id: 'promenade', isSuitable: hasWater, bed: 'paving', curb: 2.2, halfWidth: 6, eyeHeight: 5, bend: -3, openSide: 'water'},
  {
    id: 'stairs',
    isSuitable: town => hasSlopes(town) && town.character !== 'waterfront' && !needsWater(town.landmarks[0].landmark),
    bed: 'paving',
    curb: 4,
    halfWidth: 7.4,
    eyeHeight: 5,
    bend: 2,
    rise: 10,
    addFeatures: addSteps,
  },
  {id: 'crescent', isSuitable: hasTraffic, bed: 'road', curb: 2.8, halfWidth: 7, eyeHeight: 5.2, bend: 3.5, openSide: 'garden', addFeatures: addCrosswalk},
  {id: 'lane', bed: 'paving', curb: 2.8, halfWidth: 6, eyeHeight: 3.6, bend: 2.2},
  {
    id: 'park',
    isSuitable: town => !isArid(town) && town.character !== 'oldTown' && town.character !== 'nightlife',
    bed: 'path',
    curb: 2.2,
    halfWidth: 19,
    eyeHeight: 4.8,
    bend: 4,
    addFeatures: addParkFeatures,
  },
];

function addTrailside(builder: WorldBuilder, street: Street): void {
  for (const [index, distance] of street.listDistances(22, 6).entries()) {
    tryAddOutdoorProp(builder, street.getPoint(distance, SIDES[index % 2] * (street.plan.curb + builder.random.nextBetween(2.5, 6))), 1);
  }
}

function addAirfield(builder: WorldBuilder, street: Street): void {
  addRunwayStrip(builder, street.getPoint(street.length * 0.5, 0), {length: 100, yaw: street.side * 35, scale: 1});
}

const PLANS_BY_KIND: Partial<Record<DestinationKind, readonly StreetPlan[]>> = {
  park: [{id: 'trail', bed: 'path', curb: 1.4, halfWidth: 17, eyeHeight: 4.4, bend: 4, addFeatures: addTrailside}],
  airport: [{id: 'airfield', bed: 'path', curb: 2, halfWidth: 30, eyeHeight: 7, bend: 0, addFeatures: addAirfield}],
  island: STREET_PLANS.filter(({openSide}) => openSide === 'water'),
};

export function listStreetViewPlans({kind}: Town): readonly StreetPlan[] {
  return (kind && PLANS_BY_KIND[kind]) ?? STREET_PLANS;
}
