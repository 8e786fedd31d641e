import {addBayWindow, addPitchedRoof, addRecessedBody, addWalls, addWindowHood, type HouseType, LIMEWASHES, listSurfaces, SLATES} from '@veduta/painter/models/houses/parts';
import {addDrum, addSpire, RED_BRICK} from '@veduta/painter/models/parts';

/** A painted timber house with a bay under a contrasting gable, and on a corner a turret. */
export const queenAnneHouse: HouseType = {
  palette: {
    wall: listSurfaces('wood', 0x88bce0, 0xf4b0b0, 0xf8dc88, 0x98d0b0, 0xc0a8dc, 0xfaf0dc),
    roof: [...SLATES, ...listSurfaces('roof', 0xa86050)],
    trim: LIMEWASHES,
    accent: listSurfaces('wood', 0x3c6ca0, 0xb84c5c, 0x388878, 0xe0a040),
  },
  build(builder, house) {
    addRecessedBody(builder, house, 0.6, body => {
      const {wall, roof, trim, accent, width, depth, height, storeys} = body;
      addWalls(builder, body, {cladding: 'clapboards', corners: trim, bands: trim, windows: {spacing: 1.6, height: 1.3}, decorateWindow: () => addWindowHood(builder, accent)});
      addPitchedRoof(builder, {...body, wall: builder.random.pickItem([wall, accent])}, {form: 'frontGable', rise: 2.7, overhang: 0.25, bargeboard: trim, chimney: RED_BRICK});
      addBayWindow(builder, body, {x: 1.15 - width / 2, width: 2.2, storeyCount: storeys});
      if (!body.isCorner || storeys === 1 || builder.random.nextBoolean()) return;
      builder.addAtPose({x: width / 2 - 0.6, z: depth / 2 - 0.5}, () => {
        builder.addCylinder(wall, {radius: 1.1, height: height - 3.2, sides: 8, y: 2.3});
        addDrum(builder, trim, {radius: 1.1, height: 1.9, sides: 8, y: height - 0.9});
        addSpire(builder, roof, {radius: 1.45, height: 2.5, y: height + 1});
      });
    });
  },
};
