import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';

export const q1 = createBuilding({
  floodlight: 0,
  palette: {wall: 0xf0f4f4, glass: 0x68a8c8, material: 'metal'},
  volumes: {
    tower: [
      {size: [19, 14], plan: 'rounded', height: 3, facade: 'ribbons'},
      {size: [12, 8.6], plan: 'round', height: 50, facade: 'curtainWall', pattern: 'bands'},
      {height: 5.4, slope: -10, facade: 'curtainWall'},
    ],
    spire: [{x: -5.4, y: 36, z: 2, size: 1.3, sides: 8, height: 42, taper: 0.25, finial: 'beacon'}],
    crown: [{y: 53, path: listPoints([6, 0, 0], [2, 6, 4], [-4, 12, 3], [-6, 14, 0], [-4, 12, -3], [2, 6, -4], [6, 0, 0]), isSmooth: true, thickness: 0.6}],
    palms: [{x: 10, z: 8, repeat: 'x', part: 'palm', height: 9}],
  },
});
