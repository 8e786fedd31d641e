import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';

export const stariMost = createBuilding({
  site: 'offshore',
  palette: {wall: 0xece4d0, roof: 0xa8a49c},
  volumes: {
    arch: [
      {
        outline: listPoints(
          [-13, 0],
          [-10, 0],
          [-10, 4],
          [-9, 7.6],
          [-6.8, 10.6],
          [-3.6, 12.5],
          [0, 13.2],
          [3.6, 12.5],
          [6.8, 10.6],
          [9, 7.6],
          [10, 4],
          [10, 0],
          [13, 0],
          [13, 12],
          [0, 15.2],
          [-13, 12],
        ),
        depth: 3.6,
      },
    ],
    banks: [{x: 16, repeat: 'x', part: 'rock', size: [12, 17], height: 8}],
    towers: [{x: 15.6, y: 6, z: -1.6, repeat: 'x', size: 6, height: 13, facade: 'slits', pattern: 'ashlar', roof: {type: 'pyramid', height: 3}}],
  },
});
