import type {Palette} from '@veduta/painter/models/archetypes/palette';
import {getPlanAt, listWallSections, type Walls} from '@veduta/painter/models/archetypes/volumes/resolveStages';
import {getMinSpan, subdivideLoop} from '@veduta/painter/models/archetypes/volumes/sections';
import type {WallArea, WallRectangle} from '@veduta/painter/models/archetypes/walls/openings';
import {type Builder, clamp, createArch, insetPolygon, listPoints, mixColors, type Point3, sampleRange, shadeSurface, type Surface} from '@veduta/painter/models/kit';

/** Less than the offset of a wall feature, which must cover the moldings behind it. */
const PROJECTION = 0.12;
const COURSE_SPACING = 4.6;
const JOINT_SPACING = 2.2;
const MIN_MOLDED_HEIGHT = 1.6;
const MIN_FRIEZE_HEIGHT = 0.45;
const MAX_FRIEZE_HEIGHT = 1.3;
const QUOIN_HEIGHT = 0.6;
const MIN_QUOIN_WIDTH = 0.3;
const MAX_QUOIN_WIDTH = 0.85;
const BLIND_PANEL_SIZE = {width: 0.62, height: 3};

/** Between the wall and its trim, for dressed stone that should not compete with the frames. */
function getDressing({wall, trim}: Palette): Surface {
  return {...trim, color: mixColors(wall.color, trim.color, wall.material === 'brick' ? 0.35 : 0.8)};
}

/** A band around `walls` that starts at `y` and follows their taper. */
function addCourse(builder: Builder, surface: Surface, walls: Walls, {y, height, projection}: {y: number; height: number; projection: number}): void {
  const {height: wallHeight, slope = 0} = walls.stage;
  const rings = listPoints([y, 0], [y + 0.02, projection], [y + height * 0.75, projection], [y + height, 0]);
  const loops = rings.map(([level, outset]) =>
    insetPolygon(getPlanAt(walls, level / wallHeight), -outset).map(([x, z]): Point3 => [x, level * (1 + (slope * x) / walls.base.width / wallHeight), z]),
  );
  builder.addSkin(surface, {sections: loops.map(loop => [...loop, loop[0]]), isOpen: true});
}

function listInnerLevels(height: number, spacing: number): number[] {
  return sampleRange(Math.max(1, Math.round(height / spacing)) + 1, fraction => fraction * height).slice(1, -1);
}

/** A plinth and, on walls without a facade, string courses. */
export function addCourses(builder: Builder, palette: Palette, walls: Walls): void {
  const {height, facade} = walls.stage;
  if (height < MIN_MOLDED_HEIGHT) return;
  const projection = Math.min(PROJECTION, getMinSpan(walls.base) * 0.06);
  addCourse(builder, shadeSurface(palette.wall, 0.86), walls, {y: 0, height: Math.min(facade ? 0.5 : 0.9, height * 0.09), projection});
  if (facade !== undefined && facade !== 'slits') return;
  // Slits lie in the middle of rows of about this height, so the courses run between them.
  for (const y of listInnerLevels(height, height / (walls.stage.rows ?? height / COURSE_SPACING))) {
    addCourse(builder, getDressing(palette), walls, {y, height: 0.26, projection});
    addCourse(builder, shadeSurface(palette.wall, 0.74), walls, {y: y - 0.12, height: 0.14, projection: projection / 3});
  }
}

/** The horizontal joints of concrete pours, metal sheets or tiles. */
export function addJoints(builder: Builder, {wall}: Palette, walls: Walls): void {
  for (const y of listInnerLevels(walls.stage.height, JOINT_SPACING)) addCourse(builder, shadeSurface(wall, 0.84), walls, {y, height: 0.09, projection: 0.025});
  if (wall.material === 'concrete' || walls.stage.height < JOINT_SPACING) return;
  const sections = listWallSections(walls, walls.stage.bulge || walls.stage.twist ? 7 : 2).map(section => subdivideLoop(section, (walls.base.width + walls.base.depth) * 0.9));
  sections[0].forEach((_point, index) => builder.addWire(shadeSurface(wall, 0.88), {path: sections.map(section => section[index]), thickness: 0.08}));
}

