import {createBuilding} from '@veduta/painter/models/archetypes';

export const cathedrals = createBuilding({
  isSacred: true,
  palette: {wall: 0xf0eadc, roof: 0x88b0a8, accent: 0xc0a47c},
  volumes: {
    newCathedral: [{x: -9, z: -2, size: [18, 21], height: 11, facade: 'pairedColumns', bays: 5, parapet: 'balustrade'}],
    front: [
      {against: 'newCathedral', size: [11, 2], height: 11, facade: 'pairedColumns', bays: 3},
      {height: 7, facade: 'pairedColumns', bays: 3, corners: 'statues', roof: {type: 'pediment', height: 3, ridge: 'z'}},
    ],
    dome: [
      {on: 'newCathedral', z: -2, size: 12, height: 4},
      {size: 11.4, sides: 16, height: 7, facade: 'pilasters', roof: {type: 'pointedDome', height: 8.6, ribs: 'trim'}, finial: 'lantern'},
    ],
    rotunda: [
      {x: 9.6, z: 4, size: 18, plan: 'round', height: 4.6, color: 'accent', pattern: 'ashlar', facade: 'slits', roof: {type: 'pyramid', height: 1.6, color: 0xb87050}},
      {size: 12.6, height: 5, color: 'accent', facade: 'blindArches', roof: {type: 'pyramid', height: 2.6, color: 0xb87050}},
    ],
  },
  features: [
    {type: 'portal', on: 'front', size: [3, 6], z: 0.3},
    {type: 'portal', on: 'rotunda', size: [2.4, 3.8]},
  ],
});
