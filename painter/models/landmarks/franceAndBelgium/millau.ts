import {createBridge} from '@veduta/painter/models/archetypes';

export const viaduct = createBridge({
  site: 'gorge',
  length: [50, 56],
  deck: {height: 16, width: 3.4},
  palette: {wall: 0xe0e0dc, accent: 0xf8f8f4, trim: 0xf8f8f4, material: 'concrete'},
  structure: {type: 'cableStayed', height: 11, pylon: 'single', at: [-0.375, -0.125, 0.125, 0.375]},
});
