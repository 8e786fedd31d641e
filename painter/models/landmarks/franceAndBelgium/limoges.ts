import {createBuilding} from '@veduta/painter/models/archetypes';

export const benedictinsStation = createBuilding({
  palette: {wall: 0xe8dcc0, roof: 0x70b8a0},
  volumes: {
    concourse: [{size: [27, 20], height: 7.4, facade: 'arches', roof: {type: 'mansard', height: 2.6, color: 0x687484}}],
    entrance: [{z: 7, size: [12, 7.6], height: 8.6, roof: {type: 'barrel', height: 4, ridge: 'z'}}],
    dome: [{y: 9, size: 14, sides: 16, height: 4, facade: 'arches', roof: {type: 'dome', height: 6.4, ribs: 'roof'}, finial: 'lantern'}],
    campanile: [
      {x: 14, z: 9, size: 4.4, height: 23, facade: 'blindArches', bays: 1, parapet: 'gallery'},
      {height: 4.6, facade: 'clocks', corners: 'urns', roof: {type: 'pointedDome', height: 4.4, sides: 8}, finial: 'spike'},
    ],
  },
  features: [{type: 'tracery', on: 'entrance', size: [8.6, 8], y: 3}],
});
