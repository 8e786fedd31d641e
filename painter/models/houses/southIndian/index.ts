import {createCityBuildings} from '@veduta/painter/models/houses/centrepieces/cityBuildings';
import {createClockTower} from '@veduta/painter/models/houses/centrepieces/clockTower';
import {createMarketHall} from '@veduta/painter/models/houses/centrepieces/marketHall';
import {createStupa} from '@veduta/painter/models/houses/centrepieces/stupa';
import {apartmentBlock} from '@veduta/painter/models/houses/common/apartmentBlock';
import {concreteHouse} from '@veduta/painter/models/houses/common/concreteHouse';
import {tiledVerandaHouse} from '@veduta/painter/models/houses/common/tiledVerandaHouse';
import type {HouseKit, HousePlot} from '@veduta/painter/models/houses/houseKit';
import {type CivicStyle, CLAY_TILES, type HouseType, LIMEWASHES, listSurfaces, STOREY_HEIGHT, WARM_STONES} from '@veduta/painter/models/houses/parts';
import {gopuramTemple} from '@veduta/painter/models/houses/southIndian/gopuramTemple';
import {keralaHouse} from '@veduta/painter/models/houses/southIndian/keralaHouse';
import {GOLD, GREEN_COPPER, TERRACOTTA, WHITE_PAINT} from '@veduta/painter/models/parts';

const MONSOON_CIVIC: CivicStyle = {
  palette: {wall: listSurfaces('plaster', 0xc85844, 0xfaf3e2, 0xf6d488), roof: CLAY_TILES, trim: LIMEWASHES, accent: [GOLD, TERRACOTTA, GREEN_COPPER]},
  arch: 'round',
  roofPitch: 0.7,
  crowns: ['kiosk', 'kiosk', 'tiered'],
  porches: ['arcade', 'frontispiece'],
  hasStraightEaves: true,
};

function listHouseTypes({storeys}: HousePlot): HouseType[] {
  return storeys > 2 ? [concreteHouse, concreteHouse, apartmentBlock, keralaHouse] : [keralaHouse, tiledVerandaHouse, concreteHouse];
}

/** Southern India and Sri Lanka: tiled verandas among painted terraces. */
export const southIndian: HouseKit = {
  listHouseTypes,
  width: [5.4, 6.6],
  depth: [5.4, 6.2],
  storeys: [1, 4],
  storeyHeight: STOREY_HEIGHT,
  roofHeight: 2.5,
  gap: 0.5,
  scale: 1.4,
  maxHouseCount: 20,
  palette: {paving: 0xdcbc94, wall: 0xb87858, plinth: 0x1c5848},
  centrepieces: {
    ...createCityBuildings(MONSOON_CIVIC),
    gopuramTemple,
    dagoba: createStupa({wall: WARM_STONES, roof: LIMEWASHES, trim: LIMEWASHES, accent: [GOLD, WHITE_PAINT]}, 'round'),
    clockTower: createClockTower(MONSOON_CIVIC),
    marketHall: createMarketHall(MONSOON_CIVIC),
  },
};
