import {createBuilding} from '@veduta/painter/models/archetypes';

export const jeronimosMonastery = createBuilding({
  isSacred: true,
  apron: 'garden',
  palette: {wall: 0xf2e8d0, roof: 0xd0744c},
  volumes: {
    church: [{x: 10, size: [21, 11], height: 12, facade: 'lancets', bays: 5, parapet: 'pinnacles', roof: {type: 'hip', height: 2.6}}],
    dormitory: [
      {x: -11, z: 1, size: [22, 6], height: 4, facade: 'loggia'},
      {height: 3.6, facade: 'pairedArches', parapet: 'pinnacles', roof: {type: 'gable', height: 2}},
    ],
    tower: [
      {x: 1, z: 3.6, size: 5.4, height: 14, pattern: 'ashlar'},
      {size: 5, sides: 8, height: 5.4, facade: 'belfry', corners: 'pinnacles'},
      {size: 4, height: 1.6, roof: {type: 'pointedDome', height: 5, color: 'wall', ribs: 'trim'}, finial: 'cross'},
    ],
    turrets: [{x: -21, z: 4, row: {count: 2, step: [4, 0, 0]}, size: 2, sides: 8, height: 12, facade: 'slits', roof: {type: 'spire', height: 5, color: 'wall'}}],
    cloister: [{x: 10, z: -12, size: [17, 14], thickness: 3, height: 7, facade: 'loggia', rows: 2}],
  },
  features: [{type: 'frontispiece', on: 'church', size: [6, 14], z: 0.5}],
});
