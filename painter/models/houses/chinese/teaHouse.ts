import {
  addLanternShop,
  addPaperLantern,
  addSkirtRoof,
  addWalls,
  addWing,
  DARK_WOODS,
  GREY_TILES,
  type HouseType,
  listSurfaces,
  STOREY_HEIGHT,
} from '@veduta/painter/models/houses/parts';
import {insetPolygon} from '@veduta/painter/models/kit';
import {addCurvedRoof} from '@veduta/painter/models/parts';

/** A timber shop with red posts, lattice windows and lanterns, under upturned eaves. */
export const teaHouse: HouseType = {
  palette: {
    wall: listSurfaces('plaster', 0xf8ecd4, 0xf0d8a8),
    roof: [...GREY_TILES, ...listSurfaces('tile', 0x3c8470)],
    trim: listSurfaces('wood', 0xb83428, 0x984030),
    accent: DARK_WOODS,
  },
  build(builder, house) {
    addWing(builder, house, {width: house.width - 0.8, depth: house.depth - 0.8}, body => {
      const {roof, trim, plan, width, depth, height, storeys} = body;
      addWalls(builder, body, {windows: {spacing: 1.4, width: 0.95, hasBars: true}, corners: trim, bands: trim, base: trim, addShop: addLanternShop});
      if (storeys > 1) addSkirtRoof(builder, body, {y: STOREY_HEIGHT + 0.55, projection: 0.75});
      addCurvedRoof(builder, roof, {width: width + 1.7, depth: depth + 1.7, height: 1.9, topWidth: width * 0.55, y: height});
      builder.repeatAt(insetPolygon(plan, -0.5), () => addPaperLantern(builder, {y: height - 0.4}));
    });
  },
};
