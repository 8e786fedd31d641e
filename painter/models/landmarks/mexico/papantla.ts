import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';

export const pyramidOfTheNiches = createBuilding({
  isSacred: true,
  apron: 'garden',
  palette: {wall: 0xd0c0a0, arch: 'flat'},
  volumes: {
    pyramid: [{size: 27, height: 2.6, tiers: 7, shrink: 0.8, facade: 'belfry', roof: {type: 'slab', height: 0.5, color: 'wall'}}],
    stairway: [{yaw: -90, outline: listPoints([3, 0], [17, 0], [4, 18], [-0.1, 18]), depth: 5, facade: 'steps'}],
  },
});

export const voladores = createBuilding({
  apron: 'round',
  palette: {wall: 0xd8c8a8, accent: 0xdc3838, material: 'concrete'},
  volumes: {
    pole: [
      {size: 12, plan: 'round', height: 1, taper: 0.8, facade: 'steps'},
      {size: 1, height: 31, color: 0x5888c0},
      {size: 3.4, sides: 4, thickness: 0.4, height: 0.5, color: 'accent'},
      {statue: 'figure', height: 4, color: 'accent', isRobed: false, rightArm: 'bent', rightHand: 'trumpet'},
    ],
    ropes: [{repeat: 4, path: listPoints([1.6, 32, 0], [8, 20, 0]), thickness: 0.25, color: 0xf0d060}],
    flyers: [
      {x: 8, y: 20, roll: -140, repeat: 4, statue: 'figure', height: 6, color: 'accent', isRobed: false, leftArm: 'outstretched', rightArm: 'outstretched', headdress: 'crown'},
    ],
  },
});
