import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';

export const ironWaterTower = createBuilding({
  apron: 'garden',
  palette: {wall: 0xd4806c, trim: 0xf4e4cc, accent: 0xf4e4cc, roof: 0xb86858, material: 'metal'},
  volumes: {
    tank: [
      {y: 12, size: 20.6, sides: 16, height: 0.5, color: 'trim'},
      {size: 20, height: 4.6, pattern: 'panels', parapet: 'balustrade', roof: {type: 'pyramid', height: 1.2}},
      {size: 4, sides: 8, height: 2.4, facade: 'oculi', parapet: 'gallery'},
      {size: 4.6, height: 4.6, facade: 'arcade', opening: [0.72, 0.86], roof: {type: 'onionDome', height: 4.6, size: 4.4, ribs: 'trim'}, finial: 'spike'},
    ],
    outerColumns: [{z: 9.2, repeat: 16, part: 'column', size: 0.6, height: 12}],
    innerColumns: [{z: 5.4, repeat: 8, part: 'column', size: 0.6, height: 12}],
    brackets: [{z: 9.1, repeat: 16, path: listPoints([-1.8, 11.9, -0.3], [-0.6, 11.2, 0], [0, 9.4, 0.1], [0.6, 11.2, 0], [1.8, 11.9, -0.3]), thickness: 0.24, color: 'trim'}],
    stairTower: [{size: 3, sides: 8, height: 12, facade: 'lattice', color: 'trim'}],
    plinth: [{size: 22, sides: 16, height: 0.7, taper: 0.94, facade: 'steps', color: 'granite'}],
  },
});
