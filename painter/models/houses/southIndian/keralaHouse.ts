import {
  addHipAndGableRoof,
  addOpenShop,
  addSkirtRoof,
  addWalls,
  addWing,
  CLAY_TILES,
  DARK_WOODS,
  type HouseType,
  LIMEWASHES,
  listSurfaces,
  STOREY_HEIGHT,
} from '@veduta/painter/models/houses/parts';
import {RED_BRICK} from '@veduta/painter/models/parts';

/** A house for the monsoon, with a steep hip-and-gable roof and a tiled skirt over its ground floor. */
export const keralaHouse: HouseType = {
  palette: {wall: [...LIMEWASHES, ...listSurfaces('plaster', 0xf8dc90, 0xf4c0a0)], roof: CLAY_TILES, trim: DARK_WOODS, accent: DARK_WOODS},
  maxStoreys: 2,
  build(builder, house) {
    addWing(builder, house, {width: house.width - 0.6, depth: house.depth - 0.6}, body => {
      addWalls(builder, body, {base: RED_BRICK, windows: {height: 1.2, shutters: body.accent}, addShop: addOpenShop});
      addHipAndGableRoof(builder, body, {rise: 2.4, overhang: 0.6});
      if (body.storeys > 1 && !body.hasShop) addSkirtRoof(builder, body, {y: STOREY_HEIGHT + 0.6, projection: 0.85});
    });
  },
};
