import {createBuilding, createStadium} from '@veduta/painter/models/archetypes';

export const maisonCarree = createBuilding({
  palette: {wall: 0xeee0c4, roof: 0xc88460},
  volumes: {
    podium: [{size: [14, 26], height: 3, pattern: 'ashlar'}],
    cella: [{on: 'podium', z: -3.6, size: [12, 17], height: 9.6, pattern: 'ashlar'}],
    peristyle: [{on: 'podium', size: [13.4, 25.4], height: 10.4, facade: 'columns', bays: 5, roof: {type: 'pediment', height: 3.2}}],
  },
  features: [{type: 'stairs', on: 'podium', size: [11, 3]}],
});

export const arena = createStadium({
  palette: {wall: 0xd4c8b0, accent: 0xbcb09c},
  bowl: {size: [40, 31], plan: 'round', height: 8.6, facade: 'loggia', rows: 2, bays: 12},
  field: 'sand',
});
