import {type Builder, FULL_TURN_DEGREES, getCosine, getSine, listPoints, type Point3, type Pose, shadeSurface} from '@veduta/painter/models/kit';
import {addJointedBody} from '@veduta/painter/models/life/near/body';
import {ANKLE_HEIGHT, type LimbEnds, type Posture, STANDING_HIP_HEIGHT} from '@veduta/painter/models/life/near/skeleton';
import {pickWardrobe} from '@veduta/painter/models/life/near/wardrobe';
import {CREAM, createFabric, createPaint, TOY_COLORS} from '@veduta/painter/models/life/palette';
import {DARK_IRON} from '@veduta/painter/models/parts';

/** Of two steps each. */
const STRIDES_PER_LOOP = 6;
const HALF_STEP_LENGTH = 0.3;
const FOOT_LIFT = 0.1;
const ARM_SWING = 0.2;
const STANDING_ANKLE_Y = ANKLE_HEIGHT - STANDING_HIP_HEIGHT;

const HANGING_HANDS: LimbEnds = [
  [0.04, -0.05, -0.26],
  [0.04, -0.05, 0.26],
];
const UMBRELLA_GRIP: Point3 = [0.24, 0.32, 0.14];

interface Gesture {
  left?: Point3;
  right?: Point3;
  /** Builds what the right hand holds, at that hand. */
  addItem?: (builder: Builder) => void;
}

function addPhone(builder: Builder): void {
  builder.addBox(DARK_IRON, {width: 0.025, height: 0.1, depth: 0.15, x: 0.03, z: -0.05});
}

function addShoppingBag(builder: Builder): void {
  builder.addBox(createFabric(builder.random.pickItem([...TOY_COLORS, CREAM])), {width: 0.28, height: 0.3, depth: 0.1, y: -0.4});
  builder.addWire(DARK_IRON, {path: listPoints([-0.07, -0.1, 0], [0, 0, 0], [0.07, -0.1, 0]), thickness: 0.015});
}

const GESTURES: Record<string, Gesture> = {
  waiting: {},
  handsInPockets: {left: [0.06, 0.03, -0.17], right: [0.06, 0.03, 0.17]},
  talking: {left: [0.02, 0.12, -0.2], right: [0.3, 0.28, 0.24]},
  shopping: {right: [0.02, -0.05, 0.3], addItem: addShoppingBag},
  texting: {right: [0.27, 0.36, 0.08], addItem: addPhone},
  photographing: {left: [0.32, 0.64, -0.06], right: [0.32, 0.64, 0.06], addItem: addPhone},
};

/** `cycle` counts strides. A foot swings forwards in the air, and slides back on the ground. */
function getWalkingPosture(cycle: number): Posture {
  const getFoot = (angle: number, z: number): Point3 => [HALF_STEP_LENGTH * getSine(angle), STANDING_ANKLE_Y + FOOT_LIFT * Math.max(0, getCosine(angle + 25)), z];
  const getHand = (angle: number, z: number): Point3 => [0.06 + ARM_SWING * getSine(angle), -0.02 + 0.03 * getSine(angle), z];
  const left = FULL_TURN_DEGREES * cycle;
  const right = left + 180;
  return {feet: [getFoot(left, -0.08), getFoot(right, 0.08)], hands: [getHand(right, -0.26), getHand(left, 0.26)]};
}

function addUmbrella(builder: Builder): void {
  const canopy = createPaint(builder.random.pickItem([...TOY_COLORS, 0x30384c, CREAM]));
  const profile = listPoints([0.62, 0.62], [0.5, 0.76], [0.28, 0.87], [0, 0.91]);
  builder.addAtPose({roll: 9, pitch: -6}, () => {
    builder.addCylinder(DARK_IRON, {radius: 0.012, height: 1.1, y: -0.08});
    builder.addLathe((_row, gore) => shadeSurface(canopy, gore % 2 === 0 ? 1 : 0.88), {profile, sides: 8});
  });
}

/** A person in the scene's outfit, who walks if the model travels and otherwise stands. */
export function addNearPedestrian(builder: Builder, {hasUmbrella}: {hasUmbrella: boolean}): void {
  const {random, isTraveling} = builder;
  const wardrobe = pickWardrobe(builder);
  const idleGesture = isTraveling ? {} : random.pickItem(Object.values(GESTURES));
  const {left, right, addItem}: Gesture = hasUmbrella ? {right: UMBRELLA_GRIP, addItem: addUmbrella} : idleGesture;
  const cycleOffset = random.nextFloat();
  const applyGesture = ({feet, hands}: Posture): Posture => ({feet, hands: [left ?? hands[0], right ?? hands[1]]});
  const feet: LimbEnds = [
    [random.nextBetween(0, 0.16), STANDING_ANKLE_Y, -0.12],
    [-0.04, STANDING_ANKLE_Y, 0.1],
  ];
  const posture = isTraveling ? (phase: number) => applyGesture(getWalkingPosture(phase * STRIDES_PER_LOOP + cycleOffset)) : applyGesture({feet, hands: HANGING_HANDS});

  builder.addAtPose({y: STANDING_HIP_HEIGHT}, () => {
    addJointedBody(builder, {wardrobe, posture, lean: isTraveling ? 4 : 0});
    if (right && addItem) builder.addAtPose({x: right[0], y: right[1], z: right[2]}, () => addItem(builder));
  });
}

/** A person on a chair or a bench, whose hips are at the pose. */
export function addSeatedPerson(builder: Builder, pose: Pose): void {
  const {random} = builder;
  const getFoot = (z: number): Point3 => [random.nextBetween(0.3, 0.52), -0.46, z];
  const getHand = (z: number): Point3 => [random.nextBetween(0.26, 0.4), random.pickItem([0.14, 0.3, 0.42]), z];
  const posture: Posture = {feet: [getFoot(-0.1), getFoot(0.1)], hands: [getHand(-0.14), getHand(0.14)]};
  addJointedBody(builder, {...pose, wardrobe: {...pickWardrobe(builder), bag: 'none'}, posture, lean: random.nextBetween(-6, 10)});
}
