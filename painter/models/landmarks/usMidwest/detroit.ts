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
