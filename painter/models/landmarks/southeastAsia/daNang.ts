import {createBridge, listPoints} from '@veduta/painter/models/archetypes';
import {type Surface} from '@veduta/painter/models/kit';
import {addDragon} from '@veduta/painter/models/parts';

const SPINE = listPoints([-22, 6, 0], [-18, 0.8, 0], [-12, 7, 0], [-6, 0.8, 0], [0, 10, 0], [6, 0.8, 0], [11, 7, 0], [16, 1, 0], [19, 8, 0]);
const CREST: Surface = {color: 0xf09020, material: 'metal'};

export const dragonBridge = createBridge({
  length: [48, 52],
  floodlight: 0xffc040,
  palette: {wall: 0xd8d8d0, accent: 0xf4b820},
  structure: {type: 'beam', count: 4},
  buildings: [{at: [0], volume: [{build: (builder, {accent}) => addDragon(builder, accent, {path: SPINE, radius: 1.1, crest: CREST})}]}],
});
