import {
  type Builder,
  createRectangle,
  createRoundedRectangle,
  createTriangle,
  insetPolygon,
  interpolate,
  type Landmark,
  listPoints,
  movePolygon,
  shadeSurface,
  type Surface,
} from '@veduta/painter/models/kit';
import {
  addAnimal,
  addBasin,
  addBlock,
  addColumn,
  addFigure,
  addFinial,
  addRailing,
  addRange,
  addRelief,
  addStatuette,
  addWaterDrops,
  addWindow,
  MARBLE,
  TERRACOTTA,
} from '@veduta/painter/models/parts';

const TRAVERTINE: Surface = {color: 0xf4ead4, material: 'stone'};
const NICHE = shadeSurface(TRAVERTINE, 0.62);
const OCHRE_PLASTER: Surface = {color: 0xe8b478, material: 'plaster'};
const BASIN_WATER: Surface = {color: 0x58d8d4, material: 'pool', floodlight: 0x60b8c0};
const FALLING_WATER: Surface = {color: 0x8ce0e8, material: 'neon', emission: 0.25};
const FOAM: Surface = {...FALLING_WATER, color: 0xf0ffff};

const PALACE = {width: 27, depth: 5, height: 15, z: -6};
const ARCH = {width: 12.6, depth: 1.4, atticHeight: 3.8};
const REEF = {width: 22, depth: 5, height: 4, rockCount: 44};
const BASIN = {width: 25, depth: 13};

function addPalace(builder: Builder): void {
  const {width, depth, height} = PALACE;
  addRange(builder, OCHRE_PLASTER, {
    width,
    depth,
    height,
    roof: TERRACOTTA,
    roofHeight: 1.8,
    isHipped: true,
    cornice: MARBLE,
    windows: {storeyHeight: 3.6, spacing: 2.2, frame: MARBLE},
  });
}

/** Three bays of pedimented windows between giant pilasters. */
function addWingFront(builder: Builder): void {
  const width = (PALACE.width - ARCH.width) / 2;
  builder.addBox(TRAVERTINE, {width, height: PALACE.height - 0.4, depth: 0.5});
  builder.repeatAlong({length: width - 0.6, count: 3, includesEnds: true}, () => builder.addBox(MARBLE, {width: 0.55, height: 10.4, depth: 1, y: REEF.height}));
  builder.repeatAlong({length: width - 0.6, count: 3, z: 0.25}, () => {
    for (const y of [5.2, 9.8]) {
      addWindow(builder, {width: 1.05, height: 2.3, frame: MARBLE, hasBars: true, y});
      builder.addFeature(() => builder.addExtrusion(MARBLE, {outline: createTriangle(1.7, 0.65), depth: 0.6, y: y + 2.55}));
    }
  });
}

/** The attic carries four statues, and the papal arms between two angels. */
function addAttic(builder: Builder): void {
  const {width, atticHeight} = ARCH;
  addBlock(builder, TRAVERTINE, {plan: createRectangle(width, 2.4), height: atticHeight, cornice: MARBLE, z: -1.2});
  addWindow(builder, {width: 4.2, height: 1.9, glass: shadeSurface(TRAVERTINE, 0.84), frame: MARBLE, y: 0.8});
  addRailing(builder, MARBLE, {length: width, thickness: 0.17, y: atticHeight});
  builder.addSphere(MARBLE, {radius: 1.6, y: atticHeight + 1.6, scale: [0.85, 1.1, 0.35]});
  addFinial(builder, MARBLE, {height: 2, y: atticHeight + 3.1});
  builder.mirrorX(() => addFigure(builder, MARBLE, {height: 2.8, isRobed: true, hasWings: true, x: 2.3, y: atticHeight, roll: 10}));
}

