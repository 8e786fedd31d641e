import {createBuilding} from '@veduta/painter/models/archetypes';

export const palazzoPubblico = createBuilding({
  palette: {wall: 0xc47854, trim: 0xece0cc, arch: 'pointed', material: 'brick'},
  volumes: {
    center: [
      {size: [11, 10], height: 4.4, color: 'trim', facade: 'loggia', bays: 4},
      {height: 12.6, facade: 'pairedArches', bays: 4, parapet: 'battlements'},
    ],
    wings: [
      {x: 9.6, z: 0.6, yaw: -9, repeat: 'x', size: [9, 9], height: 4.4, color: 'trim', facade: 'loggia', bays: 3},
      {height: 8, facade: 'pairedArches', bays: 3, parapet: 'battlements'},
    ],
    tower: [
      {x: -15.6, z: 3.6, size: 3.8, height: 35, pattern: 'ashlar'},
      {height: 3.4, taper: 1.35, color: 'trim', facade: 'blindArches'},
      {height: 1.6, color: 'trim', parapet: 'battlements'},
      {size: 3, height: 5.4, color: 'trim', facade: 'belfry', bays: 1, parapet: 'machicolations', finial: 'spike'},
    ],
    chapel: [{x: -15.6, z: 7.4, size: 4.2, height: 6.6, color: 'trim', facade: 'arcade', bays: 1}],
  },
  features: [{type: 'clock', on: 'tower', size: 2.8, y: 11}],
});

export const cathedral = createBuilding({
  isSacred: true,
  palette: {wall: 0xf4ece0, accent: 0x4c5c58, roof: 0xa0acb0},
  volumes: {
    aisles: [{size: [15, 25], height: 8, facade: 'arches', pattern: 'stripes', roof: {type: 'hip', height: 2}}],
    nave: [{on: 'aisles', size: [7.4, 25], height: 6, facade: 'arches', pattern: 'stripes', roof: {type: 'gable', height: 2}}],
    dome: [{y: 13, z: -6, size: 10, sides: 12, height: 5, facade: 'loggia', rows: 2, roof: {type: 'dome', height: 6, ribs: 'trim'}, finial: 'lantern'}],
    campanile: [
      {x: 9, z: -2, size: 4.6, height: 30, facade: 'belfry', rows: 6, bays: 2, pattern: 'stripes', corners: 'pinnacles', roof: {type: 'spire', height: 6, sides: 8, color: 'wall'}},
    ],
    front: [
      {against: 'aisles', size: [16.6, 2], height: 9},
      {height: 3.4, facade: 'loggia', corners: 'pinnacles'},
    ],
    centralGable: [{y: 9, z: 13.7, size: [7.6, 2], height: 8, corners: 'pinnacles', roof: {type: 'gable', height: 5.4, ridge: 'z'}}],
  },
  features: [
    {type: 'portal', on: 'front', size: [4.4, 7], x: [-5, 0, 5], color: 0xe8c0b0},
    {type: 'rose', on: 'centralGable', size: 5.4, y: 4},
    {type: 'pediment', on: 'centralGable', size: [6, 4.4], y: 8, color: 'gold'},
    {type: 'pediment', on: 'front', size: [4, 3.4], x: [-5.8, 5.8], y: 12.4, color: 'gold'},
  ],
});
