import {georgianHouse} from '@veduta/painter/models/houses/british/georgianHouse';
import {terracedHouse} from '@veduta/painter/models/houses/british/terracedHouse';
import {thatchedCottage} from '@veduta/painter/models/houses/british/thatchedCottage';
import {createCastle} from '@veduta/painter/models/houses/centrepieces/castle';
import {createCityBuildings} from '@veduta/painter/models/houses/centrepieces/cityBuildings';
import {createClockTower} from '@veduta/painter/models/houses/centrepieces/clockTower';
import {createMarketHall} from '@veduta/painter/models/houses/centrepieces/marketHall';
import {createParishChurch} from '@veduta/painter/models/houses/centrepieces/parishChurch';
import {createTownHall} from '@veduta/painter/models/houses/centrepieces/townHall';
import {halfTimberedHouse} from '@veduta/painter/models/houses/common/halfTimberedHouse';
import type {HouseKit, HousePlot} from '@veduta/painter/models/houses/houseKit';
import {
  type CivicStyle,
  COPPER_ROOFS,
  type HouseType,
  LIMEWASHES,
  listSurfaces,
  recolorHouseType,
  RED_BRICKS,
  SLATES,
  STOREY_HEIGHT,
  WARM_STONES,
} from '@veduta/painter/models/houses/parts';
import {PALE_STONE} from '@veduta/painter/models/parts';

const VICTORIAN_CIVIC: CivicStyle = {
  palette: {wall: [...RED_BRICKS, ...WARM_STONES], roof: SLATES, trim: [PALE_STONE], accent: COPPER_ROOFS},
  arch: 'round',
  roofPitch: 0.9,
  crowns: ['turreted', 'domed', 'staged', 'needle'],
  porches: ['portico', 'frontispiece', 'arcade'],
  cladding: 'masonry',
};
const MEDIEVAL_STONE: CivicStyle = {
  ...VICTORIAN_CIVIC,
  palette: {wall: [...WARM_STONES, ...listSurfaces('stone', 0xc0bab0, 0xd09c84)], roof: SLATES, trim: [PALE_STONE], accent: SLATES},
  arch: 'pointed',
  crowns: ['battlements', 'battlements', 'stoneSpire', 'needle'],
};

const twoStoreyTerrace: HouseType = {...recolorHouseType(terracedHouse, {wall: [...RED_BRICKS, ...WARM_STONES, ...LIMEWASHES]}), maxStoreys: 2};
const tudorHouse = recolorHouseType(halfTimberedHouse, {wall: LIMEWASHES, roof: listSurfaces('tile', 0xa85c44, 0x96604c), accent: listSurfaces('wood', 0x3c3438)});

function listHouseTypes({storeys, hasShop, townSize}: HousePlot): HouseType[] {
  if (townSize === 'city' || storeys > 3) return [terracedHouse, georgianHouse];
  if (townSize === 'village' && !hasShop) return [thatchedCottage, twoStoreyTerrace];
  return [twoStoreyTerrace, twoStoreyTerrace, georgianHouse, georgianHouse, tudorHouse];
}

/** Britain and Ireland: brick terraces, slate roofs and chimney pots. */
export const british: HouseKit = {
  listHouseTypes,
  width: [5.6, 6.6],
  depth: [5.6, 6.4],
  storeys: [2, 4],
  storeyHeight: STOREY_HEIGHT,
  roofHeight: 3.4,
  gap: 0,
  scale: 1.3,
  maxHouseCount: 19,
  palette: {paving: 0xc4bcb0, wall: 0xa89888, plinth: 0x24483c},
  centrepieces: {
    ...createCityBuildings(VICTORIAN_CIVIC),
    townHall: createTownHall(VICTORIAN_CIVIC),
    parishChurch: createParishChurch(MEDIEVAL_STONE),
    marketHall: createMarketHall(VICTORIAN_CIVIC),
    clockTower: createClockTower(VICTORIAN_CIVIC),
    castle: createCastle({...MEDIEVAL_STONE, crowns: ['battlements']}),
  },
};
