import {createBuilding} from '@veduta/painter/models/archetypes';

export const conventionCenter = createBuilding({
  site: 'waterfront',
  palette: {wall: 0xdce0e2, roof: 0xe4e8ea, glass: 0x68a8b4, material: 'metal'},
  volumes: {
    hall: [
      {size: [34, 22], plan: 'round', height: 2},
      {size: [31, 19], height: 7, facade: 'curtainWall', pattern: 'bands'},
    ],
    wingRoofs: [{x: 10, y: 8.6, z: -1, yaw: 25, roll: 6, repeat: 'x', size: [21, 17], plan: 'lens', height: 0.4, roof: {type: 'dome', height: 2.6}}],
    foyer: [{z: 2, size: [14, 20], plan: 'round', height: 12, facade: 'curtainWall', pattern: 'bands'}],
    upperRoofs: [{x: 5, y: 11.4, yaw: 50, roll: 5, repeat: 'x', size: [22, 12], plan: 'lens', height: 0.4, roof: {type: 'dome', height: 2.4}}],
    crownRoof: [{y: 12.8, z: 3, yaw: 90, size: [25, 12], plan: 'lens', height: 0.4, roof: {type: 'dome', height: 3}}],
  },
});
