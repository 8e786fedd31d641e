import {addPicketFence, addPitchedRoof, addRecessedBody, addWalls, BLUE_PAINTS, type HouseType, LIMEWASHES, listSurfaces} from '@veduta/painter/models/houses/parts';
import {createTriangle} from '@veduta/painter/models/kit';
import {RED_BRICK} from '@veduta/painter/models/parts';

/** A log or painted-board cottage with carved window surrounds, a sheet-metal roof and a picket fence. */
export const izba: HouseType = {
  palette: {
    wall: listSurfaces('wood', 0xc88848, 0x60acd8, 0x70b880, 0xf4c858, 0xb87440),
    roof: listSurfaces('roof', 0x489078, 0xb85440, 0x98a4b0),
    trim: LIMEWASHES,
    accent: [...BLUE_PAINTS, ...listSurfaces('wood', 0x389060)],
  },
  maxStoreys: 2,
  build(builder, house) {
    addPicketFence(builder, house.accent, {length: house.width, z: house.depth / 2});
    addRecessedBody(builder, house, 0.8, body => {
      const {trim, accent} = body;
      addWalls(builder, body, {
        cladding: 'clapboards',
        corners: trim,
        windows: {width: 0.7, height: 1.05, shutters: accent, hasBars: true},
        decorateWindow: () => builder.addFeature(() => builder.addShape(trim, {outline: createTriangle(1.35, 0.45), y: 1.98})),
      });
      addPitchedRoof(builder, body, {form: 'frontGable', rise: 2.6, overhang: 0.45, bargeboard: trim, chimney: RED_BRICK});
    });
  },
};
