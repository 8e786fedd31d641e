import type {Centrepiece} from '@veduta/painter/models/houses/houseKit';
import {addCivicDoor, addNave, addTower, type CivicDesign, type CivicStyle, createCentrepiece, createMass} from '@veduta/painter/models/houses/parts';
import type {Builder} from '@veduta/painter/models/kit';
import {addUplights} from '@veduta/painter/models/parts';

const CHANCEL_LENGTH = 4.5;

/** A nave and a lower chancel, perhaps with a transept, and a tower at the front, at one corner or at both. */
export function createParishChurch(style: CivicStyle): Centrepiece {
  return createCentrepiece(style, buildParishChurch, 'christian');
}

function buildParishChurch(builder: Builder, design: CivicDesign): void {
  const {random} = builder;
  const nave = createMass(design, {width: random.nextBetween(8, 10), depth: random.nextBetween(13, 18), height: random.nextBetween(6.5, 8.5)});
  const front = nave.depth / 2;
  const tower = {width: random.nextBetween(4.2, 5.2), height: nave.height + random.nextBetween(11, 15), topStage: 'belfry', finial: 'cross'} as const;
  const cornerX = nave.width / 2 + 0.8;
  const towerPositions = random.pickItem([[0], [0], [0], [-cornerX], [-cornerX], [-cornerX, cornerX]]);

  addNave(builder, nave);
  builder.addAtPose({z: -front - 1}, () => addNave(builder, createMass(design, {width: nave.width - 3, depth: CHANCEL_LENGTH + 2.6, height: nave.height - 1.4})));
  if (random.nextBoolean())
    builder.addAtPose({yaw: 90, z: 4 - front}, () => addNave(builder, createMass(design, {width: 6.4, depth: nave.width + 6.5, height: nave.height - 0.1})));
  addCivicDoor(builder, design, {z: front});
  addUplights(builder, {plan: nave.plan});
  for (const x of towerPositions) addTower(builder, design, {...tower, x, z: x === 0 ? front + 1.6 : front - 1.4});
}
