import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';

export const nemo = createBuilding({
  site: 'waterfront',
  palette: {wall: 0x62b8a0, accent: 0x54a490, material: 'metal'},
  volumes: {
    plinth: [{x: -2, size: [30, 11], height: 3, color: 0xb07058, facade: 'grid'}],
    hull: [
      {
        y: 3,
        plan: listPoints([-18, -6], [8, -6], [13, -4.5], [16, -1.6], [16, 1.6], [13, 4.5], [8, 6], [-18, 6]),
        height: 9,
        slope: 11,
        taper: [1.14, 1.3],
        shift: [2.6, 0],
        facade: 'slits',
      },
    ],
    roofTerraces: [{x: -15, y: 6.8, row: {count: 9, step: [3, 0.85, 0]}, size: [3, 12], height: 1.2, color: 0xd8d4c8}],
    cascade: [{x: -15, y: 8, row: {count: 9, step: [3, 0.85, 0]}, size: [2.4, 3], height: 0.4, facade: 'basin', color: 'white'}],
  },
});
