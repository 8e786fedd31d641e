import type {NeighborhoodCharacter} from '@veduta/domain/brief';
import {type Builder, type Color, createArc, FULL_TURN_DEGREES, liftOutline, listPoints, type Pose, type Surface} from '@veduta/painter/models/kit';
import {addPottedShrub, addShrub, FLOWER_COLORS} from '@veduta/painter/models/nature/planting';
import {addWallLantern} from '@veduta/painter/models/parts/lanterns';
import {addBanner, addHangingSign, addNeonBlade, pickNeon} from '@veduta/painter/models/parts/shopfronts/signs';
import {type Trade, TRADES} from '@veduta/painter/models/parts/shopfronts/trades';
import {CONCRETE, DARK_IRON, TIMBER, WHITE_PAINT} from '@veduta/painter/models/parts/surfaces';

/** The shop that a front is built for. */
export interface Shop {
  width: number;
  trade: Trade;
  name: string;
  paint: Surface;
  /** Of its awning or banner. */
  color: Color;
}

export type Canopy = 'striped' | 'plain' | 'marquee' | 'slab' | 'none';

/** How the shops of one kind of neighborhood look. A repeated entry is picked more often. */
export interface FrontStyle {
  trades: readonly Trade[];
  paints: readonly Color[];
  clothColors: readonly Color[];
  canopies: readonly Canopy[];
  interiors: readonly Color[];
  pickInk: (builder: Builder) => Surface;
  /** Signs and goods that project from the front, which is all that shows of it along a street. */
  addProjections: (builder: Builder, shop: Shop) => void;
}

const NAVY: Surface = {color: 0x1c4078, material: 'plaster'};
const BUOY_RED: Surface = {color: 0xe8482c, material: 'gloss'};
const GILT: Surface = {color: 0xf4d078, material: 'neon', emission: 0.25};
const BACKLIT_WHITE: Surface = {color: 0xffffff, material: 'neon', emission: 0.7};
const WARM_INTERIORS: readonly Color[] = [0xf0c080, 0xf4d4a0, 0xe8ac6c];
const SIGN_HEIGHT = 3.5;

function addFlowerPots(builder: Builder, width: number, count: number): void {
  builder.repeatAlong({length: width - 0.4, count: count - 1, includesEnds: true, z: 0.6}, () => addPottedShrub(builder, {flowerColor: builder.random.pickItem(FLOWER_COLORS)}));
}

function addOldTownProjections(builder: Builder, {width, trade, paint}: Shop): void {
  addHangingSign(builder, {board: paint, ink: GILT, emblem: trade.emblem, x: width / 2, y: SIGN_HEIGHT});
  addWallLantern(builder, {x: -width / 2 + 0.2, y: 2.8});
  addFlowerPots(builder, width, 2);
}

function addTowerProjections(builder: Builder, {width, trade, color}: Shop): void {
  addBanner(builder, {color, emblem: trade.emblem, x: width / 2, y: 4.4});
  builder.mirrorX(() => {
    builder.addBox(CONCRETE, {width: 0.9, height: 0.4, depth: 0.45, x: width / 2 - 0.5, z: 0.65});
    addShrub(builder, {radius: 0.26, x: width / 2 - 0.5, y: 0.52, z: 0.65, scale: [1.7, 1, 1]});
  });
}

/** A red and white ring in the plane z = 0, centered on its pose. */
export function addLifebuoy(builder: Builder, pose: Pose): void {
  for (let startAngle = 0; startAngle < FULL_TURN_DEGREES; startAngle += 45) {
    const path = liftOutline(createArc({radius: 0.3, startAngle, endAngle: startAngle + 48, pointCount: 3}));
    builder.addTube(startAngle % 90 === 0 ? BUOY_RED : WHITE_PAINT, {...pose, path, radius: 0.085});
  }
}

