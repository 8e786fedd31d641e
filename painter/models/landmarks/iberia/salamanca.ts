import {createBuilding} from '@veduta/painter/models/archetypes';

export const cathedral = createBuilding({
  isSacred: true,
  palette: {wall: 0xe8bc7c, roof: 0xb88460},
  volumes: {
    aisles: [{size: [30, 16], height: 9, facade: 'lancets', parapet: 'pinnacles'}],
    nave: [{on: 'aisles', size: [30, 7.4], height: 5, facade: 'lancets', parapet: 'pinnacles', roof: {type: 'hip', height: 1.6}}],
    dome: [
      {x: 5, size: [8, 17], height: 14.2, corners: 'pinnacles'},
      {size: 8, sides: 16, height: 6, facade: 'pairedColumns', bays: 8, roof: {type: 'dome', height: 4.6, color: 0x889098}, finial: 'lantern'},
    ],
    tower: [
      {x: -14, z: 6, size: 7.4, height: 20, pattern: 'ashlar'},
      {height: 6, facade: 'belfry', bays: 3, parapet: 'balustrade', corners: 'pinnacles'},
      {size: 5.8, sides: 8, height: 4.6, facade: 'belfry', roof: {type: 'dome', height: 4, color: 'wall', ribs: 'trim'}},
      {size: 1.8, height: 2.4, facade: 'belfry', roof: {type: 'spire', height: 3.4, color: 'wall'}},
    ],
    roosterTower: [{x: -2, z: 10.6, size: 5, sides: 8, height: 10, facade: 'arches', rows: 3, corners: 'pinnacles', roof: {type: 'pointedDome', height: 5, color: 'wall'}}],
  },
  features: [{type: 'frontispiece', on: 'dome', size: [5.6, 11]}],
});

export const plazaMayor = createBuilding({
  palette: {wall: 0xe8bc7c, roof: 0xb87c58},
  volumes: {
    ranges: [
      {size: [38, 20], plan: 'court', thickness: 4.6, height: 3.6, facade: 'loggia'},
      {height: 7, facade: 'windows', parapet: 'pinnacles', roof: {type: 'gable', height: 1.4}},
    ],
    townHall: [
      {z: -7, size: [13, 6], height: 4.6, facade: 'loggia', bays: 5},
      {height: 9, facade: 'pedimented', rows: 2, bays: 5, parapet: 'statues'},
      {z: 2, size: [5, 1.4], height: 4.6, facade: 'belfry', bays: 3, roof: {type: 'pediment', height: 1.6, ridge: 'z'}, finial: 'spike'},
    ],
  },
  features: [{type: 'clock', on: 'townHall', size: 2.2, y: 14.8, z: 0.3}],
});
