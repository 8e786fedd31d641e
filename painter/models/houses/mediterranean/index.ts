import {createBaroqueChurch} from '@veduta/painter/models/houses/centrepieces/baroqueChurch';
import {createCastle} from '@veduta/painter/models/houses/centrepieces/castle';
import {createCityBuildings} from '@veduta/painter/models/houses/centrepieces/cityBuildings';
import {createClockTower} from '@veduta/painter/models/houses/centrepieces/clockTower';
import {createParishChurch} from '@veduta/painter/models/houses/centrepieces/parishChurch';
import {createTownHall} from '@veduta/painter/models/houses/centrepieces/townHall';
import type {HouseKit, HousePlot} from '@veduta/painter/models/houses/houseKit';
import {ochreHouse} from '@veduta/painter/models/houses/mediterranean/ochreHouse';
import {roofTerraceHouse} from '@veduta/painter/models/houses/mediterranean/roofTerraceHouse';
import {type CivicStyle, CLAY_TILES, type HouseType, listSurfaces, OCHRE_RENDERS, recolorHouseType, STOREY_HEIGHT, WARM_STONES} from '@veduta/painter/models/houses/parts';
import {GREEN_COPPER, PALE_STONE, TERRACOTTA} from '@veduta/painter/models/parts';

const SOUTHERN_BAROQUE: CivicStyle = {
  palette: {
    wall: [...WARM_STONES, ...OCHRE_RENDERS.slice(0, 3)],
    roof: CLAY_TILES,
    trim: [PALE_STONE],
    accent: [TERRACOTTA, TERRACOTTA, GREEN_COPPER, ...listSurfaces('gloss', 0x3c74b0)],
  },
  arch: 'round',
  roofPitch: 0.5,
  crowns: ['pyramid', 'domed'],
  porches: ['arcade'],
  dome: 'pointed',
};
const MEDIEVAL_COMMUNE: CivicStyle = {
  ...SOUTHERN_BAROQUE,
  palette: {...SOUTHERN_BAROQUE.palette, wall: [...WARM_STONES, ...listSurfaces('brick', 0xd8885c)]},
  crowns: ['corbelled', 'pyramid', 'domed'],
  cladding: 'masonry',
};

const stoneHouse = recolorHouseType(ochreHouse, {wall: WARM_STONES});

function listHouseTypes({townSize}: HousePlot): HouseType[] {
  return townSize === 'city' ? [ochreHouse, ochreHouse, ochreHouse, roofTerraceHouse] : [ochreHouse, ochreHouse, stoneHouse, roofTerraceHouse];
}

/** Southern Europe: ochre walls, green shutters and terracotta roofs. */
export const mediterranean: HouseKit = {
  listHouseTypes,
  width: [5.2, 6.6],
  depth: [5.2, 6.2],
  storeys: [2, 4],
  storeyHeight: STOREY_HEIGHT,
  roofHeight: 2.2,
  gap: 0.1,
  scale: 1.35,
  maxHouseCount: 24,
  palette: {paving: 0xd8c2a0, wall: 0xc4a47c, plinth: 0x5c2c28},
  centrepieces: {
    ...createCityBuildings(SOUTHERN_BAROQUE),
    baroqueChurch: createBaroqueChurch(SOUTHERN_BAROQUE),
    romanesqueChurch: createParishChurch({...MEDIEVAL_COMMUNE, crowns: ['pyramid', 'domed']}),
    townHall: createTownHall(MEDIEVAL_COMMUNE),
    clockTower: createClockTower(SOUTHERN_BAROQUE),
    castle: createCastle({...MEDIEVAL_COMMUNE, crowns: ['corbelled']}),
  },
};
