import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';

export const clintonLibrary = createBuilding({
  site: 'waterfront',
  palette: {wall: 0xdce0e4, glass: 0x88b4cc, material: 'metal'},
  volumes: {
    base: [{x: -12, size: [14, 10], height: 5, facade: 'ribbons'}],
    pier: [{x: 9, size: [2.4, 8], height: 5}],
    gallery: [
      {y: 5, size: [40, 10], height: 0.7},
      {height: 6.4, facade: 'curtainWall', roof: {type: 'slab', height: 0.6, color: 'wall'}},
    ],
    truss: [
      {
        z: 5.2,
        repeat: 'z',
        path: listPoints([-19, 5.6, 0], [-14, 12, 0], [-9, 5.6, 0], [-4, 12, 0], [1, 5.6, 0], [6, 12, 0], [11, 5.6, 0], [16, 12, 0], [19.6, 5.6, 0]),
        thickness: 0.5,
      },
    ],
  },
});

export const centralHighSchool = createBuilding({
  apron: 'garden',
  palette: {wall: 0xc89c6c, trim: 0xece0c4, material: 'brick'},
  volumes: {
    wings: [{x: 12.6, z: 1, yaw: -12, repeat: 'x', size: [16, 8], height: 11, facade: 'mullioned'}],
    center: [
      {z: 1, size: [12, 10], height: 16, facade: 'piers', corners: 'buttresses'},
      {size: [8, 8], height: 3, facade: 'arches', parapet: 'battlements'},
    ],
    pool: [{z: 15, size: [10, 5], plan: 'round', height: 0.4, facade: 'basin'}],
  },
  features: [
    {type: 'portal', on: 'center', size: [2.2, 4.4], x: [-3, 0, 3], y: 3.4, z: 0.3},
    {type: 'statue', on: 'center', size: [1.2, 3], x: [-4.2, -1.4, 1.4, 4.2], y: 8.6, z: 0.3},
    {type: 'stairs', on: 'center', size: [13, 3.4]},
  ],
});
