import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';

export const cathedral = createBuilding({
  isSacred: true,
  palette: {wall: 0xe4e0d8, roof: 0xb0bcc4, glass: 0x486898, material: 'concrete'},
  volumes: {
    nave: [{size: [22, 24], height: 2.4, facade: 'fins', roof: {type: 'gable', height: 19, ridge: 'z'}}],
    transept: [{z: -3, size: [30, 12], height: 2.4, roof: {type: 'gable', height: 11, ridge: 'x'}}],
    glazing: [{y: 2.6, z: 12.1, outline: listPoints([9.4, 0], [0, 16.4]), depth: 0.4, facade: 'curtainWall', color: 'glass'}],
    bellTower: [{x: 15, z: 11, size: 3.4, height: 21, facade: 'slits', roof: {type: 'gable', height: 4}, finial: 'cross'}],
    crossPost: [{y: 3, z: 12.6, size: 0.7, height: 12}],
    crossArm: [{y: 10.6, z: 12.6, size: [5.4, 0.6], height: 0.7}],
  },
});
