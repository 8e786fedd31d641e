import {
  type Builder,
  createRectangle,
  getLength,
  interpolatePoints,
  liftPlan,
  movePolygon,
  type Point3,
  type Pose,
  shadeSurface,
  subtractVectors,
  type Surface,
  type SurfacePattern,
} from '@veduta/painter/models/kit';

export interface LatticeOptions extends Pose {
  /** Frames with equal numbers of corners. Two corners make a flat truss, and more make a mast. */
  sections: readonly (readonly Point3[])[];
  /** Of the chords. The bracing is thinner. */
  thickness: number;
}

/** A panel this many chord thicknesses wide has room for a second, finer order of bracing. */
const MIN_FINE_BRACING_RATIO = 6;

function addBracedPanel(builder: Builder, surface: Surface, corners: readonly Point3[], thickness: number): void {
  const [lowerStart, lowerEnd, upperEnd, upperStart] = corners;
  builder.addBeam(surface, {from: upperStart, to: upperEnd, thickness: thickness * 0.56});
  builder.addFeature(() => {
    builder.addBeam(surface, {from: lowerStart, to: upperEnd, thickness: thickness * 0.42});
    builder.addBeam(surface, {from: lowerEnd, to: upperStart, thickness: thickness * 0.42});
  });
  if (getLength(subtractVectors(lowerEnd, lowerStart)) < thickness * MIN_FINE_BRACING_RATIO) return;
  const midpoints = corners.map((corner, index) => interpolatePoints(corner, corners[(index + 1) % 4], 0.5));
  builder.addTrim(() => builder.addWire(surface, {path: midpoints, thickness: thickness * 0.22, isClosed: true}));
}

/** Chords through the corners of `sections`, with crossed bracing in every panel. A pattern colours it by section (row). */
export function addLattice(builder: Builder, surface: Surface | SurfacePattern, options: LatticeOptions): void {
  const {sections, thickness} = options;
  const getSurface = typeof surface === 'function' ? surface : (): Surface => surface;
  const cornerCount = sections[0].length;
  const isMast = cornerCount > 2;
  builder.addAtPose(options, () => {
    if (isMast) builder.addLatticeCore(() => builder.addSkin((row, column) => shadeSurface(getSurface(row, column), 0.58), {sections}));
    sections.slice(1).forEach((upper, row) => {
      const lower = sections[row];
      for (let corner = 0; corner < cornerCount; corner++) {
        const next = (corner + 1) % cornerCount;
        builder.addBeam(getSurface(row, corner), {from: lower[corner], to: upper[corner], thickness});
        if (isMast || corner === 0) addBracedPanel(builder, getSurface(row, corner), [lower[corner], lower[next], upper[next], upper[corner]], thickness);
      }
    });
  });
}

export interface LatticeTowerOptions extends Pose {
  /** The heights of the horizontal frames. */
  levels: readonly number[];
  getHalfWidth: (y: number) => number;
  /** Splits the tower into four legs of this width. */
  getLegWidth?: (y: number) => number;
  thickness: number;
}

/** A square lattice tower with any taper. */
export function addLatticeTower(builder: Builder, surface: Surface | SurfacePattern, options: LatticeTowerOptions): void {
  const {levels, getHalfWidth, getLegWidth, thickness} = options;
  const sections = levels.map(y => {
    const width = getLegWidth?.(y) ?? getHalfWidth(y) * 2;
    const offset = getHalfWidth(y) - width / 2;
    return liftPlan(movePolygon(createRectangle(width, width), offset, offset), y);
  });
  builder.addAtPose(options, () => builder.repeatAround({count: getLegWidth ? 4 : 1}, () => addLattice(builder, surface, {sections, thickness})));
}

/** A flat truss between two chords with equal numbers of points. */
export function addTruss(builder: Builder, surface: Surface, options: Pose & {lowerChord: readonly Point3[]; upperChord: readonly Point3[]; thickness: number}): void {
  const {lowerChord, upperChord, thickness} = options;
  builder.addAtPose(options, () => {
    builder.addBeam(surface, {from: lowerChord[0], to: upperChord[0], thickness: thickness * 0.56});
    addLattice(builder, surface, {sections: lowerChord.map((point, index) => [point, upperChord[index]]), thickness});
  });
}
