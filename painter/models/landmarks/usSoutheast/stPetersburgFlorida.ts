import {createBridge, createBuilding} from '@veduta/painter/models/archetypes';

export const sunshineSkyway = createBridge({
  palette: {wall: 0xe0dcd4, accent: 0xe8e4dc, trim: 0xf8cc28},
  structure: {type: 'cableStayed', height: 23, at: [-0.2, 0.2], pylon: 'single'},
});

export const daliMuseum = createBuilding({
  site: 'waterfront',
  palette: {wall: 0xd4d0c8, glass: 0x58a0c8, material: 'concrete'},
  volumes: {
    box: [{size: [28, 18], height: 13}],
    enigma: [{x: 2, y: 7, z: 5, part: 'geodesicDome', height: 11, color: 'glass'}],
    frontBubble: [{x: 5, z: 8, part: 'geodesicDome', size: 13, height: 10.6, color: 'glass'}],
    cornerBubble: [{x: 12, z: 6, part: 'geodesicDome', size: 10, height: 8, color: 'glass'}],
    tailBubble: [{x: -3, z: 9, part: 'geodesicDome', size: 8, height: 6, color: 'glass'}],
  },
});

export const donCesar = createBuilding({
  site: 'waterfront',
  palette: {wall: 0xf4a8b0, trim: 0xfcf8f0, roof: 0xc86848, material: 'plaster'},
  volumes: {
    hotel: [{size: [38, 9], height: 13, facade: 'windows'}],
    center: [{z: 1, size: [15, 11], height: 17, facade: 'windows', roof: {type: 'hip', height: 2}}],
    towers: [
      {x: 8, z: 5, repeat: 'x', size: 4, height: 19, facade: 'windows'},
      {size: 3.4, height: 3.4, facade: 'belfry', roof: {type: 'pyramid', height: 2}},
    ],
    endTowers: [
      {x: 17, z: 3, repeat: 'x', size: [5, 8], height: 14, facade: 'windows'},
      {size: 3.4, height: 3, facade: 'belfry', roof: {type: 'pyramid', height: 2}},
    ],
    terrace: [{z: 8, size: [22, 4], height: 3.6, facade: 'loggia', parapet: 'balustrade'}],
  },
});
