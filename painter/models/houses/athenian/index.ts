import {polykatoikia} from '@veduta/painter/models/houses/athenian/polykatoikia';
import type {HouseKit} from '@veduta/painter/models/houses/houseKit';
import {ochreHouse} from '@veduta/painter/models/houses/mediterranean/ochreHouse';
import {whitewashed} from '@veduta/painter/models/houses/whitewashed';

/** Greek cities: balconied blocks of flats, and tiled neoclassical houses on the low plots. */
export const athenian: HouseKit = {
  ...whitewashed,
  listHouseTypes: ({storeys}) => (storeys > 2 ? [polykatoikia] : [ochreHouse]),
  width: [7, 8.6],
  depth: [6.6, 7.6],
  storeys: [3, 6],
  roofHeight: 2.2,
  scale: 1,
  maxHouseCount: 22,
};
