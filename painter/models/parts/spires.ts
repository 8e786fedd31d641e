import {
  addVectors,
  type Builder,
  createArc,
  createCircle,
  createRectangle,
  createStar,
  getCosine,
  getSine,
  interpolate,
  interpolatePoints,
  listPoints,
  mirrorPolygon,
  movePolygon,
  type Point2,
  type Point3,
  type Polygon,
  type Pose,
  sampleRange,
  scaleColor,
  scalePolygon,
  shadeSurface,
  smoothCurve,
  type Surface,
} from '@veduta/painter/models/kit';
import {GOLD} from '@veduta/painter/models/parts/surfaces';

/** Profiles and outlines for a height of 1. */
const SPIKE_PROFILE = listPoints([0.12, 0], [0.05, 0.14], [0.14, 0.27], [0.04, 0.4], [0.08, 0.5], [0.03, 0.58], [0, 1]);
const CROSS_OUTLINE = mirrorPolygon(listPoints([0.045, 0], [0.045, 0.66], [0.24, 0.66], [0.24, 0.75], [0.045, 0.75], [0.045, 1]));
const CRESCENT_OUTLINE = [
  ...createArc({radius: 0.22, startAngle: 125, endAngle: 415, center: [0, 0.8], pointCount: 9}),
  ...createArc({radius: 0.15, startAngle: 380, endAngle: 160, center: [0, 0.85], pointCount: 6}),
];
const RINGED_PROFILE = [
  ...listPoints([0.1, 0], [0.08, 0.09], [0.02, 0.13]),
  ...sampleRange(7, fraction => listPoints([0.018, 0.2 + fraction * 0.52], [0.075 - fraction * 0.035, 0.22 + fraction * 0.52], [0.018, 0.25 + fraction * 0.52])).flat(),
  ...listPoints([0.014, 0.86], [0.04, 0.92], [0, 1]),
];

const MIN_CROCKETED_RADIUS = 0.45;

/** `rings` is the mast of a pagoda or a stupa. */
export type FinialShape = 'spike' | 'cross' | 'crescent' | 'star' | 'rings';

const FINIAL_EMBLEMS: Partial<Record<FinialShape, Polygon>> = {cross: CROSS_OUTLINE, crescent: CRESCENT_OUTLINE, star: movePolygon(createStar(0.28, 0.12, 5), 0, 0.72)};

export function addFinial(builder: Builder, surface: Surface, options: Pose & {height: number; shape?: FinialShape}): void {
  const {height, shape = 'spike'} = options;
  const emblem = FINIAL_EMBLEMS[shape];
  builder.addAtPose(options, () => {
    builder.addLathe(surface, {profile: scalePolygon(shape === 'rings' ? RINGED_PROFILE : SPIKE_PROFILE, emblem ? height * 0.66 : height)});
    if (emblem) builder.addExtrusion(surface, {outline: scalePolygon(emblem, height), depth: height * 0.08});
  });
}

/** A small Gothic turret. */
export function addPinnacle(builder: Builder, surface: Surface, options: Pose & {height: number; radius?: number}): void {
  const {height, radius = height * 0.17} = options;
  builder.addLathe(surface, {...options, profile: listPoints([radius, 0], [radius, height * 0.34], [radius * 1.3, height * 0.38], [0, height]), sides: 4});
  if (radius < MIN_CROCKETED_RADIUS) return;
  builder.addMolding(() =>
    builder.addAtPose(options, () => {
      for (const fraction of [0.25, 0.5, 0.74]) {
        const length = radius * (2.6 * (1 - fraction) + 0.55);
        const crockets = {width: length, height: radius * 0.3, depth: radius * 0.3, y: height * interpolate(0.38, 1, fraction)};
        for (const yaw of [45, -45]) builder.addBox(surface, {...crockets, yaw});
      }
      builder.forEachFacade(createCircle(radius, 4), ({width}) => builder.addPanel(shadeSurface(surface, 0.7), {width: width * 0.4, height: height * 0.24, y: height * 0.05}));
    }),
  );
}

export interface SpireOptions extends Pose {
  radius: number;
  height: number;
  /** The default is 8. */
  sides?: number;
  /** Edges studded with crockets. */
  ribs?: Surface;
  /** Four pinnacles around its foot. */
  pinnacles?: Surface;
  finial?: FinialShape;
}

