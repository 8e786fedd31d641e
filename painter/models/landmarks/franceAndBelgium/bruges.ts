import {createBuilding} from '@veduta/painter/models/archetypes';

export const belfry = createBuilding({
  palette: {wall: 0xb88c68, trim: 0xdcccac, roof: 0x787880, arch: 'pointed', material: 'brick'},
  volumes: {
    clothHall: [{z: -6, size: [26, 20], thickness: 5, height: 8, facade: 'arches', rows: 2, parapet: 'battlements', roof: {type: 'gable', height: 4}}],
    tower: [
      {z: 1, size: 8.4, height: 17, facade: 'arches', rows: 3, bays: 2, corners: 'turrets'},
      {size: 7, height: 10, facade: 'belfry', bays: 2, corners: 'pinnacles'},
      {size: 6, sides: 8, height: 13, color: 'trim', facade: 'belfry', rows: 2, corners: 'pinnacles'},
    ],
  },
  features: [
    {type: 'portal', on: 'tower', size: [3.4, 5], z: 0.2},
    {type: 'clock', on: 'tower', size: 2.8, y: 33, z: 0.3},
  ],
});

export const churchOfOurLady = createBuilding({
  isSacred: true,
  palette: {wall: 0xb89474, roof: 0x687080, arch: 'pointed', material: 'brick'},
  volumes: {
    aisles: [{size: [28, 13], chamfer: 2, height: 6, facade: 'lancets', roof: {type: 'hip', height: 2}}],
    nave: [{on: 'aisles', size: [26, 6.4], height: 6, facade: 'lancets', roof: {type: 'hip', height: 4.6}}],
    turrets: [{x: 13.6, z: 3, repeat: 'z', size: 2, sides: 8, height: 16, roof: {type: 'spire', height: 4}}],
    tower: [
      {
        x: -2,
        z: 7.6,
        size: 6.4,
        height: 28,
        facade: 'lancets',
        rows: 4,
        bays: 2,
        corners: 'turrets',
        roof: {type: 'spire', height: 21, sides: 8, size: 5.4, color: 0xb87860, dormers: 1},
        finial: 'cross',
      },
    ],
  },
});
