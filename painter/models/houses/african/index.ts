import {assemblyHall} from '@veduta/painter/models/houses/african/assemblyHall';
import {paintedShop} from '@veduta/painter/models/houses/african/paintedShop';
import {createCityBuildings} from '@veduta/painter/models/houses/centrepieces/cityBuildings';
import {createClockTower} from '@veduta/painter/models/houses/centrepieces/clockTower';
import {createDomedMosque} from '@veduta/painter/models/houses/centrepieces/domedMosque';
import {createMarketHall} from '@veduta/painter/models/houses/centrepieces/marketHall';
import {createOrthodoxChurch} from '@veduta/painter/models/houses/centrepieces/orthodoxChurch';
import {createParishChurch} from '@veduta/painter/models/houses/centrepieces/parishChurch';
import {apartmentBlock} from '@veduta/painter/models/houses/common/apartmentBlock';
import {concreteHouse} from '@veduta/painter/models/houses/common/concreteHouse';
import {roundhouse} from '@veduta/painter/models/houses/common/roundhouse';
import {verandaHouse} from '@veduta/painter/models/houses/common/verandaHouse';
import type {HouseKit, HousePlot} from '@veduta/painter/models/houses/houseKit';
import {
  type CivicStyle,
  CLAY_TILES,
  DOOR_PAINTS,
  type HouseType,
  LIMEWASHES,
  listSurfaces,
  OCHRE_RENDERS,
  recolorHouseType,
  RED_BRICKS,
  STOREY_HEIGHT,
  TERRACE_DECKS,
  TIN_ROOFS,
} from '@veduta/painter/models/houses/parts';

const TROPICAL_CIVIC: CivicStyle = {
  palette: {
    wall: [...listSurfaces('plaster', 0xf8e4b0, 0xfaf3e2, 0xf0c078), ...RED_BRICKS.slice(2, 3)],
    roof: TIN_ROOFS,
    trim: LIMEWASHES,
    accent: listSurfaces('roof', 0x309470, 0xcc5040, 0x4880b8),
  },
  arch: 'round',
  roofPitch: 0.65,
  crowns: ['pyramid', 'pyramid', 'domed'],
  porches: ['arcade', 'portico'],
  dome: 'pointed',
};

const bungalow = recolorHouseType(verandaHouse, {wall: [...OCHRE_RENDERS, ...listSurfaces('plaster', 0x90d0c4)], accent: DOOR_PAINTS});
const paintedBlock = recolorHouseType(apartmentBlock, {roof: [...TERRACE_DECKS, ...CLAY_TILES]});

function listHouseTypes({storeys, hasShop, townSize}: HousePlot): HouseType[] {
  if (storeys > 2) return [paintedBlock, concreteHouse, hasShop ? paintedShop : bungalow, bungalow];
  if (hasShop) return [paintedShop, paintedShop, bungalow];
  return townSize === 'village' && storeys === 1 ? [roundhouse, bungalow] : [bungalow, bungalow, concreteHouse];
}

/** Africa south of the Sahel: verandas, coloured iron roofs and painted shops. */
export const african: HouseKit = {
  listHouseTypes,
  width: [5.4, 6.6],
  depth: [5.4, 6.2],
  storeys: [1, 3],
  storeyHeight: STOREY_HEIGHT,
  roofHeight: 2.4,
  gap: 0.9,
  scale: 1.5,
  maxHouseCount: 19,
  palette: {paving: 0xdcb088, wall: 0xb87850, plinth: 0x1c5c3c},
  centrepieces: {
    ...createCityBuildings(TROPICAL_CIVIC),
    marketHall: createMarketHall(TROPICAL_CIVIC),
    clockTower: createClockTower(TROPICAL_CIVIC),
    assemblyHall,
    church: createParishChurch({...TROPICAL_CIVIC, crowns: ['pyramid', 'needle']}),
    mosque: createDomedMosque(TROPICAL_CIVIC, 'bulb'),
    orthodoxChurch: createOrthodoxChurch({...TROPICAL_CIVIC, dome: 'round'}),
  },
};
