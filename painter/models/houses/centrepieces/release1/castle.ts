import {addBastion, addCurtainWalls} from '@veduta/painter/models/houses/centrepieces/castleWalls';
import type {Centrepiece} from '@veduta/painter/models/houses/houseKit';
import {addHall, addTower, type CivicDesign, type CivicStyle, createCentrepiece, createMass} from '@veduta/painter/models/houses/parts';
import {type Builder, createRectangle} from '@veduta/painter/models/kit';
import {addUplights} from '@veduta/painter/models/parts';

/** A keep within curtain walls, with round or square corner towers. Where roofs are flat it is a desert fort. */
export function createRelease1Castle(style: CivicStyle): Centrepiece {
  return {...createCentrepiece(style, buildCastle), apron: 'garden'};
}

function buildCastle(builder: Builder, design: CivicDesign): void {
  const {random} = builder;
  const plan = createRectangle(random.nextBetween(16, 21), random.nextBetween(13, 16));
  const bastion = {height: random.nextBetween(8.5, 11), sides: random.pickItem([4, 12]), isRoofed: design.roofPitch > 0 && random.nextBoolean(0.65)};
  const keep = createMass(design, {width: random.nextBetween(9, 11), depth: 7.5, height: random.nextBetween(10.5, 14)});
  const side = random.pickItem([-1, 1]);

  addCurtainWalls(builder, design, plan);
  builder.repeatAt(plan, () => addBastion(builder, design, bastion));
  builder.addAtPose({x: side * 1.5, z: -1.5}, () => addHall(builder, keep, random.pickItem(['hip', 'sideGable'])));
  addTower(builder, design, {width: 4.8, height: keep.height + random.nextBetween(5, 9), topStage: 'belfry', x: -side * 4, z: -2.6});
  addUplights(builder, {plan});
}
