import {
  addVectors,
  type Builder,
  type Color,
  createArc,
  createCircle,
  getCosine,
  getSine,
  type Landmark,
  liftOutline,
  listPoints,
  type Point3,
  sampleRange,
  type Surface,
} from '@veduta/painter/models/kit';
import {FLAGSTONES, LAWN, LIT_GLASS, WHITE_PAINT} from '@veduta/painter/models/parts';

/** What polished steel mirrors, from the bottom of a sphere to its top: the ground, a dark horizon, then the sky. */
const REFLECTION_COLORS: readonly Color[] = [0x8894a0, 0x9ca8b0, 0xa8b4bc, 0x98a4b0, 0x7c8898, 0x606c80, 0xf4f8fc, 0xe0ecf8, 0xcce0f4, 0xc0d8f0, 0xd0e0f4, 0xe4eef8];
const TUBE_STEEL: Surface = {color: 0xaab4c0, material: 'gloss'};
const SPARKLE: Surface = {color: 0xf4f8ff, material: 'lamp', emission: 1};

const SPHERE_RADIUS = 4.1;
const SPHERE_PROFILE = createArc({radius: SPHERE_RADIUS, startAngle: -90, endAngle: 90, pointCount: REFLECTION_COLORS.length + 1});
/** An iron crystal's cubic cell, standing on one corner. This is the length of its vertical diagonal. */
const DIAGONAL = 37;
/** A fifth less than a true cube's, because the camera foreshortens the height. */
const RING_RADIUS = 13.8;
const BOTTOM: Point3 = [0, 6.4, 0];
const CENTER = addVectors(BOTTOM, [0, DIAGONAL / 2, 0]);
const TOP = addVectors(BOTTOM, [0, DIAGONAL, 0]);
/** Turns the cell so that its spheres form a hexagon from the front and from the diorama's camera. */
const CELL_YAW = -26;
/** The six outer corners, alternately low and high. */
const RING = sampleRange(6, (_fraction, index) => {
  const yaw = CELL_YAW + index * 60;
  return addVectors(BOTTOM, [RING_RADIUS * getSine(yaw), (DIAGONAL * (1 + (index % 2))) / 3, RING_RADIUS * getCosine(yaw)]);
});

function addAtom(builder: Builder, [x, y, z]: Point3, hasWindows: boolean): void {
  builder.addAtPose({x, y, z}, () => {
    builder.addLathe(row => ({color: REFLECTION_COLORS[row], material: 'gloss'}), {profile: SPHERE_PROFILE, sides: 24});
    builder.repeatAround({count: 3}, () => {
      builder.addTrim(() => builder.addWire(TUBE_STEEL, {path: liftOutline(createCircle(SPHERE_RADIUS)), thickness: 0.1, isClosed: true}));
      builder.addFeature(() => createCircle(SPHERE_RADIUS, 10).forEach(point => builder.addSphere(SPARKLE, {radius: 0.2, x: point[0], y: point[1]})));
    });
    if (hasWindows) builder.addFeature(() => builder.addLathe(LIT_GLASS, {profile: createArc({radius: SPHERE_RADIUS + 0.06, startAngle: -14, endAngle: 0, pointCount: 3})}));
  });
}

/** The forked leg and the escape stair under a low sphere. */
function addBipod(builder: Builder): void {
  const height = RING[0][1] - SPHERE_RADIUS + 0.6;
  builder.mirrorX(() => builder.addTube(TUBE_STEEL, {path: listPoints([3.2, 0, 0], [0.5, height, 0]), radii: [0.35, 0.7]}));
  const flights = sampleRange(8, (fraction, index): Point3 => [index % 2 === 0 ? -1 : 1, fraction * height, 0]);
  builder.addFeature(() => builder.addWire(TUBE_STEEL, {path: flights, thickness: 0.2, depth: 0.8}));
}

export const atomium: Landmark = {
  site: 'ground',
  floodlight: 0xa8b8e8,
  maxHiddenFraction: 0.1,
  yaws: [0],
  build(builder) {
    builder.addCylinder(LAWN, {radius: RING_RADIUS + 2.4, height: 0.2});
    builder.addCylinder(FLAGSTONES, {radius: 8, height: 0.25});
    builder.addCylinder(LIT_GLASS, {radius: 5.4, height: 1.8});
    builder.addCylinder(WHITE_PAINT, {radius: 6, topRadius: 5, height: 0.6, y: 1.8});
    builder.addTube(TUBE_STEEL, {path: [BOTTOM, TOP], radius: 0.95});
    for (const center of [BOTTOM, CENTER, TOP, ...RING]) addAtom(builder, center, center === TOP || center === CENTER);
    RING.forEach((corner, index) => {
      for (const end of [CENTER, RING[(index + 1) % RING.length], index % 2 === 0 ? BOTTOM : TOP]) builder.addTube(TUBE_STEEL, {path: [corner, end], radius: 0.75});
    });
    builder.repeatAround({count: 3, radius: RING_RADIUS, yaw: CELL_YAW}, () => addBipod(builder));
    builder.addLight({radius: 18, color: 0xb8ccff, y: 4, z: 8});
  },
};
