import {
  addFlatRoof,
  addOpenShop,
  addPitchedRoof,
  addWalls,
  addWaterTank,
  CLAY_TILES,
  type HouseType,
  LIMEWASHES,
  listSurfaces,
  SHUTTER_PAINTS,
  STOREY_HEIGHT,
  TERRACE_DECKS,
  TIN_ROOFS,
  TROPICAL_PAINTS,
} from '@veduta/painter/models/houses/parts';
import {createRectangle, movePolygon} from '@veduta/painter/models/kit';
import {addBalcony, addHipRoof, addWindowBox} from '@veduta/painter/models/parts';

/** A tall, narrow house with a planted balcony on every floor, and a tin canopy or a tiled gable on top. */
export const tubeHouse: HouseType = {
  palette: {wall: [...TROPICAL_PAINTS, ...listSurfaces('plaster', 0xf6c850, 0xf8e0a0)], roof: [...TIN_ROOFS, ...CLAY_TILES], trim: LIMEWASHES, accent: SHUTTER_PAINTS},
  build(builder, house) {
    const {random} = builder;
    const {roof, trim, accent, width, depth, height, storeys} = house;
    addWalls(builder, house, {windows: {spacing: 1.9, height: 1.35, shutters: accent}, corners: trim, addShop: addOpenShop});
    for (let storey = 1; storey < storeys; storey++) {
      builder.addAtPose({y: storey * STOREY_HEIGHT + 0.5, z: depth / 2}, () => {
        addBalcony(builder, trim, {width: width - 0.2, depth: 0.7});
        addWindowBox(builder, {scale: 1.4, x: random.nextBetween(-1, 1), y: 0.6, z: 0.45});
      });
    }
    if (roof.material === 'tile') {
      addPitchedRoof(builder, house, {form: 'frontGable', rise: 1.6, overhang: 0.2, bargeboard: trim});
      return;
    }
    addFlatRoof(builder, {...house, roof: random.pickItem(TERRACE_DECKS)}, {coping: trim});
    builder.addFeature(() => builder.addAtPose({y: height, z: -depth * 0.3}, () => addWaterTank(builder)));
    builder.addAtPose({y: height}, () => {
      builder.repeatAt(movePolygon(createRectangle(width - 0.4, depth / 2 - 0.3), 0, depth / 4), () => builder.addBox(trim, {width: 0.16, height: 1.6, depth: 0.16}));
      addHipRoof(builder, roof, {width, depth: depth / 2, height: 0.8, overhang: 0.1, y: 1.6, z: depth / 4});
    });
  },
};
