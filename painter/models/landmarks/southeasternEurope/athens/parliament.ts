import {createBuilding} from '@veduta/painter/models/archetypes';

export const parliament = createBuilding({
  palette: {wall: 0xecd09c, trim: 0xfaf4e6, roof: 0xc8c0b0},
  volumes: {
    terrace: [{z: 2, size: [40, 26], height: 4, color: 0xdccdb0, pattern: 'ashlar'}],
    palace: [{y: 4, size: [36, 18], thickness: 6, height: 10, facade: 'pedimented', rows: 3, roof: {type: 'hip', height: 1.2}}],
    centerBay: [{y: 4, size: [13, 19], height: 10.6, facade: 'pedimented', rows: 3, roof: {type: 'pediment', height: 2.8, ridge: 'z'}, flag: 'GR'}],
    porch: [{against: 'centerBay', size: [15, 3], height: 4.4, facade: 'columns', bays: 9, parapet: 'balustrade'}],
  },
  features: [{type: 'relief', on: 'terrace', size: [8, 2.8], y: 0.6}],
});
