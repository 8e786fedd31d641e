import {type Builder, type Color, createEllipse, createRectangle, type Landmark, type Pose, type Surface} from '@veduta/painter/models/kit';
import {
  addBand,
  addBasin,
  addBlock,
  addCupola,
  addDome,
  addDrum,
  addRange,
  addWaterPlume,
  GREEN_COPPER,
  LIT_GLASS,
  MARBLE,
  PALE_STONE,
  POOL_WATER,
  TERRACOTTA,
  type WindowGridStyle,
} from '@veduta/painter/models/parts';

const CREAM_STUCCO: Surface = {color: 0xf2cc98, material: 'plaster'};
const VILLA_COLORS: readonly Color[] = [0xf2c078, 0xf0b098, 0xf8e4c0];
const SPRAY: Surface = {color: 0xf0fcff, material: 'neon', emission: 0.22};
const WINDOWS: WindowGridStyle = {spacing: 1.5, storeyHeight: 2, fill: [0.55, 0.6]};

const CENTER = {width: 7, height: 26, z: -9};
/** The bays of the right wing, which curves forwards around the lake. */
const WING_BAYS = [
  {x: 6.4, z: -8.7, yaw: -10},
  {x: 12.6, z: -6.6, yaw: -27},
];
const WING = {width: 7.6, depth: 4.6, height: 18.5};
const LAKE = {width: 33, depth: 15, z: 5.6};

function addWingBay(builder: Builder): void {
  const {width, depth, height} = WING;
  const plan = createRectangle(width, depth);
  const loggia: WindowGridStyle = {...WINDOWS, storeyHeight: 3, shape: 'round', fill: [0.6, 0.8], glass: LIT_GLASS};
  addBlock(builder, CREAM_STUCCO, {plan, height, cornice: MARBLE, windows: WINDOWS});
  addBand(builder, MARBLE, {plan, y: 9.9});
  addRange(builder, PALE_STONE, {width, depth, height: 3.4, roof: TERRACOTTA, roofHeight: 1.2, cornice: MARBLE, windows: loggia, y: height});
}

function addCentralTower(builder: Builder): void {
  const {width, height} = CENTER;
  addBlock(builder, CREAM_STUCCO, {plan: createRectangle(width, width, 1), height, cornice: MARBLE, piers: PALE_STONE, windows: WINDOWS});
  addDrum(builder, PALE_STONE, {radius: 3.2, height: 4, glass: LIT_GLASS, y: height});
  addDome(builder, TERRACOTTA, {radius: 3.4, height: 1.9, ribs: PALE_STONE, y: height + 4});
  addCupola(builder, PALE_STONE, {radius: 0.8, height: 1.3, roof: GREEN_COPPER, y: height + 5.7});
}

function addLakesideVillas(builder: Builder): void {
  builder.repeatAlong({length: 25, count: 6}, ({index, x, width}) => {
    const stucco: Surface = {color: VILLA_COLORS[index % VILLA_COLORS.length], material: 'plaster'};
    const pose = {z: -3.8 + x * x * 0.018, yaw: -x * 2};
    addRange(builder, stucco, {...pose, width, depth: 3, height: 3.4 + (index % 2), roof: TERRACOTTA, roofHeight: 1.1, isHipped: true, windows: {spacing: 1.2, shape: 'round'}});
  });
}

function addJet(builder: Builder, options: Pose & {height: number; cycleOffset?: number}): void {
  addWaterPlume(builder, SPRAY, {cycleOffset: 0, ...options, radius: 0.8});
}

/** A long arc of fanning jets, and a ring of tall ones in the middle. */
function addLake(builder: Builder): void {
  addBasin(builder, PALE_STONE, {plan: createEllipse(LAKE.width, LAKE.depth), height: 0.7, rimWidth: 0.5, water: {...POOL_WATER, color: 0x30a8c4}});
  builder.repeatAlong({length: 27, count: 18}, ({x}) => addJet(builder, {height: 7, cycleOffset: 0.5 + Math.abs(x) / 18, y: 0.5, z: 4 - x * x * 0.026, roll: -x * 1.2}));
  builder.repeatAround({count: 8, radius: 2, z: -1}, () => addJet(builder, {height: 10, y: 0.5, pitch: 9}));
  addJet(builder, {height: 15, y: 0.5, z: -1});
  builder.repeatAlong({length: 27, count: 3}, () => builder.addLight({radius: 11, color: 0xd8f0ff, intensity: 1, y: 3}));
}

export const bellagioFountains: Landmark = {
  site: 'ground',
  yaws: [0],
  maxHiddenFraction: 0.05,
  floodlight: 0xc0a890,
  build(builder) {
    builder.mirrorX(() => WING_BAYS.forEach(pose => builder.addAtPose(pose, () => addWingBay(builder))));
    builder.addAtPose({z: CENTER.z}, () => addCentralTower(builder));
    addLakesideVillas(builder);
    builder.addAtPose({z: LAKE.z}, () => addLake(builder));
  },
};
