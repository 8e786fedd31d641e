import {createBuilding} from '@veduta/painter/models/archetypes';

export const skyline = createBuilding({
  isSacred: true,
  site: 'waterfront',
  palette: {wall: 0xe8cc98, roof: 0xd4ccc0, accent: 0x408860},
  volumes: {
    bastion: [{size: [36, 22], chamfer: 4, height: 4.6, taper: 0.92, facade: 'rampart'}],
    houses: [{x: -10, y: 4.6, z: 7, row: {count: 4, step: [6.8, 0, 0]}, size: [6.4, 5], height: 5.4, facade: 'shuttered'}],
    basilica: [
      {x: -6, y: 4.6, z: -2, size: 14, height: 9, facade: 'pilasters'},
      {size: 11.6, sides: 16, height: 5, facade: 'arches', roof: {type: 'pointedDome', height: 9.4, ribs: 'trim'}, finial: 'lantern'},
    ],
    steeple: [
      {x: 9, y: 4.6, size: 4.6, height: 13, pattern: 'ashlar'},
      {size: 4, height: 5, facade: 'belfry', corners: 'urns', roof: {type: 'spire', height: 12, sides: 8, color: 'wall'}, finial: 'cross'},
    ],
  },
});
