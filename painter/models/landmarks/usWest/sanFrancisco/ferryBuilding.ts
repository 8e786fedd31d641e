import {createBuilding} from '@veduta/painter/models/archetypes';

export const ferryBuilding = createBuilding({
  site: 'waterfront',
  palette: {wall: 0xe4e0d4, roof: 0x98a4a8},
  volumes: {
    hall: [
      {size: [40, 10], height: 3.6, facade: 'loggia', bays: 13},
      {height: 4.4, facade: 'arches', bays: 13, roof: {type: 'hip', height: 2}},
    ],
    tower: [
      {z: 3.4, size: 6, height: 21, facade: 'slits'},
      {height: 5.6, facade: 'clocks'},
      {size: 5.4, height: 4, facade: 'colonnade', parapet: 'balustrade'},
      {size: 3.8, height: 3.4, facade: 'belfry'},
      {size: 2.6, sides: 8, height: 2.8, facade: 'belfry', roof: {type: 'dome', height: 1.4}, flag: 'US'},
    ],
    pavilion: [{z: 4, size: [15, 6], height: 9.4, facade: 'arches', bays: 3, parapet: 'balustrade'}],
  },
});
