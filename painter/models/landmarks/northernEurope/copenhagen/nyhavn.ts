import {type Builder, type Color, createRectangle, type Landmark, listPoints, type Surface} from '@veduta/painter/models/kit';
import {addBoatLantern, addHull} from '@veduta/painter/models/life/boatParts';
import {
  addAwning,
  addBasin,
  addChimney,
  addGableRoof,
  addRange,
  addWindow,
  DANISH_FLAG,
  DARK_IRON,
  FLAGSTONES,
  GRANITE,
  POOL_WATER,
  RED_BRICK,
  TERRACOTTA,
  TIMBER,
  WHITE_PAINT,
} from '@veduta/painter/models/parts';

interface MerchantHouse {
  color: Color;
  storeyCount: number;
  roof: Surface;
  hasFrontGable: boolean;
}

const BLACK_TILE: Surface = {color: 0x4c5260, material: 'tile'};
const HOUSES: readonly MerchantHouse[] = [
  {color: 0x6cacdc, storeyCount: 4, roof: TERRACOTTA, hasFrontGable: true},
  {color: 0xd8503c, storeyCount: 5, roof: BLACK_TILE, hasFrontGable: false},
  {color: 0xf8c838, storeyCount: 5, roof: TERRACOTTA, hasFrontGable: true},
  {color: 0x8cbca0, storeyCount: 4, roof: TERRACOTTA, hasFrontGable: false},
  {color: 0xf08c3c, storeyCount: 6, roof: TERRACOTTA, hasFrontGable: true},
  {color: 0x4880c0, storeyCount: 5, roof: BLACK_TILE, hasFrontGable: false},
  {color: 0xf4b4a0, storeyCount: 4, roof: TERRACOTTA, hasFrontGable: true},
];

const HOUSE = {width: 5, depth: 7, storeyHeight: 2.4};
const ROW_LENGTH = HOUSE.width * HOUSES.length;
const QUAY_HEIGHT = 1.1;
const WATER_HEIGHT = 0.4;

function addMerchantHouse(builder: Builder, {color, storeyCount, roof, hasFrontGable}: MerchantHouse): void {
  const {width, depth, storeyHeight} = HOUSE;
  const wall: Surface = {color, material: 'plaster'};
  const height = storeyCount * storeyHeight;
  const windows = {spacing: 1.4, storeyHeight, frame: WHITE_PAINT, hasBars: true};
  addRange(builder, wall, {width, depth, height, roof, roofHeight: 3.8, windows, dormerRowCount: hasFrontGable ? 0 : 1});
  addChimney(builder, RED_BRICK, {height: 1.8, x: 1.6, y: height + 3});
  if (hasFrontGable) {
    addGableRoof(builder, roof, {width: width - 0.6, depth: depth / 2, height: 3.2, overhang: 0.15, wall, bargeboard: WHITE_PAINT, y: height, z: depth / 4 + 0.15});
    addWindow(builder, {...windows, width: 0.8, height: 1.2, y: height + 0.5, z: depth / 2 + 0.15});
  }
  addAwning(builder, {width: width - 0.6, color: 0xf4ead4, y: 2.5, z: depth / 2});
}

function addSchooner(builder: Builder, color: Color): void {
  addHull(builder, {length: 12, beam: 3, freeboard: 1.1, color, sheer: [0.3, 0.7]});
  builder.addBox(WHITE_PAINT, {width: 2, height: 0.9, depth: 1.5, x: -4, y: 1.1});
  builder.addBeam(TIMBER, {from: [5, 1.7, 0], to: [8, 2.5, 0], thickness: 0.22});
  for (const [x, height] of listPoints([2.4, 13], [-2, 11])) {
    builder.addCylinder(TIMBER, {radius: 0.2, topRadius: 0.12, height, x});
    builder.addTube(WHITE_PAINT, {path: listPoints([x, 2.7, 0], [x - 3.8, 3, 0]), radius: 0.28});
  }
  builder.addTrim(() => builder.addWire(DARK_IRON, {path: listPoints([8, 2.5, 0], [2.4, 12.6, 0], [-2, 10.6, 0], [-6, 1.6, 0]), thickness: 0.08}));
  builder.addFlag({width: 2.2, height: 1.5, pattern: DANISH_FLAG, x: 2.4, y: 13});
  addBoatLantern(builder, -4, 2.4);
}

function addCanal(builder: Builder): void {
  addBasin(builder, GRANITE, {plan: createRectangle(ROW_LENGTH + 1, 7.4), height: WATER_HEIGHT + 0.2, water: {...POOL_WATER, color: 0x3ca8c8}});
  builder.repeatAlong({length: ROW_LENGTH - 2, count: 2, x: -0.6, y: WATER_HEIGHT}, ({index}) => addSchooner(builder, index === 0 ? 0x28344c : 0xa8382c));
}

export const nyhavn: Landmark = {
  site: 'waterfront',
  floodlight: 0xe0b080,
  maxHiddenFraction: 0.04,
  yaws: [0],
  build(builder) {
    builder.addBox(FLAGSTONES, {width: ROW_LENGTH + 1, height: QUAY_HEIGHT, depth: 10, z: -3.6});
    builder.repeatAlong({length: ROW_LENGTH, count: HOUSES.length, y: QUAY_HEIGHT, z: -4.8}, ({index}) => addMerchantHouse(builder, HOUSES[index]));
    builder.addAtPose({z: 4.8}, () => addCanal(builder));
  },
};
