import {createBuilding} from '@veduta/painter/models/archetypes';

export const castle = createBuilding({
  apron: 'garden',
  palette: {wall: 0xb0b0ac, roof: 0x707c88},
  volumes: {
    ranges: [{size: [30, 20], plan: 'court', thickness: 5.6, height: 9, facade: 'mullioned', parapet: 'battlements'}],
    rearTowers: [{x: 14, z: -9, repeat: 'x', size: 7.6, sides: 14, height: 13.4, facade: 'windows', bays: 7, pattern: 'ashlar', parapet: 'machicolations'}],
    southTower: [{x: -13.6, z: 9, size: 8.6, sides: 14, height: 12.4, facade: 'windows', bays: 7, pattern: 'ashlar', parapet: 'machicolations', flag: 'IE'}],
    galleryTurrets: [{x: 9.6, z: 10, row: {count: 2, step: [5.2, 0, 0]}, size: 1.8, sides: 8, height: 11.6, parapet: 'battlements'}],
    lawn: [{z: 6, size: [13, 15], plan: 'rounded', height: 0.3, color: 'lawn', hasCornice: false}],
  },
});
