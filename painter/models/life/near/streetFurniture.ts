import {type Builder, createArch, liftOutline, listPoints} from '@veduta/painter/models/kit';
import {addSeatedPerson} from '@veduta/painter/models/life/near/people';
import {createFabric, createPaint} from '@veduta/painter/models/life/palette';
import {addPerson} from '@veduta/painter/models/life/people';
import {DARK_IRON, LAMP_GLASS, TIMBER, WHITE_PAINT} from '@veduta/painter/models/parts';
import {addProduceCrate} from '@veduta/painter/models/parts/shopfronts/produce';

/** Guests and stallholders match pedestrians, whom the street views scale down to suit the doors. */
const GUEST_SCALE = 0.85;
const SEAT_HEIGHT = 0.42;
const CANE = createFabric(0xd8b070);
const PORCELAIN = createPaint(0xffffff);

function isOutdoorWeather({environment: {outfit}}: Builder): boolean {
  return outfit !== 'rain' && outfit !== 'winter';
}

/** A bentwood chair that faces +x. */
function addChair(builder: Builder): void {
  builder.addCylinder(CANE, {radius: 0.2, height: 0.04, y: SEAT_HEIGHT - 0.06});
  builder.repeatAround({count: 4, yaw: 45}, () => builder.addBeam(DARK_IRON, {from: [0, 0, 0.23], to: [0, SEAT_HEIGHT - 0.05, 0.16], thickness: 0.028}));
  builder.addAtPose({x: -0.19, y: SEAT_HEIGHT - 0.04, yaw: 90, pitch: -8}, () => {
    builder.addWire(DARK_IRON, {path: liftOutline(createArch({width: 0.34, height: 0.44})), thickness: 0.028});
    builder.addBox(CANE, {width: 0.32, height: 0.14, depth: 0.02, y: 0.18});
  });
}

/** A marble table with three chairs, and guests in fair weather. */
export function addCafeTable(builder: Builder): void {
  builder.addLathe(DARK_IRON, {profile: listPoints([0.24, 0], [0.04, 0.08], [0.04, 0.64])});
  builder.addCylinder(WHITE_PAINT, {radius: 0.44, height: 0.04, y: 0.64});
  builder.repeatAround({count: 3, radius: 0.72, yaw: builder.random.nextBetween(0, 120)}, index => {
    builder.addAtPose({yaw: 90}, () => addChair(builder));
    if (!isOutdoorWeather(builder) || (index > 0 && builder.random.nextBoolean(0.4))) return;
    addSeatedPerson(builder, {y: SEAT_HEIGHT + 0.05, yaw: 90, scale: GUEST_SCALE});
    builder.addLathe(PORCELAIN, {profile: listPoints([0.08, 0], [0.03, 0.015], [0.05, 0.08]), y: 0.68, z: -0.45});
  });
}

/** A slatted bench on cast-iron ends, often with someone on it in fair weather. */
export function addNearBench(builder: Builder): void {
  const end = listPoints([0.85, 0, 0.26], [0.85, 0.56, 0.24], [0.85, 0.6, -0.22], [0.85, 0.88, -0.32], [0.85, 0.36, -0.2], [0.85, 0, -0.32]);
  for (const z of [-0.13, 0.03, 0.19]) builder.addBox(TIMBER, {width: 1.9, height: 0.04, depth: 0.13, y: SEAT_HEIGHT - 0.06, z});
  for (const [y, z] of listPoints([0.5, -0.21], [0.63, -0.24], [0.76, -0.27])) builder.addBox(TIMBER, {width: 1.9, height: 0.1, depth: 0.035, y, z, pitch: -12});
  builder.mirrorX(() => builder.addWire(DARK_IRON, {path: end, thickness: 0.05}));
  if (isOutdoorWeather(builder) && builder.random.nextBoolean(0.7))
    addSeatedPerson(builder, {x: builder.random.nextBetween(-0.5, 0.5), y: SEAT_HEIGHT + 0.05, yaw: -90, scale: GUEST_SCALE});
}

/** Two tiers of crates on a counter of this `width`, a stallholder behind them, and a string of bulbs. */
export function addStallGoods(builder: Builder, width: number): void {
  builder.repeatAlong({length: width, count: 4}, () => {
    addProduceCrate(builder, {y: 0.8, z: 0.68, pitch: 16, scale: 0.95});
    addProduceCrate(builder, {y: 0.2, z: 1.15, pitch: 35, scale: 0.95});
    builder.addSphere(LAMP_GLASS, {radius: 0.06, y: 1.68, z: 1.05});
  });
  addPerson(builder, {x: builder.random.nextBetween(-0.6, 0.6), y: 0.1, z: -0.5, yaw: -90, scale: GUEST_SCALE});
}
