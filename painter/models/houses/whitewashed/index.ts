import {createBaroqueChurch} from '@veduta/painter/models/houses/centrepieces/baroqueChurch';
import {createCastle} from '@veduta/painter/models/houses/centrepieces/castle';
import {createCityBuildings} from '@veduta/painter/models/houses/centrepieces/cityBuildings';
import {createClockTower} from '@veduta/painter/models/houses/centrepieces/clockTower';
import {createCourtyardMosque} from '@veduta/painter/models/houses/centrepieces/courtyardMosque';
import {createOrthodoxChurch} from '@veduta/painter/models/houses/centrepieces/orthodoxChurch';
import {createWindmill} from '@veduta/painter/models/houses/centrepieces/windmill';
import type {HouseKit, HousePlot} from '@veduta/painter/models/houses/houseKit';
import {
  BLUE_PAINTS,
  type CivicStyle,
  CLAY_TILES,
  type HouseType,
  LIMEWASHES,
  listSurfaces,
  STOREY_HEIGHT,
  TERRACE_DECKS,
  THATCHES,
  WARM_STONES,
} from '@veduta/painter/models/houses/parts';
import {cubicHouse} from '@veduta/painter/models/houses/whitewashed/cubicHouse';
import {tiledHouse} from '@veduta/painter/models/houses/whitewashed/tiledHouse';
import {TERRACOTTA} from '@veduta/painter/models/parts';

const LIMEWASHED: CivicStyle = {
  palette: {wall: LIMEWASHES, roof: CLAY_TILES, trim: listSurfaces('plaster', 0xffffff, 0xf2d080), accent: listSurfaces('gloss', 0x2468c8, 0x2c84d4)},
  arch: 'round',
  roofPitch: 0.45,
  crowns: ['domed', 'domed', 'pyramid'],
  porches: ['arcade'],
  dome: 'round',
};
const SEA_FORT: CivicStyle = {
  ...LIMEWASHED,
  palette: {...LIMEWASHED.palette, wall: WARM_STONES, roof: TERRACE_DECKS},
  roofPitch: 0,
  crowns: ['corbelled'],
  cladding: 'masonry',
};

function listHouseTypes({townSize}: HousePlot): HouseType[] {
  return townSize === 'city' ? [cubicHouse, cubicHouse, tiledHouse] : [cubicHouse, cubicHouse, cubicHouse, tiledHouse];
}

/** The Aegean, Andalusia and the North African coast: white cubes with blue joinery. */
export const whitewashed: HouseKit = {
  listHouseTypes,
  width: [5.2, 6.4],
  depth: [5, 6],
  storeys: [1, 3],
  storeyHeight: STOREY_HEIGHT,
  roofHeight: 1.8,
  gap: 0.2,
  scale: 1.4,
  maxHouseCount: 25,
  palette: {paving: 0xd0c4b4, wall: 0xc8b498, plinth: 0x1c5498},
  centrepieces: {
    ...createCityBuildings(LIMEWASHED),
    orthodoxChurch: createOrthodoxChurch({...LIMEWASHED, palette: {...LIMEWASHED.palette, roof: [...LIMEWASHES, TERRACOTTA]}, gables: ['bell']}),
    baroqueChurch: createBaroqueChurch(LIMEWASHED),
    mosque: createCourtyardMosque({...LIMEWASHED, arch: 'ogee'}),
    clockTower: createClockTower(LIMEWASHED),
    windmill: createWindmill({...LIMEWASHED.palette, accent: [...THATCHES, ...BLUE_PAINTS]}),
    seaFort: createCastle(SEA_FORT),
  },
};