/** Alternating blocks, or a plain strip on plaster. */
function addQuoins(builder: Builder, palette: Palette, {width, height}: WallArea, quoinWidth: number): void {
  if (palette.wall.material === 'plaster') {
    return builder.mirrorX(() => builder.addBox(getDressing(palette), {width: quoinWidth * 0.6, height, depth: 0.1, x: (width - quoinWidth * 0.6 + 0.1) / 2}));
  }
  const count = builder.countBays(height, QUOIN_HEIGHT);
  for (let row = 0; row < count; row++) {
    const length = quoinWidth * (row % 2 === 0 ? 1 : 0.6);
    const block = {width: length + 0.05, height: height / count - 0.06, depth: 0.1, x: (width - length + 0.05) / 2, y: (row * height) / count};
    builder.mirrorX(() => builder.addBox(getDressing(palette), block));
  }
}

/** A row of small blind arches, or of sunken panels where the building has no arches. It stands on `y`. */
function addFrieze(builder: Builder, palette: Palette, {width, height, y}: WallArea & {y: number}): void {
  const recess = shadeSurface(palette.wall, 0.6);
  builder.addBox(getDressing(palette), {width: width + 0.1, height: 0.12, depth: PROJECTION * 1.8, y});
  builder.repeatAlong({length: width - 0.2, spacing: clamp(height * 0.62, 0.45, 0.75), y: y + 0.2}, bay =>
    builder.addShape(recess, {outline: createArch({width: bay.width * 0.62, height: height - 0.36, shape: palette.arch}), layer: 1.2}),
  );
}

function overlaps(first: WallRectangle, second: WallRectangle, margin: number): boolean {
  return Math.abs(first.x - second.x) < (first.width + second.width) / 2 + margin && first.y < second.y + second.height + margin && second.y < first.y + first.height + margin;
}

/** Covers the wall between Gothic windows with tiers of narrow blind lights. */
function addBlindTracery(builder: Builder, {wall, arch}: Palette, area: WallArea, openings: readonly WallRectangle[]): void {
  const rowCount = builder.countBays(area.height, BLIND_PANEL_SIZE.height);
  const rowHeight = area.height / rowCount;
  for (let row = 1; row < rowCount; row++) {
    const [y, height] = [(row + 0.08) * rowHeight, rowHeight * 0.84];
    builder.repeatAlong({length: area.width - 0.5, spacing: BLIND_PANEL_SIZE.width, y}, bay => {
      const width = bay.width * 0.56;
      if (openings.some(opening => overlaps({x: bay.x, y, width, height}, opening, 0.2))) return;
      builder.addShape(shadeSurface(wall, 0.7), {outline: createArch({width, height, shape: arch}), layer: 1.1});
    });
  }
}

/** Dresses what `openings` leave free of an upright masonry wall: a frieze, and quoins or blind tracery. */
export function addWallDressing(builder: Builder, palette: Palette, {stage, base}: Walls, area: WallArea, openings: readonly WallRectangle[]): void {
  const {facade, pattern, corners, roof, parapet} = stage;
  if (area.height < 2 * MIN_MOLDED_HEIGHT || area.width < 1) return;
  const headroom = area.height - Math.max(0, ...openings.map(({y, height}) => y + height + 0.35));
  const hasFrieze = headroom >= MIN_FRIEZE_HEIGHT && facade !== 'clocks' && [facade, roof, parapet].some(Boolean);
  const friezeHeight = hasFrieze ? Math.min(headroom, MAX_FRIEZE_HEIGHT, Math.max(MIN_FRIEZE_HEIGHT, area.height * 0.12)) : 0;
  const freeArea = {width: area.width, height: area.height - friezeHeight};
  if (hasFrieze) addFrieze(builder, palette, {width: area.width, height: friezeHeight, y: freeArea.height});
  if (facade === 'lancets' || (facade === 'belfry' && palette.arch === 'pointed')) return addBlindTracery(builder, palette, freeArea, openings);

  const cornerRoom = area.width / 2 - Math.max(0, ...openings.map(({x, width}) => Math.abs(x) + width / 2 + 0.2));
  const quoinWidth = Math.min(MAX_QUOIN_WIDTH, cornerRoom, area.width * (facade === 'clocks' ? 0.05 : 0.14));
  const hasPlainCorners = base.plan.length === 4 && palette.arch !== 'ogee' && corners !== 'buttresses' && (pattern === undefined || pattern === 'ashlar');
  if (hasPlainCorners && quoinWidth >= MIN_QUOIN_WIDTH) addQuoins(builder, palette, freeArea, quoinWidth);
}
