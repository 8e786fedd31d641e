import {isMasonry, type Palette} from '@veduta/painter/models/archetypes/palette';
import {getPlanAt, listWallSections, type Walls} from '@veduta/painter/models/archetypes/volumes/resolveStages';
import {expandSize, getMinSpan, type Section} from '@veduta/painter/models/archetypes/volumes/sections';
import type {WallStage} from '@veduta/painter/models/archetypes/volumes/stageSpec';
import {FACADE_STYLES, type FacadeStyle, type FacadeType, isFacadeType} from '@veduta/painter/models/archetypes/walls/facadeStyles';
import {addCourses, addJoints, addWallDressing} from '@veduta/painter/models/archetypes/walls/moldings';
import {addOpening, createOpeningOutline, type Opening, REVEAL_DEPTH, type WallArea} from '@veduta/painter/models/archetypes/walls/openings';
import {addStripedSkin, isStripePattern} from '@veduta/painter/models/archetypes/walls/stripes';
import {addWallPattern} from '@veduta/painter/models/archetypes/walls/wallPatterns';
import {
  type Builder,
  createArch,
  type Facade,
  getCosine,
  getEdgeNormal,
  insetPolygon,
  type Material,
  orientPlan,
  type Point2,
  type Polygon,
  type Range,
  sampleRange,
  toDegrees,
} from '@veduta/painter/models/kit';

/** From this many view units per model unit, openings are cut into the wall instead of being drawn on it. */
const MIN_VIEW_SCALE_FOR_REVEALS = 1.8;
const MIN_SPAN_FOR_REVEALS = 4 * REVEAL_DEPTH;
/** A narrower wall has no openings. */
const MIN_WALL_WIDTH = 0.55;
/** A thinner hollow plan is a wall without rooms, which has no openings towards its courtyard. */
const MIN_WING_THICKNESS = 2;
const MIN_ROW_HEIGHT_FOR_STRING_COURSE = 3;
const CURVED_SECTION_COUNT = 13;
const MIN_TAPER_FOR_MOLDINGS = 0.65;
const JOINTED_MATERIALS: readonly Material[] = ['concrete', 'metal', 'gloss'];

/** A flat stretch of one wall, which holds `rowCount` rows of openings. */
interface WallPanel extends WallArea {
  edgeIndex: number;
  rowCount: number;
}

/** Modern walls have no moldings, nor do stripes, pyramids and obelisks, or a stage that declines its cornice. */
function hasMoldings({wall}: Palette, {facade, pattern, hasCornice = true, slope, twist, taper = 1}: WallStage): boolean {
  const style: FacadeStyle | undefined = facade && isFacadeType(facade) ? FACADE_STYLES[facade] : undefined;
  return isMasonry(wall) && hasCornice && !style?.isModern && !isStripePattern(pattern) && !slope && !twist && Math.min(...expandSize(taper)) >= MIN_TAPER_FOR_MOLDINGS;
}

function isUpright({taper, bulge, twist, shift}: WallStage): boolean {
  return [taper, bulge, twist, shift].every(deformation => deformation === undefined);
}

/** Returns how many bays the wall `edge` has: by the stage's `bays`, or else by `spacing`. */
export function countWallBays(builder: Builder, {stage: {bays}, base}: Walls, {index, width}: Facade, spacing: number): number {
  const isInnerFace = base.form === 'hollow' && index >= base.plan.length / 2;
  if (width < MIN_WALL_WIDTH || (isInnerFace && getMinSpan(base) < MIN_WING_THICKNESS)) return 0;
  if (bays === undefined) return builder.countBays(width, spacing);
  if (base.form !== 'radial') return Math.max(1, Math.round((width * bays) / base.width));
  const sideCount = base.plan.length;
  return bays >= sideCount ? Math.round(bays / sideCount) : Number(index % Math.round(sideCount / bays) === 0);
}

/** Runs `build` on each visible wall between two heights, in a frame that leans with the wall. */
function forEachWallPanel(builder: Builder, walls: Walls, [bottom, top]: Range, build: (panel: Omit<WallPanel, 'rowCount'>) => void): void {
  const [lower, middle, upper] = [bottom, (bottom + top) / 2, top].map(y => orientPlan(getPlanAt(walls, y / walls.stage.height)));
  builder.forEachFacade(middle, ({index}) => {
    const getEdge = (plan: Polygon): [Point2, Point2] => [plan[index], plan[(index + 1) % plan.length]];
    const normal = getEdgeNormal(...getEdge(middle));
    const getOffset = ([x, z]: Point2): number => (x - middle[index][0]) * normal[0] + (z - middle[index][1]) * normal[1];
    const [lowerOffset, upperOffset] = [lower, upper].map(plan => Math.max(...getEdge(plan).map(getOffset)));
    const width = Math.min(...[lower, upper].map(getEdge).map(([start, end]) => Math.hypot(end[0] - start[0], end[1] - start[1])));
    // The frame of a convex wall is its tangent, so that the openings stay outside it.
    const bulge = Math.max(0, -(lowerOffset + upperOffset) / 2);
    const pitch = toDegrees(Math.atan2(upperOffset - lowerOffset, top - bottom));
    builder.addAtPose({y: bottom, z: lowerOffset + bulge, pitch}, () => build({edgeIndex: index, width, height: (top - bottom) / getCosine(pitch)}));
  });
}

