import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';

export const discoveriesMonument = createBuilding({
  site: 'waterfront',
  yaws: [0],
  palette: {wall: 0xeee0c4, material: 'concrete'},
  volumes: {
    mast: [{x: -8, size: [6, 4.4], height: 34, pattern: 'ashlar'}],
    sails: [{x: -5, z: 0, outline: listPoints([-1, 4], [12, 8], [10, 16], [6, 25], [1, 32], [-1, 32]), depth: 1.6}],
    innerSails: [{x: -5, outline: listPoints([-1, 4], [7, 7], [6, 15], [3.4, 23], [-1, 30]), depth: 3.2}],
    prow: [{outline: listPoints([-12, 0], [7, 0], [14, 9], [-12, 2]), depth: 7.6}],
    explorers: [{x: -9.6, y: 2.5, z: 2.9, yaw: 60, repeat: 'z', row: {count: 8, step: [2.6, 0.7, 0]}, statue: 'figure', height: 5.6, rightArm: 'bent', color: 'white'}],
    navigator: [{x: 12.4, y: 8.5, yaw: 90, statue: 'figure', height: 7, headdress: 'hat', rightArm: 'bent', color: 'white'}],
  },
  features: [{type: 'coatOfArms', on: 'mast', size: [4, 5], y: 26}],
});
