import type {Centrepiece} from '@veduta/painter/models/houses/houseKit';
import {addHall, addPorch, addTower, CIVIC_STOREY_HEIGHT, type CivicMass, type CivicStyle, createCentrepiece, createMass, getRoofRise} from '@veduta/painter/models/houses/parts';
import type {Builder} from '@veduta/painter/models/kit';
import {addUplights} from '@veduta/painter/models/parts';

const DEPTH = 9.5;
const WING_WIDTH = 5.6;
const MIN_WIDTH_FOR_WINGS = 20;

function addWings(builder: Builder, hall: CivicMass): void {
  if (hall.width < MIN_WIDTH_FOR_WINGS) return;
  const wing = createMass(hall, {width: WING_WIDTH, depth: DEPTH + 2.6, height: hall.height + 0.3});
  builder.mirrorX(() => builder.addAtPose({x: (hall.width - WING_WIDTH) / 2 + 0.7}, () => addHall(builder, wing, 'frontGable')));
}

function addFrontTowerScheme(builder: Builder, hall: CivicMass): void {
  addHall(builder, hall, 'hip');
  addWings(builder, hall);
  addTower(builder, hall, {width: 4.8, height: hall.height + builder.random.nextBetween(9, 13), topStage: 'clock', z: DEPTH / 2 - 1});
}

function addRidgeTurretScheme(builder: Builder, hall: CivicMass): void {
  addHall(builder, hall, 'hip');
  addWings(builder, hall);
  addPorch(builder, hall);
  addTower(builder, {...hall, wall: hall.trim, cladding: undefined}, {width: 3.8, height: hall.height + getRoofRise(hall) + 5.6, topStage: 'clock'});
}

function addCornerTowerScheme(builder: Builder, hall: CivicMass): void {
  addHall(builder, hall, 'sideGable');
  addPorch(builder, hall);
  addTower(builder, hall, {width: 4.6, height: hall.height + builder.random.nextBetween(10, 15), topStage: 'clock', x: 1.2 - hall.width / 2, z: DEPTH / 2 - 1.5});
}

/** A town hall with its clock in a front tower, a ridge turret or a corner tower. */
export function createRelease1TownHall(style: CivicStyle): Centrepiece {
  return createCentrepiece(style, (builder, design) => {
    const {random} = builder;
    const hall = createMass(design, {width: random.nextBetween(16, 24), depth: DEPTH, height: random.nextInteger(2, 3) * CIVIC_STOREY_HEIGHT + 0.8});
    const addScheme = random.pickItem([addFrontTowerScheme, addRidgeTurretScheme, addCornerTowerScheme]);
    addScheme(builder, hall);
    addUplights(builder, {plan: hall.plan});
  });
}
