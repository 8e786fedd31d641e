import {isMasonry, overrideRole, type Palette} from '@veduta/painter/models/archetypes/palette';
import {addWoodedSkin} from '@veduta/painter/models/archetypes/volumes/landforms';
import {subdivideLoop} from '@veduta/painter/models/archetypes/volumes/sections';
import type {OutlineStage} from '@veduta/painter/models/archetypes/volumes/stageSpec';
import {
  type Builder,
  createRectangle,
  interpolate,
  interpolateTable,
  liftOutline,
  liftPlan,
  listPoints,
  mirrorPolygon,
  type Point2,
  type Polygon,
  type Range,
  sampleRange,
  shadeSurface,
  smoothCurve,
  type Surface,
} from '@veduta/painter/models/kit';
import {pickGlass} from '@veduta/painter/models/parts';

/** The size of a cell of the window grid, and the fraction of it that is glass. */
const PANE_GRIDS = {
  windows: {spacing: 1.7, rowHeight: 2.3, fill: 0.52, material: 'window'},
  curtainWall: {spacing: 1.4, rowHeight: 1.8, fill: 0.88, material: 'curtainWall'},
} as const;

/** An outline that is deeper than this is a building's mass, not a gable with a coping. */
const MAX_COPED_DEPTH = 4;
const STEP_HEIGHT = 0.45;
const JOINT_SPACING = 1.8;
/** A lower outline is an ornament, not a wall with joints. */
const MIN_JOINTED_HEIGHT = 8;
/** How far the flanks of a hillside spread for each unit of their height. */
const FLANK_SPREAD = 0.38;
const HILLSIDE_POINT_COUNT = 64;

/** Lists the x of each crossing of `polygons` with the horizontal line at `y`. */
function listCrossings(polygons: readonly Polygon[], y: number): number[] {
  return polygons.flatMap(polygon =>
    polygon.flatMap((start, index) => {
      const end = polygon[(index + 1) % polygon.length];
      return start[1] > y === end[1] > y ? [] : [interpolate(start[0], end[0], (y - start[1]) / (end[1] - start[1]))];
    }),
  );
}

/** Fills the area between `boundaries` with the panes that fit inside it. */
function addPanes(builder: Builder, {glass}: Palette, boundaries: readonly Polygon[], facade: keyof typeof PANE_GRIDS): void {
  const {spacing, rowHeight, fill, material} = PANE_GRIDS[facade];
  const length = 2 * Math.max(...boundaries[0].map(([x]) => Math.abs(x)));
  const totalHeight = Math.max(...boundaries[0].map(([, y]) => y));
  const rowCount = builder.countBays(totalHeight, rowHeight);
  const height = (totalHeight / rowCount) * fill;
  const color = facade === 'curtainWall' ? glass.color : undefined;
  for (let row = 0; row < rowCount; row++) {
    const y = ((row + (1 - fill) / 2) * totalHeight) / rowCount;
    const edges = [listCrossings(boundaries, y), listCrossings(boundaries, y + height)];
    const isInside = (x: number): boolean => edges.every(crossings => crossings.filter(crossing => crossing < x).length % 2 === 1);
    builder.repeatAlong({length, spacing, y}, bay => {
      const width = bay.width * fill;
      if (isInside(bay.x - width / 2) && isInside(bay.x + width / 2)) builder.addPanel(pickGlass(builder.random, {color, material}), {width, height});
    });
  }
}

function addStrips(builder: Builder, {wall, trim}: Palette, {outline, depth}: OutlineStage, stripsPerHalf: number): void {
  const heights = outline.toSorted((first, second) => first[0] - second[0]);
  builder.repeatAlong({length: 2 * heights[heights.length - 1][0], count: stripsPerHalf * 2 - 1}, ({x, width, index}) => {
    const height = interpolateTable(heights, Math.abs(x));
    const plan = createRectangle(width, depth, Math.min(width, depth) * 0.22);
    builder.addPrism(shadeSurface(wall, index % 2 === 0 ? 1 : 0.95), {plan, height});
    builder.addLoft(trim, {plan, rings: listPoints([0, -0.03], [width * 0.35, Math.min(width, depth) * 0.12]), y: height});
  });
}

function getTop(outline: Polygon): number {
  return Math.max(...outline.map(([, y]) => y));
}

/** Lists the ranges of x in which the horizontal line at `y` is inside `polygons`. */
function listSpans(polygons: readonly Polygon[], y: number): Range[] {
  const crossings = listCrossings(polygons, y).toSorted((first, second) => first - second);
  return crossings.flatMap((left, index): Range[] => (index % 2 === 0 && crossings[index + 1] > left ? [[left, crossings[index + 1]]] : []));
}

