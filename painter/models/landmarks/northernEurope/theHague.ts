import {createBuilding} from '@veduta/painter/models/archetypes';

export const peacePalace = createBuilding({
  apron: 'garden',
  palette: {wall: 0xb86850, trim: 0xece0c8, roof: 0x687488, material: 'brick'},
  volumes: {
    hall: [
      {size: [30, 13], height: 4.5, facade: 'loggia', color: 'trim'},
      {height: 5.5, facade: 'mullioned', roof: {type: 'hip', height: 8, dormers: 2}},
    ],
    entrance: [{z: 6, size: [6, 3], height: 11, facade: 'arches', rows: 2, roof: {type: 'steppedGable', height: 5, ridge: 'z'}}],
    ridgeTurret: [{y: 17, size: 1.8, sides: 8, height: 3, color: 'roof', facade: 'belfry', roof: {type: 'spire', height: 4}}],
    clockTower: [
      {x: -15, z: 5, size: 5.6, height: 19, facade: 'slits', pattern: 'quoins'},
      {height: 4.6, facade: 'clocks', corners: 'turrets'},
      {size: 4.2, height: 4, facade: 'belfry', roof: {type: 'concave', height: 8}, finial: 'spike'},
    ],
  },
});

export const ridderzaal = createBuilding({
  palette: {wall: 0xac6c50, trim: 0xe0d0b4, roof: 0x646c7c, material: 'brick', arch: 'pointed'},
  volumes: {
    hall: [{size: [14, 22], height: 9, roof: {type: 'gable', height: 11, ridge: 'z', dormers: 2}}],
    front: [{z: 11.2, size: [6, 0.6], height: 15, hasCornice: false}],
    towers: [
      {x: 7, z: 11, repeat: 'x', size: 3.6, sides: 12, height: 14, facade: 'slits'},
      {height: 3, facade: 'belfry', roof: {type: 'spire', height: 9}, finial: 'spike'},
    ],
    fountain: [{z: 18, part: 'fountain', size: 4, height: 4, color: 'gold'}],
  },
  features: [
    {type: 'rose', on: 'front', size: 5, y: 11},
    {type: 'portal', on: 'front', size: [3.4, 5]},
    {type: 'tracery', on: 'hall', size: [2, 5], x: [-7, -2, 3], y: 3, faces: 'sides'},
  ],
});
