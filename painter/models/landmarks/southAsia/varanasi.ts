import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';

export const ghats = createBuilding({
  isSacred: true,
  site: 'waterfront',
  palette: {wall: 0xdcb484, roof: 0xc85840, arch: 'ogee'},
  volumes: {
    steps: [{size: [40, 24], height: 5, taper: [0.94, 0.42], facade: 'steps', rows: 9}],
    palace: [
      {x: -9, y: 5, size: [16, 8], height: 5, pattern: 'ashlar'},
      {height: 6, facade: 'loggia', rows: 2, corners: 'chhatris'},
    ],
    greatTemple: [{x: 5, y: 5, size: 7, plan: 'redented', height: 4.4, color: 'roof', roof: {type: 'shikhara', height: 13}, finial: 'spike'}],
    shrines: [
      {x: 11.4, y: 5, row: {count: 2, step: [4.8, 0, 1]}, size: 4.2, height: 3.4, facade: 'loggia', roof: {type: 'shikhara', height: 8, color: 0xe89848}, flag: [[0xf88820]]},
    ],
    parasols: [{x: -15, y: 1.6, z: 9.6, row: {count: 6, step: [6, 0, 0]}, profile: listPoints([0.15, 0], [0.15, 2.6], [1.9, 2.6], [0, 3.4]), color: 0xe8c878}],
  },
});
