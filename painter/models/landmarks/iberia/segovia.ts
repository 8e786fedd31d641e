import {createBuilding} from '@veduta/painter/models/archetypes';

export const aqueduct = createBuilding({
  palette: {wall: 0xbcb09c},
  volumes: {
    arcades: [
      {size: [44, 2.2], height: 15, facade: 'viaduct', bays: 10, opening: [0.7, 0.93]},
      {size: [44, 1.7], height: 6, facade: 'viaduct', bays: 10, opening: [0.72, 0.76]},
    ],
  },
});
