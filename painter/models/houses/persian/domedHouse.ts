import {addFlatRoof, addOpenShop, addWalls, DESERT_RENDERS, type HouseType, LIMEWASHES, listSurfaces} from '@veduta/painter/models/houses/parts';
import {addBand, addDome} from '@veduta/painter/models/parts';

/** A buff brick house with a band of turquoise tiles, stained windows and a dome over its main room. */
export const domedHouse: HouseType = {
  palette: {wall: listSurfaces('brick', 0xe8c48c, 0xdcb078, 0xf0d8ac), roof: DESERT_RENDERS, trim: LIMEWASHES, accent: listSurfaces('gloss', 0x28b0b8, 0x2c78c0)},
  maxStoreys: 2,
  build(builder, house) {
    const {random} = builder;
    const {wall, accent, plan, width, depth, height} = house;
    const radius = Math.min(width, depth) * 0.3;
    addWalls(builder, house, {cladding: 'masonry', windows: {width: 0.9, height: 1.4, shape: 'ogee', hasBars: true}, addShop: addOpenShop});
    addBand(builder, accent, {plan, height: 0.32, projection: 0.04, y: height - 0.2});
    addFlatRoof(builder, house);
    builder.addAtPose({x: random.nextBetween(-0.6, 0.6), y: height}, () => {
      builder.addCylinder(wall, {radius: radius + 0.25, height: 0.5, sides: 8});
      addDome(builder, wall, {radius, height: radius * 0.8, y: 0.5});
      builder.addFeature(() => builder.addCylinder(accent, {radius: 0.35, topRadius: 0.2, height: 0.4, sides: 6, y: 0.42 + radius * 0.8}));
    });
  },
};
