import {createBridge, createBuilding} from '@veduta/painter/models/archetypes';

export const tyneBridge = createBridge({
  length: [44, 54],
  palette: {wall: 0xc8bca4, accent: 0x3c8468},
  structure: {type: 'arch', height: 15, ribs: 'trussed', coverage: 0.78},
  buildings: [
    {
      at: [-0.44, 0.44],
      hasPier: true,
      volume: [
        {z: 3.6, repeat: 'z', size: [4, 2.2], height: 5.4, facade: 'arches', bays: 1, pattern: 'ashlar'},
        {size: [3.2, 1.8], height: 1},
      ],
    },
  ],
});

export const greysMonument = createBuilding({
  palette: {wall: 0xd0b88c, roof: 0x74808c},
  volumes: {
    monument: [
      {x: -5, z: 5, size: 11, height: 1.4, taper: 0.7, facade: 'steps'},
      {size: 4.8, height: 6.4, pattern: 'ashlar'},
      {size: 3, sides: 16, height: 23, taper: 0.82},
      {size: 3.8, sides: 4, height: 0.7, parapet: 'balustrade'},
      {size: 2, sides: 12, height: 2.6},
      {statue: 'figure', height: 5, hasCloak: true, color: 'trim'},
    ],
    exchange: [{x: 8, z: -7, size: [14, 10], height: 10, facade: 'pedimented', parapet: 'balustrade', roof: {type: 'hip', height: 2}}],
    rotunda: [
      {x: 13, z: -2.6, size: 7, sides: 12, height: 3.4, facade: 'arches'},
      {height: 7.4, facade: 'colonnade', roof: {type: 'dome', height: 4, ribs: 'trim'}, finial: 'spike'},
    ],
  },
});
