import {
  type Builder,
  createEllipse,
  createStar,
  interpolate,
  interpolatePoints,
  listPoints,
  type Point3,
  type Range,
  rotatePlan,
  shadeSurface,
  smoothCurve,
  type Surface,
} from '@veduta/painter/models/kit';
import {type ArmPose, getArm, type Limb, SHOULDER} from '@veduta/painter/models/parts/figurePoses';

const ROBE_POINT_COUNT = 20;

/** A pleated loop of cloth. The pleats drift sideways with `y`, so that they hang in diagonal folds. */
function createRobeSection(y: number, width: number, depth: number, z: number): Point3[] {
  return rotatePlan(createStar(0.5, 0.5 + Math.max(-0.075, y * 0.02), ROBE_POINT_COUNT / 2), y * 5).map(point => [point[0] * width, y, point[1] * depth + z]);
}

/** Ridges that follow the pleats of `sections`, and the swags of a mantle from the left shoulder. */
function addDrapery(builder: Builder, surface: Surface, sections: Point3[][]): void {
  const {random} = builder;
  for (let index = 0; index < ROBE_POINT_COUNT; index += 2) {
    const path = smoothCurve(
      sections.slice(0, 3).map(section => section[index]),
      2,
    );
    builder.addTube(shadeSurface(surface, random.nextBetween(0.9, 1.1)), {path, radii: [random.nextBetween(0.16, 0.26), 0.15, 0.06]});
  }
  for (const drop of [0, 0.45, 0.9, 1.45, 2.1]) {
    const swag = listPoints([0.85, 3.1 - drop * 0.25, 0.3], [0.6, 2.2 - drop * 0.8, 0.68], [-0.2, 1.45 - drop, 0.64 + drop * 0.12], [-0.85 - drop * 0.08, 1.3 - drop * 0.7, 0.15]);
    builder.addTube(shadeSurface(surface, random.nextBetween(0.88, 1.08)), {path: smoothCurve(swag, 3), radii: [0.08, 0.14, 0.16, 0.1]});
  }
}

export function addRobe(builder: Builder, surface: Surface, hipHeight: number, {joint, end}: Limb): void {
  const kneeWidth = joint[0] * 2 + 1.3;
  const sections = [
    createRobeSection(-hipHeight, kneeWidth + 0.4, 2.3 + end[2], end[2] * 0.4),
    createRobeSection(Math.min(joint[1] + 0.4, 0.5), kneeWidth, 1.8 + joint[2], joint[2] * 0.45),
    createRobeSection(0.6, 2, 1.5, 0),
    createRobeSection(1.2, 1.6, 1.15, 0),
  ];
  builder.addSkin(surface, {sections, creaseAngle: 25});
  builder.addMolding(() => addDrapery(builder, surface, sections));
  builder.addFeature(() => builder.addTube(surface, {path: smoothCurve(listPoints([0.85, 3.1, 0], [0.45, 2.3, 0.6], [-0.5, 1, 0.55], [-0.95, 0.3, 0]), 2), radius: 0.26}));
}

export function addBeltAndHem(builder: Builder, surface: Surface): void {
  builder.addPrism(shadeSurface(surface, 0.82), {plan: createEllipse(2, 1.45, 14), height: 0.26, y: 0.55});
  builder.addSkin(shadeSurface(surface, 0.94), {sections: [createRobeSection(-0.6, 2.1, 1.55, 0), createRobeSection(0.6, 1.9, 1.35, 0)], creaseAngle: 25});
}

/** A tube of cloth through `path`, whose radius swells and narrows into creases. */
function addCreasedCloth(builder: Builder, surface: Surface, path: readonly Point3[], [startRadius, endRadius]: Range): void {
  const points = smoothCurve(path, 5);
  const radii = points.map((_point, index) => interpolate(startRadius, endRadius, index / (points.length - 1)) * builder.random.nextBetween(0.94, 1.08));
  builder.addTube(surface, {path: points, radii});
}

export function addTrouserLeg(builder: Builder, surface: Surface, {joint, end}: Limb): void {
  const boot = shadeSurface(surface, 0.62);
  const bootTop = interpolatePoints(joint, end, 0.55);
  addCreasedCloth(builder, shadeSurface(surface, 0.84), [[0.38, 0.5, 0], interpolatePoints([0.6, 0, 0], joint, 0.3), joint, bootTop], [0.7, 0.48]);
  builder.addTube(boot, {path: [bootTop, end], radii: [0.46, 0.38]});
  builder.addBox(boot, {width: 0.76, height: 0.5, depth: 1.5, x: end[0], y: end[1] - 0.25, z: end[2] + 0.32});
}

export function addShirt(builder: Builder, surface: Surface, arms: readonly ArmPose[]): void {
  const seam = shadeSurface(surface, 0.8);
  builder.addPrism(shadeSurface(surface, 0.58), {plan: createEllipse(2.16, 1.56, 14), height: 0.36, y: 0.5});
  builder.addBox(shadeSurface(surface, 1.2), {width: 0.62, height: 0.46, depth: 0.14, y: 0.45, z: 0.78});
  builder.addWire(seam, {path: listPoints([0, 0.9, 0.66], [0, 2.3, 0.76], [0, 3, 0.58]), thickness: 0.12});
  builder.mirrorX(() => {
    builder.addBox(seam, {width: 0.5, height: 0.52, depth: 0.12, x: 0.52, y: 1.95, z: 0.66, yaw: 18});
    builder.addBeam(shadeSurface(surface, 1.12), {from: [0.42, 3.5, 0], to: [0.24, 2.98, 0.6], thickness: 0.26});
  });
  arms.forEach((pose, index) => {
    const {joint, end} = getArm(pose);
    builder.addAtPose({scale: [index === 0 ? 1 : -1, 1, 1]}, () =>
      addCreasedCloth(builder, surface, [[0.5, 2.85, 0], SHOULDER, joint, interpolatePoints(joint, end, 0.3)], [0.54, 0.42]),
    );
  });
}

export function addCloak(builder: Builder, surface: Surface, hipHeight: number): void {
  const hem = -Math.min(3.6, hipHeight);
  builder.addSkin(shadeSurface(surface, 0.92), {
    sections: [createRobeSection(hem, 3.1, 1, -1.3), createRobeSection(1.5, 2.7, 0.9, -0.65), createRobeSection(3.15, 2.1, 0.7, -0.25)],
  });
}
