import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';

export const horseshoeFalls = createBuilding({
  site: 'offshore',
  floodlight: 0xc0b0ff,
  yaws: [0],
  palette: {wall: 0xf4fafc, material: 'gloss'},
  volumes: {
    falls: [{plan: listPoints([-16, 3], [-16, -12], [16, -12], [16, 1], [12, -2], [7, -6], [0, -8], [-7, -6], [-12, -1]), height: 14, facade: 'waterfall'}],
    banks: [
      {x: 18.6, z: -4, repeat: 'x', size: [8, 22], chamfer: 2, height: 14.4, taper: 0.92, facade: 'cliff', color: 0xa89880},
      {height: 1, taper: 0.8, facade: 'woods'},
    ],
    farBank: [
      {z: -14, size: [38, 4], height: 14.4, facade: 'cliff', color: 0xa89880},
      {height: 1, taper: 0.9, facade: 'woods'},
    ],
    trees: [{x: 18.6, y: 15, z: 2, repeat: 'x', row: {count: 3, step: [0, 0, -6.4]}, part: 'tree', height: 6}],
    tourBoat: [
      {x: 2, z: 8, size: [9, 3.2], plan: 'lens', height: 1.2, taper: 1.1},
      {size: [5.4, 2], sides: 4, height: 1.3, facade: 'ribbons'},
      {height: 0.3, color: 0xd83838, parapet: 'balustrade'},
    ],
  },
});

export const skylonTower = createBuilding({
  apron: 'round',
  palette: {wall: 0xdcd8cc, accent: 0xf8cc28, material: 'concrete'},
  volumes: {
    tower: [
      {size: 15, plan: 'round', height: 3, facade: 'ribbons'},
      {size: 8, plan: 'tripod', height: 42, taper: 0.55},
      {size: 6, plan: 'round', height: 2, taper: 2.2},
      {height: 2, facade: 'curtainWall'},
      {size: 14.6, height: 0.8},
      {size: 12, height: 2, taper: 0.9, facade: 'curtainWall', roof: {type: 'concave', height: 3.6, color: 0xb88860}},
      {size: 1.6, height: 4, taper: 0.4, finial: 'mast'},
    ],
    elevator: [{y: 24, z: 2.6, size: 1.6, plan: 'rounded', height: 2.6, color: 'accent'}],
  },
});
