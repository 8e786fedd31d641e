import {createBuilding} from '@veduta/painter/models/archetypes';

export const alcazar = createBuilding({
  hill: {height: 6, cover: 'dry', summitRadius: 19},
  palette: {wall: 0xdcc4a0, roof: 0x606878},
  volumes: {
    palace: [{size: [24, 22], thickness: 5.4, height: 12, facade: 'pedimented', parapet: 'balustrade', roof: {type: 'gable', height: 2, color: 0xb88060}}],
    towers: [
      {x: 10.6, z: 9.6, repeat: 'xz', size: 5.2, height: 16.4, facade: 'windows', bays: 1, pattern: 'quoins', roof: {type: 'concave', height: 4}},
      {size: 1.4, height: 1.6, color: 'roof', roof: {type: 'spire', height: 4.6}},
    ],
  },
  features: [{type: 'frontispiece', on: 'palace', size: [4.4, 8]}],
});

export const cathedral = createBuilding({
  isSacred: true,
  palette: {wall: 0xdccca8, roof: 0xb88060, accent: 0x687080, arch: 'pointed'},
  volumes: {
    aisles: [{size: [20, 24], height: 8, facade: 'lancets', parapet: 'pinnacles', roof: {type: 'hip', height: 2}}],
    nave: [{z: 1.4, size: [10, 27], height: 14, facade: 'lancets', rows: 2, corners: 'pinnacles', roof: {type: 'pediment', height: 3}}],
    tower: [
      {x: -8.4, z: 13, size: 6.4, height: 20, facade: 'blindArches', rows: 4, bays: 4},
      {height: 5, facade: 'belfry', bays: 2, corners: 'pinnacles'},
      {size: 4.6, sides: 8, height: 6, facade: 'lancets', corners: 'pinnacles', roof: {type: 'spire', height: 12, color: 'accent'}, finial: 'cross'},
    ],
    crowns: [
      {on: 'tower', y: 4, size: 4.4, plan: 'star', sides: 12, height: 0.4, color: 'dark', hasCornice: false},
      {y: 1.6, size: 3.6, height: 0.4, color: 'dark', hasCornice: false},
      {y: 1.6, size: 2.8, height: 0.4, color: 'dark', hasCornice: false},
    ],
    mozarabicChapel: [
      {x: 8.4, z: 13, size: 6.6, height: 11, pattern: 'ashlar'},
      {size: 6, sides: 8, height: 4.4, facade: 'arches', roof: {type: 'dome', height: 4, color: 'accent'}, finial: 'lantern'},
    ],
  },
  features: [{type: 'portal', on: 'nave', size: [5, 8], z: 0.5}],
});
