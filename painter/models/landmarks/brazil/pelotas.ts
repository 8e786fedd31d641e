import {createBuilding} from '@veduta/painter/models/archetypes';

export const ironWaterTower = createBuilding({
  apron: 'garden',
  palette: {wall: 0xc87868, trim: 0xe8d8c4, accent: 0xe8d8c4, roof: 0xa86058, material: 'metal'},
  volumes: {
    tank: [
      {size: 22, sides: 16, height: 9, facade: 'columns'},
      {height: 4.4, pattern: 'panels', roof: {type: 'pyramid', height: 1.2}},
      {size: 5.4, sides: 8, height: 4.4, facade: 'arcade', parapet: 'gallery', roof: {type: 'onionDome', height: 4.6, size: 4.4}, finial: 'spike'},
    ],
    stairTower: [{size: 3.4, sides: 8, height: 9, facade: 'lattice'}],
  },
});
