import type {Builder, Color, FlagPattern} from '@veduta/painter/models/kit';
import {
  addFlagpole,
  ARGENTINE_FLAG,
  BELGIAN_FLAG,
  CANADIAN_FLAG,
  CHILEAN_FLAG,
  COLOMBIAN_FLAG,
  DANISH_FLAG,
  GERMAN_FLAG,
  GREEK_FLAG,
  INDIAN_FLAG,
  IRISH_FLAG,
  MEXICAN_FLAG,
  NEW_ZEALAND_FLAG,
  PERUVIAN_FLAG,
  PORTUGUESE_FLAG,
  SPANISH_FLAG,
  UNITED_KINGDOM_FLAG,
  UNITED_STATES_FLAG,
  WHITE_PAINT,
} from '@veduta/painter/models/parts';

const MAST_HEIGHT = 2.6;

const RED: Color = 0xd0303c;
const WHITE: Color = 0xffffff;
const BLUE: Color = 0x2c4c9c;
const GREEN: Color = 0x1f8a54;
const YELLOW: Color = 0xf8cc30;

const NATIONAL_FLAGS = {
  AR: ARGENTINE_FLAG,
  AT: [[RED], [WHITE], [RED]],
  BE: BELGIAN_FLAG,
  BR: [
    [GREEN, GREEN, YELLOW, GREEN, GREEN],
    [GREEN, YELLOW, BLUE, YELLOW, GREEN],
    [GREEN, GREEN, YELLOW, GREEN, GREEN],
  ],
  CA: CANADIAN_FLAG,
  CH: [[RED], [RED, RED, WHITE, RED, RED], [RED, WHITE, WHITE, WHITE, RED], [RED, RED, WHITE, RED, RED], [RED]],
  CL: CHILEAN_FLAG,
  CO: COLOMBIAN_FLAG,
  DE: GERMAN_FLAG,
  DK: DANISH_FLAG,
  ES: SPANISH_FLAG,
  FR: [[BLUE, WHITE, RED]],
  GB: UNITED_KINGDOM_FLAG,
  GR: GREEK_FLAG,
  IE: IRISH_FLAG,
  IN: INDIAN_FLAG,
  IT: [[GREEN, WHITE, RED]],
  MX: MEXICAN_FLAG,
  NZ: NEW_ZEALAND_FLAG,
  PE: PERUVIAN_FLAG,
  PT: PORTUGUESE_FLAG,
  US: UNITED_STATES_FLAG,
} satisfies Record<string, FlagPattern>;

/** A country code, or rows of colors. */
export type FlagReference = keyof typeof NATIONAL_FLAGS | FlagPattern;

/** A flagpole on a mast. The mast is silhouette, so that layouts leave room for the flag. */
export function addRooftopFlag(builder: Builder, flag: FlagReference): void {
  builder.addCylinder(WHITE_PAINT, {radius: 0.16, topRadius: 0.08, height: MAST_HEIGHT + 0.4, y: -0.4});
  addFlagpole(builder, {height: 2.6, flagWidth: 3, pattern: typeof flag === 'string' ? NATIONAL_FLAGS[flag] : flag, y: MAST_HEIGHT});
}
