import {createBuilding} from '@veduta/painter/models/archetypes';

export const disneyConcertHall = createBuilding({
  palette: {wall: 0xd8dee4, glass: 0x6c94ac, material: 'metal'},
  volumes: {
    auditorium: [{z: -4, size: [20, 13], height: 14, taper: 1.14, slope: 3}],
    lobby: [{z: 5, size: [12, 6], height: 6, facade: 'curtainWall'}],
    centerSail: [{x: 1, y: 4, z: 4, yaw: -14, size: [13, 5], plan: 'lens', height: 14, taper: 1.3, bulge: -0.08, slope: 6, twist: 14}],
    leftSail: [{x: -9, z: 5, yaw: 34, size: [13, 5], plan: 'lens', height: 15, taper: 1.3, slope: -6, shift: [-2, 0], twist: -16}],
    rightSail: [{x: 11, z: 4, yaw: -40, size: [14, 6], plan: 'lens', height: 13, taper: 1.3, slope: 6, shift: [2, 0], twist: 16}],
    leftSkirt: [{x: -11, z: 10, yaw: 8, size: [14, 4], plan: 'lens', height: 7, taper: 1.2, slope: -4}],
    rightSkirt: [{x: 11, z: 10, yaw: 14, size: [15, 5], plan: 'lens', height: 6.4, taper: 1.2, slope: 4}],
  },
});
