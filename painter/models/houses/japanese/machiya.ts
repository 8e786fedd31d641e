import {
  addHipAndGableRoof,
  addJettiedWalls,
  addLanternShop,
  addPitchedRoof,
  addSkirtRoof,
  addWing,
  DARK_WOODS,
  type FacadeStyle,
  GREY_TILES,
  type HouseType,
  LIMEWASHES,
  listSurfaces,
  STOREY_HEIGHT,
} from '@veduta/painter/models/houses/parts';
import type {Surface} from '@veduta/painter/models/kit';

const PAPER_SCREEN: Surface = {color: 0xf0e0b8, material: 'window', emission: 0.85};

/** A timber town house with a latticed ground floor, paper screens and two tiers of grey tiles. */
export const machiya: HouseType = {
  palette: {wall: [...LIMEWASHES, ...listSurfaces('plaster', 0xecd4a4)], roof: GREY_TILES, trim: DARK_WOODS, accent: listSurfaces('wood', 0xa06c40, 0x8c5434)},
  maxStoreys: 2,
  build(builder, house) {
    addWing(builder, house, {width: house.width - 0.5, depth: house.depth - 0.5}, body => {
      const {trim, accent, storeys} = body;
      const ground: FacadeStyle = {cladding: 'battens', windows: {width: 1.2, height: 1.3, glass: PAPER_SCREEN, hasBars: true}, addShop: addLanternShop};
      const upper: FacadeStyle = {windows: {width: 1.15, height: 0.9, hasBars: true}, corners: trim, bands: trim, base: accent, addShop: addLanternShop};
      addJettiedWalls(builder, body, {groundWall: accent, overhang: 0.04, ground, upper});
      if (storeys > 1) addSkirtRoof(builder, body, {y: STOREY_HEIGHT + 0.6, projection: 0.7});
      if (builder.random.nextBoolean()) addHipAndGableRoof(builder, body, {rise: 1.9, overhang: 0.55});
      else addPitchedRoof(builder, body, {form: 'sideGable', rise: 1.5, overhang: 0.5, bargeboard: trim});
    });
  },
};
