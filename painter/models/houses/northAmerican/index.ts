import {cinema, waterTower} from '@veduta/painter/models/houses/centrepieces';
import {createCityBuildings} from '@veduta/painter/models/houses/centrepieces/cityBuildings';
import {createCourthouse} from '@veduta/painter/models/houses/centrepieces/courthouse';
import {createParishChurch} from '@veduta/painter/models/houses/centrepieces/parishChurch';
import {createTownHall} from '@veduta/painter/models/houses/centrepieces/townHall';
import {brickStore} from '@veduta/painter/models/houses/common/brickStore';
import {ranchHouse} from '@veduta/painter/models/houses/common/ranchHouse';
import {timberHouse} from '@veduta/painter/models/houses/common/timberHouse';
import type {HouseKit, HousePlot} from '@veduta/painter/models/houses/houseKit';
import {diner} from '@veduta/painter/models/houses/northAmerican/diner';
import {porchHouse} from '@veduta/painter/models/houses/northAmerican/porchHouse';
import {CARPENTER_GOTHIC, FEDERAL_CIVIC, GOTHIC_REVIVAL, type HouseType, recolorHouseType, STOREY_HEIGHT} from '@veduta/painter/models/houses/parts';

const generalStore = recolorHouseType(timberHouse, porchHouse.palette);

function listHouseTypes({storeys, hasShop, townSize}: HousePlot): HouseType[] {
  if (hasShop) return storeys > 2 ? [brickStore] : [brickStore, brickStore, brickStore, generalStore, diner];
  return townSize === 'city' && storeys > 2 ? [brickStore, porchHouse] : [porchHouse, porchHouse, porchHouse, ranchHouse];
}

/** The United States and Canada: a brick main street among clapboard houses. */
export const northAmerican: HouseKit = {
  listHouseTypes,
  width: [6, 7],
  depth: [5.6, 6.4],
  storeys: [1, 3],
  storeyHeight: STOREY_HEIGHT,
  roofHeight: 2.4,
  gap: 0,
  scale: 1.5,
  maxHouseCount: 17,
  palette: {paving: 0xcfc6b8, wall: 0xa8785c, plinth: 0x24483c},
  centrepieces: {
    ...createCityBuildings(FEDERAL_CIVIC),
    courthouse: createCourthouse(FEDERAL_CIVIC),
    townHall: createTownHall(FEDERAL_CIVIC),
    timberChurch: createParishChurch(CARPENTER_GOTHIC),
    brickChurch: createParishChurch(GOTHIC_REVIVAL),
    cinema,
    waterTower,
  },
};
