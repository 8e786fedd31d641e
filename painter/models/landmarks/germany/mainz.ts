import {createBuilding} from '@veduta/painter/models/archetypes';

export const cathedral = createBuilding({
  isSacred: true,
  palette: {wall: 0xcc8470, trim: 0xdca08c, roof: 0x687080},
  volumes: {
    aisles: [{size: [28, 14], height: 6, facade: 'lancets', roof: {type: 'hip', height: 2}}],
    nave: [{size: [36, 7.4], height: 11.6, facade: 'arches', rows: 2, roof: {type: 'gable', height: 4}}],
    transept: [{x: 9, size: [7.4, 19], height: 11.4, facade: 'arches', rows: 2, roof: {type: 'gable', height: 4}}],
    westTower: [
      {x: 9, y: 13, size: 8.6, sides: 8, height: 6, facade: 'pairedArches'},
      {size: 7.6, height: 6, facade: 'arches', corners: 'pinnacles'},
      {size: 5.6, height: 3.6, tiers: 2, shrink: 0.66, facade: 'oculi'},
      {height: 0, roof: {type: 'helm', height: 7, color: 'wall'}, finial: 'spike'},
    ],
    westTurrets: [{x: 16.4, z: 4.4, repeat: 'z', size: 2.8, sides: 8, height: 21, facade: 'belfry', rows: 5, roof: {type: 'helm', height: 4.4, color: 'wall'}}],
    eastTower: [{x: -13, y: 12, size: 7, sides: 8, height: 7, facade: 'pairedArches', roof: {type: 'spire', height: 8}}],
    eastTurrets: [{x: -14, z: 7.6, repeat: 'z', size: 3, sides: 8, height: 19, facade: 'blindArches', rows: 5, roof: {type: 'spire', height: 5}}],
  },
});
