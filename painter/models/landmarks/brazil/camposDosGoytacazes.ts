import {createLighthouse, listPoints} from '@veduta/painter/models/archetypes';

export const saoTomeLighthouse = createLighthouse({
  site: 'ground',
  apron: 'garden',
  palette: {wall: 0xc04838, roof: 0xf4f0e8, accent: 0xc04838, material: 'metal'},
  shaft: {size: 3.2, height: 38, taper: 1},
  volumes: {
    legs: [{repeat: 8, path: listPoints([8, 0, 0], [1.8, 36, 0]), thickness: 0.45}],
    braces: [{repeat: 8, path: listPoints([8, 0, 0], [4.6, 9, 4.6], [6.45, 9, 0], [3.5, 18, 3.5], [4.9, 18, 0], [2.4, 27, 2.4], [3.35, 27, 0]), thickness: 0.28}],
    watchRoom: [{y: 34, size: 5, plan: 'round', height: 3.6}],
    keepersHouse: [{size: 10, sides: 8, height: 4, color: 'white', facade: 'windows', roof: {type: 'pyramid', height: 1.4, color: 'accent'}}],
  },
});
