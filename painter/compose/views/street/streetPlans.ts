import type {DestinationKind} from '@veduta/domain/place';
import type {Town} from '@veduta/painter/compose/town/town';
import {addBoatCourse, pickLowBoat, tryMoorBoat} from '@veduta/painter/compose/views/life/boats';
import {addFlowerBorder, type FurnishingKind, tryAddFurnishing} from '@veduta/painter/compose/views/life/furnishings';
import {tryAddProp} from '@veduta/painter/compose/views/life/props';
import {tryAddBridge} from '@veduta/painter/compose/views/scenery/bridges';
import {addRunwayStrip, tryAddOutdoorProp} from '@veduta/painter/compose/views/scenery/openLand';
import {addFountainCourt} from '@veduta/painter/compose/views/scenery/parks';
import {addSteps} from '@veduta/painter/compose/views/scenery/steps';
import {NEAR_END, STAIRS_RANGE, type Street, type StreetPlan} from '@veduta/painter/compose/views/street/street';
import {getStreetscape} from '@veduta/painter/compose/views/street/streetscapes';
import {SIDES} from '@veduta/painter/compose/views/variation';
import {hasLandmarkBridge, hasRiver, hasSlopes, hasWater, needsWater} from '@veduta/painter/compose/views/world/geography';
import {isArid, LIFTS, ROAD_PAINT} from '@veduta/painter/compose/views/world/surfaces';
import type {WorldBuilder} from '@veduta/painter/compose/views/world/worldBuilder';
import {sampleRange} from '@veduta/painter/models/kit';

const MARKET_ROWS: readonly (readonly FurnishingKind[])[] = [
  ['stall', 'cafe', 'stall', 'cart', 'stall'],
  ['cart', 'stall', 'cafe', 'stall'],
];

function addCrosswalk(builder: WorldBuilder, street: Street): void {
  const {curb} = street.plan;
  if (getStreetscape(builder.town).hasCobbles) return;
  const distance = builder.random.nextBetween(13, 19);
  for (const offset of sampleRange(Math.round(curb * 2.2), fraction => (2 * fraction - 1) * (curb - 0.55))) {
    builder.addStrip(street.getLine(offset, distance, distance + 2.4), {surface: ROAD_PAINT, width: 0.45, lift: LIFTS.paint + 0.01});
  }
}

function addMarket(builder: WorldBuilder, street: Street): void {
  for (const side of SIDES) {
    const kinds = side === street.side ? MARKET_ROWS[0] : MARKET_ROWS[1];
    kinds.forEach((kind, index) => tryAddFurnishing(builder, kind, street.getPoint(17.5 + side * street.side * 1.5 + index * 5.6, side * (street.plan.curb - 0.2))));
  }
}

function addSquare(builder: WorldBuilder, street: Street): void {
  const {side} = street;
  addFountainCourt(builder, street.getPoint(27, -side * 2), 1.1);
  tryAddFurnishing(builder, 'candelabra', street.getPoint(17, side * 5));
  tryAddFurnishing(builder, 'cart', street.getPoint(16.5, -side * 4.6));
  for (const distance of [20, 24.5]) tryAddFurnishing(builder, 'cafe', street.getPoint(distance, side * 6));
  tryAddFurnishing(builder, 'pigeons', street.getPoint(13.6, side * 0.5));
  if (builder.town.activity.event === 'fair') tryAddProp(builder, 'carousel', street.getPoint(50, side * 5));
}

function addStairs(builder: WorldBuilder, street: Street): void {
  const {halfWidth, curb} = street.plan;
  addSteps(builder, STAIRS_RANGE, 2 * halfWidth + 6, distance => street.getPoint(distance, 0));
  for (const side of SIDES) for (const distance of street.listDistances(17, 3.6)) tryAddFurnishing(builder, 'flowers', street.getPoint(distance, side * (curb - 0.4)));
}

