import {
  type Builder,
  type Color,
  createEllipse,
  createRectangle,
  createRoundedRectangle,
  createStar,
  getCosine,
  getSine,
  interpolate,
  listPoints,
  mirrorPolygon,
  mixColors,
  type Point2,
  type Polygon,
  sampleRange,
  scaleColor,
  scalePolygon,
  type Surface,
  toDegrees,
} from '@veduta/painter/models/kit';
import {TOY_COLORS} from '@veduta/painter/models/life/palette';
import {addFoldedPiece, addPiece, createBand, createRadialOutline, type CutoutOptions, getScallop} from '@veduta/painter/models/paper/pieces';

const IRON: Color = 0x38344c;
const CREAM: Color = 0xfff6e4;
const SIGN_BOARD: Color = 0x241c44;
const LANTERN_COLORS = [0xff5060, 0xffb040, 0xff78c0, 0x50e0e0];

/** Abstract glyphs in a unit square, which belong to no script. */
const NEON_GLYPHS: readonly Polygon[] = [
  createStar(0.5, 0.22, 5),
  listPoints([-0.45, 0.45], [0.45, 0.45], [0.06, -0.02], [0.06, -0.35], [0.26, -0.47], [-0.26, -0.47], [-0.06, -0.35], [-0.06, -0.02]),
  createRadialOutline(24, angle => 0.2 + 0.3 * getScallop(angle / 90)),
  listPoints([0, 0.5], [0.4, 0], [0, -0.5], [-0.4, 0]),
  listPoints([0.2, 0.5], [0.06, 0.1], [0.34, 0.1], [-0.2, -0.5], [-0.06, -0.08], [-0.34, -0.08]),
  mirrorPolygon(listPoints([0, -0.45], [0.42, 0.05], [0.44, 0.28], [0.28, 0.42], [0.1, 0.38], [0, 0.24])),
];

function createNeon(color: Color): Surface {
  return {color, material: 'neon', emission: 1};
}

/** Adds a cord whose ends are level with the origin and whose middle sags by `height`, and runs `addOrnament` along it at unit size. */
function addCord(builder: Builder, {width, height, color}: CutoutOptions, ornamentCount: number, addOrnament: (index: number, roll: number) => void): void {
  const cord = sampleRange(ornamentCount + 2, (along): Point2 => [(along - 0.5) * width, -4 * height * along * (1 - along)]);
  const outline = createBand(cord, () => 0.16 + width * 0.002);
  const size = width / (ornamentCount + 1);
  addPiece(builder, color, outline, {level: 1});
  cord.slice(1, -1).forEach(([x, y], index) => {
    const roll = toDegrees(Math.atan2(cord[index + 2][1] - cord[index][1], cord[index + 2][0] - cord[index][0]));
    builder.addAtPose({x, y, scale: [size, size, 1]}, () => addOrnament(index, roll));
  });
}

export function buildPennantCord(builder: Builder, options: CutoutOptions): void {
  const colors = builder.random.shuffleItems(TOY_COLORS);
  addCord(builder, options, 17, (index, roll) => addFoldedPiece(builder, colors[index % colors.length], listPoints([0, 0], [0.36, 0], [0, -0.9]), {roll}));
}

export function buildLanternCord(builder: Builder, options: CutoutOptions): void {
  const colors = builder.random.shuffleItems(LANTERN_COLORS);
  addCord(builder, options, 12, index => {
    const color = colors[index % colors.length];
    addPiece(builder, IRON, createRectangle(0.2, 0.66), {y: -0.34});
    addPiece(builder, createNeon(color), createEllipse(0.56, 0.52), {y: -0.35, level: 1});
    addPiece(builder, createNeon(mixColors(color, CREAM, 0.55)), createEllipse(0.24, 0.52), {y: -0.35, level: 1.3});
  });
}

