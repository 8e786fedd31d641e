import {createGardenPavilion} from '@veduta/painter/models/houses/centrepieces/gardenPavilion';
import {createGateTower} from '@veduta/painter/models/houses/centrepieces/gateTower';
import {createRoofedMuseum} from '@veduta/painter/models/houses/centrepieces/museum';
import {createPagodaTemple} from '@veduta/painter/models/houses/centrepieces/pagodaTemple';
import {huizhouHouse} from '@veduta/painter/models/houses/chinese/huizhouHouse';
import {teaHouse} from '@veduta/painter/models/houses/chinese/teaHouse';
import {apartmentBlock} from '@veduta/painter/models/houses/common/apartmentBlock';
import {signboardBlock} from '@veduta/painter/models/houses/common/signboardBlock';
import type {HouseKit, HousePlot} from '@veduta/painter/models/houses/houseKit';
import {CLAY_TILES, FELT_DECKS, GREY_TILES, type HouseType, listSurfaces, type Palette, recolorHouseType, STOREY_HEIGHT} from '@veduta/painter/models/houses/parts';

const IMPERIAL_PALETTE: Palette = {
  wall: listSurfaces('plaster', 0xf8ecd4, 0xf0c868),
  roof: [...GREY_TILES.slice(0, 2), ...listSurfaces('tile', 0xe8a830, 0x388c70)],
  trim: listSurfaces('wood', 0xc03428, 0xa83028),
  accent: listSurfaces('wood', 0x2c8c8c, 0xf0bd45),
};

const residentialBlock = recolorHouseType(apartmentBlock, {roof: [...GREY_TILES, ...CLAY_TILES.slice(0, 1), ...FELT_DECKS]});

function listHouseTypes({storeys, hasShop}: HousePlot): HouseType[] {
  if (storeys > 3) return hasShop ? [residentialBlock, signboardBlock] : [residentialBlock];
  if (storeys === 3) return [teaHouse, huizhouHouse, residentialBlock];
  return hasShop ? [teaHouse, teaHouse, huizhouHouse] : [huizhouHouse, huizhouHouse, teaHouse];
}

/** China: grey tiles, white walls and red lanterns before blocks of flats. */
export const chinese: HouseKit = {
  listHouseTypes,
  width: [5.8, 7],
  depth: [5.2, 6],
  storeys: [2, 5],
  storeyHeight: STOREY_HEIGHT,
  roofHeight: 2.7,
  gap: 0.4,
  scale: 1.35,
  maxHouseCount: 18,
  palette: {paving: 0xc8c0b4, wall: 0x989ca0, plinth: 0x8c2020},
  centrepieces: {
    museum: createRoofedMuseum(IMPERIAL_PALETTE),
    pagodaTemple: createPagodaTemple(IMPERIAL_PALETTE, 8),
    drumTower: createGateTower(IMPERIAL_PALETTE),
    gardenPavilion: createGardenPavilion(IMPERIAL_PALETTE),
  },
};
