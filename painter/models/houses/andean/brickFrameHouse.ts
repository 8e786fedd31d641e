import {
  addFlatRoof,
  addOpenShop,
  addRoofLaundry,
  addSolarHeater,
  addWalls,
  addWaterTank,
  type HouseType,
  listSurfaces,
  TERRACE_DECKS,
  TROPICAL_PAINTS,
} from '@veduta/painter/models/houses/parts';
import {insetPolygon} from '@veduta/painter/models/kit';
import {CONCRETE} from '@veduta/painter/models/parts';

/** A self-built house of orange brick in a concrete frame, with a painted front and columns ready for another storey. */
export const brickFrameHouse: HouseType = {
  palette: {wall: listSurfaces('brick', 0xd87c4c, 0xcc7048), roof: TERRACE_DECKS.slice(1, 3), trim: [CONCRETE], accent: TROPICAL_PAINTS},
  build(builder, house) {
    const {trim, accent, plan, height} = house;
    addWalls(builder, house, {
      cladding: 'masonry',
      windows: {spacing: 2, width: 1.3, height: 1.1},
      corners: trim,
      bands: trim,
      addShop: addOpenShop,
      decorateFacade({index, width}) {
        if (index === 0) builder.addPanel(accent, {width, height, layer: 0.7});
      },
    });
    addFlatRoof(builder, house, {items: [addWaterTank, addRoofLaundry, addSolarHeater]});
    builder.addFeature(() => builder.repeatAt(insetPolygon(plan, 0.14), () => builder.addBox(trim, {width: 0.32, height: 1.1, depth: 0.32, y: height})));
  },
};
