import {createBuilding} from '@veduta/painter/models/archetypes';

export const lion = createBuilding({
  apron: 'garden',
  yaws: [0],
  palette: {wall: 0xc08470, roof: 0x78a058},
  volumes: {
    cliff: [
      {z: -5, size: [34, 13], height: 16, taper: 0.92, color: 0xa8a498, facade: 'rampart', roof: {type: 'slab', height: 0.3}},
      {size: [28, 8], height: 5.6, facade: 'windows', pattern: 'ashlar', roof: {type: 'slab', height: 0.4}, flag: 'FR'},
    ],
    terrace: [{z: 5, size: [28, 9], height: 5, facade: 'rampart'}],
    lion: [{on: 'terrace', yaw: 90, statue: 'lion', gait: 'lying', height: 10, color: 0xd07c64}],
  },
});
