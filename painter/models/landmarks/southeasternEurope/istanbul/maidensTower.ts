import {createBuilding} from '@veduta/painter/models/archetypes';

export const maidensTower = createBuilding({
  site: 'island',
  palette: {wall: 0xeadfc8, roof: 0x8894a0},
  volumes: {
    quay: [{size: [24, 16], height: 1, color: 'granite'}],
    fort: [{on: 'quay', x: 3, z: -1, size: [13, 10], height: 5.5, pattern: 'ashlar', parapet: 'battlements'}],
    house: [{on: 'quay', x: 3, z: 5, size: [14, 4], height: 3.4, facade: 'windows', roof: {type: 'hip', height: 1.6, color: 0xc87050}}],
    tower: [
      {on: 'quay', x: -5, size: 6.4, height: 9, facade: 'slits', pattern: 'ashlar'},
      {height: 3.6, facade: 'arches', bays: 2, parapet: 'gallery'},
      {size: 4.8, sides: 8, height: 4.4, facade: 'arches', roof: {type: 'bellDome', height: 3.6}},
      {size: 0.4, height: 4, color: 'white', finial: 'spike'},
    ],
  },
});
