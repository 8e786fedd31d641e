import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';

export const dortonArena = createBuilding({
  palette: {wall: 0xf0f0ec, roof: 0xe4e8e8, glass: 0x58a0a8, material: 'concrete'},
  volumes: {
    hall: [{size: [30, 24], plan: 'round', height: 5, facade: 'curtainWall'}],
    risingWalls: [
      {
        repeat: 'x',
        plan: listPoints([0, -12.4], [6, -11.4], [11, -8.6], [14.6, -4], [15.6, 0], [14.6, 4], [11, 8.6], [6, 11.4], [0, 12.4]),
        height: 5,
        slope: 7.6,
        facade: 'curtainWall',
      },
    ],
    roofHalves: [
      {
        y: 5,
        roll: 26,
        repeat: 'x',
        plan: listPoints([0, -12.6], [6.7, -11.6], [12.3, -8.8], [16.4, -4.2], [17.6, 0], [16.4, 4.2], [12.3, 8.8], [6.7, 11.6], [0, 12.6]),
        height: 0.4,
        color: 'roof',
      },
    ],
    arches: [
      {repeat: 'x', path: listPoints([-9, 0, 13], [0, 5.4, 13], [10, 10.4, 9.8], [16.2, 13.4, 0], [10, 10.4, -9.8], [0, 5.4, -13], [-9, 0, -13]), isSmooth: true, thickness: 1.6},
    ],
  },
});

export const memorialBelltower = createBuilding({
  apron: 'round',
  floodlight: 0xff6058,
  palette: {wall: 0xdcdcd8},
  volumes: {
    tower: [
      {size: 14, height: 1.6, taper: 0.76, facade: 'steps'},
      {size: 7.4, height: 4, pattern: 'ashlar'},
      {size: 6.2, height: 21, taper: 0.9, pattern: 'ashlar'},
      {height: 4.6, facade: 'clocks'},
      {size: 5, height: 4, facade: 'belfry', bays: 3, corners: 'urns'},
      {size: 3.6, height: 1.4},
    ],
  },
  features: [{type: 'portal', on: 'tower', size: [2.4, 3.6], y: 1.6}],
});
