import {createBuilding} from '@veduta/painter/models/archetypes';

export const unionStation = createBuilding({
  palette: {wall: 0xf4f0e4, roof: 0xe4e0d8},
  volumes: {
    hall: [{size: [32, 14], height: 8, facade: 'pilasters', parapet: 'balustrade'}],
    concourse: [{z: 1, size: [16, 14], height: 10.6, facade: 'arches', bays: 3, parapet: 'balustrade', roof: {type: 'barrel', height: 2.4}}],
    towers: [
      {x: 10, z: 6.4, repeat: 'x', size: 4.6, height: 16, facade: 'slits', corners: 'urns'},
      {size: 3.8, sides: 8, height: 5, facade: 'colonnade'},
      {size: 2.6, height: 2.8, facade: 'belfry', roof: {type: 'pointedDome', height: 2.4}, finial: 'spike'},
    ],
  },
});
