import {createBridge} from '@veduta/painter/models/archetypes';

export const bosphorusBridge = createBridge({palette: {wall: 0xc8c8c4, accent: 0xc4ccd4}, floodlight: 0xff5060, structure: {type: 'suspension', height: 19, at: [-0.36, 0.36]}});
