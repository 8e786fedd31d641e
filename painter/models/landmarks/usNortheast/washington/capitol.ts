import {type Builder, createCircle, createRectangle, type Landmark, listPoints, type Surface} from '@veduta/painter/models/kit';
import {
  addBlock,
  addCapitolDrum,
  addCapitolWing,
  addDome,
  addFigure,
  addFlagpole,
  addPeristyle,
  addPortico,
  addStairs,
  addWindow,
  BRONZE,
  LIT_GLASS,
  MARBLE,
  UNITED_STATES_FLAG,
} from '@veduta/painter/models/parts';

const DOME_IRON: Surface = {color: 0xfdfbf5, material: 'plaster', floodlight: 0xfff4e0};
const PALE_COPPER: Surface = {color: 0x94bcb0, material: 'roof'};

const WALL_HEIGHT = 9;
const BASEMENT_HEIGHT = 2.8;
const CENTER = {width: 16, depth: 14};
const CHAMBER = {width: 8.6, depth: 14, x: 16.4};
const DRUM = {radius: 6.2, height: 11, columnCount: 24, y: 12};
const DOME = {radius: 5, height: 7.2, y: 24};

function addEntrance(builder: Builder, width: number, count: number): void {
  const depth = 2.2;
  builder.addBox(MARBLE, {width, height: BASEMENT_HEIGHT, depth, z: depth / 2});
  addPortico(builder, MARBLE, {width, depth, count, height: 5.4, roof: PALE_COPPER, y: BASEMENT_HEIGHT});
  addStairs(builder, MARBLE, {width: width - 2, height: BASEMENT_HEIGHT, depth: 3.6, z: depth});
  builder.addLight({radius: 11, intensity: 1.4, y: 4, z: 6});
}

function addGreatDome(builder: Builder): void {
  builder.addLathe(DOME_IRON, {profile: listPoints([5.4, -1], [4.9, -0.2], [5.2, 0])});
  addDome(builder, DOME_IRON, {radius: DOME.radius, height: DOME.height, shape: 'round', ribs: MARBLE, ribCount: DRUM.columnCount});
  builder.repeatAround({count: DRUM.columnCount, radius: 4.92, y: 1.4}, () => addWindow(builder, {width: 0.45, height: 1.1, shape: 'round', glass: LIT_GLASS, pitch: -11}));
  builder.addAtPose({y: DOME.height - 0.5}, () => {
    builder.addCylinder(DOME_IRON, {radius: 1.8, height: 0.9});
    builder.addCylinder(LIT_GLASS, {radius: 0.75, height: 3.6});
    addPeristyle(builder, DOME_IRON, {plan: createCircle(1.1, 10), height: 3, columnRadius: 0.15, y: 0.9});
    addDome(builder, DOME_IRON, {radius: 1.1, shape: 'bell', y: 3.9});
    addFigure(builder, BRONZE, {height: 3.2, isRobed: true, y: 5.2});
  });
}

export const capitol: Landmark = {
  site: 'ground',
  apron: 'garden',
  floodlight: 0xd8b888,
  yaws: [0],
  build(builder) {
    builder.addAtPose({z: -2.5}, () => {
      addCapitolWing(builder, MARBLE, {width: CHAMBER.x * 2, depth: 8, height: WALL_HEIGHT - 0.6, roof: PALE_COPPER});
      addCapitolWing(builder, MARBLE, {...CENTER, height: WALL_HEIGHT, roof: PALE_COPPER});
      builder.addAtPose({z: CENTER.depth / 2}, () => addEntrance(builder, 11, 8));
      builder.mirrorX(() => {
        addCapitolWing(builder, MARBLE, {...CHAMBER, height: WALL_HEIGHT, roof: PALE_COPPER});
        builder.addAtPose({x: CHAMBER.x, z: CHAMBER.depth / 2}, () => addEntrance(builder, 7.4, 6));
        addFlagpole(builder, {height: 4.5, pattern: UNITED_STATES_FLAG, x: CHAMBER.x, y: WALL_HEIGHT + 1});
      });
      addBlock(builder, MARBLE, {plan: createRectangle(13.6, 13.6, 3.4), height: DRUM.y - WALL_HEIGHT, cornice: MARBLE, y: WALL_HEIGHT});
      addCapitolDrum(builder, DOME_IRON, DRUM);
      builder.addAtPose({y: DOME.y}, () => addGreatDome(builder));
    });
  },
};
