import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';

export const saoMateusFort = createBuilding({
  site: 'offshore',
  hill: {height: 5, cover: 'rock', summitRadius: 14},
  palette: {wall: 0xfcfaf2, roof: 0xc06844},
  volumes: {
    battery: [{size: [21, 13], height: 3.6, taper: 0.92, parapet: 'battlements'}],
    quarters: [{x: -5, y: 3.6, size: [8, 9], height: 3, facade: 'slits', roof: {type: 'hip', height: 2.2}}],
    sentryBox: [{x: 9.6, y: 2.6, z: 6, size: 2.2, plan: 'round', height: 3.6, roof: {type: 'dome', height: 1.4, color: 'wall'}}],
    cannons: [{x: 1.6, y: 4.8, z: 3, row: {count: 3, step: [2.6, 0, 0]}, path: listPoints([0, 0, 0], [0, 0.5, 4]), thickness: [0.9, 0.6], color: 'dark'}],
  },
});
