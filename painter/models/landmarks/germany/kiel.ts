import {createBuilding} from '@veduta/painter/models/archetypes';

export const townHall = createBuilding({
  palette: {wall: 0xb86850, trim: 0xe4dac4, roof: 0xa85840, material: 'brick'},
  volumes: {
    hall: [
      {size: [32, 11], height: 3.6, color: 'trim', pattern: 'rusticated', facade: 'arches'},
      {height: 6, facade: 'windows', roof: {type: 'mansard', height: 4}},
    ],
    center: [{z: 2, size: [10, 9], height: 11, color: 'trim', facade: 'pilasters', rows: 2, roof: {type: 'dutchGable', height: 4, ridge: 'z'}}],
    tower: [
      {x: 5, z: -6, size: 5.6, height: 25, facade: 'blindArches', bays: 3},
      {height: 4, facade: 'clocks', parapet: 'gallery'},
      {height: 4, color: 'trim', facade: 'belfry', bays: 4},
      {size: 4.4, height: 2.6, color: 'trim', roof: {type: 'spire', height: 10, color: 'copper'}, finial: 'ball'},
    ],
  },
});
