import {
  addLeanToRoof,
  addPitchedRoof,
  addWalls,
  CLAY_TILES,
  DOOR_PAINTS,
  FOOTING_STONE,
  type HouseType,
  LIMEWASHES,
  listSurfaces,
  type RoofForm,
  SLATES,
} from '@veduta/painter/models/houses/parts';
import {RED_BRICK} from '@veduta/painter/models/parts';

/** A painted board house with white corner boards and bargeboards, as around the North Sea and the Baltic. */
export const timberHouse: HouseType = {
  palette: {
    wall: listSurfaces('wood', 0xc0382e, 0xc0382e, 0xac3030, 0xeeb038, 0xf4c458, 0xfaf5ea, 0xfaf5ea, 0x3878a0, 0x48886c),
    roof: [...SLATES, ...CLAY_TILES.slice(0, 2)],
    trim: LIMEWASHES,
    accent: DOOR_PAINTS,
  },
  build(builder, house) {
    const {random} = builder;
    const {trim, depth, hasShop} = house;
    const form = random.pickItem<RoofForm>(['frontGable', 'frontGable', 'sideGable']);
    addWalls(builder, house, {
      cladding: random.pickItem(['battens', 'clapboards']),
      corners: trim,
      base: FOOTING_STONE,
      baseHeight: 0.4,
      windows: {width: 0.85, height: 1.05, hasBars: true},
    });
    addPitchedRoof(builder, house, {form, rise: random.nextBetween(2.2, 2.9), bargeboard: trim, dormerCount: 1, chimney: RED_BRICK});
    if (!hasShop && house.storeys > 1) addLeanToRoof(builder, house.roof, {width: 1.8, depth: 0.8, y: 2.4, z: depth / 2});
  },
};