function addTriumphalArch(builder: Builder): void {
  const columnHeight = PALACE.height - REEF.height - 1.2;
  builder.addBox(TRAVERTINE, {width: ARCH.width, height: PALACE.height, depth: ARCH.depth, z: -ARCH.depth / 2});
  builder.addBox(MARBLE, {width: ARCH.width + 0.4, height: 1.2, depth: 2, y: PALACE.height - 1.15});
  addWindow(builder, {width: 4.4, height: 9, shape: 'round', glass: NICHE, frame: MARBLE, y: REEF.height});
  addFigure(builder, MARBLE, {height: 6.4, stance: 'striding', hasCloak: true, leftArm: 'onHip', rightArm: 'pointing', y: REEF.height + 0.6, z: 1.3});
  builder.mirrorX(() => {
    for (const x of [2.8, 5.8]) {
      addColumn(builder, MARBLE, {height: columnHeight, columnRadius: 0.46, x, y: REEF.height, z: 0.45});
      addStatuette(builder, MARBLE, {height: 2.9, x, y: PALACE.height, z: 0.55});
    }
    addWindow(builder, {width: 1.7, height: 4.4, glass: NICHE, x: 4.3, y: REEF.height + 0.8});
    addStatuette(builder, MARBLE, {height: 3.6, x: 4.3, y: REEF.height + 0.8, z: 0.3});
    addRelief(builder, MARBLE, {width: 1.8, height: 2, x: 4.3, y: 10.4});
  });
  builder.addAtPose({y: PALACE.height}, () => addAttic(builder));
}

/** A stone bowl that overflows in streaks. */
function addCascade(builder: Builder, radius: number, height: number): void {
  const streaks = [FOAM, FALLING_WATER, FOAM, BASIN_WATER, FALLING_WATER];
  builder.addLathe((_row, column) => streaks[column % streaks.length], {profile: listPoints([radius + 0.4, 0], [radius, height - 0.1]), sides: 35});
  builder.addCylinder(BASIN_WATER, {radius: radius - 0.2, height});
  builder.repeatAround({count: 7, sweep: 150}, () => addWaterDrops(builder, FOAM, {from: [0, height, radius], to: [0, height - 1.4, radius + 0.6], rise: 0.3, thickness: 0.16}));
}

/** Rough rocks that fall away from the wall, with the cascade in the middle and a sea horse on each side. */
function addReef(builder: Builder): void {
  const {random} = builder;
  builder.repeatAlong({length: REEF.width, count: REEF.rockCount}, ({x}) => {
    const reach = random.nextFloat();
    const height = interpolate(REEF.height + 0.6, 1.6, reach) * (1 - Math.abs(x) / REEF.width);
    const pose = {z: reach * (REEF.depth - Math.abs(x) * 0.2) - 0.4, yaw: random.nextBetween(0, 360), roll: random.nextBetween(-14, 14)};
    builder.addCylinder(shadeSurface(TRAVERTINE, random.nextBetween(0.8, 0.98)), {...pose, radius: 1.7, topRadius: 0.8, height, sides: 5});
  });
  [4.4, 3, 1.7].forEach((height, step) => builder.addAtPose({z: 1.6 + step * 1.1}, () => addCascade(builder, 1.6 + step * 0.6, height)));
  builder.mirrorX(() => {
    addAnimal(builder, MARBLE, {species: 'horse', stance: 'rearing', height: 2.7, x: 4.6, y: 1.9, z: 3.4, yaw: 40});
    builder.addLight({radius: 11, color: 0xa0f4ff, intensity: 1.3, x: 5, y: 2, z: 7.5});
  });
}

export const treviFountain: Landmark = {
  site: 'ground',
  apron: 'plaza',
  floodlight: 0xf0cc98,
  maxHiddenFraction: 0.03,
  yaws: [0],
  build(builder) {
    const wallZ = PALACE.z + PALACE.depth / 2;
    const basin = movePolygon(createRoundedRectangle(BASIN.width, BASIN.depth, 5), 0, wallZ + BASIN.depth / 2 - 0.5);
    builder.addAtPose({z: PALACE.z}, () => addPalace(builder));
    builder.mirrorX(() => builder.addAtPose({x: (PALACE.width + ARCH.width) / 4, z: wallZ}, () => addWingFront(builder)));
    builder.addAtPose({z: wallZ + ARCH.depth}, () => {
      addTriumphalArch(builder);
      addReef(builder);
    });
    addBasin(builder, TRAVERTINE, {plan: insetPolygon(basin, -0.7), height: 0.8, rimWidth: 0.7, water: BASIN_WATER});
  },
};
