import type {Builder, Color, FoliageState, Point2, Surface} from '@veduta/painter/models/kit';
import {addBareTree, addBoughs, addCrown, addTrunk, BARK, createFoliage, createLobes, LEAF_GREENS} from '@veduta/painter/models/nature/foliage';

interface DeciduousSpecies {
  bark: Surface;
  /** The crown's horizontal and vertical radii. */
  crown: Point2;
  crownHeight: number;
  colors: Record<Exclude<FoliageState, 'bare'>, readonly Color[]>;
  hasBlossom?: boolean;
}

const BLOSSOM_WHITE: Color = 0xfff2f4;
const AUTUMN_GOLD: Color = 0xffd860;

export const DECIDUOUS_SPECIES = {
  broadleaf: {
    bark: BARK,
    crown: [1, 1],
    crownHeight: 1.65,
    colors: {spring: [0x88b454, 0x70a454, 0x9cb858], summer: LEAF_GREENS, autumn: [0xe08a30, 0xd0582c, 0xe8b040, 0xb8482c, 0xb0a444]},
  },
  cherry: {
    bark: {color: 0x5e4038, material: 'wood'},
    crown: [1.05, 0.85],
    crownHeight: 1.55,
    colors: {spring: [0xf9b4c6, 0xf7a0ba, 0xfcc9d4], summer: LEAF_GREENS, autumn: [0xd8482c, 0xe87038]},
    hasBlossom: true,
  },
  birch: {
    bark: {color: 0xeee8dc, material: 'wood'},
    crown: [0.68, 1.15],
    crownHeight: 2,
    colors: {spring: [0x9cc060, 0xacc468], summer: [0x94b858, 0xa8c060], autumn: [0xf0c038, 0xe8a830]},
  },
  jacaranda: {
    bark: BARK,
    crown: [1.1, 0.78],
    crownHeight: 1.7,
    colors: {spring: [0xa488e0, 0x9478d8, 0xb498e8], summer: [0x78a858, 0x88b060], autumn: [0x90a850, 0xb0b050]},
    hasBlossom: true,
  },
} satisfies Record<string, DeciduousSpecies>;

function addFallenLeaves(builder: Builder, color: Color): void {
  const {random} = builder;
  builder.repeatAround({count: 12}, () => builder.addPanel(createFoliage(color), {width: 0.13, height: 0.1, y: 0.02, z: random.nextBetween(0.3, 0.95), pitch: -90}));
}

export function addDeciduousTree(builder: Builder, {bark, crown, crownHeight, colors, hasBlossom = false}: DeciduousSpecies, foliage: FoliageState): void {
  if (foliage === 'bare') {
    addBareTree(builder, bark, {height: crownHeight + crown[1] * 0.85, reach: crown[0] * 0.9});
    return;
  }
  const color = builder.random.pickItem(colors[foliage]);
  const highlight = {spring: hasBlossom ? BLOSSOM_WHITE : undefined, summer: undefined, autumn: AUTUMN_GOLD}[foliage];
  addTrunk(builder, bark, crownHeight);
  addCrown(builder, {lobes: createLobes(builder.random, 4), color, highlight, y: crownHeight, scale: [crown[0], crown[1], crown[0]]});
  builder.addFeature(() => addBoughs(builder, bark, {count: 3, forkHeight: crownHeight * 0.38, tipHeight: crownHeight * 0.85, reach: crown[0] * 0.5}));
  if (highlight !== undefined) builder.addTrim(() => addFallenLeaves(builder, color));
  if (highlight === BLOSSOM_WHITE) builder.addLight({radius: 3, color: 0xffc0d0, intensity: 1.4, y: crownHeight + 1.5});
}
