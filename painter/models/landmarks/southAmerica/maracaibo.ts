import {createBridge, createBuilding} from '@veduta/painter/models/archetypes';

export const urdanetaBridge = createBridge({
  palette: {wall: 0xd4d0c4, accent: 0xdcd8cc},
  structure: {type: 'cableStayed', height: 14, at: [-0.36, -0.12, 0.12, 0.36], pylon: 'portal'},
});

export const chiquinquiraBasilica = createBuilding({
  isSacred: true,
  palette: {wall: 0xf4d070, trim: 0xfcfaf0, roof: 0xc87858, material: 'plaster'},
  volumes: {
    nave: [
      {size: [17, 23], height: 10, facade: 'pilasters', parapet: 'balustrade'},
      {z: -6, size: 8, sides: 8, height: 3, facade: 'arches', roof: {type: 'dome', height: 4.4}, finial: 'lantern'},
    ],
    towers: [
      {x: 8, z: 11, repeat: 'x', size: 5, height: 11, facade: 'pilasters', bays: 1},
      {size: 4.4, height: 5, facade: 'belfry', bays: 1, corners: 'urns'},
      {size: 3.4, sides: 8, height: 3, facade: 'oculi', roof: {type: 'pointedDome', height: 3.4}, finial: 'cross'},
    ],
  },
  features: [{type: 'portico', on: 'nave', size: [10.6, 9], columns: 4}],
});
