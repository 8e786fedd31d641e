import {addPitchedRoof, addWalls, DOOR_PAINTS, FOOTING_STONE, type HouseType, LIMEWASHES, listSurfaces} from '@veduta/painter/models/houses/parts';
import {shadeSurface} from '@veduta/painter/models/kit';

/** A tarred or red log cabin under a turf roof. */
export const turfCabin: HouseType = {
  palette: {wall: listSurfaces('wood', 0x54403c, 0x7c5034, 0xac3030), roof: listSurfaces('grass', 0x7ca850, 0x8cac54), trim: LIMEWASHES, accent: DOOR_PAINTS},
  build(builder, house) {
    const {wall, trim, plan, height} = house;
    addWalls(builder, house, {cladding: 'clapboards', base: FOOTING_STONE, windows: {spacing: 2, height: 0.9, hasBars: true}});
    builder.addFeature(() => builder.repeatAt(plan, () => builder.addBox(shadeSurface(wall, 0.85), {width: 0.45, height: height - 0.2, depth: 0.45})));
    addPitchedRoof(builder, house, {form: builder.random.pickItem(['frontGable', 'sideGable']), rise: 1.9, overhang: 0.5, bargeboard: trim, chimney: FOOTING_STONE});
  },
};
