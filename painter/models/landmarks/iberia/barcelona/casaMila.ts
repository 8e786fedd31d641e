import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';

const WAVY_PLAN = listPoints(
  [-14, -10],
  [-14, 9],
  [-12, 10.6],
  [-9.5, 9.4],
  [-7, 10.8],
  [-4.5, 9.4],
  [-2, 10.8],
  [0.5, 9.4],
  [3, 10.8],
  [6, 10],
  [7.6, 7.6],
  [10.4, 7.2],
  [11.4, 4.6],
  [13.8, 3],
  [12.8, 0.4],
  [14.2, -2],
  [12.8, -4.6],
  [14.2, -7],
  [13, -10],
);

export const casaMila = createBuilding({
  yaws: [0],
  palette: {wall: 0xe8dcc0, roof: 0xdcb888, trim: 0xf2e8d4, arch: 'segmental'},
  volumes: {
    apartments: [{plan: WAVY_PLAN, height: 2.5, tiers: 5, facade: 'belfry', hasCornice: false, roof: {type: 'slab', height: 0.7, color: 'trim'}}],
    attic: [{y: 16, x: -1, size: [23, 16], plan: 'rounded', thickness: 4.6, height: 3, taper: 0.92, color: 'white', facade: 'slits'}],
    stairwells: [
      {y: 18.6, x: 7.4, z: 4.6, repeat: 'xz', profile: listPoints([1.8, 0], [2, 1.4], [1.1, 2.6], [1.2, 3.4], [0.2, 5]), isSmooth: true, color: 'trim', pattern: 'spiral'},
    ],
    chimneys: [{y: 19, x: -3.6, z: 5.6, row: {count: 5, step: [1.5, 0, 0]}, profile: listPoints([0.5, 0], [0.4, 2], [0.7, 2.3], [0, 3.8]), color: 'roof'}],
  },
});
