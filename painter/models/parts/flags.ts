import type {Color, FlagPattern} from '@veduta/painter/models/kit';

const RED: Color = 0xd0303c;
const WHITE: Color = 0xffffff;
const NAVY: Color = 0x2c3c7c;

export const UNITED_STATES_FLAG: FlagPattern = [[NAVY, RED], [NAVY, WHITE], [NAVY, RED], [NAVY, WHITE], [RED], [WHITE], [RED]];
export const CANADIAN_FLAG: FlagPattern = [WHITE, RED, WHITE].map(center => [RED, RED, WHITE, center, center, WHITE, RED, RED]);
