import {createBridge} from '@veduta/painter/models/archetypes';

export const fairfieldBridge = createBridge({
  length: [46, 56],
  palette: {wall: 0xe8e4d8, accent: 0xf0ece0, material: 'concrete'},
  structure: {type: 'arch', height: 8, isTied: true, count: 3, coverage: 0.92},
});
