import {addMarketStalls} from '@veduta/painter/models/houses/centrepieces/marketStalls';
import {createRelease1MarketHall} from '@veduta/painter/models/houses/centrepieces/release1/marketHall';
import {
  addArcadedStorey,
  addClockTower,
  addEntablature,
  addEntranceBay,
  addRangeRoof,
  addStorey,
  type CivicScheme,
  createCivicBuilding,
  ENTABLATURE_HEIGHT,
} from '@veduta/painter/models/houses/civic';
import type {Centrepiece} from '@veduta/painter/models/houses/houseKit';
import {addSkirtRoof, type CivicStyle, createMass} from '@veduta/painter/models/houses/parts';
import type {Builder} from '@veduta/painter/models/kit';
import {addUplights} from '@veduta/painter/models/parts';

/** An arcaded market with stalls, a gabled entrance and a clerestory, around a clock tower. */
export function createMarketHall(style: CivicStyle): Centrepiece {
  return {...createCivicBuilding(style, buildMarketHall), release1: createRelease1MarketHall(style)};
}

function buildMarketHall(builder: Builder, scheme: CivicScheme): void {
  const {random} = builder;
  const aisle = createMass(scheme, {width: random.nextBetween(18, 23), depth: random.nextBetween(9.5, 11), height: 4.4});
  const clerestory = createMass(scheme, {width: aisle.width - 4, depth: aisle.depth - 4, height: 8.8});
  const stallRow = createMass(aisle, {...aisle, width: aisle.width / 2 - 3.4});
  const hasFrontTower = random.nextBoolean();

  addArcadedStorey(builder, scheme, {plan: aisle.plan, height: aisle.height});
  addSkirtRoof(builder, {...clerestory, roof: scheme.roofline === 'terraced' ? scheme.accent : scheme.roof}, {y: aisle.height + 1.3, projection: 2.6});
  addStorey(builder, scheme, {plan: clerestory.plan, height: 2.2, spacing: 1.4, y: clerestory.height - ENTABLATURE_HEIGHT - 2.2});
  addEntablature(builder, scheme, {plan: clerestory.plan, y: clerestory.height - ENTABLATURE_HEIGHT});
  addRangeRoof(builder, clerestory);
  builder.mirrorX(() => builder.addAtPose({x: aisle.width / 4 + 1.9}, () => addMarketStalls(builder, stallRow)));
  if (!hasFrontTower) builder.addAtPose({z: aisle.depth / 2 - 1}, () => addEntranceBay(builder, scheme, {width: 6.6, depth: 5}));
  addClockTower(builder, scheme, {shaftTop: random.nextBetween(15.5, 19), z: hasFrontTower ? aisle.depth / 2 - 1.4 : -0.8});
  addUplights(builder, {plan: aisle.plan});
}
