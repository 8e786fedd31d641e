import {villa} from '@veduta/painter/models/houses/arabian/villa';
import {createBazaar} from '@veduta/painter/models/houses/centrepieces/bazaar';
import {createCastle} from '@veduta/painter/models/houses/centrepieces/castle';
import {createCityBuildings} from '@veduta/painter/models/houses/centrepieces/cityBuildings';
import {createClockTower} from '@veduta/painter/models/houses/centrepieces/clockTower';
import {createDomedMosque} from '@veduta/painter/models/houses/centrepieces/domedMosque';
import {apartmentBlock} from '@veduta/painter/models/houses/common/apartmentBlock';
import {windCatcherHouse} from '@veduta/painter/models/houses/common/windCatcherHouse';
import type {HouseKit, HousePlot} from '@veduta/painter/models/houses/houseKit';
import {type CivicStyle, DESERT_RENDERS, type HouseType, LIMEWASHES, listSurfaces, recolorHouseType, STOREY_HEIGHT} from '@veduta/painter/models/houses/parts';
import {GOLD} from '@veduta/painter/models/parts';

const DESERT_STONE: CivicStyle = {
  palette: {wall: DESERT_RENDERS, roof: DESERT_RENDERS, trim: LIMEWASHES, accent: [GOLD, ...listSurfaces('gloss', 0x28987c, 0x28987c, 0x30a0b8, 0x3078b8)]},
  arch: 'ogee',
  roofPitch: 0,
  crowns: ['domed', 'windCatcher', 'kiosk'],
  porches: ['arcade', 'arcade', 'iwan'],
  dome: 'pointed',
};

const sandBlock = recolorHouseType(apartmentBlock, {wall: DESERT_RENDERS, accent: listSurfaces('plaster', 0xfaf5ea, 0xc88c5c, 0x58a8a8)});

function listHouseTypes({storeys}: HousePlot): HouseType[] {
  return storeys > 2 ? [sandBlock, sandBlock, villa] : [villa, villa, windCatcherHouse];
}

/** Arabia, the Levant and the Nile: sand-coloured villas and flats. */
export const arabian: HouseKit = {
  listHouseTypes,
  width: [5.6, 6.8],
  depth: [5.6, 6.4],
  storeys: [2, 4],
  storeyHeight: STOREY_HEIGHT,
  roofHeight: 2.4,
  gap: 0.6,
  scale: 1.35,
  maxHouseCount: 20,
  palette: {paving: 0xc8a884, wall: 0xc8a070, plinth: 0x145c4c},
  centrepieces: {
    ...createCityBuildings(DESERT_STONE),
    mosque: createDomedMosque(DESERT_STONE, 'bulb'),
    fort: createCastle({...DESERT_STONE, crowns: ['windCatcher', 'battlements']}),
    souk: createBazaar(DESERT_STONE),
    clockTower: createClockTower(DESERT_STONE),
  },
};
