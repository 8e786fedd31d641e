import {
  type Builder,
  createCircle,
  createRectangle,
  type Landmark,
  listPoints,
  mirrorPolygon,
  type Point2,
  sampleRange,
  shadeSurface,
  type Surface,
} from '@veduta/painter/models/kit';
import {
  addBlock,
  addChevronBand,
  addCupola,
  addDrum,
  addGothicStage,
  addGothicTower,
  addLozengeRow,
  addPatternedRoof,
  addSpire,
  addTraceryGable,
  addUplights,
  DARK_OPENING,
  type GothicStyle,
  GREEN_COPPER,
} from '@veduta/painter/models/parts';

const SANDSTONE: Surface = {color: 0xcfc2a8, material: 'stone'};
const TRACERY = shadeSurface(SANDSTONE, 1.1);
const GOTHIC: GothicStyle = {trim: TRACERY, glass: {color: 0x444c68, material: 'window', emission: 0.6}};
const GREEN_TILES: Surface = {color: 0x3f8468, material: 'tile'};
const YELLOW_TILES: Surface = {color: 0xecc040, material: 'tile'};
const WHITE_TILES: Surface = {color: 0xf0ead8, material: 'tile'};
const BLACK_TILES: Surface = {color: 0x343c48, material: 'tile'};
const GREY_TILES: Surface = {color: 0x84989c, material: 'tile'};
const CHEVRON_TILES = [GREEN_TILES, YELLOW_TILES, BLACK_TILES, WHITE_TILES, GREY_TILES];

const NAVE = {length: 21, depth: 14, height: 12, roofHeight: 17, x: -5};
const CHOIR = {length: 12, depth: 13, roofHeight: 12, x: 11.5};
const SOUTH_TOWER = {x: 6.5, z: 9};
/** The south tower tapers without a break from the ground to its tip. */
const SOUTH_TOWER_STAGES = [
  {plan: createRectangle(7.2, 7.2), height: 14, buttressWidth: 1.7},
  {plan: createRectangle(6.2, 6.2), height: 12, buttressWidth: 1.5},
  {plan: createRectangle(5, 5), height: 10, buttressWidth: 1.4},
  {plan: createCircle(2.5, 8), height: 9, buttressWidth: 0.85},
];
const SPIRE_HEIGHT = 26;
const WEST_FRONT = {width: 4.4, height: 16, x: -17};
const DOUBLE_EAGLE = mirrorPolygon(
  listPoints(
    [0, 0],
    [0.9, 0.4],
    [0.4, 1.5],
    [1.8, 1],
    [1, 2.4],
    [2.7, 2.2],
    [2.2, 3.1],
    [3.2, 3.6],
    [2.6, 4.2],
    [3.2, 5.8],
    [0.9, 4.3],
    [0.8, 5.6],
    [1.7, 5.9],
    [0.6, 6.7],
    [0, 5.2],
  ),
);

function decorateNaveRoof(builder: Builder, slopeLength: number): void {
  const row = {length: NAVE.length, count: 6};
  const chevron = {...row, height: 0.82, amplitude: 2};
  const lozenges = {...row, height: 3.6, y: 9.5};
  for (let index = 0; index < 9; index++) addChevronBand(builder, CHEVRON_TILES[index % CHEVRON_TILES.length], {...chevron, y: index * chevron.height});
  addLozengeRow(builder, YELLOW_TILES, lozenges);
  addLozengeRow(builder, BLACK_TILES, {...lozenges, fill: 0.5, z: 0.1});
  CHEVRON_TILES.slice(1).forEach((tiles, index) => addChevronBand(builder, tiles, {...chevron, y: slopeLength - chevron.amplitude - (index + 1) * chevron.height}));
}

function decorateChoirRoof(builder: Builder, slopeLength: number): void {
  for (const y of [0.4, slopeLength - 2]) addLozengeRow(builder, YELLOW_TILES, {length: CHOIR.length, count: 8, height: 1.7, y});
  builder.addPanel(WHITE_TILES, {width: 7.4, height: 8.4, x: 1.9, y: 2.7, layer: 4});
  builder.addShape(BLACK_TILES, {outline: DOUBLE_EAGLE, x: 1.9, y: 3.4, layer: 8});
  builder.addPanel(YELLOW_TILES, {width: 1.2, height: 1.6, x: 1.9, y: 5.8, layer: 12});
}