function addDividers(builder: Builder, palette: Palette, {form, plan}: Section, {addDivider}: FacadeStyle, {width, height}: WallArea, count: number): void {
  const addOne = (): void => addDivider?.(builder, palette, {width: width / count, height});
  if (form === 'rectangular') return builder.repeatAlong({length: width, count, includesEnds: true}, addOne);
  // Neighboring walls share the divider on their corner.
  builder.repeatAlong({length: width, count}, bay => builder.addAtPose({x: bay.width / 2, yaw: form === 'radial' && bay.index === count - 1 ? 180 / plan.length : 0}, addOne));
}

/** Builds the openings and ornaments of `panel`, and returns the openings. */
function addFacade(builder: Builder, palette: Palette, walls: Walls, style: FacadeStyle, panel: WallPanel, isRecessed: boolean): Opening[] {
  const count = countWallBays(builder, walls, {index: panel.edgeIndex, width: panel.width}, style.spacing);
  if (count === 0) return [];
  const length = panel.width - (walls.base.form === 'rectangular' ? Math.min(0.7, panel.width * 0.1) : 0);
  const cell = {width: length / count, height: panel.height / panel.rowCount};
  const cellOpenings = style.listOpenings(cell, palette.arch);
  const isTallEnough = cell.height > MIN_ROW_HEIGHT_FOR_STRING_COURSE || builder.includesPart('molding');
  const hasStringCourses = !style.isModern && isTallEnough && cellOpenings.some(({hasFrame = true}) => hasFrame);
  const openings: Opening[] = [];
  for (let row = 0; row < panel.rowCount; row++) {
    const y = row * cell.height;
    builder.repeatAlong({length, count, y}, ({x}) => {
      openings.push(...cellOpenings.map(opening => ({...opening, x: opening.x + x, y: opening.y + y})));
      style.decorateCell?.(builder, palette, cell);
    });
    if (row > 0 && hasStringCourses) builder.addBox(palette.trim, {width: panel.width + 0.2, height: Math.min(0.24, cell.height * 0.07), depth: 0.36, y: y - 0.12});
  }
  for (const opening of openings) addOpening(builder, palette, opening, isRecessed);
  addDividers(builder, palette, walls.base, style, {width: length, height: panel.height}, count);
  return openings;
}

function addSolid(builder: Builder, {wall, accent}: Palette, walls: Walls): void {
  const {bulge, twist, pattern, stripeCount} = walls.stage;
  const sections = listWallSections(walls, bulge || twist ? CURVED_SECTION_COUNT : 2);
  addStripedSkin(builder, [wall, accent], {sections, pattern: isStripePattern(pattern) ? pattern : undefined, stripeCount});
}

/** Solid walls with their pattern and, optionally, the openings of `facade`. */
export function addMasonry(builder: Builder, palette: Palette, walls: Walls, facade?: FacadeType): void {
  const {stage, base} = walls;
  const {height, pattern, slope = 0} = stage;
  const style: FacadeStyle | undefined = facade && FACADE_STYLES[facade];
  const canHaveReveals = style !== undefined && isUpright(stage) && slope === 0 && !isStripePattern(pattern) && getMinSpan(base) >= MIN_SPAN_FOR_REVEALS;
  const isRecessed = canHaveReveals && (builder.viewScale >= MIN_VIEW_SCALE_FOR_REVEALS || builder.includesPart('molding'));
  const isDressed = hasMoldings(palette, stage);
  if (isRecessed) builder.addPrism(palette.wall, {plan: insetPolygon(base.plan, REVEAL_DEPTH), height});
  else addSolid(builder, palette, walls);
  builder.addMolding(() => {
    if (isDressed) addCourses(builder, palette, walls);
    else if ((!facade || facade === 'slits') && !pattern && stage.hasCornice !== false && JOINTED_MATERIALS.includes(palette.wall.material)) addJoints(builder, palette, walls);
  });

  function addPanel(panel: WallPanel): void {
    const openings = style ? addFacade(builder, palette, walls, style, panel, isRecessed) : [];
    if (pattern && !isStripePattern(pattern)) addWallPattern(builder, palette, pattern, panel, isRecessed ? openings : []);
    if (isDressed && isUpright(stage)) builder.addMolding(() => addWallDressing(builder, palette, walls, panel, openings));
    if (!isRecessed) return;
    const outline = createArch({width: panel.width, height, shape: 'flat'});
    builder.addExtrusion(palette.wall, {outline, holes: openings.map(createOpeningOutline), depth: REVEAL_DEPTH, z: -REVEAL_DEPTH / 2});
  }

  const facadeHeight = height - Math.min(0.4, height * 0.1) - Math.abs(slope) / 2;
  const {rows = builder.countBays(facadeHeight, style?.rowHeight ?? Infinity)} = stage;
  // Each row of a deformed wall lies in its own plane.
  const levels = sampleRange(isUpright(stage) ? 2 : rows + 1, fraction => fraction * facadeHeight);
  const rowCount = rows / (levels.length - 1);
  builder.addFeature(() => levels.slice(1).forEach((top, index) => forEachWallPanel(builder, walls, [levels[index], top], panel => addPanel({...panel, rowCount}))));
}
