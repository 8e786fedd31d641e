import {createBuilding} from '@veduta/painter/models/archetypes';

export const putraMosque = createBuilding({
  isSacred: true,
  site: 'waterfront',
  palette: {wall: 0xe0a898, roof: 0xe88c98, accent: 0xf8dcd8, arch: 'pointed'},
  volumes: {
    hall: [
      {size: 22, chamfer: 3, height: 8, facade: 'arches'},
      {size: 14, sides: 8, height: 3, facade: 'arches'},
      {size: 11.6, plan: 'round', height: 1.6, roof: {type: 'bulbousDome', height: 10, pattern: 'checker', stripeCount: 24}, finial: 'crescent'},
    ],
    smallDomes: [{x: 8, y: 8, z: 8, repeat: 'xz', size: 3.4, sides: 12, height: 1.4, roof: {type: 'bulbousDome', height: 3.2}}],
    minaret: [
      {x: -15, z: 4, size: 3.8, sides: 8, height: 7, tiers: 5, shrink: 0.86, parapet: 'gallery'},
      {height: 1, roof: {type: 'onionDome', height: 3}, finial: 'spike'},
    ],
  },
});
