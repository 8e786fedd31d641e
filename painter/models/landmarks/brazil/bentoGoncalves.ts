import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';

export const wineBarrelGate = createBuilding({
  apron: 'garden',
  palette: {wall: 0xc08c58, accent: 0xac7848, material: 'concrete'},
  volumes: {
    jambs: [
      {repeat: 'x', plan: listPoints([4, -9.2], [7, -7.1], [9.2, -3.8], [10, 0], [9.2, 3.8], [7, 7.1], [4, 9.2]), height: 2},
      {height: 0.7, color: 'dark'},
      {height: 5.3, pattern: 'flutes', stripeCount: 24},
    ],
    barrel: [
      {y: 8, size: 20, plan: 'round', height: 0.7, color: 'dark'},
      {height: 4.4, taper: 0.94, pattern: 'flutes', stripeCount: 32},
      {height: 0.7, color: 'dark'},
      {height: 4.4, taper: 0.92, pattern: 'flutes', stripeCount: 32},
      {height: 0.7, color: 'dark'},
      {height: 1.2, taper: 0.97},
    ],
    road: [{size: [7.6, 28], height: 0.15, color: 0x888890}],
  },
});
