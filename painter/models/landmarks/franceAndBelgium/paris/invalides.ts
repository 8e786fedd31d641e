import {createBuilding} from '@veduta/painter/models/archetypes';

export const invalides = createBuilding({
  isSacred: true,
  apron: 'garden',
  palette: {wall: 0xe8dab8, roof: 0x687488, accent: 0x708078},
  volumes: {
    wings: [{z: -11, size: [36, 6], height: 7, facade: 'windows', roof: {type: 'mansard', height: 3}}],
    church: [{size: 20, height: 12, facade: 'pedimented', bays: 5, rows: 2, parapet: 'balustrade'}],
    portico: [
      {against: 'church', size: [11, 2.6], height: 6.4, facade: 'colonnade', bays: 5},
      {size: [8.4, 2.6], height: 6, facade: 'colonnade', bays: 3, roof: {type: 'pediment', height: 2.4, ridge: 'z'}},
    ],
    dome: [
      {on: 'church', size: 13.4, sides: 16, height: 7, facade: 'pairedColumns', parapet: 'gallery'},
      {size: 11.6, height: 3.8, facade: 'arches', roof: {type: 'dome', height: 8.6, color: 'gold', ribs: 'accent'}},
      {size: 2.8, sides: 4, height: 4, facade: 'belfry', bays: 1, color: 'gold', roof: {type: 'spire', height: 7, size: 1.8, color: 'gold'}, finial: 'cross'},
    ],
  },
});
