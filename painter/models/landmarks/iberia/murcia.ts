import {createBuilding} from '@veduta/painter/models/archetypes';

export const cathedral = createBuilding({
  isSacred: true,
  palette: {wall: 0xe4cca0, roof: 0xc08c68},
  volumes: {
    nave: [{size: [18, 22], height: 9, facade: 'arches', roof: {type: 'hip', height: 3}}],
    front: [
      {against: 'nave', size: [20, 2.6], height: 9, facade: 'pairedColumns', bays: 5, parapet: 'statues'},
      {size: [11, 2.4], height: 7.4, facade: 'pairedColumns', bays: 3, corners: 'urns', roof: {type: 'barrel', height: 3, ridge: 'z', color: 'wall'}, finial: 'cross'},
    ],
    tower: [
      {x: -12, z: 1, size: 7.4, height: 7.6, tiers: 3, shrink: 0.94, facade: 'pilasters', bays: 1},
      {size: 6.4, height: 0.6, corners: 'cupolas'},
      {size: 5, height: 9, facade: 'belfry', rows: 2, bays: 3, corners: 'urns'},
      {size: 4.2, sides: 8, height: 2, roof: {type: 'pointedDome', height: 4, color: 'wall'}, finial: 'lantern'},
    ],
  },
  features: [
    {type: 'portal', on: 'front', size: [4, 7.4], z: 0.4},
    {type: 'niche', on: 'front', size: [4, 7], y: 11, z: 0.4},
  ],
});
