import {createBuilding} from '@veduta/painter/models/archetypes';

export const vehicleAssemblyBuilding = createBuilding({
  palette: {wall: 0xe8e8e4, accent: 0xd03840, material: 'concrete'},
  volumes: {
    highBay: [{x: -6, size: [24, 18], height: 24}],
    lowBay: [{x: -6, z: 12, size: [15, 7], height: 8}],
    flag: [{x: -13.6, y: 10, z: 9, row: {count: 4, step: [1.3, 0, 0]}, size: [0.7, 0.4], height: 11, color: 'accent'}],
    canton: [{x: -12.9, y: 16.6, z: 9.1, size: [2.4, 0.5], height: 4.5, color: 0x30488c}],
    rocket: [
      {x: 15, z: 6, size: 8, height: 2, color: 'granite'},
      {size: 2.6, plan: 'round', height: 17, color: 0xe08440},
      {height: 2, taper: 0.6, color: 0xe08440},
      {height: 4, color: 'white', roof: {type: 'spire', height: 4, color: 'white'}},
    ],
    boosters: [{x: 13.1, y: 2, z: 6, row: {count: 2, step: [3.8, 0, 0]}, size: 1.2, plan: 'round', height: 13, color: 'white', roof: {type: 'spire', height: 1.6, color: 'white'}}],
    launchTower: [{x: 15, z: 1.4, size: 3, height: 29, facade: 'lattice', color: 'steel'}],
  },
  features: [
    {type: 'panel', on: 'highBay', size: [5, 15.6], y: 8.2, color: 0x8c949c},
    {type: 'panel', on: 'highBay', size: [4, 22], x: [-4, 4], faces: 'sides', color: 0x8c949c},
  ],
});
