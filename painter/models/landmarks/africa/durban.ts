import {createStadium} from '@veduta/painter/models/archetypes';

export const mosesMabhidaStadium = createStadium({
  palette: {wall: 0xf0f0ec, roof: 0xfafaf6, accent: 0x68a8c8, material: 'metal'},
  bowl: {size: [36, 28], plan: 'round', height: 7.4, facade: 'fins'},
  field: 'soccer',
  canopy: 'ring',
  volumes: {
    forkedArch: [
      {
        repeat: 'z',
        path: [
          [-20, 0, 0],
          [-13, 15, 0],
          [0, 22, 0],
          [13, 15, 2.4],
          [20, 0, 6],
        ],
        isSmooth: true,
        thickness: 1.4,
        color: 'white',
      },
    ],
  },
});
