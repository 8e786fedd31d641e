import type {Town} from '@veduta/painter/compose/town/town';
import {type Color, mixColors, type Random, scaleColor} from '@veduta/painter/models/kit';
import type {Crop} from '@veduta/painter/models/nature/planting';
import type {Sheet} from '@veduta/painter/models/paper/sheets';
import type {Strip} from '@veduta/painter/models/paper/strips';

/** The sheets of one picture take their colours in turn from one of these sets, mixed with the town's own meadow. */
const GREEN_SETS = [
  [0x8cd080, 0x3c9c80, 0x70c088, 0x2c8470],
  [0xb8d868, 0x60ac58, 0x9ccc60, 0x3c8c58],
  [0x88d4a8, 0x38988c, 0x60bc98, 0x247878],
];
const AUTUMN_SETS = [
  [0xfcd060, 0xf09838, 0xc0c850, 0xe07840],
  [0xf0d868, 0x88b850, 0xf8b040, 0x489860],
];
const WINTER_SETS = [
  [0xb8e0c0, 0x60b0a8, 0xe0dca0, 0x409094],
  [0xf0dca0, 0x88bc90, 0xb8d8a8, 0x509888],
];
const DRY_SETS = [[0xe0cc70, 0x90ac58, 0xc8bc60, 0x609060], ...GREEN_SETS.slice(0, 2)];
const SAND_SETS = [
  [0xf8d08c, 0xe09c58, 0xf0b870, 0xc87c48],
  [0xf8c8a0, 0xd88860, 0xf0ac78, 0xb86850],
];

const CROP_COLORS: Record<Crop, readonly [ground: Color, rows: Color]> = {
  wheat: [0xdca840, 0xf6d470],
  maize: [0x589848, 0x9cc858],
  vines: [0xc8a068, 0x5c9850],
  lavender: [0x78a068, 0x9878d0],
  rice: [0x78c0a8, 0x94cc58],
  tulips: [0xf8c8d0, 0xec5060],
  sunflowers: [0x689c44, 0xf8c830],
  rapeseed: [0xc8c040, 0xf8e448],
  pumpkins: [0x789048, 0xf08c30],
  cabbages: [0x588870, 0x98d0a8],
  winterWheat: [0xa08c60, 0x94b870],
  fallow: [0x987050, 0xb89068],
};

export type SheetPaper = Pick<Sheet, 'color' | 'material' | 'pattern' | 'accent'>;

export type StripPaper = Pick<Strip, 'color' | 'material' | 'pattern' | 'accent'>;

/** Returns the paper of the sheet of land with an index, counted from the back. */
export type LandPapers = (index: number) => SheetPaper;

function listColorSets({biome, vegetation: {foliage}}: Town): Color[][] {
  if (biome === 'desert') return SAND_SETS;
  if (foliage === 'bare' || biome === 'tundra') return WINTER_SETS;
  if (foliage === 'autumn') return AUTUMN_SETS;
  return ['savanna', 'steppe', 'mediterranean'].includes(biome) ? DRY_SETS : GREEN_SETS;
}

export function chooseLandPapers(town: Town, random: Random): LandPapers {
  const colors = random.pickItem(listColorSets(town));
  const flowerColor = random.pickItem([0xfff6e4, 0xffe080, 0xffd0dc]);
  return index => {
    const color = mixColors(colors[index % colors.length], town.palette.meadow, 0.1);
    if (town.biome === 'desert') return {color, material: 'sand', pattern: 'ripples', accent: scaleColor(color, 1.1)};
    return {color, material: 'grass', pattern: 'meadow', accent: town.vegetation.foliage === 'bare' ? scaleColor(color, 1.12) : flowerColor};
  };
}

export function getCropPaper(crop: Crop): SheetPaper {
  const [color, accent] = CROP_COLORS[crop];
  return {color, material: 'grass', pattern: 'furrows', accent};
}

export function getWallPaper({palette}: Town): SheetPaper {
  return {color: mixColors(palette.wall, 0xf8e4c0, 0.68), material: 'masonry', pattern: 'masonry', accent: 0xfff6e4};
}
