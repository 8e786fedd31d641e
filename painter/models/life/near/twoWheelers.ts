import {type Builder, createArc, createRectangle, FULL_TURN_DEGREES, getCosine, getSine, liftOutline, listPoints, type Point3, subtractVectors} from '@veduta/painter/models/kit';
import {addJointedBody} from '@veduta/painter/models/life/near/body';
import {addRoadWheel, CHROME} from '@veduta/painter/models/life/near/coachwork';
import {ANKLE_HEIGHT, HEAD_RISE, type LimbEnds, type Posture} from '@veduta/painter/models/life/near/skeleton';
import {pickWardrobe} from '@veduta/painter/models/life/near/wardrobe';
import {CREAM, createFabric, createPaint, TOY_COLORS} from '@veduta/painter/models/life/palette';
import {HEADLAMP, TAIL_LAMP, TIRE} from '@veduta/painter/models/life/vehicleParts';
import {TIMBER} from '@veduta/painter/models/parts';

const BICYCLE_WHEEL_RADIUS = 0.34;
const SPOKE_COUNT = 6;
const CRANK_LENGTH = 0.14;
const PEDAL_TURNS_PER_LOOP = 6;
const SADDLE_LEATHER = createFabric(0x5c3824);

const REAR_HUB: Point3 = [-0.54, BICYCLE_WHEEL_RADIUS, 0];
const FRONT_HUB: Point3 = [0.56, BICYCLE_WHEEL_RADIUS, 0];
const BOTTOM_BRACKET: Point3 = [-0.08, 0.3, 0];
const SEAT_LUG: Point3 = [-0.24, 0.8, 0];
const HEAD_TUBE: Point3 = [0.4, 0.84, 0];
const CYCLIST_HIPS: Point3 = [-0.25, 0.98, 0];

function addSpokedWheel(builder: Builder, [x, y]: Point3): void {
  builder.addAtPose({x, y}, () => {
    builder.addTube(TIRE, {path: liftOutline(createArc({radius: BICYCLE_WHEEL_RADIUS - 0.025, startAngle: 0, endAngle: FULL_TURN_DEGREES, pointCount: 19})), radius: 0.028});
    for (let spoke = 0; spoke < SPOKE_COUNT; spoke++) builder.addBeam(CHROME, {from: [0, -0.3, 0], to: [0, 0.3, 0], thickness: 0.008, roll: (spoke * 180) / SPOKE_COUNT});
  });
}

function createGrips(x: number, y: number): LimbEnds {
  return [
    [x, y, -0.24],
    [x, y, 0.24],
  ];
}

function getPedalingPosture(phase: number): Posture {
  const [x, y] = subtractVectors(BOTTOM_BRACKET, CYCLIST_HIPS);
  const getFoot = (angle: number, z: number): Point3 => [x + CRANK_LENGTH * getCosine(angle), y + ANKLE_HEIGHT - CRANK_LENGTH * getSine(angle), z];
  const angle = FULL_TURN_DEGREES * PEDAL_TURNS_PER_LOOP * phase + 50;
  return {feet: [getFoot(angle, -0.13), getFoot(angle + 180, 0.13)], hands: createGrips(0.5, 0.09)};
}

/** A town bicycle with a basket. Its rider pedals if it travels. */
export function addNearBicycle(builder: Builder): void {
  const paint = createPaint(builder.random.pickItem(TOY_COLORS));
  for (const hub of [REAR_HUB, FRONT_HUB]) {
    addSpokedWheel(builder, hub);
    builder.addWire(paint, {path: liftOutline(createArc({radius: 0.38, startAngle: 40, endAngle: 185, center: [hub[0], hub[1]], pointCount: 7})), thickness: 0.02, depth: 0.07});
  }
  builder.addWire(paint, {path: [FRONT_HUB, HEAD_TUBE, BOTTOM_BRACKET, REAR_HUB, SEAT_LUG, HEAD_TUBE], thickness: 0.04});
  builder.addBeam(paint, {from: BOTTOM_BRACKET, to: SEAT_LUG, thickness: 0.04});
  builder.addBeam(CHROME, {from: HEAD_TUBE, to: [0.35, 1.05, 0], thickness: 0.03});
  builder.addWire(CHROME, {path: listPoints([0.22, 1.05, -0.25], [0.35, 1.05, -0.16], [0.35, 1.05, 0.16], [0.22, 1.05, 0.25]), thickness: 0.03});
  builder.addSphere(SADDLE_LEATHER, {radius: 0.08, x: -0.26, y: 0.86, scale: [1.7, 0.5, 1]});
  builder.addLoft(TIMBER, {plan: createRectangle(0.26, 0.36, 0.05), rings: listPoints([0, 0.03], [0.22, 0]), x: 0.56, y: 0.78});
  const posture = builder.isTraveling ? getPedalingPosture : getPedalingPosture(0);
  addJointedBody(builder, {wardrobe: pickWardrobe(builder), posture, lean: 20, x: CYCLIST_HIPS[0], y: CYCLIST_HIPS[1]});
}

/** A step-through scooter with a helmeted rider. */
export function addNearScooter(builder: Builder): void {
  const paint = createPaint(builder.random.pickItem([...TOY_COLORS, 0x9cd8c8]));
  const legShield = listPoints([-0.2, 0.18], [0.34, 0.18], [0.5, 0.36], [0.47, 0.88], [0.41, 0.88], [0.41, 0.4], [0.3, 0.25], [-0.2, 0.25]);
  const feet: LimbEnds = [
    [0.42, -0.48, -0.13],
    [0.42, -0.48, 0.13],
  ];
  builder.mirrorX(() => addRoadWheel(builder, {radius: 0.2, width: 0.13, x: 0.58, y: 0.2}));
  builder.addExtrusion(paint, {outline: legShield, depth: 0.44});
  builder.addSphere(paint, {radius: 0.25, x: -0.48, y: 0.42, scale: [1.65, 0.95, 1]});
  builder.addSphere(paint, {radius: 0.14, x: 0.6, y: 0.36, scale: [1.7, 0.9, 0.85]});
  builder.addSphere(SADDLE_LEATHER, {radius: 0.16, x: -0.36, y: 0.67, scale: [2.2, 0.45, 1]});
  builder.addTube(paint, {path: listPoints([0.52, 0.4, 0], [0.42, 1, 0]), radius: 0.055});
  builder.addTube(CHROME, {path: listPoints([0.3, 1, -0.29], [0.42, 1, 0], [0.3, 1, 0.29]), radius: 0.025});
  builder.addSphere(HEADLAMP, {radius: 0.075, x: 0.47, y: 1});
  builder.addSphere(TAIL_LAMP, {radius: 0.05, x: -0.88, y: 0.48});
  builder.addAtPose({x: -0.2, y: 0.8}, () => {
    addJointedBody(builder, {wardrobe: {...pickWardrobe(builder), hat: 'none'}, posture: {feet, hands: createGrips(0.5, 0.22)}});
    builder.addSphere(createPaint(CREAM), {radius: 0.15, x: -0.035, y: HEAD_RISE + 0.05});
  });
}
