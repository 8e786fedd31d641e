import {createBuilding} from '@veduta/painter/models/archetypes';

export const stMichaelsMount = createBuilding({
  site: 'offshore',
  hill: {height: 15, cover: 'forest', summitRadius: 11},
  palette: {wall: 0xb8ac94, roof: 0x78848c, arch: 'pointed'},
  volumes: {
    terrace: [{size: [18, 10], height: 3, facade: 'rampart', taper: 0.94, parapet: 'battlements'}],
    church: [{on: 'terrace', x: -1, z: -1, size: [13, 4.6], height: 4.6, facade: 'arches', roof: {type: 'gable', height: 2}}],
    tower: [{on: 'terrace', x: -1, z: -1, size: 3.6, height: 11, facade: 'slits', parapet: 'battlements', flag: 'GB'}],
    wing: [{x: 6.4, z: 3, size: 6, height: 8, facade: 'mullioned', parapet: 'battlements', corners: 'pinnacles'}],
    westTower: [{x: -7, z: 2, size: 4, height: 8, facade: 'slits', parapet: 'battlements'}],
  },
});
