import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';

export const steelworks = createBuilding({
  palette: {wall: 0x98948c, roof: 0x5880a8, accent: 0xd84838, material: 'metal'},
  volumes: {
    rollingMills: [{x: 10, z: -1, row: {count: 2, step: [0, 0, 8]}, size: [20, 8], height: 6, facade: 'ribbons', roof: {type: 'gable', height: 2.6}}],
    furnace: [
      {x: -10, z: 5, size: 8, plan: 'round', height: 15, taper: 0.66, color: 0x806458},
      {size: 6, sides: 4, height: 8, facade: 'lattice'},
    ],
    downcomer: [{path: listPoints([-10, 22, 5], [-10, 27, 5], [-5, 22, 6], [-3, 4, 7]), thickness: 1.3, color: 0x806458}],
    conveyor: [{path: listPoints([-20, 0, 10], [-11, 22, 6]), thickness: 1.5}],
    stoves: [{x: -16, z: -4, row: {count: 3, step: [5, 0, 0]}, size: 4.4, plan: 'round', height: 16, color: 'steel', roof: {type: 'dome', height: 2.2, color: 'steel'}}],
    chimneys: [
      {x: 2, z: -8, row: {count: 3, step: [7, 0, 0]}, size: 2.6, plan: 'round', height: 19, taper: 0.84},
      {height: 10, taper: 0.88, pattern: 'bands', color: 'white', finial: 'smoke'},
    ],
  },
});
