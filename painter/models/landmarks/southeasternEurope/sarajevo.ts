import {createBuilding} from '@veduta/painter/models/archetypes';

export const cityHall = createBuilding({
  palette: {wall: 0xecbc70, accent: 0xc46844, trim: 0xf4dcb0, arch: 'ogee', material: 'plaster'},
  volumes: {
    hall: [
      {size: [28, 14], height: 10, facade: 'arches', rows: 2, pattern: 'stripes', parapet: 'battlements'},
      {size: 9, sides: 6, height: 1, roof: {type: 'dome', height: 3.4, color: 'glass', ribs: 'trim'}},
    ],
    centerBay: [
      {z: 7, size: [12, 4], height: 11, facade: 'loggia', rows: 2, bays: 5},
      {height: 3.4, pattern: 'panels', parapet: 'pinnacles'},
    ],
    cornerTowers: [{x: 14, z: 5.6, repeat: 'x', size: 5, height: 11.6, facade: 'arches', rows: 2, pattern: 'stripes', parapet: 'battlements'}],
  },
});

export const sebilj = createBuilding({
  apron: 'round',
  palette: {wall: 0xa87040, trim: 0xd0a068, accent: 0x784c2c, roof: 0x68a890, material: 'wood'},
  volumes: {
    fountain: [
      {size: 15, sides: 8, height: 2, taper: 0.65, facade: 'steps', color: 0xdcd4c4},
      {size: 7, height: 3, color: 0xdcd4c4},
      {size: 6.6, height: 3, pattern: 'panels'},
      {height: 6, facade: 'blindArches'},
      {height: 1, taper: 1.7},
      {height: 0.2, roof: {type: 'pyramid', height: 1.2}},
      {size: 6.6, height: 0.4, color: 'roof', roof: {type: 'pointedDome', height: 4.4}, finial: 'spike'},
    ],
  },
});
