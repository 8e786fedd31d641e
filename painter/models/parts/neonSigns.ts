import {type Builder, type Color, type Pose, sampleRange, type SignScript, type Surface} from '@veduta/painter/models/kit';
import {addSquareGlyph, getGlyph} from '@veduta/painter/models/parts/lettering';

const NEON_WHITE: Surface = {color: 0xffffff, material: 'neon', emission: 0.5};
/** Of a glyph's square cell. */
const GLYPH_FILL = 0.58;

/** Strokes that suggest a script without spelling anything. */
const ABSTRACT_GLYPHS: Record<SignScript, readonly string[]> = {
  kana: ['064610', '05454101', '161042', '012541'],
  hangul: ['061602 3630 3343', '0525230305 4642 1210 1040', '05152414 0343 2320', '0222 1502 1422 4640'],
  hanzi: ['0545420205 2620', '0444 262300 2340', '0646 1333 2620 0040', '04004044 2620'],
};
/** By their length, from 1. */
const LATIN_WORDS = ['M', '24', 'BAR', 'CAFE', 'HOTEL', 'CINEMA', 'KARAOKE'];

function listGlyphs({random, environment: {signScript}}: Builder, count: number): string[] {
  if (signScript) return sampleRange(count, () => random.pickItem(ABSTRACT_GLYPHS[signScript]));
  return LATIN_WORDS[Math.min(count, LATIN_WORDS.length) - 1].split('').map(getGlyph);
}

/** A glowing signboard, upright or level, that stands on its pose. */
export function addNeonSign(builder: Builder, options: Pose & {width: number; height: number; color: Color}): void {
  const {width, height, color} = options;
  const cellSize = Math.min(width, height);
  const length = Math.max(width, height);
  const roll = height > width ? -90 : 0;
  builder.addAtPose(options, () => {
    builder.addFeature(() => builder.addBox({color, material: 'neon', emission: 0.55}, {width, height, depth: 0.3, z: 0.15}));
    builder.addTrim(() => {
      const glyphs = listGlyphs(builder, Math.round(length / cellSize));
      builder.repeatAlong({length, count: glyphs.length, y: height / 2, z: 0.3, roll}, ({index}) =>
        addSquareGlyph(builder, NEON_WHITE, {glyph: glyphs[index], size: cellSize * GLYPH_FILL, roll: -roll}),
      );
    });
  });
}
