import {createBuilding} from '@veduta/painter/models/archetypes';

export const limeteTower = createBuilding({
  palette: {wall: 0xd0c8b8, material: 'concrete'},
  volumes: {
    museum: [{size: 18, plan: 'round', height: 3, facade: 'fins'}],
    shafts: [{x: 1.5, z: 1.5, repeat: 'xz', size: 2.4, plan: 'round', height: 46}],
    decks: [{y: 35, row: {count: 3, step: [0, 3.4, 0]}, size: 8.4, plan: 'rounded', height: 1.6}],
    spire: [{y: 45, size: 3.4, height: 14, taper: 0.08, facade: 'lattice', color: 0xb87850}],
  },
});
