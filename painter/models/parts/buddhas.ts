import {
  type Builder,
  createEllipse,
  getCosine,
  getSine,
  interpolateTable,
  liftPlan,
  listPoints,
  type Point2,
  type Point3,
  type Pose,
  sampleRange,
  shadeSurface,
  smoothCurve,
  type Surface,
} from '@veduta/painter/models/kit';

/** From the seat to the top of the ushnisha. */
const MODEL_HEIGHT = 17;
/** `[y, width, depth]` from the lap to the neck. */
const TORSO_SECTIONS = smoothCurve(listPoints([0, 9.4, 6.6], [3.5, 7.6, 5.6], [7.4, 8, 5], [9.6, 7.8, 4], [10.8, 3, 2.6], [11.8, 2.4, 2.4]), 2);
const CHEST_DEPTHS = TORSO_SECTIONS.map(([y, , depth]): Point2 => [y, depth / 2]);

/** From the shoulder to the wrist of the arm at +x. */
const ARM_PATHS = {
  raised: listPoints([3.4, 9, 0], [4.7, 4.8, 1], [3.9, 6.2, 3.9]),
  onKnee: listPoints([3.4, 9, 0], [4.7, 4.8, 0.6], [3.5, 3.2, 3.4]),
  inLap: listPoints([3.4, 9, 0], [4.6, 4.4, 0.8], [1.9, 3.2, 3.6]),
};

export interface BuddhaOptions extends Pose {
  /** As it sits. */
  height: number;
  /** `blessing` raises the right hand, and `meditation` joins both in the lap. */
  gesture: 'blessing' | 'meditation';
}

/** Rows of curls on the front of a cap of hair that is centered on the origin. */
function addCurls(builder: Builder, hair: Surface, radius: number, elevations: readonly number[]): void {
  for (const elevation of elevations) {
    const ring = {radius: radius * getCosine(elevation), y: radius * 0.84 * getSine(elevation)};
    builder.repeatAround({...ring, count: Math.ceil(ring.radius * 13)}, () => builder.addSphere(hair, {radius: 0.25, subdivision: 0}));
  }
}

/** Long ears, lowered eyes, and curled hair that rises to the ushnisha. */
function addHead(builder: Builder, bronze: Surface): void {
  const [skin, hair] = [shadeSurface(bronze, 1.16), shadeSurface(bronze, 0.66)];
  builder.addSphere(skin, {radius: 2.2, scale: [0.95, 1.1, 0.98]});
  builder.addAtPose({y: 0.95, z: -0.35}, () => {
    builder.addSphere(hair, {radius: 2.25, scale: [1, 0.82, 1]});
    builder.addMolding(() => addCurls(builder, hair, 2.25, [14, 27, 40, 53]));
  });
  builder.addAtPose({y: 2.7, z: -0.35}, () => {
    builder.addSphere(hair, {radius: 1.15});
    builder.addMolding(() => addCurls(builder, hair, 1.15, [10, 36, 62]));
  });
  builder.addFeature(() => {
    builder.addCylinder(skin, {radius: 0.42, topRadius: 0.14, height: 1.3, y: -0.75, z: 2.05});
    builder.addSphere(hair, {radius: 0.5, y: -1.22, z: 1.8, scale: [1.1, 0.14, 0.4]});
  });
  builder.addMolding(() => {
    builder.addSphere(skin, {radius: 0.15, y: 0.85, z: 2.02});
    for (const y of [-1.1, -1.36]) builder.addSphere(skin, {radius: 0.45, y, z: 1.85 + (y + 1.1) * 0.5, scale: [1.1, 0.25, 0.45]});
  });
  builder.mirrorX(() => {
    builder.addSphere(bronze, {radius: 0.5, x: 2.15, y: -0.6, scale: [0.6, 3, 1]});
    builder.addFeature(() => builder.addTube(hair, {path: listPoints([0.38, 0.1, 2.12], [0.85, 0, 1.98], [1.35, 0.16, 1.66]), radii: [0.05, 0.1, 0.04]}));
    builder.addMolding(() => builder.addTube(bronze, {path: listPoints([0.2, 0.45, 2.12], [0.85, 0.72, 1.88], [1.5, 0.5, 1.46]), radius: 0.06}));
  });
}

