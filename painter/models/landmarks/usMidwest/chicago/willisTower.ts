import {type Builder, createRectangle, insetPolygon, type Landmark, type Surface} from '@veduta/painter/models/kit';
import {addBand, addGlassTower, LAWN, WHITE_PAINT} from '@veduta/painter/models/parts';

const BRONZE_GLASS: Surface = {color: 0x5c6c84, material: 'curtainWall'};
const BLACK_ALUMINIUM: Surface = {color: 0x3c404c, material: 'plaster'};
const LOUVRES: Surface = {color: 0x1e2028, material: 'plaster'};
const ROOF_DECK: Surface = {color: 0x8c9098, material: 'concrete'};
const ANTENNA_WHITE: Surface = {...WHITE_PAINT, floodlight: 0xb0d8ff};

const TUBE_WIDTH = 4.9;
const ROOF_HEIGHT = 68;
/** The nine bundled tubes, in rows from the back. They end at floors 50, 66, 90 and 108. */
const TUBE_HEIGHTS = [
  [31, 56, 41],
  [ROOF_HEIGHT, ROOF_HEIGHT, 56],
  [41, 56, 31],
];
const PLANT_FLOOR_HEIGHTS = [18, 39, 54, 65.6];
const ANTENNA_HEIGHT = 15;

function addBundledTube(builder: Builder, height: number): void {
  const plan = createRectangle(TUBE_WIDTH, TUBE_WIDTH);
  addGlassTower(builder, BRONZE_GLASS, {
    plan,
    height,
    spandrels: BLACK_ALUMINIUM,
    spandrelFraction: 0.42,
    cornerPosts: BLACK_ALUMINIUM,
    spacing: 1.5,
    storeyHeight: 1.7,
    litFraction: 0.36,
  });
  builder.addPrism(ROOF_DECK, {plan: insetPolygon(plan, -0.15), height: 0.45, y: height});
  for (const y of PLANT_FLOOR_HEIGHTS.filter(floorHeight => floorHeight < height)) addBand(builder, LOUVRES, {plan, height: 1.7, projection: 0.1, y});
}

function addAntenna(builder: Builder): void {
  builder.addCylinder(ANTENNA_WHITE, {radius: 0.52, height: 5});
  builder.addCylinder(ANTENNA_WHITE, {radius: 0.32, topRadius: 0.13, height: ANTENNA_HEIGHT});
  builder.addFeature(() => builder.mirrorZ(() => builder.addCylinder(ANTENNA_WHITE, {radius: 0.1, height: 3.6, z: 1.6})));
  builder.addBeacon({y: ANTENNA_HEIGHT});
}

export const willisTower: Landmark = {
  site: 'ground',
  apron: 'plaza',
  floodlight: 0x607090,
  build(builder) {
    addGlassTower(builder, BRONZE_GLASS, {plan: createRectangle(18, 18), height: 3.6, spandrels: ROOF_DECK, mullions: BLACK_ALUMINIUM, litFraction: 1});
    builder.addPrism(LAWN, {plan: createRectangle(17, 17), height: 0.15, y: 3.6});
    TUBE_HEIGHTS.forEach((heights, row) =>
      heights.forEach((height, column) => builder.addAtPose({x: (column - 1) * TUBE_WIDTH, z: (row - 1) * TUBE_WIDTH}, () => addBundledTube(builder, height))),
    );
    for (const x of [-TUBE_WIDTH - 0.3, 0.3]) builder.addAtPose({x, y: ROOF_HEIGHT}, () => addAntenna(builder));
  },
};
