import type {Centrepiece} from '@veduta/painter/models/houses/houseKit';
import {addCivicDoor, addDomedDrum, addHall, addNave, addTower, type CivicDesign, type CivicStyle, createCentrepiece, createMass} from '@veduta/painter/models/houses/parts';
import {type Builder, insetPolygon} from '@veduta/painter/models/kit';
import {addUplights} from '@veduta/painter/models/parts';

const ARM_WIDTH = 6.2;

/** A cross-in-square church under one dome or five, often with a bell tower. */
export function createOrthodoxChurch(style: CivicStyle): Centrepiece {
  return createCentrepiece(style, buildOrthodoxChurch, 'orthodox');
}

function buildOrthodoxChurch(builder: Builder, design: CivicDesign): void {
  const {random} = builder;
  const width = random.nextBetween(11, 13.5);
  const height = random.nextBetween(8.5, 11);
  const square = createMass({...design, roofPitch: 0.35}, {width, depth: width, height: height - 2.4});
  const arm = createMass(design, {width: ARM_WIDTH, depth: width + 3.4, height});
  const hasBellTower = random.nextBoolean(0.65);

  builder.addAtPose({x: hasBellTower ? 1.5 : 0}, () => {
    addHall(builder, square, 'hip');
    for (const yaw of [0, 90]) builder.addAtPose({yaw}, () => addNave(builder, arm));
    addCivicDoor(builder, design, {z: arm.depth / 2});
    addDomedDrum(builder, design, {radius: random.nextBetween(2.7, 3.3), height: random.nextBetween(5.5, 7.5), finial: 'cross', y: height});
    if (random.nextBoolean(0.55)) {
      builder.repeatAt(insetPolygon(square.plan, 1.7), () => addDomedDrum(builder, design, {radius: 1.45, height: 5.4, finial: 'cross', y: square.height}));
    }
    if (hasBellTower) addTower(builder, design, {width: 3.8, height: height + random.nextBetween(4, 8), topStage: 'belfry', finial: 'cross', x: -width / 2 - 2.6, z: width / 2});
    addUplights(builder, {plan: square.plan});
  });
}
