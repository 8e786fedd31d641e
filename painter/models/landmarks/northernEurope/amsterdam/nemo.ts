import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';

export const nemo = createBuilding({
  site: 'waterfront',
  palette: {wall: 0x62b8a0, accent: 0x4c9c88, material: 'metal'},
  volumes: {
    plinth: [{x: -2, size: [30, 11], height: 3, color: 0xb07058, facade: 'grid'}],
    hull: [
      {
        y: 3,
        plan: listPoints([-18, -6], [8, -6], [13, -4.5], [16, -1.6], [16, 1.6], [13, 4.5], [8, 6], [-18, 6]),
        height: 11,
        slope: 11,
        taper: [1.14, 1.3],
        shift: [2.6, 0],
        pattern: 'bands',
        stripeCount: 13,
      },
    ],
    roofTerraces: [{x: -15, y: 8.8, row: {count: 9, step: [3, 0.85, 0]}, size: [3, 12], height: 1.2, color: 0xd8d4c8}],
    cascade: [{x: -15, y: 10, row: {count: 9, step: [3, 0.85, 0]}, size: [2.4, 3], height: 0.4, facade: 'basin', color: 'white'}],
    portholes: [{x: -13, y: 5.6, z: 6.3, repeat: 'z', row: {count: 8, step: [3, 0.3, 0.04]}, size: [1.6, 1], height: 1.3, color: 'glass'}],
    entrance: [{x: -4, z: 6, size: [12, 3], height: 4.4, facade: 'curtainWall', roof: {type: 'slab', height: 0.3, color: 'white'}}],
  },
});
