import type {Centrepiece} from '@veduta/painter/models/houses/houseKit';
import {
  addFlatRoof,
  addStarSign,
  CIVIC_STOREY_HEIGHT,
  COPPER_ROOFS,
  createMass,
  LIMEWASHES,
  listSurfaces,
  type Mass,
  type Palette,
  pickFinishes,
} from '@veduta/painter/models/houses/parts';
import {type Builder, createRectangle, insetPolygon, listPoints, mirrorPolygon, sampleRange, shadeSurface, type Surface} from '@veduta/painter/models/kit';
import {addBarrelRoof, addBlock, addFinial, addLettering, addSetbacks, addShopfront, addUplights, DARK_IRON, GOLD} from '@veduta/painter/models/parts';

const CINEMA_PALETTE: Palette = {
  wall: listSurfaces('plaster', 0xf8e8c4, 0xf4c0a8, 0xb0dcd0, 0xf6d488),
  roof: COPPER_ROOFS,
  trim: LIMEWASHES,
  accent: listSurfaces('gloss', 0xe04040, 0x28a0a8, 0x3878c8),
};
const LETTER_BOARD: Surface = {color: 0xfff4d8, material: 'neon', emission: 0.8};
const FOYER_DEPTH = 5;
const AUDITORIUM_DEPTH = 10;

function addMarquee(builder: Builder, {accent, width}: Mass): void {
  const plan = mirrorPolygon(listPoints([width * 0.24, 2.8], [width * 0.38, 0]));
  addShopfront(builder, {width: width * 0.5, color: accent.color, hasAwning: false, scale: 1.4, z: 0.5});
  builder.addPrism(LETTER_BOARD, {plan, height: 1.3, y: 3.7});
  builder.addTrim(() => addLettering(builder, DARK_IRON, {text: 'CINEMA', height: 0.7, maxWidth: width * 0.4, y: 4, z: 2.8}));
  for (const y of [3.4, 5]) builder.addPrism(accent, {plan: insetPolygon(plan, -0.2), height: 0.3, y});
  builder.addLight({radius: 12, intensity: 3, y: 2.6, z: 3.4});
}

/** An Art Deco picture house: a stepped pylon with an upright neon sign, over a lit marquee. */
export const cinema: Centrepiece = {
  site: 'ground',
  apron: 'plaza',
  build(builder) {
    const {random} = builder;
    const foyer = createMass(pickFinishes(random, CINEMA_PALETTE), {width: random.nextBetween(15, 20), depth: FOYER_DEPTH, height: random.nextBetween(9.5, 12)});
    const {wall, roof, trim, accent, plan, width, height} = foyer;
    const pylonHeight = height + random.nextBetween(6, 11);
    const tiers = sampleRange(3, (_fraction, tier) => ({width: 5 - tier * 1.4, height: tier === 0 ? pylonHeight : 1.8}));

    builder.addAtPose({z: -FOYER_DEPTH / 2 - 1}, () => {
      addBlock(builder, wall, {plan: createRectangle(width - 1, AUDITORIUM_DEPTH), height: height - 2.6, cornice: accent, piers: trim});
      addBarrelRoof(builder, roof, {width: width - 1, depth: AUDITORIUM_DEPTH, height: 2.6, ribs: shadeSurface(roof, 1.2), y: height - 2.6});
    });
    builder.addAtPose({z: AUDITORIUM_DEPTH / 2 - 1}, () => {
      addBlock(builder, wall, {plan, height, piers: trim, windows: {spacing: 2.2, storeyHeight: CIVIC_STOREY_HEIGHT}});
      addFlatRoof(builder, foyer, {coping: accent});
      builder.addAtPose({z: FOYER_DEPTH / 2}, () => addMarquee(builder, foyer));
      builder.addAtPose({x: random.pickItem([0, 0, -width * 0.3]), z: 0.4}, () => {
        const top = addSetbacks(builder, trim, {tiers, piers: wall});
        addFinial(builder, GOLD, {height: 3, y: top});
        addStarSign(builder, {length: pylonHeight - 7, height: 2.2, color: accent.color, roll: 90, y: pylonHeight / 2 + 2.6, z: 2.8});
      });
      addUplights(builder, {plan});
    });
  },
};
