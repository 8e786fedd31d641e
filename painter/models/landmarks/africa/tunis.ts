import {createBuilding} from '@veduta/painter/models/archetypes';

export const zitounaMosque = createBuilding({
  isSacred: true,
  palette: {wall: 0xdcbc88, trim: 0xfaf4e4, roof: 0x389070},
  volumes: {
    court: [{size: [30, 22], thickness: 4, height: 5.4, facade: 'loggia', color: 'trim'}],
    dome: [
      {x: 4, z: -8, size: 6.4, height: 7.4},
      {sides: 12, size: 5.6, height: 2.4, facade: 'arches', roof: {type: 'dome', height: 3.4, color: 'trim', ribs: 'wall'}},
    ],
    minaret: [
      {x: -12, z: 8, size: 6.6, height: 21},
      {height: 3, facade: 'belfry', bays: 5, parapet: 'battlements'},
      {size: 3.4, height: 4.4, facade: 'belfry', roof: {type: 'pyramid', height: 3}, finial: 'rings'},
    ],
  },
  features: [{type: 'latticePanel', on: 'minaret', size: [5, 13], y: 7, faces: 'all'}],
});

export const clockTower = createBuilding({
  apron: 'round',
  palette: {wall: 0xa87448, material: 'metal'},
  volumes: {
    pool: [{size: 18, plan: 'round', height: 0.8, facade: 'basin', color: 'white'}],
    core: [{size: 4.4, height: 25, taper: 0.8, color: 0x785030}],
    tower: [
      {size: 6, height: 5, facade: 'arcade', bays: 1},
      {height: 20, taper: 0.78, facade: 'lattice', rows: 9},
      {height: 4.6, facade: 'clocks', roof: {type: 'pyramid', height: 5, color: 'gold'}},
    ],
  },
});
