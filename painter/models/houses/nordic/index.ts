import {createCityBuildings} from '@veduta/painter/models/houses/centrepieces/cityBuildings';
import {createGrandHotel} from '@veduta/painter/models/houses/centrepieces/grandHotel';
import {createParishChurch} from '@veduta/painter/models/houses/centrepieces/parishChurch';
import {createTownHall} from '@veduta/painter/models/houses/centrepieces/townHall';
import {tenement} from '@veduta/painter/models/houses/common/tenement';
import {timberHouse} from '@veduta/painter/models/houses/common/timberHouse';
import type {HouseKit, HousePlot} from '@veduta/painter/models/houses/houseKit';
import {turfCabin} from '@veduta/painter/models/houses/nordic/turfCabin';
import {
  type CivicStyle,
  CLAY_TILES,
  COPPER_ROOFS,
  type HouseType,
  LIMEWASHES,
  listSurfaces,
  recolorHouseType,
  RED_BRICKS,
  SLATES,
  STOREY_HEIGHT,
} from '@veduta/painter/models/houses/parts';
import {GREEN_COPPER, PALE_STONE, TERRACOTTA} from '@veduta/painter/models/parts';

const PAINTED_TIMBER: CivicStyle = {
  palette: {wall: listSurfaces('wood', 0xfaf5ea, 0xfaf5ea, 0xb8382e, 0xf2c868), roof: [...SLATES, TERRACOTTA], trim: LIMEWASHES, accent: COPPER_ROOFS},
  arch: 'round',
  roofPitch: 1.1,
  crowns: ['needle', 'needle', 'staged', 'baroque'],
  porches: ['frontispiece', 'portico'],
  cladding: 'clapboards',
};
const NATIONAL_ROMANTIC: CivicStyle = {
  ...PAINTED_TIMBER,
  palette: {wall: [...RED_BRICKS, ...listSurfaces('plaster', 0xf2c868)], roof: COPPER_ROOFS, trim: [PALE_STONE], accent: COPPER_ROOFS},
  gables: ['stepped', 'spout'],
  cladding: 'masonry',
};

const renderedHouse = recolorHouseType(tenement, {
  wall: listSurfaces('plaster', 0xf0b848, 0xd86c48, 0xf4dcb0, 0x6c9cc4, 0xe89858, 0xc85044),
  roof: [...SLATES, ...CLAY_TILES, GREEN_COPPER],
});

function listHouseTypes({storeys, hasShop, townSize}: HousePlot): HouseType[] {
  if (storeys > 2) return townSize === 'city' ? [renderedHouse, renderedHouse, timberHouse] : [renderedHouse, timberHouse];
  return townSize === 'village' && storeys === 1 && !hasShop ? [timberHouse, turfCabin] : [timberHouse];
}

/** The far north and south: red, ochre and white timber houses. */
export const nordic: HouseKit = {
  listHouseTypes,
  width: [5, 6.2],
  depth: [5.4, 6.4],
  storeys: [1, 4],
  storeyHeight: STOREY_HEIGHT,
  roofHeight: 3.4,
  gap: 0.7,
  scale: 1.4,
  maxHouseCount: 20,
  palette: {paving: 0xbcb8b0, wall: 0x84889c, plinth: 0x7c2428},
  centrepieces: {
    ...createCityBuildings(NATIONAL_ROMANTIC),
    timberChurch: createParishChurch(PAINTED_TIMBER),
    townHall: createTownHall(NATIONAL_ROMANTIC),
    timberHall: createTownHall(PAINTED_TIMBER),
    grandHotel: createGrandHotel({...PAINTED_TIMBER, crowns: ['pyramid', 'needle']}),
  },
};
