import {createBuilding} from '@veduta/painter/models/archetypes';

export const grandeHotel = createBuilding({
  site: 'waterfront',
  palette: {wall: 0xd8a078, trim: 0xf0dcc0, roof: 0xb86040, material: 'plaster'},
  volumes: {
    center: [
      {size: [14, 10], height: 4.4, facade: 'arcade'},
      {height: 11.5, facade: 'windows'},
      {height: 3, facade: 'loggia', roof: {type: 'hip', height: 2.6}},
    ],
    wings: [
      {x: 13.4, z: -1, repeat: 'x', size: [13, 8], height: 4.4, facade: 'arches'},
      {height: 9.2, facade: 'windows', roof: {type: 'hip', height: 2.2}},
    ],
    terrace: [{against: 'center', size: [20, 4], height: 4.2, facade: 'arcade', parapet: 'balustrade'}],
  },
});
