import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';

export const missionSanLuisRey = createBuilding({
  isSacred: true,
  apron: 'garden',
  palette: {wall: 0xfcfaf2, trim: 0xd8a078, roof: 0xc06844, material: 'plaster'},
  volumes: {
    nave: [{x: 7, size: [11, 22], height: 10, roof: {type: 'gable', height: 2.6}}],
    front: [{against: 'nave', size: [11.4, 1.4], height: 11}],
    gable: [{x: 7, y: 11, z: 11.7, outline: listPoints([5.7, 0], [5, 1.4], [3.4, 1.6], [2.4, 3.6], [1.2, 4], [0, 5]), depth: 1.4}],
    tower: [
      {x: 15.4, z: 9.6, size: 6, height: 11},
      {size: 5.4, chamfer: 1.2, height: 3.8, facade: 'belfry', bays: 1},
      {size: 4.4, chamfer: 1, height: 3.2, facade: 'belfry', bays: 1, roof: {type: 'dome', height: 2.8, sides: 16, color: 0x78b4d0}, finial: 'cross'},
    ],
    cloister: [{x: -9, z: 8, size: [21, 7], height: 5, facade: 'loggia', bays: 8, roof: {type: 'gable', height: 2}}],
    crossing: [{x: 7, y: 11, z: -5, size: 6, sides: 8, height: 2.6, roof: {type: 'dome', height: 2.6, color: 'wall'}, finial: 'lantern'}],
  },
  features: [
    {type: 'portal', on: 'front', size: [3.4, 5.4]},
    {type: 'rose', on: 'front', size: 2.2, y: 8.4},
    {type: 'niche', on: 'front', size: [1.4, 2.8], x: [-3.8, 3.8], y: 2.4},
  ],
});
