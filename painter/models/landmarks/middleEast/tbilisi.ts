import {createBuilding} from '@veduta/painter/models/archetypes';

export const trinityCathedral = createBuilding({
  isSacred: true,
  palette: {wall: 0xe4cc9c, roof: 0x98a098},
  volumes: {
    terrace: [
      {size: 30, height: 2, taper: 0.88, facade: 'steps'},
      {size: 17, height: 7, facade: 'blindArches', roof: {type: 'hip', height: 3}},
    ],
    lowerArms: [{y: 2, z: 8, repeat: 4, size: [8, 9], height: 9, facade: 'blindArches', bays: 3, roof: {type: 'gable', height: 3, ridge: 'z'}}],
    upperArms: [{y: 2, z: 5, repeat: 4, size: [8.6, 8], height: 16, facade: 'blindArches', bays: 3, roof: {type: 'gable', height: 3.2, ridge: 'z'}}],
    drum: [{y: 18, size: 8.4, sides: 12, height: 10, facade: 'arches', roof: {type: 'pyramid', height: 6, color: 'gold'}, finial: 'cross'}],
  },
});

export const narikala = createBuilding({
  hill: {height: 12, cover: 'rock', summitRadius: 16},
  palette: {wall: 0xc8a47c, roof: 0x98887c},
  volumes: {
    walls: [{size: [24, 17], chamfer: 4, thickness: 1.4, height: 5, pattern: 'ashlar', parapet: 'battlements'}],
    bastions: [{x: 10, z: 6, repeat: 'x', size: 5.6, sides: 10, height: 7.4, taper: 0.86, facade: 'rampart', parapet: 'battlements'}],
    church: [{z: 2.4, repeat: 4, size: 4.6, height: 7.4, color: 0xe0c898, facade: 'slits', roof: {type: 'gable', height: 2, ridge: 'z'}}],
    drum: [{y: 8, size: 4.2, sides: 12, height: 5, color: 0xe0c898, facade: 'arches', roof: {type: 'pyramid', height: 3.6}, finial: 'cross'}],
  },
});
