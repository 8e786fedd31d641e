import {createBuilding} from '@veduta/painter/models/archetypes';

export const nevskyCathedral = createBuilding({
  isSacred: true,
  palette: {wall: 0xd09880, roof: 0x3c4048, trim: 0xf6f0e4},
  volumes: {
    arms: [{z: 5, repeat: 4, size: [8, 11], height: 11, facade: 'pilasters', rows: 2, roof: {type: 'barrel', height: 3.4}}],
    crossing: [
      {size: 16, height: 14, facade: 'pilasters', rows: 2},
      {size: 7, sides: 16, height: 8, facade: 'pilasters', roof: {type: 'onionDome', height: 9}, finial: 'cross'},
    ],
    cupolas: [{x: 6, y: 14, z: 6, repeat: 'xz', size: 4, sides: 8, height: 5, facade: 'belfry', roof: {type: 'onionDome', height: 5.4, sides: 16}, finial: 'cross'}],
  },
});
