import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';

export const building63 = createBuilding({
  palette: {wall: 0xe0b050, glass: 0xe8b450, trim: 0xf4d488, material: 'gloss'},
  volumes: {
    tower: [{outline: listPoints([10, 0], [7.6, 8], [6, 18], [5, 32], [4.6, 50], [0, 50]), depth: 11, facade: 'curtainWall'}],
    spine: [{size: [2.4, 11.6], height: 51, color: 0xb88838, facade: 'curtainWall', finial: 'mast'}],
  },
});
