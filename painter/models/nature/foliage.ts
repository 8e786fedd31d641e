import {
  addVectors,
  type Builder,
  type Color,
  createCircle,
  GOLDEN_ANGLE_DEGREES,
  interpolate,
  interpolatePoints,
  type LeafMass,
  listPoints,
  normalizeVector,
  type Point3,
  type Pose,
  type Random,
  scaleColor,
  scaleVector,
  type Surface,
} from '@veduta/painter/models/kit';

export type {FoliageState} from '@veduta/painter/models/kit';

export const BARK: Surface = {color: 0x7a5640, material: 'wood'};
export const LEAF_GREENS: readonly Color[] = [0x74a24c, 0x90b050, 0x528c58, 0xa4b854, 0x62984e];

const SUNLIT_LEAF: Color = 0xdbe86c;
/** The core fills the gaps between the leaves with shade. */
const CORE_RADIUS_FRACTION = 0.78;
const CORE_BRIGHTNESS = 0.68;
/** In view units. A smaller lobe needs no more than an icosahedron. */
const MIN_SUBDIVIDED_RADIUS = 0.8;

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
}

/** Leaf clusters over a dark core, centered on its pose. Without trim it is a plain sphere. */
export function addFoliageMass(builder: Builder, color: Color, options: Pose & LeafMass): void {
  const {radius, highlight = SUNLIT_LEAF} = options;
  builder.addByDetail('trim', {
    detailed() {
      builder.addSphere(createFoliage(scaleColor(color, CORE_BRIGHTNESS)), {...options, radius: radius * CORE_RADIUS_FRACTION, subdivision: 0});
      builder.addLeaves(createFoliage(color), {...options, highlight});
    },
    simple: () => builder.addSphere(createFoliage(scaleColor(color, 0.94)), {...options, subdivision: radius * builder.viewScale < MIN_SUBDIVIDED_RADIUS ? 0 : 1}),
  });
}

/** Lobes of foliage. Their normals lean away from the crown's center, so that it shades as one soft mass. */
export function addCrown(builder: Builder, options: CrownOptions): void {
  const {lobes, color, highlight} = options;
  builder.addAtPose(options, () => {
    for (const {center, radius} of lobes) {
      const [x, y, z] = center;
      addFoliageMass(builder, color, {radius, highlight, normalBias: scaleVector(normalizeVector(center), 0.5), x, y, z});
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

/** Trunks are stout, so that they show in the whole town. Near the camera they are slimmer, and flare at the roots. */
export function addTrunk(builder: Builder, bark: Surface, height: number, radius = 0.09): void {
  const nearPath = listPoints([0, 0, 0], [0, height * 0.06, 0], [0.02, height * 0.25, 0.01], [0, height * 0.5, 0], [0, height, 0]);
  builder.addByDetail('fine', {
    detailed: () => builder.addTube(bark, {path: nearPath, radii: [1.2, 0.8, 0.7, 0.68, 0.55].map(factor => radius * factor)}),
    simple: () => builder.addTube(bark, {path: listPoints([0, 0, 0], [0.01, height * 0.25, 0], [0, height, 0]), radii: [radius * 1.55, radius, radius * 0.8]}),
  });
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
  builder.repeatAround({count}, () => builder.addTube(bark, {path, radii: [0.05, 0.025]}));
}

function addForkedTwig(builder: Builder, bark: Surface, from: Point3, to: Point3, radius: number): void {
  const {random} = builder;
  builder.addTube(bark, {path: [from, to], radii: [radius, radius * 0.3]});
  for (const along of [0.3, 0.5, 0.7]) {
    const fork = interpolatePoints(from, to, along);
    const tip = addVectors(fork, [random.nextBetween(-0.2, 0.2), random.nextBetween(0.08, 0.24), random.nextBetween(-0.2, 0.2)]);
    builder.addTube(bark, {path: [fork, tip], radii: [radius * 0.5, radius * 0.2]});
  }
}

function addBareBranch(builder: Builder, bark: Surface, start: Point3, tip: Point3): void {
  const {random} = builder;
  const elbow = addVectors(interpolatePoints(start, tip, 0.5), [0, -0.1, 0.1]);
  builder.addTube(bark, {path: [start, elbow, tip], radii: [0.04, 0.012]});
  function addTwig(from: Point3, side: number, thickness: number): void {
    const to = addVectors(from, [side * random.nextBetween(0.14, 0.32), random.nextBetween(0.22, 0.42), random.nextBetween(-0.12, 0.22)]);
    builder.addByDetail('fine', {detailed: () => addForkedTwig(builder, bark, from, to, thickness * 0.4), simple: () => builder.addBeam(bark, {from, to, thickness})});
  }
  builder.addFeature(() => [-1, 1].forEach(side => addTwig(elbow, side, 0.04)));
  builder.addTrim(() => [0.2, 0.35, 0.5, 0.65, 0.8].forEach((along, index) => addTwig(interpolatePoints(elbow, tip, along), index % 2 === 0 ? 1 : -1, 0.026)));
}

/** A winter tree: a leader with branches in a spiral, whose tips fill the summer crown's outline. */
export function addBareTree(builder: Builder, bark: Surface, {height, reach}: {height: number; reach: number}): void {
  const branchCount = 10;
  builder.addTube(bark, {path: listPoints([0, 0, 0], [0.02, height * 0.35, 0], [-0.03, height * 0.65, 0.02], [0, height, 0]), radii: [0.11, 0.075, 0.045, 0.012]});
  for (let index = 0; index < branchCount; index++) {
    const up = index / branchCount;
    const tip: Point3 = [0, height * interpolate(0.5, 0.95, up), reach * Math.sqrt(1 - up * up)];
    builder.addAtPose({yaw: index * GOLDEN_ANGLE_DEGREES}, () => addBareBranch(builder, bark, [0, height * interpolate(0.28, 0.7, up), 0], tip));
  }
}
