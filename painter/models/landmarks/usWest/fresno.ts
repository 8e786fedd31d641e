import {createBuilding} from '@veduta/painter/models/archetypes';

export const waterTower = createBuilding({
  apron: 'garden',
  palette: {wall: 0xf0e8d4, roof: 0xa86850},
  volumes: {
    tower: [
      {size: 13, sides: 16, height: 4.4, facade: 'arches', roof: {type: 'pyramid', height: 1.6}},
      {size: 8.6, height: 11, facade: 'slits'},
      {height: 1.6, taper: 1.34, parapet: 'gallery'},
      {size: 11.4, height: 6.4, facade: 'blindArches', roof: {type: 'concave', height: 7}},
      {size: 1.6, sides: 8, height: 1.8, facade: 'belfry', roof: {type: 'spire', height: 3}, finial: 'spike'},
    ],
  },
});
