import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';

export const riverfrontPark = createBuilding({
  apron: 'garden',
  floodlight: 0xc0b0ff,
  palette: {wall: 0xd4b48c, roof: 0x68605c},
  volumes: {
    pavilion: [{x: -7, z: -2, size: 26, sides: 24, thickness: 1.2, height: 2.6, color: 'granite'}],
    cableNet: [{on: 'pavilion', repeat: 24, path: listPoints([12.4, 0, 0], [7.4, 5.6, 0], [3.8, 12, 0], [2, 18, 0]), isSmooth: true, thickness: 0.3, color: 'white'}],
    mast: [
      {x: -7, z: -2, size: 0.9, plan: 'round', height: 20.4, color: 'white'},
      {size: 4.6, height: 0.6, color: 'white'},
      {size: 0.7, height: 4, color: 'white'},
    ],
    clockTower: [
      {x: 13, z: 7, size: 5.4, height: 18, facade: 'slits'},
      {height: 5, facade: 'clocks'},
      {height: 2.2, facade: 'belfry', bays: 3, roof: {type: 'pyramid', height: 4.6}},
    ],
  },
});

export const countyCourthouse = createBuilding({
  palette: {wall: 0xe8d0a0, roof: 0x68748c},
  volumes: {
    hall: [{size: [30, 12], height: 10, facade: 'arches', rows: 3, corners: 'towers', roof: {type: 'hip', height: 5.4, dormers: 1}}],
    tower: [
      {z: 5, size: 6.6, height: 22, facade: 'pairedArches', corners: 'turrets'},
      {size: 5, height: 4, facade: 'belfry', roof: {type: 'spire', height: 9}, finial: 'spike'},
    ],
  },
  features: [{type: 'portal', on: 'tower', size: [3.6, 5]}],
});
