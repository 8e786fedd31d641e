import {createBuilding} from '@veduta/painter/models/archetypes';

export const mumblesLighthouse = createBuilding({
  site: 'offshore',
  hill: {height: 8, cover: 'rock', summitRadius: 11},
  palette: {wall: 0xf8f6f0},
  volumes: {
    lighthouse: [
      {z: -1, size: 7.4, sides: 8, height: 10, facade: 'slits', parapet: 'gallery'},
      {size: 4.6, height: 6, facade: 'slits', parapet: 'gallery'},
      {size: 2.6, height: 2.2, facade: 'curtainWall', roof: {type: 'pyramid', height: 1, color: 'white'}, finial: 'beacon'},
    ],
    battery: [{z: 3, size: [15, 8], chamfer: 2, height: 3.4, color: 0xa8a090, pattern: 'ashlar', facade: 'slits'}],
  },
});
