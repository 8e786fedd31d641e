import {type Builder, createRectangle, type FlagPattern, insetPolygon, type Landmark, shadeSurface, type Surface} from '@veduta/painter/models/kit';
import {
  addArcade,
  addBalustrade,
  addBlock,
  addColonnade,
  addDome,
  addDrum,
  addFinial,
  addFlagpole,
  addHipRoof,
  addPediment,
  addSetbacks,
  addUplights,
  LIT_GLASS,
  MARBLE,
  PALE_STONE,
  RED_BRICK,
  type WindowGridStyle,
} from '@veduta/painter/models/parts';

const BUND_GRANITE: Surface = {color: 0xdccbb0, material: 'stone'};
const HOTEL_GRANITE: Surface = {color: 0xc8b498, material: 'stone'};
const FLAT_ROOF: Surface = {color: 0x8c949c, material: 'roof'};
const PYRAMID_COPPER: Surface = {color: 0x3c9c7c, material: 'roof', floodlight: 0x80ffb0};
const RED_FLAG: FlagPattern = [[0xde2910]];
const WINDOWS: WindowGridStyle = {spacing: 1.4, fill: [0.46, 0.62]};

const DEPTH = 9;

function addFrontage(builder: Builder, surface: Surface, width: number, height: number): void {
  const plan = createRectangle(width, DEPTH);
  addBlock(builder, shadeSurface(surface, 0.9), {
    plan,
    height: 3.2,
    cornice: surface,
    windows: {spacing: 2.2, storeyHeight: 3, shape: 'round', fill: [0.56, 0.9], glass: LIT_GLASS},
  });
  addBlock(builder, surface, {plan, height: height - 3.2, cornice: PALE_STONE, piers: surface, windows: WINDOWS, y: 3.2});
  builder.addPrism(FLAT_ROOF, {plan: insetPolygon(plan, 0.4), height: 0.15, y: height});
  addBalustrade(builder, PALE_STONE, {plan, y: height});
  builder.mirrorX(() => addFlagpole(builder, {height: 3, pattern: RED_FLAG, flagWidth: 1.5, x: width / 2 - 0.7, y: height, z: DEPTH / 2 - 0.7}));
  addUplights(builder, {plan});
}

/** The domed bank of 1923. */
function addBank(builder: Builder): void {
  addFrontage(builder, PALE_STONE, 16, 10.5);
  addColonnade(builder, MARBLE, {length: 6, count: 6, height: 5.6, y: 3.2, z: DEPTH / 2 + 0.7});
  addArcade(builder, PALE_STONE, {length: 7.2, height: 3.2, depth: 1.4, count: 3, z: DEPTH / 2 + 0.7});
  builder.addBox(PALE_STONE, {width: 7.2, height: 3.2, depth: 8, y: 8.8, z: 1.8});
  addPediment(builder, PALE_STONE, {width: 5, depth: 1, y: 12, z: 5.2});
  addDrum(builder, PALE_STONE, {radius: 3.4, height: 2.6, sides: 8, glass: LIT_GLASS, y: 12, z: 1.4});
  addDome(builder, BUND_GRANITE, {radius: 3.1, ribs: PALE_STONE, finial: 'spike', y: 14.6, z: 1.4});
}

function addCustomHouse(builder: Builder): void {
  const clockStage = createRectangle(4.4, 4.4);
  addFrontage(builder, BUND_GRANITE, 11, 14);
  addColonnade(builder, PALE_STONE, {length: 5, count: 4, height: 3.2, columnRadius: 0.34, z: DEPTH / 2 + 0.6});
  builder.addAtPose({y: 14, z: 1}, () => {
    addBlock(builder, BUND_GRANITE, {plan: createRectangle(6.2, 6.2), height: 4, cornice: PALE_STONE, piers: BUND_GRANITE, windows: WINDOWS});
    addBlock(builder, BUND_GRANITE, {plan: clockStage, height: 5.4, cornice: PALE_STONE, decorateFacade: () => builder.addClock({radius: 1.6, y: 2.7}), y: 4});
    addSetbacks(builder, BUND_GRANITE, {
      tiers: [
        {width: 3.2, height: 2.8},
        {width: 2, height: 1.6},
      ],
      cornice: PALE_STONE,
      windows: {spacing: 0.9},
      y: 9.4,
    });
    addFlagpole(builder, {height: 3.4, pattern: RED_FLAG, y: 13.8});
  });
}

function addPeaceHotel(builder: Builder): void {
  addFrontage(builder, HOTEL_GRANITE, 9, 15.5);
  addBlock(builder, HOTEL_GRANITE, {plan: createRectangle(6, 6), height: 3.4, cornice: PALE_STONE, piers: HOTEL_GRANITE, windows: WINDOWS, y: 15.5, z: 1});
  addHipRoof(builder, PYRAMID_COPPER, {width: 5.6, depth: 5.6, height: 7, overhang: 0, y: 18.9, z: 1});
  addFinial(builder, RED_BRICK, {height: 2, y: 25.5, z: 1});
}

export const bund: Landmark = {
  site: 'waterfront',
  floodlight: 0xffc060,
  maxHiddenFraction: 0.1,
  yaws: [0],
  build(builder) {
    builder.addAtPose({x: -11}, () => addBank(builder));
    builder.addAtPose({x: 3.5}, () => addCustomHouse(builder));
    builder.addAtPose({x: 14.5}, () => addPeaceHotel(builder));
  },
};
