import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';

export const sanctuary = createBuilding({
  isSacred: true,
  palette: {wall: 0xd8d8d0, roof: 0x687890},
  volumes: {
    rock: [{z: -9, size: [14, 17], height: 10, facade: 'rampart'}],
    upperBasilica: [{on: 'rock', size: [8, 15], height: 8, facade: 'lancets', roof: {type: 'gable', height: 4}}],
    steeple: [
      {on: 'rock', z: 7, size: 4.4, height: 11, facade: 'arches', rows: 2, bays: 1},
      {height: 3.4, facade: 'clocks'},
      {height: 4, facade: 'belfry', corners: 'pinnacles', roof: {type: 'spire', height: 12, sides: 8, color: 'wall'}, finial: 'cross'},
    ],
    rosaryBasilica: [
      {z: 5, size: [16, 11], height: 8, pattern: 'ashlar', parapet: 'balustrade'},
      {size: 6, sides: 12, height: 1, roof: {type: 'dome', height: 1.8}},
      {profile: listPoints([1.3, 0], [2, 1.6], [0.3, 2.8]), color: 'gold', finial: 'cross'},
    ],
    turrets: [{x: 7, z: 8, repeat: 'x', size: 2.6, sides: 8, height: 14, facade: 'belfry', rows: 3, roof: {type: 'spire', height: 6, color: 'wall'}}],
    ramps: [{x: 12.4, z: 12, yaw: -50, repeat: 'x', size: [13, 2.6], height: 5.4, facade: 'viaduct', bays: 3, parapet: 'balustrade'}],
  },
  features: [{type: 'portal', on: 'rosaryBasilica', size: [5.6, 7], color: 'gold'}],
});
