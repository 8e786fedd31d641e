import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';

export const cathedral = createBuilding({
  isSacred: true,
  palette: {wall: 0xece8e0, glass: 0x5880b0, material: 'concrete'},
  volumes: {
    nave: [{plan: listPoints([0, -9], [16, 1], [12, 7], [6, 10.6], [0, 12], [-6, 10.6], [-12, 7], [-16, 1]), height: 6, facade: 'fins'}],
    centerFolds: [{repeat: 'x', path: listPoints([0, 13, -9], [2.4, 6.6, 14]), thickness: [1, 4.6]}],
    innerFolds: [{repeat: 'x', path: listPoints([0, 13, -9], [7, 6.6, 13]), thickness: [1, 4.6]}],
    middleFolds: [{repeat: 'x', path: listPoints([0, 13, -9], [11.4, 6.6, 11]), thickness: [1, 4.6]}],
    outerFolds: [{repeat: 'x', path: listPoints([0, 13, -9], [15.2, 6.6, 8]), thickness: [1, 4.6]}],
    edgeFolds: [{repeat: 'x', path: listPoints([0, 13, -9], [18.4, 6.6, 4.4]), thickness: [1, 4.6]}],
    crown: [
      {z: -8, size: 6, sides: 12, height: 14},
      {size: 5.4, plan: 'star', sides: 9, height: 5.4, taper: 1.6, color: 'gold', finial: 'cross'},
    ],
  },
});
