import {gingerbreadCottage} from '@veduta/painter/models/houses/caribbean/gingerbreadCottage';
import {createCityBuildings} from '@veduta/painter/models/houses/centrepieces/cityBuildings';
import {createClockTower} from '@veduta/painter/models/houses/centrepieces/clockTower';
import {createGrandHotel} from '@veduta/painter/models/houses/centrepieces/grandHotel';
import {createMarketHall} from '@veduta/painter/models/houses/centrepieces/marketHall';
import {createParishChurch} from '@veduta/painter/models/houses/centrepieces/parishChurch';
import {concreteHouse} from '@veduta/painter/models/houses/common/concreteHouse';
import {verandaHouse} from '@veduta/painter/models/houses/common/verandaHouse';
import type {HouseKit, HousePlot} from '@veduta/painter/models/houses/houseKit';
import {type CivicStyle, type HouseType, LIMEWASHES, listSurfaces, STOREY_HEIGHT, TIN_ROOFS} from '@veduta/painter/models/houses/parts';

const ISLAND_CIVIC: CivicStyle = {
  palette: {wall: listSurfaces('plaster', 0xf8d468, 0xf4a8a8, 0xfaf3e2, 0x90d4cc), roof: TIN_ROOFS.slice(0, 3), trim: LIMEWASHES, accent: TIN_ROOFS.slice(0, 2)},
  arch: 'round',
  roofPitch: 0.75,
  crowns: ['domed', 'pyramid', 'staged'],
  porches: ['arcade', 'portico'],
};

function listHouseTypes({storeys}: HousePlot): HouseType[] {
  return storeys > 2 ? [verandaHouse, verandaHouse, gingerbreadCottage, concreteHouse] : [gingerbreadCottage, verandaHouse];
}

/** Tropical islands: bright boards, white verandas and iron roofs. */
export const caribbean: HouseKit = {
  listHouseTypes,
  width: [5.2, 6.4],
  depth: [5.6, 6.4],
  storeys: [1, 3],
  storeyHeight: STOREY_HEIGHT,
  roofHeight: 2.7,
  gap: 0.8,
  scale: 1.45,
  maxHouseCount: 19,
  palette: {paving: 0xd8c8ac, wall: 0x9c9478, plinth: 0x14585c},
  centrepieces: {
    ...createCityBuildings(ISLAND_CIVIC),
    church: createParishChurch(ISLAND_CIVIC),
    clockTower: createClockTower(ISLAND_CIVIC),
    marketHall: createMarketHall(ISLAND_CIVIC),
    grandHotel: createGrandHotel({...ISLAND_CIVIC, crowns: ['pyramid'], cladding: 'clapboards'}),
  },
};
