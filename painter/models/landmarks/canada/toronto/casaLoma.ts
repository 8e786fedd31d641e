import {
  type Builder,
  createCircle,
  createRectangle,
  createTriangle,
  insetPolygon,
  type Landmark,
  listPoints,
  mirrorPolygon,
  sampleRange,
  type Surface,
} from '@veduta/painter/models/kit';
import {
  addBalustrade,
  addBand,
  addBlock,
  addChimney,
  addCornice,
  addCrenellations,
  addDrum,
  addGableRoof,
  addHipRoof,
  addPinnacle,
  addPortal,
  addSpire,
  addStairs,
  addTurret,
  addUplights,
  addWindow,
  LAWN,
  LIT_GLASS,
  type WindowGridStyle,
} from '@veduta/painter/models/parts';

const GREY_SANDSTONE: Surface = {color: 0xb8aa94, material: 'stone'};
const CAST_STONE: Surface = {color: 0xfaf4e6, material: 'stone'};
const RED_TILE: Surface = {color: 0xcc5a3c, material: 'tile'};

const HALL = {width: 22, depth: 9, height: 9.5};
const WINDOWS: WindowGridStyle = {spacing: 2, storeyHeight: 3, fill: [0.52, 0.56], frame: CAST_STONE, hasBars: true};
const TOWER_POSITION = {x: 11, z: 3};
const CORNER_TURRET = {radius: 0.75, height: 3.6, capHeight: 2.6, roof: RED_TILE};
const TERRACE = {width: 30, depth: 17, height: 1.6};

function addRoundTower(builder: Builder, radius: number, height: number): void {
  const plan = createCircle(radius, 12);
  builder.addPrism(GREY_SANDSTONE, {plan, height});
  for (let y = 1.6; y < height - 3; y += 4) {
    addBand(builder, CAST_STONE, {plan, projection: 0.1, y: y + 2.6});
    builder.repeatAround({count: 6, radius: radius * 0.97, y}, () => addWindow(builder, {width: 0.7, height: 1.8, frame: CAST_STONE}));
  }
  addCornice(builder, CAST_STONE, {plan, height: 1.4, projection: 0.55, y: height - 1.2});
  addCrenellations(builder, CAST_STONE, {plan: insetPolygon(plan, -0.55), y: height + 0.2});
  builder.addPrism(GREY_SANDSTONE, {plan, height: 0.3, y: height});
}

/** The taller tower, with a conical roof inside its battlements. */
function addScottishTower(builder: Builder): void {
  addRoundTower(builder, 2.7, 17.5);
  addDrum(builder, CAST_STONE, {radius: 2, height: 3, y: 17.5});
  addSpire(builder, RED_TILE, {radius: 2.7, height: 6, sides: 12, finial: 'spike', y: 20.5});
  addTurret(builder, CAST_STONE, {...CORNER_TURRET, x: 2.4, y: 15.5, z: 1.6});
}

/** The open-topped tower, with a stair turret and a ring of pinnacles. */
function addNormanTower(builder: Builder): void {
  addRoundTower(builder, 3.1, 15.5);
  builder.repeatAround({count: 6, radius: 3.4, y: 15.5}, () => addPinnacle(builder, CAST_STONE, {height: 2.6}));
  builder.addAtPose({x: -1.6, z: -2.2}, () => addRoundTower(builder, 1.2, 20));
}

function addGabledBay(builder: Builder): void {
  const steps = sampleRange(5, (_fraction, step) => listPoints([2.4 - step * 0.5, step * 0.9], [2.4 - step * 0.5, (step + 1) * 0.9]));
  addBlock(builder, GREY_SANDSTONE, {plan: createRectangle(4.4, 2), height: HALL.height, windows: WINDOWS});
  addGableRoof(builder, RED_TILE, {width: 4, depth: 5, height: 3.6, overhang: 0, y: HALL.height, z: -1.9});
  builder.addExtrusion(CAST_STONE, {outline: mirrorPolygon(steps.flat()), depth: 0.5, y: HALL.height, z: 0.8});
  builder.addShape(GREY_SANDSTONE, {outline: createTriangle(3.6, 3.4), y: HALL.height, z: 1.05});
  addWindow(builder, {width: 0.9, height: 1.4, frame: CAST_STONE, y: HALL.height + 0.4, z: 1.1});
  addBlock(builder, CAST_STONE, {plan: createRectangle(3.6, 2, 0.7), height: 6, cornice: CAST_STONE, windows: {spacing: 0.8, storeyHeight: 2.8, fill: [0.75, 0.65]}, z: 1});
}

function addEntranceTower(builder: Builder): void {
  const plan = createRectangle(5, 4);
  addBlock(builder, GREY_SANDSTONE, {plan, height: 13.4, cornice: CAST_STONE, windows: WINDOWS});
  addCrenellations(builder, CAST_STONE, {plan: insetPolygon(plan, -0.3), y: 13.4});
  addHipRoof(builder, RED_TILE, {width: 3.8, depth: 2.8, height: 2, y: 13.4});
  builder.repeatAt(plan, () => builder.addCylinder(CAST_STONE, {radius: 0.45, height: 15, sides: 8}));
  addPortal(builder, CAST_STONE, {width: 3.2, height: 3.6, door: LIT_GLASS, z: 2.05});
}

function addCastle(builder: Builder): void {
  const plan = createRectangle(HALL.width, HALL.depth);
  addBlock(builder, GREY_SANDSTONE, {plan, height: HALL.height, cornice: CAST_STONE, windows: WINDOWS});
  addCrenellations(builder, CAST_STONE, {plan: insetPolygon(plan, -0.3), y: HALL.height});
  addHipRoof(builder, RED_TILE, {width: HALL.width - 1, depth: HALL.depth - 1, height: 5.4, overhang: 0, y: HALL.height});
  builder.addAtPose({z: HALL.depth / 2}, () => addEntranceTower(builder));
  builder.mirrorX(() => {
    builder.addAtPose({x: 5.5, z: HALL.depth / 2}, () => addGabledBay(builder));
    for (const x of [3, 7.6]) addChimney(builder, CAST_STONE, {height: 6, width: 0.9, potCount: 3, x, y: 11, z: -1});
    addTurret(builder, CAST_STONE, {...CORNER_TURRET, x: HALL.width / 2, y: 8.5, z: -HALL.depth / 2});
  });
  builder.addAtPose(TOWER_POSITION, () => addScottishTower(builder));
  builder.addAtPose({...TOWER_POSITION, x: -TOWER_POSITION.x}, () => addNormanTower(builder));
  addUplights(builder, {plan: insetPolygon(plan, -2)});
}

export const casaLoma: Landmark = {
  site: 'ground',
  apron: 'garden',
  yaws: [0],
  build(builder) {
    const plan = createRectangle(TERRACE.width, TERRACE.depth, 2);
    builder.addPrism(GREY_SANDSTONE, {plan, height: TERRACE.height});
    builder.addPrism(LAWN, {plan: insetPolygon(plan, 0.6), height: 0.1, y: TERRACE.height});
    addBalustrade(builder, CAST_STONE, {plan, y: TERRACE.height});
    addStairs(builder, CAST_STONE, {width: 5, height: TERRACE.height, depth: 2, z: TERRACE.depth / 2});
    builder.addAtPose({y: TERRACE.height, z: -1.5}, () => addCastle(builder));
  },
};
