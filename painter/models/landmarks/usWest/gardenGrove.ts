import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';

export const christCathedral = createBuilding({
  isSacred: true,
  apron: 'garden',
  palette: {wall: 0xdce4ec, glass: 0xa0c8e4, material: 'metal'},
  volumes: {
    sanctuary: [
      {
        x: 4,
        plan: listPoints([-18, 0], [-5, -5], [0, -11], [5, -5], [18, 0], [5, 5], [0, 11], [-5, 5]),
        height: 13,
        facade: 'curtainWall',
        roof: {type: 'pyramid', height: 3.6, color: 'glass'},
      },
    ],
    spire: [
      {x: -15, z: 9, size: 5, sides: 12, height: 24, facade: 'fins', corners: 'pinnacles'},
      {size: 3.6, height: 6, facade: 'fins', corners: 'pinnacles'},
      {size: 2, sides: 6, height: 4, facade: 'fins', roof: {type: 'spire', height: 7, color: 'wall'}},
    ],
  },
});
