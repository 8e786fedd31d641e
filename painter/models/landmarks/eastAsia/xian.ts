import {createBuilding} from '@veduta/painter/models/archetypes';

export const bellTower = createBuilding({
  apron: 'round',
  palette: {wall: 0xa8a49c, trim: 0xb84030, accent: 0x388c94, roof: 0x487c60, material: 'wood'},
  volumes: {
    base: [{size: 25, height: 6.4, pattern: 'ashlar', parapet: 'battlements'}],
    pavilion: [
      {on: 'base', size: 15, height: 4.4, facade: 'timber', color: 'trim'},
      {height: 0.8, color: 'accent', roof: {type: 'curvedHip', height: 1.8}},
      {size: 13, height: 3.4, facade: 'timber', color: 'trim', roof: {type: 'curvedHip', height: 1.8}},
      {size: 10.4, height: 1.6, color: 'accent', roof: {type: 'curvedHip', height: 5.4}, finial: 'ball'},
    ],
  },
  features: [{type: 'portal', on: 'base', size: [4.6, 5], faces: 'all', color: 'wall'}],
});

export const wildGoosePagoda = createBuilding({
  isSacred: true,
  apron: 'garden',
  palette: {wall: 0xd0b488, trim: 0xc0a478, roof: 0x988468},
  volumes: {
    pagoda: [
      {size: 22, height: 2.4, color: 0xa8a49c, pattern: 'ashlar'},
      {size: 14, height: 3.8, tiers: 7, shrink: 0.89, facade: 'slits', bays: 1, rows: 1, roof: {type: 'slab', height: 0.7}},
      {height: 0, roof: {type: 'concave', height: 3.4}, finial: 'ball'},
    ],
  },
  features: [{type: 'portal', on: 'pagoda', size: [1.8, 2.8], y: [2.6, 7.1, 11.6, 16.1, 20.6, 25.1, 29.6], faces: 'all'}],
});

export const terracottaArmy = createBuilding({
  isSacred: true,
  palette: {wall: 0xc8a478, accent: 0xa88868, material: 'concrete'},
  volumes: {
    pit: [
      {size: [34, 24], height: 0.8},
      {thickness: 2, height: 2.6, pattern: 'ashlar'},
    ],
    partition: [{y: 0.8, size: [2.6, 22], height: 3.6, pattern: 'ashlar'}],
    spearmen: [{x: 4.6, y: 0.8, z: -4, repeat: 'x', row: {count: 3, step: [0, 0, 6.6]}, statue: 'figure', height: 12, headdress: 'topknot', rightArm: 'bent', color: 'accent'}],
    archers: [{x: 10.6, y: 0.8, z: -4, repeat: 'x', row: {count: 3, step: [0, 0, 6.6]}, statue: 'figure', height: 12, headdress: 'topknot', color: 'accent'}],
  },
});
