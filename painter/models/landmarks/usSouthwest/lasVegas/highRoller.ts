import {createBuilding} from '@veduta/painter/models/archetypes';

export const highRoller = createBuilding({
  floodlight: 0xe090ff,
  palette: {wall: 0xf0f0f0, accent: 0xb860e0, material: 'metal'},
  volumes: {
    station: [{size: [20, 10], height: 3.4, facade: 'ribbons'}],
    wheel: [{part: 'wheel', height: 44, color: 'white'}],
  },
});
