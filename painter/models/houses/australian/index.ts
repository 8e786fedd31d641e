import {laceTerrace} from '@veduta/painter/models/houses/australian/laceTerrace';
import {weatherboardCottage} from '@veduta/painter/models/houses/australian/weatherboardCottage';
import {cinema} from '@veduta/painter/models/houses/centrepieces';
import {createCityBuildings} from '@veduta/painter/models/houses/centrepieces/cityBuildings';
import {createClockTower} from '@veduta/painter/models/houses/centrepieces/clockTower';
import {createGrandHotel} from '@veduta/painter/models/houses/centrepieces/grandHotel';
import {createParishChurch} from '@veduta/painter/models/houses/centrepieces/parishChurch';
import {createTownHall} from '@veduta/painter/models/houses/centrepieces/townHall';
import {brickStore} from '@veduta/painter/models/houses/common/brickStore';
import {ranchHouse} from '@veduta/painter/models/houses/common/ranchHouse';
import type {HouseKit, HousePlot} from '@veduta/painter/models/houses/houseKit';
import {
  type CivicStyle,
  CLAY_TILES,
  COPPER_ROOFS,
  GREY_TILES,
  type HouseType,
  LIMEWASHES,
  listSurfaces,
  recolorHouseType,
  RED_BRICKS,
  STOREY_HEIGHT,
  WARM_STONES,
} from '@veduta/painter/models/houses/parts';

const FEDERATION_CIVIC: CivicStyle = {
  palette: {wall: [...WARM_STONES, ...RED_BRICKS.slice(0, 3)], roof: laceTerrace.palette.roof, trim: LIMEWASHES, accent: COPPER_ROOFS},
  arch: 'round',
  roofPitch: 0.6,
  crowns: ['domed', 'pyramid'],
  porches: ['arcade', 'portico'],
  cladding: 'masonry',
};

const brickVeneerHouse = recolorHouseType(ranchHouse, {wall: [...RED_BRICKS, ...listSurfaces('brick', 0xe8c890)], roof: [...CLAY_TILES, ...GREY_TILES]});

function listHouseTypes({hasShop, townSize}: HousePlot): HouseType[] {
  if (hasShop) return [laceTerrace, laceTerrace, brickStore];
  return townSize === 'city' ? [laceTerrace, weatherboardCottage, brickVeneerHouse] : [weatherboardCottage, weatherboardCottage, brickVeneerHouse];
}

/** Australia and New Zealand: iron roofs and verandas. */
export const australian: HouseKit = {
  listHouseTypes,
  width: [6, 7],
  depth: [5.6, 6.4],
  storeys: [1, 3],
  storeyHeight: STOREY_HEIGHT,
  roofHeight: 2.4,
  gap: 0.3,
  scale: 1.45,
  maxHouseCount: 17,
  palette: {paving: 0xd8c8ac, wall: 0xc0a070, plinth: 0x1c4c54},
  centrepieces: {
    ...createCityBuildings(FEDERATION_CIVIC),
    townHall: createTownHall(FEDERATION_CIVIC),
    postOffice: createClockTower(FEDERATION_CIVIC),
    cinema,
    hotel: createGrandHotel(FEDERATION_CIVIC),
    church: createParishChurch({...FEDERATION_CIVIC, arch: 'pointed', roofPitch: 1, crowns: ['stoneSpire', 'battlements', 'needle']}),
  },
};
