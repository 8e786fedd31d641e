import {createBuilding, createLighthouse} from '@veduta/painter/models/archetypes';

export const johnsonWaxTower = createBuilding({
  palette: {wall: 0xb85c40, trim: 0xe4d4b8, glass: 0x9cc4cc, material: 'concrete'},
  volumes: {
    offices: [{size: [34, 22], plan: 'rounded', thickness: 5, height: 4, facade: 'ribbons', rows: 1}],
    tower: [
      {size: 4, plan: 'round', height: 4},
      {size: 9.6, plan: 'rounded', height: 2.8, tiers: 7, facade: 'curtainWall', roof: {type: 'slab', height: 1.4, size: 10.2, color: 'wall'}},
      {size: 5, plan: 'round', height: 2},
    ],
    drums: [{x: 12, y: 4, z: 4, repeat: 'z', size: 8, plan: 'round', height: 3.4, facade: 'ribbons', rows: 1}],
  },
});

export const windPointLighthouse = createLighthouse({
  lanternColor: 0x383c44,
  palette: {wall: 0xf8f8f4, roof: 0xc8483c},
  shaft: {size: 6.6, height: 32, facade: 'slits'},
  volumes: {
    keepersHouse: [{x: 9, size: [12, 7], height: 5, facade: 'windows', roof: {type: 'gable', height: 3.4, dormers: 1}}],
  },
});
