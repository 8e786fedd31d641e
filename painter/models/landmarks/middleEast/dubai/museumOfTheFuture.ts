import {
  type Builder,
  createArch,
  getCosine,
  getLength,
  getSine,
  interpolatePoints,
  type Landmark,
  liftOutline,
  listPoints,
  type Point2,
  type Point3,
  shadeSurface,
  smoothCurve,
  subtractVectors,
  type Surface,
} from '@veduta/painter/models/kit';
import {addTree} from '@veduta/painter/models/nature/trees';
import {addParametricSurface, LAWN, LIT_GLASS} from '@veduta/painter/models/parts';

const STAINLESS_STEEL: Surface = {color: 0xdce2ea, material: 'gloss'};
const CALLIGRAPHY_GLASS: Surface = {color: 0x3c4c64, material: 'window', emission: 1};

const MOUND_PROFILE = smoothCurve(listPoints([14, 0], [11.6, 2], [6, 3.6], [0, 4]), 2);
const RING_CENTER_Y = 11.8;
const OUTER_RADII: Point2 = [14, 9.8];
const VOID = {radii: [6.8, 3.9], center: [1.8, 1]};
const RING_TILT_DEGREES = 14;
const SCRIPT = {lineCount: 8, strokesPerLine: 20};
/** Pen strokes in a unit cell, which suggest Arabic calligraphy without spelling anything. */
const STROKES = [
  listPoints([0, 0.55], [0.15, 0.15], [0.6, 0.12], [0.8, 0.4], [0.8, 1]),
  listPoints([0, 0.1], [0.5, 0.2], [0.8, 0.6], [0.5, 0.8], [0.4, 0.5], [1, 0.35]),
  listPoints([0.1, 0.95], [0.15, 0.25], [0.45, 0.2], [0.55, 0.55], [0.7, 0.2], [1, 0.25]),
  listPoints([0.9, 0.95], [0.3, 0.65], [0.8, 0.35], [0.5, 0.12], [0, 0.2]),
].map(stroke => smoothCurve(stroke, 2));

/** `ringAngle` runs around the void, and `tubeAngle` from the outer edge over the front to the void's edge. */
function getRingPoint(ringAngle: number, tubeAngle: number): Point3 {
  const outer: Point3 = [OUTER_RADII[0] * getCosine(ringAngle), OUTER_RADII[1] * getSine(ringAngle), 0];
  const inner: Point3 = [VOID.center[0] + VOID.radii[0] * getCosine(ringAngle), VOID.center[1] + VOID.radii[1] * getSine(ringAngle), 0];
  const [x, y] = interpolatePoints(outer, inner, (1 - getCosine(tubeAngle)) / 2);
  return [x, y, getLength(subtractVectors(outer, inner)) * 0.55 * getSine(tubeAngle)];
}

function addCalligraphy(builder: Builder): void {
  for (let line = 0; line < SCRIPT.lineCount; line++) {
    for (let cell = 0; cell < SCRIPT.strokesPerLine; cell++) {
      const stroke = builder.random.pickItem(STROKES);
      const path = stroke.map(([x, y]) => getRingPoint(((cell + x + line / 2) / SCRIPT.strokesPerLine) * 360, ((line + y) / SCRIPT.lineCount) * 360));
      builder.addWire(CALLIGRAPHY_GLASS, {path, thickness: 0.22});
    }
  }
}

function addGardenMound(builder: Builder): void {
  const entrance = createArch({width: 7, height: 2.6, shape: 'parabolic'});
  builder.addLathe(shadeSurface(LAWN, 0.85), {profile: MOUND_PROFILE, scale: [1, 1, 0.62]});
  builder.addExtrusion(LIT_GLASS, {outline: entrance, depth: 3, z: 7.2});
  builder.addWire(STAINLESS_STEEL, {path: liftOutline(entrance, 7.3), thickness: 0.3, depth: 3.2});
  builder.repeatAt(listPoints([-12.6, 3.6], [-8, 7], [8, 7], [12.6, 3.6]), () => addTree(builder, {species: 'datePalm', radius: 1.5}));
}

export const museumOfTheFuture: Landmark = {
  site: 'ground',
  floodlight: 0x6070a0,
  maxHiddenFraction: 0.12,
  yaws: [0],
  build(builder) {
    addGardenMound(builder);
    builder.addAtPose({y: RING_CENTER_Y, yaw: 18, roll: RING_TILT_DEGREES}, () => {
      addParametricSurface(builder, STAINLESS_STEEL, {getPoint: (ring, tube) => getRingPoint(ring * 360 - 90, tube * 360), rowCount: 41, columnCount: 21});
      builder.addFeature(() => addCalligraphy(builder));
    });
  },
};
