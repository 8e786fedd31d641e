import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';

export const santaMonicaPier = createBuilding({
  site: 'offshore',
  floodlight: 0xffb0e0,
  palette: {wall: 0xf0d8a8, roof: 0x4c90b8, accent: 0xe84838, trim: 0xf8d040, material: 'wood'},
  volumes: {
    deck: [
      {size: [40, 15], height: 3.4, facade: 'stilts', color: 'dark'},
      {size: [41, 16], height: 0.5, color: 'wood'},
    ],
    wheel: [{on: 'deck', x: 9, z: -3, part: 'wheel', height: 22, color: 'white'}],
    coaster: [
      {
        on: 'deck',
        path: listPoints([-7, 2, 4], [-3, 8, 4], [2, 3, 5], [7, 6, 5], [13, 2.4, 5], [18, 4, 3], [17, 2, 1], [4, 1.4, 2], [-7, 2, 4]),
        isSmooth: true,
        thickness: 0.8,
        color: 0xf8c828,
      },
    ],
    coasterPosts: [{on: 'deck', x: -3, z: 4.2, size: 0.9, height: 7.6, facade: 'lattice', color: 'white'}],
    hippodrome: [
      {on: 'deck', x: -14, size: 10, height: 5, facade: 'arches', roof: {type: 'hip', height: 1.4}},
      {size: 4, sides: 8, height: 1.2, roof: {type: 'pyramid', height: 3}},
    ],
  },
});
