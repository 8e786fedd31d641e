import {type Builder, createCircle, createRectangle, type Landmark, liftPlan, type Surface} from '@veduta/painter/models/kit';
import {
  addAwning,
  addBalcony,
  addBalustrade,
  addBlock,
  addChimney,
  addDrum,
  addFlagpole,
  addGabledDormer,
  addRange,
  addSpire,
  addUplights,
  LIT_GLASS,
  RED_BRICK,
  UNITED_STATES_FLAG,
} from '@veduta/painter/models/parts';

const WHITE_CLAPBOARD: Surface = {color: 0xfffaf0, material: 'wood'};
const RED_SHINGLES: Surface = {color: 0xcc4434, material: 'tile'};
const EAVE_LIGHTS: Surface = {color: 0xfff2d8, material: 'neon', emission: 0.8};

const BALLROOM = {radius: 7.6, height: 5, sides: 16, x: 8, z: 1.5};
const GUEST_WING = {width: 20, depth: 8, height: 8.4, x: -6, z: -1.5};
/** The ballroom's roof rises in three cones, with a ring of windows under each upper one. */
const ROOF_CONES = [
  {radius: 8.4, topRadius: 4.7, height: 4.4, y: 5},
  {radius: 5.2, topRadius: 1.6, height: 5.2, y: 10.8},
  {radius: 2.2, topRadius: 0, height: 3.4, y: 17.8},
];

function addBallroom(builder: Builder): void {
  const {radius, height, sides} = BALLROOM;
  addBlock(builder, WHITE_CLAPBOARD, {plan: createCircle(radius, sides), height, windows: {spacing: 1.1, fill: [0.66, 0.62]}});
  for (const cone of ROOF_CONES) {
    builder.addCylinder(RED_SHINGLES, {...cone, sides});
    builder.addFeature(() => builder.addWire(EAVE_LIGHTS, {path: liftPlan(createCircle(cone.radius, sides), cone.y), thickness: 0.2, isClosed: true}));
    if (cone.topRadius > 0) addDrum(builder, WHITE_CLAPBOARD, {radius: cone.topRadius - 0.1, height: 1.8, sides, glass: LIT_GLASS, y: cone.y + cone.height - 0.1});
  }
  builder.repeatAround({count: 8, radius: 7.3}, () => addGabledDormer(builder, WHITE_CLAPBOARD, {width: 1.3, height: 1.1, roof: RED_SHINGLES, y: 6.2}));
  builder.repeatAround({count: 8, radius: 4.1, yaw: 22.5}, () => addGabledDormer(builder, WHITE_CLAPBOARD, {width: 0.8, height: 0.8, roof: RED_SHINGLES, y: 12.4}));
  addBalustrade(builder, WHITE_CLAPBOARD, {plan: createCircle(2.2, 8), thickness: 0.1, y: 15.4});
  addFlagpole(builder, {height: 3.2, pattern: UNITED_STATES_FLAG, y: 21});
}

function addGuestWing(builder: Builder): void {
  const {width, depth, x, z} = GUEST_WING;
  addRange(builder, WHITE_CLAPBOARD, {...GUEST_WING, roof: RED_SHINGLES, roofHeight: 4, dormerRowCount: 1, windows: {storeyHeight: 2.6}});
  builder.addAtPose({x, z: z + depth / 2}, () => {
    for (const y of [2.8, 5.4]) addBalcony(builder, WHITE_CLAPBOARD, {width, depth: 1.1, railing: WHITE_CLAPBOARD, y});
    addRange(builder, WHITE_CLAPBOARD, {width: 6, depth: 4.6, height: 9, roof: RED_SHINGLES, roofHeight: 3, windows: {spacing: 1.3}, z: -1, yaw: 90});
    addAwning(builder, {width: 4, color: RED_SHINGLES.color, y: 2.6, z: 2});
    builder.mirrorX(() => addChimney(builder, RED_BRICK, {height: 3, x: 5, y: 11, z: -depth / 2}));
  });
}

function addCornerTurret(builder: Builder): void {
  addBlock(builder, WHITE_CLAPBOARD, {plan: createCircle(2.2, 8), height: 11.4, cornice: EAVE_LIGHTS, windows: {spacing: 1.1, storeyHeight: 2.6, fill: [0.7, 0.55]}});
  addSpire(builder, RED_SHINGLES, {radius: 2.9, height: 5, finial: 'spike', y: 11.4});
}

export const hotelDelCoronado: Landmark = {
  site: 'waterfront',
  yaws: [0],
  build(builder) {
    addGuestWing(builder);
    builder.addAtPose({x: BALLROOM.x, z: BALLROOM.z}, () => addBallroom(builder));
    builder.addAtPose({x: -14.6, z: 2.4}, () => addCornerTurret(builder));
    addUplights(builder, {plan: createRectangle(32, 14)});
  },
};
