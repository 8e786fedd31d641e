import {
  addVectors,
  type Builder,
  type Color,
  createCircle,
  getCosine,
  getDotProduct,
  getSine,
  GOLDEN_ANGLE_DEGREES,
  interpolate,
  interpolatePoints,
  listPoints,
  mixColors,
  normalizeVector,
  type Point3,
  type Pose,
  type Random,
  scaleColor,
  scaleVector,
  type Surface,
} from '@veduta/painter/models/kit';

export {FOLIAGE_STATES, type FoliageState} from '@veduta/painter/models/kit';

export const BARK: Surface = {color: 0x7a5640, material: 'wood'};
export const LEAF_GREENS: readonly Color[] = [0x74a24c, 0x90b050, 0x528c58, 0xa4b854, 0x62984e];

const SUNLIT_LEAF: Color = 0xdbe86c;

export function createFoliage(color: Color): Surface {
  return {color, material: 'foliage'};
}

/** One rounded mass of a crown. */
export interface Lobe {
  center: Point3;
  radius: number;
}

export interface CrownOptions extends Pose {
  /** Around the origin, which is the crown's centre. */
  lobes: readonly Lobe[];
  color: Color;
  /** Tints the topmost leaves. */
  highlight?: Color;
  tuftsPerLobe?: number;
}

function addLeafTufts(builder: Builder, {center, radius}: Lobe, {color, highlight = SUNLIT_LEAF, tuftsPerLobe = 22}: CrownOptions): void {
  const {random} = builder;
  const outward = normalizeVector(center);
  for (let tuft = 0; tuft < tuftsPerLobe; tuft++) {
    const up = 1 - (1.45 * tuft) / tuftsPerLobe;
    const ring = Math.sqrt(1 - up * up);
    const angle = tuft * GOLDEN_ANGLE_DEGREES + random.nextBetween(0, 30);
    const direction: Point3 = [ring * getSine(angle), up, ring * getCosine(angle)];
    // A tuft that points into the crown is hidden by the other lobes.
    if (getDotProduct(direction, outward) < -0.5) continue;
    const position = addVectors(center, scaleVector(direction, radius * 0.88));
    const normalBias = scaleVector(normalizeVector(position), 1.2);
    builder.addIfFacingCamera(addVectors(direction, [0, 0.55, 0]), () => {
      const tint = mixColors(scaleColor(color, random.nextBetween(0.93, 1.06)), highlight, Math.max(0, normalBias[1]) * 0.26);
      builder.addSphere(createFoliage(tint), {radius: radius * random.nextBetween(0.25, 0.38), subdivision: 0, normalBias, x: position[0], y: position[1], z: position[2]});
    });
  }
}

/** Lobes covered in leaf tufts. Their normals lean away from the crown's centre, so that it shades as one soft mass. */
export function addCrown(builder: Builder, options: CrownOptions): void {
  const surface = createFoliage(scaleColor(options.color, 0.94));
  builder.addAtPose(options, () => {
    for (const lobe of options.lobes) {
      const [x, y, z] = lobe.center;
      builder.addSphere(surface, {radius: lobe.radius, subdivision: 1, normalBias: scaleVector(normalizeVector(lobe.center), 0.4), x, y, z});
      builder.addTrim(() => addLeafTufts(builder, lobe, options));
    }
  });
}

/** One lobe on top of a ring of `count`, within a radius of about 1. */
export function createLobes(random: Random, count: number, lobeRadius = 0.55): Lobe[] {
  const ring = createCircle(1.03 - lobeRadius, count).map(([x, z]): Lobe => ({
    center: [x, random.nextBetween(-0.33, -0.05), z],
    radius: lobeRadius * random.nextBetween(0.88, 1.1),
  }));
  return [{center: [0, 0.25, 0], radius: lobeRadius * 1.3}, ...ring];
}

export function addTrunk(builder: Builder, bark: Surface, height: number, radius = 0.09): void {
  builder.addTube(bark, {path: listPoints([0, 0, 0], [0.01, height * 0.25, 0], [0, height, 0]), radii: [radius * 1.55, radius, radius * 0.8]});
}

export interface BoughOptions {
  count: number;
  /** Where they leave the trunk. */
  forkHeight: number;
  tipHeight: number;
  reach: number;
}

/** Boughs that fork from the trunk and curve upwards. */
export function addBoughs(builder: Builder, bark: Surface, {count, forkHeight, tipHeight, reach}: BoughOptions): void {
  const path = listPoints([0, forkHeight, 0], [0, interpolate(forkHeight, tipHeight, 0.42), reach * 0.6], [0, tipHeight, reach]);
  builder.repeatAround({count}, () => builder.addTube(bark, {path, radii: [0.06, 0.03]}));
}

function addBareBranch(builder: Builder, bark: Surface, start: Point3, tip: Point3): void {
  const {random} = builder;
  const elbow = addVectors(interpolatePoints(start, tip, 0.5), [0, -0.1, 0.1]);
  builder.addTube(bark, {path: [start, elbow, tip], radii: [0.055, 0.014]});
  function addTwig(from: Point3, side: number, thickness: number): void {
    const to = addVectors(from, [side * random.nextBetween(0.14, 0.32), random.nextBetween(0.22, 0.42), random.nextBetween(-0.12, 0.22)]);
    builder.addBeam(bark, {from, to, thickness});
  }
  builder.addFeature(() => [-1, 1].forEach(side => addTwig(elbow, side, 0.04)));
  builder.addTrim(() => [0.2, 0.35, 0.5, 0.65, 0.8].forEach((along, index) => addTwig(interpolatePoints(elbow, tip, along), index % 2 === 0 ? 1 : -1, 0.026)));
}

/** A winter tree: a leader with branches in a spiral, whose tips fill the summer crown's outline. */
export function addBareTree(builder: Builder, bark: Surface, {height, reach}: {height: number; reach: number}): void {
  const branchCount = 10;
  builder.addTube(bark, {path: listPoints([0, 0, 0], [0.02, height * 0.35, 0], [-0.03, height * 0.65, 0.02], [0, height, 0]), radii: [0.14, 0.09, 0.055, 0.015]});
  for (let index = 0; index < branchCount; index++) {
    const up = index / branchCount;
    const tip: Point3 = [0, height * interpolate(0.5, 0.95, up), reach * Math.sqrt(1 - up * up)];
    builder.addAtPose({yaw: index * GOLDEN_ANGLE_DEGREES}, () => addBareBranch(builder, bark, [0, height * interpolate(0.28, 0.7, up), 0], tip));
  }
}
