import {createBridge} from '@veduta/painter/models/archetypes';

export const oberbaumBridge = createBridge({
  length: [42, 46],
  deck: {height: 3.8, width: 8},
  palette: {wall: 0xb85840, trim: 0xe8d4b8, roof: 0x9c5040, material: 'brick', arch: 'pointed'},
  structure: {type: 'stone', count: 7},
  buildings: [
    {at: [0], volume: [{z: -2.6, size: [41, 2.8], height: 4.2, facade: 'viaduct', bays: 15, parapet: 'battlements'}]},
    {at: [-0.38, -0.24], volume: [{y: 4.4, z: -2.6, size: [5.8, 1.7], height: 2, color: 0xf4c820, facade: 'windows', hasCornice: false}]},
    {
      at: [-0.11, 0.11],
      hasPier: true,
      volume: [
        {z: -2.6, size: 4.4, height: 9, facade: 'slits'},
        {size: 4, sides: 8, height: 4.6, facade: 'blindArches', parapet: 'machicolations'},
        {size: 2.8, height: 3, facade: 'belfry', roof: {type: 'spire', height: 5.6}, finial: 'spike'},
      ],
    },
  ],
});
