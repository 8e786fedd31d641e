import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';

const STAR_OUTLINE = listPoints([0, 3.8], [6.2, 0], [4.4, 7], [10, 11.6], [2.8, 12.2], [0, 19], [-2.8, 12.2], [-10, 11.6], [-4.4, 7], [-6.2, 0]);

export const millMountainStar = createBuilding({
  hill: {height: 14, cover: 'forest', summitRadius: 11},
  yaws: [0],
  palette: {wall: 0x8c949c, accent: 0xf8f8ff, material: 'metal'},
  volumes: {
    scaffold: [{size: [13, 3], height: 17, facade: 'lattice', rows: 4}],
    star: [
      {
        y: 2,
        z: 1.9,
        outline: STAR_OUTLINE,
        depth: 0.6,
        color: 'neon',
      },
    ],
    middleStar: [
      {
        y: 4.5,
        z: 2.2,
        scale: 0.72,
        outline: STAR_OUTLINE,
        depth: 0.7,
        color: 0x88a8d8,
      },
    ],
  },
});
