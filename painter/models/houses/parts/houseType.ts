import type {HouseKit, HousePlot} from '@veduta/painter/models/houses/houseKit';
import {type Palette, pickFinishes, weightPalette} from '@veduta/painter/models/houses/parts/finishes';
import {createHouse, type House} from '@veduta/painter/models/houses/parts/mass';
import type {Builder, Environment} from '@veduta/painter/models/kit';

/** Each house is stretched upwards at random, so that the eaves of a row do not line up. */
const MAX_STRETCH_FRACTION = 0.18;
const MAX_STRETCH_HEIGHT = 0.9;

/** One kind of house. Kits share a type by replacing its palette. */
export interface HouseType {
  palette: Palette;
  /** On a plot that allows more storeys, it stops at this many. */
  maxStoreys?: number;
  build: (builder: Builder, house: House) => void;
}

/** Returns `type` with some of its palette replaced. */
export function recolorHouseType(type: HouseType, changes: Partial<Palette>): HouseType {
  return {...type, palette: {...type.palette, ...changes}};
}

/** Returns a kit's `buildHouse`, which picks among the types that `listHouseTypes` gives for the plot. A repeated type is picked more often. */
export function createHouseBuilder(listHouseTypes: (plot: HousePlot, environment: Environment) => readonly HouseType[]): HouseKit['buildHouse'] {
  return (builder, {width, depth, storeys, isCorner, hasShop, townSize}) => {
    const plot = {width, depth, storeys, isCorner, hasShop, townSize};
    const {palette, maxStoreys = storeys, build} = builder.random.pickItem(listHouseTypes(plot, builder.environment));
    const house = createHouse({...plot, ...pickFinishes(builder.random, weightPalette(palette, builder.environment.paletteSeed)), storeys: Math.min(storeys, maxStoreys)});
    const stretch = builder.random.nextFloat() * Math.min(MAX_STRETCH_FRACTION, MAX_STRETCH_HEIGHT / house.height);
    builder.addAtPose({scale: [1, 1 + stretch, 1]}, () => build(builder, house));
  };
}
