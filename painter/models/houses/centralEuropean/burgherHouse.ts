import {addPitchedRoof, addWalls, addWindowHood, CLAY_TILES, DARK_WOODS, FOOTING_STONE, type HouseType, LIMEWASHES, PASTEL_RENDERS} from '@veduta/painter/models/houses/parts';

/** A pastel house of a market square, with pilasters and a Baroque gable. */
export const burgherHouse: HouseType = {
  palette: {wall: PASTEL_RENDERS, roof: CLAY_TILES, trim: LIMEWASHES, accent: DARK_WOODS},
  build(builder, house) {
    const {trim, width} = house;
    addWalls(builder, house, {windows: {spacing: 1.55, hasBars: true}, corners: trim, bands: trim, base: FOOTING_STONE, decorateWindow: () => addWindowHood(builder, trim)});
    addPitchedRoof(builder, house, {form: 'frontGable', rise: width * 0.48, gable: builder.random.pickItem(['scroll', 'scroll', 'bell', 'neck']), chimney: trim});
  },
};
