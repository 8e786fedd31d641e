import {addPitchedRoof, addWalls, CLAY_TILES, type GableShape, GREY_TILES, type HouseType, LIMEWASHES, listSurfaces, RED_BRICKS} from '@veduta/painter/models/houses/parts';
import {shadeSurface} from '@veduta/painter/models/kit';

/** A narrow brick merchant's house, with large windows, an ornamental gable and a hoist beam. */
export const canalHouse: HouseType = {
  palette: {
    wall: [...RED_BRICKS, ...listSurfaces('brick', 0x905848, 0x585c70, 0xe0ac70, 0xf4e8d0, 0xe8c898)],
    roof: [...CLAY_TILES, ...GREY_TILES],
    trim: LIMEWASHES,
    accent: listSurfaces('wood', 0x245c48, 0xb83030, 0x283858),
  },
  build(builder, house) {
    const {random} = builder;
    const {trim, width, depth, height} = house;
    const gable = random.pickItem<GableShape>(['stepped', 'stepped', 'bell', 'neck', 'spout']);
    const rise = width * 0.55;
    const windows = gable === 'spout' ? {spacing: 2, shutters: house.accent} : {spacing: 1.35, width: 0.82};
    addWalls(builder, house, {windows: {...windows, height: 1.35, hasBars: true}, base: shadeSurface(house.wall, 0.7), bands: gable === 'stepped' ? trim : undefined});
    addPitchedRoof(builder, house, {form: 'frontGable', rise, gable, chimney: house.wall});
    builder.addTrim(() => builder.addBox(trim, {width: 0.2, height: 0.2, depth: 0.8, y: height + rise * 0.7, z: depth / 2 + 0.4}));
  },
};
