import {createBridge} from '@veduta/painter/models/archetypes';

export const rainbowBridge = createBridge({palette: {wall: 0xd8d8d4, accent: 0xf6f8f8}, floodlight: 0xc8f0e0, structure: {type: 'suspension', height: 17, pylon: 'portal'}});
