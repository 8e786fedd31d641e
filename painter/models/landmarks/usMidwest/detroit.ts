import {createBuilding} from '@veduta/painter/models/archetypes';

export const renaissanceCenter = createBuilding({
  site: 'waterfront',
  floodlight: 0x90b0e0,
  palette: {wall: 0xc8c4bc, glass: 0x4c7090, accent: 0x3c78e0, material: 'concrete'},
  volumes: {
    podium: [{size: [33, 28], chamfer: 4, height: 3.5, facade: 'windows', rows: 1}],
    hotel: [
      {size: 10.5, sides: 20, height: 53, facade: 'curtainWall'},
      {size: 10.8, height: 2.6, color: 'neon'},
      {height: 1.6, color: 'dark', finial: 'mast'},
    ],
    offices: [
      {x: 10.4, z: 8.6, repeat: 'xz', size: 8, chamfer: 1.8, height: 30, facade: 'curtainWall'},
      {chamfer: 1.8, height: 0.7, color: 'neon'},
      {chamfer: 1.8, height: 1.2, color: 'dark'},
    ],
    liftShafts: [{x: 14.4, z: 8.6, repeat: 'xz', size: 2.4, sides: 10, height: 32.5}],
    winterGarden: [{z: 11.5, size: [8, 9], height: 4.5, facade: 'curtainWall', roof: {type: 'barrel', height: 3, color: 'glass'}}],
  },
});

export const michiganCentralStation = createBuilding({
  palette: {wall: 0xdcc8a8, roof: 0x78a894},
  volumes: {
    offices: [
      {z: -4, size: [26, 8], height: 25, facade: 'windows'},
      {height: 4.4, facade: 'pilasters'},
    ],
    endBays: [
      {x: 11.6, z: -4, repeat: 'x', size: [5, 9.4], height: 25.1, facade: 'windows'},
      {height: 4.6, facade: 'pilasters'},
    ],
    waitingRoom: [{z: 5, size: [30, 10], height: 9, parapet: 'balustrade'}],
    entrance: [{z: 6, size: [9, 10], height: 10, roof: {type: 'pediment', height: 2.6, ridge: 'z'}}],
  },
  features: [
    {type: 'tracery', on: 'entrance', size: [5.4, 8], y: 0.6},
    {type: 'tracery', on: 'waitingRoom', size: [4.6, 7], x: [-9.4, 9.4], y: 0.6},
    {type: 'column', on: 'waitingRoom', size: [1, 8], x: [-13, -5.8, 5.8, 13]},
  ],
});
