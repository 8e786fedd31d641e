import {addJettiedWalls, addPitchedRoof, CLAY_TILES, DARK_WOODS, type HouseType, LIMEWASHES, listSurfaces, WARM_STONES} from '@veduta/painter/models/houses/parts';
import {addWindowBox, RED_BRICK} from '@veduta/painter/models/parts';

/** A jettied timber frame with rendered panels, on a stone ground floor. The accent is the timber. */
export const halfTimberedHouse: HouseType = {
  palette: {
    wall: [...LIMEWASHES, ...listSurfaces('plaster', 0xf8dc98, 0xf6c8b0)],
    roof: CLAY_TILES,
    trim: LIMEWASHES,
    accent: [...DARK_WOODS, ...listSurfaces('wood', 0xa03c30, 0x8c4030)],
  },
  build(builder, house) {
    const {random} = builder;
    const {accent, width, depth, height} = house;
    const rise = width * 0.56;
    const decorateWindow = (): void => {
      if (random.nextBoolean(0.4)) addWindowBox(builder, {y: 0.8});
    };
    addJettiedWalls(builder, house, {
      groundWall: random.pickItem(WARM_STONES),
      overhang: 0.22,
      ground: {cladding: 'masonry', windows: {shape: 'round'}},
      upper: {timberFrame: accent, windows: {spacing: 1.35, width: 0.66, height: 0.9, hasBars: true}, decorateWindow},
    });
    addPitchedRoof(builder, house, {form: 'frontGable', rise, overhang: 0.25, bargeboard: accent, chimney: RED_BRICK});
    builder.addFeature(() =>
      builder.addAtPose({y: height, z: depth / 2}, () => {
        builder.addPanel(accent, {width: width * 0.46, height: 0.2, y: rise * 0.5});
        builder.mirrorX(() => builder.addPanel(accent, {width: 0.2, height: rise * 0.56, x: width * 0.19}));
      }),
    );
  },
};
