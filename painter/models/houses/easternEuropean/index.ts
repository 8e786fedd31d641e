import {createCityBuildings} from '@veduta/painter/models/houses/centrepieces/cityBuildings';
import {createClockTower} from '@veduta/painter/models/houses/centrepieces/clockTower';
import {createCourthouse} from '@veduta/painter/models/houses/centrepieces/courthouse';
import {createDomedMosque} from '@veduta/painter/models/houses/centrepieces/domedMosque';
import {createOrthodoxChurch} from '@veduta/painter/models/houses/centrepieces/orthodoxChurch';
import {createTownHall} from '@veduta/painter/models/houses/centrepieces/townHall';
import {classicalHouse} from '@veduta/painter/models/houses/easternEuropean/classicalHouse';
import {izba} from '@veduta/painter/models/houses/easternEuropean/izba';
import {panelBlock} from '@veduta/painter/models/houses/easternEuropean/panelBlock';
import type {HouseKit, HousePlot} from '@veduta/painter/models/houses/houseKit';
import {type CivicStyle, COPPER_ROOFS, type HouseType, LIMEWASHES, listSurfaces, RED_BRICKS, STOREY_HEIGHT} from '@veduta/painter/models/houses/parts';
import {GOLD} from '@veduta/painter/models/parts';

const NEOCLASSICAL: CivicStyle = {
  palette: {...classicalHouse.palette, accent: [GOLD, ...COPPER_ROOFS]},
  arch: 'round',
  roofPitch: 0.6,
  crowns: ['staged', 'domed', 'needle'],
  porches: ['portico'],
};
const ONION_DOMED: CivicStyle = {
  ...NEOCLASSICAL,
  palette: {
    wall: [...LIMEWASHES, ...listSurfaces('plaster', 0xa8d0e8, 0xf8dc90, 0xc8664c)],
    roof: listSurfaces('roof', 0x489078, 0x4878b0),
    trim: LIMEWASHES,
    accent: [GOLD, GOLD, ...listSurfaces('gloss', 0x3068c0, 0x309070)],
  },
  crowns: ['onion', 'needle', 'baroque'],
  gables: ['bell'],
  dome: 'onion',
};

function listHouseTypes({storeys, hasShop, townSize}: HousePlot): HouseType[] {
  if (storeys > 3) return [panelBlock, panelBlock, classicalHouse];
  if (hasShop || townSize === 'city') return [classicalHouse];
  return townSize === 'village' ? [izba] : [izba, izba, classicalHouse];
}

/** Eastern Europe and northern Asia: timber cottages, Neoclassical streets and panel blocks. */
export const easternEuropean: HouseKit = {
  listHouseTypes,
  width: [5.8, 7],
  depth: [5.4, 6.2],
  storeys: [1, 5],
  storeyHeight: STOREY_HEIGHT,
  roofHeight: 2.8,
  gap: 0.7,
  scale: 1.35,
  maxHouseCount: 17,
  palette: {paving: 0xc8c0b4, wall: 0xa89888, plinth: 0x1c4470},
  centrepieces: {
    ...createCityBuildings(NEOCLASSICAL),
    orthodoxChurch: createOrthodoxChurch(ONION_DOMED),
    mosque: createDomedMosque({...ONION_DOMED, dome: 'pointed'}, 'cone'),
    townHall: createTownHall(NEOCLASSICAL),
    theatre: createCourthouse(NEOCLASSICAL),
    fireTower: createClockTower({...NEOCLASSICAL, palette: {...NEOCLASSICAL.palette, wall: RED_BRICKS}, cladding: 'masonry'}),
  },
};
