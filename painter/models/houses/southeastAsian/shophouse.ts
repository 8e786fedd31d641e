import {
  addLeanToRoof,
  addOpenShop,
  addPitchedRoof,
  addWalls,
  CLAY_TILES,
  type HouseType,
  LIMEWASHES,
  SHUTTER_PAINTS,
  STOREY_HEIGHT,
  TIN_ROOFS,
  TROPICAL_PAINTS,
} from '@veduta/painter/models/houses/parts';

/** A Straits shophouse: pastel plaster, white pilasters and tall shutters, over a tiled canopy. */
export const shophouse: HouseType = {
  palette: {wall: TROPICAL_PAINTS, roof: [...CLAY_TILES, ...TIN_ROOFS.slice(0, 2)], trim: LIMEWASHES, accent: SHUTTER_PAINTS},
  build(builder, house) {
    const {roof, trim, accent, width, depth, storeys, hasShop} = house;
    addWalls(builder, house, {windows: {spacing: 1.6, width: 0.66, height: 1.35, shape: 'round', shutters: accent}, corners: trim, bands: trim, addShop: addOpenShop});
    addPitchedRoof(builder, house, {form: 'sideGable', rise: 1.7, gable: 'spout'});
    if (storeys > 1 && !hasShop) addLeanToRoof(builder, roof, {width, depth: 0.9, y: STOREY_HEIGHT + 0.4, z: depth / 2});
  },
};
