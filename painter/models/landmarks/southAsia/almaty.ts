import {createBuilding} from '@veduta/painter/models/archetypes';

export const ascensionCathedral = createBuilding({
  isSacred: true,
  apron: 'garden',
  palette: {wall: 0xf4d470, trim: 0xffffff, roof: 0x58a8b0, accent: 0xd86050, material: 'plaster'},
  volumes: {
    nave: [{size: [26, 13], height: 8, facade: 'arches', parapet: 'gables', roof: {type: 'hip', height: 2}}],
    mainDome: [
      {x: 5, y: 8, size: 7.4, sides: 8, height: 7, facade: 'arches', roof: {type: 'pointedDome', height: 5.4, pattern: 'checker'}},
      {size: 1.4, height: 1.2, roof: {type: 'onionDome', size: 2.2, height: 3, color: 'gold'}, finial: 'cross'},
    ],
    smallDomes: [
      {
        x: -0.6,
        y: 8,
        z: 4.8,
        repeat: 'z',
        row: {count: 2, step: [11.2, 0, 0]},
        size: 3.6,
        sides: 8,
        height: 3.6,
        facade: 'arches',
        roof: {type: 'pointedDome', height: 3, pattern: 'checker'},
      },
      {size: 0.9, height: 0.6, roof: {type: 'onionDome', size: 1.5, height: 2, color: 'gold'}},
    ],
    belfry: [
      {x: -10, y: 8, size: 6, height: 6, tiers: 2, shrink: 0.8, facade: 'belfry', bays: 2},
      {height: 0.4, roof: {type: 'pointedDome', height: 5, pattern: 'checker', sides: 8}},
      {size: 1.2, height: 1, roof: {type: 'onionDome', size: 2, height: 2.8, color: 'gold', sides: 12}, finial: 'cross'},
    ],
  },
});
