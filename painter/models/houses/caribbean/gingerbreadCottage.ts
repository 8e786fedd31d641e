import {verandaHouse} from '@veduta/painter/models/houses/common/verandaHouse';
import {addPitchedRoof, addRecessedBody, addShelteredShop, addVeranda, addWalls, type HouseType, TROPICAL_PAINTS} from '@veduta/painter/models/houses/parts';
import {createCircle, type Surface} from '@veduta/painter/models/kit';

const PORCH_DEPTH = 1.2;
const ROOF_RISE = 2.3;
const OVERHANG = 0.35;

/** A brightly painted board cottage with shutters, a porch and white fretwork along its gable. */
export const gingerbreadCottage: HouseType = {
  palette: {...verandaHouse.palette, wall: TROPICAL_PAINTS.map((paint): Surface => ({...paint, material: 'wood'}))},
  maxStoreys: 2,
  build(builder, house) {
    addRecessedBody(builder, house, PORCH_DEPTH, body => {
      const {trim, accent, width, depth, height} = body;
      addWalls(builder, body, {cladding: 'clapboards', corners: trim, windows: {width: 0.68, height: 1.2, shutters: accent}, addShop: addShelteredShop});
      addPitchedRoof(builder, body, {form: 'frontGable', rise: ROOF_RISE, overhang: OVERHANG, bargeboard: trim});
      addVeranda(builder, body, {depth: PORCH_DEPTH});
      builder.addTrim(() =>
        builder.repeatAlong({length: width, spacing: 0.42, y: height - 0.28, z: depth / 2 + OVERHANG}, ({x}) =>
          builder.addShape(trim, {outline: createCircle(0.2, 5), y: ROOF_RISE * (1 - Math.abs(x) / (width / 2))}),
        ),
      );
    });
  },
};
