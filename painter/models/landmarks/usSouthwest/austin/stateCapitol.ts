import {type Builder, createRectangle, createStar, type FlagPattern, type Landmark, type Surface} from '@veduta/painter/models/kit';
import {
  addArcade,
  addCapitolDrum,
  addCapitolWing,
  addColumn,
  addDome,
  addDrum,
  addFigure,
  addFlagpole,
  addMansardRoof,
  addPediment,
  addPortico,
  addStairs,
  addUplights,
  addWindow,
  addWindowGrid,
  createFlagBar,
  createFlagStar,
  GOLD,
  LIT_GLASS,
  WHITE_PAINT,
} from '@veduta/painter/models/parts';

const SUNSET_GRANITE: Surface = {color: 0xecb498, material: 'stone'};
const PALE_GRANITE: Surface = {color: 0xf8d0b4, material: 'stone', floodlight: 0xfff0d8};
const COPPER_ROOF: Surface = {color: 0x8ca098, material: 'roof'};
const TEXAS_FLAG: FlagPattern = {field: [[0xffffff], [0xd0303c]], charges: [createFlagBar(0x2c3c7c, [0, 0], [1 / 3, 1]), createFlagStar(0xffffff, [1 / 6, 0.5], 0.2)]};

const WINGS = {width: 24, depth: 8.6, height: 8.8};
const END_PAVILION = {width: 5.6, depth: 12, height: 9.4, x: 12.6};
const CENTER = {width: 12.4, depth: 14, height: 12};
const DRUM = {radius: 5, height: 11, columnCount: 20, y: 13.4};
const DOME = {radius: 4.2, height: 7};

/** The south entrance: a triumphal arch three storeys high, under a pediment. */
function addEntranceArch(builder: Builder): void {
  addArcade(builder, SUNSET_GRANITE, {length: 7, height: CENTER.height, depth: 1.6, count: 1, fill: [0.58, 0.76], z: 0.8});
  addWindow(builder, {width: 4, height: 9, shape: 'round', glass: LIT_GLASS, frame: PALE_GRANITE, hasBars: true, z: 0.5});
  builder.mirrorX(() => addColumn(builder, PALE_GRANITE, {height: 9.4, columnRadius: 0.4, x: 2.8, z: 1.8}));
  addWindowGrid(builder, {width: 6, height: 2, spacing: 1, shape: 'round', y: 9.7, z: 1.6});
  addPediment(builder, PALE_GRANITE, {width: 7.8, depth: 4, height: 2.2, roof: COPPER_ROOF, y: CENTER.height});
  addStairs(builder, PALE_GRANITE, {width: 8, height: 0.8, depth: 1.6, z: 1.6});
  addFlagpole(builder, {height: 4.4, pattern: TEXAS_FLAG, y: CENTER.height + 2, z: 1.4});
}

/** The Goddess of Liberty holds up a lone star on the lantern. */
function addLibertyDome(builder: Builder): void {
  const addStar = (): void => builder.addExtrusion(GOLD, {outline: createStar(1.7, 0.7, 5), depth: 0.4, y: 1.2});
  addDome(builder, PALE_GRANITE, {...DOME, shape: 'pointed', ribs: SUNSET_GRANITE, ribCount: DRUM.columnCount});
  builder.addAtPose({y: DOME.height - 1}, () => {
    builder.addCylinder(PALE_GRANITE, {radius: 1.7, height: 0.5});
    addDrum(builder, PALE_GRANITE, {radius: 1.1, height: 3.4, sides: 8, glass: LIT_GLASS});
    addDome(builder, PALE_GRANITE, {radius: 1.2, shape: 'bell', y: 3.4});
    addFigure(builder, WHITE_PAINT, {height: 3.8, isRobed: true, leftArm: 'raised', addToLeftHand: addStar, y: 4.8});
  });
}

export const stateCapitol: Landmark = {
  site: 'ground',
  apron: 'garden',
  yaws: [0],
  build(builder) {
    const finishes = {roof: COPPER_ROOF, trim: PALE_GRANITE};
    for (const block of [WINGS, CENTER]) addCapitolWing(builder, SUNSET_GRANITE, {...finishes, ...block});
    builder.mirrorX(() => {
      addCapitolWing(builder, SUNSET_GRANITE, {...finishes, ...END_PAVILION});
      addPortico(builder, PALE_GRANITE, {width: 5.4, depth: 0.9, count: 4, height: 5.4, x: END_PAVILION.x, y: 3.4, z: END_PAVILION.depth / 2});
      addMansardRoof(builder, COPPER_ROOF, {width: 2.8, depth: 2.8, height: 2.2, x: 4.9, y: CENTER.height, z: 5.6});
    });
    builder.addAtPose({z: CENTER.depth / 2}, () => addEntranceArch(builder));
    builder.addCylinder(SUNSET_GRANITE, {radius: 6, height: DRUM.y, sides: 8});
    addCapitolDrum(builder, PALE_GRANITE, DRUM);
    builder.addAtPose({y: DRUM.y + DRUM.height}, () => addLibertyDome(builder));
    addUplights(builder, {plan: createRectangle(31, CENTER.depth)});
  },
};
