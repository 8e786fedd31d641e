import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';

export const artMuseum = createBuilding({
  site: 'waterfront',
  palette: {wall: 0xfafaf8, glass: 0x78b0d0, material: 'metal'},
  volumes: {
    galleries: [{size: [36, 9], height: 3, facade: 'ribbons'}],
    prow: [
      {z: 2, size: [13, 22], plan: 'round', height: 3.4, facade: 'ribbons'},
      {size: [10, 18], height: 10, taper: [0.05, 0.5], shift: [0, -2], facade: 'curtainWall'},
    ],
    spine: [{path: listPoints([0, 9, 8], [0, 15, -3], [0, 22, -12]), thickness: [1.2, 1, 0.2]}],
    longFins: [
      {y: 14.6, z: -3, repeat: 'x', row: {count: 5, step: [0, -0.4, 0.9]}, path: listPoints([0, 0, 0], [8, 4.4, 0], [19, 6.4, 0]), isSmooth: true, thickness: [0.8, 0.7, 0.3]},
    ],
    middleFins: [
      {y: 12.6, z: 1.5, repeat: 'x', row: {count: 4, step: [0, -0.5, 0.9]}, path: listPoints([0, 0, 0], [7, 3.8, 0], [15, 5.2, 0]), isSmooth: true, thickness: [0.8, 0.7, 0.3]},
    ],
    shortFins: [
      {y: 10.6, z: 5.1, repeat: 'x', row: {count: 3, step: [0, -0.5, 0.9]}, path: listPoints([0, 0, 0], [5, 2.8, 0], [10, 3.8, 0]), isSmooth: true, thickness: [0.8, 0.7, 0.3]},
    ],
  },
});

export const cityHall = createBuilding({
  palette: {wall: 0xc07c58, trim: 0xd8b898, roof: 0x68ac98, material: 'brick'},
  volumes: {
    hall: [
      {z: -5, size: [13, 22], height: 4, facade: 'arches', color: 0xb8a890},
      {height: 11, facade: 'arches', rows: 4, roof: {type: 'gable', height: 5, color: 0x707880, dormers: 1}},
    ],
    tower: [
      {z: 8, size: 8, height: 5, facade: 'arcade', bays: 1, color: 0xb8a890},
      {height: 17, facade: 'arches', rows: 4},
      {height: 5, facade: 'belfry', bays: 3},
      {size: 6.6, height: 5.4, facade: 'clocks', corners: 'cupolas', parapet: 'gables', roof: {type: 'spire', height: 7}, finial: 'lantern'},
    ],
  },
});
