import {addMarketStalls} from '@veduta/painter/models/houses/centrepieces/marketStalls';
import type {Centrepiece} from '@veduta/painter/models/houses/houseKit';
import {addHall, addLoggia, addSkirtRoof, addTower, type CivicDesign, type CivicStyle, createCentrepiece, createMass, getRoofRise} from '@veduta/painter/models/houses/parts';
import type {Builder} from '@veduta/painter/models/kit';
import {addUplights} from '@veduta/painter/models/parts';

const ARCADE_HEIGHT = 4.8;

/** An arcaded market with stalls along its front, under a clerestory or a meeting room, and a clock turret. */
export function createRelease1MarketHall(style: CivicStyle): Centrepiece {
  return createCentrepiece(style, buildMarketHall);
}

function buildMarketHall(builder: Builder, design: CivicDesign): void {
  const {random} = builder;
  const arcade = createMass(design, {width: random.nextBetween(17, 23), depth: random.nextBetween(11, 13), height: ARCADE_HEIGHT});
  const aisleWidth = random.pickItem([0, 2.4]);
  const upper = createMass(design, {width: arcade.width - aisleWidth * 2, depth: arcade.depth - aisleWidth * 2, height: 4.2});
  const upperBottom = ARCADE_HEIGHT + (aisleWidth > 0 ? 1 : 0);

  addLoggia(builder, arcade);
  addMarketStalls(builder, arcade);
  if (aisleWidth > 0) addSkirtRoof(builder, upper, {y: ARCADE_HEIGHT + 1.6, projection: aisleWidth + 0.5});
  builder.addAtPose({y: upperBottom}, () => addHall(builder, upper, random.pickItem(['hip', 'sideGable'])));
  addTower(builder, design, {width: 3.4, height: upperBottom + upper.height + getRoofRise(upper) + random.nextBetween(4.2, 6), topStage: 'clock'});
  addUplights(builder, {plan: arcade.plan});
}
