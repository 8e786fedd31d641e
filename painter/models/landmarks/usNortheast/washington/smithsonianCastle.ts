import {createBuilding} from '@veduta/painter/models/archetypes';

export const smithsonianCastle = createBuilding({
  apron: 'garden',
  palette: {wall: 0xb86450, trim: 0xc87c64, roof: 0x687080},
  volumes: {
    hall: [{size: [24, 8], height: 8, facade: 'arches', rows: 2, parapet: 'battlements', roof: {type: 'gable', height: 3}}],
    wings: [{x: 15.6, repeat: 'x', size: [7.4, 10], height: 6.4, facade: 'arches', roof: {type: 'gable', height: 3.4, ridge: 'z'}}],
    flagTower: [
      {x: 2.8, z: 5.4, size: 4, height: 14, facade: 'pairedArches'},
      {height: 3.4, facade: 'clocks'},
      {size: 3.4, sides: 8, height: 8, facade: 'belfry', rows: 2, parapet: 'machicolations', flag: 'US'},
    ],
    northTower: [{x: -2.8, z: 5.4, size: 3.6, height: 17, facade: 'pairedArches', roof: {type: 'concave', height: 5}}],
    campanile: [{x: -11.4, z: 4.4, size: 2.6, height: 15, facade: 'slits', roof: {type: 'pyramid', height: 3.6}}],
    octagonalTower: [{x: 11.4, z: 4.4, size: 2.8, sides: 8, height: 13, facade: 'slits', parapet: 'battlements'}],
    porch: [{z: 8.6, size: [5, 3], height: 4.6, facade: 'gate', parapet: 'battlements'}],
  },
});
