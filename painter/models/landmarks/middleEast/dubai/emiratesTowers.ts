import {createBuilding} from '@veduta/painter/models/archetypes';

export const emiratesTowers = createBuilding({
  palette: {wall: 0xc8d0d8, glass: 0x6890b0, material: 'metal'},
  volumes: {
    podium: [{size: [28, 14], plan: 'rounded', height: 3, facade: 'ribbons'}],
    officeTower: [
      {x: -7.5, size: 10, plan: 'triangle', height: 42, facade: 'ribbons'},
      {height: 7, slope: 11},
    ],
    hotelTower: [
      {x: 7.5, size: 10, plan: 'triangle', height: 34, facade: 'ribbons'},
      {height: 7, slope: -11},
    ],
    officeSpire: [{x: -3.2, y: 50, z: 3, size: 0.7, height: 13, taper: 0.3}],
    hotelSpire: [{x: 3.2, y: 42, z: 3, size: 0.7, height: 13, taper: 0.3}],
  },
});
