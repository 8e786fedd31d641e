import {
  addBayWindow,
  addPartyWallChimneys,
  addPitchedRoof,
  addRecessedBody,
  addWalls,
  addWindowHood,
  addWing,
  DOOR_PAINTS,
  type HouseType,
  LIMEWASHES,
  listSurfaces,
  RED_BRICKS,
  SLATES,
} from '@veduta/painter/models/houses/parts';

const ROOF_RISE = 2.2;

/** A Victorian terrace: brick, a bay window, slates and rows of chimney pots. */
export const terracedHouse: HouseType = {
  palette: {wall: [...RED_BRICKS, ...listSurfaces('brick', 0xd8b47c)], roof: SLATES, trim: LIMEWASHES, accent: DOOR_PAINTS},
  build(builder, house) {
    addRecessedBody(builder, house, 0.5, body => {
      const {trim, width, depth, storeys} = body;
      const bayX = 1.2 - width / 2;
      addWalls(builder, body, {cladding: 'masonry', bands: trim, windows: {height: 1.2, hasBars: true}, decorateWindow: () => addWindowHood(builder, trim)});
      addPitchedRoof(builder, body, {form: 'sideGable', rise: ROOF_RISE, overhang: 0.15});
      addPartyWallChimneys(builder, body, ROOF_RISE);
      addBayWindow(builder, body, {x: bayX, width: 2.3, storeyCount: Math.min(2, storeys)});
      if (builder.random.nextBoolean()) return;
      addWing(builder, body, {width: 2.4, depth: depth / 2, x: bayX, z: depth / 4 + 0.05}, gable =>
        addPitchedRoof(builder, gable, {form: 'frontGable', rise: 1.5, overhang: 0.2, bargeboard: trim}),
      );
    });
  },
};
