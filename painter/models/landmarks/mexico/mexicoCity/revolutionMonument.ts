import {createBuilding} from '@veduta/painter/models/archetypes';

export const revolutionMonument = createBuilding({
  isSacred: true,
  palette: {wall: 0xd4bc9c, trim: 0xa89888, roof: 0xc07c4c},
  volumes: {
    terrace: [{size: 26, height: 1.6, taper: 0.88, facade: 'steps', color: 'granite'}],
    arches: [
      {y: 1.6, size: 18, height: 18, facade: 'arcade', bays: 1, opening: [0.54, 0.86]},
      {size: 17, chamfer: 2, height: 3},
      {size: 14.4, sides: 24, height: 2.6, facade: 'belfry', roof: {type: 'dome', height: 7.4}},
      {size: 3, sides: 8, height: 1.6, facade: 'belfry', roof: {type: 'dome', height: 1}},
    ],
    sculptures: [{x: 7.6, y: 19.6, z: 7.6, repeat: 'xz', statue: 'figure', height: 6, color: 0x8c8078}],
  },
});
