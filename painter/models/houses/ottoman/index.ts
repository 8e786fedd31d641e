import {createCastle} from '@veduta/painter/models/houses/centrepieces/castle';
import {createCityBuildings} from '@veduta/painter/models/houses/centrepieces/cityBuildings';
import {createClockTower} from '@veduta/painter/models/houses/centrepieces/clockTower';
import {createDomedMosque} from '@veduta/painter/models/houses/centrepieces/domedMosque';
import {createOrthodoxChurch} from '@veduta/painter/models/houses/centrepieces/orthodoxChurch';
import {createTownHall} from '@veduta/painter/models/houses/centrepieces/townHall';
import {apartmentBlock} from '@veduta/painter/models/houses/common/apartmentBlock';
import {colonialHouse} from '@veduta/painter/models/houses/common/colonialHouse';
import type {HouseKit, HousePlot} from '@veduta/painter/models/houses/houseKit';
import {konak} from '@veduta/painter/models/houses/ottoman/konak';
import {
  BLUE_PAINTS,
  type CivicStyle,
  CLAY_TILES,
  type HouseType,
  LIMEWASHES,
  listSurfaces,
  OCHRE_RENDERS,
  PASTEL_RENDERS,
  recolorHouseType,
  STOREY_HEIGHT,
  WARM_STONES,
} from '@veduta/painter/models/houses/parts';
import {MARBLE, PALE_STONE, TIMBER} from '@veduta/painter/models/parts';

const OTTOMAN_STONE: CivicStyle = {
  palette: {wall: [...WARM_STONES, PALE_STONE], roof: CLAY_TILES, trim: [PALE_STONE, MARBLE], accent: listSurfaces('roof', 0x7c90ac, 0x6884a4, 0x58a0a0)},
  arch: 'round',
  roofPitch: 0.5,
  crowns: ['lookout', 'lookout', 'domed'],
  porches: ['arcade', 'frontispiece'],
  dome: 'round',
  cladding: 'masonry',
};

const tiledBlock = recolorHouseType(apartmentBlock, {roof: CLAY_TILES, wall: [...PASTEL_RENDERS, ...LIMEWASHES], accent: LIMEWASHES});
const stoneHouse = recolorHouseType(colonialHouse, {wall: [...WARM_STONES, ...LIMEWASHES], accent: [TIMBER, ...BLUE_PAINTS.slice(1)]});

function listHouseTypes({storeys}: HousePlot): HouseType[] {
  if (storeys > 3) return [tiledBlock];
  return storeys === 3 ? [konak, konak, tiledBlock] : [konak, konak, konak, stoneHouse];
}

/** Turkey, the Balkans and the Caucasus: jettied houses under wide, tiled eaves. */
export const ottoman: HouseKit = {
  listHouseTypes,
  width: [5.6, 6.6],
  depth: [5.6, 6.4],
  storeys: [2, 4],
  storeyHeight: STOREY_HEIGHT,
  roofHeight: 2.4,
  gap: 0.8,
  scale: 1.4,
  maxHouseCount: 20,
  palette: {paving: 0xd4c0a4, wall: 0xb8a080, plinth: 0x14585c},
  centrepieces: {
    ...createCityBuildings(OTTOMAN_STONE),
    mosque: createDomedMosque(OTTOMAN_STONE, 'cone'),
    orthodoxChurch: createOrthodoxChurch({...OTTOMAN_STONE, dome: undefined, crowns: ['pyramid']}),
    clockTower: createClockTower(OTTOMAN_STONE),
    townHall: createTownHall({...OTTOMAN_STONE, palette: {...OTTOMAN_STONE.palette, wall: OCHRE_RENDERS}, cladding: undefined}),
    citadel: createCastle({...OTTOMAN_STONE, crowns: ['lookout', 'corbelled']}),
  },
};
