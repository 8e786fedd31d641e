import {type Builder, createRectangle, type Landmark, listPoints, movePolygon, shadeSurface, type Surface} from '@veduta/painter/models/kit';
import {
  addBallparkStand,
  addBaseballField,
  addBlock,
  addFlagpole,
  addHipRoof,
  addLightTower,
  addStairs,
  addWindowGrid,
  CONCOURSE_ARCHES,
  createStandPlan,
  type FoulLineLengths,
  LIT_GLASS,
  PALE_STONE,
  RED_BRICK,
  RED_SEATS,
  UNITED_STATES_FLAG,
} from '@veduta/painter/models/parts';

const FENWAY_GREEN: Surface = {color: 0x3f8068, material: 'plaster'};
const CANOPY: Surface = {color: 0xdce0dc, material: 'roof'};
const FOUL_POLE: Surface = {color: 0xffd428, material: 'plaster'};
const SCORE_TILE: Surface = {color: 0xffffff, material: 'neon', emission: 0.4};

const HOME_PLATE = {x: -8, z: 6.5};
const MONSTER = {length: 17, height: 7, z: -18};
const RIGHT_FIELD_X = 20;
const FIELD_PLAN = listPoints([-2, 2], [RIGHT_FIELD_X, 2], [RIGHT_FIELD_X, -13], [15, MONSTER.z], [-2, MONSTER.z]);
const RIGHT_FIELD_WALL_PLAN = movePolygon(createRectangle(0.8, 17), RIGHT_FIELD_X + 4, -6.5);
const STAND_LENGTHS: FoulLineLengths = [18, 20];
const STREET_WALL_HEIGHT = 4.4;

function addScoreboard(builder: Builder): void {
  builder.addPanel(SCORE_TILE, {width: 8.3, height: 2.7, y: -0.15});
  builder.addPanel(shadeSurface(FENWAY_GREEN, 0.7), {width: 8, height: 2.4, layer: 2});
  addWindowGrid(builder, {width: 7.4, height: 2, spacing: 0.7, storeyHeight: 0.7, fill: [0.4, 0.55], glass: SCORE_TILE, y: 0.2, z: 0.05});
}

/** The left-field wall, with its scoreboard and the seats on top. */
function addGreenMonster(builder: Builder): void {
  const {length, height} = MONSTER;
  builder.addBox(FENWAY_GREEN, {width: length, height, depth: 2.4, z: -1.2});
  addStairs(builder, shadeSurface(FENWAY_GREEN, 1.4), {width: length - 1, height: 0.8, depth: 1.6, y: height, z: -2.3});
  builder.addFeature(() => builder.addAtPose({y: 0.9}, () => addScoreboard(builder)));
  builder.mirrorX(() => addLightTower(builder, FENWAY_GREEN, {height: 7, x: 4.6, y: height, z: -2.2}));
}

function addGrandstand(builder: Builder): void {
  const upperLengths: FoulLineLengths = [15, 1.5];
  addBallparkStand(builder, RED_SEATS, {offsets: [2, 7], lengths: STAND_LENGTHS, height: 3.6});
  addBlock(builder, RED_BRICK, {plan: createStandPlan([7, 7.8], STAND_LENGTHS), height: STREET_WALL_HEIGHT, cornice: FENWAY_GREEN, windows: CONCOURSE_ARCHES});
  addBlock(builder, FENWAY_GREEN, {
    plan: createStandPlan([5.2, 7.6], upperLengths),
    height: 3,
    windows: {spacing: 1.2, fill: [0.75, 0.6], glass: LIT_GLASS},
    y: STREET_WALL_HEIGHT,
  });
  builder.addAtPose({y: STREET_WALL_HEIGHT + 3}, () => {
    builder.addPrism(CANOPY, {plan: createStandPlan([4.8, 7.9], upperLengths), height: 0.3});
    for (const z of [-3, -12]) addLightTower(builder, FENWAY_GREEN, {height: 6, x: -7, z, yaw: 90});
  });
}

function addBleachers(builder: Builder): void {
  addBlock(builder, RED_BRICK, {plan: RIGHT_FIELD_WALL_PLAN, height: 3.4, cornice: FENWAY_GREEN, windows: CONCOURSE_ARCHES});
  addBlock(builder, RED_BRICK, {plan: createRectangle(4.6, 6), height: 5, cornice: PALE_STONE, windows: CONCOURSE_ARCHES, x: RIGHT_FIELD_X + 2.3, z: 5});
  addHipRoof(builder, FENWAY_GREEN, {width: 4, depth: 5.4, height: 0.9, x: RIGHT_FIELD_X + 2.3, y: 5, z: 5});
  addStairs(builder, shadeSurface(FENWAY_GREEN, 1.2), {width: 15, height: 2.4, depth: 3.8, x: RIGHT_FIELD_X + 3.8, z: -5.5, yaw: -90});
  builder.addAtPose({x: 20.2, z: -18.2, yaw: -45}, () => {
    addStairs(builder, RED_SEATS, {width: 9, height: 3.4, depth: 3.8});
    builder.addBox(FENWAY_GREEN, {width: 9, height: 4.4, depth: 0.6});
    addFlagpole(builder, {height: 7, pattern: UNITED_STATES_FLAG, y: 4.4});
  });
}

export const fenwayPark: Landmark = {
  site: 'ground',
  floodlight: 0xc8d0d8,
  yaws: [0],
  maxHiddenFraction: 0.1,
  build(builder) {
    builder.addAtPose(HOME_PLATE, () => {
      addBaseballField(builder, {plan: FIELD_PLAN, lengths: STAND_LENGTHS});
      builder.addAtPose({x: MONSTER.length / 2 - 2, z: MONSTER.z}, () => addGreenMonster(builder));
      addGrandstand(builder);
      addBleachers(builder);
      builder.repeatAt(listPoints([0, MONSTER.z], [RIGHT_FIELD_X, 0]), () => builder.addCylinder(FOUL_POLE, {radius: 0.16, height: 10}));
    });
  },
};
