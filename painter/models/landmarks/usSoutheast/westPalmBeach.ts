import {createBuilding, createLighthouse} from '@veduta/painter/models/archetypes';

export const breakers = createBuilding({
  apron: 'garden',
  palette: {wall: 0xf4e8cc, roof: 0xc86c48, material: 'plaster'},
  volumes: {
    hotel: [{size: [36, 9], height: 13, facade: 'windows', roof: {type: 'hip', height: 2}}],
    wings: [{x: 15.6, z: 6, repeat: 'x', size: [7, 12], height: 9, facade: 'windows', roof: {type: 'hip', height: 2}}],
    center: [{z: 1.6, size: [16, 9], height: 15.4, facade: 'windows', parapet: 'balustrade'}],
    belvederes: [
      {x: 5.8, z: 4.4, repeat: 'x', size: 4.6, height: 18, facade: 'windows', bays: 1},
      {height: 4.6, facade: 'arcade', bays: 1, roof: {type: 'pyramid', height: 1.8}, flag: 'US'},
    ],
    porch: [{z: 8, size: [12, 4], height: 4.4, facade: 'arcade', bays: 3, parapet: 'balustrade'}],
    fountain: [{z: 15, part: 'fountain', size: 6, height: 4}],
    palms: [{x: 8, z: 15, repeat: 'x', part: 'palm', height: 10, size: 6}],
  },
});

export const jupiterLighthouse = createLighthouse({
  hill: {height: 5, cover: 'grass', summitRadius: 10},
  palette: {wall: 0xc8503c, roof: 0x30343c, trim: 0x383c44},
  shaft: {size: 7, height: 27},
  volumes: {
    palms: [{x: 6.4, z: 3, repeat: 'x', part: 'palm', height: 9, size: 6}],
  },
});
