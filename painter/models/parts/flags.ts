import type {Color, FlagPattern} from '@veduta/painter/models/kit';

const RED: Color = 0xd0303c;
const WHITE: Color = 0xffffff;
const GREEN: Color = 0x1f8a54;
const ORANGE: Color = 0xf58a3c;
const YELLOW: Color = 0xf8cc30;
const BLACK: Color = 0x26262c;
const NAVY: Color = 0x2c3c7c;
const AZURE: Color = 0x2068b8;

export const UNITED_STATES_FLAG: FlagPattern = [[NAVY, RED], [NAVY, WHITE], [NAVY, RED], [NAVY, WHITE], [RED], [WHITE], [RED]];
export const CANADIAN_FLAG: FlagPattern = [WHITE, RED, WHITE].map(center => [RED, RED, WHITE, center, center, WHITE, RED, RED]);
export const UNITED_KINGDOM_FLAG: FlagPattern = [
  [WHITE, NAVY, NAVY, WHITE, RED, WHITE, NAVY, NAVY, WHITE],
  [NAVY, NAVY, WHITE, WHITE, RED, WHITE, WHITE, NAVY, NAVY],
  [RED],
  [NAVY, NAVY, WHITE, WHITE, RED, WHITE, WHITE, NAVY, NAVY],
  [WHITE, NAVY, NAVY, WHITE, RED, WHITE, NAVY, NAVY, WHITE],
];
export const IRISH_FLAG: FlagPattern = [[GREEN, WHITE, ORANGE]];
export const BELGIAN_FLAG: FlagPattern = [[BLACK, YELLOW, RED]];
export const DANISH_FLAG: FlagPattern = [RED, RED, WHITE, RED, RED].map(field => [field, field, WHITE, field, field, field, field]);
export const SPANISH_FLAG: FlagPattern = [[RED], [YELLOW], [YELLOW], [RED]];
export const PORTUGUESE_FLAG: FlagPattern = [RED, YELLOW, RED].map(center => [GREEN, GREEN, center, RED, RED, RED]);
export const GERMAN_FLAG: FlagPattern = [[BLACK], [RED], [YELLOW]];
export const GREEK_FLAG: FlagPattern = [[AZURE, WHITE, AZURE, AZURE, AZURE, AZURE, AZURE], [WHITE], [AZURE, WHITE, AZURE, AZURE, AZURE, AZURE, AZURE], [WHITE], [AZURE]];
