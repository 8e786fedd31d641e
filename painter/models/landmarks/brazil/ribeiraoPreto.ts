import {createBuilding} from '@veduta/painter/models/archetypes';

export const pedroSegundoTheater = createBuilding({
  palette: {wall: 0xecdcb8, roof: 0x88847c},
  volumes: {
    theater: [
      {size: [26, 17], height: 4.4, pattern: 'rusticated', facade: 'arches'},
      {height: 8, facade: 'pilasters', rows: 2, parapet: 'urns'},
    ],
    center: [
      {z: 2, size: [14, 16], height: 4.4, facade: 'loggia'},
      {height: 9, facade: 'pairedColumns', bays: 3, roof: {type: 'mansard', height: 4.6}},
    ],
    marquee: [{y: 3.8, z: 11, size: [13, 3], height: 0.4, color: 'dark'}],
    fountain: [{z: 18, part: 'fountain', size: 7, height: 4}],
  },
});
