import {
  addPitchedRoof,
  addRecessedBody,
  addShelteredShop,
  addVeranda,
  addWalls,
  DOOR_PAINTS,
  type HouseType,
  LIMEWASHES,
  TIN_ROOFS,
  TROPICAL_PAINTS,
} from '@veduta/painter/models/houses/parts';

const VERANDA_DEPTH = 1.3;

/** A house under a hipped roof, with a veranda across its front on up to two storeys. */
export const verandaHouse: HouseType = {
  palette: {wall: TROPICAL_PAINTS, roof: TIN_ROOFS, trim: LIMEWASHES, accent: [...LIMEWASHES, ...DOOR_PAINTS.slice(1, 3)]},
  build(builder, house) {
    addRecessedBody(builder, house, VERANDA_DEPTH, body => {
      const cladding = body.wall.material === 'wood' ? 'clapboards' : undefined;
      addWalls(builder, body, {cladding, corners: body.trim, windows: {width: 0.7, height: 1.25, shutters: body.accent}, addShop: addShelteredShop});
      addPitchedRoof(builder, body, {form: 'hip', rise: builder.random.nextBetween(1.9, 2.4), overhang: 0.45});
      addVeranda(builder, body, {depth: VERANDA_DEPTH, levelCount: Math.min(2, body.storeys)});
    });
  },
};
