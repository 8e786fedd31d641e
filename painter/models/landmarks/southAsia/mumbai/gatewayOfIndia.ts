import {type Builder, createArch, createRectangle, createStar, type Landmark, liftOutline, listPoints, type Polygon, shadeSurface, type Surface} from '@veduta/painter/models/kit';
import {addArcade, addCrenellations, addCupola, addDome, addPodium, addPortal, addUplights, addWindowGrid, GRANITE, type WindowGridStyle} from '@veduta/painter/models/parts';

const YELLOW_BASALT: Surface = {color: 0xe8c488, material: 'stone'};
const CARVING: Surface = {color: 0xf0d4a0, material: 'stone'};
const LATTICE_SCREEN: WindowGridStyle = {spacing: 0.9, storeyHeight: 2.2, fill: [0.6, 0.76], shape: 'ogee', glass: shadeSurface(YELLOW_BASALT, 0.5)};

const HALL = {width: 12.6, depth: 10, height: 18};
const ARCH = {width: 7, height: 12.4, shape: 'ogee'} as const;
const WING = {width: 7.4, depth: 8.4, height: 12};

/** A sloping stone eave on brackets, under a pierced parapet. */
function addEaves(builder: Builder, plan: Polygon, y: number): void {
  builder.addLoft(CARVING, {plan, rings: listPoints([0, -1.1], [0.2, -1.1], [0.7, 0]), y});
  builder.addTrim(() =>
    builder.forEachFacade(plan, ({width}) => builder.repeatAlong({length: width, spacing: 1, y: y - 0.9}, () => builder.addBox(CARVING, {width: 0.3, height: 0.9, depth: 1.4}))),
  );
}

function addCornerTurret(builder: Builder): void {
  builder.addCylinder(YELLOW_BASALT, {radius: 1.2, height: HALL.height + 1.4, sides: 8});
  for (const y of [2, 8, 14, HALL.height + 1]) builder.addCylinder(CARVING, {radius: 1.3, topRadius: 1.55, height: 0.5, sides: 8, y});
  addCupola(builder, YELLOW_BASALT, {radius: 1.2, height: 2.2, roof: CARVING, shape: 'bulbous', y: HALL.height + 1.4});
}

function addCentralHall(builder: Builder): void {
  const plan = createRectangle(HALL.width, HALL.depth);
  addArcade(builder, YELLOW_BASALT, {...HALL, length: HALL.width, count: 1, shape: ARCH.shape, fill: [ARCH.width / HALL.width, ARCH.height / HALL.height]});
  builder.addFeature(() => builder.addWire(CARVING, {path: liftOutline(createArch(ARCH), HALL.depth / 2), thickness: 0.6}));
  builder.mirrorX(() => builder.addShape(CARVING, {outline: createStar(0.7, 0.5, 8), x: 3.7, y: 11.8, z: HALL.depth / 2}));
  builder.forEachFacade(plan, ({width}) => addWindowGrid(builder, {...LATTICE_SCREEN, width: width - 2.8, height: 2.2, y: 15.5}));
  addEaves(builder, plan, 14.6);
  addCrenellations(builder, CARVING, {plan, spacing: 0.9, y: HALL.height});
  addDome(builder, CARVING, {radius: 3.8, height: 2, y: HALL.height});
  builder.repeatAt(plan, () => addCornerTurret(builder));
  builder.addLight({radius: 11, y: 5, z: 2});
}

function addSideHall(builder: Builder): void {
  const plan = createRectangle(WING.width, WING.depth);
  builder.addPrism(YELLOW_BASALT, {plan, height: WING.height});
  builder.forEachFacade(plan, ({width}) => {
    addPortal(builder, CARVING, {width: 4.4, height: 6.6, shape: 'ogee'});
    addWindowGrid(builder, {...LATTICE_SCREEN, width: width - 2, height: 2, y: 7});
  });
  addEaves(builder, plan, 10.2);
  addCrenellations(builder, CARVING, {plan, spacing: 0.9, y: WING.height});
  addDome(builder, CARVING, {radius: 2.6, height: 1.4, y: WING.height});
  builder.mirrorZ(() => addCupola(builder, YELLOW_BASALT, {radius: 0.65, height: 1.6, shape: 'bulbous', x: WING.width / 2 - 0.3, y: WING.height, z: WING.depth / 2 - 0.3}));
}

export const gatewayOfIndia: Landmark = {
  site: 'waterfront',
  apron: 'plaza',
  floodlight: 0xffd080,
  maxHiddenFraction: 0.1,
  yaws: [0],
  build(builder) {
    addPodium(builder, GRANITE, {plan: createRectangle(29, 13), height: 0.7});
    builder.addAtPose({y: 0.7}, () => {
      addCentralHall(builder);
      builder.mirrorX(() => builder.addAtPose({x: (HALL.width + WING.width) / 2}, () => addSideHall(builder)));
    });
    addUplights(builder, {plan: createRectangle(27, 10)});
  },
};
