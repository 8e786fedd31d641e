import {type Builder, type Color, createArch, createStar, listPoints, mirrorPolygon, type Polygon, type Surface} from '@veduta/painter/models/kit';
import {FLOWER_COLORS} from '@veduta/painter/models/nature/planting';
import {DARK_IRON, LAMP_GLASS, WHITE_PAINT} from '@veduta/painter/models/parts/surfaces';

const BRIGHT_GOODS: readonly Color[] = [0xd84840, 0x3c78b8, 0xf0b838, 0x38987c, 0xf4ecd8, 0xe87ca0];
const SHELF: Surface = {color: 0x8c603c, material: 'wood'};

/** The glass of a display window, which stands on y = 0. */
export interface Display {
  width: number;
  height: number;
}

export interface Trade {
  /** Loanwords that are seen on shops in any country. */
  names: readonly string[];
  /** A closed outline within a unit radius, for hanging signs. */
  emblem: Polygon;
  addGoods: (builder: Builder, display: Display) => void;
}

function pickGoods({random}: Builder, colors = BRIGHT_GOODS): Surface {
  return {color: random.pickItem(colors), material: 'plaster'};
}

function addShelves(builder: Builder, {width, height}: Display, spacing: number, addItem: () => void): void {
  for (const fraction of [0, 0.33, 0.64]) {
    builder.addBox(SHELF, {width, height: 0.04, depth: 0.16, y: height * fraction});
    builder.repeatAlong({length: width - 0.1, spacing, y: height * fraction + 0.04}, addItem);
  }
}

function addLoaves(builder: Builder, display: Display): void {
  addShelves(builder, display, 0.26, () =>
    builder.addSphere(pickGoods(builder, [0xc88440, 0xe0ac60, 0x9c5c30, 0xf0a8b8]), {radius: 0.09, subdivision: 0, y: 0.07, scale: [1.3, 1, 1]}),
  );
}

function addBooks(builder: Builder, display: Display): void {
  addShelves(builder, display, 0.15, () => builder.addBox(pickGoods(builder), {width: 0.11, height: builder.random.nextBetween(0.16, 0.27), depth: 0.12}));
}

function addBottles(builder: Builder, display: Display): void {
  const profile = listPoints([0.05, 0], [0.05, 0.14], [0.015, 0.27]);
  addShelves(builder, display, 0.18, () => builder.addLathe(pickGoods(builder, [0x2c6c44, 0x7c2838, 0xd89c38]), {profile, sides: 4}));
}

function addMannequins(builder: Builder, {width}: Display): void {
  builder.repeatAlong({length: width, spacing: 0.55}, () => {
    const hemRadius = builder.random.nextBetween(0.13, 0.23);
    builder.addLathe(pickGoods(builder), {profile: listPoints([0.02, 0], [0.02, 0.2], [hemRadius, 0.2], [0.085, 0.6], [0.14, 0.84], [0.03, 0.9]), scale: [1, 1, 0.55]});
    builder.addSphere(WHITE_PAINT, {radius: 0.075, y: 0.99});
  });
}

function addBouquets(builder: Builder, display: Display): void {
  addShelves(builder, display, 0.3, () => {
    builder.addCylinder(pickGoods(builder, [0x4c8c48]), {radius: 0.04, topRadius: 0.09, height: 0.16, sides: 5});
    builder.addSphere(pickGoods(builder, FLOWER_COLORS), {radius: 0.11, subdivision: 0, y: 0.2, scale: [1, 0.7, 1]});
  });
}

/** Two guests at a table under a pendant lamp, in relief. */
function addDiners(builder: Builder, {width, height}: Display): void {
  builder.addBox(WHITE_PAINT, {width: width * 0.36, height: 0.3, depth: 0.18});
  builder.addCylinder(DARK_IRON, {radius: 0.01, height: 0.25, y: height - 0.25, sides: 3});
  builder.addCylinder(LAMP_GLASS, {radius: 0.12, topRadius: 0.03, height: 0.12, y: height - 0.36, sides: 8});
  builder.mirrorX(() => {
    builder.addExtrusion(pickGoods(builder), {outline: createArch({width: 0.26, height: 0.5}), depth: 0.14, x: width * 0.32, roll: 6});
    builder.addSphere(pickGoods(builder, [0xe0ac80, 0x9c6844]), {radius: 0.09, subdivision: 1, x: width * 0.32 - 0.07, y: 0.58});
  });
}

export const TRADES = {
  cafe: {
    names: ['CAFE', 'BISTRO', 'ESPRESSO'],
    emblem: listPoints(
      [-0.8, 0.5],
      [0.5, 0.5],
      [0.5, 0.35],
      [0.9, 0.3],
      [0.85, -0.1],
      [0.42, -0.2],
      [0.2, -0.5],
      [0.7, -0.5],
      [0.5, -0.68],
      [-0.8, -0.68],
      [-1, -0.5],
      [-0.5, -0.5],
      [-0.76, -0.1],
    ),
    addGoods: addDiners,
  },
  bakery: {names: ['DELI', 'PATISSERIE', 'PANINI'], emblem: mirrorPolygon(listPoints([0, 0.85], [0.5, 0.55], [0.78, 0], [0.55, -0.05], [0.4, -0.75])), addGoods: addLoaves},
  books: {names: ['KIOSK', 'ATLAS', 'ANTIK'], emblem: mirrorPolygon(listPoints([0, 0.35], [0.4, 0.58], [0.85, 0.5], [0.85, -0.48], [0.4, -0.4], [0, -0.62])), addGoods: addBooks},
  clothes: {
    names: ['VINTAGE', 'MODA', 'ATELIER'],
    emblem: mirrorPolygon(listPoints([0, 0.55], [0.28, 0.8], [0.42, 0.62], [0.22, 0.15], [0.68, -0.8])),
    addGoods: addMannequins,
  },
  florist: {names: ['FLORA', 'ROSA', 'BOTANICA'], emblem: createStar(0.85, 0.5, 8), addGoods: addBouquets},
  fish: {
    names: ['MARINA', 'NEPTUNE', 'LIDO'],
    emblem: listPoints([-1, 0], [-0.55, 0.4], [0, 0.42], [0.55, 0.1], [0.95, 0.45], [0.95, -0.45], [0.55, -0.1], [0, -0.42], [-0.55, -0.4]),
    addGoods: addDiners,
  },
  bar: {names: ['BAR', 'VINO', 'LOUNGE'], emblem: mirrorPolygon(listPoints([0.75, 0.8], [0.07, -0.05], [0.07, -0.7], [0.42, -0.85])), addGoods: addBottles},
  club: {names: ['JAZZ', 'CLUB', 'DISCO', 'KARAOKE'], emblem: createStar(0.95, 0.4, 5), addGoods: addDiners},
} satisfies Record<string, Trade>;
