import {addPitchedRoof, addWalls, CLAY_TILES, FOOTING_STONE, type HouseType, LIMEWASHES, PASTEL_RENDERS, type RoofForm, SHUTTER_PAINTS} from '@veduta/painter/models/houses/parts';
import {addWindowBox} from '@veduta/painter/models/parts';

/** A rendered country house with shutters and window boxes, under a steep roof. */
export const shutteredHouse: HouseType = {
  palette: {wall: [...LIMEWASHES, ...PASTEL_RENDERS], roof: CLAY_TILES, trim: LIMEWASHES, accent: SHUTTER_PAINTS},
  build(builder, house) {
    const {random} = builder;
    addWalls(builder, house, {
      windows: {spacing: 1.9, shutters: house.accent, hasBars: true},
      cladding: house.wall.material === 'stone' ? 'masonry' : undefined,
      base: FOOTING_STONE,
      decorateWindow() {
        if (random.nextBoolean(0.4)) addWindowBox(builder, {y: 0.65});
      },
    });
    const form = random.pickItem<RoofForm>(['sideGable', 'sideGable', 'frontGable']);
    addPitchedRoof(builder, house, {form, rise: random.nextBetween(2.5, 3.1), dormerCount: random.nextInteger(0, 2), chimney: house.wall});
  },
};
