import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';
import {type Volumes} from '@veduta/painter/models/archetypes/volumes/stageSpec';
import {addVolumes} from '@veduta/painter/models/archetypes/volumes/volumes';

const FLYER: Volumes = {
  wings: [{row: {count: 2, step: [0, 5, 0]}, size: [30, 6], plan: 'rounded', height: 0.35}],
  struts: [{x: -13.3, y: 0.3, z: 2.2, repeat: 'z', row: {count: 8, step: [3.8, 0, 0]}, size: 0.3, height: 4.7, color: 'trim'}],
  bracing: [{x: -13.3, z: 2.2, repeat: 'x', row: {count: 7, step: [3.8, 0, 0]}, path: listPoints([0, 0.3, 0], [3.8, 5, 0]), thickness: 0.1, color: 'trim'}],
  skids: [{repeat: 'x', path: listPoints([2, 5, 2], [2, 2.6, 11], [2, -1.4, 8], [2, -1.4, -3], [1, 1, -10], [1, 5, -2]), thickness: 0.3, color: 'trim'}],
  elevators: [{y: 1.6, z: 11, row: {count: 2, step: [0, 1.8, 0]}, size: [11, 3], plan: 'rounded', height: 0.3}],
  rudders: [{x: 1, z: -10, repeat: 'x', size: [0.3, 2.6], height: 5.4}],
  propellers: [{x: 4.6, y: 2.6, z: -3.4, repeat: 'x', path: listPoints([-2, -2.6, 0], [2, 2.6, 0]), thickness: 0.5, color: 'trim'}],
  engine: [{x: 1, y: 0.3, size: 2, height: 1.5, color: 'dark'}],
};

export const wrightFlyer = createBuilding({
  apron: 'garden',
  palette: {wall: 0xf4ecd8, trim: 0x98704c, material: 'metal'},
  volumes: {
    stand: [
      {size: [11, 9], height: 1.6, taper: 0.8, color: 'granite'},
      {size: [3, 4], height: 12, taper: 0.4, color: 'steel'},
    ],
    flyer: [{y: 13, pitch: -24, roll: 12, build: (builder, palette) => addVolumes(builder, palette, FLYER)}],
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
