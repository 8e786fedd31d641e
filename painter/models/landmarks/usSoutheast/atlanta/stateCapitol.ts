import {type Builder, createRectangle, type Landmark, shadeSurface, type Surface} from '@veduta/painter/models/kit';
import {
  addArcade,
  addCapitolDrum,
  addCapitolWing,
  addDome,
  addDrum,
  addFigure,
  addFlagpole,
  addPediment,
  addPortico,
  addStairs,
  addUplights,
  GOLD,
  GRANITE,
  LAMP_GLASS,
  LIT_GLASS,
  PALE_STONE,
  UNITED_STATES_FLAG,
  WHITE_PAINT,
} from '@veduta/painter/models/parts';

const INDIANA_LIMESTONE: Surface = {color: 0xe8dcc4, material: 'stone'};
const DAHLONEGA_GOLD: Surface = {...GOLD, floodlight: 0xffe8b0};
const GREY_ROOF: Surface = {color: 0x98a0a8, material: 'roof'};

const WALL_HEIGHT = 9.4;
const CENTER = {width: 12, depth: 13, height: 11.6};
const END_PAVILION = {width: 6, depth: 12.6, x: 13.4};
const PORTICO = {width: 10, depth: 2.4, floorHeight: 3.8};
const DRUM = {radius: 4.7, height: 9.4, columnCount: 16, y: 13};

/** Six Corinthian columns on an arcaded ground floor. */
function addEntrance(builder: Builder): void {
  const {width, depth, floorHeight} = PORTICO;
  addArcade(builder, INDIANA_LIMESTONE, {length: width, height: floorHeight, depth, count: 5, fill: [0.56, 0.82], z: depth / 2});
  addPortico(builder, PALE_STONE, {width, depth, count: 6, height: 6.8, roof: GREY_ROOF, y: floorHeight});
  addStairs(builder, GRANITE, {width, height: 0.8, depth: 1.6, z: depth});
  addFlagpole(builder, {height: 4, pattern: UNITED_STATES_FLAG, y: 13.6, z: 1});
}

/** Miss Freedom raises her torch on the lantern. */
function addGoldDome(builder: Builder): void {
  const addTorch = (): void => builder.addSphere(LAMP_GLASS, {radius: 0.6, y: 0.7});
  addDome(builder, DAHLONEGA_GOLD, {radius: 4.1, height: 5.6, ribs: shadeSurface(DAHLONEGA_GOLD, 0.92), ribCount: DRUM.columnCount});
  builder.addCylinder(PALE_STONE, {radius: 1.5, height: 0.5, y: 5.2});
  addDrum(builder, PALE_STONE, {radius: 1, height: 2.6, sides: 8, glass: LIT_GLASS, y: 5.7});
  addDome(builder, DAHLONEGA_GOLD, {radius: 1.05, y: 8.3});
  addFigure(builder, WHITE_PAINT, {height: 3.6, isRobed: true, rightArm: 'raised', addToRightHand: addTorch, y: 9.2});
}

export const stateCapitol: Landmark = {
  site: 'ground',
  apron: 'garden',
  build(builder) {
    builder.addAtPose({z: -2}, () => {
      const finishes = {roof: GREY_ROOF, trim: PALE_STONE};
      addCapitolWing(builder, INDIANA_LIMESTONE, {...finishes, width: END_PAVILION.x * 2, depth: 10, height: WALL_HEIGHT - 0.2});
      addCapitolWing(builder, INDIANA_LIMESTONE, {...finishes, ...CENTER});
      builder.mirrorX(() => {
        addCapitolWing(builder, INDIANA_LIMESTONE, {...finishes, ...END_PAVILION, height: WALL_HEIGHT});
        addPediment(builder, PALE_STONE, {...END_PAVILION, depth: END_PAVILION.depth + 0.5, height: 1.8, roof: GREY_ROOF, y: WALL_HEIGHT + 0.2});
      });
      builder.addAtPose({z: CENTER.depth / 2}, () => addEntrance(builder));
      builder.addPrism(INDIANA_LIMESTONE, {plan: createRectangle(10.4, 10.4, 2), height: DRUM.y});
      addCapitolDrum(builder, PALE_STONE, DRUM);
      builder.addAtPose({y: DRUM.y + DRUM.height}, () => addGoldDome(builder));
      addUplights(builder, {plan: createRectangle(32, 15)});
    });
  },
};
