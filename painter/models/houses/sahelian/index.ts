import {createCityBuildings} from '@veduta/painter/models/houses/centrepieces/cityBuildings';
import {createMarketHall} from '@veduta/painter/models/houses/centrepieces/marketHall';
import {concreteHouse} from '@veduta/painter/models/houses/common/concreteHouse';
import {roundhouse} from '@veduta/painter/models/houses/common/roundhouse';
import type {HouseKit, HousePlot} from '@veduta/painter/models/houses/houseKit';
import {type CivicStyle, type HouseType, listSurfaces, OCHRE_RENDERS, recolorHouseType, STOREY_HEIGHT} from '@veduta/painter/models/houses/parts';
import {earthHouse} from '@veduta/painter/models/houses/sahelian/earthHouse';
import {earthMosque} from '@veduta/painter/models/houses/sahelian/earthMosque';
import {earthPalace} from '@veduta/painter/models/houses/sahelian/earthPalace';

const SUDANESE_CIVIC: CivicStyle = {palette: earthHouse.palette, arch: 'parabolic', roofPitch: 0, crowns: ['lantern'], porches: ['arcade']};

const paintedHouse = recolorHouseType(concreteHouse, {wall: [...OCHRE_RENDERS, ...listSurfaces('plaster', 0x78c4bc)]});

function listHouseTypes({storeys, hasShop, townSize}: HousePlot): HouseType[] {
  if (townSize === 'village' && storeys === 1 && !hasShop) return [roundhouse, earthHouse];
  return townSize === 'city' ? [earthHouse, paintedHouse, paintedHouse] : [earthHouse, earthHouse, paintedHouse];
}

/** The Sahel: sculpted mud walls beside painted concrete. */
export const sahelian: HouseKit = {
  listHouseTypes,
  width: [5.4, 6.6],
  depth: [5.2, 6],
  storeys: [1, 3],
  storeyHeight: STOREY_HEIGHT,
  roofHeight: 2.2,
  gap: 0.8,
  scale: 1.45,
  maxHouseCount: 20,
  palette: {paving: 0xdcbc90, wall: 0xc08454, plinth: 0x24487c},
  centrepieces: {
    ...createCityBuildings(SUDANESE_CIVIC),
    earthMosque,
    marketHall: createMarketHall(SUDANESE_CIVIC),
    earthPalace,
  },
};
