import {
  type Builder,
  createCircle,
  createRectangle,
  getCosine,
  getSine,
  interpolate,
  type Landmark,
  listPoints,
  type Point2,
  type Point3,
  type Polygon,
  sampleRange,
  type Surface,
} from '@veduta/painter/models/kit';
import {addBlock, addGlassTower, addLatticeTower, addTruss, CONCRETE} from '@veduta/painter/models/parts';

const ORANGE: Surface = {color: 0xf45c34, material: 'metal'};
const WHITE: Surface = {color: 0xfdf6ec, material: 'metal'};
const DECK_CLADDING: Surface = {color: 0xfdf6ec, material: 'plaster', floodlight: 0xe0e8ff};
const DECK_GLASS: Surface = {color: 0x4a78a4, material: 'curtainWall'};
const FOOT_TOWN: Surface = {color: 0x9c7c6c, material: 'concrete'};

const MAIN_DECK = 27;
const TOP_DECK = 54;
const ANTENNA_BASE = 68;
const LEG_LEVELS = [0.6, 4.4, 8, 11.4, 14.6, 17.6];
const SHAFT_LEVELS = [17.6, 22.6, MAIN_DECK, 31, 34.6, 38, 41, 44, 46.8, 49.4, 51.8, TOP_DECK, 57, 59.4, 61.7, 63.9, 66, ANTENNA_BASE];
/** The aviation bands, as rows of `SHAFT_LEVELS`. */
const WHITE_ROWS = [5, 6, 10, 11, 14, 15];

function getHalfWidth(y: number): number {
  return 11 * Math.exp(-y / 19.5) + 0.45;
}

function getLegWidth(y: number): number {
  return Math.min(getHalfWidth(y), 2.2 + y * 0.17);
}

function addLegArch(builder: Builder): void {
  const girderHeight = LEG_LEVELS[3];
  const lowerChord = sampleRange(9, (fraction): Point3 => {
    const y = 5 + 5.4 * getSine(fraction * 180);
    return [5.9 * getCosine(fraction * 180), y, getHalfWidth(y)];
  });
  addTruss(builder, ORANGE, {lowerChord, upperChord: lowerChord.map(([x]): Point3 => [x * 0.8, girderHeight, getHalfWidth(girderHeight)]), thickness: 0.36});
}

function addObservatory(builder: Builder, {plan, y, height}: {plan: Polygon; y: number; height: number}): void {
  builder.addLoft(DECK_CLADDING, {plan, rings: listPoints([-0.9, 0.9], [-0.3, -0.1], [0.2, -0.1]), y});
  addGlassTower(builder, DECK_GLASS, {plan, height, spandrels: DECK_CLADDING, spandrelFraction: 0.36, mullions: DECK_CLADDING, spacing: 1, litFraction: 1, y: y + 0.2});
  builder.addLoft(DECK_CLADDING, {plan, rings: listPoints([0, -0.15], [0.3, -0.15], [0.6, 0.8]), y: y + height});
}

function addAntenna(builder: Builder): void {
  const profile = sampleRange(5, (fraction): Point2 => [interpolate(0.6, 0.16, fraction), fraction * 10.5]);
  builder.addLathe(row => (row % 2 === 0 ? WHITE : ORANGE), {profile, y: ANTENNA_BASE});
  builder.addBeacon({y: ANTENNA_BASE + 10.6});
}

export const tokyoTower: Landmark = {
  site: 'ground',
  apron: 'garden',
  floodlight: 0xffb868,
  maxHiddenFraction: 0.1,
  build(builder) {
    addBlock(builder, FOOT_TOWN, {plan: createRectangle(12, 12), height: 4.6, cornice: CONCRETE, windows: {fill: [0.8, 0.45]}});
    builder.repeatAround({count: 4}, () => {
      builder.addBox(CONCRETE, {width: 3.4, height: 1, depth: 3.4, x: 10, z: 10});
      builder.addLight({radius: 14, color: 0xff9040, intensity: 2.5, x: 8, y: 2, z: 8});
      addLegArch(builder);
    });
    addLatticeTower(builder, ORANGE, {levels: LEG_LEVELS, getHalfWidth, getLegWidth, thickness: 0.48});
    addLatticeTower(builder, row => (WHITE_ROWS.includes(row) ? WHITE : ORANGE), {levels: SHAFT_LEVELS, getHalfWidth, thickness: 0.44});
    builder.addBox(CONCRETE, {width: 1.5, height: MAIN_DECK, depth: 1.5});
    addObservatory(builder, {plan: createRectangle(8.8, 8.8, 1.4), y: MAIN_DECK, height: 3.4});
    addObservatory(builder, {plan: createCircle(2.4, 10), y: TOP_DECK, height: 1.8});
    addAntenna(builder);
  },
};
