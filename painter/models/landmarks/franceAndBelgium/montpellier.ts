import {createBuilding} from '@veduta/painter/models/archetypes';

export const peyrou = createBuilding({
  apron: 'garden',
  palette: {wall: 0xe8cc98, roof: 0xdcc090},
  volumes: {
    waterTower: [
      {size: 12, sides: 6, height: 4, pattern: 'rusticated'},
      {size: 9.6, height: 9, facade: 'arcade', bays: 6},
      {height: 1.8, corners: 'urns', roof: {type: 'dome', height: 1.4}},
    ],
    columns: [{x: 5.8, y: 4, repeat: 6, part: 'column', height: 9, color: 'trim'}],
    aqueduct: [
      {x: -15, size: [19, 2.4], height: 5, facade: 'viaduct', bays: 4},
      {height: 2.4, facade: 'viaduct', bays: 12},
    ],
    basin: [{x: 11, size: [8, 11], plan: 'rounded', height: 0.5, facade: 'basin'}],
    king: [
      {x: 19, yaw: 90, size: [2.6, 4], height: 3.6, color: 'white'},
      {statue: 'equestrian', height: 5, color: 0x4c7868},
    ],
  },
});
