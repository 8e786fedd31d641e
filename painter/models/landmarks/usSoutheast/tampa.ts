import {createBuilding} from '@veduta/painter/models/archetypes';

export const plantHall = createBuilding({
  apron: 'garden',
  palette: {wall: 0xb85840, trim: 0xf0e8d8, roof: 0xd0d8e0, material: 'brick', arch: 'ogee'},
  volumes: {
    hall: [{size: [38, 9], height: 10, facade: 'arches', rows: 3}],
    veranda: [{z: 5.8, size: [26, 3], height: 4, facade: 'arcade', color: 'trim'}],
    minarets: [
      {x: 6.4, z: 4, repeat: 'x', size: 3.2, sides: 8, height: 17, facade: 'slits', parapet: 'gallery'},
      {size: 2.4, height: 3.4, facade: 'belfry', color: 'roof', roof: {type: 'onionDome', height: 5, size: 3.4}, finial: 'crescent'},
    ],
    endMinarets: [
      {x: 18.4, z: 4, repeat: 'x', size: 3.2, sides: 8, height: 14, facade: 'slits', parapet: 'gallery'},
      {size: 2.4, height: 3, facade: 'belfry', color: 'roof', roof: {type: 'onionDome', height: 4.6, size: 3.4}, finial: 'crescent'},
    ],
    dome: [{on: 'hall', size: 6.4, sides: 12, height: 1.6, roof: {type: 'bulbousDome', height: 5.4}, finial: 'spike'}],
  },
});

export const rivergateTower = createBuilding({
  palette: {wall: 0xe4d0a8, material: 'concrete'},
  volumes: {
    tower: [{size: 14, sides: 24, height: 42, facade: 'grid'}, {height: 2.4}],
    cubes: [{x: 11, z: 3, row: {count: 2, step: [3, 0, -8]}, size: 8, height: 8, facade: 'grid'}],
  },
});
