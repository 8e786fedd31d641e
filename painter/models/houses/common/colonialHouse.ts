import {
  addAwningShop,
  addLeanToRoof,
  addOpenShop,
  addPitchedRoof,
  addWalls,
  CLAY_TILES,
  type HouseType,
  LIMEWASHES,
  listSurfaces,
  STOREY_HEIGHT,
} from '@veduta/painter/models/houses/parts';
import {addBalcony} from '@veduta/painter/models/parts';

/** An Iberian house: a painted dado, tall windows and a timber balcony under low, tiled eaves. */
export const colonialHouse: HouseType = {
  palette: {
    wall: listSurfaces('plaster', 0xf6c048, 0xe8784c, 0xfaf3e2, 0xfaf3e2, 0x68a8d8, 0xec8c94, 0x68c0a8),
    roof: CLAY_TILES,
    trim: LIMEWASHES,
    accent: listSurfaces('wood', 0x7c4428, 0x28649c, 0x2c7c60, 0xa8382c),
  },
  build(builder, house) {
    const {random} = builder;
    const {accent, width, depth, storeys} = house;
    const addShop = random.pickItem([addOpenShop, addAwningShop]);
    addWalls(builder, house, {base: {...accent, material: 'plaster'}, baseHeight: 0.7, corners: house.trim, windows: {spacing: 1.9, height: 1.35, hasBars: true}, addShop});
    addPitchedRoof(builder, house, {form: house.isCorner ? 'hip' : 'sideGable', rise: 1.55, overhang: 0.45});
    if (storeys === 1) return;
    builder.addAtPose({y: (storeys - 1) * STOREY_HEIGHT + 0.45, z: depth / 2}, () => {
      const length = width * random.nextBetween(0.5, 0.85);
      addBalcony(builder, accent, {width: length, depth: 0.8, railing: accent});
      builder.addFeature(() => {
        builder.repeatAlong({length, spacing: 1.6, includesEnds: true, z: 0.74}, () => builder.addBox(accent, {width: 0.13, height: 1.75, depth: 0.13}));
        addLeanToRoof(builder, house.roof, {width: length + 0.4, depth: 1.05, y: 2.1});
      });
    });
  },
};
