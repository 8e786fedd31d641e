import {waterTower} from '@veduta/painter/models/houses/centrepieces';
import {createBaroqueChurch} from '@veduta/painter/models/houses/centrepieces/baroqueChurch';
import {createCityBuildings} from '@veduta/painter/models/houses/centrepieces/cityBuildings';
import {createCourthouse} from '@veduta/painter/models/houses/centrepieces/courthouse';
import {createTownHall} from '@veduta/painter/models/houses/centrepieces/townHall';
import {brickStore} from '@veduta/painter/models/houses/common/brickStore';
import {colonialHouse} from '@veduta/painter/models/houses/common/colonialHouse';
import {ranchHouse} from '@veduta/painter/models/houses/common/ranchHouse';
import type {HouseKit, HousePlot} from '@veduta/painter/models/houses/houseKit';
import {
  type CivicStyle,
  CLAY_TILES,
  DESERT_RENDERS,
  type HouseType,
  LIMEWASHES,
  listSurfaces,
  OCHRE_RENDERS,
  recolorHouseType,
  STOREY_HEIGHT,
  TERRACE_DECKS,
} from '@veduta/painter/models/houses/parts';
import {adobeHouse} from '@veduta/painter/models/houses/southwestern/adobeHouse';
import {TERRACOTTA} from '@veduta/painter/models/parts';

const MISSION_REVIVAL: CivicStyle = {
  palette: {
    wall: [...LIMEWASHES, ...DESERT_RENDERS],
    roof: CLAY_TILES,
    trim: listSurfaces('plaster', 0xe8c090, 0xfaf0dc),
    accent: [TERRACOTTA, ...listSurfaces('gloss', 0x30a8b0)],
  },
  arch: 'round',
  roofPitch: 0.45,
  crowns: ['pyramid', 'domed'],
  porches: ['arcade', 'frontispiece'],
  gables: ['bell', 'scroll'],
  dome: 'round',
};

const stuccoHouse = recolorHouseType(ranchHouse, {wall: [...DESERT_RENDERS, ...LIMEWASHES], roof: CLAY_TILES});
const stuccoStore = recolorHouseType(brickStore, {wall: [...OCHRE_RENDERS, ...listSurfaces('plaster', 0x80c8c0)], roof: TERRACE_DECKS});
const spanishHouse = recolorHouseType(colonialHouse, {wall: LIMEWASHES});

function listHouseTypes({hasShop}: HousePlot): HouseType[] {
  return hasShop ? [stuccoStore, spanishHouse, adobeHouse] : [stuccoHouse, stuccoHouse, spanishHouse, adobeHouse];
}

/** The American South-West and southern California: adobe, stucco and red tile. */
export const southwestern: HouseKit = {
  listHouseTypes,
  width: [6, 7],
  depth: [5.6, 6.4],
  storeys: [1, 3],
  storeyHeight: STOREY_HEIGHT,
  roofHeight: 2,
  gap: 0.6,
  scale: 1.5,
  maxHouseCount: 16,
  palette: {paving: 0xdcc8a8, wall: 0xc08860, plinth: 0x186468},
  centrepieces: {
    ...createCityBuildings(MISSION_REVIVAL),
    mission: createBaroqueChurch(MISSION_REVIVAL),
    cityHall: createTownHall(MISSION_REVIVAL),
    courthouse: createCourthouse(MISSION_REVIVAL),
    waterTower,
  },
};
