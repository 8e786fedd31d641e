import {createBuilding} from '@veduta/painter/models/archetypes';

export const sparrenburg = createBuilding({
  hill: {height: 7, cover: 'forest', summitRadius: 18},
  palette: {wall: 0xc8bca0, roof: 0xb86048},
  volumes: {
    fortress: [{size: [24, 16], height: 4.6, facade: 'rampart', roof: {type: 'slab', height: 0.2, size: [21, 13], color: 'lawn'}}],
    roundels: [{x: 11.4, z: 7.4, repeat: 'xz', size: 7, plan: 'round', height: 5, pattern: 'ashlar'}],
    tower: [
      {on: 'fortress', x: 3, size: 5.4, sides: 16, height: 15, pattern: 'ashlar', facade: 'slits', bays: 4, parapet: 'machicolations'},
      {size: 3.4, sides: 10, height: 3, parapet: 'battlements', flag: [[0xd0303c], [0xffffff]]},
    ],
    hall: [{on: 'fortress', x: -5.6, z: -1, size: [5.6, 10], height: 4.4, facade: 'mullioned', roof: {type: 'steppedGable', height: 3.6}}],
  },
});
