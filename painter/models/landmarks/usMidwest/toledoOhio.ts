import {createBridge} from '@veduta/painter/models/archetypes';

export const glassCitySkyway = createBridge({
  floodlight: 0x80b0ff,
  palette: {wall: 0xdcdcd8, accent: 0x88bce4, trim: 0xe8ecf0},
  structure: {type: 'cableStayed', height: 30, at: [0], pylon: 'single'},
});
