import {getSurface, isMasonry, overrideRole, type Palette} from '@veduta/painter/models/archetypes/palette';
import {addTopFinial} from '@veduta/painter/models/archetypes/roofs/ornaments';
import {createSection} from '@veduta/painter/models/archetypes/volumes/sections';
import type {OutlineStage, PathStage, ProfileStage} from '@veduta/painter/models/archetypes/volumes/stageSpec';
import {addStripedSkin} from '@veduta/painter/models/archetypes/walls/stripes';
import {
  type Builder,
  createRectangle,
  interpolate,
  interpolateTable,
  liftOutline,
  liftPlan,
  listPoints,
  mirrorPolygon,
  type Polygon,
  scalePolygon,
  shadeSurface,
  smoothCurve,
} from '@veduta/painter/models/kit';
import {pickGlass} from '@veduta/painter/models/parts';

/** The size of a cell of the window grid, and the fraction of it that is glass. */
const PANE_GRIDS = {
  windows: {spacing: 1.7, rowHeight: 2.3, fill: 0.52, material: 'window'},
  curtainWall: {spacing: 1.4, rowHeight: 1.8, fill: 0.88, material: 'curtainWall'},
} as const;

/** An outline that is deeper than this is a building's mass, not a gable with a coping. */
const MAX_COPED_DEPTH = 4;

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

export function addOutlineStage(builder: Builder, buildingPalette: Palette, stage: OutlineStage): void {
  const {depth, holes = [], isSmooth, facade, steps} = stage;
  const palette = overrideRole(buildingPalette, 'wall', stage.color);
  if (steps !== undefined) return addStrips(builder, palette, stage, steps);
  const points = isSmooth ? smoothCurve(stage.outline) : stage.outline;
  const outline = stage.outline.some(([x]) => x < 0) ? points : mirrorPolygon(points);
  const isGlazed = facade === 'curtainWall' && stage.color === undefined;
  builder.addExtrusion(isGlazed ? shadeSurface(palette.glass, 1.18) : palette.wall, {outline, depth, holes});
  builder.addFeature(() =>
    builder.mirrorZ(() => {
      if (depth <= MAX_COPED_DEPTH && isMasonry(palette.wall) && stage.color === undefined) {
        builder.addWire(palette.trim, {path: liftOutline(outline, depth / 2 - 0.1), thickness: 0.3, depth: 0.5});
      }
      if (facade) builder.addAtPose({z: depth / 2}, () => builder.addIfFacingCamera([0, 0, 1], () => addPanes(builder, palette, [outline, ...holes], facade)));
    }),
  );
}

export function addProfileStage(builder: Builder, palette: Palette, {profile: points, isSmooth, sides, color, pattern, stripeCount, finial}: ProfileStage): void {
  const profile = isSmooth ? smoothCurve(points) : points;
  const diameter = 2 * Math.max(...profile.map(([radius]) => radius));
  const {plan} = createSection(diameter, sides ? {sides} : {plan: 'round'});
  const sections = profile.map(([radius, y]) => liftPlan(scalePolygon(plan, Math.max(0.02, radius * 2) / diameter), y));
  addStripedSkin(builder, [getSurface(palette, color, 'wall'), palette.accent], {sections, pattern, stripeCount});
  if (finial) builder.addAtPose({y: points[points.length - 1][1]}, () => addTopFinial(builder, palette, finial, diameter));
}

export function addPathStage(builder: Builder, palette: Palette, {path, thickness, isSmooth, color}: PathStage): void {
  const surface = getSurface(palette, color, 'wall');
  if (typeof thickness === 'number' && !isSmooth) builder.addWire(surface, {path, thickness});
  else builder.addTube(surface, {path: isSmooth ? smoothCurve(path, 5) : path, radii: [thickness].flat().map(diameter => diameter / 2)});
}
