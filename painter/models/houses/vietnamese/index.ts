import {createCityBuildings} from '@veduta/painter/models/houses/centrepieces/cityBuildings';
import {createGateTower} from '@veduta/painter/models/houses/centrepieces/gateTower';
import {createMarketHall} from '@veduta/painter/models/houses/centrepieces/marketHall';
import {createPagodaTemple} from '@veduta/painter/models/houses/centrepieces/pagodaTemple';
import {createTownHall} from '@veduta/painter/models/houses/centrepieces/townHall';
import type {HouseKit, HousePlot} from '@veduta/painter/models/houses/houseKit';
import {type CivicStyle, CLAY_TILES, type HouseType, LIMEWASHES, listSurfaces, type Palette, STOREY_HEIGHT} from '@veduta/painter/models/houses/parts';
import {merchantHouse} from '@veduta/painter/models/houses/vietnamese/merchantHouse';
import {tubeHouse} from '@veduta/painter/models/houses/vietnamese/tubeHouse';

const TEMPLE_PALETTE: Palette = {...merchantHouse.palette, trim: listSurfaces('wood', 0xa83828, 0x7c4430), accent: listSurfaces('plaster', 0xf8ecd0)};
const INDOCHINESE_CIVIC: CivicStyle = {
  palette: {...merchantHouse.palette, trim: LIMEWASHES, accent: CLAY_TILES},
  arch: 'round',
  roofPitch: 0.65,
  crowns: ['tiered', 'tiered', 'lookout'],
  porches: ['arcade', 'frontispiece'],
};

function listHouseTypes({storeys}: HousePlot): HouseType[] {
  return storeys > 2 ? [tubeHouse, tubeHouse, tubeHouse, merchantHouse] : [merchantHouse, merchantHouse, tubeHouse];
}

/** Vietnam: narrow tube houses and ochre shops. */
export const vietnamese: HouseKit = {
  listHouseTypes,
  width: [4, 5],
  depth: [6, 7],
  storeys: [2, 4],
  storeyHeight: STOREY_HEIGHT,
  roofHeight: 2.6,
  gap: 0,
  scale: 1.35,
  maxHouseCount: 25,
  palette: {paving: 0xccbca4, wall: 0xa89478, plinth: 0x8c2424},
  centrepieces: {
    ...createCityBuildings(INDOCHINESE_CIVIC),
    pagodaTemple: createPagodaTemple(TEMPLE_PALETTE, 8),
    marketHall: createMarketHall(INDOCHINESE_CIVIC),
    gateTower: createGateTower(TEMPLE_PALETTE),
    townHall: createTownHall(INDOCHINESE_CIVIC),
  },
};
