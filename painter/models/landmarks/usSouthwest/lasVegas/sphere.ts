import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';

export const sphere = createBuilding({
  apron: 'round',
  floodlight: 0x90c0ff,
  palette: {wall: 0x50586c, accent: 0x3c8cf0, material: 'gloss'},
  volumes: {
    plinth: [{size: 27, plan: 'round', height: 1}],
    screen: [{profile: listPoints([12, 0], [14.4, 4], [15.2, 9], [14.2, 14.4], [11, 19.6], [6, 23], [0, 24.2]), isSmooth: true, color: 'neon'}],
    lightSwirls: [
      {
        repeat: 5,
        path: listPoints([12.6, 1, 0], [13, 6, 7.4], [7.4, 12, 13], [0, 18, 12.2], [-4, 22, 6.8], [0, 24.1, 0]),
        isSmooth: true,
        thickness: [0.5, 1.2, 1.5, 1.3, 0.9, 0.3],
        color: 0xf868c8,
      },
    ],
    counterSwirls: [
      {
        repeat: 5,
        path: listPoints([10.2, 1, 7.4], [6.1, 6, 13.6], [-1.6, 12, 14.9], [-7.2, 18, 9.9], [-7.2, 22, 3.2], [0, 24.1, 0]),
        isSmooth: true,
        thickness: [0.4, 0.8, 1, 0.9, 0.6, 0.3],
        color: 0xf8d048,
      },
    ],
  },
});
