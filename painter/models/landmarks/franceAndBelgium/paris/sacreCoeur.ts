import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';

export const sacreCoeur = createBuilding({
  isSacred: true,
  hill: {height: 7, cover: 'grass', summitRadius: 18},
  palette: {wall: 0xf6f0e4, roof: 0xf0eadc},
  volumes: {
    basilica: [{size: [20, 20], height: 10, facade: 'arches', pattern: 'ashlar'}],
    facade: [{z: 7, size: [9, 8], height: 13.6, roof: {type: 'gable', height: 3.4, ridge: 'z'}}],
    porch: [{against: 'facade', size: [11, 3.6], height: 6.6, facade: 'arcade', bays: 3, parapet: 'balustrade'}],
    riders: [{on: 'porch', x: 4.6, z: 0.4, repeat: 'x', statue: 'equestrian', height: 3.2, color: 'copper'}],
    dome: [
      {y: 10, z: -1, size: 10.4, sides: 20, height: 5},
      {height: 5, facade: 'arches'},
      {height: 2.6, facade: 'loggia'},
      {profile: listPoints([5.2, 0], [5.2, 3], [4.3, 7], [2.6, 10], [1.2, 11.4]), isSmooth: true},
      {size: 2.4, sides: 8, height: 3, facade: 'belfry', roof: {type: 'pointedDome', height: 2.4}, finial: 'cross'},
    ],
    sideDomes: [{x: 7.6, z: 7.4, y: 10, repeat: 'xz', size: 5.6, sides: 8, height: 4.6, facade: 'belfry', roof: {type: 'pointedDome', height: 6, sides: 16}, finial: 'lantern'}],
  },
  features: [
    {type: 'niche', on: 'facade', size: [3, 5.4], y: 9.4},
    {type: 'statue', on: 'facade', size: [1.6, 3.8], y: 9.6},
  ],
});
