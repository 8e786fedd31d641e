import {
  addLanternShop,
  addLeanToRoof,
  addPaperLantern,
  addPitchedRoof,
  addWalls,
  DARK_WOODS,
  GREY_TILES,
  type HouseType,
  LIMEWASHES,
  listSurfaces,
  STOREY_HEIGHT,
} from '@veduta/painter/models/houses/parts';
import {shadeSurface} from '@veduta/painter/models/kit';
import {GRANITE} from '@veduta/painter/models/parts';

/** A white house under grey tiles, between stepped fire walls. */
export const huizhouHouse: HouseType = {
  palette: {wall: [...LIMEWASHES, ...LIMEWASHES, ...listSurfaces('brick', 0xc4c4c4)], roof: GREY_TILES, trim: DARK_WOODS, accent: listSurfaces('wood', 0xc03428)},
  build(builder, house) {
    const {roof, width, depth, storeys, hasShop} = house;
    addWalls(builder, house, {windows: {height: 1, hasBars: true}, base: GRANITE, addShop: addLanternShop});
    addPitchedRoof(builder, {...house, trim: shadeSurface(roof, 0.8)}, {form: 'sideGable', rise: 1.9, gable: 'stepped'});
    if (storeys > 1) addLeanToRoof(builder, roof, {width: hasShop ? width : 2.8, depth: 0.85, y: STOREY_HEIGHT + 0.5, z: depth / 2});
    if (!hasShop) builder.mirrorX(() => addPaperLantern(builder, {x: 1, y: 1.7, z: depth / 2 + 0.55}));
  },
};
