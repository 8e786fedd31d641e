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

/** `[radius, y]` for a column of radius 1 and height 1. */
const COLUMN_PROFILE = listPoints([1.3, 0], [1, 0.05], [0.84, 0.9], [1.3, 0.97]);
const COLUMN_SLENDERNESS = 15;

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

/** A classical gable, centred on z, with a recessed tympanum at each end. */
export function addPediment(builder: Builder, surface: Surface, options: Pose & {width: number; depth: number; height?: number; roof?: Surface}): void {
  const {width, depth, height = width * 0.2, roof} = options;
  const outline = createTriangle(width, height);
  builder.addAtPose(options, () => {
    builder.addExtrusion(roof ?? surface, {outline, depth});
    builder.mirrorZ(() => {
      builder.addShape(shadeSurface(surface, 0.84), {outline, z: depth / 2});
      builder.addWire(surface, {path: liftOutline(outline, depth / 2), thickness: 0.16 + width * 0.018, depth: 0.55, isClosed: true});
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
