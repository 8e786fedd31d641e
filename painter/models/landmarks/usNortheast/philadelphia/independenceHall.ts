import {type Builder, createRectangle, type Landmark, listPoints, mirrorPolygon, scalePolygon, type Surface} from '@veduta/painter/models/kit';
import {
  addArcade,
  addBalustrade,
  addBand,
  addBlock,
  addDome,
  addDrum,
  addFinial,
  addHipRoof,
  addPortal,
  addSpire,
  addUplights,
  addWindow,
  DARK_OPENING,
  GOLD,
  LIT_GLASS,
  PALE_STONE,
  RED_BRICK,
  WHITE_PAINT,
  type WindowGridStyle,
} from '@veduta/painter/models/parts';

const SHINGLES: Surface = {color: 0x8890a0, material: 'roof'};
const SASHES: WindowGridStyle = {spacing: 2.1, storeyHeight: 4, fill: [0.5, 0.56], frame: WHITE_PAINT, hasBars: true};

const HALL = {width: 20, depth: 9, height: 8.6};
const WING = {width: 4.4, depth: 7, height: 5.6, x: 16};
const TOWER = {width: 6, height: 14, z: 5.4};
const BRICK_STAGE = {width: 5.2, height: 3.6};
const CLOCK_STAGE = {width: 4.5, height: 5};

function addHall(builder: Builder): void {
  const {width, depth, height} = HALL;
  const plan = createRectangle(width, depth);
  const gambrel = mirrorPolygon(listPoints([depth / 2, 0], [1.6, 2.6]));
  addBlock(builder, RED_BRICK, {plan, height, cornice: WHITE_PAINT, windows: SASHES});
  addBand(builder, PALE_STONE, {plan, y: 4});
  builder.addExtrusion(SHINGLES, {outline: gambrel, depth: width - 0.4, y: height, yaw: 90});
  addBalustrade(builder, WHITE_PAINT, {plan: createRectangle(width - 2, 3), height: 0.9, y: height + 2.6});
  builder.mirrorX(() =>
    builder.addAtPose({x: width / 2 - 0.4, y: height, yaw: 90}, () => {
      builder.addExtrusion(RED_BRICK, {outline: scalePolygon(gambrel, 1.03), depth: 0.8});
      addArcade(builder, RED_BRICK, {length: 3.6, height: 2.4, depth: 0.8, count: 3, fill: [0.45, 0.7], y: 2.4});
    }),
  );
}

function addWing(builder: Builder): void {
  addArcade(builder, RED_BRICK, {length: 4, height: 3.4, depth: 1, count: 3, x: 12, z: 1});
  builder.addBox(WHITE_PAINT, {width: 4, height: 0.3, depth: 1.6, x: 12, y: 3.4, z: 1});
  addBlock(builder, RED_BRICK, {...WING, plan: createRectangle(WING.width, WING.depth), cornice: WHITE_PAINT, windows: {...SASHES, storeyHeight: 2.5}});
  addHipRoof(builder, SHINGLES, {...WING, height: 2, y: WING.height});
}

function addTower(builder: Builder): void {
  const plan = createRectangle(TOWER.width, TOWER.width);
  const sash = {frame: WHITE_PAINT, hasBars: true, glass: LIT_GLASS};
  addBlock(builder, RED_BRICK, {plan, height: TOWER.height, cornice: WHITE_PAINT});
  for (const y of [4, 9.2]) addBand(builder, WHITE_PAINT, {plan, y});
  builder.forEachFacade(plan, () => addWindow(builder, {...sash, width: 1.4, height: 2.2, y: 10.3}));
  for (const y of [1.1, 5]) builder.mirrorX(() => addWindow(builder, {...sash, width: 1.1, height: 2.2, x: TOWER.width / 2, y, z: 1, yaw: 90}));
  builder.addAtPose({z: TOWER.width / 2}, () => {
    addPortal(builder, WHITE_PAINT, {width: 2.4, height: 3.3, shape: 'flat'});
    addWindow(builder, {...sash, width: 1.6, height: 3.6, shape: 'round', y: 4.9});
    builder.mirrorX(() => addWindow(builder, {...sash, width: 0.7, height: 2.5, x: 1.45, y: 4.9}));
  });
  addUplights(builder, {plan});
}

/** White wooden stages above the brick: the clock, an octagonal belfry and a lantern. */
function addSteeple(builder: Builder): void {
  const clockPlan = createRectangle(CLOCK_STAGE.width, CLOCK_STAGE.width);
  const brickPlan = createRectangle(BRICK_STAGE.width, BRICK_STAGE.width);
  addBlock(builder, RED_BRICK, {plan: brickPlan, height: BRICK_STAGE.height, cornice: WHITE_PAINT, windows: {...SASHES, shape: 'round', spacing: 4, fill: [0.3, 0.8]}});
  builder.addAtPose({y: BRICK_STAGE.height}, () => {
    builder.repeatAt(brickPlan, () => addFinial(builder, WHITE_PAINT, {height: 1.8}));
    addBlock(builder, WHITE_PAINT, {plan: clockPlan, height: CLOCK_STAGE.height, cornice: WHITE_PAINT, decorateFacade: () => builder.addClock({radius: 1.35, rim: GOLD, y: 2.7})});
    builder.addAtPose({y: CLOCK_STAGE.height}, () => {
      addBalustrade(builder, WHITE_PAINT, {plan: clockPlan});
      addDrum(builder, WHITE_PAINT, {radius: 1.8, height: 4.4, sides: 8, glass: DARK_OPENING});
      addDome(builder, WHITE_PAINT, {radius: 1.8, height: 1.5, sides: 8, y: 4.4});
      addDrum(builder, WHITE_PAINT, {radius: 0.85, height: 2.2, sides: 8, glass: LIT_GLASS, y: 5.6});
      addSpire(builder, WHITE_PAINT, {radius: 0.8, height: 3.6, finial: 'spike', y: 7.8});
    });
  });
}

export const independenceHall: Landmark = {
  site: 'ground',
  apron: 'garden',
  floodlight: 0xffdcb0,
  yaws: [0],
  build(builder) {
    builder.addAtPose({z: -2}, () => {
      addHall(builder);
      builder.mirrorX(() => addWing(builder));
      builder.addAtPose({z: TOWER.z}, () => addTower(builder));
      builder.addAtPose({y: TOWER.height, z: TOWER.z}, () => addSteeple(builder));
    });
  },
};
