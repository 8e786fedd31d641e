import {createGardenPavilion} from '@veduta/painter/models/houses/centrepieces/gardenPavilion';
import {createGateTower} from '@veduta/painter/models/houses/centrepieces/gateTower';
import {createRoofedMuseum} from '@veduta/painter/models/houses/centrepieces/museum';
import {createPagodaTemple} from '@veduta/painter/models/houses/centrepieces/pagodaTemple';
import {apartmentBlock} from '@veduta/painter/models/houses/common/apartmentBlock';
import {signboardBlock} from '@veduta/painter/models/houses/common/signboardBlock';
import type {HouseKit, HousePlot} from '@veduta/painter/models/houses/houseKit';
import {brickVilla} from '@veduta/painter/models/houses/korean/brickVilla';
import {hanok} from '@veduta/painter/models/houses/korean/hanok';
import {GREY_TILES, type HouseType, LIMEWASHES, listSurfaces, type Palette, recolorHouseType, STOREY_HEIGHT} from '@veduta/painter/models/houses/parts';

const DANCHEONG_PALETTE: Palette = {
  wall: listSurfaces('plaster', 0x58a890, 0xf8ecd4),
  roof: GREY_TILES,
  trim: listSurfaces('wood', 0xa83c30),
  accent: listSurfaces('wood', 0x30a088),
};

const farmhouse = recolorHouseType(hanok, {roof: listSurfaces('roof', 0x3878c0, 0xe07040)});
const commercialBlock = recolorHouseType(signboardBlock, {roof: brickVilla.palette.roof});
const whiteBlock = recolorHouseType(apartmentBlock, {wall: LIMEWASHES, roof: brickVilla.palette.roof});

function listHouseTypes({storeys, hasShop, townSize}: HousePlot): HouseType[] {
  if (storeys > 2) return hasShop ? [commercialBlock, commercialBlock, brickVilla] : [brickVilla, whiteBlock];
  return townSize === 'village' ? [hanok, farmhouse] : [hanok, hanok, brickVilla];
}

/** Korea: hanok, brick villas with green roofs, and blocks covered in signs. */
export const korean: HouseKit = {
  listHouseTypes,
  width: [5.8, 6.8],
  depth: [5.2, 6],
  storeys: [1, 5],
  storeyHeight: STOREY_HEIGHT,
  roofHeight: 2.6,
  gap: 0.5,
  scale: 1.4,
  maxHouseCount: 18,
  palette: {paving: 0xc8c4b8, wall: 0xa0a0a0, plinth: 0x1c4c5c},
  centrepieces: {
    museum: createRoofedMuseum(DANCHEONG_PALETTE),
    townGate: createGateTower(DANCHEONG_PALETTE),
    gardenPavilion: createGardenPavilion(DANCHEONG_PALETTE),
    pagodaTemple: createPagodaTemple(DANCHEONG_PALETTE),
  },
};
