import {createBridge} from '@veduta/painter/models/archetypes';

export const chapelBridge = createBridge({
  length: [42, 44],
  isFootbridge: true,
  deck: {height: 2.4, width: 3.6},
  palette: {wall: 0x886040, accent: 0x886040, trim: 0x886040, roof: 0xa85c40, material: 'wood'},
  structure: {type: 'beam', count: 10},
  buildings: [
    {
      at: [0],
      volume: [
        {size: [42, 3.8], height: 1.2},
        {height: 1.8, facade: 'stilts', bays: 16},
        {size: [42, 4.2], height: 0.2, roof: {type: 'gable', height: 2}},
      ],
    },
    {at: [0], volume: [{x: -19.5, y: 0.4, z: 2.2, repeat: 'z', row: {count: 14, step: [3, 0, 0]}, size: [2.4, 0.7], height: 0.8, color: 0xe84868}]},
    {
      at: [0.12],
      volume: [
        {y: -2.4, z: -5.6, size: 7.4, sides: 8, height: 13, color: 0xc0b098, pattern: 'ashlar', facade: 'slits'},
        {size: 8, height: 2.4, color: 0xc0b098, facade: 'windows', roof: {type: 'pyramid', height: 7}, finial: 'spike'},
      ],
    },
  ],
});
