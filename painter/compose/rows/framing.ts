import type {Crest, RowsBuilder} from '@veduta/painter/compose/rows/rowsBuilder';
import type {Skyline} from '@veduta/painter/compose/sky/skyline';
import type {Town} from '@veduta/painter/compose/town/town';
import {type Color, type FoliageState, interpolate, sampleRange, smoothStep} from '@veduta/painter/models/kit';
import {SHEET_HALF_WIDTH} from '@veduta/painter/models/paper/dimensions';
import type {CutoutId} from '@veduta/painter/models/paper/registry';
import {VIEW} from '@veduta/painter/models/scene/camera';
import type {Cloud} from '@veduta/painter/models/scene/layout';
import type {ModelReference} from '@veduta/painter/models/scene/modelReference';

export const FRAMINGS = ['open', 'bough', 'grove', 'garland'] as const;

export type Framing = (typeof FRAMINGS)[number];

const FLOWER_COLORS = [0xf05868, 0xfff4e0, 0xf8a8c0, 0xb890e8, 0xffd048];
const BERRY_COLOR: Color = 0xd83838;
/** A grove's crowns stay outside the safe region. */
const GROVE = {x: 69, radius: 13.5};
const BOUGH = {x: 72, y: 77, width: 44, height: 22};
const GARLAND = {top: 94, sag: 9, bottom: 79};

function isTropical({vegetation}: Town): boolean {
  return vegetation.streetTree === 'coconutPalm' || vegetation.streetTree === 'datePalm';
}

/** Returns the colour of a hedge's flowers, or in winter of its berries. */
export function chooseHedgeColor({town, random}: RowsBuilder): Color {
  return town.vegetation.foliage === 'bare' ? BERRY_COLOR : random.pickItem(FLOWER_COLORS);
}

function chooseBough({town, random}: RowsBuilder): {id: CutoutId; color: Color} {
  if (isTropical(town)) return {id: 'palmBough', color: 0x38985c};
  const boughs: Record<FoliageState, {id: CutoutId; color: Color}> = {
    spring: {id: 'blossomBough', color: 0xf7a0ba},
    summer: {id: 'leafyBough', color: 0x58a458},
    autumn: {id: 'leafyBough', color: random.pickItem([0xe08030, 0xd0502c])},
    bare: {id: 'berryBough', color: BERRY_COLOR},
  };
  return boughs[town.vegetation.foliage];
}

export function getBoughCenter(side: number): {x: number; y: number} {
  return {x: side * (BOUGH.x - BOUGH.width / 2), y: BOUGH.y};
}

/** Adds a branch of the season that reaches into the sky from the left (`side` -1) or the right (1), unless a tower or a cloud is there. */
export function addSeasonalBough(builder: RowsBuilder, side: number, getSkyline: Skyline, clouds: readonly Cloud[]): void {
  const {x, y, width, height} = BOUGH;
  if (clouds.some(cloud => side * cloud.x + cloud.width / 2 > x - width && Math.abs(cloud.y - y) < height)) return;
  if (builder.town.biome === 'tundra' || getSkyline(getBoughCenter(side).x, width / 2 + 2) > y - height) return;
  builder.addRockingMover(
    {type: 'cutout', ...chooseBough(builder), width, height, isMirrored: side > 0},
    {x: side * x, y, z: builder.claimDepth(6)},
    {swing: 1.2 + 2 * builder.wind.strength},
  );
}

/** Adds pennants across the top, unless a tower reaches them. */
export function addGarland(builder: RowsBuilder, getSkyline: Skyline): void {
  if (getSkyline(0, SHEET_HALF_WIDTH) > GARLAND.bottom) return;
  builder.addObject({type: 'cutout', id: 'garland', width: SHEET_HALF_WIDTH * 2, height: GARLAND.sag, color: 0xfff6e4}, {x: 0, y: GARLAND.top, z: builder.claimDepth()});
}

/** Adds large trees at both sides, like the wings of a stage. */
export function addGrove(builder: RowsBuilder): void {
  const {trees, streetTree} = builder.town.vegetation;
  const getHeight: Crest = x => VIEW.bottom - 2 + 30 * smoothStep(30, 76, Math.abs(x));
  for (const side of [-1, 1]) {
    const species = side < 0 ? streetTree : builder.random.pickItem(trees);
    builder.addTree(species, GROVE.radius, {x: side * GROVE.x, y: getHeight(GROVE.x) - 1, z: builder.claimDepth(12)});
  }
  builder.addSheet({...builder.getLandPaper(3), getHeight, bottom: VIEW.bottom - 4});
}

function chooseBorderPlant({town, random, objects, movers}: RowsBuilder): {id: CutoutId; color: Color} {
  const endsInWater = [...objects, ...movers].some(({model}) => (model.type === 'cutout' && model.id === 'waves') || (model.type === 'sheet' && model.material === 'water'));
  if (isTropical(town)) return {id: 'leafFan', color: random.pickItem([0x2c9068, 0x48a860])};
  if (town.vegetation.foliage === 'bare' || town.activity.isSnowing) return {id: 'bulrushes', color: 0xb8a070};
  if (endsInWater) return {id: 'bulrushes', color: 0x3c8860};
  return town.vegetation.foliage === 'autumn' ? {id: 'grain', color: 0xf4cc68} : {id: 'flowers', color: random.pickItem(FLOWER_COLORS)};
}

/** Adds plants that rise from the bottom corners on `sides`. */
export function addBorderPlants(builder: RowsBuilder, sides: readonly number[] = [-1, 1]): void {
  const {town, random} = builder;
  const z = builder.claimDepth(8);
  const positions = sampleRange(Math.round(3 * town.propDensity), fraction => ({distance: interpolate(64, 38, fraction), height: interpolate(23, 12, fraction)}));
  positions.forEach(({distance, height}, index) => {
    for (const side of sides) {
      const size = height * random.nextBetween(0.85, 1.1);
      const plant: ModelReference = {type: 'cutout', ...chooseBorderPlant(builder), width: size * 0.55, height: size};
      builder.addSwayingPlant(plant, {x: side * distance + random.nextBetween(-2, 2), y: VIEW.bottom - 1, z: z + (index % 2) * 5});
    }
  });
}
