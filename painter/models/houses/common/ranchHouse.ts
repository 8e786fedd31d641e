import {addPicketFence, addPitchedRoof, addWalls, addWing, DOOR_PAINTS, type HouseType, LIMEWASHES, listSurfaces, RED_BRICKS} from '@veduta/painter/models/houses/parts';
import {LAWN} from '@veduta/painter/models/parts';

const GARAGE_WIDTH = 2.7;
const YARD_DEPTH = 1.7;

/** A suburban house with a garage that projects beside a small front lawn. */
export const ranchHouse: HouseType = {
  palette: {
    wall: [...listSurfaces('wood', 0xf0e0bc, 0xa8c4d4, 0xb8c8a4), ...RED_BRICKS.slice(2)],
    roof: listSurfaces('roof', 0xa88060, 0xb06850, 0x7088a8),
    trim: LIMEWASHES,
    accent: DOOR_PAINTS,
  },
  maxStoreys: 2,
  build(builder, house) {
    const {wall, trim, width, depth} = house;
    const isHipped = builder.random.nextBoolean();
    const lawnWidth = width - GARAGE_WIDTH - 0.8;
    addWing(builder, house, {width: width - 0.7, depth: depth - YARD_DEPTH, z: -YARD_DEPTH / 2}, body => {
      addWalls(builder, body, {cladding: wall.material === 'wood' ? 'clapboards' : undefined, windows: {width: 1.05, height: 1, hasBars: true}});
      addPitchedRoof(builder, body, {form: isHipped ? 'hip' : 'sideGable', rise: 1.6, bargeboard: trim, chimney: wall});
    });
    addWing(builder, house, {width: GARAGE_WIDTH, depth: 3.4, storeys: 1, x: (GARAGE_WIDTH - width) / 2 + 0.1, z: depth / 2 - 1.7}, garage => {
      builder.addPrism(wall, {plan: garage.plan, height: garage.height});
      addPitchedRoof(builder, garage, {form: isHipped ? 'hip' : 'frontGable', rise: 1, overhang: 0.25, bargeboard: trim});
      builder.addFeature(() => [0.05, 0.65, 1.25].forEach(y => builder.addPanel(trim, {width: 2.1, height: 0.54, y, z: garage.depth / 2})));
    });
    builder.addAtPose({x: (width - lawnWidth) / 2 - 0.2, z: (depth - YARD_DEPTH) / 2}, () => {
      builder.addFeature(() => builder.addBox(LAWN, {width: lawnWidth, height: 0.12, depth: YARD_DEPTH}));
      addPicketFence(builder, trim, {length: lawnWidth, z: YARD_DEPTH / 2});
    });
  },
};
