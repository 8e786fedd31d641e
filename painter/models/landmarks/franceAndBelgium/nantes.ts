import {createBuilding} from '@veduta/painter/models/archetypes';

export const castle = createBuilding({
  apron: 'garden',
  palette: {wall: 0xa89c88, roof: 0x606c80, trim: 0xf4eee0},
  volumes: {
    moat: [{size: [38, 30], plan: 'rounded', height: 0.4, facade: 'basin'}],
    ramparts: [{size: [29, 21], thickness: 2, height: 6, pattern: 'ashlar', parapet: 'machicolations'}],
    cornerTowers: [{x: 13.6, z: 9, repeat: 'x', size: 7, sides: 14, height: 7, pattern: 'ashlar', parapet: 'machicolations'}],
    gateTowers: [
      {x: 4, z: 10, repeat: 'x', size: 5.4, sides: 14, height: 8, pattern: 'ashlar'},
      {height: 2, color: 'trim', facade: 'windows', roof: {type: 'pyramid', height: 3.4}},
    ],
    grandLogis: [{x: 3, z: -5, size: [18, 6], height: 13, color: 'trim', facade: 'mullioned', roof: {type: 'gable', height: 6, dormers: 1}}],
    crownTower: [{x: -8, z: -3.6, size: 5, height: 19, color: 'trim', facade: 'loggia', rows: 5, bays: 2, corners: 'turrets', roof: {type: 'spire', height: 6}}],
  },
  features: [{type: 'portal', on: 'ramparts', size: [2.4, 4.4]}],
});

export const luTower = createBuilding({
  palette: {wall: 0xf2e6cc, roof: 0x6890c0, accent: 0xd85848},
  volumes: {
    factory: [{x: -11, z: -2, size: [20, 10], height: 7, facade: 'arches', roof: {type: 'gable', height: 2, color: 0x889098}}],
    tower: [
      {size: 7.4, sides: 8, height: 14, facade: 'arches', rows: 3},
      {size: 7.8, sides: 4, chamfer: 1, height: 7, corners: 'urns', roof: {type: 'dome', height: 5.4, sides: 8, ribs: 'accent', dormers: 1}},
      {size: 2.8, sides: 8, height: 2.6, color: 'accent', facade: 'belfry', roof: {type: 'bellDome', height: 2.4, color: 'gold'}, finial: 'spike'},
    ],
  },
  features: [{type: 'rose', on: 'tower', size: 5.2, y: 17.6, faces: 'all', color: 'accent'}],
});
