import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';

export const elArco = createBuilding({
  site: 'offshore',
  palette: {wall: 0xdcbc90, material: 'concrete'},
  volumes: {
    headland: [
      {x: -9, size: [18, 13], sides: 7, height: 13, taper: 0.8, facade: 'cliff'},
      {height: 9, taper: 0.3, shift: [-1, 0], facade: 'cliff'},
    ],
    span: [{path: listPoints([-7, 11, 0], [0, 13, 0], [6, 12, 0], [9, 7, 0], [10, 0.4, 0]), thickness: [10, 8, 7, 5.4, 6.4], facade: 'cliff'}],
    seaStack: [{x: 17, z: 4, size: 5, sides: 5, height: 10, taper: 0.25, facade: 'cliff'}],
  },
});
