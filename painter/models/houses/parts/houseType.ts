import type {HouseKit, HousePlot} from '@veduta/painter/models/houses/houseKit';
import {type Palette, pickFinishes} from '@veduta/painter/models/houses/parts/finishes';
import {createHouse, type House} from '@veduta/painter/models/houses/parts/mass';
import type {Builder} from '@veduta/painter/models/kit';

/** One kind of house. Kits share a type by replacing its palette. */
export interface HouseType {
  palette: Palette;
  build: (builder: Builder, house: House) => void;
}

/** Returns `type` with some of its palette replaced. */
export function recolorHouseType(type: HouseType, changes: Partial<Palette>): HouseType {
  return {...type, palette: {...type.palette, ...changes}};
}

/** Returns a kit's `buildHouse`, which picks among the types that `listHouseTypes` gives for the plot. A repeated type is picked more often. */
export function createHouseBuilder(listHouseTypes: (plot: HousePlot) => readonly HouseType[]): HouseKit['buildHouse'] {
  return (builder, {width, depth, storeys, isCorner, hasShop, townSize}) => {
    const plot = {width, depth, storeys, isCorner, hasShop, townSize};
    const {palette, build} = builder.random.pickItem(listHouseTypes(plot));
    build(builder, createHouse({...plot, ...pickFinishes(builder.random, palette)}));
  };
}
