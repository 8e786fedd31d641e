import {createBuilding} from '@veduta/painter/models/archetypes';

export const crucifiedChrist = createBuilding({
  isSacred: true,
  hill: {height: 8, cover: 'dry', summitRadius: 9},
  palette: {wall: 0xd8d4c8, material: 'concrete'},
  volumes: {
    crossPost: [
      {size: 8, height: 1.4, taper: 0.8, facade: 'steps'},
      {size: [2, 1.4], height: 27},
    ],
    crossArm: [{y: 20.4, size: [19, 1.3], height: 1.8}],
    christ: [{y: 8, z: 1.4, statue: 'figure', height: 17, color: 0xa8a498, isRobed: false, leftArm: 'outstretched', rightArm: 'outstretched'}],
  },
});
