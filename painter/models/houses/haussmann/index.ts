import {chateau} from '@veduta/painter/models/houses/haussmann/chateau';
import {gothicChurch} from '@veduta/painter/models/houses/haussmann/gothicChurch';
import {buildHouse, STOREY_HEIGHT} from '@veduta/painter/models/houses/haussmann/house';
import {townHall} from '@veduta/painter/models/houses/haussmann/townHall';
import type {HouseKit} from '@veduta/painter/models/houses/houseKit';

/** France: cream stone terraces under blue zinc roofs. */
export const haussmann: HouseKit = {
  buildHouse,
  width: [7, 8.5],
  depth: [7, 8],
  storeys: [3, 5],
  storeyHeight: STOREY_HEIGHT,
  roofHeight: 3.6,
  gap: 0,
  scale: 1,
  maxHouseCount: 16,
  palette: {paving: 0xcfbfae, wall: 0xc8b08c, plinth: 0x27405f},
  centrepieces: {townHall, gothicChurch, chateau},
};
