import {
  addFlatRoof,
  addOpenShop,
  addOriel,
  addPottedPlants,
  addRoofKiosk,
  addRoofLaundry,
  addSkirtRoof,
  addWalls,
  addWaterTank,
  type HouseType,
  LIMEWASHES,
  listSurfaces,
  SHUTTER_PAINTS,
  STOREY_HEIGHT,
  TERRACE_DECKS,
} from '@veduta/painter/models/houses/parts';
import {shadeSurface} from '@veduta/painter/models/kit';

/** A merchant's mansion, with cusped windows, a projecting balcony, a deep sunshade and a kiosk on its roof. */
export const haveli: HouseType = {
  palette: {wall: listSurfaces('plaster', 0xec9c80, 0xf0c070, 0x84b0e4, 0xf8ecd4, 0xe08868), roof: TERRACE_DECKS, trim: LIMEWASHES, accent: SHUTTER_PAINTS},
  build(builder, house) {
    const {wall, trim, depth, height, storeys} = house;
    addWalls(builder, house, {windows: {spacing: 1.45, width: 0.7, height: 1.25, shape: 'ogee'}, bands: trim, corners: trim, addShop: addOpenShop});
    addSkirtRoof(builder, {...house, roof: shadeSurface(wall, 0.9)}, {y: height + 0.1, projection: 0.45});
    addFlatRoof(builder, house, {coping: trim, items: [addRoofKiosk, builder.random.pickItem([addRoofLaundry, addPottedPlants, addWaterTank])]});
    if (storeys > 1) addOriel(builder, wall, {width: 2.1, roof: trim, y: (storeys - 1) * STOREY_HEIGHT, z: depth / 2});
  },
};
