import type {Centrepiece} from '@veduta/painter/models/houses/houseKit';
import {
  addHall,
  addPorch,
  addRoofKiosk,
  addSkirtRoof,
  addTowerCrown,
  CIVIC_STOREY_HEIGHT,
  type CivicDesign,
  type CivicMass,
  type CivicStyle,
  createCentrepiece,
  createMass,
} from '@veduta/painter/models/houses/parts';
import {type Builder, insetPolygon} from '@veduta/painter/models/kit';
import {addUplights} from '@veduta/painter/models/parts';

/** An Indian palace: receding terraces with a domed kiosk on every corner. */
export function createRelease1Palace(style: CivicStyle): Centrepiece {
  return {...createCentrepiece({...style, roofPitch: 0}, buildPalace), apron: 'garden'};
}

function addPalaceTier(builder: Builder, tier: CivicMass): void {
  addHall(builder, tier, 'hip');
  addSkirtRoof(builder, {...tier, roof: tier.trim}, {y: tier.height, projection: 0.8});
  builder.repeatAt(insetPolygon(tier.plan, 1.2), () => builder.addAtPose({scale: 1.6, y: tier.height}, () => addRoofKiosk(builder, tier)));
}

function buildPalace(builder: Builder, design: CivicDesign): void {
  const {random} = builder;
  const lower = createMass(design, {width: random.nextBetween(19, 25), depth: 12, height: 2 * CIVIC_STOREY_HEIGHT + 0.8});
  const upper = createMass(design, {width: lower.width - 8, depth: 8, height: random.nextInteger(1, 2) * CIVIC_STOREY_HEIGHT + 1});
  addPalaceTier(builder, lower);
  addPorch(builder, lower);
  builder.addAtPose({y: lower.height, z: -0.8}, () => {
    addPalaceTier(builder, upper);
    addTowerCrown(builder, createMass(design, {width: 5.4, depth: 5.4, height: upper.height}), design.crown, 'spike');
  });
  addUplights(builder, {plan: lower.plan});
}
