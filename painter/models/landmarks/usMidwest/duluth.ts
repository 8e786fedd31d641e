import {createBridge} from '@veduta/painter/models/archetypes';

export const aerialLiftBridge = createBridge({
  deck: {height: 2.4, width: 4.6},
  floodlight: 0xf0f4ff,
  palette: {wall: 0xc4c0b8, accent: 0xb8c0c8},
  structure: {type: 'lift', height: 21, coverage: 0.8, hasTopGirder: true},
});
