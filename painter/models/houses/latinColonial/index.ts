import {createBaroqueChurch} from '@veduta/painter/models/houses/centrepieces/baroqueChurch';
import {createCityBuildings} from '@veduta/painter/models/houses/centrepieces/cityBuildings';
import {createMarketHall} from '@veduta/painter/models/houses/centrepieces/marketHall';
import {createParishChurch} from '@veduta/painter/models/houses/centrepieces/parishChurch';
import {createTownHall} from '@veduta/painter/models/houses/centrepieces/townHall';
import {apartmentBlock} from '@veduta/painter/models/houses/common/apartmentBlock';
import {colonialHouse} from '@veduta/painter/models/houses/common/colonialHouse';
import {concreteHouse} from '@veduta/painter/models/houses/common/concreteHouse';
import type {HouseKit, HousePlot} from '@veduta/painter/models/houses/houseKit';
import {parapetHouse} from '@veduta/painter/models/houses/latinColonial/parapetHouse';
import {type CivicStyle, CLAY_TILES, type HouseType, LIMEWASHES, listSurfaces, STOREY_HEIGHT} from '@veduta/painter/models/houses/parts';
import {TERRACOTTA} from '@veduta/painter/models/parts';

const COLONIAL_BAROQUE: CivicStyle = {
  palette: {
    wall: listSurfaces('plaster', 0xf6c048, 0xfaf3e2, 0xec9878, 0xf8dc90, 0x98c8e0),
    roof: CLAY_TILES,
    trim: LIMEWASHES,
    accent: [TERRACOTTA, ...listSurfaces('gloss', 0xf0b030, 0x3078c0, 0xc84838)],
  },
  arch: 'round',
  roofPitch: 0.45,
  crowns: ['domed', 'domed', 'pyramid'],
  porches: ['arcade'],
  gables: ['scroll', 'bell'],
  dome: 'round',
};

function listHouseTypes({storeys, townSize}: HousePlot): HouseType[] {
  if (storeys > 3) return [apartmentBlock, parapetHouse];
  return townSize === 'village' ? [colonialHouse, colonialHouse, parapetHouse] : [colonialHouse, colonialHouse, colonialHouse, parapetHouse, parapetHouse, concreteHouse];
}

/** Latin America: rows of strong colour under red tiles, around a plaza. */
export const latinColonial: HouseKit = {
  listHouseTypes,
  width: [5.6, 6.8],
  depth: [5.2, 6.2],
  storeys: [1, 4],
  storeyHeight: STOREY_HEIGHT,
  roofHeight: 2.2,
  gap: 0,
  scale: 1.4,
  maxHouseCount: 21,
  palette: {paving: 0xd8c4a4, wall: 0xb89470, plinth: 0x8c3424},
  centrepieces: {
    ...createCityBuildings(COLONIAL_BAROQUE),
    baroqueChurch: createBaroqueChurch(COLONIAL_BAROQUE),
    parishChurch: createParishChurch({...COLONIAL_BAROQUE, crowns: ['domed', 'needle', 'pyramid']}),
    cabildo: createTownHall(COLONIAL_BAROQUE),
    marketHall: createMarketHall(COLONIAL_BAROQUE),
  },
};
