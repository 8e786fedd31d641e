import {createBuilding} from '@veduta/painter/models/archetypes';

export const towerOfLondon = createBuilding({
  apron: 'garden',
  palette: {wall: 0xd0c0a0, roof: 0x8494a4, trim: 0xf4eee0},
  volumes: {
    ward: [{size: [30, 25], height: 0.3, color: 'lawn', hasCornice: false}],
    curtainWall: [{size: [32, 27], thickness: 1.6, height: 4.6, color: 0xb8aa90, pattern: 'ashlar', parapet: 'battlements', corners: 'bastions'}],
    keep: [{size: [15, 13], height: 16, facade: 'pairedArches', bays: 4, pattern: 'ashlar', parapet: 'battlements', flag: 'GB'}],
    turrets: [{x: 7, z: 6, repeat: 'xz', size: 3.2, height: 21, facade: 'slits', pattern: 'quoins', roof: {type: 'onionDome', height: 3.8, sides: 8, size: 2.8}, finial: 'spike'}],
    gatehouse: [{x: 2.8, z: 13.6, repeat: 'x', size: 3.4, sides: 8, height: 7, color: 0xb8aa90, facade: 'slits', parapet: 'battlements'}],
  },
  features: [{type: 'portal', on: 'curtainWall', size: [2.2, 3.6]}],
});
