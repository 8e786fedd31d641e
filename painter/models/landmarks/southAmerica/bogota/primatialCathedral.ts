import {type Builder, createRectangle, type Landmark, listPoints, mirrorPolygon, type Surface} from '@veduta/painter/models/kit';
import {
  addBand,
  addBellStage,
  addBlock,
  addCupola,
  addDome,
  addDrum,
  addFigure,
  addFinial,
  addFrontispiece,
  addGableRoof,
  addPedestal,
  addPediment,
  addPortal,
  addRoseWindow,
  addStairs,
  addUplights,
  addWindow,
  BRONZE,
  GOLD,
  GRANITE,
  LIT_GLASS,
  TERRACOTTA,
  WHITE_PAINT,
  type WindowGridStyle,
} from '@veduta/painter/models/parts';

const SANDSTONE: Surface = {color: 0xe0bc80, material: 'stone'};
const CARVED_STONE: Surface = {color: 0xf0d8a8, material: 'stone'};

const NAVE = {width: 16, depth: 17, height: 9};
const FRONT = {width: 20, height: 13, depth: 4.6, z: 5.5};
const TOWER_X = 7.7;

function addTower(builder: Builder): void {
  addBellStage(builder, SANDSTONE, {width: 4.4, height: 5, trim: CARVED_STONE});
  addBellStage(builder, SANDSTONE, {width: 3.5, height: 4, trim: CARVED_STONE, y: 5});
  addDome(builder, CARVED_STONE, {radius: 1.9, height: 3, shape: 'bell', sides: 8, y: 9.1});
  addCupola(builder, CARVED_STONE, {radius: 0.6, height: 1.4, shape: 'pointed', finial: 'cross', y: 11.4});
}

function decorateFront(builder: Builder): void {
  builder.addFeature(() =>
    builder.mirrorX(() => {
      for (const x of [3, 5.4, 6.1, 9.5]) builder.addBox(CARVED_STONE, {width: 0.5, height: FRONT.height - 0.4, depth: 0.5, x});
    }),
  );
  addFrontispiece(builder, CARVED_STONE, {width: 4.8, height: 12});
  builder.mirrorX(() => {
    addPortal(builder, CARVED_STONE, {width: 2.6, height: 4.8, x: TOWER_X});
    for (const y of [2.4, 8.4]) addWindow(builder, {width: 1.1, height: 2.5, shape: 'round', frame: CARVED_STONE, x: 4.2, y});
  });
  builder.addClock({radius: 1.1, x: TOWER_X, y: 10});
  addRoseWindow(builder, CARVED_STONE, {radius: 1, x: -TOWER_X, y: 10});
}

function addWestFront(builder: Builder): void {
  const plan = createRectangle(FRONT.width, FRONT.depth);
  addBlock(builder, SANDSTONE, {plan, height: FRONT.height, cornice: CARVED_STONE});
  addBand(builder, CARVED_STONE, {plan, height: 0.6, projection: 0.4, y: 6.8});
  builder.addAtPose({z: FRONT.depth / 2}, () => decorateFront(builder));
  builder.addExtrusion(SANDSTONE, {outline: mirrorPolygon(listPoints([5.4, 0], [3.8, 0.7], [3.2, 2.2])), depth: 1.4, y: FRONT.height, z: 1.5});
  addPediment(builder, CARVED_STONE, {width: 7.2, depth: 1.6, height: 1.9, y: FRONT.height + 2.2, z: 1.5});
  addFinial(builder, GOLD, {shape: 'cross', height: 2.4, y: FRONT.height + 4, z: 1.5});
  builder.mirrorX(() => builder.addAtPose({x: TOWER_X, y: FRONT.height}, () => addTower(builder)));
  addStairs(builder, GRANITE, {width: FRONT.width, height: 0.7, depth: 2.4, z: FRONT.depth / 2});
  addUplights(builder, {plan});
}

function addNave(builder: Builder): void {
  const windows: WindowGridStyle = {spacing: 3.2, storeyHeight: 4, fill: [0.3, 0.5], shape: 'round', frame: SANDSTONE};
  addBlock(builder, WHITE_PAINT, {plan: createRectangle(NAVE.width, NAVE.depth), height: NAVE.height, cornice: SANDSTONE, piers: SANDSTONE, windows});
  addGableRoof(builder, TERRACOTTA, {...NAVE, height: 3.8, wall: WHITE_PAINT, y: NAVE.height});
  addDrum(builder, WHITE_PAINT, {radius: 3, height: 4, sides: 8, glass: LIT_GLASS, y: 11.4, z: -3.6});
  addDome(builder, CARVED_STONE, {radius: 2.9, ribs: SANDSTONE, finial: 'cross', y: 15.4, z: -3.6});
}

export const primatialCathedral: Landmark = {
  site: 'ground',
  isSacred: true,
  apron: 'plaza',
  yaws: [0],
  build(builder) {
    builder.addAtPose({z: -5}, () => addNave(builder));
    builder.addAtPose({z: FRONT.z}, () => addWestFront(builder));
    // The statue of Bolívar, after whom the square is named.
    addPedestal(builder, GRANITE, {width: 1.8, height: 2.6, x: -3, z: 13});
    addFigure(builder, BRONZE, {height: 3.8, hasCloak: true, x: -3, y: 2.6, z: 13});
  },
};
