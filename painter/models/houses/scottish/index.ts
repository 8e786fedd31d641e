import {british} from '@veduta/painter/models/houses/british';
import {georgianHouse} from '@veduta/painter/models/houses/british/georgianHouse';
import {terracedHouse} from '@veduta/painter/models/houses/british/terracedHouse';
import type {HouseKit} from '@veduta/painter/models/houses/houseKit';
import {LIMEWASHES, listSurfaces, recolorHouseType} from '@veduta/painter/models/houses/parts';

const SANDSTONES = listSurfaces('stone', 0xd8c4a0, 0xc4b49c, 0xb0a698, 0xe0d0b0);

const tenement = recolorHouseType(terracedHouse, {wall: SANDSTONES});
const ashlarHouse = recolorHouseType(georgianHouse, {wall: SANDSTONES});
const harledHouse = recolorHouseType(georgianHouse, {wall: LIMEWASHES});

/** Scotland: the British house types in sandstone and white harling, with no brick or thatch. */
export const scottish: HouseKit = {
  ...british,
  listHouseTypes: ({townSize}) => (townSize === 'city' ? [tenement, ashlarHouse] : [tenement, ashlarHouse, harledHouse]),
  palette: {...british.palette, plinth: 0x243c6c},
};
