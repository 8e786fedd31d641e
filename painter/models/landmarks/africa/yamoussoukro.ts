import {createBuilding} from '@veduta/painter/models/archetypes';

export const basilica = createBuilding({
  isSacred: true,
  apron: 'garden',
  palette: {wall: 0xe8dcc4, roof: 0xb8c4d0},
  volumes: {
    rotunda: [
      {z: -7, size: 21, sides: 20, height: 8, facade: 'colonnade'},
      {size: 17, height: 4.4, facade: 'pilasters', roof: {type: 'pointedDome', height: 12, ribs: 'trim'}},
      {size: 3.4, sides: 8, height: 3.4, facade: 'columns', roof: {type: 'concave', height: 3, color: 'gold'}, finial: 'cross'},
    ],
    colonnade: [{z: 10, size: [32, 17], plan: 'horseshoe', height: 5, facade: 'columns'}],
  },
});
