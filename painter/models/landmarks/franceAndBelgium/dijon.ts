import {createBuilding} from '@veduta/painter/models/archetypes';

export const ducalPalace = createBuilding({
  palette: {wall: 0xecd8b0, roof: 0x687484},
  volumes: {
    palace: [{z: -4, size: [32, 7], height: 9, facade: 'pedimented', parapet: 'balustrade', roof: {type: 'hip', height: 4.6, dormers: 1}}],
    wings: [{x: 12, z: 4, repeat: 'x', size: [8, 10], height: 8.8, facade: 'pedimented', corners: 'statues', roof: {type: 'hip', height: 3.4}}],
    tower: [{x: -1, z: -7, size: 5.6, height: 28, facade: 'mullioned', bays: 1, pattern: 'ashlar', parapet: 'balustrade', corners: 'pinnacles', flag: 'FR'}],
    gate: [{z: 8, size: [5, 1.4], height: 5, facade: 'gate', corners: 'urns'}],
  },
  features: [{type: 'portico', on: 'wings', size: [7.6, 5.4], y: 3.4, columns: 4}],
});
