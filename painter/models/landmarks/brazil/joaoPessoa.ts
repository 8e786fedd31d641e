import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';

export const caboBrancoLighthouse = createBuilding({
  site: 'waterfront',
  hill: {height: 5, cover: 'grass', summitRadius: 13},
  palette: {wall: 0xfafaf6, material: 'concrete'},
  volumes: {
    tower: [
      {size: 4, sides: 3, height: 19, taper: 0.85},
      {height: 2.6, color: 'dark'},
      {height: 3, finial: 'beacon'},
    ],
    sisalLeaves: [{repeat: 3, outline: listPoints([-0.1, 4], [3, 0], [4, 0], [3.4, 4.6], [12, 10], [0, 9]), depth: 0.9}],
  },
});

export const caboBrancoStation = createBuilding({
  palette: {wall: 0xfafaf8, glass: 0x405870, material: 'concrete'},
  volumes: {
    pool: [{size: 32, plan: 'round', height: 0.4, facade: 'basin'}],
    tower: [{size: 8, plan: 'round', height: 5}, {size: 24, sides: 8, height: 1.2}, {height: 5.6, facade: 'curtainWall'}, {height: 1.4}, {size: 7, plan: 'round', height: 2}],
    ramp: [{path: listPoints([-15, 0.4, 6], [-6, 1.4, 14], [8, 2.8, 13], [15, 4.2, 4], [12, 5.4, -3]), isSmooth: true, thickness: 1.3}],
  },
});
