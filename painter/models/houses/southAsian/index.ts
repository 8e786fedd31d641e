import {createCityBuildings} from '@veduta/painter/models/houses/centrepieces/cityBuildings';
import {createClockTower} from '@veduta/painter/models/houses/centrepieces/clockTower';
import {createDomedMosque} from '@veduta/painter/models/houses/centrepieces/domedMosque';
import {createPalace} from '@veduta/painter/models/houses/centrepieces/palace';
import {apartmentBlock} from '@veduta/painter/models/houses/common/apartmentBlock';
import {concreteHouse} from '@veduta/painter/models/houses/common/concreteHouse';
import {tiledVerandaHouse} from '@veduta/painter/models/houses/common/tiledVerandaHouse';
import type {HouseKit, HousePlot} from '@veduta/painter/models/houses/houseKit';
import {type CivicStyle, type HouseType, listSurfaces, STOREY_HEIGHT, TERRACE_DECKS} from '@veduta/painter/models/houses/parts';
import {haveli} from '@veduta/painter/models/houses/southAsian/haveli';
import {shikharaTemple} from '@veduta/painter/models/houses/southAsian/shikharaTemple';
import {MARBLE} from '@veduta/painter/models/parts';

const INDO_SARACENIC: CivicStyle = {
  palette: {wall: listSurfaces('stone', 0xd0704c, 0xec9c80, 0xf0c880, 0xf8ecd4), roof: TERRACE_DECKS, trim: [MARBLE], accent: [MARBLE, MARBLE, ...listSurfaces('gloss', 0x30a080)]},
  arch: 'ogee',
  roofPitch: 0,
  crowns: ['kiosk', 'kiosk', 'onion'],
  porches: ['arcade', 'iwan'],
  dome: 'bulbous',
};

function listHouseTypes({storeys, townSize}: HousePlot): HouseType[] {
  if (storeys > 3) return [apartmentBlock, concreteHouse];
  return townSize === 'village' ? [concreteHouse, concreteHouse, tiledVerandaHouse] : [concreteHouse, concreteHouse, haveli];
}

/** Northern India, Pakistan and Bangladesh: brightly painted terraces, roof tanks and kiosks. */
export const southAsian: HouseKit = {
  listHouseTypes,
  width: [5.2, 6.4],
  depth: [5.2, 6.2],
  storeys: [2, 4],
  storeyHeight: STOREY_HEIGHT,
  roofHeight: 2.4,
  gap: 0.1,
  scale: 1.4,
  maxHouseCount: 23,
  palette: {paving: 0xdcc098, wall: 0xc08c64, plinth: 0x8c2c3c},
  centrepieces: {
    ...createCityBuildings(INDO_SARACENIC),
    shikharaTemple,
    mosque: createDomedMosque(INDO_SARACENIC, 'bulb'),
    clockTower: createClockTower(INDO_SARACENIC),
    palace: createPalace(INDO_SARACENIC),
  },
};
