import {createBridge} from '@veduta/painter/models/archetypes';

export const domPedroBridge = createBridge({
  palette: {wall: 0xb8a890, accent: 0x889098, material: 'metal'},
  structure: {type: 'truss', height: 6, profile: 'flat', count: 4, coverage: 0.86},
});
