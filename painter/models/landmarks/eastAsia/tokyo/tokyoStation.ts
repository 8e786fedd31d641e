import {createBuilding} from '@veduta/painter/models/archetypes';

export const tokyoStation = createBuilding({
  palette: {wall: 0xbc583c, trim: 0xf6eee0, accent: 0xf6eee0, roof: 0x585c68, material: 'brick'},
  volumes: {
    wings: [{size: [42, 7], height: 7.5, facade: 'windows', pattern: 'stripes', roof: {type: 'hip', height: 2.6}}],
    imperialEntrance: [{z: 1, size: [8, 8], height: 8.5, facade: 'pilasters', rows: 2, roof: {type: 'mansard', height: 3.6}}],
    domedHalls: [
      {x: 13.5, z: 1, repeat: 'x', size: 10, height: 8, facade: 'pedimented', pattern: 'stripes'},
      {size: 8.6, sides: 8, height: 2.6, facade: 'oculi', roof: {type: 'dome', height: 4.6, ribs: 0xa87858}, finial: 'spike'},
    ],
    turrets: [{x: 7.6, z: 5, repeat: 'x', size: 2.2, sides: 8, height: 10.5, pattern: 'stripes', roof: {type: 'bellDome', height: 2.4}}],
  },
});
