import type {Centrepiece} from '@veduta/painter/models/houses/houseKit';
import {addCivicDoor, addCladding, addHall, addTower, type CivicDesign, type CivicStyle, createCentrepiece, createMass} from '@veduta/painter/models/houses/parts';
import {type Builder, createCircle, createRectangle, getCosine, insetPolygon, listPoints, type Polygon} from '@veduta/painter/models/kit';
import {addBand, addCrenellations, addSpire, addUplights, addWindow} from '@veduta/painter/models/parts';

const CURTAIN_HEIGHT = 5.5;

/** A keep within curtain walls, with round or square corner towers. Where roofs are flat it is a desert fort. */
export function createCastle(style: CivicStyle): Centrepiece {
  return {...createCentrepiece(style, buildCastle), apron: 'garden'};
}

interface Bastion {
  height: number;
  sides: number;
  isRoofed: boolean;
}

function addBastion(builder: Builder, {wall, roof, trim, roofPitch, arch}: CivicDesign, {height, sides, isRoofed}: Bastion): void {
  const radius = sides === 4 ? 2.6 : 2.1;
  const platform = createCircle(radius + 0.35, sides);
  builder.addLathe(wall, {profile: listPoints([radius + 0.6, 0], [radius, height * 0.5], [radius, height - 1.5], [radius + 0.35, height - 1], [radius + 0.35, height]), sides});
  addBand(builder, trim, {plan: platform, projection: 0.06, y: height - 1});
  builder.repeatAround({count: 4, radius: radius * getCosine(180 / sides)}, () => addWindow(builder, {width: 0.6, height: 1.5, shape: arch, frame: trim, y: height - 3.6}));
  if (isRoofed) addSpire(builder, roof, {radius: radius + 1, height: radius * roofPitch * 2.4, sides, finial: 'spike', y: height});
  else addCrenellations(builder, wall, {plan: platform, y: height});
}

function addCurtainWalls(builder: Builder, design: CivicDesign, plan: Polygon): void {
  const {wall} = design;
  builder.addPrism(wall, {plan, holes: [insetPolygon(plan, 1.3)], height: CURTAIN_HEIGHT});
  addCrenellations(builder, wall, {plan, y: CURTAIN_HEIGHT});
  builder.forEachFacade(plan, ({index, width}) => {
    addCladding(builder, wall, {cladding: 'masonry', width, height: CURTAIN_HEIGHT});
    if (index === 0) addCivicDoor(builder, design, {scale: 1.2});
  });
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
