import {createBuilding} from '@veduta/painter/models/archetypes';

export const newTownHall = createBuilding({
  apron: 'garden',
  palette: {wall: 0xd4c4a4, roof: 0xc06448},
  volumes: {
    hall: [{size: [36, 13], height: 9, facade: 'mullioned', roof: {type: 'hip', height: 5, dormers: 1}}],
    center: [{z: 3, size: [10, 10], height: 11, facade: 'arches', rows: 2, roof: {type: 'dutchGable', height: 5, ridge: 'z'}}],
    turrets: [
      {x: 7, z: 6.6, repeat: 'x', size: 3.2, height: 15, facade: 'windows'},
      {size: 2.8, sides: 8, height: 2.6, facade: 'belfry', roof: {type: 'helm', height: 5, color: 'copper'}},
    ],
    pavilions: [{x: 16, z: 2, repeat: 'x', size: [6, 12], height: 10, facade: 'mullioned', roof: {type: 'hip', height: 5}}],
    dome: [
      {y: 9, z: -1, size: 11.6, height: 9, corners: 'pinnacles'},
      {size: 10.4, sides: 16, height: 5.4, facade: 'pilasters', roof: {type: 'pointedDome', height: 10, color: 'copper', ribs: 'copper'}},
      {size: 3, sides: 8, height: 2.4, tiers: 2, shrink: 0.72, facade: 'belfry'},
      {height: 0, roof: {type: 'spire', height: 3.6, color: 'gold'}},
    ],
    pond: [{z: 14, size: [26, 9], plan: 'round', height: 0.4, facade: 'basin'}],
  },
});
