import type {Palette} from '@veduta/painter/models/archetypes/palette';
import {
  type ArchShape,
  type Builder,
  clamp,
  clipPolygon,
  createArch,
  createCircle,
  insetPolygon,
  liftOutline,
  mixColors,
  movePolygon,
  type Polygon,
  sampleRange,
  scaleColor,
  shadeSurface,
  type Surface,
} from '@veduta/painter/models/kit';
import {DARK_OPENING, LIT_GLASS, pickGlass} from '@veduta/painter/models/parts';

export interface WallArea {
  width: number;
  height: number;
}

/** Builds on a wall, in a frame at the bottom center of `area`. */
export type AddToWall = (builder: Builder, palette: Palette, area: WallArea) => void;

/** `x` is its center and `y` its bottom. */
export interface WallRectangle extends WallArea {
  x: number;
  y: number;
}

export interface Opening extends WallRectangle {
  shape?: ArchShape | 'circle';
  /** The default is `glass`, which is lit at random. `blind` is a recess in the wall. */
  fill?: 'glass' | 'litGlass' | 'tintedGlass' | 'dark' | 'blind';
  hasFrame?: boolean;
  hasBars?: boolean;
}

export const REVEAL_DEPTH = 0.3;
/** From this height a frame projects from a wall without reveals. Smaller frames are flat, to save triangles. */
const MIN_MOLDED_HEIGHT = 2.8;
/** A dark opening that is lower than this many times its width is a loggia. */
const MIN_LOUVERED_SLENDERNESS = 2.4;
const BELFRY_INTERIOR: Surface = {...DARK_OPENING, material: 'window', emission: 0.6};

export function createOpeningOutline({x, y, width, height, shape = 'flat'}: Opening): Polygon {
  return shape === 'circle' ? movePolygon(createCircle(width / 2, 12), x, y + width / 2) : movePolygon(createArch({width, height, shape}), x, y);
}

function pickFill(builder: Builder, {wall, glass}: Palette, {fill}: Opening): Surface {
  const {random} = builder;
  switch (fill) {
    case 'litGlass':
      return LIT_GLASS;
    case 'tintedGlass':
      return pickGlass(random, {color: scaleColor(glass.color, 0.8), material: 'curtainWall'});
    case 'dark':
      // At close range, the inside shows the light that the walls reflect into it.
      return builder.includesPart('molding') ? {...BELFRY_INTERIOR, color: mixColors(BELFRY_INTERIOR.color, scaleColor(wall.color, 0.5), 0.45)} : BELFRY_INTERIOR;
    case 'blind':
      return shadeSurface(wall, builder.includesPart('molding') ? 0.68 : 0.78);
    default:
      return pickGlass(random);
  }
}

function addFrame(builder: Builder, {trim}: Palette, opening: Opening, isRecessed: boolean): void {
  const {x, y, width, height, shape} = opening;
  const outline = createOpeningOutline(opening);
  if (!isRecessed && height < MIN_MOLDED_HEIGHT) return builder.addShape(trim, {outline: insetPolygon(outline, -0.13)});
  const thickness = clamp(width * 0.14, 0.1, 0.22);
  builder.addWire(trim, {path: liftOutline(insetPolygon(outline, -thickness / 2), 0.02), thickness, isClosed: true});
  if (isRecessed && shape !== 'circle') builder.addBox(trim, {width: width + thickness * 3, height: thickness, depth: 0.4, x, y: y - thickness});
}

/** A keystone on an arch, a hood over a pointed one, or a cornice over a flat head. */
function addHead(builder: Builder, {trim}: Palette, opening: Opening): void {
  const {x, y, width, height, shape = 'flat'} = opening;
  const top = y + height;
  if (shape === 'flat') return builder.addBox(trim, {width: width + 0.5, height: 0.11, depth: 0.5, x, y: top + 0.16});
  if (shape === 'circle') return;
  const size = clamp(width * 0.3, 0.22, 0.6);
  const springing = Math.max(y, createOpeningOutline(opening)[1][1] - 0.1);
  builder.addBox(trim, {width: size * 0.7, height: size * 1.25, depth: 0.44, x, y: top - size * 0.1});
  for (const side of [-1, 1]) builder.addBox(trim, {width: size, height: size * 0.5, depth: 0.4, x: x + (side * (width + size * 0.7)) / 2, y: springing});
}

/** Louvers in a belfry, or the bars of a large window. Builds at the back of the opening. */
export function addInfill(builder: Builder, {wall, trim}: Palette, opening: Opening, z: number): void {
  const {x, y, width, height, fill, hasBars = false} = opening;
  const outline = createOpeningOutline(opening);
  const addBar = (surface: Surface, axis: 0 | 1, position: number, thickness: number): void =>
    builder.addShape(surface, {outline: clipPolygon(outline, axis, [position, position + thickness]), layer: 3.4, z});
  const listLevels = (spacing: number): number[] => sampleRange(Math.round(height / spacing) + 1, fraction => y + fraction * height).slice(1, -1);
  if (fill === 'dark' && height > width * MIN_LOUVERED_SLENDERNESS) listLevels(0.5).forEach(level => addBar(shadeSurface(wall, 0.62), 1, level, 0.17));
  if (fill !== 'litGlass' && !(hasBars && height > MIN_MOLDED_HEIGHT)) return;
  listLevels(0.85).forEach(level => addBar(shadeSurface(trim, 0.85), 1, level, 0.06));
  if (hasBars && width > 1.3) [-0.25, 0.25].forEach(fraction => addBar(trim, 0, x + fraction * width, 0.06));
}

/** Builds an opening on the face of a wall or, if `isRecessed`, at the back of a hole in it. */
export function addOpening(builder: Builder, palette: Palette, opening: Opening, isRecessed = false): void {
  const {x, y, width, height, hasFrame = true, hasBars = false} = opening;
  const z = isRecessed ? -REVEAL_DEPTH : 0;
  builder.addShape(pickFill(builder, palette, opening), {outline: createOpeningOutline(opening), layer: 2, z});
  builder.addMolding(() => {
    if (!hasFrame) return;
    addHead(builder, palette, opening);
    addInfill(builder, palette, opening, z);
  });
  builder.addTrim(() => {
    if (hasFrame) addFrame(builder, palette, opening, isRecessed);
    if (!hasBars || (!isRecessed && height < 1.6)) return;
    builder.addPanel(palette.trim, {width: 0.07, height, x, y, z, layer: 3});
    builder.addPanel(palette.trim, {width, height: 0.07, x, y: y + height * 0.62, z, layer: 3});
  });
}

/** The mullions and the ring of a Gothic window. */
export function addTracery(builder: Builder, {trim, arch}: Palette, {x, y, width, height}: WallRectangle): void {
  const count = Math.max(2, Math.round(width / 0.9));
  const light = createArch({width: width / count, height: height - width * 0.62, shape: arch});
  builder.addTrim(() => {
    if (width < 2) return builder.addPanel(trim, {width: 0.12, height, x, y, layer: 3});
    builder.repeatAlong({length: width, count, x, y}, () => builder.addWire(trim, {path: liftOutline(light, 0.08), thickness: 0.12}));
    builder.addWire(trim, {path: liftOutline(createCircle(width * 0.2, 8), 0.08), thickness: 0.14, isClosed: true, x, y: y + height - width * 0.42});
  });
}
