import {createBuilding} from '@veduta/painter/models/archetypes';

export const domTower = createBuilding({
  isSacred: true,
  palette: {wall: 0xb08c70, trim: 0xd4ccb8, arch: 'pointed'},
  volumes: {
    tower: [
      {size: 10, height: 6, facade: 'gate', opening: [0.35, 0.85]},
      {height: 13, facade: 'blindArches', bays: 3, parapet: 'balustrade'},
      {size: 8.2, height: 14, facade: 'belfry', bays: 3, parapet: 'balustrade', corners: 'pinnacles'},
      {size: 6.4, sides: 8, height: 12, facade: 'lancets', color: 'trim', parapet: 'gables', roof: {type: 'pyramid', height: 4.4}, finial: 'spike'},
    ],
  },
  features: [{type: 'clock', on: 'tower', size: 3.4, y: 30.5, faces: 'all', color: 'gold'}],
});

export const schroederHouse = createBuilding({
  apron: 'garden',
  palette: {wall: 0xf8f8f4, glass: 0x485868, material: 'concrete'},
  volumes: {
    house: [{size: [18, 13], height: 13, facade: 'ribbons', rows: 2, color: 0xb0b4b8, roof: {type: 'slab', height: 0.5, color: 'wall'}}],
    frontPlane: [{x: 1, z: 7, size: [5.5, 0.6], height: 14.6}],
    sidePlane: [{x: 9.5, z: -2, size: [0.6, 6], height: 14.2}],
    balcony: [
      {x: -5.5, y: 6, z: 8.4, size: [7, 3.8], height: 0.5},
      {z: 1.8, y: -1.2, size: [4.6, 0.4], height: 3.2},
    ],
    yellowPost: [{x: -8.6, z: 10, size: 0.6, height: 13, color: 0xf8d020}],
    redPost: [{x: 6, z: 6.8, size: 0.6, height: 13, color: 0xe03028}],
    bluePost: [{x: 9.4, z: 3.6, size: 0.6, height: 13, color: 0x2850c0}],
  },
});
