import {createBridge, createBuilding, listPoints} from '@veduta/painter/models/archetypes';

export const tampicoBridge = createBridge({
  palette: {wall: 0xd0ccc0, accent: 0xe0dcd0, trim: 0xe87838},
  structure: {type: 'cableStayed', height: 23, pylon: 'invertedY'},
});

export const libertyKiosk = createBuilding({
  apron: 'garden',
  palette: {wall: 0xe8a898, trim: 0xf0c0b0, roof: 0xe8c860, accent: 0x4880b8},
  volumes: {
    kiosk: [
      {size: 19, sides: 8, height: 2, taper: 0.9, facade: 'steps'},
      {size: 13, height: 7, facade: 'arcade', roof: {type: 'slab', height: 0.6, color: 'wall'}},
      {size: 10, sides: 16, height: 1, roof: {type: 'dome', height: 4.6, pattern: 'checker'}, finial: 'lantern'},
    ],
    buttresses: [{yaw: 22.5, repeat: 8, path: listPoints([0, 1, 10.4], [0, 4, 8], [0, 9, 7.6], [0, 11.4, 4.6]), isSmooth: true, thickness: [1.6, 1.2, 1.2, 0.8]}],
  },
});
