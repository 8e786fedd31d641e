import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';

export const shrineOfTheBab = createBuilding({
  isSacred: true,
  apron: 'garden',
  palette: {wall: 0xf4ead4, arch: 'ogee'},
  volumes: {
    terraces: [{size: 33, plan: 'round', height: 2, tiers: 3, shrink: 0.84, taper: 0.92, color: 'lawn'}],
    stairs: [{z: 12, yaw: 90, outline: listPoints([-6, 0], [4, 0], [4, 6.2], [2, 6.2]), depth: 3.4}],
    shrine: [
      {y: 6, size: 14, height: 5, facade: 'loggia', bays: 5, parapet: 'balustrade'},
      {size: 9, sides: 8, height: 3.6, facade: 'arches', corners: 'pinnacles'},
      {size: 6.6, sides: 18, height: 4, facade: 'arches', roof: {type: 'pointedDome', height: 5.6, color: 'gold', ribs: 'trim'}, finial: 'spike'},
    ],
    cypresses: [{x: 12.6, y: 3, repeat: 6, part: 'cypress', height: 8}],
  },
});
