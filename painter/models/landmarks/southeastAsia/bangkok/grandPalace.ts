import {type Builder, createArch, createRectangle, type Landmark, listPoints, sampleRange, scalePolygon, smoothCurve, type Surface} from '@veduta/painter/models/kit';
import {
  addBlock,
  addDome,
  addStairs,
  addThaiHall,
  addThaiRoof,
  addUplights,
  addWindow,
  createRedentedSquare,
  DARK_OPENING,
  GOLD,
  MARBLE,
  THAI_GREEN_TILE,
  THAI_ORANGE_TILE,
  WHITE_PAINT,
  type WindowGridStyle,
} from '@veduta/painter/models/parts';

const BLUE_TILE: Surface = {color: 0x30488c, material: 'tile'};
const CREAM_STUCCO: Surface = {color: 0xf8ecd0, material: 'plaster'};
const WINDOWS: WindowGridStyle = {spacing: 1.7, storeyHeight: 3.2, shape: 'round', frame: WHITE_PAINT};

const WALL_HEIGHT = 7;
const PAVILION_X = 12;
const SPIRE_TIER_COUNT = 6;
const CHEDI_PROFILE = [
  ...listPoints([6, 0], [6, 3], [5.4, 3.2], [5.4, 5.5], [4.9, 5.7], [5.1, 6.6], [4.5, 6.9], [4.7, 7.8], [4.1, 8.1], [4.3, 9]),
  ...smoothCurve(listPoints([4.2, 9.4], [3.5, 11], [3.2, 14], [2, 15.6]), 3),
];

/** A prasat spire: gilded tiers that shrink into a needle. */
function addPrasatSpire(builder: Builder): void {
  for (let tier = 0; tier < SPIRE_TIER_COUNT; tier++) {
    const plan = createRedentedSquare(5 * 0.78 ** tier);
    builder.addPrism(THAI_GREEN_TILE, {plan: scalePolygon(plan, 0.76), height: 0.55, y: tier - 0.55});
    builder.addPrism(GOLD, {plan, height: 0.45, y: tier});
  }
  builder.addLathe(GOLD, {profile: listPoints([0.7, -0.6], [0.35, 1.4], [0.05, 7]), y: SPIRE_TIER_COUNT});
}

function addPavilion(builder: Builder): void {
  addBlock(builder, CREAM_STUCCO, {plan: createRectangle(5.8, 8), height: WALL_HEIGHT + 0.6, cornice: WHITE_PAINT, piers: WHITE_PAINT, windows: WINDOWS});
  for (const yaw of [0, 90]) addThaiRoof(builder, THAI_GREEN_TILE, {width: 6.6, depth: 9, height: 3.6, tierCount: 2, border: THAI_ORANGE_TILE, y: WALL_HEIGHT + 0.7, yaw});
  builder.addAtPose({y: WALL_HEIGHT + 4.6}, () => addPrasatSpire(builder));
}

/** The Chakri Maha Prasat: a European palace under Siamese roofs and three spires. */
function addThroneHall(builder: Builder): void {
  const plan = createRectangle(PAVILION_X * 2, 5.6);
  addBlock(builder, CREAM_STUCCO, {plan, height: WALL_HEIGHT, cornice: WHITE_PAINT, piers: WHITE_PAINT, windows: WINDOWS});
  addThaiRoof(builder, THAI_GREEN_TILE, {width: 6.8, depth: PAVILION_X * 2, height: 3.4, tierCount: 1, border: THAI_ORANGE_TILE, y: WALL_HEIGHT + 0.1, yaw: 90});
  builder.mirrorX(() => builder.addAtPose({x: PAVILION_X}, () => addPavilion(builder)));
  builder.addAtPose({scale: 1.18}, () => addPavilion(builder));
  addStairs(builder, MARBLE, {width: 5, height: 2, depth: 2.4, z: 4.7});
  addUplights(builder, {plan});
}

/** Phra Si Rattana Chedi: a gilded bell under a ringed spire. */
function addGoldenChedi(builder: Builder): void {
  const rings = sampleRange(9, fraction => listPoints([1.6 - fraction * 1.15, 18 + fraction * 6], [1.25 - fraction * 0.95, 18.6 + fraction * 6])).flat();
  builder.addLathe(GOLD, {profile: CHEDI_PROFILE});
  builder.addBox(GOLD, {width: 3.2, height: 1.4, depth: 3.2, y: 15.5});
  builder.addLathe(GOLD, {profile: [[1, 16.9], [1, 17.9], ...rings, [0.04, 30]]});
  builder.repeatAround({count: 4, radius: 5.4}, () => {
    builder.addExtrusion(GOLD, {outline: createArch({width: 3, height: 6.4, shape: 'ogee'}), depth: 2.4});
    addWindow(builder, {width: 1.5, height: 4.2, shape: 'pointed', glass: DARK_OPENING, frame: GOLD, y: 0.6, z: 1.2});
    addDome(builder, GOLD, {radius: 0.9, shape: 'bell', finial: 'spike', y: 6});
  });
  builder.addLight({radius: 16, x: 4, y: 14, z: 6});
}

export const grandPalace: Landmark = {
  site: 'ground',
  isSacred: true,
  apron: 'garden',
  floodlight: 0xffd890,
  maxHiddenFraction: 0.08,
  yaws: [0],
  build(builder) {
    builder.addAtPose({x: 3, z: -5.5}, () => addThroneHall(builder));
    builder.addAtPose({x: -14, z: 6, scale: 0.95}, () => addGoldenChedi(builder));
    addThaiHall(builder, BLUE_TILE, {width: 7, depth: 13, wallHeight: 3.2, border: THAI_ORANGE_TILE, x: 13, z: 8, yaw: 90, scale: 0.9});
  },
};
