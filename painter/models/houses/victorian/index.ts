import {createCityBuildings} from '@veduta/painter/models/houses/centrepieces/cityBuildings';
import {createCourthouse} from '@veduta/painter/models/houses/centrepieces/courthouse';
import {createGrandHotel} from '@veduta/painter/models/houses/centrepieces/grandHotel';
import {createParishChurch} from '@veduta/painter/models/houses/centrepieces/parishChurch';
import {createTownHall} from '@veduta/painter/models/houses/centrepieces/townHall';
import {verandaHouse} from '@veduta/painter/models/houses/common/verandaHouse';
import type {HouseKit, HousePlot} from '@veduta/painter/models/houses/houseKit';
import {CARPENTER_GOTHIC, FEDERAL_CIVIC, type HouseType, recolorHouseType, STOREY_HEIGHT} from '@veduta/painter/models/houses/parts';
import {italianateHouse} from '@veduta/painter/models/houses/victorian/italianateHouse';
import {queenAnneHouse} from '@veduta/painter/models/houses/victorian/queenAnneHouse';

const galleryHouse = recolorHouseType(verandaHouse, queenAnneHouse.palette);

function listHouseTypes({storeys}: HousePlot): HouseType[] {
  return storeys > 2 ? [queenAnneHouse, queenAnneHouse, italianateHouse] : [queenAnneHouse, queenAnneHouse, italianateHouse, galleryHouse];
}

/** Port towns of the nineteenth century: painted timber houses with bays and turrets. */
export const victorian: HouseKit = {
  listHouseTypes,
  width: [5.2, 6],
  depth: [6, 6.8],
  storeys: [2, 3],
  storeyHeight: STOREY_HEIGHT,
  roofHeight: 3,
  gap: 0.3,
  scale: 1.35,
  maxHouseCount: 20,
  palette: {paving: 0xd0c8bc, wall: 0xa89c90, plinth: 0x2c4468},
  centrepieces: {
    ...createCityBuildings(FEDERAL_CIVIC),
    grandHotel: createGrandHotel({...CARPENTER_GOTHIC, crowns: ['pyramid', 'domed']}),
    cityHall: createTownHall(FEDERAL_CIVIC),
    courthouse: createCourthouse(FEDERAL_CIVIC),
    church: createParishChurch(CARPENTER_GOTHIC),
  },
};
