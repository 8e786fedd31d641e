import {
  type Builder,
  createCircle,
  interpolate,
  type Landmark,
  listPoints,
  type Point2,
  type Point3,
  sampleRange,
  shadeSurface,
  smoothCurve,
  type Surface,
} from '@veduta/painter/models/kit';
import {addBand, addBlock, addPaintedFrieze, addPalaceTerraces, GOLD, MARBLE} from '@veduta/painter/models/parts';

const BLUE_TILE: Surface = {color: 0x2c4884, material: 'gloss', floodlight: 0xb0c8ff};
const RED_LACQUER: Surface = {color: 0xc83830, material: 'wood'};
const PAINTED_BEAMS: Surface = {color: 0x2498a4, material: 'wood'};
const LATTICE_DOOR: Surface = {color: 0xb85030, material: 'window', emission: 0.7};

const TERRACE_HEIGHT = 1.4;
const DOOR_HEIGHT = 4;
const FRIEZE_HEIGHT = 3.4;
/** From the bottom up. Each is a painted drum under a round roof that rises to `topRadius`. */
const TIERS = [
  {y: DOOR_HEIGHT, radius: 7, eavesRadius: 9.2, topRadius: 5.4, roofHeight: 2.3},
  {y: 9.6, radius: 5.4, eavesRadius: 7.5, topRadius: 3.8, roofHeight: 2.3},
  {y: 15.2, radius: 3.8, eavesRadius: 5.9, topRadius: 0.45, roofHeight: 5.4},
];
const APEX = 23.8;

function addTier(builder: Builder, {radius, eavesRadius, topRadius, roofHeight}: (typeof TIERS)[number]): void {
  const slope = sampleRange(6, (fraction): Point2 => [interpolate(eavesRadius, topRadius, fraction), roofHeight * fraction * (0.4 + 0.6 * fraction)]);
  const rib = slope.map(([distance, y]): Point3 => [0, y, distance]);
  addPaintedFrieze(builder, PAINTED_BEAMS, {plan: createCircle(radius, 24), height: FRIEZE_HEIGHT, brackets: GOLD});
  addBand(builder, BLUE_TILE, {plan: createCircle(radius, 24), height: 0.4, projection: 0.06, y: 1.2});
  builder.addAtPose({y: FRIEZE_HEIGHT}, () => {
    builder.addLathe(BLUE_TILE, {profile: slope});
    builder.addCylinder(PAINTED_BEAMS, {radius: eavesRadius - 0.1, height: 0.25, y: -0.25});
    builder.addTrim(() => builder.repeatAround({count: Math.round(eavesRadius * 6)}, () => builder.addWire(shadeSurface(BLUE_TILE, 1.25), {path: rib, thickness: 0.15})));
  });
}

function addNameBoard(builder: Builder): void {
  builder.addBox(GOLD, {width: 1.8, height: 2.6, depth: 0.3});
  builder.addPanel(BLUE_TILE, {width: 1, height: 1.8, y: 0.4, z: 0.15});
}

/** The Hall of Prayer for Good Harvests. */
function addHall(builder: Builder): void {
  const plan = createCircle(TIERS[0].radius, 12);
  addBlock(builder, RED_LACQUER, {plan, height: DOOR_HEIGHT, windows: {spacing: 1, storeyHeight: 4, fill: [0.6, 0.7], glass: LATTICE_DOOR, frame: GOLD}});
  builder.repeatAt(plan, () => builder.addCylinder(RED_LACQUER, {radius: 0.34, height: DOOR_HEIGHT}));
  for (const tier of TIERS) builder.addAtPose({y: tier.y}, () => addTier(builder, tier));
  builder.addLathe(GOLD, {profile: smoothCurve(listPoints([0.9, 0], [0.5, 0.7], [0.95, 1.6], [0.7, 2.4], [0, 2.7]), 2), y: APEX});
  builder.addAtPose({y: TIERS[2].y, z: 4.6, pitch: 12}, () => addNameBoard(builder));
  builder.repeatAround({count: 5, radius: 11, sweep: 240}, () => builder.addLight({radius: 13, intensity: 1.4, y: 2}));
}

export const templeOfHeaven: Landmark = {
  site: 'ground',
  isSacred: true,
  apron: 'garden',
  floodlight: 0xffe8c8,
  maxHiddenFraction: 0.08,
  build(builder) {
    addPalaceTerraces(builder, MARBLE, {plan: createCircle(10, 24), count: 3, height: TERRACE_HEIGHT, treadDepth: 1.7, stairWidth: 3.6});
    builder.addAtPose({y: TERRACE_HEIGHT * 3, scale: 1.1}, () => addHall(builder));
  },
};
