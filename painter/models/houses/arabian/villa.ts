import {
  addFlatRoof,
  addOpenShop,
  addRecessedBody,
  addSatelliteDish,
  addStairHead,
  addVentilationUnit,
  addWalls,
  addWaterTank,
  DARK_WOODS,
  DESERT_RENDERS,
  type HouseType,
  LIMEWASHES,
  TERRACE_DECKS,
} from '@veduta/painter/models/houses/parts';
import {addArcade, addCrenellations} from '@veduta/painter/models/parts';

/** A sand-coloured villa with an arcaded porch, arched windows and a crenellated parapet. */
export const villa: HouseType = {
  palette: {wall: DESERT_RENDERS, roof: TERRACE_DECKS, trim: LIMEWASHES, accent: DARK_WOODS},
  build(builder, house) {
    addRecessedBody(builder, house, 0.9, body => {
      const {trim, plan, width, depth, height, hasShop} = body;
      addWalls(builder, body, {windows: {height: 1.3, shape: 'round', hasBars: true}, corners: trim, bands: trim, addShop: addOpenShop});
      addFlatRoof(builder, body, {coping: trim, items: [addWaterTank, addStairHead, addSatelliteDish, addVentilationUnit]});
      builder.addTrim(() => addCrenellations(builder, trim, {plan, height: 0.28, spacing: 0.9, y: height + 0.55}));
      if (!hasShop) addArcade(builder, trim, {length: width - 0.5, height: 2.45, depth: 0.9, count: 3, shape: 'ogee', fill: [0.76, 0.88], z: depth / 2 + 0.45});
    });
  },
};
