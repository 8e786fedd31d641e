import {
  addCarpet,
  addCornerMerlons,
  addFlatRoof,
  addLeanToRoof,
  addOpenShop,
  addOriel,
  addPottedPlants,
  addRoofLaundry,
  addSatelliteDish,
  addShadeCanopy,
  addTerracedBody,
  BLUE_PAINTS,
  DARK_WOODS,
  type HouseType,
  LIMEWASHES,
  listSurfaces,
  STOREY_HEIGHT,
} from '@veduta/painter/models/houses/parts';
import {shadeSurface} from '@veduta/painter/models/kit';
import {GREEN_COPPER} from '@veduta/painter/models/parts';

/** A plain-walled house with a keyhole door, a latticed oriel and a roof terrace for carpets and shade. */
export const riad: HouseType = {
  palette: {
    wall: listSurfaces('plaster', 0xdc9460, 0xe4a878, 0xe8b88c, 0xe49c80, 0xf8ecd8, 0xf8ecd8, 0xf0d0a0),
    roof: listSurfaces('plaster', 0xf2dcc0, 0xecc8a4),
    trim: LIMEWASHES,
    accent: BLUE_PAINTS,
  },
  build(builder, house) {
    const {random} = builder;
    const {accent, depth, storeys, hasShop} = house;
    addTerracedBody(builder, house, {
      facade: {windows: {width: 0.62, height: 1.05, shape: 'ogee'}, base: shadeSurface(house.wall, 0.86), addShop: addOpenShop},
      terraceItems: [addCarpet, addShadeCanopy, addRoofLaundry, addPottedPlants],
      addTopRoof(top) {
        addFlatRoof(builder, top, {items: [addCarpet, addSatelliteDish, addPottedPlants]});
        addCornerMerlons(builder, top);
      },
    });
    if (storeys > 2) addOriel(builder, random.pickItem([accent, ...DARK_WOODS]), {width: 1.7, y: STOREY_HEIGHT + 0.3, z: depth / 2});
    else if (!hasShop) builder.addFeature(() => addLeanToRoof(builder, GREEN_COPPER, {width: 1.8, depth: 0.6, y: 2.4, z: depth / 2}));
  },
};
