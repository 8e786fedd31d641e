import {
  addPitchedRoof,
  addRecessedBody,
  addShelteredShop,
  addVeranda,
  addWalls,
  DOOR_PAINTS,
  type HouseType,
  LIMEWASHES,
  listSurfaces,
  RED_BRICKS,
} from '@veduta/painter/models/houses/parts';

const VERANDA_DEPTH = 1.1;

/** A terrace or a shop with a cast-iron veranda between party walls, under an ornamental parapet. */
export const laceTerrace: HouseType = {
  palette: {
    wall: [...listSurfaces('plaster', 0xf6e0b0, 0xf0c0a0, 0xb8d4c8), ...RED_BRICKS.slice(0, 2)],
    roof: listSurfaces('roof', 0xb84c3c, 0x488068, 0xb4c0c8),
    trim: LIMEWASHES,
    accent: DOOR_PAINTS,
  },
  build(builder, house) {
    addRecessedBody(builder, house, VERANDA_DEPTH, body => {
      const {wall, trim, storeys} = body;
      addWalls(builder, body, {windows: {height: 1.35, hasBars: true}, corners: trim, bands: trim, addShop: addShelteredShop});
      addPitchedRoof(builder, body, {form: 'frontGable', rise: 1.4, gable: builder.random.pickItem(['neck', 'scroll', 'stepped']), chimney: wall});
      addVeranda(builder, body, {depth: VERANDA_DEPTH, levelCount: Math.min(2, storeys)});
    });
  },
};
