import {createBuilding} from '@veduta/painter/models/archetypes';

export const royalPalace = createBuilding({
  palette: {wall: 0xcfc0a0, roof: 0x66707e},
  volumes: {
    block: [
      {size: [32, 18], height: 2.5, facade: 'windows'},
      {height: 5.5, tiers: 2, facade: 'pilasters', bays: 15},
      {height: 0, roof: {type: 'hip', height: 4}},
    ],
    cornerPavilions: [{x: 14, z: 7, repeat: 'xz', size: 5, height: 13.7, facade: 'pilasters', rows: 2, roof: {type: 'pyramid', height: 3}, finial: 'ball'}],
    centerBay: [
      {z: 8, size: [13, 6], height: 2.5, facade: 'loggia', bays: 7},
      {height: 11.2, facade: 'pilasters', rows: 2, bays: 7, roof: {type: 'pediment', height: 3.6, ridge: 'z'}},
    ],
    cupola: [
      {y: 14, z: 4, size: 6, height: 5},
      {size: 5.4, sides: 8, height: 5.5, facade: 'belfry', roof: {type: 'dome', height: 3, color: 'copper'}, finial: 'lantern'},
    ],
  },
});
