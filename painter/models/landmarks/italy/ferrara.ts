import {createBuilding} from '@veduta/painter/models/archetypes';

export const esteCastle = createBuilding({
  palette: {wall: 0xc47c5c, trim: 0xecdcc4, roof: 0xb06848, material: 'brick'},
  volumes: {
    moat: [{size: [36, 32], height: 0.7, facade: 'basin'}],
    wings: [
      {size: [24, 20], thickness: 5, height: 8, facade: 'slits'},
      {height: 3.6, facade: 'windows', roof: {type: 'gable', height: 1.6}},
    ],
    towers: [
      {x: 11, z: 9, repeat: 'xz', size: 6.6, height: 13, facade: 'windows', bays: 1, parapet: 'gallery'},
      {size: 5.6, height: 5.4, facade: 'pilasters', bays: 2, roof: {type: 'pyramid', height: 1}},
      {size: 2.6, height: 2.6, facade: 'belfry', bays: 1, roof: {type: 'pyramid', height: 1}},
    ],
    drawbridge: [{z: 13, size: [4, 6], height: 4.6, facade: 'gate', roof: {type: 'hip', height: 1.2}}],
  },
});
