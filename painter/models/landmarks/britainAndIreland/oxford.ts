import {createBuilding} from '@veduta/painter/models/archetypes';

export const radcliffeCamera = createBuilding({
  apron: 'garden',
  palette: {wall: 0xe2c48c, roof: 0x8e9cac},
  volumes: {
    rotunda: [
      {size: 19, sides: 16, height: 6, facade: 'belfry', bays: 8, pattern: 'ashlar'},
      {size: 17.6, height: 9.5, facade: 'pairedColumns', rows: 2},
      {size: 18.6, height: 0.8, parapet: 'urns', roof: {type: 'concave', height: 1.6, size: 17}},
      {size: 12, height: 4.6, facade: 'pilasters', corners: 'urns', roof: {type: 'pointedDome', height: 7, size: 11.2, ribs: 'roof'}},
      {size: 2.4, sides: 8, height: 2.6, facade: 'belfry', roof: {type: 'bellDome', height: 2.2}, finial: 'spike'},
    ],
  },
});

export const tomTower = createBuilding({
  apron: 'garden',
  palette: {wall: 0xe0c488, roof: 0x98a0a4, arch: 'ogee'},
  volumes: {
    quadrangle: [{z: -8, size: [34, 22], thickness: 4, height: 6.6, facade: 'mullioned', parapet: 'battlements'}],
    lawn: [{z: -8, size: [24, 12], height: 0.3, color: 'lawn', hasCornice: false}],
    tower: [
      {z: 1.4, size: 7, height: 16, pattern: 'ashlar'},
      {size: 6.4, sides: 8, height: 7, facade: 'belfry', corners: 'pinnacles', roof: {type: 'onionDome', height: 7, size: 5.2, ribs: 'trim'}, finial: 'spike'},
    ],
    turrets: [{x: 4.8, z: 4, repeat: 'x', size: 3, sides: 8, height: 11.6, facade: 'blindArches', rows: 3, roof: {type: 'onionDome', height: 3.6, size: 2.6}}],
  },
  features: [
    {type: 'portal', on: 'tower', size: [4, 5.4]},
    {type: 'tracery', on: 'tower', size: [3, 5.4], y: 6.6},
    {type: 'clock', on: 'tower', size: 2.8, y: 14.2},
  ],
});
