import type {Color, FlagPattern} from '@veduta/painter/models/kit';

const RED: Color = 0xd0303c;
const WHITE: Color = 0xffffff;
const GREEN: Color = 0x1f8a54;
const ORANGE: Color = 0xf58a3c;
const YELLOW: Color = 0xf8cc30;
const BLACK: Color = 0x26262c;
const NAVY: Color = 0x2c3c7c;
const AZURE: Color = 0x2068b8;
const SKY_BLUE: Color = 0x74b4e4;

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

export const MEXICAN_FLAG: FlagPattern = [WHITE, ORANGE, WHITE].map(center => [GREEN, GREEN, GREEN, WHITE, center, WHITE, RED, RED, RED]);

export const CUBAN_FLAG: FlagPattern = [
  [RED, AZURE, AZURE, AZURE, AZURE, AZURE, AZURE],
  [RED, RED, WHITE, WHITE, WHITE, WHITE, WHITE],
  [RED, WHITE, RED, AZURE, AZURE, AZURE, AZURE],
  [RED, RED, WHITE, WHITE, WHITE, WHITE, WHITE],
  [RED, AZURE, AZURE, AZURE, AZURE, AZURE, AZURE],
];

export const ARGENTINE_FLAG: FlagPattern = [[SKY_BLUE], [WHITE, WHITE, YELLOW, WHITE, WHITE], [SKY_BLUE]];

export const CHILEAN_FLAG: FlagPattern = [[NAVY, WHITE, WHITE], [RED]];

export const COLOMBIAN_FLAG: FlagPattern = [[YELLOW], [YELLOW], [NAVY], [RED]];

export const PERUVIAN_FLAG: FlagPattern = [[RED, WHITE, RED]];

export const KENYAN_FLAG: FlagPattern = [[BLACK], [BLACK], [WHITE], [RED], [RED], [WHITE], [GREEN], [GREEN]];

export const INDIAN_FLAG: FlagPattern = [[ORANGE], [WHITE, WHITE, NAVY, WHITE, WHITE], [GREEN]];
export const NEW_ZEALAND_FLAG: FlagPattern = [[WHITE, RED, WHITE, NAVY, NAVY, NAVY], [RED, RED, RED, NAVY, RED, NAVY], [NAVY], [NAVY, NAVY, NAVY, NAVY, RED, NAVY], [NAVY]];
