import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';

export const castle = createBuilding({
  apron: 'garden',
  palette: {wall: 0xc4bca8, trim: 0xe8d8b0, arch: 'pointed'},
  volumes: {
    roundTower: [
      {x: -4, z: -3, profile: listPoints([10, 0], [6.8, 7], [0, 7]), color: 'lawn'},
      {size: 12.4, sides: 16, height: 2, pattern: 'ashlar'},
      {size: 10.6, height: 9, facade: 'arches', rows: 2, bays: 8, pattern: 'ashlar', parapet: 'machicolations'},
      {size: 2.4, sides: 8, height: 3.6, flag: 'GB'},
    ],
    upperWard: [{x: 14, z: -1, size: [16, 20], thickness: 3.6, height: 7.4, facade: 'mullioned', parapet: 'battlements'}],
    wardTowers: [{on: 'upperWard', x: 6.8, y: -7.4, z: 8.8, repeat: 'xz', size: 4.2, height: 11, facade: 'pairedArches', bays: 1, parapet: 'machicolations'}],
    chapel: [{x: -17.6, z: -1, size: [6, 15], height: 7.4, color: 'trim', facade: 'lancets', parapet: 'pinnacles', roof: {type: 'gable', height: 1}}],
    curtainWall: [{x: -7, z: 9, size: [28, 1.4], height: 4.4, pattern: 'ashlar', parapet: 'battlements'}],
    gateTowers: [{x: -12, z: 9.6, row: {count: 2, step: [6.4, 0, 0]}, size: 3.8, sides: 8, height: 7.6, facade: 'slits', parapet: 'battlements'}],
  },
  features: [{type: 'portal', on: 'curtainWall', size: [2.6, 3.6], x: -1.8}],
});
