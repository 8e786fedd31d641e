import {burgherHouse} from '@veduta/painter/models/houses/centralEuropean/burgherHouse';
import {createCastle} from '@veduta/painter/models/houses/centrepieces/castle';
import {createCityBuildings} from '@veduta/painter/models/houses/centrepieces/cityBuildings';
import {createClockTower} from '@veduta/painter/models/houses/centrepieces/clockTower';
import {createParishChurch} from '@veduta/painter/models/houses/centrepieces/parishChurch';
import {createTownHall} from '@veduta/painter/models/houses/centrepieces/townHall';
import {halfTimberedHouse} from '@veduta/painter/models/houses/common/halfTimberedHouse';
import {shutteredHouse} from '@veduta/painter/models/houses/common/shutteredHouse';
import {tenement} from '@veduta/painter/models/houses/common/tenement';
import type {HouseKit, HousePlot} from '@veduta/painter/models/houses/houseKit';
import {type CivicStyle, CLAY_TILES, COPPER_ROOFS, type HouseType, LIMEWASHES, listSurfaces, RED_BRICKS, STOREY_HEIGHT, WARM_STONES} from '@veduta/painter/models/houses/parts';
import {PALE_STONE} from '@veduta/painter/models/parts';

const BAROQUE_CIVIC: CivicStyle = {
  palette: {wall: listSurfaces('plaster', 0xf6d488, 0xfaecd0, 0xf2bca8, 0xf8e0b0), roof: CLAY_TILES, trim: LIMEWASHES, accent: COPPER_ROOFS},
  arch: 'round',
  roofPitch: 1.15,
  crowns: ['baroque', 'baroque', 'onion', 'turreted', 'needle'],
  porches: ['arcade', 'frontispiece'],
  gables: ['scroll', 'stepped', 'bell'],
};
const GOTHIC_STONE: CivicStyle = {
  ...BAROQUE_CIVIC,
  palette: {...BAROQUE_CIVIC.palette, wall: [...WARM_STONES, ...RED_BRICKS.slice(0, 2)], trim: [PALE_STONE]},
  arch: 'pointed',
  gables: undefined,
  cladding: 'masonry',
};

function listHouseTypes({storeys, townSize}: HousePlot): HouseType[] {
  if (townSize === 'city') return storeys > 3 ? [tenement] : [tenement, burgherHouse];
  if (townSize === 'village') return [shutteredHouse, shutteredHouse, halfTimberedHouse];
  return [burgherHouse, burgherHouse, halfTimberedHouse, shutteredHouse, tenement];
}

/** Central Europe: pastel gables, timber frames and steep red roofs. */
export const centralEuropean: HouseKit = {
  listHouseTypes,
  width: [5.2, 6.4],
  depth: [5.8, 6.6],
  storeys: [2, 4],
  storeyHeight: STOREY_HEIGHT,
  roofHeight: 3.8,
  gap: 0,
  scale: 1.3,
  maxHouseCount: 19,
  palette: {paving: 0xd0c0ac, wall: 0xb09c84, plinth: 0x2c5444},
  centrepieces: {
    ...createCityBuildings(BAROQUE_CIVIC),
    townHall: createTownHall(BAROQUE_CIVIC),
    baroqueChurch: createParishChurch(BAROQUE_CIVIC),
    gothicChurch: createParishChurch(GOTHIC_STONE),
    clockTower: createClockTower(GOTHIC_STONE),
    castle: createCastle({...BAROQUE_CIVIC, gables: ['stepped']}),
  },
};
