import {
  addClothLine,
  addFlatRoof,
  addOpenShop,
  addPottedPlants,
  addSolarHeater,
  addWalls,
  addWindowHood,
  type HouseType,
  LIMEWASHES,
  listSurfaces,
} from '@veduta/painter/models/houses/parts';
import {addBand, TIMBER} from '@veduta/painter/models/parts';

/** A white stone house with a maroon frieze, dark window surrounds and prayer flags on its roof. */
export const tibetanHouse: HouseType = {
  palette: {
    wall: [...LIMEWASHES, ...listSurfaces('plaster', 0xf2d498)],
    roof: listSurfaces('plaster', 0xd8bc94),
    trim: listSurfaces('wood', 0x40343c),
    accent: listSurfaces('wood', 0x983430, 0xb04430),
  },
  build(builder, house) {
    const {accent, plan, width, depth, height} = house;
    addWalls(builder, house, {cladding: 'masonry', windows: {hasBars: true}, addShop: addOpenShop, decorateWindow: () => addWindowHood(builder, accent, {depth: 0.35})});
    addBand(builder, accent, {plan, height: 0.3, projection: 0.05, y: height - 0.3});
    addFlatRoof(builder, {...house, wall: accent}, {coping: house.wall, items: [addSolarHeater, addPottedPlants]});
    builder.addAtPose({y: height, z: depth / 2 - 0.2}, () => {
      builder.addFeature(() => builder.mirrorX(() => builder.addBox(TIMBER, {width: 0.12, height: 2, depth: 0.12, x: width / 2 - 0.2})));
      addClothLine(builder, {length: width - 0.4, y: 1.9});
    });
  },
};
