import {createBuilding} from '@veduta/painter/models/archetypes';

export const castle = createBuilding({
  hill: {height: 6, cover: 'grass', summitRadius: 18},
  palette: {wall: 0xd08c74, trim: 0xe0a890},
  volumes: {
    courthouse: [{x: 6, size: [16, 9], height: 7.4, facade: 'arches', rows: 2, parapet: 'battlements'}],
    entrance: [{x: 6, z: 2, size: [5.4, 7], height: 10, facade: 'arches', rows: 2, parapet: 'machicolations'}],
    roundTower: [{x: 14, z: 4, size: 5.4, sides: 12, height: 10.4, facade: 'slits', pattern: 'ashlar', parapet: 'machicolations'}],
    squareTower: [{x: -2, z: 3.6, size: 4.4, height: 10, facade: 'arches', rows: 3, bays: 1, parapet: 'machicolations'}],
    northBlock: [{x: -10, size: [10, 8], height: 8, facade: 'windows', parapet: 'battlements', corners: 'bastions'}],
    viewingTower: [
      {x: -13, z: 2, size: 4.4, height: 13.4, facade: 'slits', parapet: 'machicolations'},
      {x: -1, size: 2, sides: 8, height: 3.6, parapet: 'battlements', flag: [[0x2868c0]]},
    ],
  },
});
