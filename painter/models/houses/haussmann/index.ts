import {createChateau, createCityBuildings, createTownHall} from '@veduta/painter/models/houses/centrepieces';
import {halfTimberedHouse} from '@veduta/painter/models/houses/common/halfTimberedHouse';
import {shutteredHouse} from '@veduta/painter/models/houses/common/shutteredHouse';
import {apartmentHouse} from '@veduta/painter/models/houses/haussmann/apartmentHouse';
import {chateau} from '@veduta/painter/models/houses/haussmann/chateau';
import {gothicChurch} from '@veduta/painter/models/houses/haussmann/gothicChurch';
import {townHall} from '@veduta/painter/models/houses/haussmann/townHall';
import type {HouseKit, HousePlot} from '@veduta/painter/models/houses/houseKit';
import {type CivicStyle, COPPER_ROOFS, type HouseType, listSurfaces, recolorHouseType, SLATES, WARM_STONES} from '@veduta/painter/models/houses/parts';
import {LIMESTONE, PALE_STONE, SLATE} from '@veduta/painter/models/parts';

const PROVINCIAL_ROOFS = [SLATE, ...SLATES, ...listSurfaces('tile', 0xb0684c, 0xc07850)];

const BEAUX_ARTS: CivicStyle = {
  palette: {wall: [LIMESTONE, ...WARM_STONES], roof: [SLATE, ...SLATES], trim: [PALE_STONE], accent: COPPER_ROOFS},
  arch: 'round',
  roofPitch: 0.85,
  crowns: ['domed', 'staged', 'needle'],
  porches: ['portico', 'arcade'],
  dome: 'pointed',
};

const villageHouse = recolorHouseType(shutteredHouse, {
  wall: [...WARM_STONES, ...apartmentHouse.palette.wall.slice(0, 3)],
  roof: PROVINCIAL_ROOFS,
  accent: listSurfaces('wood', 0x78a4c8, 0x88b098, 0xa84848, 0x9c98c8),
});
const timberFramedHouse = recolorHouseType(halfTimberedHouse, {roof: PROVINCIAL_ROOFS});

function listHouseTypes({storeys, townSize}: HousePlot): HouseType[] {
  if (townSize === 'city' || storeys > 3) return [apartmentHouse];
  return townSize === 'village' ? [villageHouse, villageHouse, villageHouse, timberFramedHouse] : [villageHouse, villageHouse, apartmentHouse, apartmentHouse, timberFramedHouse];
}

/** France: cream stone terraces under blue zinc roofs, and shuttered houses in the provinces. */
export const haussmann: HouseKit = {
  listHouseTypes,
  width: [7, 8.5],
  depth: [7, 8],
  storeys: [3, 5],
  storeyHeight: 2,
  roofHeight: 3.9,
  gap: 0,
  scale: 1,
  maxHouseCount: 16,
  palette: {paving: 0xcfbfae, wall: 0xc8b08c, plinth: 0x27405f},
  centrepieces: {
    ...createCityBuildings(BEAUX_ARTS),
    townHall: {...createTownHall(BEAUX_ARTS), release1: townHall},
    gothicChurch,
    chateau: {...createChateau(BEAUX_ARTS), release1: chateau},
  },
};
