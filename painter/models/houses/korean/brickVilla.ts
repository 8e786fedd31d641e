import {
  addFlatRoof,
  addOpenShop,
  addPottedPlants,
  addRoofLaundry,
  addTerracedBody,
  addWaterTank,
  DOOR_PAINTS,
  type HouseType,
  LIMEWASHES,
  listSurfaces,
  RED_BRICKS,
} from '@veduta/painter/models/houses/parts';

/** A low block of red-brick flats, with a rooftop room on a green waterproofed terrace. */
export const brickVilla: HouseType = {
  palette: {wall: [...RED_BRICKS, ...listSurfaces('brick', 0xe0d4c4)], roof: listSurfaces('concrete', 0x48a078, 0x58ac80), trim: LIMEWASHES, accent: DOOR_PAINTS},
  build(builder, house) {
    const {trim} = house;
    addTerracedBody(builder, house, {
      facade: {cladding: 'masonry', bands: trim, windows: {spacing: 2, width: 1.25, height: 1.05}, addShop: addOpenShop},
      coping: trim,
      terraceItems: [addRoofLaundry, addPottedPlants],
      addTopRoof: top => addFlatRoof(builder, top, {coping: trim, items: [addWaterTank]}),
    });
  },
};
