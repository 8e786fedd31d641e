import {type Builder, createCircle, createRectangle, insetPolygon, type Landmark, listPoints, shadeSurface, type Surface} from '@veduta/painter/models/kit';
import {
  addBalustrade,
  addBand,
  addCrenellations,
  addCupola,
  addFlagpole,
  addRange,
  addUplights,
  addWindow,
  CUBAN_FLAG,
  DARK_IRON,
  DARK_OPENING,
  FLAGSTONES,
  PALE_STONE,
  STEEL,
  TERRACOTTA,
  TIMBER,
  WHITE_PAINT,
} from '@veduta/painter/models/parts';

const CORAL_STONE: Surface = {color: 0xd8c49c, material: 'stone'};
const REEF_ROCK: Surface = {color: 0x948872, material: 'rock'};
const BARRACKS_YELLOW: Surface = {color: 0xf0d488, material: 'plaster'};

const RAMPART_PLAN = listPoints([-14, 5], [-10, 8], [-3, 5], [5, 5], [7, 8], [14, 8.5], [12, 2], [12, -3], [14, -8.5], [6, -7.5], [-4, -6], [-13, -1]);
const KEEP_PLAN = listPoints([-3, 1.6], [10.6, 1.6], [10.6, -5.8], [-3, -4.6]);
const ROCK_HEIGHT = 3.4;
const RAMPART_TOP = 8.4;
const LIGHTHOUSE_HEIGHT = 18;

function addReef(builder: Builder): void {
  builder.addLoft(REEF_ROCK, {plan: RAMPART_PLAN, rings: listPoints([0, -1.4], [ROCK_HEIGHT, -0.6])});
  builder.forEachEdge(RAMPART_PLAN, ({width}) =>
    builder.repeatAlong({length: width, count: Math.ceil(width / 2.6)}, () => {
      const height = builder.random.nextBetween(2, 4.8);
      builder.addCylinder(shadeSurface(REEF_ROCK, builder.random.nextBetween(0.9, 1.15)), {radius: 2.1, topRadius: 1, height, sides: 5, z: 0.6, yaw: height * 90});
    }),
  );
}

function addLighthouse(builder: Builder): void {
  builder.addLathe(PALE_STONE, {profile: listPoints([2.9, 0], [2.9, 1], [2.5, 1.3], [1.75, LIGHTHOUSE_HEIGHT - 1], [2.5, LIGHTHOUSE_HEIGHT - 0.3], [2.5, LIGHTHOUSE_HEIGHT])});
  for (const y of [3, 8, 13]) builder.addAtPose({yaw: 25}, () => addWindow(builder, {width: 0.6, height: 1.2, glass: DARK_OPENING, y, z: 2.56 - y * 0.048}));
  builder.addAtPose({y: LIGHTHOUSE_HEIGHT}, () => {
    addBalustrade(builder, DARK_IRON, {plan: createCircle(2.3, 10), thickness: 0.09});
    addCupola(builder, WHITE_PAINT, {radius: 1.5, height: 3, roof: STEEL});
    builder.addBeacon({color: 0xfff0c0, hasBeam: true, y: 1.7});
  });
}

function addCannon(builder: Builder): void {
  builder.addBox(TIMBER, {width: 0.8, height: 0.6, depth: 1.1});
  builder.addTube(DARK_IRON, {path: listPoints([0, 0.8, -0.5], [0, 1.2, 1.9]), radii: [0.32, 0.2]});
}

function addBattery(builder: Builder): void {
  builder.addPrism(FLAGSTONES, {plan: insetPolygon(RAMPART_PLAN, 0.6), height: 0.12});
  addCrenellations(builder, CORAL_STONE, {plan: RAMPART_PLAN, spacing: 1.9, height: 0.85});
  builder.addLoft(CORAL_STONE, {plan: KEEP_PLAN, rings: listPoints([0, -0.3], [2.6, 0.2])});
  addRange(builder, BARRACKS_YELLOW, {width: 10, depth: 4, height: 2.8, roof: TERRACOTTA, roofHeight: 1.4, isHipped: true, windows: {shape: 'round'}, x: 4, y: 2.6, z: -1.8});
  builder.repeatAt([RAMPART_PLAN[1], RAMPART_PLAN[5], RAMPART_PLAN[8]], () => addCupola(builder, CORAL_STONE, {radius: 0.85, height: 2.2, sides: 6, y: -0.6}));
  builder.addFeature(() => builder.repeatAlong({length: 8, count: 4, x: 1, z: 3.7}, () => addCannon(builder)));
  addFlagpole(builder, {height: 11, pattern: CUBAN_FLAG, flagWidth: 4.6, x: -2, y: 2.6, z: -2});
}

export const elMorro: Landmark = {
  site: 'waterfront',
  floodlight: 0xffc880,
  yaws: [0],
  build(builder) {
    addReef(builder);
    builder.addLoft(CORAL_STONE, {plan: RAMPART_PLAN, rings: listPoints([ROCK_HEIGHT - 1, -0.8], [RAMPART_TOP, 0])});
    addBand(builder, PALE_STONE, {plan: RAMPART_PLAN, projection: 0.3, y: RAMPART_TOP - 0.9});
    builder.addAtPose({y: RAMPART_TOP}, () => addBattery(builder));
    builder.addAtPose({x: -9, y: RAMPART_TOP, z: 2.8}, () => addLighthouse(builder));
    addUplights(builder, {plan: createRectangle(26, 14), y: ROCK_HEIGHT});
  },
};
