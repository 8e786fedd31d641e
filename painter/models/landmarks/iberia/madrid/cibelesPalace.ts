import {type Builder, createArch, createCircle, createRectangle, type Landmark, listPoints, type Polygon, type Pose, type Surface} from '@veduta/painter/models/kit';
import {
  addAnimal,
  addBalustrade,
  addBlock,
  addFigure,
  addFlagpole,
  addPinnacle,
  addPortal,
  addRelief,
  addTurret,
  addUplights,
  addWaterPlume,
  GOLD,
  GRANITE,
  LAWN,
  LIT_GLASS,
  MARBLE,
  PALE_STONE,
  POOL_WATER,
  SPANISH_FLAG,
  SPRAY,
} from '@veduta/painter/models/parts';

const WHITE_STONE: Surface = {color: 0xf0e0c4, material: 'stone'};
const ZINC: Surface = {color: 0x94a2b0, material: 'roof'};
const PLATERESQUE_STYLE = {cornice: MARBLE, piers: PALE_STONE, windows: {spacing: 1.7, storeyHeight: 3.2, fill: [0.44, 0.58], shape: 'round'}} as const;

const CENTER = {plan: createRectangle(12, 9), height: 16.6};
const CLOCK_STAGE = {plan: createRectangle(7.6, 7.6, 1), height: 27};
const LANTERN_HEIGHT = 7;
const WING = {length: 9, depth: 6, height: 11.4};
/** The wings turn forwards to follow the curve of the square. */
const WING_YAW = -18;

/** A mass under the crest of pinnacles that makes the palace look like a wedding cake. */
function addCrestedBlock(builder: Builder, options: Pose & {plan: Polygon; height: number}): void {
  const {plan, height} = options;
  builder.addAtPose(options, () => {
    addBlock(builder, WHITE_STONE, {...PLATERESQUE_STYLE, plan, height});
    builder.addLoft(ZINC, {plan, rings: listPoints([0, 0.3], [0.7, 1.2]), y: height});
    addBalustrade(builder, MARBLE, {plan, y: height});
    builder.forEachEdge(plan, ({width}) => builder.repeatAlong({length: width, spacing: 2.4, y: height}, bay => addPinnacle(builder, MARBLE, {height: 2.4, x: bay.width / 2})));
  });
}

function addSideTower(builder: Builder, radius: number, height: number): void {
  addCrestedBlock(builder, {plan: createCircle(radius, 6), height});
  addTurret(builder, MARBLE, {radius: radius * 0.48, height: 2.4, capHeight: 1.8, y: height});
}

function addCentralTower(builder: Builder): void {
  addCrestedBlock(builder, CENTER);
  addCrestedBlock(builder, CLOCK_STAGE);
  addCrestedBlock(builder, {plan: createCircle(2.9, 8), height: LANTERN_HEIGHT, y: CLOCK_STAGE.height});
  builder.addClock({radius: 1.8, rim: GOLD, y: 24, z: 4.1});
  addFlagpole(builder, {height: 6, pattern: SPANISH_FLAG, flagWidth: 3.8, y: CLOCK_STAGE.height + LANTERN_HEIGHT});
  builder.addExtrusion(WHITE_STONE, {outline: createArch({width: 5.6, height: 11, shape: 'ogee'}), depth: 0.8, z: 4.6});
  addPortal(builder, MARBLE, {width: 4.6, height: 6.4, door: LIT_GLASS, z: 5});
  addRelief(builder, MARBLE, {width: 3.4, height: 1.6, y: 7, z: 5});
  builder.mirrorX(() => builder.addAtPose({x: 5.4, z: 4}, () => addSideTower(builder, 1.7, 20.6)));
}

/** The goddess Cybele in a chariot drawn by two lions. */
function addCibelesFountain(builder: Builder): void {
  const marble: Surface = {...MARBLE, floodlight: 0xfff4e0};
  builder.addCylinder(LAWN, {radius: 5.4, height: 0.2});
  builder.addLathe(GRANITE, {profile: listPoints([4.6, 0], [4.6, 0.7], [4.2, 0.7], [4.2, 0.3])});
  builder.addCylinder(POOL_WATER, {radius: 4.3, height: 0.5});
  builder.addCylinder(GRANITE, {radius: 2, topRadius: 1.7, height: 1.2, scale: [1, 1, 1.5]});
  builder.addBox(marble, {width: 1.7, height: 1.5, depth: 2, y: 1.2, z: -1.2});
  addFigure(builder, marble, {height: 4, stance: 'seated', isRobed: true, rightArm: 'staff', y: 2.6, z: -1.5});
  builder.mirrorX(() => {
    addAnimal(builder, marble, {species: 'lion', height: 1.5, stance: 'walking', x: 0.75, y: 1.2, z: 1.2});
    builder.addCylinder(marble, {radius: 0.8, height: 0.25, x: 1.2, y: 2, z: -1.4, roll: 90});
    addWaterPlume(builder, SPRAY, {height: 4, radius: 0.45, cycleOffset: 0, x: 3.1, y: 0.5});
  });
  builder.addLight({radius: 8, color: 0xb8ecff, y: 2, z: 3});
}

export const cibelesPalace: Landmark = {
  site: 'ground',
  apron: 'plaza',
  floodlight: 0xffc8d8,
  maxHiddenFraction: 0.08,
  build(builder) {
    builder.addAtPose({z: -6}, () => addCentralTower(builder));
    builder.mirrorX(() =>
      builder.addAtPose({x: 5.4, z: -6, yaw: WING_YAW}, () => {
        addCrestedBlock(builder, {plan: createRectangle(WING.length, WING.depth), height: WING.height, x: WING.length / 2});
        builder.addAtPose({x: WING.length + 0.8, z: 1.2}, () => addSideTower(builder, 2.6, 15.4));
      }),
    );
    builder.addAtPose({z: 7}, () => addCibelesFountain(builder));
    addUplights(builder, {plan: createRectangle(32, 9), z: -5});
  },
};