/** An open hand whose fingers point up and whose palm faces +z. */
function addHand(builder: Builder, skin: Surface, pose: Pose): void {
  builder.addAtPose(pose, () => {
    builder.addSphere(skin, {radius: 1, y: 0.7, scale: [0.95, 1.1, 0.45]});
    builder.repeatAlong({length: 1.7, count: 4}, () => builder.addCylinder(skin, {radius: 0.24, topRadius: 0.18, height: 1.8, y: 1.2}));
    builder.addCylinder(skin, {radius: 0.26, height: 1.3, x: 0.7, y: 0.6, roll: -28});
  });
}

/** A sleeve with a ring of cloth at each point of its path. */
function addSleeve(builder: Builder, bronze: Surface, arm: keyof typeof ARM_PATHS): void {
  const path = smoothCurve(ARM_PATHS[arm], 8);
  const radii = sampleRange(path.length, fraction => interpolateTable(listPoints([0, 1.5], [0.5, 1.6], [1, 0.8]), fraction));
  builder.addTube(bronze, {path, radii});
  builder.addMolding(() => {
    for (let index = 2; index < path.length; index += 2) {
      builder.addTube(shadeSurface(bronze, 0.88), {path: path.slice(index - 1, index + 1), radii: [radii[index - 1] - 0.05, radii[index] + 0.1]});
    }
  });
}

function addArms(builder: Builder, bronze: Surface, gesture: BuddhaOptions['gesture']): void {
  const skin = shadeSurface(bronze, 1.16);
  if (gesture === 'meditation') {
    return builder.mirrorX(() => {
      addSleeve(builder, bronze, 'inLap');
      builder.addAtPose({x: 2.3, y: 3.2, z: 4.1, roll: 88}, () => addHand(builder, skin, {yaw: 50, scale: 0.8}));
    });
  }
  builder.addAtPose({scale: [-1, 1, 1]}, () => addSleeve(builder, bronze, 'raised'));
  addSleeve(builder, bronze, 'onKnee');
  addHand(builder, skin, {x: -3.9, y: 6.2, z: 4.1});
  addHand(builder, skin, {x: 3.4, y: 3.3, z: 3.3, pitch: 95});
}

/** A fold that hangs from both shoulders and follows the chest. */
function createChestFold(sag: number): Point3[] {
  return sampleRange(9, fraction => {
    const x = (fraction * 2 - 1) * (1.6 + sag * 0.2);
    const y = 10 - sag * Math.sqrt(1 - (fraction * 2 - 1) ** 2);
    return [x, y, interpolateTable(CHEST_DEPTHS, y) * Math.sqrt(1 - (x / 4) ** 2)];
  });
}

function addCrossedLeg(builder: Builder, bronze: Surface): void {
  builder.addAtPose({x: 2.5, y: 1.3, z: 2, yaw: 22}, () => {
    builder.addSphere(bronze, {radius: 1.7, scale: [2.4, 1, 1.7]});
    builder.addMolding(() =>
      builder.repeatAlong({length: 6.4, count: 6}, ({x}) => {
        const girth = 1.7 * Math.sqrt(1 - (x / 4.1) ** 2);
        const path = sampleRange(7, (fraction): Point3 => [0, girth * getCosine(fraction * 140), girth * 1.7 * getSine(fraction * 140)]);
        builder.addTube(shadeSurface(bronze, 0.84), {path, radius: 0.11});
      }),
    );
  });
}

/** A Buddha who sits cross-legged on its pose and faces +z. */
export function addSeatedBuddha(builder: Builder, bronze: Surface, options: BuddhaOptions): void {
  builder.addAtPose(options, () =>
    builder.addAtPose({scale: options.height / MODEL_HEIGHT}, () => {
      builder.addSkin(bronze, {sections: TORSO_SECTIONS.map(([y, width, depth]) => liftPlan(createEllipse(width, depth, 16), y)), creaseAngle: 80});
      builder.mirrorX(() => {
        addCrossedLeg(builder, bronze);
        builder.addSphere(bronze, {radius: 1.6, x: 3.2, y: 8.8});
      });
      builder.addFeature(() => [2.6, 3.8, 5, 6.1].forEach(sag => builder.addTube(shadeSurface(bronze, 0.78), {path: createChestFold(sag), radius: 0.17})));
      addArms(builder, bronze, options.gesture);
      builder.addAtPose({y: 13.2, z: 0.3, pitch: -6}, () => addHead(builder, bronze));
    }),
  );
}
