import {createBuilding} from '@veduta/painter/models/archetypes';

export const tacomaDome = createBuilding({
  palette: {wall: 0xd0ccc4, roof: 0xeef2f4, accent: 0x78a8d4, material: 'concrete'},
  volumes: {
    arena: [{size: 33, sides: 24, height: 3.4, facade: 'fins', roof: {type: 'dome', height: 8.6, pattern: 'checker', stripeCount: 16}, flag: 'US'}],
  },
});

export const museumOfGlass = createBuilding({
  site: 'waterfront',
  palette: {wall: 0xd4d0c8, material: 'concrete'},
  volumes: {
    terraces: [{size: [34, 18], height: 3.6, facade: 'ribbons'}],
    hotShop: [{x: 7, y: 3.6, size: 16, plan: 'round', height: 20, taper: 0.24, shift: [-5.6, 0], facade: 'diagrid', rows: 7, color: 0xc0c8d4}],
    pool: [{x: -9, y: 3.6, size: [12, 13], height: 0.4, facade: 'basin'}],
  },
});
