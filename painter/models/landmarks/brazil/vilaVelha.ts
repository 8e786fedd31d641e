import {createBuilding} from '@veduta/painter/models/archetypes';

export const penhaConvent = createBuilding({
  isSacred: true,
  hill: {height: 14, cover: 'forest', summitRadius: 13},
  palette: {wall: 0xfcfaf2, roof: 0xc06844, material: 'plaster'},
  volumes: {
    crag: [{size: [21, 17], sides: 8, height: 5, taper: 0.8, facade: 'rampart', color: 0xa89484}],
    convent: [{y: 4, size: [16, 10], height: 7.4, facade: 'windows', roof: {type: 'hip', height: 2}}],
    chapel: [{x: 3, y: 10, size: [7, 11], height: 5, facade: 'windows', roof: {type: 'dutchGable', height: 3, ridge: 'z'}, finial: 'cross'}],
    belfry: [{x: -2, y: 11, z: 3, size: 2.8, height: 5.6, facade: 'belfry', bays: 1, roof: {type: 'pyramid', height: 2, color: 'wall'}}],
  },
});
