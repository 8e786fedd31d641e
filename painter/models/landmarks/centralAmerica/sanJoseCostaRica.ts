import {createBuilding} from '@veduta/painter/models/archetypes';

export const nationalTheater = createBuilding({
  apron: 'garden',
  palette: {wall: 0xdcccac, roof: 0xc04838},
  volumes: {
    theater: [
      {size: [24, 22], height: 4.6, pattern: 'rusticated', facade: 'arches'},
      {height: 5.6, facade: 'arches', pattern: 'quoins', parapet: 'balustrade', roof: {type: 'hip', height: 3}},
    ],
    flyTower: [{y: 10, z: -4, size: [13, 12], height: 4, facade: 'oculi', roof: {type: 'pavilion', height: 4}}],
    front: [
      {z: 11.4, size: [11, 2], height: 4.6, facade: 'loggia', bays: 3},
      {height: 6, facade: 'pilasters', bays: 3, roof: {type: 'pediment', height: 2.4, ridge: 'z'}},
    ],
    fame: [{y: 12.8, z: 11.8, statue: 'figure', height: 3.6, color: 'white', hasWings: true}],
    muses: [{x: 5.4, y: 10.6, z: 11.8, repeat: 'x', statue: 'figure', height: 3.2, color: 'white'}],
  },
});
