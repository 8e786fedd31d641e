import {addOpenShop, addWalls, addWing, DARK_WOODS, GREY_TILES, type HouseType, LIMEWASHES, listSurfaces} from '@veduta/painter/models/houses/parts';
import type {Surface} from '@veduta/painter/models/kit';
import {addCurvedRoof, GRANITE} from '@veduta/painter/models/parts';

const PAPER_DOOR: Surface = {color: 0xf4e4c0, material: 'window', emission: 0.85};

/** A pine-framed house on a stone footing, with paper doors under a sweeping roof with white-edged eaves. */
export const hanok: HouseType = {
  palette: {wall: LIMEWASHES, roof: GREY_TILES, trim: listSurfaces('wood', 0xb87840, 0x9c6038), accent: DARK_WOODS},
  maxStoreys: 2,
  build(builder, house) {
    addWing(builder, house, {width: house.width - 0.8, depth: house.depth - 1}, body => {
      const {wall, roof, trim, width, depth, height} = body;
      const windows = {spacing: 1.5, width: 1, height: 1.15, glass: PAPER_DOOR, hasBars: true};
      addWalls(builder, body, {windows, corners: trim, bands: trim, base: GRANITE, addShop: addOpenShop});
      addCurvedRoof(builder, roof, {width: width + 1.8, depth: depth + 1.8, height: 1.7, topWidth: width * 0.7, fascia: wall, cornerLift: 0.55, y: height});
    });
  },
};
