import {
  addOpenShop,
  addOriel,
  addPitchedRoof,
  addWalls,
  addWindowHood,
  DARK_WOODS,
  type HouseType,
  listSurfaces,
  RED_BRICKS,
  STOREY_HEIGHT,
} from '@veduta/painter/models/houses/parts';
import {LIMESTONE} from '@veduta/painter/models/parts';

/** A Kathmandu Valley house of red brick, with carved windows under wide, tiled eaves. */
export const newarHouse: HouseType = {
  palette: {wall: RED_BRICKS, roof: listSurfaces('tile', 0xa86048, 0x945844), trim: DARK_WOODS, accent: DARK_WOODS},
  build(builder, house) {
    const {roof, trim, width, depth, storeys} = house;
    addWalls(builder, house, {
      cladding: 'masonry',
      bands: LIMESTONE,
      windows: {hasBars: true},
      addShop: addOpenShop,
      decorateWindow: () => addWindowHood(builder, trim, {width: 1.45}),
    });
    addPitchedRoof(builder, house, {form: 'sideGable', rise: 1.7, overhang: 0.6, bargeboard: trim});
    if (storeys > 2) addOriel(builder, trim, {width: width * 0.55, roof, y: STOREY_HEIGHT + 0.3, z: depth / 2});
  },
};
