import {createBuilding} from '@veduta/painter/models/archetypes';

export const councilHouse = createBuilding({
  palette: {wall: 0xe8e2d4, roof: 0x8c98a4},
  volumes: {
    hall: [
      {size: [24, 20], height: 4.6, pattern: 'rusticated', facade: 'loggia', bays: 9},
      {height: 8, facade: 'pedimented', parapet: 'balustrade'},
    ],
    portico: [
      {against: 'hall', size: [16, 2], height: 4.6, facade: 'loggia', bays: 7},
      {height: 8, facade: 'colonnade', bays: 8, roof: {type: 'pediment', height: 2.8, ridge: 'z'}},
    ],
    dome: [
      {on: 'hall', size: 11, height: 3.6, corners: 'statues'},
      {size: 9.6, sides: 16, height: 6, facade: 'colonnade'},
      {size: 8.4, height: 2, roof: {type: 'dome', height: 6, ribs: 'roof'}, finial: 'lantern'},
    ],
    lions: [
      {x: 6, z: 15, repeat: 'x', size: [2.4, 4], height: 1},
      {statue: 'lion', gait: 'lying', height: 2.6, color: 'wall'},
    ],
  },
  features: [{type: 'clock', on: 'dome', size: 3, y: 9.6, z: 0.4}],
});

export const wollatonHall = createBuilding({
  apron: 'garden',
  palette: {wall: 0xdcc494, roof: 0xc8b488},
  volumes: {
    house: [{size: [24, 17], height: 9, facade: 'mullioned', parapet: 'balustrade'}],
    towers: [{x: 12.6, z: 8, repeat: 'xz', size: 6.4, height: 13, facade: 'mullioned', bays: 2, corners: 'pinnacles', roof: {type: 'dutchGable', height: 3, ridge: 'z'}}],
    prospectRoom: [{on: 'house', size: [13, 8.6], height: 11, facade: 'arches', rows: 2, bays: 4, parapet: 'balustrade'}],
    tourelles: [{on: 'prospectRoom', x: 6.5, y: -3.4, z: 4.3, repeat: 'xz', size: 2.2, sides: 8, height: 5, roof: {type: 'bellDome', height: 2}}],
    stag: [{x: 7, z: 16, yaw: -60, statue: 'deer', height: 2.4, color: 0x986038}],
  },
  features: [
    {type: 'stairs', on: 'house', size: [7, 1.6]},
    {type: 'portal', on: 'house', size: [2.4, 3.4], y: 1.6},
  ],
});