function addCanalLife(builder: WorldBuilder, street: Street): void {
  const {random, town} = builder;
  if (!hasLandmarkBridge(town)) tryAddBridge(builder, street.getPoint(Math.min(44, street.length - 12), 0), 0, 0);
  addBoatCourse(builder, street.getLine(street.side * 0.8, 4), pickLowBoat(builder), 0.72);
  const mooredBoat = town.transport.typicalBoats.includes('gondola') ? 'gondola' : 'fishingBoat';
  for (const [index, distance] of [24, 29, 36].entries()) {
    tryMoorBoat(builder, street.getPoint(distance, SIDES[index % 2] * (street.plan.curb - 2.2)), random.nextBetween(84, 96), random.pickItem([mooredBoat, 'rowingBoat']), 0.72);
  }
}

function addParkFeatures(builder: WorldBuilder, street: Street): void {
  const {curb} = street.plan;
  for (const side of SIDES) {
    for (const distance of street.listDistances(22 + side * 2, 14)) tryAddFurnishing(builder, 'bench', street.getPoint(distance, side * (curb + 0.8)));
    addFlowerBorder(builder, street.getLine(side * (curb + 2), NEAR_END, 44));
  }
}

function hasTraffic({transport}: Town): boolean {
  return !transport.isCarFree;
}

/** Neighbors in the list differ the most. */
export const STREET_PLANS: readonly StreetPlan[] = [
  {id: 'avenue', isSuitable: hasTraffic, bed: 'road', curb: 3.2, halfWidth: 8, footerDistance: 12.2, bend: 2.5, addFeatures: addCrosswalk},
  {id: 'square', bed: 'paving', curb: 7, halfWidth: 10.5, footerDistance: 11.4, bend: 0, addFeatures: addSquare},
  {id: 'canal', isSuitable: hasRiver, bed: 'canal', curb: 5.6, halfWidth: 9.4, footerDistance: 10.6, bend: 2, addFeatures: addCanalLife},
  {id: 'market', bed: 'paving', curb: 4.2, halfWidth: 7.8, footerDistance: 11.4, bend: -1.5, addFeatures: addMarket},
  {id: 'promenade', isSuitable: hasWater, bed: 'paving', curb: 2.2, halfWidth: 6, footerDistance: 11.6, bend: -3, openSide: 'water'},
  {
    id: 'stairs',
    isSuitable: town => hasSlopes(town) && town.character !== 'waterfront' && !needsWater(town.landmarks[0].landmark),
    bed: 'paving',
    curb: 3.4,
    halfWidth: 6.6,
    footerDistance: 11.4,
    bend: 2,
    rise: 7,
    addFeatures: addStairs,
  },
  {id: 'crescent', isSuitable: hasTraffic, bed: 'road', curb: 2.8, halfWidth: 6.6, footerDistance: 12, bend: 3.5, openSide: 'garden', addFeatures: addCrosswalk},
  {id: 'lane', bed: 'paving', curb: 2.8, halfWidth: 6, footerDistance: 10.8, bend: 2.2},
  {
    id: 'park',
    isSuitable: town => !isArid(town) && town.character !== 'oldTown' && town.character !== 'nightlife',
    bed: 'path',
    curb: 2.2,
    halfWidth: 11,
    footerDistance: 11.4,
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
  park: [{id: 'trail', bed: 'path', curb: 1.4, halfWidth: 17, footerDistance: 12, bend: 4, addFeatures: addTrailside}],
  airport: [{id: 'airfield', bed: 'path', curb: 2, halfWidth: 30, footerDistance: 19, bend: 0, addFeatures: addAirfield}],
  island: STREET_PLANS.filter(({openSide}) => openSide === 'water'),
};

export function listStreetViewPlans({kind, landmarks: [{landmark}]}: Town): readonly StreetPlan[] {
  // Water that only crosses a street's end would not show from the ground.
  if (landmark.site === 'span' || landmark.site === 'island') return STREET_PLANS.filter(({bed, openSide}) => bed === 'canal' || openSide === 'water');
  // The houses along a canal would hide a gorge's cliffs.
  if (landmark.site === 'gorge') return STREET_PLANS.filter(({openSide}) => openSide === 'water');
  return (kind && PLANS_BY_KIND[kind]) ?? STREET_PLANS;
}
