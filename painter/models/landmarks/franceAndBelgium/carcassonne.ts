import {createBuilding} from '@veduta/painter/models/archetypes';

export const citadel = createBuilding({
  hill: {height: 5, cover: 'grass', summitRadius: 19},
  palette: {wall: 0xd4bc94, roof: 0x687890, accent: 0xc86844},
  volumes: {
    outerWall: [{size: 34, sides: 10, thickness: 1.2, height: 4, pattern: 'ashlar', parapet: 'battlements'}],
    outerTowers: [{x: 17.6, repeat: 10, size: 3.6, sides: 10, height: 6, roof: {type: 'pyramid', height: 3.6}}],
    innerWall: [{size: 25, sides: 8, thickness: 1.4, height: 8, pattern: 'ashlar', parapet: 'battlements'}],
    innerTowers: [{x: 5.1, z: 12.3, repeat: 8, size: 4, sides: 10, height: 11.6, facade: 'slits', bays: 3, roof: {type: 'pyramid', height: 4.4, color: 'accent'}}],
    castle: [{size: [11, 9], height: 13, facade: 'slits', corners: 'towers', roof: {type: 'hip', height: 3}}],
    watchtower: [{z: -2, size: 3, height: 21, parapet: 'battlements'}],
  },
  features: [{type: 'portal', on: 'outerWall', size: [2.6, 3.4]}],
});
