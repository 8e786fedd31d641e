import {createBridge} from '@veduta/painter/models/archetypes';

export const domLuisBridge = createBridge({
  site: 'gorge',
  length: [42, 52],
  deck: {height: 16, width: 4.4},
  palette: {wall: 0xc4b8a4, accent: 0x6c7c94},
  structure: {type: 'arch', ribs: 'trussed', coverage: 0.9},
  hasLowerDeck: true,
});
