import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';

export const christChurch = createBuilding({
  isSacred: true,
  palette: {wall: 0xcc5444, trim: 0xfaf0e4, roof: 0xa86048, material: 'plaster'},
  volumes: {
    church: [
      {size: [15, 19], height: 5.4, facade: 'loggia', bays: 3},
      {height: 3, roof: {type: 'gable', height: 4.6, ridge: 'z'}},
    ],
    gable: [
      {
        y: 8.4,
        z: 9.5,
        outline: listPoints([7.6, 0], [7, 1.8], [4.6, 2.8], [3.4, 5], [1.8, 5.6], [1.6, 8], [0, 9]),
        holes: [listPoints([-0.8, 5.6], [0.8, 5.6], [0.8, 7.4], [-0.8, 7.4])],
        depth: 1,
      },
    ],
    cross: [{y: 9, z: 10.1, outline: listPoints([0.3, 0], [0.3, 2.2], [1.2, 2.2], [1.2, 2.8], [0.3, 2.8], [0.3, 3.8], [0, 3.8]), depth: 0.3, color: 'white'}],
    clockTower: [
      {x: 14, z: 10, size: 5, height: 8, facade: 'arches', rows: 2},
      {size: 4, height: 3.8, facade: 'clocks', roof: {type: 'pyramid', height: 2.4}},
    ],
  },
});
