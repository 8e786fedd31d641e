import {
  addJettiedWalls,
  addPitchedRoof,
  addRecessedBody,
  addSolidBalcony,
  FOOTING_STONE,
  type HouseType,
  LIMEWASHES,
  listSurfaces,
  STOREY_HEIGHT,
} from '@veduta/painter/models/houses/parts';
import {shadeSurface} from '@veduta/painter/models/kit';
import {addWindowBox} from '@veduta/painter/models/parts';

const BALCONY_DEPTH = 0.8;

/** A larch chalet on a white ground floor, with geraniums along its balconies and a wide, shallow roof. */
export const chalet: HouseType = {
  palette: {
    wall: listSurfaces('wood', 0xd08c48, 0xb87440, 0xdca05c),
    roof: listSurfaces('roof', 0x7c7478, 0x9c5c48, 0x686c7c),
    trim: LIMEWASHES,
    accent: listSurfaces('wood', 0xc83830, 0x348050),
  },
  build(builder, house) {
    addRecessedBody(builder, house, 0.5, body => {
      const {wall, width, depth, storeys} = body;
      const windows = {height: 1, shutters: body.accent, hasBars: true};
      const joinery = shadeSurface(wall, 0.72);
      addJettiedWalls(builder, body, {groundWall: body.trim, overhang: 0.12, ground: {windows, base: FOOTING_STONE}, upper: {windows, cladding: 'clapboards'}});
      addPitchedRoof(builder, body, {form: 'frontGable', rise: 2, overhang: 0.7, bargeboard: joinery, chimney: body.trim});
      for (let storey = 1; storey < storeys; storey++) {
        builder.addAtPose({y: storey * STOREY_HEIGHT, z: depth / 2}, () => {
          addSolidBalcony(builder, joinery, {width: width - 0.2});
          builder.repeatAlong({length: width - 0.4, spacing: 1.5}, () => addWindowBox(builder, {y: 0.88, z: BALCONY_DEPTH - 0.12}));
        });
      }
    });
  },
};
