import {createBuilding, createLighthouse, listPoints} from '@veduta/painter/models/archetypes';

export const castilloDeSanMarcos = createBuilding({
  site: 'waterfront',
  palette: {wall: 0xb8ac94, roof: 0xc8b8a0},
  volumes: {
    curtainWall: [{size: 21, thickness: 4, height: 5.6, pattern: 'ashlar', parapet: 'battlements'}],
    courtyard: [{size: 14, height: 0.3, color: 'lawn'}],
    bastions: [{repeat: 4, plan: listPoints([6, 10], [10, 6], [14, 7], [16, 16], [7, 14]), height: 5.8, facade: 'rampart', parapet: 'battlements'}],
    sentryBoxes: [{x: 15.4, y: 5, z: 15.4, repeat: 'xz', size: 1.9, plan: 'round', height: 3.2, color: 0xc07860, roof: {type: 'dome', height: 1.2}}],
  },
});

export const lighthouse = createLighthouse({
  palette: {wall: 0xf8f6f0, accent: 0x30343c, roof: 0xd03430, trim: 0xd03430},
  shaft: {size: 7.4, height: 36, pattern: 'spiral'},
  volumes: {
    keepersHouse: [{x: 10, z: 2, size: [10, 7], height: 5.4, facade: 'windows', color: 0xb86850, roof: {type: 'hip', height: 2.6}}],
  },
});
