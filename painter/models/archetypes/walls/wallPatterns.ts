import type {Palette} from '@veduta/painter/models/archetypes/palette';
import type {WallArea, WallRectangle} from '@veduta/painter/models/archetypes/walls/openings';
import {type Builder, listPoints, mixColors, type Point2, sampleRange, shadeSurface, type Surface} from '@veduta/painter/models/kit';

interface Patch extends WallRectangle {
  surface: Surface;
  /** Covers the other patches. */
  isOverlay?: boolean;
}

type ListPatches = (builder: Builder, palette: Palette, area: WallArea) => Patch[];

const BLOCK_SIZE: Point2 = [1.2, 0.75];
const MIN_PATCH_WIDTH = 0.05;

/** Divides `area` into equal cells of about `[width, height]`. */
function listCells(builder: Builder, area: WallArea, size: Point2): (WallRectangle & {row: number})[] {
  const [columnCount, rowCount] = [builder.countBays(area.width, size[0]), builder.countBays(area.height, size[1])];
  const [width, height] = [area.width / columnCount, area.height / rowCount];
  const createRow = (row: number): (WallRectangle & {row: number})[] =>
    sampleRange(columnCount, (_fraction, column) => ({x: (column + 0.5) * width - area.width / 2, y: row * height, width, height, row}));
  return sampleRange(rowCount, (_fraction, row) => createRow(row)).flat();
}

/** Picks a fraction `density` of the blocks of a running bond. */
function pickBlocks(builder: Builder, area: WallArea, density: number, pickSurface: () => Surface): Patch[] {
  return listCells(builder, area, BLOCK_SIZE)
    .map(cell => ({...cell, x: cell.x + ((cell.row % 2) * cell.width) / 2}))
    .filter(({x, width}) => x + width * 0.4 < area.width / 2 && builder.random.nextBoolean(density))
    .map(({x, y, width, height}) => ({x, y, width: width * 0.94, height: height * 0.9, surface: pickSurface()}));
}

const WALL_PATTERNS = {
  ashlar: (builder, {wall}, area) => pickBlocks(builder, area, 0.45, () => shadeSurface(wall, builder.random.nextBetween(0.84, 1.06))),
  speckle: (builder, {wall, accent}, area) => pickBlocks(builder, area, 0.2, () => ({...wall, color: mixColors(wall.color, accent.color, builder.random.nextBetween(0.4, 1))})),
  mosaic: (builder, {trim, accent, roof}, area) => pickBlocks(builder, area, 0.7, () => builder.random.pickItem([trim, accent, accent, roof])),
  rusticated: (builder, {wall}, area) => listCells(builder, area, [Infinity, 0.8]).map(cell => ({...cell, height: 0.14, surface: shadeSurface(wall, 0.74)})),
  stripes: (builder, {accent}, area) =>
    listCells(builder, area, [Infinity, 1.4]).map(cell => ({...cell, y: cell.y + cell.height * 0.5, height: cell.height * 0.42, surface: accent})),
  quoins: (builder, {trim}, area) =>
    listCells(builder, area, [Infinity, 0.7]).flatMap(cell => {
      const width = Math.min(area.width / 4, 0.9) * (cell.row % 2 === 0 ? 1 : 0.55);
      return [-1, 1].map(side => ({...cell, x: (side * (area.width - width)) / 2, width, surface: trim}));
    }),
  panels: (builder, {wall, accent}, area) =>
    listCells(builder, area, [1.35, 2.6]).flatMap(({x, y, width, height}) => [
      {x, y: y + height * 0.1, width: width * 0.8, height: height * 0.8, surface: accent},
      {x, y: y + height * 0.16, width: width * 0.56, height: height * 0.68, surface: wall, isOverlay: true},
    ]),
} satisfies Record<string, ListPatches>;

export type WallPatternType = keyof typeof WALL_PATTERNS;

/** Returns the parts of `patch` to the left and to the right of `hole`. */
function cutPatch(patch: Patch, hole: WallRectangle): Patch[] {
  const isApart = Math.abs(patch.x - hole.x) * 2 >= patch.width + hole.width || patch.y >= hole.y + hole.height || hole.y >= patch.y + patch.height;
  if (isApart) return [patch];
  const ranges = listPoints([patch.x - patch.width / 2, hole.x - hole.width / 2], [hole.x + hole.width / 2, patch.x + patch.width / 2]);
  return ranges.map(([left, right]) => ({...patch, x: (left + right) / 2, width: right - left})).filter(({width}) => width > MIN_PATCH_WIDTH);
}

/** Covers `area` with flat patches of a pattern, except over `holes`. */
export function addWallPattern(builder: Builder, palette: Palette, type: WallPatternType, area: WallArea, holes: readonly WallRectangle[]): void {
  let patches: Patch[] = WALL_PATTERNS[type](builder, palette, area);
  for (const hole of holes) patches = patches.flatMap(patch => cutPatch(patch, hole));
  for (const {surface, isOverlay, x, y, width, height} of patches) builder.addPanel(surface, {x, y, width, height, layer: isOverlay ? 0.8 : 0.4});
}
