import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';

export const giantPayphone = createBuilding({
  apron: 'garden',
  palette: {wall: 0xf8b828, glass: 0xc88818, material: 'gloss'},
  volumes: {
    post: [
      {size: 9, plan: 'round', height: 0.6, color: 'granite'},
      {size: 1.4, height: 14, color: 'steel'},
    ],
    hood: [{y: 13, z: -1, size: [11, 9], plan: 'horseshoe', height: 7, bulge: 0.1}],
    crown: [{y: 20, z: -1, size: [11.4, 10], plan: 'round', height: 0.3, roof: {type: 'dome', height: 5, color: 'wall'}}],
    shelf: [{y: 11, z: -1, size: 2, plan: 'round', height: 2, taper: [5.4, 4.6]}],
    telephone: [{y: 13.6, z: 1, size: [3.4, 2.4], height: 5.4, color: 0xd83830}],
    receiver: [{x: -1, y: 14.4, z: 2.6, path: listPoints([0, 0, 0], [0, 0.6, 0.7], [0, 3.2, 0.7], [0, 3.8, 0]), thickness: 0.8, color: 'dark'}],
    keys: [{x: 0.2, y: 15, z: 2.2, row: {count: 4, step: [0, 0.6, 0]}, size: [1.3, 0.2], height: 0.4, color: 'white', pattern: 'flutes', stripeCount: 20}],
    flowers: [{z: 5, repeat: 6, part: 'flowerBed', size: [4.4, 1.1], height: 0.9, color: 0xe85890}],
    palms: [{x: 10, z: -4, repeat: 'x', part: 'palm', height: 14}],
  },
});
