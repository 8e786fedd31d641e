import {createBuilding} from '@veduta/painter/models/archetypes';

export const domeOfTheRock = createBuilding({
  isSacred: true,
  palette: {wall: 0x4888c4, trim: 0xeee4d0, accent: 0x68c0c0, roof: 0x98a0a8},
  volumes: {
    shrine: [
      {size: 30, height: 1.4, color: 0xe4d4b4},
      {size: 24, sides: 8, height: 4, color: 'trim', facade: 'blindArches', bays: 32},
      {height: 4, facade: 'arches', bays: 32, pattern: 'speckle'},
      {height: 1.4, color: 0x2c58a0, roof: {type: 'pyramid', height: 1.6}},
      {size: 12, plan: 'round', height: 3.6, pattern: 'checker', stripeCount: 24, roof: {type: 'pointedDome', height: 8, color: 'gold'}, finial: 'crescent'},
    ],
    cypresses: [{x: 16, z: -10, repeat: 'x', part: 'cypress', height: 11}],
  },
});

export const towerOfDavid = createBuilding({
  palette: {wall: 0xe4d0a8},
  volumes: {
    walls: [
      {size: [30, 20], height: 3, taper: 0.92, facade: 'rampart'},
      {thickness: 2, height: 5, pattern: 'ashlar', parapet: 'battlements'},
    ],
    phasaelTower: [{x: 10, z: -5, size: 9, height: 14, pattern: 'ashlar', facade: 'slits', parapet: 'battlements'}],
    minaret: [
      {x: -10, z: 6, size: 7, height: 11, pattern: 'ashlar', parapet: 'battlements'},
      {size: 3.2, sides: 12, height: 10, pattern: 'ashlar', parapet: 'gallery'},
      {size: 2.2, height: 3.4, roof: {type: 'pointedDome', height: 2.4, color: 'wall'}},
    ],
    cypress: [{y: 3, part: 'cypress', height: 10}],
  },
});
