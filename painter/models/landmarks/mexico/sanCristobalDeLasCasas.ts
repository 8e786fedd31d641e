import {createBuilding} from '@veduta/painter/models/archetypes';

export const cathedral = createBuilding({
  isSacred: true,
  palette: {wall: 0xf0b838, trim: 0xb84830, roof: 0xb86040, accent: 0xfcf8ec, material: 'plaster'},
  volumes: {
    nave: [{size: [19, 22], height: 9, facade: 'oculi', roof: {type: 'hip', height: 3.4}}],
    front: [
      {against: 'nave', size: [23, 2.4], height: 12, facade: 'pairedColumns', rows: 2, bays: 5, corners: 'urns'},
      {size: [9, 2.4], height: 4, facade: 'niches', rows: 1, roof: {type: 'dutchGable', height: 2.6, ridge: 'z'}},
    ],
    atrialCross: [
      {x: -6, z: 20, size: 4, height: 1, taper: 0.7, facade: 'steps', color: 'granite'},
      {size: 0.7, height: 9, color: 'wood'},
    ],
    crossArm: [{x: -6, y: 7, z: 20, size: [4.6, 0.6], height: 0.7, color: 'wood'}],
  },
  features: [
    {type: 'portal', on: 'front', size: [3.6, 5.4], z: 0.5},
    {type: 'relief', on: 'front', size: [3.4, 3], x: [-7, 0, 7], y: 7.4, z: 0.5, color: 'accent'},
  ],
});
