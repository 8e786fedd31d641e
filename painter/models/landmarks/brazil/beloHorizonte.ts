import {createBuilding, createStadium, listPoints} from '@veduta/painter/models/archetypes';

export const pampulhaChurch = createBuilding({
  isSacred: true,
  apron: 'garden',
  palette: {wall: 0xf8f8f4, accent: 0x5890d0, roof: 0xa8c8e4, material: 'concrete'},
  volumes: {
    nave: [{x: 3, z: -4, outline: listPoints([7, 0], [5.8, 6], [3.4, 11], [0, 13]), isSmooth: true, depth: 18}],
    naveTiles: [{x: 3, z: 5, outline: listPoints([6.3, 0], [5.2, 5.7], [3, 10.4], [0, 12.2]), isSmooth: true, depth: 0.3, facade: 'curtainWall', color: 'accent'}],
    leftVaults: [{x: -15, z: 1, row: {count: 2, step: [7.6, 0, 0]}, outline: listPoints([4.4, 0], [3.6, 3.6], [2, 6], [0, 6.8]), isSmooth: true, depth: 7.8}],
    leftTiles: [
      {
        x: -15,
        z: 4.9,
        row: {count: 2, step: [7.6, 0, 0]},
        outline: listPoints([3.8, 0], [3.1, 3.3], [1.7, 5.4], [0, 6.1]),
        isSmooth: true,
        depth: 0.3,
        facade: 'curtainWall',
        color: 'accent',
      },
    ],
    rightVault: [{x: 13.4, z: 1, outline: listPoints([4.4, 0], [3.6, 3.6], [2, 6], [0, 6.8]), isSmooth: true, depth: 7.8}],
    rightTiles: [{x: 13.4, z: 4.9, outline: listPoints([3.8, 0], [3.1, 3.3], [1.7, 5.4], [0, 6.1]), isSmooth: true, depth: 0.3, facade: 'curtainWall', color: 'accent'}],
    saintFrancis: [{x: 3, y: 0.4, z: 4.9, statue: 'figure', height: 8, color: 'white', headdress: 'halo', rightArm: 'outstretched'}],
    bellTower: [{x: 15, z: -10, size: 1.6, height: 15, taper: 2, facade: 'lattice'}],
  },
});

export const mineirao = createStadium({
  field: 'soccer',
  canopy: 'ring',
  palette: {wall: 0xccc8bc, accent: 0xb8bcc4, roof: 0xdcdcd8, material: 'concrete'},
  bowl: {size: [32, 31], plan: 'round', height: 7, facade: 'ribbons'},
  volumes: {
    buttresses: [{repeat: 40, path: listPoints([14.6, 0, 0], [17.4, 8.4, 0], [14, 9, 0]), thickness: 0.6}],
  },
});