export function addSpire(builder: Builder, surface: Surface, options: SpireOptions): void {
  const {radius, height, sides = 8, ribs, pinnacles, finial} = options;
  const foot: Point3 = [0, height * 0.08, radius * 0.8];
  const apex: Point3 = [0, height, 0.05];
  builder.addAtPose(options, () => {
    builder.addLathe(surface, {profile: listPoints([radius, 0], [foot[2], foot[1]], [apex[2], apex[1]]), sides});
    if (pinnacles) builder.repeatAround({count: 4, radius: radius * 1.15, yaw: 45}, () => addPinnacle(builder, pinnacles, {height: height * 0.3, radius: radius * 0.22, yaw: 45}));
    if (finial) addFinial(builder, GOLD, {shape: finial, height: 1 + height * 0.07, y: height - 0.3});
    if (!ribs) return;
    const crockets = sampleRange(Math.round(height * 0.8), fraction => interpolatePoints(foot, apex, fraction * 0.9));
    builder.repeatAround({count: sides, yaw: 180 / sides}, () => {
      builder.addFeature(() => builder.addBeam(ribs, {from: foot, to: apex, thickness: 0.14}));
      builder.addTrim(() => crockets.forEach(from => builder.addBeam(ribs, {from, to: addVectors(from, [0, 0.16, 0.26]), thickness: 0.14})));
    });
  });
}

export function addObelisk(builder: Builder, surface: Surface, options: Pose & {width: number; height: number}): void {
  const {width, height} = options;
  builder.addLoft(surface, {...options, plan: createRectangle(width, width), rings: listPoints([0, 0], [height - width * 0.9, width * 0.18], [height, width / 2])});
}

export interface MinaretOptions extends Pose {
  radius: number;
  height: number;
  balconyCount?: number;
  /** `cone` is Ottoman; `bulb` is Mamluk, Persian or Mughal. */
  cap?: 'cone' | 'bulb';
  roof?: Surface;
  sides?: number;
}

const MINARET_CAPS = {
  cone: listPoints([0.95, 0], [0, 5]),
  bulb: smoothCurve(listPoints([0.6, 0], [1, 0.7], [0.7, 1.5], [0.2, 2], [0, 2.5]), 2),
};

export function addMinaret(builder: Builder, surface: Surface, options: MinaretOptions): void {
  const {radius, height, balconyCount = 2, cap = 'cone', roof = surface, sides} = options;
  const capProfile = scalePolygon(MINARET_CAPS[cap], radius);
  const shaftHeight = height - capProfile[capProfile.length - 1][1];
  const balcony = scalePolygon(listPoints([0.8, -0.9], [1.55, 0], [1.55, 0.55], [1.35, 0.55], [1.35, 0.2]), radius);
  builder.addAtPose(options, () => {
    builder.addLathe(surface, {profile: listPoints([radius * 1.35, 0], [radius * 1.35, height * 0.14], [radius, height * 0.2], [radius * 0.74, shaftHeight]), sides});
    builder.addLathe(roof, {profile: capProfile, sides, y: shaftHeight});
    addFinial(builder, GOLD, {height: 0.8 + radius, y: height - 0.3});
    for (let index = 0; index < balconyCount; index++) {
      const y = shaftHeight * (0.86 - index * 0.2);
      builder.addLathe(surface, {profile: balcony, sides, y});
      builder.addFeature(() =>
        builder.addCylinder({color: scaleColor(surface.color, 0.7), material: 'window', emission: 1}, {radius: radius * 0.98, height: radius, y: y + radius * 0.2}),
      );
    }
  });
}

/** A pinnacled pier that stands `reach` before a wall at z = 0, with an arm that meets the wall at `height`. */
export function addFlyingButtress(builder: Builder, surface: Surface, options: Pose & {reach: number; height: number}): void {
  const {reach, height} = options;
  const pierHeight = height * 0.66;
  const underside = sampleRange(5, (fraction): Point2 => [reach * getCosine(fraction * 90), interpolate(pierHeight * 0.72, height * 0.88, getSine(fraction * 90) ** 1.6)]);
  builder.addAtPose(options, () => {
    builder.addBox(surface, {width: 0.6, height: pierHeight, depth: 1.3, z: reach});
    addPinnacle(builder, surface, {height: height * 0.22, y: pierHeight, z: reach + 0.2});
    builder.addFeature(() => builder.addExtrusion(surface, {outline: listPoints(...underside, [0, height], [reach, pierHeight]), depth: 0.36, yaw: -90}));
  });
}
