import {brickFrameHouse} from '@veduta/painter/models/houses/andean/brickFrameHouse';
import {createBaroqueChurch} from '@veduta/painter/models/houses/centrepieces/baroqueChurch';
import {createCityBuildings} from '@veduta/painter/models/houses/centrepieces/cityBuildings';
import {createMarketHall} from '@veduta/painter/models/houses/centrepieces/marketHall';
import {createTownHall} from '@veduta/painter/models/houses/centrepieces/townHall';
import {colonialHouse} from '@veduta/painter/models/houses/common/colonialHouse';
import type {HouseKit, HousePlot} from '@veduta/painter/models/houses/houseKit';
import {
  BLUE_PAINTS,
  type CivicStyle,
  CLAY_TILES,
  type HouseType,
  LIMEWASHES,
  listSurfaces,
  recolorHouseType,
  STOREY_HEIGHT,
  WARM_STONES,
} from '@veduta/painter/models/houses/parts';

const HIGHLAND_BAROQUE: CivicStyle = {
  palette: {wall: [...listSurfaces('stone', 0xd8a078, 0xc8b098), ...LIMEWASHES], roof: CLAY_TILES, trim: listSurfaces('stone', 0xe8cca4), accent: CLAY_TILES},
  arch: 'round',
  roofPitch: 0.5,
  crowns: ['domed', 'pyramid'],
  porches: ['arcade'],
  dome: 'round',
  cladding: 'masonry',
};

const balconyHouse = recolorHouseType(colonialHouse, {
  wall: [...LIMEWASHES, ...LIMEWASHES, ...listSurfaces('plaster', 0xdca874, 0xf4d488)],
  trim: WARM_STONES,
  accent: [...BLUE_PAINTS, ...listSurfaces('wood', 0x2c7c60, 0x7c4428)],
});

function listHouseTypes({storeys}: HousePlot): HouseType[] {
  return storeys > 2 ? [brickFrameHouse, brickFrameHouse, balconyHouse] : [balconyHouse, balconyHouse, balconyHouse, brickFrameHouse];
}

/** The high Andes: white adobe with blue balconies, and orange brick. */
export const andean: HouseKit = {
  listHouseTypes,
  width: [5.6, 6.8],
  depth: [5.2, 6],
  storeys: [1, 3],
  storeyHeight: STOREY_HEIGHT,
  roofHeight: 2.1,
  gap: 0,
  scale: 1.4,
  maxHouseCount: 22,
  palette: {paving: 0xc8b8a4, wall: 0x988878, plinth: 0x7c2c38},
  centrepieces: {
    ...createCityBuildings(HIGHLAND_BAROQUE),
    baroqueChurch: createBaroqueChurch(HIGHLAND_BAROQUE),
    cabildo: createTownHall(HIGHLAND_BAROQUE),
    marketHall: createMarketHall(HIGHLAND_BAROQUE),
  },
};
