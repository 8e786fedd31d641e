import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';

export const pantheon = createBuilding({
  isSacred: true,
  palette: {wall: 0xc49470, trim: 0xe0d4bc, roof: 0xb4b8b4},
  volumes: {
    rotunda: [
      {z: -5, size: 23, plan: 'round', height: 4.6, tiers: 3, pattern: 'ashlar'},
      {size: 21.6, height: 2.6, taper: 0.8, facade: 'steps', rows: 5, color: 'roof'},
      {profile: listPoints([8.7, 0], [7, 1.7], [4.6, 2.9], [2.3, 3.4]), color: 'roof'},
      {y: -0.2, size: 4.4, plan: 'round', height: 0.3, color: 'dark', hasCornice: false, roof: {type: 'slab', height: 0.1, size: 3.4, color: 'dark'}},
    ],
    vestibule: [{z: 5.6, size: [16, 4], height: 13.6}],
    portico: [
      {z: 11, size: [16.4, 7.4], height: 0.6, color: 'trim'},
      {height: 8.6, facade: 'columns', bays: 7, color: 'trim', roof: {type: 'pediment', height: 4, ridge: 'z'}},
    ],
    fountain: [
      {x: -3, z: 20, size: 5, sides: 8, height: 0.9, facade: 'basin'},
      {part: 'obelisk', height: 7, color: 0xc89c88},
    ],
  },
});
