import {createBuilding} from '@veduta/painter/models/archetypes';

export const minster = createBuilding({
  isSacred: true,
  palette: {wall: 0xc8bca4, roof: 0x687484},
  volumes: {
    aisles: [{size: [24, 12], height: 6, facade: 'arches', roof: {type: 'hip', height: 2}}],
    nave: [{size: [29, 6.6], height: 11, facade: 'pairedArches', roof: {type: 'gable', height: 4}}],
    transept: [{size: [6.6, 18], chamfer: 2, height: 11.2, facade: 'arches', rows: 3, roof: {type: 'hip', height: 4}}],
    crossingTower: [{y: 12, size: 7, sides: 8, height: 10, facade: 'pairedArches', parapet: 'gables', roof: {type: 'spire', height: 19}, finial: 'cross'}],
    eastTowers: [{x: -12, z: 4.4, repeat: 'z', size: 3.6, height: 19, facade: 'pairedArches', parapet: 'gables', roof: {type: 'spire', height: 8}}],
    westTurrets: [{x: 14, z: 3.4, repeat: 'z', size: 2.2, sides: 8, height: 17, roof: {type: 'spire', height: 6}}],
    beethoven: [
      {x: -5, z: 15, size: 2.8, height: 4, color: 0x687068},
      {statue: 'figure', height: 6, hasCloak: true, leftHand: 'book', rightArm: 'bent', color: 0x4c7868},
    ],
  },
});
