import type {Builder, Color, Outfit, Surface} from '@veduta/painter/models/kit';
import {CREAM, createFabric, TOY_COLORS} from '@veduta/painter/models/life/palette';

export const SKIN_COLORS: readonly Color[] = [0xf3c9a5, 0xe0ac80, 0xc98d62, 0x7a5038];
export const HAIR_COLORS: readonly Color[] = [0x30262a, 0x30262a, 0x6a4630, 0xd8b060];
export const TROUSER_COLORS: readonly Color[] = [0x343c4c, 0x3c5880, 0x8a7860];
export const COAT_COLORS: readonly Color[] = [0xc0392f, 0x2f5c94, 0xc89850, 0x2c7060, 0xe8b030];
const SHIRT_COLORS: readonly Color[] = [...TOY_COLORS, CREAM, CREAM, 0xf2a8b4, 0xa8cce8];
const JACKET_COLORS: readonly Color[] = [...COAT_COLORS, 0x5c80ac, 0x38405c, 0x9c5438, 0xe4d4b4];
const SHOE_COLORS: readonly Color[] = [0x2c282c, 0x5c3c28, CREAM];

export type Garment = 'shirt' | 'jacket' | 'dress' | 'coat' | 'robe';
export type Hat = 'none' | 'beanie' | 'sunHat' | 'cap' | 'headscarf';
export type HairStyle = 'short' | 'long' | 'bun';
export type Bag = 'none' | 'backpack' | 'shoulderBag';

export interface Wardrobe {
  skin: Surface;
  hair: Surface;
  top: Surface;
  trousers: Surface;
  shoes: Surface;
  /** Hats, scarves and bags. */
  accessory: Surface;
  garment: Garment;
  hat: Hat;
  hairStyle: HairStyle;
  bag: Bag;
  hasBareArms: boolean;
  hasBareLegs: boolean;
  hasScarf: boolean;
}

/** A repeated entry is picked more often. */
const CLOTHES_BY_OUTFIT: Record<Outfit, {garments: readonly Garment[]; hats: readonly Hat[]}> = {
  summer: {garments: ['shirt', 'shirt', 'dress'], hats: ['none', 'none', 'none', 'sunHat', 'cap']},
  mild: {garments: ['shirt', 'jacket', 'jacket', 'dress', 'coat'], hats: ['none', 'none', 'none', 'none', 'cap']},
  robes: {garments: ['robe', 'robe', 'shirt'], hats: ['none', 'headscarf']},
  rain: {garments: ['coat', 'coat', 'jacket'], hats: ['none']},
  winter: {garments: ['coat', 'coat', 'jacket'], hats: ['beanie', 'beanie', 'none']},
};

export function pickWardrobe({random, environment: {outfit}}: Builder): Wardrobe {
  const {garments, hats} = CLOTHES_BY_OUTFIT[outfit];
  const garment = random.pickItem(garments);
  const isOuterwear = garment === 'jacket' || garment === 'coat';
  return {
    skin: {color: random.pickItem(SKIN_COLORS), material: 'plaster'},
    hair: createFabric(random.pickItem(HAIR_COLORS)),
    top: createFabric(random.pickItem(isOuterwear ? JACKET_COLORS : SHIRT_COLORS)),
    trousers: createFabric(random.pickItem(TROUSER_COLORS)),
    shoes: createFabric(random.pickItem(SHOE_COLORS)),
    accessory: createFabric(random.pickItem(SHIRT_COLORS)),
    garment,
    hat: random.pickItem(hats),
    hairStyle: random.pickItem<HairStyle>(garment === 'dress' ? ['long', 'bun'] : ['short', 'short', 'short', 'long', 'bun']),
    bag: random.pickItem<Bag>(['none', 'none', 'backpack', 'shoulderBag']),
    hasBareArms: outfit === 'summer',
    hasBareLegs: garment === 'dress' || (outfit === 'summer' && random.nextBoolean()),
    hasScarf: outfit === 'winter',
  };
}
