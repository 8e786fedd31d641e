import {addPartyWallChimneys, addPitchedRoof, addWalls, DOOR_PAINTS, type HouseType, LIMEWASHES, listSurfaces, SLATES, STOREY_HEIGHT} from '@veduta/painter/models/houses/parts';
import {addBalcony, addCornice} from '@veduta/painter/models/parts';

const ROOF_RISE = 1.8;

/** A Georgian house of stock brick or painted stucco, with a white ground floor, sash windows and an iron balcony. */
export const georgianHouse: HouseType = {
  palette: {
    wall: [...listSurfaces('brick', 0xc8a070, 0xb86c50, 0xb08860), ...listSurfaces('plaster', 0xfaf0dc, 0xa8cce0, 0xf4c0b8)],
    roof: SLATES,
    trim: LIMEWASHES,
    accent: DOOR_PAINTS,
  },
  build(builder, house) {
    const {wall, trim, plan, width, depth, height, storeys} = house;
    addWalls(builder, house, {
      cladding: wall.material === 'brick' ? 'masonry' : undefined,
      base: trim,
      baseHeight: storeys > 1 ? STOREY_HEIGHT + 0.2 : 0.6,
      windows: {height: 1.3, hasBars: true},
    });
    addCornice(builder, trim, {plan, height: 0.4, projection: 0.22, y: height - 0.3});
    addPitchedRoof(builder, house, {form: 'hip', rise: ROOF_RISE, overhang: -0.1, dormerCount: 2});
    addPartyWallChimneys(builder, house, ROOF_RISE);
    if (storeys > 1) addBalcony(builder, trim, {width: width - 0.6, y: STOREY_HEIGHT + 0.35, z: depth / 2});
  },
};
