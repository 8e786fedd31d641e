import {createBazaar} from '@veduta/painter/models/houses/centrepieces/bazaar';
import {createCastle} from '@veduta/painter/models/houses/centrepieces/castle';
import {createCityBuildings} from '@veduta/painter/models/houses/centrepieces/cityBuildings';
import {createDomedMosque} from '@veduta/painter/models/houses/centrepieces/domedMosque';
import {createTownHall} from '@veduta/painter/models/houses/centrepieces/townHall';
import {apartmentBlock} from '@veduta/painter/models/houses/common/apartmentBlock';
import {verandaHouse} from '@veduta/painter/models/houses/common/verandaHouse';
import {windCatcherHouse} from '@veduta/painter/models/houses/common/windCatcherHouse';
import type {HouseKit, HousePlot} from '@veduta/painter/models/houses/houseKit';
import {BLUE_PAINTS, type CivicStyle, DARK_WOODS, DESERT_RENDERS, type HouseType, listSurfaces, recolorHouseType, STOREY_HEIGHT} from '@veduta/painter/models/houses/parts';
import {domedHouse} from '@veduta/painter/models/houses/persian/domedHouse';

const TILED_BRICK: CivicStyle = {
  palette: {...domedHouse.palette, trim: listSurfaces('brick', 0xf6e4c0), accent: listSurfaces('gloss', 0x20b4c0, 0x28a0c8, 0x2870c0)},
  arch: 'ogee',
  roofPitch: 0,
  crowns: ['windCatcher', 'domed'],
  porches: ['iwan'],
  dome: 'bulbous',
  cladding: 'masonry',
};

const brickBlock = recolorHouseType(apartmentBlock, {wall: domedHouse.palette.wall, accent: listSurfaces('plaster', 0xfaf5ea, 0x48b0b8)});
const aivanHouse = recolorHouseType(verandaHouse, {wall: DESERT_RENDERS, roof: listSurfaces('roof', 0xb0b8c0, 0xb86850), trim: BLUE_PAINTS, accent: DARK_WOODS});

function listHouseTypes({storeys}: HousePlot): HouseType[] {
  return storeys > 2 ? [brickBlock, brickBlock, windCatcherHouse, domedHouse] : [domedHouse, domedHouse, windCatcherHouse, aivanHouse];
}

/** Iran and Central Asia: buff brick and turquoise tile. */
export const persian: HouseKit = {
  listHouseTypes,
  width: [5.6, 6.8],
  depth: [5.6, 6.4],
  storeys: [1, 4],
  storeyHeight: STOREY_HEIGHT,
  roofHeight: 2.6,
  gap: 0.3,
  scale: 1.35,
  maxHouseCount: 21,
  palette: {paving: 0xd8bc98, wall: 0xc09868, plinth: 0x184888},
  centrepieces: {
    ...createCityBuildings(TILED_BRICK),
    mosque: createDomedMosque(TILED_BRICK, 'bulb'),
    bazaar: createBazaar(TILED_BRICK),
    citadel: createCastle(TILED_BRICK),
    mansion: createTownHall(TILED_BRICK),
  },
};
