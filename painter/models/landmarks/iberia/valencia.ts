import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';

export const cityOfArtsAndSciences = createBuilding({
  floodlight: 0xe8f4ff,
  palette: {wall: 0xf8f8f4, roof: 0xf8f8f4, glass: 0x68a8c0, material: 'concrete'},
  volumes: {
    pool: [{size: [42, 31], plan: 'rounded', height: 0.4, facade: 'basin'}],
    operaHouse: [
      {x: -2, z: -8, size: [22, 8], plan: 'lens', height: 7, taper: 1.35, bulge: 0.1},
      {height: 3.4, facade: 'ribbons', roof: {type: 'dome', height: 6}},
    ],
    plume: [{z: -8, outline: listPoints([-20, 0], [-19, 10], [-13, 18], [-4, 21], [7, 20.4], [18, 16], [7, 19.4], [-4, 19.8], [-12.4, 16.8], [-17.6, 9.6], [-18, 0]), depth: 2.6}],
    hemisferic: [{x: 4, z: 8, size: [26, 10], plan: 'lens', height: 0.8, roof: {type: 'dome', height: 6, color: 'glass', ribs: 'white'}}],
    eyelid: [{x: 4, z: 8, outline: listPoints([-16, 0], [-9, 5.6], [0, 7.4], [9, 5.6], [16, 0], [9, 4.8], [0, 6.6], [-9, 4.8]), depth: 3.6}],
  },
});

export const micalet = createBuilding({
  isSacred: true,
  palette: {wall: 0xdcc090, roof: 0xc08460, arch: 'pointed'},
  volumes: {
    nave: [{x: 3, z: -4, size: [14, 22], height: 9, facade: 'lancets', roof: {type: 'hip', height: 1.6}}],
    lantern: [{on: 'nave', z: -5, size: 8, sides: 8, height: 5, tiers: 2, facade: 'lancets', roof: {type: 'pyramid', height: 1.4}}],
    portal: [{against: 'nave', size: [8, 2], height: 13}],
    micalet: [
      {x: -6, z: 8, size: 8, sides: 8, height: 7, tiers: 3, pattern: 'ashlar'},
      {height: 7.4, facade: 'belfry', bays: 8, parapet: 'gallery'},
      {size: [3.6, 1.6], sides: 4, height: 4, facade: 'viaduct', bays: 1},
      {size: [2, 1.4], height: 2.4, facade: 'viaduct', bays: 1, finial: 'cross'},
    ],
    chapels: [{x: 11, z: -6, row: {count: 2, step: [0, 0, 7]}, size: 5, sides: 8, height: 7, roof: {type: 'bellDome', height: 3, color: 0x4070b0}}],
  },
  features: [{type: 'frontispiece', on: 'portal', size: [7.4, 14]}],
});

export const serranosTowers = createBuilding({
  palette: {wall: 0xd8c098},
  volumes: {
    gate: [
      {size: [9, 7], height: 8, facade: 'gate', opening: [0.5, 0.8]},
      {height: 3, pattern: 'ashlar'},
      {height: 3.4, facade: 'blindArches', bays: 8, parapet: 'machicolations'},
    ],
    towers: [
      {x: 8.6, z: 1, repeat: 'x', size: 10.6, chamfer: 2.8, height: 3, taper: 0.9},
      {height: 11, pattern: 'ashlar', parapet: 'gallery'},
      {height: 5.6, pattern: 'ashlar', parapet: 'battlements'},
    ],
  },
});
