import {createStadium, listPoints} from '@veduta/painter/models/archetypes';

export const westfalenstadion = createStadium({
  palette: {wall: 0x909498, accent: 0xf4d020, roof: 0xd8dcdc, material: 'metal'},
  bowl: {size: [36, 29], height: 9, facade: 'ribbons'},
  field: 'soccer',
  canopy: 'ring',
  volumes: {
    sidePylons: [{x: 11, z: 15, pitch: 9, repeat: 'xz', size: 2, height: 19, taper: 0.4, facade: 'lattice', rows: 6, color: 'accent'}],
    endPylons: [{x: 18.4, z: 8, roll: -9, repeat: 'xz', size: 2, height: 19, taper: 0.4, facade: 'lattice', rows: 6, color: 'accent'}],
    stays: [{repeat: 'xz', path: listPoints([11, 18.6, 18], [11, 10.6, 9], [21.4, 18.6, 8]), thickness: 0.45, color: 'accent'}],
  },
});
