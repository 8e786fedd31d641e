import {addPitchedRoof, addVeranda, addWalls, addWing, DOOR_PAINTS, type HouseType, LIMEWASHES, listSurfaces, type RoofForm} from '@veduta/painter/models/houses/parts';
import {RED_BRICK} from '@veduta/painter/models/parts';

const PORCH_DEPTH = 1.3;

/** A detached clapboard house with shutters, a front porch and a brick chimney. */
export const porchHouse: HouseType = {
  palette: {
    wall: listSurfaces('wood', 0xfaf5ea, 0xfaf5ea, 0x9cc0d8, 0xf4dc90, 0xacc8a0, 0xb84c40, 0x5c84a8),
    roof: listSurfaces('roof', 0x6884ac, 0xc05c48, 0x509078, 0xb48860, 0x747c94),
    trim: LIMEWASHES,
    accent: DOOR_PAINTS,
  },
  maxStoreys: 2,
  build(builder, house) {
    addWing(builder, house, {width: house.width - 1, depth: house.depth - PORCH_DEPTH, z: -PORCH_DEPTH / 2}, body => {
      const {trim, accent} = body;
      const form = builder.random.pickItem<RoofForm>(['frontGable', 'sideGable', 'hip']);
      addWalls(builder, body, {cladding: 'clapboards', corners: trim, windows: {spacing: 1.6, width: 0.68, shutters: accent, hasBars: true}});
      addPitchedRoof(builder, body, {form, rise: 2.2, bargeboard: trim, dormerCount: form === 'hip' ? 1 : 2, chimney: RED_BRICK});
      addVeranda(builder, body, {depth: PORCH_DEPTH});
    });
  },
};
