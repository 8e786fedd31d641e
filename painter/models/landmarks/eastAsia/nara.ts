import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';

export const todaiji = createBuilding({
  isSacred: true,
  apron: 'garden',
  palette: {wall: 0xf4ecdc, trim: 0x785038, roof: 0x747878, material: 'wood'},
  volumes: {
    hall: [
      {size: [31, 21], height: 1.2, color: 'granite'},
      {size: [27, 17], height: 7, facade: 'timber', bays: 7, roof: {type: 'curvedHip', height: 2.6}},
      {size: [21, 12], height: 3.4, facade: 'timber', bays: 5, roof: {type: 'curvedHip', height: 7}},
    ],
    ridgeHorns: [{x: 4.6, y: 21, repeat: 'x', outline: listPoints([-0.8, 0], [0.8, 0], [0.8, 1.8], [-0.6, 2.8]), depth: 0.7, color: 'gold'}],
    entranceGable: [{y: 8, z: 9.4, size: [6, 4], height: 0.6, roof: {type: 'barrel', height: 1.8, ridge: 'z', color: 'copper'}}],
    deer: [{x: 9, z: 15, yaw: -70, repeat: 'x', statue: 'deer', height: 2.8, color: 0xc08850}],
  },
});
