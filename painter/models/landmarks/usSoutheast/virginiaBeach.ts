import {createBuilding} from '@veduta/painter/models/archetypes';

export const capeHenryLighthouses = createBuilding({
  site: 'waterfront',
  palette: {wall: 0xf8f6f0, accent: 0x30343c, roof: 0x30343c, material: 'metal'},
  volumes: {
    newTower: [
      {x: 7, size: 7.6, sides: 8, height: 16, taper: 0.79, pattern: 'flutes', stripeCount: 8},
      {yaw: 45, height: 16, taper: 0.74, pattern: 'flutes', stripeCount: 8, parapet: 'gallery'},
      {size: 3.2, height: 3.2, color: 'glass', roof: {type: 'pyramid', height: 2}, finial: 'beacon'},
    ],
    oldTower: [
      {x: -9, size: 15, plan: 'round', height: 4, taper: 0.6, color: 'lawn'},
      {size: 6.6, sides: 8, height: 18, taper: 0.6, pattern: 'ashlar', color: 0xc8a480},
      {size: 3, height: 2.6, color: 'glass', roof: {type: 'dome', height: 1.6, color: 'copper'}},
    ],
    keepersHouse: [{x: 14, z: 5, size: [7, 5], height: 3.6, facade: 'windows', roof: {type: 'gable', height: 2.2, color: 0xc04c3c}}],
  },
});
