import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';

export const conventionCenter = createBuilding({
  floodlight: 0x78c8ff,
  apron: 'garden',
  palette: {wall: 0xf0f0ec, accent: 0x58a0d0, trim: 0xe8b848, roof: 0xc86848, material: 'metal'},
  volumes: {
    dome: [{x: -7, z: 3, profile: listPoints([11, 0], [11, 5], [9.6, 11], [6.6, 16], [3, 19], [0, 20]), isSmooth: true, pattern: 'bands', stripeCount: 15}],
    hotel: [{x: 11, z: -6, size: [20, 10], height: 10, facade: 'windows', pattern: 'mosaic'}],
  },
});
