import {createBuilding} from '@veduta/painter/models/archetypes';

export const palauNacional = createBuilding({
  apron: 'garden',
  palette: {wall: 0xe0c498, roof: 0x9c9c98},
  volumes: {
    terrace: [{z: -6, size: [40, 18], height: 4, pattern: 'rusticated'}],
    palace: [{on: 'terrace', size: [36, 11], height: 7.4, facade: 'pilasters', parapet: 'balustrade'}],
    dome: [
      {on: 'terrace', z: 2.4, size: 10.6, height: 11, facade: 'pairedColumns', bays: 3, corners: 'cupolas'},
      {size: 8, sides: 16, height: 4.4, facade: 'arches', roof: {type: 'dome', height: 6, ribs: 'trim'}, finial: 'lantern'},
    ],
    pavilions: [
      {on: 'terrace', x: 16, z: 3.6, repeat: 'x', size: 6.4, height: 9, facade: 'pedimented', corners: 'pinnacles', roof: {type: 'dome', height: 3.6, sides: 8, size: 5.4}},
    ],
    towers: [
      {on: 'terrace', x: 8, z: -3, repeat: 'x', row: {count: 2, step: [4.4, 0, -3.6]}, size: 3, height: 15},
      {size: 2.6, height: 3.6, facade: 'belfry', bays: 1, corners: 'pinnacles', roof: {type: 'helm', height: 4.6, sides: 8, color: 'wall'}},
    ],
    fountain: [{z: 14, part: 'fountain', size: 10, height: 6}],
  },
  features: [{type: 'stairs', on: 'terrace', size: [16, 4]}],
});
