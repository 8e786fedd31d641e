import {createBuilding} from '@veduta/painter/models/archetypes';

export const newCathedral = createBuilding({
  isSacred: true,
  palette: {wall: 0xc88c6c, trim: 0xe0b89c, roof: 0x78b8e8, material: 'brick'},
  volumes: {
    nave: [{size: [15, 30], height: 11, facade: 'arches', rows: 2, parapet: 'balustrade'}],
    mainDome: [{on: 'nave', z: -3, size: 9, sides: 16, height: 6, facade: 'arches', roof: {type: 'pointedDome', height: 7, ribs: 'white'}, finial: 'lantern'}],
    sideDomes: [
      {
        on: 'nave',
        z: -11.4,
        row: {count: 2, step: [0, 0, 17]},
        size: 7,
        sides: 16,
        height: 4,
        facade: 'arches',
        roof: {type: 'pointedDome', height: 5.4, ribs: 'white'},
        finial: 'lantern',
      },
    ],
    towers: [{x: 6.4, z: 15, repeat: 'x', size: 5.4, height: 18, facade: 'pairedArches'}],
    front: [{against: 'nave', size: [7.6, 2], height: 15}],
  },
  features: [
    {type: 'rose', on: 'front', size: 4.4, y: 11.6},
    {type: 'portal', on: 'front', size: [5.4, 8]},
  ],
});
