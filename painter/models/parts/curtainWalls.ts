import {
  type Builder,
  getAreaNormal,
  getLength,
  interpolatePoints,
  interpolateTable,
  mixColors,
  type Point2,
  type Point3,
  type Polygon,
  type Pose,
  Random,
  rotatePlan,
  sampleRange,
  scalePolygon,
  scaleVector,
  shadeSurface,
  simplifyPath,
  subtractVectors,
  type Surface,
  type SurfacePattern,
} from '@veduta/painter/models/kit';
import {pickGlass} from '@veduta/painter/models/parts/surfaces';

/** From this view scale, glass without mullions looks like paint unless its panes have joints. */
const MIN_GLAZING_BAR_SCALE = 2.2;

export interface GlassTowerOptions extends Pose {
  /** One plan, or the plan at each fraction of the height. Every plan must have the same number of points. */
  plan: Polygon | ((fraction: number) => Polygon);
  height: number;
  /** `[fraction of the height, scale of the plan]` rows, for a taper or a bulge. */
  taper?: readonly Point2[];
  /** Degrees of yaw from the bottom to the top. */
  twist?: number;
  /** How far the roof rises per unit of x, for a slanted top. */
  roofSlope?: number;
  /** The bands between the storeys, and the roof. The default is a lighter shade of the glass. */
  spandrels?: Surface;
  /** The fraction of a storey that its band covers. */
  spandrelFraction?: number;
  mullions?: Surface;
  /** Heavy members up the plan's corners. */
  cornerPosts?: Surface;
  /** The approximate size of a pane. */
  spacing?: number;
  storeyHeight?: number;
  litFraction?: number;
}

/** Returns the corners of a tower at a fraction of its height, for adding bracing, belts or a crown. */
export function getTowerSection({plan, height, taper, twist = 0, roofSlope = 0}: GlassTowerOptions, fraction: number): Point3[] {
  const scaledPlan = scalePolygon(typeof plan === 'function' ? plan(fraction) : plan, taper ? interpolateTable(taper, fraction) : 1);
  return rotatePlan(scaledPlan, twist * fraction).map(([x, z]) => [x, (height + roofSlope * x) * fraction, z]);
}

function divideEdges(corners: readonly Point3[], paneCounts: readonly number[]): Point3[] {
  const points: Point3[] = [];
  corners.forEach((corner, edge) => {
    for (let pane = 0; pane < paneCounts[edge]; pane++) points.push(interpolatePoints(corner, corners[(edge + 1) % corners.length], pane / paneCounts[edge]));
  });
  return points;
}

function getEdgeLength(corners: readonly Point3[], edge: number): number {
  return getLength(subtractVectors(corners[(edge + 1) % corners.length], corners[edge]));
}

/** A wall that the camera cannot see at any height only casts a shadow, and needs no panes. */
function isWallHidden(builder: Builder, frames: readonly Point3[][], edge: number): boolean {
  const outwardSign = Math.sign(getAreaNormal(frames[1])[1]);
  return frames.slice(1).every((upper, index) => {
    const lower = frames[index];
    const next = (edge + 1) % upper.length;
    return builder.isTurnedAway(scaleVector(getAreaNormal([lower[edge], lower[next], upper[next], upper[edge]]), outwardSign));
  });
}

/** A curtain-walled tower of `glass`, straight, tapered or twisted, whose panes light up one by one. */
export function addGlassTower(builder: Builder, glass: Surface, options: GlassTowerOptions): void {
  const {height, spacing = 1.4, storeyHeight = 1.8, spandrelFraction = 0.26, litFraction = 0.45, mullions, cornerPosts} = options;
  const {spandrels = {...glass, color: mixColors(glass.color, 0xffffff, 0.25), emission: 0}} = options;
  // The number of panes depends on the level of detail, so they draw from their own sequence.
  const paneRandom = new Random(builder.random.nextSeed());
  const getCell: SurfacePattern = row => (row % 2 === 0 ? pickGlass(paneRandom, {color: glass.color, material: 'curtainWall', litFraction}) : spandrels);

  builder.addAtPose(options, () => {
    const storeyCount = builder.countBays(height, storeyHeight);
    const fractions = [0, ...sampleRange(storeyCount, (_fraction, storey) => [(storey + 1 - spandrelFraction) / storeyCount, (storey + 1) / storeyCount]).flat()];
    const frames = fractions.map(fraction => getTowerSection(options, fraction));
    const paneCounts = frames[0].map((_corner, edge) =>
      isWallHidden(builder, frames, edge) ? 1 : builder.countBays(Math.max(...frames.map(frame => getEdgeLength(frame, edge))), spacing),
    );
    const sections = frames.map(frame => divideEdges(frame, paneCounts));
    const addUprights = (surface: Surface, loops: Point3[][], thickness: number): void => {
      const floors = loops.filter((_loop, row) => row % 2 === 0);
      loops[0].forEach((_point, column) => builder.addWire(surface, {path: simplifyPath(floors.map(floor => floor[column])), thickness}));
    };

    builder.addSkin(getCell, {sections, creaseAngle: 24});
    if (mullions) builder.addTrim(() => addUprights(mullions, sections, 0.16));
    else if (builder.viewScale > MIN_GLAZING_BAR_SCALE) addUprights(shadeSurface({...glass, material: 'plaster'}, 0.7), sections, 0.07);
    if (cornerPosts) builder.addFeature(() => addUprights(cornerPosts, frames, 0.5));
  });
}

/** Diagonal bracing over a tower with the same options: `tierCount` crosses up each face of its plan. */
export function addDiagrid(builder: Builder, surface: Surface, options: GlassTowerOptions & {tierCount: number; thickness: number}): void {
  const {tierCount, thickness} = options;
  const frames = sampleRange(tierCount + 1, fraction => getTowerSection(options, fraction));
  builder.addFeature(() =>
    builder.addAtPose(options, () =>
      frames.slice(1).forEach((upper, tier) =>
        upper.forEach((corner, index) => {
          const next = (index + 1) % upper.length;
          builder.addBeam(surface, {from: frames[tier][index], to: upper[next], thickness});
          builder.addBeam(surface, {from: frames[tier][next], to: corner, thickness});
        }),
      ),
    ),
  );
}
