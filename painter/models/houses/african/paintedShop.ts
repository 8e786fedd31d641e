import {addOpenShop, addPitchedRoof, addWalls, DOOR_PAINTS, type HouseType, LIMEWASHES, STOREY_HEIGHT, TIN_ROOFS, TROPICAL_PAINTS} from '@veduta/painter/models/houses/parts';
import {addBalcony} from '@veduta/painter/models/parts';

/** A trader's shop, painted in bold colours, with a stepped parapet before its iron roof. */
export const paintedShop: HouseType = {
  palette: {wall: TROPICAL_PAINTS, roof: TIN_ROOFS, trim: LIMEWASHES, accent: DOOR_PAINTS},
  maxStoreys: 2,
  build(builder, house) {
    const {accent, width, depth, storeys} = house;
    addWalls(builder, house, {base: accent, baseHeight: 0.8, windows: {width: 0.95, height: 1, hasBars: true}, addShop: addOpenShop});
    addPitchedRoof(builder, house, {form: 'frontGable', rise: 1.35, gable: 'stepped'});
    if (storeys > 1) addBalcony(builder, house.trim, {width: width - 0.4, depth: 0.7, railing: accent, y: (storeys - 1) * STOREY_HEIGHT + 0.55, z: depth / 2});
  },
};
