import {createBuilding} from '@veduta/painter/models/archetypes';

export const soundshell = createBuilding({
  apron: 'garden',
  palette: {wall: 0xf4e4c4, roof: 0x70b09c, accent: 0xe8a890, material: 'plaster'},
  volumes: {
    offices: [{x: -9, z: -6, size: [17, 12], chamfer: 2, height: 11, facade: 'piers'}],
    dome: [
      {x: -3.4, z: -2.6, size: 6, sides: 8, height: 13, facade: 'windows'},
      {size: 4.6, sides: 4, height: 3.4, facade: 'clocks'},
      {size: 4.4, sides: 12, height: 3, facade: 'colonnade', roof: {type: 'dome', height: 2.8}, finial: 'spike'},
    ],
    stage: [{x: 11, z: 4, size: [13, 8], height: 1.2, color: 'accent'}],
    shell: [{on: 'stage', size: [11, 6], plan: 'crescent', thickness: 0.6, height: 5}],
    proscenium: [
      {on: 'stage', z: 2, size: [12.4, 3], height: 6.6, facade: 'gate', opening: [0.78, 0.9]},
      {size: [8, 2.6], height: 0.6, tiers: 2, shrink: 0.6, color: 'accent'},
    ],
    colonnade: [{x: -6, z: 9, size: [17, 1.6], height: 4, facade: 'columns'}],
    palm: [{x: 6, z: -7, part: 'palm', height: 12}],
  },
});
