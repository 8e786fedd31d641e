import {createBaroqueChurch} from '@veduta/painter/models/houses/centrepieces/baroqueChurch';
import {createCityBuildings} from '@veduta/painter/models/houses/centrepieces/cityBuildings';
import {createClockTower} from '@veduta/painter/models/houses/centrepieces/clockTower';
import {createDomedMosque} from '@veduta/painter/models/houses/centrepieces/domedMosque';
import {createMarketHall} from '@veduta/painter/models/houses/centrepieces/marketHall';
import {createTieredTemple} from '@veduta/painter/models/houses/centrepieces/tieredTemple';
import {apartmentBlock} from '@veduta/painter/models/houses/common/apartmentBlock';
import {concreteHouse} from '@veduta/painter/models/houses/common/concreteHouse';
import {tiledVerandaHouse} from '@veduta/painter/models/houses/common/tiledVerandaHouse';
import type {HouseKit, HousePlot} from '@veduta/painter/models/houses/houseKit';
import {type CivicStyle, CLAY_TILES, type HouseType, LIMEWASHES, listSurfaces, type Palette, STOREY_HEIGHT, TIN_ROOFS, WARM_STONES} from '@veduta/painter/models/houses/parts';
import {shophouse} from '@veduta/painter/models/houses/southeastAsian/shophouse';
import {stiltHouse} from '@veduta/painter/models/houses/southeastAsian/stiltHouse';
import {wat} from '@veduta/painter/models/houses/southeastAsian/wat';
import {GOLD, PALE_STONE, TERRACOTTA, TIMBER} from '@veduta/painter/models/parts';

const STRAITS_CIVIC: CivicStyle = {
  palette: {wall: listSurfaces('plaster', 0xfaf3e2, 0xf8dc90, 0xf4c8b0), roof: CLAY_TILES, trim: LIMEWASHES, accent: [GOLD, ...listSurfaces('gloss', 0x28987c, 0x3080c0)]},
  arch: 'round',
  roofPitch: 0.75,
  crowns: ['tiered'],
  porches: ['arcade', 'frontispiece'],
  dome: 'bulbous',
};
const CORAL_STONE: CivicStyle = {
  ...STRAITS_CIVIC,
  palette: {wall: WARM_STONES, roof: TIN_ROOFS, trim: [PALE_STONE], accent: [TERRACOTTA]},
  roofPitch: 0.55,
  crowns: ['domed'],
  dome: 'round',
  cladding: 'masonry',
};
const BALINESE_PALETTE: Palette = {wall: listSurfaces('brick', 0xd87c50), roof: listSurfaces('fabric', 0x5c5048, 0x6c5844), trim: [TIMBER], accent: [GOLD]};

function listHouseTypes({storeys, hasShop, townSize}: HousePlot): HouseType[] {
  if (storeys > 3) return [apartmentBlock, concreteHouse];
  if (hasShop || townSize === 'city') return [shophouse, shophouse, concreteHouse];
  return [stiltHouse, stiltHouse, tiledVerandaHouse];
}

/** South-East Asia: shophouses in town, and stilt houses around it. */
export const southeastAsian: HouseKit = {
  listHouseTypes,
  width: [5.2, 6.2],
  depth: [5.6, 6.4],
  storeys: [2, 4],
  storeyHeight: STOREY_HEIGHT,
  roofHeight: 2.6,
  gap: 0.4,
  scale: 1.4,
  maxHouseCount: 20,
  palette: {paving: 0xd4c0a0, wall: 0xa89478, plinth: 0x14585c},
  centrepieces: {
    ...createCityBuildings(STRAITS_CIVIC),
    wat,
    mosque: createDomedMosque({...STRAITS_CIVIC, arch: 'ogee'}, 'bulb'),
    baroqueChurch: createBaroqueChurch(CORAL_STONE),
    meruTemple: createTieredTemple(BALINESE_PALETTE, [5, 7]),
    marketHall: createMarketHall(STRAITS_CIVIC),
    clockTower: createClockTower(STRAITS_CIVIC),
  },
};
