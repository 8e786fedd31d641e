import {createBuilding} from '@veduta/painter/models/archetypes';

export const elArco = createBuilding({
  site: 'island',
  palette: {wall: 0xdcbc90, material: 'concrete'},
  volumes: {
    headland: [
      {x: -9, size: [18, 13], sides: 7, height: 13, taper: 0.8, facade: 'rampart'},
      {height: 9, taper: 0.3, shift: [-1, 0], facade: 'rampart'},
    ],
    seawardLeg: [{x: 9, size: [7, 7], sides: 6, height: 9, taper: 0.8, shift: [-1, 0], facade: 'rampart'}],
    span: [
      {x: 2, y: 8.6, size: [16, 7], sides: 8, height: 4, taper: 1.04, facade: 'rampart'},
      {height: 5, taper: 0.45, shift: [-3, 0], facade: 'rampart'},
    ],
    seaStack: [{x: 17, z: 4, size: 5, sides: 5, height: 10, taper: 0.25, facade: 'rampart'}],
  },
});
