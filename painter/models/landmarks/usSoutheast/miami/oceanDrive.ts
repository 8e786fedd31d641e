import {type Builder, type Color, createRoundedRectangle, insetPolygon, type Landmark, mixColors, type Surface} from '@veduta/painter/models/kit';
import {getProp} from '@veduta/painter/models/life/registry';
import {addTree} from '@veduta/painter/models/nature/trees';
import {addAwning, addBand, addTheatreSign, addWindowGrid, POOL_WATER, WHITE_PAINT} from '@veduta/painter/models/parts';

interface Hotel {
  wall: Color;
  accent: Color;
  neon: Color;
  storeyCount: number;
  cornerRadius: number;
  finHeight: number;
}

const HOTELS: readonly Hotel[] = [
  {wall: 0xffc0d0, accent: 0xffffff, neon: 0xff4c9c, storeyCount: 4, cornerRadius: 2, finHeight: 3},
  {wall: 0xfffaee, accent: 0xffdc68, neon: 0x3c90ff, storeyCount: 5, cornerRadius: 0.4, finHeight: 8},
  {wall: 0xa8ecdc, accent: 0xffffff, neon: 0xff7c68, storeyCount: 4, cornerRadius: 3, finHeight: 4.5},
];
const PINK_SIDEWALK: Surface = {color: 0xe8b0a4, material: 'paving'};
const HOTEL_SIZE = {width: 10, depth: 9};
const STOREY_HEIGHT = 2.7;
const ROW_LENGTH = 33;

/** A stepped centre bay that rises into a fin with a blade sign. */
function addFin(builder: Builder, hotel: Hotel, neon: Surface): void {
  const roofHeight = hotel.storeyCount * STOREY_HEIGHT;
  const top = roofHeight + hotel.finHeight;
  builder.addBox({color: hotel.wall, material: 'plaster'}, {width: 5, height: hotel.finHeight * 0.35, depth: 1.2, y: roofHeight, z: -0.6});
  builder.addBox({color: hotel.accent, material: 'plaster'}, {width: 3, height: top - hotel.finHeight * 0.35, depth: 1.7});
  builder.addBox(WHITE_PAINT, {width: 1.7, height: top - STOREY_HEIGHT, depth: 2.4, y: STOREY_HEIGHT});
  addTheatreSign(builder, {width: 1.3, height: top * 0.55, color: hotel.neon, y: top * 0.42, z: 1.2});
  for (const y of [0.2, 0.8]) builder.addBox(neon, {width: 2.2 - y, height: 0.25, depth: 2.8 - y, y: top + y});
  builder.addCylinder(WHITE_PAINT, {radius: 0.3, topRadius: 0.06, height: 3, y: top});
}

function addHotel(builder: Builder, hotel: Hotel): void {
  const {width, depth} = HOTEL_SIZE;
  const plan = createRoundedRectangle(width, depth, hotel.cornerRadius, 4);
  const height = hotel.storeyCount * STOREY_HEIGHT;
  const stucco: Surface = {color: hotel.wall, material: 'plaster', floodlight: mixColors(hotel.neon, 0xffffff, 0.2)};
  const neon: Surface = {color: hotel.neon, material: 'neon', emission: 0.9};
  builder.addPrism(stucco, {plan, height});
  builder.forEachFacade(plan, facade => addWindowGrid(builder, {width: facade.width, height, spacing: 1.5, storeyHeight: STOREY_HEIGHT, fill: [0.6, 0.4], y: -0.25}));
  builder.addPrism(stucco, {plan, holes: [insetPolygon(plan, 0.3)], height: 0.9, y: height});
  builder.addPrism(WHITE_PAINT, {plan: insetPolygon(plan, 0.3), height: 0.2, y: height});
  builder.addBox(POOL_WATER, {width: 5, height: 0.3, depth: 2.6, y: height, z: -1.2});
  // A concrete sunshade, edged in neon, runs over each row of windows.
  for (let storey = 1; storey <= hotel.storeyCount; storey++) {
    addBand(builder, {color: hotel.accent, material: 'plaster'}, {plan, height: 0.14, projection: 0.45, y: storey * STOREY_HEIGHT - 0.3});
    addBand(builder, neon, {plan, height: 0.2, projection: 0.47, y: storey * STOREY_HEIGHT - 0.5});
  }
  builder.addAtPose({z: depth / 2}, () => addFin(builder, hotel, neon));
  addAwning(builder, {width: 6, color: hotel.neon, y: 2.3, z: depth / 2 + 0.8});
}

export const oceanDrive: Landmark = {
  site: 'waterfront',
  floodlight: 0x9060a0,
  yaws: [0],
  maxHiddenFraction: 0.1,
  build(builder) {
    builder.addBox(PINK_SIDEWALK, {width: ROW_LENGTH + 1, height: 0.08, depth: 4, z: 3.1});
    builder.repeatAlong({length: ROW_LENGTH, count: HOTELS.length, z: -3}, ({index}) => addHotel(builder, HOTELS[index]));
    builder.repeatAlong({length: ROW_LENGTH - 1, count: HOTELS.length, includesEnds: true, x: 0.5, z: 4.6}, () => addTree(builder, {species: 'coconutPalm', radius: 2.6}));
    builder.addFeature(() => builder.repeatAlong({length: ROW_LENGTH, count: HOTELS.length, z: 6}, () => getProp('classicCar').build(builder)));
  },
};
