import {createBuilding} from '@veduta/painter/models/archetypes';

export const oneCanadaSquare = createBuilding({
  floodlight: 0,
  palette: {wall: 0xccd4d8, roof: 0xb4c4cc, material: 'metal'},
  volumes: {
    tower: [
      {size: 12, plan: 'redented', height: 46, facade: 'grid'},
      {size: 9.6, sides: 4, height: 4.6, facade: 'grid', roof: {type: 'pyramid', height: 8}, finial: 'beacon'},
    ],
    northTower: [{x: -12, z: -5, size: 9, plan: 'rounded', height: 38, facade: 'curtainWall'}, {height: 2.4}],
    southTower: [
      {x: 12, z: -5, size: 9, height: 36, facade: 'curtainWall', pattern: 'bands'},
      {size: 7.4, height: 4, facade: 'curtainWall'},
    ],
  },
});
