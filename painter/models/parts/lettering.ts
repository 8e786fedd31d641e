import {type Builder, type Point2, type Pose, sampleRange, type Surface, toDegrees} from '@veduta/painter/models/kit';

/** Polylines, separated by spaces, on a grid 4 wide and 6 high. Each point is two digits: x, then y from the baseline. */
const GLYPH_STROKES: Record<string, string> = {
  ' ': '',
  A: '002640 1232',
  B: '00063645443303 3342413000',
  C: '4536160501103041',
  D: '00062644422000',
  E: '46060040 0333',
  F: '460600 0333',
  G: '45361605011030414323',
  H: '0006 4046 0343',
  I: '2026 1030 1636',
  J: '4641301001',
  K: '0006 460340',
  L: '060040',
  M: '0006224640',
  N: '00064046',
  O: '100105163645413010',
  P: '00063645443303',
  Q: '100105163645413010 2240',
  R: '00063645443303 2340',
  S: '453616050413334241301001',
  T: '0646 2620',
  U: '060110304146',
  V: '062046',
  W: '0610243046',
  X: '0046 0640',
  Y: '062346 2320',
  Z: '06460040',
  '0': '100105163645413010',
  '1': '152620',
  '2': '05163645440040',
  '3': '05163645443323 334241301001',
  '4': '30360242',
  '5': '460604344341301001',
  '6': '36160501103041423303',
  '7': '064610',
  '8': '13040516364544331302011030414233',
  '9': '10304145361605041343',
};

const GRID_HEIGHT = 6;
const GLYPH_WIDTH = 4;
const GLYPH_ADVANCE = 6;
const STROKE_WIDTH = 1.05;

function parseStroke(stroke: string): Point2[] {
  return sampleRange(stroke.length / 2, (_fraction, index) => [Number(stroke[index * 2]), Number(stroke[index * 2 + 1])]);
}

export function getGlyph(character: string): string {
  if (!(character in GLYPH_STROKES)) throw new RangeError(`text contains "${character}", which has no glyph.`);
  return GLYPH_STROKES[character];
}

function addGlyph(builder: Builder, surface: Surface, glyph: string): void {
  for (const points of glyph.split(' ').map(parseStroke)) {
    points.slice(1).forEach(([endX, endY], index) => {
      const [x, y] = points[index];
      const pose = {x, y, roll: toDegrees(Math.atan2(x - endX, endY - y))};
      builder.addAtPose(pose, () => builder.addPanel(surface, {width: STROKE_WIDTH, height: Math.hypot(endX - x, endY - y) + STROKE_WIDTH * 0.7, y: -STROKE_WIDTH * 0.35}));
    });
  }
}

/** A centered line of capitals or digits on a wall. It narrows to fit `maxWidth`, and reads from left to right in a mirrored frame too. */
export function addLettering(builder: Builder, surface: Surface, options: Pose & {text: string; height: number; maxWidth: number}): void {
  const {text, height, maxWidth} = options;
  const gridWidth = (text.length - 1) * GLYPH_ADVANCE + GLYPH_WIDTH;
  const scaleY = height / GRID_HEIGHT;
  builder.addAtPose(options, () => {
    const scaleX = Math.min(scaleY * 1.1, maxWidth / gridWidth) * (builder.isMirrored ? -1 : 1);
    text.split('').forEach((character, index) => {
      builder.addAtPose({x: (index * GLYPH_ADVANCE - gridWidth / 2) * scaleX, scale: [scaleX, scaleY, 1]}, () => addGlyph(builder, surface, getGlyph(character)));
    });
  });
}

/** One `glyph`, in the notation of `GLYPH_STROKES`, that fills a square centered on its pose. */
export function addSquareGlyph(builder: Builder, surface: Surface, options: Pose & {glyph: string; size: number}): void {
  const {glyph, size} = options;
  builder.addAtPose(options, () => {
    const width = builder.isMirrored ? -size : size;
    builder.addAtPose({x: -width / 2, y: -size / 2, scale: [width / GLYPH_WIDTH, size / GRID_HEIGHT, 1]}, () => addGlyph(builder, surface, glyph));
  });
}
