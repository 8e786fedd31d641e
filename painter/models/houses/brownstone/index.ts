import {decoTower} from '@veduta/painter/models/houses/brownstone/decoTower';
import {rowHouse} from '@veduta/painter/models/houses/brownstone/rowHouse';
import {walkUp} from '@veduta/painter/models/houses/brownstone/walkUp';
import {createCityBuildings} from '@veduta/painter/models/houses/centrepieces/cityBuildings';
import {createCourthouse} from '@veduta/painter/models/houses/centrepieces/courthouse';
import {createMarketHall} from '@veduta/painter/models/houses/centrepieces/marketHall';
import {createParishChurch} from '@veduta/painter/models/houses/centrepieces/parishChurch';
import {createTownHall} from '@veduta/painter/models/houses/centrepieces/townHall';
import {brickStore} from '@veduta/painter/models/houses/common/brickStore';
import type {HouseKit, HousePlot} from '@veduta/painter/models/houses/houseKit';
import {FEDERAL_CIVIC, GOTHIC_REVIVAL, type HouseType, STOREY_HEIGHT} from '@veduta/painter/models/houses/parts';

function listHouseTypes({storeys, hasShop}: HousePlot): HouseType[] {
  if (storeys > 3) return [walkUp, walkUp, rowHouse];
  return hasShop ? [walkUp, brickStore, rowHouse] : [rowHouse];
}

/** The old cities of eastern North America: row houses, fire escapes and water tanks. */
export const brownstone: HouseKit = {
  listHouseTypes,
  width: [5.6, 6.6],
  depth: [6, 6.8],
  storeys: [3, 5],
  storeyHeight: STOREY_HEIGHT,
  roofHeight: 2.6,
  gap: 0,
  scale: 1.2,
  maxHouseCount: 19,
  palette: {paving: 0xc4bcb4, wall: 0x98887c, plinth: 0x242c3c},
  centrepieces: {
    ...createCityBuildings(FEDERAL_CIVIC),
    cityHall: createTownHall(FEDERAL_CIVIC),
    library: createCourthouse(FEDERAL_CIVIC),
    marketHall: createMarketHall(FEDERAL_CIVIC),
    decoTower,
    church: createParishChurch(GOTHIC_REVIVAL),
  },
};
