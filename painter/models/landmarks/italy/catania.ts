import {createBuilding, createMountain, listPoints} from '@veduta/painter/models/archetypes';

export const cathedral = createBuilding({
  isSacred: true,
  palette: {wall: 0xa0a4a8, trim: 0xf4f0e4, roof: 0x989c9c},
  volumes: {
    nave: [{size: [17, 22], height: 8, facade: 'pilasters', parapet: 'balustrade', roof: {type: 'hip', height: 4, color: 0xb88060}}],
    front: [
      {against: 'nave', size: [18, 2.4], height: 8.4, facade: 'pairedColumns', bays: 3, corners: 'statues'},
      {size: [10, 2.4], height: 6, facade: 'pairedColumns', bays: 3, corners: 'statues'},
      {size: [6, 2.2], height: 3.6, facade: 'niches', roof: {type: 'pediment', height: 2, ridge: 'z'}, finial: 'cross'},
    ],
    dome: [{y: 9, z: -6, size: 9, sides: 8, height: 9, facade: 'pairedColumns', roof: {type: 'dome', height: 6, ribs: 'trim'}, finial: 'lantern'}],
    forecourt: [{z: 15.4, size: [19, 3], height: 0.6, color: 'trim', corners: 'statues'}],
  },
  features: [{type: 'portal', on: 'front', size: [3, 5.6], z: 0.3}],
});

export const etna = createMountain({
  cover: 'forest',
  treeLine: 10,
  snowLine: 22,
  rock: 0x706468,
  palette: {wall: 0x706468, material: 'concrete'},
  masses: [{profile: listPoints([0, 30], [4, 33], [11, 26], [24, 13], [43, 0])}, {x: 22, z: 5, profile: listPoints([0, 14], [2, 16], [12, 0])}],
  volumes: {vent: [{y: 29, size: 4, sides: 8, height: 3, taper: 0.6, finial: 'smoke'}]},
});
