import {createBuilding} from '@veduta/painter/models/archetypes';

export const batterseaPowerStation = createBuilding({
  palette: {wall: 0xac6c4c, trim: 0xc48c68, accent: 0xf4ecd8, material: 'brick'},
  volumes: {
    turbineHalls: [{size: [29, 24], height: 8, facade: 'piers'}],
    boilerHouse: [
      {size: [17, 28], height: 14, facade: 'fins'},
      {size: [9, 20], height: 2, facade: 'curtainWall'},
    ],
    chimneys: [
      {x: 8, z: 12.4, repeat: 'xz', size: 6, height: 17, facade: 'fins', bays: 3},
      {size: 5, height: 1.6, tiers: 2, shrink: 0.84},
      {size: 3, sides: 16, height: 15, taper: 0.78, color: 'accent', hasCornice: false},
      {size: 1.9, height: 0.2, color: 'dark', hasCornice: false},
    ],
  },
});
