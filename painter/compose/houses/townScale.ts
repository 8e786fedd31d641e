import type {Town} from '@veduta/painter/compose/town/town';
import type {TownSize} from '@veduta/painter/models/houses/houseKit';

/** Fewer houses are drawn larger, so that a village fills the picture as a city does. */
const SCALES_BY_SIZE: Record<TownSize, number> = {village: 1.02, town: 0.88, city: 0.75};
const OLD_TOWN_SCALE = 0.92;
/** A denser picture has smaller houses, by this power of its density. */
const DENSITY_EXPONENT = -0.62;
/** People and trees shrink less than houses, so that they still read on a phone. */
const PROP_SCALE_EXPONENT = 0.5;

/** Returns the factor on each kit's own scale. */
export function getHouseScale({size, character, propDensity}: Town): number {
  return SCALES_BY_SIZE[size] * (character === 'oldTown' ? OLD_TOWN_SCALE : 1) * propDensity ** DENSITY_EXPONENT;
}

/** Returns the scale of people, trees and street furniture. */
export function getPropScale(town: Town): number {
  return getHouseScale(town) ** PROP_SCALE_EXPONENT;
}
