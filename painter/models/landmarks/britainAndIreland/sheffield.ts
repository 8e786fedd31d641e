import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';

export const townHall = createBuilding({
  palette: {wall: 0xd0b890, roof: 0x6c8080, glass: 0x9cc8d0},
  volumes: {
    hall: [{x: -5, size: [24, 11], height: 9.4, facade: 'mullioned', roof: {type: 'gable', height: 4.6, dormers: 1}}],
    gables: [
      {
        x: -11,
        z: 4,
        row: {count: 3, step: [7.4, 0, 0]},
        size: [4.8, 4],
        height: 10.6,
        facade: 'mullioned',
        corners: 'pinnacles',
        roof: {type: 'dutchGable', height: 4, ridge: 'z'},
      },
    ],
    tower: [
      {x: -18, z: 3.4, size: 5, height: 20, facade: 'slits', pattern: 'ashlar'},
      {height: 4.6, facade: 'clocks', corners: 'pinnacles'},
      {size: 3.6, sides: 8, height: 3.6, facade: 'belfry', roof: {type: 'bellDome', height: 4, color: 'copper'}},
      {statue: 'figure', height: 3.6, isRobed: false, leftArm: 'raised'},
    ],
    winterGarden: [{x: 15, outline: listPoints([5.4, 0], [4.2, 6], [2.2, 10], [0, 11.2]), isSmooth: true, depth: 16, facade: 'curtainWall'}],
    timberArches: [
      {
        x: 15,
        z: -8,
        row: {count: 7, step: [0, 0, 2.7]},
        path: listPoints([-5.6, 0, 0], [-4.3, 6.2, 0], [-2.2, 10.2, 0], [0, 11.4, 0], [2.2, 10.2, 0], [4.3, 6.2, 0], [5.6, 0, 0]),
        isSmooth: true,
        thickness: 0.7,
        color: 0xc8945c,
      },
    ],
  },
  features: [{type: 'portal', on: 'hall', size: [3, 4.4], x: 1.4, z: 0.6}],
});
