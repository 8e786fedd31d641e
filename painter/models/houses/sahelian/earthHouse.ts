import {
  addCarpet,
  addFlatRoof,
  addOpenShop,
  addRoofLaundry,
  addShadeCanopy,
  addStairHead,
  addWalls,
  BLUE_PAINTS,
  type HouseType,
  listSurfaces,
} from '@veduta/painter/models/houses/parts';
import {addEarthButtresses} from '@veduta/painter/models/houses/sahelian/earthWalls';

/** A mud-brick house with pinnacled buttresses and a roof terrace. */
export const earthHouse: HouseType = {
  palette: {
    wall: listSurfaces('plaster', 0xd89c60, 0xcc8850, 0xe4b078, 0xc87c50),
    roof: listSurfaces('plaster', 0xecc898),
    trim: listSurfaces('plaster', 0xf6e4c4),
    accent: BLUE_PAINTS,
  },
  build(builder, house) {
    addWalls(builder, house, {windows: {width: 0.55, height: 0.85, shutters: house.accent}, addShop: addOpenShop});
    addFlatRoof(builder, house, {items: [addShadeCanopy, addRoofLaundry, addStairHead, addCarpet]});
    addEarthButtresses(builder, house, house.hasShop ? house.width : 2.3);
  },
};
