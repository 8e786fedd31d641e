import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';

export const greatBuddha = createBuilding({
  isSacred: true,
  apron: 'garden',
  palette: {wall: 0xb8b4a4, accent: 0x78a898},
  volumes: {
    buddha: [
      {size: [21, 16], height: 1},
      {size: [19, 14], height: 1.8, pattern: 'ashlar'},
      {z: -1, statue: 'buddha', height: 22, color: 'accent'},
    ],
    lanterns: [
      {x: 8, z: 12, repeat: 'x', size: 0.9, sides: 6, height: 2.6, color: 'accent'},
      {size: 1.8, height: 1.4, color: 'accent', facade: 'belfry', roof: {type: 'curvedHip', height: 1.2, color: 'accent'}},
    ],
    censer: [{z: 11, profile: listPoints([1.2, 0], [0.5, 0.8], [1.4, 1.8], [1, 2.6], [0, 3.4]), color: 'accent'}],
    pines: [{x: 12, z: -7, repeat: 'x', part: 'tree', height: 13}],
  },
});
