import {createBuilding} from '@veduta/painter/models/archetypes';

export const oldRoyalNavalCollege = createBuilding({
  apron: 'garden',
  palette: {wall: 0xe8e0cc, roof: 0x8c9ca8},
  volumes: {
    riverCourts: [{x: 15, z: 7, repeat: 'x', size: [9, 14], height: 8, facade: 'pedimented', parapet: 'balustrade', roof: {type: 'hip', height: 1.6}}],
    colonnades: [{x: 8, z: -9, repeat: 'x', size: [5, 11], height: 5, facade: 'colonnade'}],
    halls: [{x: 12.4, z: -3.4, repeat: 'x', size: [15, 6.6], height: 9, facade: 'pilasters', roof: {type: 'pediment', height: 2}}],
    domes: [
      {x: 7.8, z: -3, repeat: 'x', size: 7, height: 11, facade: 'pairedColumns', bays: 1},
      {size: 6.4, sides: 12, height: 5, facade: 'colonnade'},
      {size: 5.2, height: 1.6, facade: 'oculi', roof: {type: 'dome', height: 4, ribs: 'trim'}, finial: 'lantern'},
    ],
    queensHouse: [{z: -17, size: [10, 4], height: 6, color: 'white', facade: 'windows', parapet: 'balustrade'}],
    lawns: [{x: 5.4, z: 8, repeat: 'x', size: [7.4, 11], height: 0.25, color: 'lawn', hasCornice: false}],
  },
  features: [{type: 'clock', on: 'domes', size: 2.6, y: 9.6, z: 0.4}],
});
