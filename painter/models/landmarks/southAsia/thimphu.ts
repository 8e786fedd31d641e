import {createBuilding} from '@veduta/painter/models/archetypes';

export const tashichhoDzong = createBuilding({
  isSacred: true,
  apron: 'garden',
  palette: {wall: 0xfaf6ec, trim: 0x985030, roof: 0xb84838, material: 'wood'},
  volumes: {
    wings: [
      {size: [32, 21], thickness: 4, height: 4},
      {height: 2.4, facade: 'timber', roof: {type: 'hip', height: 1.4}},
    ],
    cornerTowers: [
      {x: 15, z: 9.4, repeat: 'xz', size: 6.6, height: 9, taper: 0.9, facade: 'windows'},
      {height: 1.2, tiers: 3, shrink: 0.62, color: 'roof', roof: {type: 'curvedHip', height: 1}, finial: 'spike'},
    ],
    centralTower: [
      {size: 10, height: 13, taper: 0.9, facade: 'windows'},
      {height: 1.8, tiers: 3, shrink: 0.62, color: 'roof', roof: {type: 'curvedHip', height: 1.4, color: 'gold'}, finial: 'spike'},
    ],
  },
});

export const buddhaDordenma = createBuilding({
  isSacred: true,
  hill: {height: 7, cover: 'forest', summitRadius: 14},
  palette: {wall: 0xe4b440},
  volumes: {
    throne: [
      {size: [19, 16], height: 4.4, facade: 'niches', rows: 1},
      {size: 13, plan: 'star', sides: 16, height: 2, taper: 1.2},
      {statue: 'buddha', height: 17, color: 'gold'},
    ],
  },
});
