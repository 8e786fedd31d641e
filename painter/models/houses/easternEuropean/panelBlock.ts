import {apartmentBlock} from '@veduta/painter/models/houses/common/apartmentBlock';
import {
  addFlatRoof,
  addSatelliteDish,
  addSolidBalcony,
  addStairHead,
  addVentilationUnit,
  addWalls,
  FELT_DECKS,
  FOOTING_STONE,
  type HouseType,
  listSurfaces,
} from '@veduta/painter/models/houses/parts';
import {shadeSurface} from '@veduta/painter/models/kit';

/** A prefabricated block of flats, with stacks of coloured balconies. */
export const panelBlock: HouseType = {
  palette: {...apartmentBlock.palette, wall: listSurfaces('concrete', 0xf0ece0, 0xe8dcc4, 0xdce4e8), roof: FELT_DECKS},
  build(builder, house) {
    const {wall, accent} = house;
    addWalls(builder, house, {
      windows: {spacing: 1.5, width: 0.95, height: 1.05, hasBars: true},
      bands: shadeSurface(wall, 0.86),
      base: FOOTING_STONE,
      decorateWindow({storey, index, width}) {
        if (storey > 0 && index % 3 === 0) addSolidBalcony(builder, accent, {width});
      },
    });
    addFlatRoof(builder, house, {coping: accent, items: [addStairHead, addVentilationUnit, addSatelliteDish]});
  },
};
