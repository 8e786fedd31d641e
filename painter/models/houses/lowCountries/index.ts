import {createCityBuildings} from '@veduta/painter/models/houses/centrepieces/cityBuildings';
import {createClockTower} from '@veduta/painter/models/houses/centrepieces/clockTower';
import {createParishChurch} from '@veduta/painter/models/houses/centrepieces/parishChurch';
import {createTownHall} from '@veduta/painter/models/houses/centrepieces/townHall';
import {createWindmill} from '@veduta/painter/models/houses/centrepieces/windmill';
import {shutteredHouse} from '@veduta/painter/models/houses/common/shutteredHouse';
import {timberHouse} from '@veduta/painter/models/houses/common/timberHouse';
import type {HouseKit, HousePlot} from '@veduta/painter/models/houses/houseKit';
import {canalHouse} from '@veduta/painter/models/houses/lowCountries/canalHouse';
import {
  type CivicStyle,
  CLAY_TILES,
  COPPER_ROOFS,
  GREY_TILES,
  type HouseType,
  LIMEWASHES,
  listSurfaces,
  type Palette,
  recolorHouseType,
  RED_BRICKS,
  SLATES,
  STOREY_HEIGHT,
  THATCHES,
} from '@veduta/painter/models/houses/parts';
import {LIMESTONE, PALE_STONE} from '@veduta/painter/models/parts';

const BRICK_RENAISSANCE: CivicStyle = {
  palette: {wall: [...RED_BRICKS, LIMESTONE], roof: SLATES, trim: [PALE_STONE], accent: COPPER_ROOFS},
  arch: 'pointed',
  roofPitch: 1.2,
  crowns: ['baroque', 'staged', 'turreted', 'needle'],
  porches: ['frontispiece', 'arcade'],
  gables: ['stepped', 'scroll', 'spout'],
  cladding: 'masonry',
};
const MILL_PALETTE: Palette = {
  wall: [...RED_BRICKS, ...THATCHES, ...listSurfaces('wood', 0x387c58)],
  roof: CLAY_TILES,
  trim: LIMEWASHES,
  accent: listSurfaces('roof', 0x2c6c50, 0x484c5c),
};

const zaanHouse = recolorHouseType(timberHouse, {wall: listSurfaces('wood', 0x2c7850, 0x48945c, 0x28584c), roof: CLAY_TILES});
const brickCottage = recolorHouseType(shutteredHouse, {wall: RED_BRICKS, roof: [...CLAY_TILES, ...GREY_TILES], accent: canalHouse.palette.accent});

function listHouseTypes({storeys, townSize}: HousePlot): HouseType[] {
  return townSize === 'city' || storeys > 2 ? [canalHouse] : [canalHouse, canalHouse, brickCottage, brickCottage, zaanHouse];
}

/** The Netherlands, Belgium and the Hanseatic coast: narrow brick houses with ornamental gables. */
export const lowCountries: HouseKit = {
  listHouseTypes,
  width: [4.3, 5.3],
  depth: [6, 7],
  storeys: [2, 4],
  storeyHeight: STOREY_HEIGHT,
  roofHeight: 3.6,
  gap: 0,
  scale: 1.3,
  maxHouseCount: 25,
  palette: {paving: 0xccb4a0, wall: 0xa06c58, plinth: 0x8c3c20},
  centrepieces: {
    ...createCityBuildings(BRICK_RENAISSANCE),
    townHall: createTownHall(BRICK_RENAISSANCE),
    parishChurch: createParishChurch(BRICK_RENAISSANCE),
    belfry: createClockTower(BRICK_RENAISSANCE),
    windmill: createWindmill(MILL_PALETTE),
  },
};
