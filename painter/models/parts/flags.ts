import {type Color, createEllipse, createStar, type FlagField, type FlagPattern, listPoints, mirrorPolygon, type Point2, sampleRange} from '@veduta/painter/models/kit';
import {createFlagBar, createFlagCanton, createFlagCross, createFlagDisc, createFlagEmblem, createFlagSaltire, createFlagStar} from '@veduta/painter/models/parts/flagCharges';

const RED: Color = 0xd0303c;
const WHITE: Color = 0xffffff;
const GREEN: Color = 0x1f8a54;
const ORANGE: Color = 0xf58a3c;
const YELLOW: Color = 0xf8cc30;
const BLACK: Color = 0x26262c;
const NAVY: Color = 0x2c3c7c;
const AZURE: Color = 0x2068b8;
const SKY_BLUE: Color = 0x74b4e4;

const CENTER: Point2 = [0.5, 0.5];
const MAPLE_LEAF = mirrorPolygon(
  listPoints([0, 1], [0.2, 0.62], [0.4, 0.7], [0.32, 0.15], [0.62, 0.42], [0.95, 0.35], [0.85, -0.1], [0.42, -0.42], [0.48, -0.6], [0.05, -0.55], [0.05, -1]),
);
const UNION_JACK = [
  createFlagBar(NAVY, [0, 0], [1, 1]),
  ...createFlagSaltire(WHITE, 0.11),
  ...createFlagSaltire(RED, 0.04),
  ...createFlagCross(WHITE, 0.5, 0.32),
  ...createFlagCross(RED, 0.5, 0.19),
];
const SOUTHERN_CROSS = listPoints([0.75, 0.2], [0.63, 0.45], [0.87, 0.4], [0.75, 0.8]);
/** Fifty stars would blur at any size that a flag has in a picture. */
const AMERICAN_STARS = [0.1, 0.27, 0.44].flatMap(y => [0.06, 0.155, 0.25, 0.345].map(x => createFlagStar(WHITE, [x, y], 0.05)));

export const UNITED_STATES_FLAG: FlagPattern = {
  field: sampleRange(13, (_fraction, stripe) => [stripe % 2 === 0 ? RED : WHITE]),
  charges: [createFlagBar(NAVY, [0, 0], [0.4, 7 / 13]), ...AMERICAN_STARS],
};
export const CANADIAN_FLAG: FlagPattern = {field: [[RED, WHITE, WHITE, RED]], charges: [createFlagEmblem(RED, MAPLE_LEAF, CENTER, 0.36)]};
export const UNITED_KINGDOM_FLAG: FlagPattern = {field: [[NAVY]], charges: UNION_JACK};
export const IRISH_FLAG: FlagPattern = [[GREEN, WHITE, ORANGE]];
export const BELGIAN_FLAG: FlagField = [[BLACK, YELLOW, RED]];
export const DANISH_FLAG: FlagPattern = {field: [[RED]], charges: createFlagCross(WHITE, 0.37, 0.16)};
export const SPANISH_FLAG: FlagPattern = [[RED], [YELLOW], [YELLOW], [RED]];
export const PORTUGUESE_FLAG: FlagPattern = {
  field: [[GREEN, GREEN, RED, RED, RED]],
  charges: [createFlagDisc(YELLOW, [0.4, 0.5], 0.25), createFlagDisc(RED, [0.4, 0.5], 0.16), createFlagDisc(WHITE, [0.4, 0.5], 0.09)],
};
export const GERMAN_FLAG: FlagPattern = [[BLACK], [RED], [YELLOW]];
export const GREEK_FLAG: FlagPattern = {
  field: sampleRange(9, (_fraction, stripe) => [stripe % 2 === 0 ? AZURE : WHITE]),
  charges: createFlagCanton([createFlagBar(AZURE, [0, 0], [1, 1]), ...createFlagCross(WHITE, 0.5, 0.24)], 0.37, 5 / 9),
};

export const MEXICAN_FLAG: FlagPattern = {
  field: [[GREEN, WHITE, RED]],
  charges: [createFlagDisc(GREEN, [0.5, 0.54], 0.17), createFlagDisc(WHITE, CENTER, 0.17), createFlagDisc(0x8c5c30, CENTER, 0.13)],
};

export const CUBAN_FLAG: FlagPattern = {
  field: [[AZURE], [WHITE], [AZURE], [WHITE], [AZURE]],
  charges: [{color: RED, outline: listPoints([0, 0], [0.46, 0.5], [0, 1])}, createFlagStar(WHITE, [0.16, 0.5], 0.17)],
};

export const ARGENTINE_FLAG: FlagPattern = {field: [[SKY_BLUE], [WHITE], [SKY_BLUE]], charges: [createFlagEmblem(YELLOW, createStar(1, 0.55, 12), CENTER, 0.15)]};

export const CHILEAN_FLAG: FlagPattern = {field: [[NAVY, WHITE, WHITE], [RED]], charges: [createFlagStar(WHITE, [1 / 6, 0.25], 0.14)]};

export const COLOMBIAN_FLAG: FlagPattern = [[YELLOW], [YELLOW], [NAVY], [RED]];

export const PERUVIAN_FLAG: FlagPattern = [[RED, WHITE, RED]];

export const KENYAN_FLAG: FlagPattern = {
  field: [[BLACK], [BLACK], [WHITE], [RED], [RED], [WHITE], [GREEN], [GREEN]],
  charges: [createFlagEmblem(BLACK, createEllipse(1, 2, 12), CENTER, 0.32), createFlagEmblem(RED, createEllipse(0.6, 2, 12), CENTER, 0.32)],
};

export const INDIAN_FLAG: FlagPattern = {
  field: [[ORANGE], [WHITE], [GREEN]],
  charges: [createFlagDisc(NAVY, CENTER, 0.15), createFlagDisc(WHITE, CENTER, 0.12), createFlagEmblem(NAVY, createStar(1, 0.3, 12), CENTER, 0.13)],
};
export const NEW_ZEALAND_FLAG: FlagPattern = {
  field: [[NAVY]],
  charges: [...createFlagCanton(UNION_JACK, 0.5, 0.5), ...SOUTHERN_CROSS.map(center => createFlagStar(RED, center, 0.09))],
};

export const AUSTRALIAN_FLAG: FlagPattern = {
  field: [[NAVY]],
  charges: [
    ...createFlagCanton(UNION_JACK, 0.5, 0.5),
    createFlagEmblem(WHITE, createStar(1, 0.45, 7), [0.25, 0.75], 0.16),
    ...SOUTHERN_CROSS.map(center => createFlagStar(WHITE, center, 0.08)),
  ],
};
