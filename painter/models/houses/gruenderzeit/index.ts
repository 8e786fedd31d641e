import {centralEuropean} from '@veduta/painter/models/houses/centralEuropean';
import {stuccoBlock} from '@veduta/painter/models/houses/common/stuccoBlock';
import type {HouseKit} from '@veduta/painter/models/houses/houseKit';

/** The capitals of Central Europe: continuous streets of tall stucco blocks. */
export const gruenderzeit: HouseKit = {
  ...centralEuropean,
  listHouseTypes: () => [stuccoBlock],
  width: [7, 8.6],
  depth: [6.6, 7.4],
  storeys: [4, 5],
  roofHeight: 3.5,
  scale: 1.1,
  maxHouseCount: 18,
};
