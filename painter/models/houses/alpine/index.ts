import {chalet} from '@veduta/painter/models/houses/alpine/chalet';
import {orielHouse} from '@veduta/painter/models/houses/alpine/orielHouse';
import {createCastle} from '@veduta/painter/models/houses/centrepieces/castle';
import {createCityBuildings} from '@veduta/painter/models/houses/centrepieces/cityBuildings';
import {createClockTower} from '@veduta/painter/models/houses/centrepieces/clockTower';
import {createGrandHotel} from '@veduta/painter/models/houses/centrepieces/grandHotel';
import {createParishChurch} from '@veduta/painter/models/houses/centrepieces/parishChurch';
import type {HouseKit, HousePlot} from '@veduta/painter/models/houses/houseKit';
import {type CivicStyle, type HouseType, LIMEWASHES, listSurfaces, STOREY_HEIGHT} from '@veduta/painter/models/houses/parts';

const ALPINE_CIVIC: CivicStyle = {
  palette: {
    wall: [...LIMEWASHES, ...listSurfaces('plaster', 0xf8e0a0)],
    roof: listSurfaces('roof', 0x9c5c48, 0x686c7c),
    trim: listSurfaces('plaster', 0xf0cc80, 0xe8b098, 0xd8d0c4),
    accent: listSurfaces('roof', 0xb84434, 0x48987c, 0x6c5048),
  },
  arch: 'round',
  roofPitch: 1.15,
  crowns: ['onion', 'needle', 'baroque'],
  porches: ['arcade', 'frontispiece'],
};

function listHouseTypes({storeys}: HousePlot): HouseType[] {
  return storeys > 2 ? [chalet, orielHouse] : [chalet, chalet, chalet, orielHouse];
}

/** The Alps: chalets, flowered balconies and onion spires. */
export const alpine: HouseKit = {
  listHouseTypes,
  width: [5.8, 6.8],
  depth: [5.6, 6.4],
  storeys: [2, 3],
  storeyHeight: STOREY_HEIGHT,
  roofHeight: 3,
  gap: 1.6,
  scale: 1.35,
  maxHouseCount: 17,
  palette: {paving: 0xc8c0b4, wall: 0x98989c, plinth: 0x8c2428},
  centrepieces: {
    ...createCityBuildings(ALPINE_CIVIC),
    parishChurch: createParishChurch(ALPINE_CIVIC),
    clockTower: createClockTower(ALPINE_CIVIC),
    grandHotel: createGrandHotel({...ALPINE_CIVIC, crowns: ['pyramid', 'onion']}),
    castle: createCastle({...ALPINE_CIVIC, crowns: ['pyramid', 'turreted']}),
  },
};
