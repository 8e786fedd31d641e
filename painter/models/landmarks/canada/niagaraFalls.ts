import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';

export const horseshoeFalls = createBuilding({
  site: 'waterfront',
  floodlight: 0xc0b0ff,
  palette: {wall: 0xf4fafc, accent: 0xb0e0e0, material: 'gloss'},
  volumes: {
    plungePool: [{size: [38, 28], plan: 'rounded', height: 0.4, color: 'water'}],
    curtain: [
      {
        plan: listPoints([-20, 10], [-20, -15], [20, -15], [20, 4], [15, 3], [13, -3], [8, -8], [0, -10], [-8, -8], [-13, -2], [-15, 9]),
        height: 11,
        pattern: 'flutes',
        stripeCount: 70,
      },
      {height: 0.5, color: 0x58b8b0},
    ],
    banks: [
      {x: 21, z: -3, repeat: 'x', size: [4, 25], height: 11.6, facade: 'rampart', color: 0xa09484},
      {height: 0.4, color: 'lawn'},
    ],
    mist: [{repeat: 'x', path: listPoints([0, 1, -8], [7, 1, -6.6], [11.6, 1, -2], [14, 1, 4]), isSmooth: true, thickness: [5, 4, 4.6, 2.4], color: 'white'}],
    tourBoat: [
      {y: 0.4, z: 6, size: [8, 3], plan: 'lens', height: 1.2},
      {size: [5, 2], plan: 'rounded', height: 1, color: 0xd83838},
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
