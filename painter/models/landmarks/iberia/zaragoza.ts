import {createBuilding} from '@veduta/painter/models/archetypes';

export const pilarBasilica = createBuilding({
  isSacred: true,
  palette: {wall: 0xdcb888, roof: 0x788c90, accent: 0xf0cc50},
  volumes: {
    basilica: [{size: [36, 18], height: 9, facade: 'pilasters', parapet: 'balustrade', roof: {type: 'hip', height: 2.4, color: 0xb88c68}}],
    dome: [{on: 'basilica', size: 8.6, sides: 8, height: 7.4, facade: 'pilasters', roof: {type: 'dome', height: 6, ribs: 'trim'}, finial: 'lantern'}],
    tiledDomes: [
      {
        on: 'basilica',
        x: 5.4,
        z: 5.6,
        repeat: 'xz',
        row: {count: 2, step: [6, 0, 0]},
        size: 4.6,
        sides: 8,
        height: 2.4,
        roof: {type: 'bellDome', height: 3, color: 0x409888, pattern: 'checker'},
        finial: 'lantern',
      },
    ],
    towers: [
      {x: 17.4, z: 8.4, repeat: 'xz', size: 4.2, height: 18, facade: 'blindArches', rows: 3, bays: 1},
      {size: 3.8, sides: 8, height: 4, tiers: 2, shrink: 0.8, facade: 'belfry'},
      {height: 0, roof: {type: 'helm', height: 6}, finial: 'cross'},
    ],
  },
});

export const aljaferia = createBuilding({
  apron: 'garden',
  palette: {wall: 0xe4d0a8, roof: 0xc08860, accent: 0xcca074},
  volumes: {
    palace: [{size: [32, 22], thickness: 5, height: 7.4, pattern: 'ashlar', parapet: 'battlements'}],
    towers: [{x: -15.5, z: 11, row: {count: 6, step: [6.2, 0, 0]}, size: 4, sides: 12, height: 10, pattern: 'ashlar', parapet: 'battlements'}],
    gallery: [{y: 7.4, z: -8, size: [26, 5], height: 3.6, color: 'accent', facade: 'loggia', roof: {type: 'hip', height: 1.8}}],
    troubadourTower: [{x: 13, z: -2, size: [6.6, 8.6], height: 16, color: 'accent', facade: 'slits', pattern: 'ashlar', parapet: 'battlements'}],
    orangeTrees: [{x: 4, repeat: 'x', part: 'tree', height: 7}],
  },
  features: [{type: 'portal', on: 'palace', size: [2, 4.6], x: 12.4}],
});
