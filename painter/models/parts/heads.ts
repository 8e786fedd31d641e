import {type Builder, createEllipse, liftPlan, listPoints, movePolygon, type Pose, shadeSurface, smoothCurve, type Surface} from '@veduta/painter/models/kit';

/** `[y, width, depth, z]` from the chin to the crown, for a head of radius 1. */
const SKULL_SECTIONS = [
  [-1, 0.4, 0.4, 0.45],
  [-0.85, 0.88, 1, 0.25],
  [-0.45, 1.36, 1.55, 0.06],
  [0, 1.52, 1.7, 0],
  [0.45, 1.5, 1.72, 0],
  [0.8, 1.1, 1.3, -0.03],
  [1, 0.4, 0.5, -0.05],
];
/** `[y, halfWidth, z]` from the nostrils to the bridge. */
const NOSE_SECTIONS = listPoints([-0.36, 0.16, 0.9], [-0.26, 0.22, 1.06], [0.28, 0.1, 0.86]);
const NOSE_ROOT_Z = 0.72;
const BROW = listPoints([0.08, 0.24, 0.83], [0.34, 0.32, 0.77], [0.58, 0.22, 0.55]);

/** The lock of hair at +x, from the centre parting. */
const HAIR_LOCKS = {
  short: listPoints([-0.2, 0.8, 0.46], [0.42, 0.74, 0.36], [0.62, 0.42, 0], [0.58, 0.1, -0.3]),
  bun: listPoints([0.05, 0.84, 0.44], [0.5, 0.6, 0.46], [0.72, 0.02, 0.08], [0.25, -0.3, -0.85]),
  long: listPoints([0.05, 0.84, 0.44], [0.55, 0.58, 0.42], [0.78, -0.2, 0.05], [0.72, -0.9, -0.15], [0.88, -1.5, -0.1]),
};

export interface HeadOptions extends Pose {
  /** Half the height from the chin to the crown. */
  radius: number;
  /** Without it the head is bare, to fit a headdress. */
  hairStyle?: keyof typeof HAIR_LOCKS;
  hasBeard?: boolean;
}

function addFacialFeatures(builder: Builder, surface: Surface): void {
  const recess = shadeSurface(surface, 0.6);
  builder.addSkin(surface, {sections: NOSE_SECTIONS.map(([y, halfWidth, z]) => listPoints([-halfWidth, y, NOSE_ROOT_Z], [0, y, z], [halfWidth, y, NOSE_ROOT_Z]))});
  builder.addSphere(recess, {radius: 0.22, y: -0.56, z: 0.77, scale: [1.15, 0.3, 0.45]});
  builder.mirrorX(() => {
    builder.addSphere(recess, {radius: 0.18, x: 0.33, y: 0.06, z: 0.73, yaw: 25, scale: [1.1, 0.5, 0.45]});
    builder.addTrim(() => builder.addTube(shadeSurface(surface, 0.82), {path: BROW, radii: [0.04, 0.05, 0.03]}));
    builder.addMolding(() => {
      builder.addSphere(surface, {radius: 0.14, x: 0.33, y: 0.06, z: 0.77, yaw: 25, scale: [1.1, 0.42, 0.45]});
      builder.addSphere(recess, {radius: 0.05, x: 0.33, y: 0.065, z: 0.81});
      builder.addSphere(surface, {radius: 0.22, x: 0.76, y: -0.05, scale: [0.35, 1.1, 0.7]});
    });
  });
  builder.addMolding(() => [-0.5, -0.62].forEach(y => builder.addSphere(surface, {radius: 0.19, y, z: 0.8, scale: [1.15, 0.28, 0.5]})));
}

function addHair(builder: Builder, surface: Surface, style: keyof typeof HAIR_LOCKS): void {
  builder.addSphere(surface, {radius: 1, y: 0.2, z: -0.2, scale: [0.86, 0.92, 0.92]});
  if (style === 'bun') builder.addSphere(surface, {radius: 0.48, y: -0.2, z: -1.1});
  if (style === 'long') builder.addSphere(surface, {radius: 1, y: -0.6, z: -0.5, scale: [0.8, 1.1, 0.5]});
  builder.addFeature(() => builder.mirrorX(() => builder.addTube(surface, {path: smoothCurve(HAIR_LOCKS[style], 2), radii: [0.2, 0.25, 0.26, 0.14]})));
}

/** The head of a large statue, centred on its pose and facing +z. */
export function addSculptedHead(builder: Builder, surface: Surface, options: HeadOptions): void {
  const {radius, hairStyle, hasBeard = false} = options;
  const hair = shadeSurface(surface, 0.8);
  const sections = SKULL_SECTIONS.map(([y, width, depth, z]) => liftPlan(movePolygon(createEllipse(width, depth, 14), 0, z), y));
  builder.addAtPose(options, () =>
    builder.addAtPose({scale: radius}, () => {
      builder.addSkin(surface, {sections, creaseAngle: 80});
      builder.addFeature(() => addFacialFeatures(builder, surface));
      if (hairStyle) addHair(builder, hair, hairStyle);
      if (hasBeard) builder.addSphere(hair, {radius: 0.5, y: -0.9, z: 0.42, scale: [1, 0.85, 0.85]});
    }),
  );
}
