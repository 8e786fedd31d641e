import {
  type ArchShape,
  type Builder,
  createArch,
  createTriangle,
  liftOutline,
  listPoints,
  movePolygon,
  type Point2,
  type Polygon,
  type Pose,
  sampleRange,
  scalePolygon,
  shadeSurface,
  type Surface,
} from '@veduta/painter/models/kit';
import {addStatuette} from '@veduta/painter/models/parts/statuettes';

/** `[radius, y]` for a column of radius 1 and height 1. */
const COLUMN_PROFILE = listPoints([1.3, 0], [1, 0.05], [0.84, 0.9], [1.3, 0.97]);
const COLUMN_SLENDERNESS = 15;
/** `[radius, y]` below the abacus, in column radii. */
const CAPITAL_PROFILE = listPoints([0.95, -1.8], [1.15, -1.6], [1, -1.4], [1.3, -0.8], [1.15, -0.7], [1.55, 0]);
const MIN_MOLDED_COLUMN_RADIUS = 0.25;
const MIN_CARVED_PEDIMENT_HEIGHT = 1.3;
const MIN_SEAMED_PEDIMENT_DEPTH = 3;

export interface ColumnSize {
  height: number;
  /** The default is a classical proportion of `height`. */
  columnRadius?: number;
}

export function addColumn(builder: Builder, surface: Surface, options: Pose & ColumnSize): void {
  const {height, columnRadius = height / COLUMN_SLENDERNESS} = options;
  builder.addAtPose(options, () => {
    builder.addLathe(surface, {profile: scalePolygon(COLUMN_PROFILE, columnRadius, height)});
    builder.addBox(surface, {width: columnRadius * 2.7, height: height * 0.035, depth: columnRadius * 2.7, y: height * 0.965});
    if (columnRadius < MIN_MOLDED_COLUMN_RADIUS) return;
    builder.addMolding(() => {
      builder.addBox(surface, {width: columnRadius * 2.7, height: columnRadius * 0.5, depth: columnRadius * 2.7});
      builder.addLathe(shadeSurface(surface, 0.86), {profile: scalePolygon(CAPITAL_PROFILE, columnRadius), sides: 8, y: height * 0.965});
    });
  });
}

/** A centred row of `count` columns along x, with one at each end of `length`. */
export function addColonnade(builder: Builder, surface: Surface, options: Pose & ColumnSize & {length: number; count: number}): void {
  const {count, height, columnRadius} = options;
  builder.repeatAlong({...options, count: count - 1, includesEnds: true}, () => addColumn(builder, surface, {height, columnRadius}));
}

/** Columns along the edges of `plan`, under an entablature that roofs it over. `createCircle(radius, count)` makes a rotunda. `height` includes the entablature. */
export function addPeristyle(builder: Builder, surface: Surface, options: Pose & ColumnSize & {plan: Polygon; spacing?: number}): void {
  const {plan, height, columnRadius = height / COLUMN_SLENDERNESS, spacing = columnRadius * 4.4} = options;
  const columnHeight = height * 0.84;
  const entablature = listPoints([columnHeight, -columnRadius], [height * 0.95, -columnRadius], [height * 0.97, -columnRadius * 1.8], [height, -columnRadius * 1.8]);
  builder.addAtPose(options, () => {
    builder.forEachEdge(plan, edge =>
      builder.repeatAlong({length: edge.width, spacing}, bay => addColumn(builder, surface, {height: columnHeight, columnRadius, x: -bay.width / 2})),
    );
    builder.addLoft(surface, {plan, rings: entablature});
  });
}

/** Figures that diminish towards the corners of a tympanum. */
function addTympanumFigures(builder: Builder, surface: Surface, width: number, height: number): void {
  builder.repeatAlong({length: width * 0.62, count: 2 * Math.round(width / height) + 1, y: 0.15}, ({x}) =>
    addStatuette(builder, surface, {height: height * (0.74 - (1.6 * Math.abs(x)) / width), roll: (x / width) * 50, scale: [1.3, 1, 0.7]}),
  );
}

/** A classical gable, centred on z, with a recessed tympanum at each end. */
export function addPediment(builder: Builder, surface: Surface, options: Pose & {width: number; depth: number; height?: number; roof?: Surface}): void {
  const {width, depth, height = width * 0.2, roof} = options;
  const outline = createTriangle(width, height);
  builder.addAtPose(options, () => {
    builder.addExtrusion(roof ?? surface, {outline, depth});
    builder.addMolding(() => {
      const addSeam = (): void => builder.addWire(shadeSurface(roof ?? surface, 0.88), {path: liftOutline(outline), thickness: 0.14, yaw: 90});
      if (depth > MIN_SEAMED_PEDIMENT_DEPTH) builder.repeatAlong({length: depth - 1, spacing: 0.8, yaw: 90}, addSeam);
    });
    builder.mirrorZ(() => {
      builder.addShape(shadeSurface(surface, 0.84), {outline, z: depth / 2});
      builder.addWire(surface, {path: liftOutline(outline, depth / 2), thickness: 0.16 + width * 0.018, depth: 0.55, isClosed: true});
      if (height < MIN_CARVED_PEDIMENT_HEIGHT) return;
      builder.addMolding(() => builder.addIfFacingCamera([0, 0, 1], () => builder.addAtPose({z: depth / 2}, () => addTympanumFigures(builder, surface, width, height))));
    });
  });
}

/** A temple front that projects `depth` towards +z from a wall at z = 0. `height` is that of its `count` columns. */
export function addPortico(builder: Builder, surface: Surface, options: Pose & ColumnSize & {width: number; depth: number; count: number; roof?: Surface}): void {
  const {width, depth, height, count, roof, columnRadius = Math.min(height / COLUMN_SLENDERNESS, width / count / 3.4)} = options;
  const entablatureHeight = height * 0.16;
  builder.addAtPose(options, () => {
    addColonnade(builder, surface, {length: width - columnRadius * 3, count, height, columnRadius, z: depth - columnRadius * 1.5});
    builder.addBox(surface, {width, height: entablatureHeight, depth, y: height, z: depth / 2});
    builder.addMolding(() => {
      const dentil = {width: 0.2, height: entablatureHeight * 0.3, depth: 0.36, y: height + entablatureHeight * 0.62, z: depth};
      builder.addBox(surface, {width: width + 0.16, height: 0.1, depth: depth + 0.08, y: height + entablatureHeight * 0.3, z: depth / 2 + 0.04});
      builder.repeatAlong({length: width, spacing: 0.5}, () => builder.addBox(surface, dentil));
    });
    addPediment(builder, surface, {width: width + 0.5, depth, roof, y: height + entablatureHeight, z: depth / 2});
  });
}

export interface ArcadeOptions extends Pose {
  length: number;
  height: number;
  depth: number;
  count: number;
  shape?: ArchShape;
  /** The fractions of a bay's width and of `height` that an arch opens. */
  fill?: Point2;
}

/** A centred wall along x, pierced by `count` open arches. One arch makes a gate. */
export function addArcade(builder: Builder, surface: Surface, options: ArcadeOptions): void {
  const {length, height, count, shape, fill = [0.68, 0.8]} = options;
  const bayWidth = length / count;
  const arch = createArch({width: bayWidth * fill[0], height: height * fill[1], shape});
  const arches = sampleRange(count, (_fraction, index) => movePolygon(arch, (index + 0.5) * bayWidth - length / 2, 0));
  builder.addExtrusion(surface, {...options, outline: listPoints([-length / 2, 0], ...arches.flat(), [length / 2, 0], [length / 2, height], [-length / 2, height])});
}
