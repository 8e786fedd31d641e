import {createBuilding} from '@veduta/painter/models/archetypes';

export const coffeeExchange = createBuilding({
  palette: {wall: 0xecd4a4, roof: 0x789888},
  volumes: {
    exchange: [
      {size: [28, 14], height: 4, pattern: 'rusticated', facade: 'arches'},
      {height: 8, facade: 'pilasters', rows: 2, parapet: 'balustrade'},
    ],
    portico: [
      {x: -12, z: 5, size: 9, sides: 12, height: 6, facade: 'colonnade'},
      {size: 8, height: 7.6, facade: 'windows', roof: {type: 'dome', height: 4.4, ribs: 'trim'}, finial: 'lantern'},
    ],
    tower: [
      {x: 12, z: 5, size: 5.6, height: 18, facade: 'windows'},
      {height: 4.6, facade: 'clocks', corners: 'statues'},
      {size: 4, height: 4, facade: 'belfry', bays: 1, roof: {type: 'bellDome', height: 3.6}, finial: 'spike'},
    ],
  },
});
