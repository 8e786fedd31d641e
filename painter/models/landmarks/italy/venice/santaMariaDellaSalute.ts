import {createBuilding} from '@veduta/painter/models/archetypes';

export const santaMariaDellaSalute = createBuilding({
  isSacred: true,
  site: 'waterfront',
  palette: {wall: 0xf2ece0, roof: 0xb8c4c8},
  volumes: {
    octagon: [
      {size: 23, sides: 8, height: 1.2, taper: 0.92, facade: 'steps'},
      {size: 19, height: 9, facade: 'pilasters', corners: 'statues'},
      {size: 13, height: 7, facade: 'arches', bays: 16, parapet: 'balustrade', roof: {type: 'dome', height: 8.4, size: 12.6, sides: 24}},
      {size: 3, height: 3.6, facade: 'belfry', roof: {type: 'dome', height: 2}},
      {statue: 'figure', height: 2.6, color: 'copper'},
    ],
    volutes: [
      {x: 3.3, y: 10.2, z: 8, yaw: 22.5, repeat: 8, part: 'sphere', height: 3.4, size: 2.8, color: 'trim'},
      {statue: 'figure', height: 2.6, color: 'trim'},
    ],
    portal: [{z: 9.6, size: [8.4, 3], height: 11.4, roof: {type: 'pediment', height: 2.4, ridge: 'z'}, corners: 'statues'}],
    sanctuary: [
      {z: -14, size: [14, 9], height: 11, facade: 'arches'},
      {size: 8, sides: 16, height: 4, roof: {type: 'dome', height: 5.4}, finial: 'lantern'},
    ],
    campaniles: [
      {x: 6.6, z: -17, repeat: 'x', size: 2.6, height: 17},
      {height: 3.4, facade: 'belfry', bays: 1, roof: {type: 'onionDome', height: 3, sides: 8}},
    ],
  },
  features: [
    {type: 'portal', on: 'portal', size: [3.6, 8], y: 1},
    {type: 'column', on: 'portal', size: [0.8, 10], x: [-3.5, -2.4, 2.4, 3.5]},
  ],
});
