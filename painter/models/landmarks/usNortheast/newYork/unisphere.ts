import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';

export const unisphere = createBuilding({
  apron: 'round',
  palette: {wall: 0xdcd8d0, accent: 0xc8d0d8, material: 'metal'},
  volumes: {
    pool: [{size: 30, plan: 'round', height: 0.8, facade: 'basin'}],
    pedestal: [{size: 6, sides: 3, height: 5, taper: 0.3, color: 'steel'}],
    meridians: [
      {
        y: 15,
        repeat: 12,
        path: listPoints([0, -10, 0], [5, -8.66, 0], [8.66, -5, 0], [10, 0, 0], [8.66, 5, 0], [5, 8.66, 0], [0, 10, 0]),
        isSmooth: true,
        thickness: 0.34,
        color: 'accent',
      },
    ],
    equator: [{y: 14.8, size: 20.3, plan: 'round', thickness: 0.35, height: 0.4, color: 'accent'}],
    tropics: [{y: 9.8, row: {count: 2, step: [0, 10, 0]}, size: 17.6, plan: 'round', thickness: 0.35, height: 0.4, color: 'accent'}],
    polarCircles: [{y: 6.2, row: {count: 2, step: [0, 17.3, 0]}, size: 10.3, plan: 'round', thickness: 0.35, height: 0.4, color: 'accent'}],
    northAmerica: [
      {y: 20.4, z: 7.9, pitch: -35, outline: listPoints([1.6, -4.6], [0.6, -2.4], [2.6, -2], [4.4, 1.4], [2, 3.4], [-4.6, 3.2], [-3, 0.6], [-2, -2]), depth: 0.4, color: 'accent'},
    ],
    southAmerica: [{x: 4.6, y: 13.2, z: 8.3, yaw: 29, outline: listPoints([-0.6, -5], [1.4, -1.6], [3, 1], [0, 3.4], [-2.4, 2], [-1.2, -0.6]), depth: 0.4, color: 'accent'}],
    africa: [{x: 9.7, y: 16, yaw: 90, outline: listPoints([0.6, -5], [2.6, -1], [3.4, 1], [1.6, 3.6], [-2, 4], [-3.6, 1.4], [-0.8, 0]), depth: 0.4, color: 'accent'}],
    jets: [{z: 12.6, repeat: 12, part: 'waterJet', size: 1.4, height: 5}],
  },
});
