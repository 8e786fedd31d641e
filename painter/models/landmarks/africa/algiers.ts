import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';

export const martyrsMemorial = createBuilding({
  isSacred: true,
  hill: {height: 6, cover: 'forest', summitRadius: 17},
  palette: {wall: 0xe4dac4, material: 'concrete'},
  volumes: {
    esplanade: [{size: 24, plan: 'round', height: 0.6}],
    fronds: [{x: 3, repeat: 3, outline: listPoints([8, 0], [11.6, 0], [5.6, 8], [2, 17], [0.4, 27], [1, 37], [-0.6, 37], [-1.6, 26], [-0.6, 16], [2.6, 7]), depth: 4}],
    turret: [
      {y: 26, size: 7, plan: 'round', height: 2.4, facade: 'ribbons'},
      {size: 4, height: 3, roof: {type: 'dome', height: 2.4, color: 'wall'}},
    ],
  },
});

export const notreDameDAfrique = createBuilding({
  isSacred: true,
  palette: {wall: 0xe4c498, roof: 0xd0c0a8, accent: 0x48a0d0},
  volumes: {
    nave: [
      {size: [11, 22], height: 10, facade: 'arches'},
      {height: 1.4, color: 'accent', corners: 'cupolas', roof: {type: 'hip', height: 1.6}},
    ],
    apses: [
      {x: 6, z: -4, repeat: 'x', size: 9, sides: 12, height: 8, facade: 'arches'},
      {height: 1.2, color: 'accent', roof: {type: 'dome', height: 4}},
    ],
    dome: [
      {y: 11, z: -4, size: 9.6, sides: 16, height: 6, facade: 'arches'},
      {height: 1.2, color: 'accent', roof: {type: 'pointedDome', height: 7.4, ribs: 'trim'}, finial: 'cross'},
    ],
    porch: [{x: -3.4, z: 12.6, row: {count: 3, step: [3.4, 0, 0]}, size: 3.3, height: 4.6, facade: 'arcade', bays: 1, roof: {type: 'dome', height: 1.6, sides: 12}}],
  },
});
