import type {Centrepiece} from '@veduta/painter/models/houses/houseKit';
import {
  addDomedDrum,
  addHall,
  addPorch,
  addTower,
  CIVIC_STOREY_HEIGHT,
  type CivicDesign,
  type CivicStyle,
  createCentrepiece,
  createMass,
  getRoofRise,
} from '@veduta/painter/models/houses/parts';
import type {Builder} from '@veduta/painter/models/kit';
import {addUplights} from '@veduta/painter/models/parts';

/** A symmetrical block with a porch on one side or three, under a dome or a clock tower. */
export function createRelease1Courthouse(style: CivicStyle): Centrepiece {
  return {...createCentrepiece(style, buildCourthouse), apron: 'garden'};
}

function buildCourthouse(builder: Builder, design: CivicDesign): void {
  const {random} = builder;
  const hall = createMass(design, {width: random.nextBetween(15, 21), depth: 12.5, height: random.nextInteger(2, 3) * CIVIC_STOREY_HEIGHT + 0.8});
  const lantern = {...design, wall: design.trim, cladding: undefined, dome: design.dome ?? 'pointed'};
  const rise = getRoofRise(hall);

  addHall(builder, hall, 'hip');
  addPorch(builder, hall);
  if (hall.width < 18) builder.repeatAround({count: 2, yaw: 90}, () => addPorch(builder, createMass(hall, {width: hall.depth, depth: hall.width, height: hall.height})));
  if (random.nextBoolean()) addDomedDrum(builder, lantern, {radius: random.nextBetween(3, 4), height: rise + 4, finial: 'spike', ribs: design.trim, y: hall.height});
  else addTower(builder, lantern, {width: 4.6, height: hall.height + rise + random.nextBetween(5, 7.5), topStage: 'clock'});
  addUplights(builder, {plan: hall.plan});
}
