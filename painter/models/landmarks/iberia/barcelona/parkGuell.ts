import {
  type Builder,
  createArch,
  createCircle,
  createRoundedRectangle,
  getCosine,
  getSine,
  insetPolygon,
  interpolate,
  type Landmark,
  liftOutline,
  liftPlan,
  listPoints,
  movePolygon,
  type Point2,
  sampleRange,
  shadeSurface,
  smoothCurve,
  type Surface,
} from '@veduta/painter/models/kit';
import {addTree} from '@veduta/painter/models/nature/trees';
import {addBlock, addColonnade, addCrenellations, addDome, addFinial, addStairs, addWindow, LAWN, LIMESTONE, LIT_GLASS} from '@veduta/painter/models/parts';

const RUBBLE: Surface = {color: 0xbc8c5c, material: 'stone'};
const WHITE_MOSAIC: Surface = {color: 0xfaf6ec, material: 'gloss'};
const BLUE_MOSAIC: Surface = {color: 0x3880d0, material: 'gloss'};
const MOSAICS = [0x3880d0, 0xf4b830, 0x40a878, 0xe86c38, 0x50c0d0].map((color): Surface => ({color, material: 'gloss'}));
const TERRACE_SAND: Surface = {color: 0xe8cc98, material: 'sand'};

const HALL = {width: 24, depth: 9, floorY: 3.6, columnHeight: 6};
const TERRACE_Y = HALL.floorY + HALL.columnHeight + 1.2;
/** The serpentine bench follows the terrace's edge. */
const TERRACE_EDGE = sampleRange(49, (fraction): Point2 => [(fraction - 0.5) * HALL.width, HALL.depth / 2 + 0.8 * getCosine(fraction * 360 * 6)]);

function addHypostyleHall(builder: Builder): void {
  const {width, depth, floorY, columnHeight} = HALL;
  const plan = listPoints(...TERRACE_EDGE, [width / 2, -depth / 2], [-width / 2, -depth / 2]);
  builder.addBox(RUBBLE, {width, height: floorY, depth: depth + 1});
  builder.addBox(shadeSurface(RUBBLE, 0.7), {width: width - 5, height: columnHeight, depth: 5, y: floorY, z: -2});
  for (const z of [-3.4, 0.2, 3.8]) addColonnade(builder, LIMESTONE, {length: width - 2, count: 8, height: columnHeight, columnRadius: 0.62, y: floorY, z});
  builder.addPrism(LIMESTONE, {plan, height: 1.1, y: floorY + columnHeight});
  builder.addPrism(TERRACE_SAND, {plan, height: 0.1, y: TERRACE_Y - 0.1});
  builder.forEachEdge(plan, edge =>
    builder.repeatAlong({length: edge.width, spacing: 0.8, y: TERRACE_Y}, bay =>
      builder.addBox(builder.random.pickItem(MOSAICS), {width: bay.width + 0.1, height: 1, depth: 0.45}),
    ),
  );
  builder.addWire(WHITE_MOSAIC, {path: liftPlan(plan, TERRACE_Y + 1.1), thickness: 0.36, isClosed: true});
  builder.repeatAlong({length: width - 2, count: 3}, () => {
    builder.addAtPose({y: TERRACE_Y, z: -2.6}, () => addTree(builder, {species: 'datePalm', foliage: 'summer', radius: 2.2}));
    builder.addLight({radius: 9, y: floorY + 3, z: 5.4});
  });
}

function addSalamander(builder: Builder): void {
  const spine = smoothCurve(listPoints([0.1, 0.5, -3.2], [0.4, 0, -2], [1, 0, -0.4], [0.85, 0, 1], [0.55, 0, 1.7], [0.75, 0, 2.4], [0.3, 0, 3.2]), 2);
  const sections = spine.map(([radius, x, z]) => liftOutline(movePolygon(createCircle(radius, 8), x, 0), z));
  builder.addSkin((row, column) => MOSAICS[(row + (column % 2)) % MOSAICS.length], {sections});
  builder.mirrorX(() => [-1, 1].forEach(z => builder.addTube(BLUE_MOSAIC, {path: listPoints([0.5, 0, z], [1.5, 0.2, z - 0.2], [1.7, -0.7, z + 0.5]), radius: 0.32})));
}

