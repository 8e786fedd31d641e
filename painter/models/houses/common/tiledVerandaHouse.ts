import {verandaHouse} from '@veduta/painter/models/houses/common/verandaHouse';
import {CLAY_TILES, DARK_WOODS, LIMEWASHES, recolorHouseType, TROPICAL_PAINTS} from '@veduta/painter/models/houses/parts';

/** A South Asian house with a pillared veranda under clay tiles. */
export const tiledVerandaHouse = recolorHouseType(verandaHouse, {wall: [...TROPICAL_PAINTS, ...LIMEWASHES], roof: CLAY_TILES, accent: DARK_WOODS});
