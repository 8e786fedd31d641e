import {
  addBeamEnds,
  addJettiedWalls,
  addPitchedRoof,
  addRecessedBody,
  addWalls,
  addWing,
  CLAY_TILES,
  DARK_WOODS,
  type FacadeStyle,
  type HouseType,
  LIMEWASHES,
  listSurfaces,
  STOREY_HEIGHT,
  WARM_STONES,
} from '@veduta/painter/models/houses/parts';

/** A timber-framed upper house with a projecting bay, jettied over a stone ground floor, under wide eaves. */
export const konak: HouseType = {
  palette: {
    wall: [...LIMEWASHES, ...LIMEWASHES, ...listSurfaces('plaster', 0xf2c868, 0xd8705c, 0x90bcd8)],
    roof: CLAY_TILES,
    trim: listSurfaces('wood', 0x985c34, 0x84502c),
    accent: DARK_WOODS,
  },
  build(builder, house) {
    addRecessedBody(builder, house, 0.5, body => {
      const {trim, width, depth, storeys} = body;
      const upper: FacadeStyle = {windows: {spacing: 1.55, width: 0.58, height: 1.05}, base: trim, baseHeight: 0.25};
      addJettiedWalls(builder, body, {groundWall: builder.random.pickItem(WARM_STONES), overhang: 0.35, ground: {cladding: 'masonry', windows: {shape: 'segmental'}}, upper});
      addPitchedRoof(builder, body, {form: 'hip', rise: 1.7, overhang: 0.5, chimney: body.wall});
      if (storeys === 1) return;
      addWing(builder, body, {width: width * 0.48, depth: 2, storeys: storeys - 1, y: STOREY_HEIGHT, z: depth / 2 - 0.2}, bay => {
        addWalls(builder, bay, {...upper, hasEntrance: false});
        addPitchedRoof(builder, bay, {form: 'hip', rise: 1, overhang: 0.5});
        addBeamEnds(builder, trim, {length: bay.width, projection: 0.95, y: -0.2});
      });
    });
  },
};
