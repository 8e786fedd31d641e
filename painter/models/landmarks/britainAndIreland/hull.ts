import {createBridge, createBuilding, listPoints} from '@veduta/painter/models/archetypes';

export const humberBridge = createBridge({
  length: [54, 60],
  deck: {height: 4, width: 4.4},
  palette: {wall: 0xccc8bc, accent: 0xccc8bc, material: 'concrete'},
  structure: {type: 'suspension', height: 20, at: [-0.34, 0.34]},
});

export const theDeep = createBuilding({
  site: 'waterfront',
  yaws: [0],
  palette: {wall: 0xb8c4c8, glass: 0x58a8b8, material: 'metal'},
  volumes: {
    aquarium: [{plan: listPoints([-16, -8], [-16, 8], [2, 7], [13, 0], [2, -7]), height: 11, slope: 16, shift: [4, 0]}],
    prow: [{x: 11, y: 10, plan: listPoints([-4, -3.6], [-4, 3.6], [4, 0]), height: 9, slope: 7, shift: [4.4, 0], facade: 'curtainWall'}],
    fissures: [{repeat: 'z', path: listPoints([-14, 1, 8], [4.4, 7, 7.1], [12, 12, 2.6]), thickness: 1, color: 'glass'}],
  },
});
