import {createBuilding} from '@veduta/painter/models/archetypes';

export const prophetsMosque = createBuilding({
  isSacred: true,
  palette: {wall: 0xeee0c8, roof: 0x209058, arch: 'pointed'},
  volumes: {
    hall: [{size: [36, 20], height: 6, facade: 'loggia', parapet: 'battlements'}],
    greenDome: [
      {on: 'hall', x: 3, z: 4, size: 9, sides: 8, height: 2},
      {size: 8.4, sides: 16, height: 2.4, color: 'roof', roof: {type: 'pointedDome', height: 7, ribs: 'roof'}, finial: 'crescent'},
    ],
    silverDome: [{on: 'hall', x: -6, z: 6.6, size: 4.4, sides: 12, height: 1.4, roof: {type: 'pointedDome', height: 3.4, color: 0xd0d4d8}}],
    minarets: [
      {x: 17, z: 9, repeat: 'xz', size: 2.6, height: 13, parapet: 'gallery'},
      {size: 2, sides: 8, height: 5.4, tiers: 2, shrink: 0.8, parapet: 'gallery'},
      {size: 1.3, height: 2.4, facade: 'belfry', roof: {type: 'onionDome', height: 2.4, color: 'wall'}, finial: 'crescent'},
    ],
    umbrellas: [
      {x: -13, z: 15, row: {count: 5, step: [6.5, 0, 0]}, size: 0.5, height: 3, hasCornice: false},
      {height: 1.4, taper: 11, color: 'white', hasCornice: false},
    ],
  },
});
