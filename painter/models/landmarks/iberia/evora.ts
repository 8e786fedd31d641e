import {createBuilding} from '@veduta/painter/models/archetypes';

export const romanTemple = createBuilding({
  palette: {wall: 0xbcb098},
  volumes: {
    podium: [{size: [16, 23], height: 4, facade: 'rampart'}],
    frontColumns: [
      {on: 'podium', x: -6.5, z: 10, row: {count: 6, step: [2.6, 0, 0]}, size: 1.3, sides: 10, height: 8.6, taper: 0.85},
      {height: 1.2, taper: 1.6, color: 'white'},
    ],
    sideColumns: [
      {on: 'podium', x: 6.5, z: 7.2, repeat: 'x', row: {count: 4, step: [0, 0, -2.8]}, size: 1.3, sides: 10, height: 8.6, taper: 0.85},
      {height: 1.2, taper: 1.6, color: 'white'},
    ],
    architrave: [{y: 13.8, z: 6, yaw: 180, size: [14.6, 9.6], plan: 'court', thickness: 1.6, height: 1.5, pattern: 'ashlar', hasCornice: false}],
  },
});
