import {z} from 'zod';

import {surfaceSchema} from '@veduta/painter/models/ground/groundSchema';
import type {HouseKit, HousePlot} from '@veduta/painter/models/houses/houseKit';
import * as houseTypes from '@veduta/painter/models/houses/houseTypes';
import {pickFinishes, weightPalette} from '@veduta/painter/models/houses/parts/finishes';
import {createHouse} from '@veduta/painter/models/houses/parts/mass';
import type {Builder, Environment, Random} from '@veduta/painter/models/kit';

/** Each house is stretched upwards at random, so that the eaves of a row do not line up. */
const MAX_STRETCH_FRACTION = 0.18;
const MAX_STRETCH_HEIGHT = 0.9;

const HOUSE_TYPE_IDS = Object.keys(houseTypes) as (keyof typeof houseTypes)[];

/** A recolored type keeps the `build` function of its original. */
const TYPE_IDS_BY_BUILD = new Map(HOUSE_TYPE_IDS.map(id => [houseTypes[id].build, id]));

/** One house's type and colors. A layout stores them, so that a kit can gain types and colors without changing old pictures. */
export const houseDesignSchema = z.object({
  typeId: z.enum(HOUSE_TYPE_IDS),
  storeys: z.int().positive(),
  wall: surfaceSchema,
  roof: surfaceSchema,
  trim: surfaceSchema,
  accent: surfaceSchema,
});
export type HouseDesign = z.infer<typeof houseDesignSchema>;

export function pickHouseDesign(kit: HouseKit, plot: HousePlot, environment: Environment, random: Random): HouseDesign {
  const {palette, maxStoreys = plot.storeys, build} = random.pickItem(kit.listHouseTypes(plot, environment));
  const typeId = TYPE_IDS_BY_BUILD.get(build);
  if (!typeId) throw new Error(`houseTypes.ts does not export a type that a kit lists for the plot ${JSON.stringify(plot)}.`);
  return {typeId, storeys: Math.min(plot.storeys, maxStoreys), ...pickFinishes(random, weightPalette(palette, environment.paletteSeed))};
}

/** Builds the plot's stored design, or else one that `builder.random` picks. */
export function buildHouse(builder: Builder, kit: HouseKit, plot: HousePlot & {design?: HouseDesign}): void {
  // The pick is made either way, so that the details below get the same random numbers.
  const pickedDesign = pickHouseDesign(kit, plot, builder.environment, builder.random);
  const {typeId, ...design} = plot.design ?? pickedDesign;
  const {width, depth, isCorner, hasShop, townSize} = plot;
  const house = createHouse({width, depth, isCorner, hasShop, townSize, ...design});
  const stretch = builder.random.nextFloat() * Math.min(MAX_STRETCH_FRACTION, MAX_STRETCH_HEIGHT / house.height);
  builder.addAtPose({scale: [1, 1 + stretch, 1]}, () => houseTypes[typeId].build(builder, house));
}