/** An upright sign that projects along +x from a wall at the origin. */
export function buildBladeSign(builder: Builder, {width, height, color}: CutoutOptions): void {
  const center = {x: width * 0.7, y: height / 2};
  const createBoard = (inset: number): Polygon => createRoundedRectangle(width * (1 - inset), height - width * inset, width * 0.2);
  for (const y of [height * 0.2, height * 0.8]) addPiece(builder, IRON, createRectangle(width, width * 0.08), {x: width * 0.1, y});
  addPiece(builder, createNeon(color), createBoard(0), {...center, level: 1});
  addPiece(builder, SIGN_BOARD, createBoard(0.2), {...center, level: 1.5});

  const glyphCount = Math.max(1, Math.floor(height / (width * 0.75)));
  const glyph = createNeon(mixColors(builder.random.pickItem(LANTERN_COLORS), CREAM, 0.35));
  const outlines = builder.random.shuffleItems(NEON_GLYPHS);
  for (let index = 0; index < glyphCount; index++) {
    const y = interpolate(width * 0.12, height - width * 0.12, (index + 0.5) / glyphCount);
    addPiece(builder, glyph, scalePolygon(outlines[index % outlines.length], width * 0.58), {x: center.x, y, level: 2});
  }
}

/** An inn's sign that hangs from a scrolled bracket, which projects along +x from a wall at the origin. */
export function buildInnSign(builder: Builder, {width, color}: CutoutOptions): void {
  const scroll = sampleRange(28, (along): Point2 => [0.3 - 0.28 * (1 - along * 0.8) * getCosine(along * 520), 0.1 + 0.2 * (1 - along * 0.8) * getSine(along * 520)]);
  const bars = [scroll, listPoints([-0.1, 0], [1, 0]), listPoints([0.45, 0], [0.45, -0.2]), listPoints([0.79, 0], [0.79, -0.2])];
  const shield = mirrorPolygon(listPoints([0, 0.28], [0.3, 0.28], [0.3, -0.05], [0.2, -0.25], [0, -0.38]));
  builder.addAtPose({scale: [width, width, 1]}, () => {
    for (const outline of bars.map(bar => createBand(bar, () => 0.045))) addPiece(builder, IRON, outline);
    builder.addAtPose({x: 0.62, y: -0.42}, () => {
      addPiece(builder, 0xf0bd45, shield, {level: 1});
      addPiece(builder, color, scalePolygon(shield, 0.84), {level: 1.5});
      addPiece(builder, CREAM, scalePolygon(builder.random.pickItem(NEON_GLYPHS), 0.32), {level: 2});
    });
  });
}

/** A row of balusters under a handrail. */
export function buildBalustrade(builder: Builder, {width, height, color}: CutoutOptions): void {
  const baluster = scalePolygon(mirrorPolygon(listPoints([0, 0], [0.1, 0], [0.05, 0.14], [0.13, 0.34], [0.04, 0.72], [0.09, 0.9], [0, 0.9])), height);
  builder.repeatAlong({length: width, count: Math.round(width / (height * 0.42))}, ({index}) => {
    if (index % 8 === 4) addPiece(builder, color, createRectangle(height * 0.4, height * 1.12), {y: height * 0.56, level: 2});
    else addPiece(builder, scaleColor(color, 0.93), baluster);
  });
  for (const y of [0, height * 0.93]) addPiece(builder, color, createRectangle(width, height * 0.14), {y, level: 1});
}

/** A humped bridge of one arch, for a canal that is `width` wide. */
export function buildFootbridge(builder: Builder, {width, height, color}: CutoutOptions): void {
  const parapet = sampleRange(25, (along): Point2 => [(along - 0.5) * width * 1.3, height * (0.3 + 0.7 * getSine(180 * along))]);
  const arch = sampleRange(25, (along): Point2 => [width * 0.42 * getCosine(180 * along), height * 0.66 * getSine(180 * along)]);
  addPiece(builder, {color, material: 'paper', floodlight: 0xb08050}, [[-width * 0.65, 0], ...parapet, [width * 0.65, 0], ...arch]);
  for (const outline of [parapet, arch].map(path => createBand(path, () => height * 0.1))) addPiece(builder, CREAM, outline, {level: 1.2});
}
