import {createBuilding} from '@veduta/painter/models/archetypes';

export const kingJohnsCastle = createBuilding({
  site: 'waterfront',
  palette: {wall: 0xa8a8a0, arch: 'pointed'},
  volumes: {
    courtyard: [{size: [27, 19], height: 0.4, color: 'lawn', hasCornice: false}],
    walls: [{size: [29, 21], thickness: 1.6, height: 7.4, pattern: 'ashlar', facade: 'slits', parapet: 'battlements'}],
    riverTowers: [{x: 14, z: 9.6, repeat: 'x', size: 9, sides: 16, height: 10.4, taper: 0.92, pattern: 'ashlar', facade: 'slits', parapet: 'battlements'}],
    rearTower: [{x: -14, z: -10, size: 8, sides: 16, height: 10, pattern: 'ashlar', parapet: 'battlements'}],
    gateTowers: [{x: -14.6, z: 2.6, repeat: 'z', size: 5, sides: 12, height: 13.4, pattern: 'ashlar', facade: 'slits', parapet: 'battlements', flag: 'IE'}],
    visitorCenter: [{x: 3, z: -8, size: [17, 4.6], height: 8, facade: 'curtainWall', roof: {type: 'gable', height: 1}}],
  },
});
