import {createBridge} from '@veduta/painter/models/archetypes';

export const tianjinEye = createBridge({
  palette: {wall: 0xdcdcd8, accent: 0xd84840, material: 'metal'},
  deck: {height: 3.6, width: 7},
  structure: {type: 'beam', count: 3},
  buildings: [{at: [0], hasPier: true, volume: [{part: 'wheel', height: 32, color: 'white'}]}],
});
