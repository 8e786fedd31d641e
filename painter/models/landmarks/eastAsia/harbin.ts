import {createBuilding} from '@veduta/painter/models/archetypes';

export const stSophiaCathedral = createBuilding({
  isSacred: true,
  palette: {wall: 0xb06c50, trim: 0xcc9474, roof: 0x407c60, material: 'brick'},
  volumes: {
    crossing: [
      {size: 14, height: 11, facade: 'arches', rows: 2, parapet: 'gables'},
      {size: 10, sides: 16, height: 7.4, facade: 'arches', roof: {type: 'onionDome', size: 11, height: 11}, finial: 'cross'},
    ],
    arms: [
      {z: 9.4, repeat: 4, size: [8, 6], height: 9, facade: 'arches', bays: 3, roof: {type: 'hip', height: 1.6}},
      {size: 3.6, sides: 8, height: 2.6, facade: 'belfry', roof: {type: 'spire', height: 5}},
      {size: 0.8, height: 0.4, roof: {type: 'onionDome', size: 1.5, height: 2}, finial: 'cross'},
    ],
  },
});
