import {createBuilding} from '@veduta/painter/models/archetypes';

export const centralStation = createBuilding({
  palette: {wall: 0xb85c44, trim: 0xeedfc0, accent: 0xeedfc0, roof: 0x66707e, material: 'brick'},
  volumes: {
    trainShed: [{z: -9, size: [42, 10], height: 4, color: 'steel', roof: {type: 'barrel', height: 5, color: 0xb4c4cc}}],
    wings: [{size: [40, 7], height: 8, facade: 'arches', rows: 2, pattern: 'stripes', roof: {type: 'hip', height: 4, dormers: 1}}],
    entranceHall: [{z: 1, size: [9, 9], height: 11, facade: 'arches', rows: 2, bays: 3, roof: {type: 'steppedGable', height: 6, ridge: 'z'}}],
    endPavilions: [{x: 17.5, z: 0.6, repeat: 'x', size: [6, 9], height: 9, facade: 'mullioned', roof: {type: 'steppedGable', height: 4.5, ridge: 'z'}}],
    towers: [
      {x: 6.8, z: 3.6, repeat: 'x', size: 4.6, height: 14, facade: 'windows', pattern: 'stripes'},
      {height: 4.6, facade: 'clocks', corners: 'pinnacles', roof: {type: 'concave', height: 4}},
      {size: 1.6, height: 1.8, facade: 'belfry', color: 'roof', roof: {type: 'spire', height: 4}, finial: 'spike'},
    ],
  },
});
