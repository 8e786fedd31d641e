import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';

export const guilleminsStation = createBuilding({
  floodlight: 0xe8f0ff,
  palette: {wall: 0xf8f8f4, glass: 0xa8cce0, material: 'concrete'},
  volumes: {
    vault: [
      {
        outline: listPoints([-21, 2], [-15, 6], [-8, 11.4], [0, 13.4], [8, 11.4], [15, 6], [21, 2], [15, 5.4], [8, 10.8], [0, 12.8], [-8, 10.8], [-15, 5.4]),
        depth: 22,
        color: 'glass',
      },
    ],
    ribs: [
      {
        z: -11,
        row: {count: 12, step: [0, 0, 2]},
        path: listPoints([-21, 2.1, 0], [-15, 6.2, 0], [-8, 11.6, 0], [0, 13.6, 0], [8, 11.6, 0], [15, 6.2, 0], [21, 2.1, 0]),
        isSmooth: true,
        thickness: 0.7,
      },
    ],
    canopy: [{z: 11, row: {count: 4, step: [0, -0.1, 1.2]}, y: 0.6, path: listPoints([-17, 0, 0], [-9, 5, 1], [0, 6.6, 2], [9, 5, 1], [17, 0, 0]), isSmooth: true, thickness: 0.8}],
    supports: [{x: 18, z: 10, repeat: 'xz', size: 1.6, height: 4}],
    platforms: [{z: -8, row: {count: 4, step: [0, 0, 5.4]}, size: [42, 2.6], height: 1}],
    train: [{z: 5.4, size: [34, 2], chamfer: 0.5, height: 3, color: 0xb83848, facade: 'ribbons', rows: 1}],
  },
});
