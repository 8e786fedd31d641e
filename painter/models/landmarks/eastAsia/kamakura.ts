import {createBuilding} from '@veduta/painter/models/archetypes';

export const greatBuddha = createBuilding({
  isSacred: true,
  apron: 'garden',
  palette: {wall: 0xb8b4a4, accent: 0x78a898},
  volumes: {
    buddha: [
      {size: [21, 17], height: 2.4, pattern: 'ashlar'},
      {statue: 'figure', stance: 'crossLegged', height: 33, headdress: 'topknot', leftArm: 'resting', rightArm: 'resting', color: 'accent'},
    ],
    lanterns: [
      {x: 8, z: 12, repeat: 'x', size: 0.9, sides: 6, height: 2.6, color: 'accent'},
      {size: 1.8, height: 1.4, color: 'accent', facade: 'belfry', roof: {type: 'curvedHip', height: 1.2, color: 'accent'}},
    ],
  },
});
