import {createBuilding} from '@veduta/painter/models/archetypes';

export const palaceOfCortes = createBuilding({
  palette: {wall: 0xb89c80, trim: 0xccb498, accent: 0x98705c},
  volumes: {
    wings: [{x: 11.4, repeat: 'x', size: [10, 14], height: 11, pattern: 'speckle', facade: 'slits', parapet: 'battlements'}],
    loggia: [{size: [13, 13], height: 10.6, facade: 'loggia', rows: 2, bays: 4, parapet: 'battlements'}],
    clockTower: [
      {x: -16, z: 6.6, size: 5, plan: 'round', height: 14, pattern: 'ashlar'},
      {size: 4.6, sides: 4, chamfer: 0.8, height: 4, facade: 'clocks', parapet: 'battlements', roof: {type: 'dome', height: 1.6}},
    ],
  },
});
