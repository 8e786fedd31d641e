import {createBuilding} from '@veduta/painter/models/archetypes';

export const portTower = createBuilding({
  site: 'waterfront',
  palette: {wall: 0xe04034, trim: 0xffffff, material: 'metal'},
  volumes: {
    core: [
      {size: 10, plan: 'round', height: 3, color: 'white', facade: 'ribbons'},
      {size: 3, height: 28, color: 'white'},
      {size: 6.4, height: 6, taper: 1.35, facade: 'ribbons'},
      {height: 1.6, color: 'white'},
    ],
    risingPipes: [
      {
        repeat: 14,
        path: [
          [6, 0, 0],
          [-2.4, 36, 3.8],
        ],
        thickness: 0.4,
      },
    ],
    crossingPipes: [
      {
        repeat: 14,
        path: [
          [6, 0, 0],
          [-2.4, 36, -3.8],
        ],
        thickness: 0.4,
      },
    ],
    maritimeMuseum: [
      {x: 19, size: [20, 11], height: 3, color: 'white', facade: 'ribbons'},
      {size: [22, 11], height: 12, taper: [0.3, 0.05], facade: 'lattice', rows: 5, color: 'white'},
    ],
  },
});
