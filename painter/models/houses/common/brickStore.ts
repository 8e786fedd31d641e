import {
  addBracketedCornice,
  addFlatRoof,
  addShapedGable,
  addSkylight,
  addVentilationUnit,
  addWalls,
  addWindowHood,
  DOOR_PAINTS,
  FELT_DECKS,
  type HouseType,
  listSurfaces,
  RED_BRICKS,
} from '@veduta/painter/models/houses/parts';
import type {ArchShape} from '@veduta/painter/models/kit';

/** A main-street block: a shop under tall windows, a bracketed cornice and a flat roof. */
export const brickStore: HouseType = {
  palette: {
    wall: [...RED_BRICKS, ...listSurfaces('brick', 0xd88c5c, 0xecd4a4, 0xf0e4d0, 0x78a8a0)],
    roof: FELT_DECKS,
    trim: listSurfaces('plaster', 0xfaf0dc, 0xf0e0c0),
    accent: DOOR_PAINTS,
  },
  build(builder, house) {
    const {random} = builder;
    const {trim, width, depth, height} = house;
    const shape = random.pickItem<ArchShape>(['flat', 'segmental', 'round']);
    addWalls(builder, house, {
      cladding: 'masonry',
      windows: {spacing: 1.55, height: 1.3, shape, hasBars: true},
      decorateWindow() {
        if (shape === 'flat') addWindowHood(builder, trim);
      },
    });
    addFlatRoof(builder, house, {items: [addVentilationUnit, addSkylight]});
    addBracketedCornice(builder, trim, house);
    if (random.nextBoolean(0.45)) addShapedGable(builder, house, {shape: random.pickItem(['stepped', 'neck']), width: width * 0.55, height: 1.1, y: height + 0.8, z: depth / 2});
  },
};
