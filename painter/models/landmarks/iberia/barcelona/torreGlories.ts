import {createBuilding} from '@veduta/painter/models/archetypes';

export const torreGlories = createBuilding({
  floodlight: 0x7088ff,
  apron: 'round',
  palette: {wall: 0x5c90cc, accent: 0xd84c44, roof: 0x80b8d8, trim: 0x98c0dc, material: 'gloss'},
  volumes: {
    tower: [
      {size: 14, plan: 'round', height: 12, color: 0xd05c48, pattern: 'mosaic', facade: 'slits'},
      {height: 14, pattern: 'mosaic', facade: 'slits'},
      {height: 10, taper: 0.94, pattern: 'speckle', facade: 'slits', roof: {type: 'dome', height: 14, ribs: 'trim'}},
    ],
  },
});
