import {createBuilding} from '@veduta/painter/models/archetypes';

export const cathedral = createBuilding({
  isSacred: true,
  palette: {wall: 0xece0c8, accent: 0x687068, roof: 0xc08058, arch: 'pointed'},
  volumes: {
    podium: [{size: [22, 17], height: 7, pattern: 'ashlar'}],
    portico: [{on: 'podium', size: [22, 16.6], height: 5.4, facade: 'loggia', bays: 7, pattern: 'stripes', roof: {type: 'hip', height: 2}}],
    nave: [
      {on: 'portico', z: -1, size: [10, 14], height: 4, facade: 'arches', pattern: 'stripes'},
      {height: 3, facade: 'niches', color: 'gold', roof: {type: 'gable', height: 3.6}},
    ],
    campanile: [
      {x: -14, z: 5, size: 5.4, height: 22, color: 0xdcc498, facade: 'pairedArches', bays: 1, corners: 'cupolas'},
      {size: 3.8, sides: 12, height: 4.6, color: 0xd8c060, facade: 'blindArches', roof: {type: 'dome', height: 1.6, color: 0x589868}, finial: 'lantern'},
    ],
  },
  features: [
    {type: 'stairs', on: 'podium', size: [11, 7]},
    {type: 'pediment', on: 'nave', size: [9.6, 3.4], y: 7, color: 'gold'},
  ],
});
