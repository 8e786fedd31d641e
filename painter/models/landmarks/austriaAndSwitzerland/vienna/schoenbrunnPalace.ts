import {
  type Builder,
  createArch,
  createRectangle,
  getCosine,
  getSine,
  type Landmark,
  listPoints,
  mirrorPolygon,
  type Point3,
  sampleRange,
  smoothCurve,
  type Surface,
} from '@veduta/painter/models/kit';
import {addTree} from '@veduta/painter/models/nature/trees';
import {
  addArcade,
  addBand,
  addBlock,
  addCornice,
  addFountain,
  addHipRoof,
  addPedestal,
  addRailing,
  addStairs,
  addStatuette,
  addStatuetteRow,
  addUplights,
  DARK_IRON,
  GOLD,
  LAWN,
  LIT_GLASS,
  PALE_STONE,
  WHITE_PAINT,
  type WindowGridStyle,
} from '@veduta/painter/models/parts';

const IMPERIAL_YELLOW: Surface = {color: 0xfcc850, material: 'plaster'};
const ROOF_TILES: Surface = {color: 0x9c7464, material: 'tile'};
const GRAVEL: Surface = {color: 0xf0e4c8, material: 'paving', floodlight: 0};
const GARDEN_LAWN: Surface = {...LAWN, floodlight: 0};
const RED_FLOWERS: Surface = {color: 0xe04450, material: 'foliage', floodlight: 0};
const BAY_WIDTH = 2.2;
const WINDOWS: WindowGridStyle = {spacing: BAY_WIDTH, storeyHeight: 3.2, fill: [0.28, 0.5], frame: {color: 0x3c7458, material: 'wood'}};

const PALACE_Z = 1;
const WINGS = {width: 38, depth: 6, height: 10};
const CENTRAL_BLOCK = {width: 12, depth: 7.6, height: 13.4};
const END_PAVILION = {width: 6, depth: 8.6, height: 10.2, x: 17};
const HILL = {width: 28, depth: 12, height: 13, z: -8.5};
const HILL_TREES = listPoints([12.6, 8, 0], [14.6, 3, 2], [14.6, 1.5, -3], [17, 0, -0.5]);
const PARTERRE = {width: 13, depth: 5.4, x: 11.5, z: 10.6};

function addPalaceBlock(builder: Builder, {width, depth, height}: typeof WINGS): void {
  const plan = createRectangle(width, depth);
  addBlock(builder, IMPERIAL_YELLOW, {plan, height, cornice: WHITE_PAINT, windows: WINDOWS});
  addBand(builder, WHITE_PAINT, {plan, y: 3.1});
  addHipRoof(builder, ROOF_TILES, {width: width - 1, depth: depth - 1, height: 2, overhang: 0, y: height});
  builder.forEachFacade(plan, facade => {
    addRailing(builder, WHITE_PAINT, {length: facade.width, thickness: 0.16, height: 0.6, y: height});
    builder.repeatAlong({length: facade.width - 0.6, spacing: BAY_WIDTH, includesEnds: true}, () => {
      builder.addTrim(() => builder.addPanel(WHITE_PAINT, {width: 0.22, height: height - 3.4, y: 3}));
      addStatuette(builder, WHITE_PAINT, {height: 1.2, y: height + 0.5});
    });
  });
}

function addPalace(builder: Builder): void {
  const frontZ = CENTRAL_BLOCK.depth / 2;
  addPalaceBlock(builder, WINGS);
  addPalaceBlock(builder, CENTRAL_BLOCK);
  builder.addExtrusion(WHITE_PAINT, {outline: createArch({width: 2.8, height: 2.4}), depth: 0.6, y: CENTRAL_BLOCK.height, z: frontZ});
  builder.addClock({radius: 0.8, rim: GOLD, y: CENTRAL_BLOCK.height + 1.2, z: frontZ + 0.3});
  addArcade(builder, WHITE_PAINT, {length: 7, height: 3, depth: 2, count: 5, z: frontZ + 1});
  addRailing(builder, DARK_IRON, {length: 7, y: 3, z: frontZ + 1.9});
  builder.mirrorX(() => {
    builder.addAtPose({x: END_PAVILION.x, z: 0.8}, () => addPalaceBlock(builder, END_PAVILION));
    addStairs(builder, WHITE_PAINT, {width: 1.8, height: 3, depth: 5, x: 3.4, z: frontZ + 1, yaw: 76});
  });
  addUplights(builder, {plan: createRectangle(WINGS.width, CENTRAL_BLOCK.depth)});
}