function addWaterfrontProjections(builder: Builder, {width}: Shop): void {
  const barrel = listPoints([0.2, 0], [0.245, 0.14], [0.25, 0.18], [0.27, 0.32], [0.25, 0.46], [0.245, 0.5], [0.2, 0.64]);
  addHangingSign(builder, {board: NAVY, ink: WHITE_PAINT, emblem: TRADES.fish.emblem, x: width / 2, y: SIGN_HEIGHT});
  addLifebuoy(builder, {x: -width / 2 + 0.2, y: 3, z: 0.42, yaw: 90});
  builder.mirrorX(() => builder.addLathe(row => (row % 3 === 1 ? DARK_IRON : TIMBER), {profile: barrel, sides: 10, x: width / 2 - 0.3, z: 0.65}));
}

function addLeafyProjections(builder: Builder, {width}: Shop): void {
  addFlowerPots(builder, width, 4);
  builder.repeatAlong({length: width, spacing: 1.1, y: 2.6, z: 0.3}, () => addShrub(builder, {radius: 0.34, scale: [1.8, 0.9, 1]}));
}

function addNightlifeProjections(builder: Builder, {width, trade, name}: Shop): void {
  addNeonBlade(builder, {text: name, emblem: trade.emblem, x: -width / 2 + 0.3, y: 2.7});
}

const {cafe, bakery, books, clothes, florist, fish, bar, club} = TRADES;

const FRONT_STYLES: Record<NeighborhoodCharacter, FrontStyle> = {
  oldTown: {
    trades: [cafe, cafe, bakery, books, clothes, florist],
    paints: [0x7c242c, 0x1c5440, 0x243c68, 0x5c3824, 0xb8802c],
    clothColors: [0xc8342c, 0xc8342c, 0x24785c, 0xe0982c, 0x8c2844],
    canopies: ['striped', 'striped', 'plain', 'none'],
    interiors: WARM_INTERIORS,
    pickInk: () => GILT,
    addProjections: addOldTownProjections,
  },
  towers: {
    trades: [clothes, clothes, cafe, books],
    paints: [0x2c3440, 0x485460, 0x1c2028],
    clothColors: [0xd83030, 0x2068c8, 0xf0a818],
    canopies: ['slab', 'slab', 'none'],
    interiors: [0xf4f0e4, 0xdcecf4],
    pickInk: () => BACKLIT_WHITE,
    addProjections: addTowerProjections,
  },
  waterfront: {
    trades: [fish, fish, cafe, bakery],
    paints: [0xf8f4e8, 0xf8f4e8, 0xa8d8e4],
    clothColors: [0x1c5cac, 0x1c5cac, 0x2c9cc4],
    canopies: ['striped'],
    interiors: WARM_INTERIORS,
    pickInk: () => NAVY,
    addProjections: addWaterfrontProjections,
  },
  leafy: {
    trades: [florist, florist, cafe, bakery, books],
    paints: [0x5c8868, 0x3c6c54, 0x7c9470],
    clothColors: [0x3c8058, 0xf0e4c4, 0x88ac74],
    canopies: ['plain', 'plain', 'none'],
    interiors: WARM_INTERIORS,
    pickInk: () => WHITE_PAINT,
    addProjections: addLeafyProjections,
  },
  nightlife: {
    trades: [bar, bar, club, club],
    paints: [0x201c30, 0x381c48, 0x501428],
    clothColors: [0xd82880, 0x6c30b8],
    canopies: ['marquee', 'marquee', 'plain', 'none'],
    interiors: [0xf068a8, 0x9c70f0, 0xf09050, 0x50b8e8],
    pickInk: pickNeon,
    addProjections: addNightlifeProjections,
  },
};

/** A town without neighborhoods has the shops of an old town. */
export function getFrontStyle({environment}: Builder): FrontStyle {
  return FRONT_STYLES[environment.character ?? 'oldTown'];
}

export function pickShop(builder: Builder, width: number): Shop {
  const {random} = builder;
  const {trades, paints, clothColors} = getFrontStyle(builder);
  const trade = random.pickItem(trades);
  return {width, trade, name: random.pickItem(trade.names), paint: {color: random.pickItem(paints), material: 'plaster'}, color: random.pickItem(clothColors)};
}
