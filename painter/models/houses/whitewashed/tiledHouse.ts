import {addPitchedRoof, addWalls, BLUE_PAINTS, CLAY_TILES, type HouseType, LIMEWASHES, listSurfaces} from '@veduta/painter/models/houses/parts';
import {addBalcony, addWindowBox} from '@veduta/painter/models/parts';

/** A white house with a painted dado and window surrounds, under a low tiled roof. */
export const tiledHouse: HouseType = {
  palette: {wall: LIMEWASHES, roof: CLAY_TILES, trim: listSurfaces('plaster', 0xf0bc48, 0x3880cc), accent: BLUE_PAINTS},
  build(builder, house) {
    const {random} = builder;
    addWalls(builder, house, {
      windows: {spacing: 1.9, width: 0.7},
      base: house.trim,
      corners: house.trim,
      decorateWindow({storey, isFront}) {
        if (storey > 0 && isFront) addBalcony(builder, house.wall, {width: 1.2, y: 0.65});
        if (random.nextBoolean(0.35)) addWindowBox(builder, {y: 0.7});
      },
    });
    addPitchedRoof(builder, house, {form: random.pickItem(['hip', 'sideGable']), rise: 1.3, overhang: 0.2, chimney: house.wall});
  },
};