/** The arcaded belvedere on the hill, under its eagle. */
function addGloriette(builder: Builder): void {
  const eagle = mirrorPolygon(listPoints([0.6, 0], [0.4, 0.8], [1.7, 2], [0.3, 1.6], [0, 2.3]));
  const height = 5.8;
  addBlock(builder, IMPERIAL_YELLOW, {
    plan: createRectangle(7, 3.4),
    height,
    cornice: WHITE_PAINT,
    piers: WHITE_PAINT,
    windows: {shape: 'round', spacing: 2.1, storeyHeight: height, fill: [0.62, 0.78], glass: LIT_GLASS},
  });
  addPedestal(builder, WHITE_PAINT, {width: 4, depth: 2, height: 1, y: height});
  builder.addExtrusion(WHITE_PAINT, {outline: eagle, depth: 0.5, y: height + 1});
  builder.mirrorX(() => {
    addArcade(builder, PALE_STONE, {length: 6, height: 4.4, depth: 1.4, count: 3, x: 6.5});
    addCornice(builder, IMPERIAL_YELLOW, {plan: createRectangle(6, 1.4), x: 6.5, y: 4.4});
    addStatuetteRow(builder, WHITE_PAINT, {length: 4, count: 3, height: 1, x: 7.3, y: 4.9});
  });
  builder.addLight({radius: 12, y: 2, z: 4});
}

function addParterre(builder: Builder): void {
  const scroll = sampleRange(20, (fraction): Point3 => [(2 - fraction * 1.6) * getSine(fraction * 560), 0.35, (2 - fraction * 1.6) * getCosine(fraction * 560)]);
  builder.addPrism(GARDEN_LAWN, {plan: createRectangle(PARTERRE.width, PARTERRE.depth, 0.8), height: 0.35});
  builder.addFeature(() => builder.repeatAlong({length: PARTERRE.width - 0.8, count: 3}, () => builder.addWire(RED_FLOWERS, {path: scroll, thickness: 0.4})));
}

function addGlorietteHill(builder: Builder): void {
  const profile = smoothCurve(listPoints([0.62, 0], [0.52, 0.4], [0.44, 0.85], [0.36, 1]), 2);
  builder.addLathe(GARDEN_LAWN, {profile, sides: 28, scale: [HILL.width, HILL.height, HILL.depth]});
  builder.addAtPose({y: HILL.height}, () => addGloriette(builder));
  builder.mirrorX(() => HILL_TREES.forEach(([x, y, z]) => builder.addAtPose({x, y, z}, () => addTree(builder, {species: 'conifer', foliage: 'summer', radius: 2}))));
}

export const schoenbrunnPalace: Landmark = {
  site: 'ground',
  apron: 'garden',
  floodlight: 0xffdca0,
  maxHiddenFraction: 0.08,
  yaws: [0],
  build(builder) {
    builder.addAtPose({z: PALACE_Z}, () => addPalace(builder));
    builder.addAtPose({z: HILL.z}, () => addGlorietteHill(builder));
    builder.addBox(GRAVEL, {width: WINGS.width + 1, height: 0.15, depth: 10, z: 9});
    builder.mirrorX(() => builder.addAtPose({x: PARTERRE.x, z: PARTERRE.z}, () => addParterre(builder)));
    addFountain(builder, WHITE_PAINT, {radius: 2.4, z: PARTERRE.z + 0.4});
  },
};
