import {createBuilding} from '@veduta/painter/models/archetypes';

export const cayanTower = createBuilding({
  palette: {wall: 0xd4ccc0, material: 'metal'},
  volumes: {
    podium: [{size: [18, 14], plan: 'rounded', height: 3, facade: 'ribbons'}],
    tower: [
      {on: 'podium', size: [11, 8], height: 52, twist: 90, facade: 'grid'},
      {height: 2.4, facade: 'fins'},
    ],
  },
});
