import {chalet} from '@veduta/painter/models/houses/alpine/chalet';
import {addOriel, addPitchedRoof, addWalls, DARK_WOODS, FOOTING_STONE, type HouseType, LIMEWASHES, PASTEL_RENDERS, STOREY_HEIGHT} from '@veduta/painter/models/houses/parts';
import {addWindowBox, LIMESTONE, TIMBER} from '@veduta/painter/models/parts';

/** A Tyrolean town house, with painted corners and an oriel under wide eaves. */
export const orielHouse: HouseType = {
  palette: {...chalet.palette, wall: [...LIMEWASHES, ...PASTEL_RENDERS]},
  build(builder, house) {
    const {roof, trim, accent, depth, storeys} = house;
    addWalls(builder, house, {
      windows: {shutters: accent, hasBars: true},
      corners: LIMESTONE,
      base: FOOTING_STONE,
      decorateWindow({storey}) {
        if (storey === 1) addWindowBox(builder, {y: 0.65});
      },
    });
    addPitchedRoof(builder, {...house, wall: TIMBER}, {form: 'frontGable', rise: 2.3, overhang: 0.7, bargeboard: DARK_WOODS[0], chimney: trim});
    for (let storey = 1; storey < storeys; storey++) addOriel(builder, trim, {width: 1.6, roof, y: storey * STOREY_HEIGHT, z: depth / 2});
  },
};
