import {
  addLanternShop,
  addLeanToRoof,
  addPaperLantern,
  addPitchedRoof,
  addWalls,
  DARK_WOODS,
  type HouseType,
  listSurfaces,
  SHUTTER_PAINTS,
  STOREY_HEIGHT,
} from '@veduta/painter/models/houses/parts';
import {PALE_STONE} from '@veduta/painter/models/parts';

/** A low, ochre trading house under old tiles, hung with lanterns. */
export const merchantHouse: HouseType = {
  palette: {wall: listSurfaces('plaster', 0xf6c040, 0xf8d068, 0xf0b448), roof: listSurfaces('tile', 0xb06848, 0x985c48, 0xc8744c), trim: DARK_WOODS, accent: SHUTTER_PAINTS},
  maxStoreys: 2,
  build(builder, house) {
    const {accent, width, depth, height, storeys} = house;
    addWalls(builder, house, {windows: {shutters: accent}, addShop: addLanternShop});
    addPitchedRoof(builder, {...house, trim: PALE_STONE}, {form: 'sideGable', rise: 1.8, gable: 'spout'});
    if (storeys > 1) addLeanToRoof(builder, house.roof, {width, depth: 0.9, y: STOREY_HEIGHT + 0.45, z: depth / 2});
    builder.repeatAlong({length: width, count: 3, y: height - 0.5, z: depth / 2 + 0.45}, () => addPaperLantern(builder, {scale: 0.85}));
  },
};
