import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';

export const rockOfCashel = createBuilding({
  isSacred: true,
  hill: {height: 9, cover: 'rock', summitRadius: 17},
  palette: {wall: 0xacaca0, arch: 'pointed'},
  volumes: {
    rooflessChoir: [{size: [24, 6.6], thickness: 0.9, height: 8.6, facade: 'belfry', pattern: 'ashlar', hasCornice: false}],
    rooflessTransept: [{size: [6.6, 17], thickness: 0.9, height: 8.8, pattern: 'ashlar', hasCornice: false}],
    gables: [{y: 8.8, z: 8, repeat: 'z', outline: listPoints([3.3, 0], [0, 4.4]), depth: 0.9}],
    crossingTower: [{size: 7, height: 15, facade: 'slits', pattern: 'ashlar', parapet: 'battlements'}],
    towerHouse: [{x: -11, size: [5.6, 7.6], height: 13, facade: 'slits', pattern: 'ashlar', slope: -2, hasCornice: false}],
    roundTower: [{x: 8, z: -6.4, size: 3.2, plan: 'round', height: 18, taper: 0.82, facade: 'slits', roof: {type: 'pyramid', height: 3.6, color: 'wall'}}],
    cormacsChapel: [{x: 8, z: 6, size: [8, 4], height: 5, color: 0xccac80, facade: 'blindArches', rows: 2, roof: {type: 'gable', height: 4, color: 0xb89c78}}],
  },
  features: [{type: 'niche', on: 'rooflessTransept', size: [1, 6], x: [-1.6, 0, 1.6], y: 2}],
});
