import {createBuilding} from '@veduta/painter/models/archetypes';

export const islandChurch = createBuilding({
  site: 'offshore',
  isSacred: true,
  hill: {height: 4, cover: 'forest', summitRadius: 10},
  palette: {wall: 0xf4ecdc, roof: 0xb85c40, material: 'plaster'},
  volumes: {
    nave: [{size: [12, 6], height: 6.5, facade: 'arches', roof: {type: 'hip', height: 4}}],
    tower: [
      {against: 'nave', side: 'left', z: 3, size: 3.8, height: 13, color: 0xd8d0c0, facade: 'slits', pattern: 'quoins'},
      {height: 4, facade: 'belfry', bays: 1, roof: {type: 'helm', height: 8, sides: 8, color: 0x545c68}, finial: 'cross'},
    ],
    provostHouse: [{against: 'nave', x: 2, z: 1, size: [6, 4], height: 4.4, facade: 'windows', roof: {type: 'hip', height: 2.6}}],
  },
  features: [{type: 'clock', on: 'tower', size: 1.8, y: 11.6, faces: 'all'}],
});
