import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';

export const ryugyongHotel = createBuilding({
  palette: {wall: 0xc8d4dc, glass: 0x80acd4, material: 'metal'},
  volumes: {
    wings: [{x: 1, repeat: 3, outline: listPoints([-1, 0], [18, 0], [18, 3], [1.4, 46], [-1, 46]), depth: 5, facade: 'curtainWall'}],
    crown: [
      {y: 43, size: 7.4, plan: 'round', height: 4, taper: 0.8, facade: 'ribbons'},
      {height: 9, taper: 0.03, facade: 'curtainWall', pattern: 'bands'},
    ],
  },
});

export const jucheTower = createBuilding({
  palette: {wall: 0xe8e4d8},
  volumes: {
    tower: [
      {size: 18, height: 2, taper: 0.8, facade: 'steps'},
      {size: 8, height: 4},
      {size: 5.6, height: 36, taper: 0.6, pattern: 'rusticated', parapet: 'gallery'},
      {size: 2.6, sides: 8, height: 2, taper: 1.5, color: 'gold'},
      {profile: listPoints([1.2, 0], [1.9, 2], [1, 4.6], [0, 7]), isSmooth: true, color: 0xe83828},
    ],
  },
});
