import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';

export const cityHall = createBuilding({
  palette: {wall: 0xac6044, trim: 0xd8b898, material: 'concrete'},
  volumes: {
    hall: [
      {z: 6, size: [26, 11], height: 4, facade: 'grid'},
      {height: 5, facade: 'fins'},
      {height: 4, facade: 'windows'},
    ],
    westTower: [{x: -8.6, z: -5, size: [8.6, 12], height: 23, facade: 'piers'}, {height: 6}],
    eastTower: [{x: 8.6, z: -5, size: [8.6, 12], height: 23, facade: 'piers'}, {height: 6}, {size: 4, height: 2, facade: 'columns'}],
  },
  features: [{type: 'clock', on: 'eastTower', size: 5, y: 26}],
});

export const operaHouse = createBuilding({
  site: 'waterfront',
  palette: {wall: 0xf8f8f4, glass: 0x6ca0b8, material: 'concrete'},
  volumes: {
    forecourt: [{yaw: 90, outline: listPoints([-16, 0], [14, 0], [14, 3], [-16, 0.3]), depth: 36}],
    roofRamps: [{x: 13.4, yaw: 90, repeat: 'x', outline: listPoints([-13, 0], [14.2, 0], [14.2, 10], [9, 10]), depth: 9.6}],
    foyer: [
      {z: -3.6, size: [17.4, 20], height: 10.4, facade: 'curtainWall'},
      {size: [18, 20.6], height: 0.8},
    ],
    flyTower: [{z: -8, size: [10, 8], height: 16, color: 0xd0d4d8, pattern: 'ashlar'}],
  },
});

export const holmenkollen = createBuilding({
  hill: {height: 8, cover: 'forest', summitRadius: 19},
  palette: {wall: 0xc8d0d8, material: 'metal'},
  volumes: {
    windScreens: [{z: 1.8, repeat: 'z', outline: listPoints([-18, 25], [-18, 22], [-4, 8], [-6, 0], [-2, 0], [1, 5], [7, 4], [7, 6], [1, 8], [-4, 12], [-15, 25]), depth: 0.6}],
    inrun: [{outline: listPoints([-18, 24.6], [-18, 23], [-4, 9], [7, 4.4], [7, 5.4], [1, 7.4], [-4, 11.4], [-15, 24.6]), depth: 3.2, color: 'white'}],
    startHouse: [{x: -16.4, y: 24, size: [5, 4.6], height: 2.4, facade: 'ribbons'}],
    landingSlope: [{outline: listPoints([-1, 0], [18, 0], [12, 2.6], [6, 3.8]), depth: 8, color: 'white'}],
  },
});
