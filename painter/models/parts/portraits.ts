import {
  type Builder,
  getCosine,
  getSine,
  interpolate,
  interpolateTable,
  listPoints,
  type Point3,
  type Pose,
  sampleNoise,
  sampleRange,
  shadeSurface,
  smoothStep,
  type Surface,
} from '@veduta/painter/models/kit';

/** `[y, radius]` from the chin to the crown, for a head of radius 1. */
const HALF_WIDTHS = listPoints([-1, 0.3], [-0.9, 0.46], [-0.62, 0.64], [-0.15, 0.74], [0.45, 0.75], [0.75, 0.64], [0.92, 0.42], [1, 0.1]);
const FRONT_DEPTHS = listPoints([-1, 0.56], [-0.9, 0.72], [-0.5, 0.78], [0.3, 0.8], [0.65, 0.72], [0.9, 0.46], [1, 0.1]);
/** Below 1, it flattens the face and squares the jaw. */
const ROUNDNESS = 0.8;
const GRID_SIZES = {detailed: 56, simple: 24};

/** `[x, y, radiusX, radiusY, height]` of each swelling or hollow at +x of the face. */
const FACE_RELIEF = {
  brow: [0.3, 0.24, 0.32, 0.08, 0.1],
  eyeSocket: [0.3, 0.09, 0.21, 0.11, -0.19],
  eyeball: [0.31, 0.04, 0.13, 0.045, 0.12],
  pupil: [0.3, 0.06, 0.045, 0.04, -0.14],
  noseBridge: [0, -0.04, 0.09, 0.24, 0.15],
  noseTip: [0, -0.26, 0.11, 0.09, 0.19],
  nostril: [0.14, -0.3, 0.07, 0.06, 0.09],
  cheekbone: [0.46, -0.15, 0.2, 0.13, 0.08],
  cheekFold: [0.29, -0.46, 0.06, 0.15, -0.05],
  upperLip: [0, -0.49, 0.22, 0.06, 0.07],
  mouth: [0, -0.57, 0.27, 0.03, -0.12],
  lowerLip: [0, -0.64, 0.17, 0.04, 0.06],
  chin: [0, -0.87, 0.24, 0.11, 0.09],
};
const MUSTACHE_RELIEF = [0.15, -0.5, 0.2, 0.08, 0.15];

/** `thickness` is a fraction of the head's radius. `front` and `side` are the y of the hairline there. */
const HAIR_STYLES = {
  short: {thickness: 0.13, front: 0.66, side: 0.1},
  wig: {thickness: 0.26, front: 0.76, side: -0.4},
  mane: {thickness: 0.54, front: 0.74, side: -0.6},
};
/** `length` hangs below the chin, and `top` is the y at which it starts under the nose. */
const BEARD_STYLES = {
  chin: {thickness: 0.16, length: 0.18, top: -0.7},
  full: {thickness: 0.36, length: 0.4, top: -0.62},
};

export interface PortraitTraits {
  hairStyle?: keyof typeof HAIR_STYLES;
  beardStyle?: keyof typeof BEARD_STYLES;
  hasMustache?: boolean;
}

function getSwelling([centerX, centerY, radiusX, radiusY, height]: readonly number[], x: number, y: number): number {
  return height * Math.exp(-(((Math.abs(x) - centerX) / radiusX) ** 2) - ((y - centerY) / radiusY) ** 2);
}

function flattenCircle(value: number): number {
  return Math.sign(value) * Math.abs(value) ** ROUNDNESS;
}

/** Returns the point at height `y` and `angle` degrees from the nose, and a brightness that darkens hollows and hair. */
function sampleHead({hairStyle = 'short', beardStyle, hasMustache}: PortraitTraits, angle: number, y: number): {point: Point3; brightness: number} {
  const x = getSine(angle) * interpolateTable(HALF_WIDTHS, y);
  const z = flattenCircle(getCosine(angle)) * interpolateTable(FRONT_DEPTHS, y);
  const frontFraction = smoothStep(85, 55, Math.abs(angle));
  const relief = frontFraction * Object.values(FACE_RELIEF).reduce((sum, swelling) => sum + getSwelling(swelling, x, y), 0);
  const mustache = hasMustache ? frontFraction * getSwelling(MUSTACHE_RELIEF, x, y + 0.6 * x * x) : 0;

  const hair = HAIR_STYLES[hairStyle];
  const beard = beardStyle && BEARD_STYLES[beardStyle];
  const hairFraction = smoothStep(0, 0.16, y - interpolate(hair.front, hair.side, smoothStep(42, 78, Math.abs(angle))));
  const beardFraction = beard ? smoothStep(0, 0.2, interpolate(beard.top, -0.05, smoothStep(14, 70, Math.abs(angle))) - y) : 0;
  const lock = sampleNoise(angle * 0.17 + 40 + getSine(y * 260) * 0.5, y * 2.2 + 9);
  const growth = 1 + Math.max(hairFraction * hair.thickness * smoothStep(1.5, 0.3, y), beardFraction * (beard?.thickness ?? 0)) * (0.45 + 1.1 * lock);
  const rise = hairFraction * 0.14 * Math.max(0, y) - beardFraction * (beard?.length ?? 0) * smoothStep(-0.6, -1, y) * (0.7 + 0.6 * lock);
  const hairShade = Math.max(hairFraction, beardFraction) * 0.34 * (1 - lock);
  return {point: [x * growth, y + rise, z * growth + relief + mustache], brightness: Math.max(0.5, 1 + 2.8 * Math.min(0, relief) - hairShade - mustache)};
}

/** A man's head that is carved as one surface, for a colossal monument. It is centered on its pose and faces +z. `radius` is half of its height. */
export function addPortraitHead(builder: Builder, surface: Surface, options: Pose & PortraitTraits & {radius: number}): void {
  const gridSize = builder.includesPart('molding') ? GRID_SIZES.detailed : GRID_SIZES.simple;
  // Columns are closest together on the face.
  const angles = sampleRange(gridSize + 1, fraction => 2 * fraction - 1)
    .slice(1)
    .map(offset => 180 * (0.4 * offset + 0.6 * offset ** 3));
  const rows = sampleRange(gridSize, fraction => angles.map(angle => sampleHead(options, angle, 2 * fraction - 1)));
  const sections = rows.map(row => row.map(({point}) => point));
  const getFacetSurface = (row: number, column: number): Surface => shadeSurface(surface, (rows[row][column].brightness + rows[row + 1][(column + 1) % gridSize].brightness) / 2);
  builder.addAtPose(options, () => builder.addSkin(getFacetSurface, {sections, creaseAngle: 50, scale: options.radius}));
}
