import {createBuilding} from '@veduta/painter/models/archetypes';

export const tvTower = createBuilding({
  palette: {wall: 0xd8d4cc, accent: 0xd84438, glass: 0x8ca4b8, material: 'concrete'},
  volumes: {
    tower: [
      {size: 4.4, sides: 16, height: 44, taper: 0.55},
      {size: 5.4, height: 7, taper: 1.25, facade: 'curtainWall', parapet: 'balustrade'},
      {size: 4.4, height: 1.2},
      {size: 1.6, sides: 4, height: 6, taper: 0.8, color: 'accent', facade: 'lattice'},
      {height: 6, taper: 0.7, color: 'white', facade: 'lattice'},
      {height: 6, taper: 0.5, color: 'accent', facade: 'lattice', finial: 'mast'},
    ],
  },
});
