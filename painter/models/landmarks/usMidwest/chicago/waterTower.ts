import {createBuilding} from '@veduta/painter/models/archetypes';

export const waterTower = createBuilding({
  apron: 'garden',
  palette: {wall: 0xecd8a4, trim: 0xf0e0b4, roof: 0xe4d09c, arch: 'pointed'},
  volumes: {
    base: [
      {size: 15, height: 6, pattern: 'ashlar', facade: 'arches', bays: 3, parapet: 'battlements'},
      {size: 9, height: 6, pattern: 'ashlar', facade: 'arches', bays: 1, parapet: 'battlements', corners: 'turrets'},
      {size: 5.6, height: 4, facade: 'arches', bays: 1, corners: 'pinnacles'},
      {size: 4, sides: 8, height: 14, taper: 0.9, facade: 'slits', pattern: 'ashlar', parapet: 'machicolations'},
      {size: 2.6, height: 2.6, facade: 'belfry', roof: {type: 'dome', height: 1.8, color: 'copper'}, finial: 'spike'},
    ],
    cornerTurrets: [{x: 7.4, z: 7.4, repeat: 'xz', size: 2.2, sides: 8, height: 9, pattern: 'ashlar', parapet: 'machicolations'}],
  },
  features: [{type: 'portal', on: 'base', size: [3, 5], faces: 'all'}],
});