function addDragonStair(builder: Builder): void {
  const wall = listPoints([4.4, 0], [4.4, 3], [5.2, 5.4], [7, 7], [12, 7], [12, 0]);
  addStairs(builder, WHITE_MOSAIC, {width: 9, height: HALL.floorY, depth: 10});
  builder.addExtrusion(LAWN, {outline: listPoints([0, 0], [9.6, 0], [9.6, 0.8], [0, HALL.floorY + 0.4]), depth: 2.6, yaw: -90});
  builder.addAtPose({y: 3.6, z: 5, pitch: 16, scale: 1.25}, () => addSalamander(builder));
  builder.mirrorX(() => {
    builder.addPrism(WHITE_MOSAIC, {plan: wall, height: 3});
    builder.addPrism(LAWN, {plan: insetPolygon(wall, 0.5), height: 3.1});
    addCrenellations(builder, RUBBLE, {plan: wall, y: 3});
  });
}

/** A gingerbread house: rubble walls under a roof of white icing, with a mushroom for a chimney. */
function addLodge(builder: Builder, accent: Surface): void {
  const plan = createRoundedRectangle(6.4, 5.6, 1.6, 3);
  const gable = createArch({width: 3.6, height: 3.2, shape: 'ogee'});
  const roofRings = listPoints([5, -0.4], [5.7, -0.3], [6.6, 0.4], [7.6, 0.9], [8.8, 1.2], [9.6, 1.55]);
  addBlock(builder, RUBBLE, {plan, height: 5, windows: {spacing: 1.4, storeyHeight: 2.3, shape: 'round', frame: WHITE_MOSAIC}});
  builder.addSkin((row, column) => (row > 0 && row < 4 && (row + column) % 2 === 0 ? accent : WHITE_MOSAIC), {
    sections: roofRings.map(([y, inset]) => liftPlan(insetPolygon(plan, inset), y)),
  });
  builder.addLight({radius: 13, x: 3, y: 8, z: 6});
  builder.repeatAround({count: 4, radius: 2.9, y: 4.6}, () => {
    builder.addExtrusion(RUBBLE, {outline: gable, depth: 1.4});
    builder.addTube(WHITE_MOSAIC, {path: liftOutline(gable, 0.4), radius: 0.45});
    addWindow(builder, {width: 1, height: 1.5, shape: 'round', glass: LIT_GLASS, frame: WHITE_MOSAIC, y: 0.4, z: 0.7});
  });
}

function addChequeredSpire(builder: Builder): void {
  const profile = sampleRange(13, (fraction): Point2 => [interpolate(1.25, 0.4, fraction) + 0.12 * getSine(fraction * 900), fraction * 10]);
  builder.addLathe((row, column) => ((row + column) % 2 === 0 ? BLUE_MOSAIC : WHITE_MOSAIC), {profile, sides: 8});
  for (const yaw of [0, 90]) addFinial(builder, WHITE_MOSAIC, {height: 3.4, shape: 'cross', y: 9.8, yaw});
}

function addMushroomCap(builder: Builder): void {
  builder.addLathe(WHITE_MOSAIC, {profile: listPoints([1.7, 0], [0.9, 1], [0.7, 2.2])});
  addDome(builder, {color: 0xd85038, material: 'gloss'}, {radius: 1.45, y: 2.2});
  builder.addFeature(() => builder.repeatAround({count: 7, radius: 1.1, y: 3}, () => builder.addSphere(WHITE_MOSAIC, {radius: 0.26})));
}

export const parkGuell: Landmark = {
  site: 'ground',
  floodlight: 0xffe0b0,
  maxHiddenFraction: 0.06,
  yaws: [0],
  build(builder) {
    builder.addAtPose({z: -8}, () => addHypostyleHall(builder));
    builder.addAtPose({z: -3}, () => addDragonStair(builder));
    builder.addAtPose({x: -10.4, z: 8.4}, () => {
      addLodge(builder, BLUE_MOSAIC);
      builder.addAtPose({y: 9.4}, () => addChequeredSpire(builder));
    });
    builder.addAtPose({x: 10.4, z: 8.4}, () => {
      addLodge(builder, MOSAICS[1]);
      builder.addAtPose({y: 9.4}, () => addMushroomCap(builder));
    });
  },
};
