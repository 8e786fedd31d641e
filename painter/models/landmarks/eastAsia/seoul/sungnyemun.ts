import {createBuilding} from '@veduta/painter/models/archetypes';

export const sungnyemun = createBuilding({
  palette: {wall: 0xd8d0c0, trim: 0xa84434, accent: 0x48987c, roof: 0x626870},
  volumes: {
    cityWall: [{size: [38, 6], height: 5.5, taper: [0.8, 0.9], facade: 'rampart'}],
    base: [{size: [24, 11], height: 7.5, pattern: 'ashlar', hasCornice: false, parapet: 'battlements'}],
    pavilion: [
      {on: 'base', size: [18, 7], height: 3.4, facade: 'timber', bays: 5, color: 'accent'},
      {height: 1, color: 'accent', roof: {type: 'curvedHip', height: 2.4}},
      {size: [16, 5.6], height: 2.4, facade: 'timber', bays: 5, color: 'accent'},
      {height: 1, color: 'accent', roof: {type: 'curvedHip', height: 4.4}},
    ],
  },
  features: [{type: 'portal', on: 'base', size: [5.4, 6], color: 'wall'}],
});
