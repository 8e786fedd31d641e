import {createBuilding} from '@veduta/painter/models/archetypes';

export const stateCapitol = createBuilding({
  apron: 'garden',
  palette: {wall: 0xece8dc, roof: 0x788490, arch: 'pointed'},
  volumes: {
    hall: [{size: [36, 11], height: 9, facade: 'pairedArches', roof: {type: 'hip', height: 3.4, dormers: 1}}],
    endPavilions: [{x: 15.5, repeat: 'x', size: [7, 13.4], height: 11, facade: 'pairedArches', corners: 'pinnacles', roof: {type: 'pavilion', height: 4.6}}],
    entranceTowers: [{x: 4.6, z: 6, repeat: 'x', size: 3.2, height: 14, facade: 'pairedArches', roof: {type: 'spire', height: 5}}],
    entrance: [{z: 6, size: [7, 3], height: 11, facade: 'loggia', rows: 2, roof: {type: 'gable', height: 3, ridge: 'z'}}],
    dome: [
      {y: 9, size: 9.6, height: 7},
      {size: 8, sides: 12, height: 9, facade: 'lancets', corners: 'statues'},
      {size: 6.6, height: 2.6, facade: 'arches', roof: {type: 'pointedDome', height: 6, color: 'gold'}, finial: 'lantern'},
    ],
  },
});

export const memorialArch = createBuilding({
  apron: 'garden',
  palette: {wall: 0xa87860, trim: 0xd0a880, roof: 0xb85c40, arch: 'pointed'},
  volumes: {
    arch: [{size: [12, 4.4], height: 15, facade: 'gate', opening: [0.74, 0.76], parapet: 'battlements'}],
    towers: [
      {x: 8, repeat: 'x', size: 6, plan: 'round', height: 12, pattern: 'ashlar'},
      {size: 6.3, height: 3.4, facade: 'niches', rows: 1, color: 'trim'},
      {size: 6, height: 3.4, facade: 'slits', roof: {type: 'spire', height: 7}},
      {statue: 'figure', height: 2.6, hasWings: true},
    ],
  },
  features: [{type: 'relief', on: 'arch', size: [10, 2.6], y: 12}],
});