/** Thin bands around the extrusion of `boundaries`: floors of a glass wall, or joints of a solid one. */
function addBands(builder: Builder, surface: Surface, boundaries: readonly Polygon[], {depth, thickness}: {depth: number; thickness: number}): void {
  const top = getTop(boundaries[0]);
  for (const y of sampleRange(builder.countBays(top, JOINT_SPACING) + 1, fraction => fraction * top).slice(1, -1)) {
    for (const [left, right] of listSpans(boundaries, y)) {
      builder.addBox(surface, {width: right - left + 0.08, height: thickness, depth: depth + 0.12, x: (left + right) / 2, y: y - thickness / 2});
    }
  }
}

function addMullions(builder: Builder, surface: Surface, boundaries: readonly Polygon[], depth: number): void {
  const transposed = boundaries.map(polygon => polygon.map(([x, y]): Point2 => [y, x]));
  const length = 2 * Math.max(...boundaries[0].map(([x]) => Math.abs(x)));
  builder.repeatAlong({length, spacing: PANE_GRIDS.curtainWall.spacing, includesEnds: true}, ({x}) => {
    for (const [bottom, top] of listSpans(transposed, x)) builder.addBox(surface, {width: 0.1, height: top - bottom, depth: depth + 0.16, y: bottom});
  });
}

/** Cuts the slopes of `outline` into steps. */
function addStairway(builder: Builder, surface: Surface, outline: Polygon, depth: number): void {
  const count = builder.countBays(getTop(outline), STEP_HEIGHT);
  const height = getTop(outline) / count;
  for (let step = 0; step < count; step++) {
    for (const [left, right] of listSpans([outline], (step + 0.5) * height)) {
      builder.addBox(shadeSurface(surface, step % 2 === 0 ? 1 : 0.9), {width: right - left, height, depth, x: (left + right) / 2, y: step * height});
    }
  }
}

/** The slope of `outline` stays open turf over its `depth`, and wooded flanks spread from it on both sides. */
function addHillside(builder: Builder, outline: Polygon, depth: number): void {
  const top = getTop(outline);
  const sections = sampleRange(Math.ceil(top / 1.5) + 1, fraction => {
    const y = fraction * top;
    const [[left, right]] = listSpans([outline], interpolate(0.01, top - 0.01, fraction));
    const [near, far, bevel] = [depth / 2, depth / 2 + (top - y) * FLANK_SPREAD + 0.1, (right - left) * 0.2 * (1 - fraction) + 0.01];
    const half = listPoints([left, near], [left + bevel, far], [(left + right) / 2, far], [right - bevel, far], [right, near]);
    return subdivideLoop(liftPlan([...half, ...half.map(([x, z]): Point2 => [x, -z]).reverse()], y), HILLSIDE_POINT_COUNT);
  });
  addWoodedSkin(builder, sections, ([, , z]) => Math.abs(z) > depth / 2 + 1);
}

export function addOutlineStage(builder: Builder, buildingPalette: Palette, stage: OutlineStage): void {
  const {depth, holes = [], isSmooth, facade, steps} = stage;
  const palette = overrideRole(buildingPalette, 'wall', stage.color);
  if (steps !== undefined) return addStrips(builder, palette, stage, steps);
  const points = isSmooth ? smoothCurve(stage.outline) : stage.outline;
  const outline = stage.outline.some(([x]) => x < 0) ? points : mirrorPolygon(points);
  if (facade === 'steps') return addStairway(builder, palette.wall, outline, depth);
  if (facade === 'woods') return addHillside(builder, outline, depth);

  const boundaries = [outline, ...holes];
  const isGlazed = facade === 'curtainWall' && stage.color === undefined;
  const surface = isGlazed ? shadeSurface(palette.glass, 1.18) : palette.wall;
  builder.addExtrusion(surface, {outline, depth, holes});
  builder.addFeature(() =>
    builder.mirrorZ(() => {
      if (depth <= MAX_COPED_DEPTH && isMasonry(palette.wall) && stage.color === undefined) {
        builder.addWire(palette.trim, {path: liftOutline(outline, depth / 2 - 0.1), thickness: 0.3, depth: 0.5});
      }
      if (facade) builder.addAtPose({z: depth / 2}, () => builder.addIfFacingCamera([0, 0, 1], () => addPanes(builder, palette, boundaries, facade)));
    }),
  );
  builder.addMolding(() => {
    if (facade === 'curtainWall') {
      const frame: Surface = {color: shadeSurface(surface, 1.25).color, material: 'metal'};
      addBands(builder, frame, boundaries, {depth, thickness: 0.16});
      addMullions(builder, frame, boundaries, depth);
    } else if (!facade && getTop(outline) >= MIN_JOINTED_HEIGHT && depth > 1) addBands(builder, shadeSurface(surface, 0.86), boundaries, {depth, thickness: 0.07});
  });
}
