import {createBazaar} from '@veduta/painter/models/houses/centrepieces/bazaar';
import {createCastle} from '@veduta/painter/models/houses/centrepieces/castle';
import {createCityBuildings} from '@veduta/painter/models/houses/centrepieces/cityBuildings';
import {createCourtyardMosque} from '@veduta/painter/models/houses/centrepieces/courtyardMosque';
import type {HouseKit, HousePlot} from '@veduta/painter/models/houses/houseKit';
import {riad} from '@veduta/painter/models/houses/medina/riad';
import {towerHouse} from '@veduta/painter/models/houses/medina/towerHouse';
import {type CivicStyle, type HouseType, listSurfaces, STOREY_HEIGHT} from '@veduta/painter/models/houses/parts';

const RAMMED_EARTH: CivicStyle = {
  palette: {
    wall: listSurfaces('plaster', 0xd88858, 0xe0a070, 0xecc898, 0xd8846c),
    roof: riad.palette.roof,
    trim: listSurfaces('plaster', 0xf6e4c4),
    accent: listSurfaces('gloss', 0x209880, 0x2470b8),
  },
  arch: 'ogee',
  roofPitch: 0,
  crowns: ['lantern'],
  porches: ['iwan'],
};

function listHouseTypes({townSize}: HousePlot): HouseType[] {
  return townSize === 'city' ? [riad, riad, riad, towerHouse] : [riad, towerHouse];
}

/** North Africa: close-packed earth and white houses with roof terraces. */
export const medina: HouseKit = {
  listHouseTypes,
  width: [5.2, 6.4],
  depth: [5.2, 6.2],
  storeys: [2, 3],
  storeyHeight: STOREY_HEIGHT,
  roofHeight: 2,
  gap: 0,
  scale: 1.4,
  maxHouseCount: 25,
  palette: {paving: 0xe6c898, wall: 0xc07c50, plinth: 0x1c4c8c},
  centrepieces: {
    ...createCityBuildings(RAMMED_EARTH),
    mosque: createCourtyardMosque(RAMMED_EARTH),
    kasbah: createCastle(RAMMED_EARTH),
    souk: createBazaar(RAMMED_EARTH),
  },
};
