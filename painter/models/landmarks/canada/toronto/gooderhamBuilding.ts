import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';

export const gooderhamBuilding = createBuilding({
  yaws: [0],
  palette: {wall: 0xc0543c, trim: 0xd8a888, roof: 0x5ca890, material: 'brick'},
  volumes: {
    wedge: [
      {yaw: 20, plan: listPoints([-6, -11], [6, -11], [1.6, 10], [-1.6, 10]), height: 3, facade: 'windows', pattern: 'rusticated', color: 0xc8a888},
      {height: 10, facade: 'arches', rows: 3},
      {height: 3.4, taper: 0.8, facade: 'windows', rows: 1, color: 'roof', roof: {type: 'pyramid', height: 1}},
    ],
    turret: [{x: 3.4, z: 9.4, size: 4.4, sides: 12, height: 16.4, facade: 'windows', bays: 6, roof: {type: 'spire', height: 6}, finial: 'spike'}],
  },
});
