import {createBuilding} from '@veduta/painter/models/archetypes';

export const arcoDellaPace = createBuilding({
  apron: 'round',
  palette: {wall: 0xece0cc},
  volumes: {
    arch: [{size: [22, 8], height: 15, facade: 'gate', bays: 3}, {height: 4.4}],
    chariot: [
      {on: 'arch', size: [8, 5], height: 0.8},
      {statue: 'quadriga', height: 7, color: 0x4c7c6c},
    ],
    riders: [{on: 'arch', x: 9.4, z: 2.4, repeat: 'xz', statue: 'equestrian', height: 4.2, color: 0x4c7c6c}],
  },
  features: [
    {type: 'column', on: 'arch', size: [1.3, 14], x: [-10, -4.4, 4.4, 10]},
    {type: 'relief', on: 'arch', size: [3.6, 2.8], x: [-7.2, 7.2], y: [10.6, 15.8]},
    {type: 'panel', on: 'arch', size: [8, 2.8], y: 15.8},
  ],
});
