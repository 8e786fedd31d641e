import {createBridge} from '@veduta/painter/models/archetypes';

export const anshunBridge = createBridge({
  isFootbridge: true,
  length: [42, 46],
  floodlight: 0xffc060,
  palette: {wall: 0xd8d0c0, trim: 0xa84830, roof: 0x787068, material: 'wood'},
  structure: {type: 'stone', count: 3},
  buildings: [
    {
      at: [0],
      volume: [
        {size: [26, 5], height: 3.2, facade: 'timber', roof: {type: 'curvedHip', height: 1.2}},
        {size: [13, 4], height: 2.4, facade: 'timber', roof: {type: 'curved', height: 2.8}},
      ],
    },
    {at: [-0.3, 0.3], volume: [{size: 6.4, height: 3.4, tiers: 2, shrink: 0.8, facade: 'timber', roof: {type: 'curved', height: 2.6}}]},
  ],
});
