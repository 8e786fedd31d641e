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
  palette: {wall: 0xe4d0a8, trim: 0xf2e4c4, arch: 'pointed'},
  volumes: {
    walls: [
      {size: [28, 19], height: 3, taper: 0.94, facade: 'rampart'},
      {thickness: 2, height: 5, pattern: 'ashlar', facade: 'slits', parapet: 'battlements'},
    ],
    phasaelTower: [
      {x: 9, z: -4, size: 9, height: 10, pattern: 'rusticated'},
      {size: 8.2, height: 6, pattern: 'ashlar', facade: 'pairedArches', parapet: 'machicolations'},
    ],
    cornerTower: [{x: 11.6, z: 7.6, size: 5.6, height: 10.6, pattern: 'ashlar', facade: 'slits', parapet: 'machicolations'}],
    gatehouse: [{x: 1.4, z: 9, size: [6.4, 3.6], height: 9.6, pattern: 'ashlar', parapet: 'battlements'}],
    mosque: [{x: -3, z: -1, size: [8, 7], height: 10.6, facade: 'arches', rows: 2, roof: {type: 'dome', height: 2.6, size: 5.4, sides: 16, color: 'trim'}}],
    minaret: [
      {x: -10, z: 6, size: 7.4, height: 12, pattern: 'ashlar', facade: 'slits', parapet: 'machicolations'},
      {size: 4, height: 2.6},
      {size: 3.3, sides: 12, height: 10, pattern: 'ashlar', facade: 'slits', bays: 4, parapet: 'gallery'},
      {size: 2.3, height: 3.6, facade: 'belfry', bays: 6, roof: {type: 'pointedDome', height: 2.6, color: 'wall'}, finial: 'crescent'},
    ],
    cypresses: [{x: -5.4, z: 11.4, row: {count: 2, step: [12.4, 0, 0]}, part: 'cypress', height: 8}],
  },
  features: [
    {type: 'portal', on: 'gatehouse', size: [4, 6]},
    {type: 'balcony', on: 'gatehouse', size: 2.6, y: 7},
  ],
});
