import {createBuilding} from '@veduta/painter/models/archetypes';

export const townHall = createBuilding({
  apron: 'garden',
  palette: {wall: 0xc4644c, trim: 0xf0e4cc, roof: 0x606c80, material: 'brick'},
  volumes: {
    hall: [{size: [26, 10], height: 9.6, facade: 'mullioned', pattern: 'quoins', corners: 'turrets', roof: {type: 'hip', height: 8, dormers: 2}}],
    gable: [{z: 3.6, size: [6, 4], height: 11, facade: 'arches', rows: 2, roof: {type: 'dutchGable', height: 4.6, ridge: 'z'}}],
    belfry: [
      {x: -15.6, z: 2, size: 5.4, height: 25, facade: 'slits', pattern: 'quoins', parapet: 'gallery'},
      {height: 5.6, color: 'trim', facade: 'clocks', corners: 'turrets', roof: {type: 'pavilion', height: 5}},
      {size: 2.2, sides: 8, height: 2.6, color: 'gold', facade: 'belfry', roof: {type: 'helm', height: 5}, finial: 'spike'},
    ],
    plinth: [{x: 2, z: 13, size: 6, height: 0.8, color: 'trim'}],
    burghers: [{on: 'plinth', z: 1.8, repeat: 6, statue: 'figure', height: 4, color: 0x4c7868}],
  },
});
