import {createBuilding} from '@veduta/painter/models/archetypes';

export const kalyanMinaret = createBuilding({
  isSacred: true,
  palette: {wall: 0xdcb884, accent: 0xbc9864, roof: 0x38b4c4, arch: 'pointed'},
  volumes: {
    minaret: [
      {x: 13, z: 6, size: 7, plan: 'round', height: 27, taper: 0.62, pattern: 'bands', stripeCount: 17},
      {height: 0.8, color: 'roof'},
      {size: 5.6, sides: 16, height: 3.4, facade: 'belfry'},
      {height: 1.8, taper: 1.15, roof: {type: 'concave', size: 3, height: 2.4, color: 'wall'}},
    ],
    madrasa: [{x: -5, z: -4, size: [27, 10], height: 7.4, facade: 'loggia', rows: 2}],
    domes: [{on: 'madrasa', x: 9, repeat: 'x', size: 5.6, plan: 'round', height: 4, color: 0x5890c0, roof: {type: 'pointedDome', height: 4.4}}],
  },
  features: [{type: 'iwan', on: 'madrasa', size: [9.4, 13], color: 0x5890c0}],
});

export const chorMinor = createBuilding({
  isSacred: true,
  palette: {wall: 0xdcb884, roof: 0x38b4c4, arch: 'pointed'},
  volumes: {
    gatehouse: [{size: 11, height: 10, pattern: 'ashlar', roof: {type: 'dome', height: 3.6, size: 8, sides: 16, color: 'wall'}}],
    towers: [
      {x: 5.4, z: 5.4, repeat: 'xz', size: 5, plan: 'round', height: 17, taper: 0.8, facade: 'slits'},
      {size: 4.4, height: 1.2, color: 0x3070b8, roof: {type: 'pointedDome', height: 4}, finial: 'spike'},
    ],
  },
  features: [{type: 'portal', on: 'gatehouse', size: [5, 8]}],
});
