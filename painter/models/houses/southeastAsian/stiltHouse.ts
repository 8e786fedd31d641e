import {addHipAndGableRoof, addVeranda, addWalls, addWing, CLAY_TILES, DARK_WOODS, type HouseType, listSurfaces, TIN_ROOFS} from '@veduta/painter/models/houses/parts';
import {insetPolygon} from '@veduta/painter/models/kit';
import {addStairs} from '@veduta/painter/models/parts';

const VERANDA_DEPTH = 1.2;

/** A timber house on stilts, with a veranda, a stair and a steep hip-and-gable roof. The stilts count as a storey. */
export const stiltHouse: HouseType = {
  palette: {
    wall: listSurfaces('wood', 0xb87844, 0x9c6038, 0xd0a060, 0x68b0a8),
    roof: [...TIN_ROOFS, ...CLAY_TILES],
    trim: listSurfaces('wood', 0xf4e0b8),
    accent: DARK_WOODS,
  },
  maxStoreys: 2,
  build(builder, house) {
    const {accent, plan, width, depth, storeys} = house;
    const floorHeight = storeys > 1 ? 1.8 : 0.7;
    builder.forEachEdge(insetPolygon(plan, 0.3), edge =>
      builder.repeatAlong({length: edge.width, count: 3}, bay => builder.addBox(accent, {width: 0.28, height: floorHeight, depth: 0.28, x: -bay.width / 2})),
    );
    builder.addBox(accent, {width, height: 0.2, depth, y: floorHeight - 0.15});
    addStairs(builder, house.trim, {width: 1.1, height: floorHeight, depth: 1.1, z: depth / 2});
    addWing(builder, house, {storeys: Math.max(1, storeys - 1), depth: depth - VERANDA_DEPTH, y: floorHeight, z: -VERANDA_DEPTH / 2}, body => {
      addWalls(builder, body, {cladding: 'battens', windows: {width: 0.7, shutters: accent}});
      addHipAndGableRoof(builder, body, {rise: 2.4, overhang: 0.5});
      addVeranda(builder, body, {depth: VERANDA_DEPTH});
    });
  },
};
