import {createRelease1Courthouse} from '@veduta/painter/models/houses/centrepieces/release1/courthouse';
import {addClockTower, addEntranceBay, addLanternTower, addRange, type CivicScheme, createBlock, createCivicBuilding} from '@veduta/painter/models/houses/civic';
import type {Centrepiece} from '@veduta/painter/models/houses/houseKit';
import type {CivicStyle} from '@veduta/painter/models/houses/parts';
import type {Builder} from '@veduta/painter/models/kit';
import {addUplights} from '@veduta/painter/models/parts';

/** A symmetrical block with an entrance on one side or three, under a dome or a clock tower. */
export function createCourthouse(style: CivicStyle): Centrepiece {
  return {...createCivicBuilding(style, buildCourthouse), apron: 'garden', release1: createRelease1Courthouse(style)};
}

function buildCourthouse(builder: Builder, scheme: CivicScheme): void {
  const {random} = builder;
  const hall = createBlock(scheme, {width: random.nextBetween(15, 20), depth: 10.5, storeys: 2});
  const entrance = {width: 7, depth: 4.4};

  addRange(builder, hall);
  builder.addAtPose({z: hall.depth / 2 + 0.2}, () => addEntranceBay(builder, scheme, entrance));
  if (hall.width < 17.5) builder.repeatAround({count: 2, radius: hall.width / 2 - 0.4, yaw: 90}, () => addEntranceBay(builder, scheme, entrance));
  if (random.nextBoolean(0.6)) addLanternTower(builder, scheme, {stageTop: random.nextBetween(14.5, 17)});
  else addClockTower(builder, scheme, {shaftTop: random.nextBetween(16.5, 19.5)});
  addUplights(builder, {plan: hall.plan});
}
