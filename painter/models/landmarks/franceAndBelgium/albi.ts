import {createBuilding} from '@veduta/painter/models/archetypes';

export const cathedral = createBuilding({
  isSacred: true,
  palette: {wall: 0xcc7858, trim: 0xd89070, roof: 0xb87050, material: 'brick', arch: 'pointed'},
  volumes: {
    nave: [
      {size: [32, 11], chamfer: 2.4, height: 6},
      {height: 11, facade: 'arches', bays: 8, roof: {type: 'hip', height: 1.6}},
    ],
    buttresses: [{x: -13.6, z: 5.5, repeat: 'z', row: {count: 9, step: [3.4, 0, 0]}, size: 1.7, sides: 10, height: 18}],
    apseButtresses: [{x: 16, z: 3, repeat: 'z', size: 1.7, sides: 10, height: 18}],
    tower: [
      {x: -18, size: 8, height: 24, facade: 'slits'},
      {size: 6.6, sides: 8, height: 4.4, tiers: 3, shrink: 0.82, facade: 'belfry', parapet: 'gallery'},
    ],
    towerButtresses: [{x: -21.6, z: 3.6, repeat: 'z', row: {count: 2, step: [7.2, 0, 0]}, size: 3.2, sides: 12, height: 25}],
    porch: [{x: 2, z: 8, size: 4.6, height: 8, color: 0xece0c8, facade: 'arcade', bays: 1, corners: 'pinnacles'}],
  },
});
