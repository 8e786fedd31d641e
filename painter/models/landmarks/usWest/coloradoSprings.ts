import {createBuilding, createMountain, listPoints} from '@veduta/painter/models/archetypes';

export const cadetChapel = createBuilding({
  isSacred: true,
  palette: {wall: 0xdce2e8, glass: 0x485ca0, material: 'metal'},
  volumes: {
    terrace: [{size: [40, 18], height: 1.4, taper: 0.94, facade: 'steps', color: 'granite'}],
    glazing: [{y: 1.4, yaw: 90, outline: listPoints([6, 0], [0, 17]), depth: 33, color: 'glass'}],
    spires: [{x: -16, y: 1.4, row: {count: 17, step: [2, 0, 0]}, size: [1.9, 14], height: 25, taper: 0.02}],
    buttresses: [{x: -16, y: 1.4, z: 7, repeat: 'z', row: {count: 17, step: [2, 0, 0]}, size: [0.7, 2], height: 2, taper: 0.5}],
  },
});

export const gardenOfTheGods = createMountain({
  cover: 'forest',
  rock: 0xd87048,
  treeLine: 5,
  masses: [
    {
      skyline: listPoints(
        [-38, 0],
        [-33, 6],
        [-30, 22],
        [-24, 27],
        [-19, 24],
        [-14, 29],
        [-9, 21],
        [-6, 5],
        [2, 5],
        [5, 20],
        [11, 26],
        [17, 22],
        [20, 7],
        [25, 6],
        [27, 18],
        [30, 17],
        [33, 4],
        [38, 0],
      ),
      depth: 30,
      roughness: 1.5,
    },
  ],
});
