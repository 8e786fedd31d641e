import {createBuilding} from '@veduta/painter/models/archetypes';

export const railwayStation = createBuilding({
  palette: {wall: 0xf4dca0, trim: 0xfcf4dc, material: 'concrete'},
  volumes: {
    wings: [{size: [40, 9], plan: 'rounded', height: 4.6, facade: 'piers'}],
    hall: [{size: [19, 12], height: 9, facade: 'piers', rows: 1}],
    tower: [
      {z: 4.6, size: 5.4, height: 18, facade: 'fins', bays: 3},
      {height: 4.6, facade: 'clocks'},
      {size: 4, height: 1.2},
      {size: 2.4, height: 1.2, finial: 'mast'},
    ],
    canopy: [{y: 3.6, z: 8, size: [16, 4], plan: 'rounded', height: 0.5}],
  },
});

export const latifSebbaViaduct = createBuilding({
  apron: 'round',
  palette: {wall: 0xd8dee4, material: 'metal'},
  volumes: {
    roundabout: [
      {size: 24, plan: 'round', height: 1.2, color: 'granite'},
      {size: 22, height: 0.2, color: 'lawn'},
    ],
    prisms: [{z: 7, repeat: 3, size: 4, sides: 3, height: 42, taper: 0.06, shift: [0, -10], facade: 'lattice', rows: 12}],
  },
});
