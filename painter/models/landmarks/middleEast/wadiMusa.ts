import {createBuilding} from '@veduta/painter/models/archetypes';

export const treasury = createBuilding({
  yaws: [0],
  palette: {wall: 0xe4a484, trim: 0xf0b898, roof: 0xe4a484, accent: 0xc88868, arch: 'flat'},
  volumes: {
    cliff: [{z: -7, size: [30, 8], height: 29, taper: [0.9, 0.8], facade: 'cliff', color: 'accent', hasCornice: false}],
    gorgeWalls: [{x: 15.6, z: -3, repeat: 'x', size: [11, 15], chamfer: 3, height: 27, taper: 0.7, slope: -5, facade: 'cliff', color: 'accent', hasCornice: false}],
    front: [{z: -1.6, size: [20, 2], height: 25, color: 0xd09070}],
    portico: [{size: [19, 5], height: 10, facade: 'columns', bays: 5}, {height: 3}],
    pavilions: [
      {on: 'portico', x: 7, repeat: 'x', size: [4.8, 4.6], height: 7.4, facade: 'columns', bays: 1},
      {height: 1.6, slope: -2.4},
    ],
    tholos: [
      {on: 'portico', size: 5.6, sides: 8, height: 7.4, facade: 'columns', roof: {type: 'concave', height: 3}},
      {y: -0.4, part: 'sphere', height: 2, color: 'wall'},
    ],
  },
  features: [
    {type: 'portal', on: 'front', size: [4, 8]},
    {type: 'pediment', on: 'portico', size: [12.6, 3], y: 10, z: 0.4},
  ],
});
