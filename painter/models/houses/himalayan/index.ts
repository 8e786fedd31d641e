import {createCityBuildings} from '@veduta/painter/models/houses/centrepieces/cityBuildings';
import {createClockTower} from '@veduta/painter/models/houses/centrepieces/clockTower';
import {createMarketHall} from '@veduta/painter/models/houses/centrepieces/marketHall';
import {createStupa} from '@veduta/painter/models/houses/centrepieces/stupa';
import {createTieredTemple} from '@veduta/painter/models/houses/centrepieces/tieredTemple';
import {concreteHouse} from '@veduta/painter/models/houses/common/concreteHouse';
import {dzong} from '@veduta/painter/models/houses/himalayan/dzong';
import {newarHouse} from '@veduta/painter/models/houses/himalayan/newarHouse';
import {tibetanHouse} from '@veduta/painter/models/houses/himalayan/tibetanHouse';
import type {HouseKit, HousePlot} from '@veduta/painter/models/houses/houseKit';
import {type CivicStyle, type HouseType, LIMEWASHES, recolorHouseType, STOREY_HEIGHT, TIN_ROOFS} from '@veduta/painter/models/houses/parts';
import {GOLD} from '@veduta/painter/models/parts';

const HILL_CIVIC: CivicStyle = {
  palette: {wall: tibetanHouse.palette.wall, roof: TIN_ROOFS.slice(0, 2), trim: tibetanHouse.palette.accent, accent: [GOLD]},
  arch: 'flat',
  roofPitch: 0.6,
  crowns: ['tiered'],
  porches: ['arcade'],
  cladding: 'masonry',
};

const hillHouse = recolorHouseType(newarHouse, {wall: tibetanHouse.palette.wall, roof: TIN_ROOFS});

function listHouseTypes({townSize}: HousePlot): HouseType[] {
  return townSize === 'city' ? [newarHouse, newarHouse, tibetanHouse, concreteHouse] : [tibetanHouse, hillHouse, hillHouse, newarHouse];
}

/** Nepal, Bhutan and Tibet: brick and white stone, carved timber and prayer flags. */
export const himalayan: HouseKit = {
  listHouseTypes,
  width: [5.4, 6.6],
  depth: [5.2, 6],
  storeys: [2, 4],
  storeyHeight: STOREY_HEIGHT,
  roofHeight: 2.4,
  gap: 0.6,
  scale: 1.35,
  maxHouseCount: 20,
  palette: {paving: 0xd0b498, wall: 0xa88c74, plinth: 0x7c2428},
  centrepieces: {
    ...createCityBuildings(HILL_CIVIC),
    stupa: createStupa({wall: LIMEWASHES, roof: LIMEWASHES, trim: tibetanHouse.palette.accent, accent: [GOLD]}, 'round'),
    tieredTemple: createTieredTemple({...newarHouse.palette, accent: [GOLD]}, [2, 3, 3, 5]),
    dzong: {...dzong, faith: 'buddhist'},
    marketHall: createMarketHall(HILL_CIVIC),
    clockTower: createClockTower(HILL_CIVIC),
  },
};
