import {createBuilding} from '@veduta/painter/models/archetypes';

export const tajMahal = createBuilding({
  isSacred: true,
  apron: 'garden',
  palette: {wall: 0xfaf4e8, roof: 0xfcf8f0, accent: 0xd8ccb8, arch: 'pointed'},
  volumes: {
    plinth: [{size: [36, 28], height: 2.4, facade: 'blindArches'}],
    tomb: [{on: 'plinth', size: 19, chamfer: 3, height: 10, facade: 'loggia', rows: 2, bays: 4}],
    pishtaqs: [{on: 'plinth', z: 9, repeat: 4, size: [7.6, 1.6], height: 12}],
    dome: [{on: 'tomb', size: 9, plan: 'round', height: 4, roof: {type: 'bulbousDome', height: 10.5}, finial: 'spike'}],
    chhatris: [{on: 'tomb', x: 6, z: 6, repeat: 'xz', size: 3.4, sides: 8, height: 2.8, facade: 'belfry', roof: {type: 'bulbousDome', height: 3}}],
    minarets: [
      {on: 'plinth', x: 16.4, z: 12.4, repeat: 'xz', size: 2.3, sides: 8, height: 5.4, tiers: 3, shrink: 0.86, parapet: 'gallery'},
      {height: 1.8, facade: 'belfry', roof: {type: 'bulbousDome', height: 1.8}},
    ],
    reflectingPool: [{z: 17.2, size: [4, 6], height: 0.5, facade: 'basin'}],
    cypresses: [{x: 4, z: 15.6, repeat: 'x', row: {count: 2, step: [0, 0, 3.4]}, part: 'cypress', height: 4}],
  },
  features: [{type: 'iwan', on: 'pishtaqs', size: [7, 11.4]}],
});

export const agraFort = createBuilding({
  palette: {wall: 0xc86c4c, trim: 0xdc9474, roof: 0xf0e4d0, accent: 0xf0e4d0, arch: 'pointed'},
  volumes: {
    ramparts: [{size: [38, 16], thickness: 2.4, height: 8, pattern: 'ashlar', parapet: 'battlements', corners: 'bastions'}],
    gate: [{z: 7, size: [9, 5], height: 12, parapet: 'battlements'}],
    gateTowers: [
      {x: 7, z: 9, repeat: 'x', size: 7, sides: 8, height: 8, pattern: 'panels'},
      {height: 5, facade: 'blindArches', parapet: 'battlements'},
      {size: 4.6, height: 3, facade: 'columns', roof: {type: 'slab', height: 0.3, color: 'wall'}},
      {size: 4, height: 0.4, roof: {type: 'pointedDome', height: 2.8}, finial: 'spike'},
    ],
  },
  features: [{type: 'portal', on: 'gate', size: [5, 8]}],
});
