import {createBridge} from '@veduta/painter/models/archetypes';

export const tampicoBridge = createBridge({
  palette: {wall: 0xd0ccc0, accent: 0xe0dcd0, trim: 0xe87838},
  structure: {type: 'cableStayed', height: 23, pylon: 'invertedY'},
});