function addHalls(builder: Builder): void {
  const walls = {...GOTHIC, height: NAVE.height, spacing: 4.2};
  addGothicStage(builder, SANDSTONE, {...walls, plan: createRectangle(NAVE.length, NAVE.depth), hasGables: true, x: NAVE.x});
  addPatternedRoof(builder, GREEN_TILES, {...NAVE, height: NAVE.roofHeight, y: NAVE.height, decorateSlope: slopeLength => decorateNaveRoof(builder, slopeLength)});
  addGothicStage(builder, SANDSTONE, {...walls, plan: createRectangle(CHOIR.length + 6, CHOIR.depth, 3), x: CHOIR.x});
  addPatternedRoof(builder, GREEN_TILES, {...CHOIR, height: CHOIR.roofHeight, y: NAVE.height, decorateSlope: slopeLength => decorateChoirRoof(builder, slopeLength)});
  const apseProfile = sampleRange(13, (fraction): Point2 => [(CHOIR.depth / 2) * (1 - fraction), CHOIR.roofHeight * fraction]);
  builder.addLathe(row => CHEVRON_TILES[row % CHEVRON_TILES.length], {profile: apseProfile, sides: 8, x: CHOIR.x + CHOIR.length / 2, y: NAVE.height, scale: [0.48, 1, 1]});
}

function addSouthTower(builder: Builder): void {
  const top = addGothicTower(builder, SANDSTONE, {...GOTHIC, spacing: 2.8, hasGables: true, stages: SOUTH_TOWER_STAGES});
  addSpire(builder, SANDSTONE, {radius: 2.6, height: SPIRE_HEIGHT, ribs: TRACERY, finial: 'cross', y: top});
  builder.repeatAround({count: 8, radius: 1.4, y: top + 8}, () => addTraceryGable(builder, TRACERY, {width: 1.2, height: 2.8}));
  builder.addLight({radius: 24, x: 5, y: 34, z: 10});
}

/** The Romanesque west front and its two octagonal Heathen Towers. */
function addWestFront(builder: Builder): void {
  const {width, height} = WEST_FRONT;
  const storeyHeight = 3.4;
  addBlock(builder, SANDSTONE, {plan: createRectangle(width, NAVE.depth + 1), height, cornice: TRACERY, windows: {shape: 'round', spacing: 4, storeyHeight: 5, fill: [0.3, 0.55]}});
  builder.mirrorZ(() =>
    builder.addAtPose({y: height, z: 4.6}, () => {
      for (const storey of [0, 1, 2]) addDrum(builder, SANDSTONE, {radius: 2, height: storeyHeight, sides: 8, glass: DARK_OPENING, y: storey * storeyHeight});
      addSpire(builder, SANDSTONE, {radius: 2, height: 8, ribs: TRACERY, finial: 'spike', y: storeyHeight * 3});
    }),
  );
}

/** The north tower was never finished, and ends in a Renaissance cap. */
function addNorthTower(builder: Builder): void {
  addGothicStage(builder, SANDSTONE, {...GOTHIC, plan: createRectangle(6, 6), height: 23, spacing: 3});
  addCupola(builder, SANDSTONE, {radius: 2.6, height: 3.6, roof: GREEN_COPPER, shape: 'bulbous', y: 23});
}

export const stStephensCathedral: Landmark = {
  site: 'ground',
  isSacred: true,
  apron: 'plaza',
  floodlight: 0xffe4b8,
  maxHiddenFraction: 0.14,
  yaws: [0],
  build(builder) {
    addHalls(builder);
    builder.addAtPose(SOUTH_TOWER, () => addSouthTower(builder));
    builder.addAtPose({x: SOUTH_TOWER.x, z: -7.5}, () => addNorthTower(builder));
    builder.addAtPose({x: WEST_FRONT.x}, () => addWestFront(builder));
    addUplights(builder, {plan: createRectangle(38, NAVE.depth + 4)});
  },
};
