import {createCityBuildings} from '@veduta/painter/models/houses/centrepieces/cityBuildings';
import {createClockTower} from '@veduta/painter/models/houses/centrepieces/clockTower';
import {createPagodaTemple} from '@veduta/painter/models/houses/centrepieces/pagodaTemple';
import {apartmentBlock} from '@veduta/painter/models/houses/common/apartmentBlock';
import {signboardBlock} from '@veduta/painter/models/houses/common/signboardBlock';
import type {HouseKit, HousePlot} from '@veduta/painter/models/houses/houseKit';
import {castleKeep} from '@veduta/painter/models/houses/japanese/castleKeep';
import {machiya} from '@veduta/painter/models/houses/japanese/machiya';
import {shrine, SHRINE_PALETTE} from '@veduta/painter/models/houses/japanese/shrine';
import {suburbanHouse} from '@veduta/painter/models/houses/japanese/suburbanHouse';
import {
  type CivicStyle,
  COPPER_ROOFS,
  DARK_WOODS,
  FELT_DECKS,
  GREY_TILES,
  type HouseType,
  LIMEWASHES,
  listSurfaces,
  recolorHouseType,
  RED_BRICKS,
  STOREY_HEIGHT,
} from '@veduta/painter/models/houses/parts';
import {LIMESTONE, TIMBER} from '@veduta/painter/models/parts';

const MEIJI_CIVIC: CivicStyle = {
  palette: {wall: [...DARK_WOODS.slice(1, 2), TIMBER, ...listSurfaces('wood', 0xb8d4cc)], roof: GREY_TILES, trim: LIMEWASHES, accent: COPPER_ROOFS},
  arch: 'flat',
  roofPitch: 0.65,
  crowns: ['tiered', 'lookout'],
  porches: ['frontispiece'],
  cladding: 'clapboards',
};

const MEIJI_BRICK: CivicStyle = {...MEIJI_CIVIC, palette: {...MEIJI_CIVIC.palette, wall: [...RED_BRICKS, LIMESTONE]}, arch: 'segmental', cladding: 'masonry'};

const mansionBlock = recolorHouseType(apartmentBlock, {wall: signboardBlock.palette.wall, roof: FELT_DECKS, accent: LIMEWASHES});

function listHouseTypes({storeys, hasShop}: HousePlot): HouseType[] {
  if (storeys > 3) return hasShop ? [signboardBlock] : [mansionBlock];
  if (storeys === 3) return hasShop ? [signboardBlock, signboardBlock, machiya] : [mansionBlock, suburbanHouse, suburbanHouse];
  return hasShop ? [machiya, machiya, suburbanHouse] : [machiya, suburbanHouse];
}

/** Japan: timber town houses, tiled suburbs and narrow blocks with neon signs. */
export const japanese: HouseKit = {
  listHouseTypes,
  width: [5.4, 6.6],
  depth: [5.2, 6],
  storeys: [1, 4],
  storeyHeight: STOREY_HEIGHT,
  roofHeight: 2.3,
  gap: 0.5,
  scale: 1.5,
  maxHouseCount: 19,
  palette: {paving: 0xc4c0b8, wall: 0x94989c, plinth: 0x28304c},
  centrepieces: {
    ...createCityBuildings(MEIJI_BRICK),
    castleKeep,
    pagodaTemple: createPagodaTemple(SHRINE_PALETTE),
    // Shrines stand beside temples all over Japan, so they share a faith here.
    shrine: {...shrine, faith: 'buddhist'},
    clockTower: createClockTower(MEIJI_CIVIC),
  },
};
