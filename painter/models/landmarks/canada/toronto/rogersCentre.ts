import {createBuilding} from '@veduta/painter/models/archetypes';

export const rogersCentre = createBuilding({
  palette: {wall: 0xccc8bc, roof: 0xf8f8f4, material: 'concrete'},
  volumes: {
    bowl: [
      {size: [34, 32], chamfer: 8, height: 4, facade: 'fins'},
      {height: 4, facade: 'ribbons'},
    ],
    frontShell: [{y: 8, size: [31, 30], plan: 'round', height: 0.4, roof: {type: 'dome', height: 7.4}}],
    slidingPanels: [{y: 8, z: -2, size: [33, 11], height: 0.4, roof: {type: 'barrel', height: 8.6, ridge: 'z'}}],
  },
});
