import {createBuilding} from '@veduta/painter/models/archetypes';

export const cristoDeLasNoas = createBuilding({
  isSacred: true,
  hill: {height: 12, cover: 'dry', summitRadius: 14},
  palette: {wall: 0xe8dcc4},
  volumes: {
    christ: [
      {size: 7, height: 3, facade: 'arches'},
      {statue: 'figure', height: 20, color: 'white', leftArm: 'outstretched', rightArm: 'outstretched', hasCloak: true},
    ],
    sanctuary: [{x: 8, z: 4, size: [7, 6], height: 3.4, facade: 'arches', roof: {type: 'dome', height: 2.6, sides: 16, size: 5, color: 'gold'}}],
    antennas: [{x: -9, z: -4, row: {count: 2, step: [3, 0, -4]}, size: 1.6, height: 17, taper: 0.3, facade: 'lattice', color: 0xd85848}],
  },
});
