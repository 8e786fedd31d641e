import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';

export const wrightFlyer = createBuilding({
  apron: 'garden',
  palette: {wall: 0xe0e4e8, trim: 0x8c949c, material: 'metal'},
  volumes: {
    stand: [{size: [10, 8], height: 2.4, taper: 0.8, color: 'granite'}],
    wings: [{y: 4, row: {count: 2, step: [0, 5, 0]}, size: [34, 6], plan: 'rounded', height: 0.35}],
    struts: [{x: -15.4, y: 4.3, z: 2.2, repeat: 'z', row: {count: 8, step: [4.4, 0, 0]}, size: 0.3, height: 4.7, color: 'trim'}],
    skids: [{repeat: 'x', path: listPoints([2, 9, 2], [2, 6.6, 12], [2, 2.6, 8], [2, 2.6, -3], [1, 5, -10]), thickness: 0.35, color: 'trim'}],
    elevators: [{y: 5.6, z: 12, row: {count: 2, step: [0, 1.8, 0]}, size: [12, 3], plan: 'rounded', height: 0.3}],
    rudders: [{x: 1, y: 4, z: -10, repeat: 'x', size: [0.3, 2.6], height: 5.4}],
    propellers: [{x: 4.6, y: 6.6, z: -3.4, repeat: 'x', path: listPoints([-2, -2.6, 0], [2, 2.6, 0]), thickness: 0.5, color: 'trim'}],
    engine: [{x: 1, y: 4.3, size: 2, height: 1.5, color: 'dark'}],
  },
});

export const deedsCarillon = createBuilding({
  apron: 'garden',
  palette: {wall: 0xe8e0cc, material: 'concrete'},
  volumes: {
    terrace: [{size: 17, plan: 'round', height: 1.4, taper: 0.8, facade: 'steps'}],
    piers: [{y: 1.4, z: 2.8, repeat: 4, size: [1.7, 2.8], height: 34, taper: 0.8, shift: [0, -0.6]}],
    crown: [
      {y: 32, size: 6.4, plan: 'cross', height: 4.6},
      {size: 4.4, height: 1.2},
    ],
    bells: [{y: 17, row: {count: 5, step: [0, 2.9, 0]}, profile: listPoints([1.3, 0], [0.8, 0.8], [0.6, 1.8], [0.15, 2.1], [0.15, 3.4]), color: 'bronze'}],
  },
});
