import type {Palette} from '@veduta/painter/models/houses/parts/finishes';
import type {House} from '@veduta/painter/models/houses/parts/mass';
import type {Builder} from '@veduta/painter/models/kit';

/** One kind of house. Kits share a type by replacing its palette. Export a new one from houseTypes.ts. */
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
