import {createBridge, createBuilding} from '@veduta/painter/models/archetypes';

export const nationalTheater = createBuilding({
  apron: 'garden',
  palette: {wall: 0xe8e0cc, roof: 0xc8c8c0, material: 'concrete'},
  volumes: {
    theater: [
      {size: [36, 30], plan: 'round', height: 3, facade: 'grid'},
      {size: [28, 23], height: 8, taper: 1.2, facade: 'fins'},
      {height: 1, roof: {type: 'saddle', height: 5}},
    ],
  },
});

export const lekkiIkoyiBridge = createBridge({
  palette: {wall: 0xd8d4c8, accent: 0xeeeae0, trim: 0xffffff},
  structure: {type: 'cableStayed', height: 27, at: [0], pylon: 'invertedY'},
});
